import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Badge, IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface Props extends Badge {
  label: string;
  children: ReactNode;
}

/** Names a question as the assessor's report does: above `children`, or below them when the text is large. */
export function OfficialLabel({ label, icon, tint, children }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const row = (
    <Row gap="md">
      {!isLargeText && <IconBadge icon={icon} tint={tint} />}
      <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
        {t('assessment.question.officialLabel', { label })}
      </Text>
    </Row>
  );
  return (
    <>
      {!isLargeText && row}
      {children}
      {isLargeText && row}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
