import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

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
  useChangeAnnouncement(String(value));
  return (
    <Row isWrapping>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
      <Row>
        <RoundButton
          icon="minus"
          label={t('common.decrease', { label })}
          color={value > min ? 'primary' : 'divider'}
          onPress={() => onChange(Math.max(min, value - 1))}
        />
        <Text variant="headline" isCentered style={styles.value}>
          {value}
        </Text>
        <RoundButton
          icon="plus"
          label={t('common.increase', { label })}
          color={value < max ? 'primary' : 'divider'}
          onPress={() => onChange(Math.min(max, value + 1))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: size.badge },
});
