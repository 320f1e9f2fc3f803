import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TintName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface Props {
  label: string;
  icon: IconName;
  tint: TintName;
}

/** Names a question as the assessor's report does. */
export function OfficialLabel({ label, icon, tint }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <IconBadge icon={icon} tint={tint} />}
      <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
        {t('assessment.question.officialLabel', { label })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
