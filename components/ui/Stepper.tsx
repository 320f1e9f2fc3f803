import { useTranslation } from 'react-i18next';

import { radius, size } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { RoundButton } from './RoundButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

/** A small whole number with a minus and a plus button. */
export function Stepper({ label, value, min = 0, max, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useChangeAnnouncement(String(value));
  return (
    <Row style={isLargeText && styles.stacked}>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
      <Row gap="xs" style={styles.control}>
        <RoundButton
          icon="minus"
          isPlain
          label={t('common.decrease', { label })}
          color={value > min ? 'primary' : 'outline'}
          onPress={() => onChange(Math.max(min, value - 1))}
        />
        <Text variant="headline" isCentered style={styles.value}>
          {value}
        </Text>
        <RoundButton
          icon="plus"
          isPlain
          label={t('common.increase', { label })}
          color={value < max ? 'primary' : 'outline'}
          onPress={() => onChange(Math.min(max, value + 1))}
        />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  control: { borderRadius: radius.round, backgroundColor: colors.primaryContainer },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: size.badge },
}));
