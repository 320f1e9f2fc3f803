import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, spacing } from '@/constants/theme';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Difference } from '@/lib/assessment/comparison';

/** `children` is the evidence for the family's answer. */
export function DifferenceRow({ difference, children }: { difference: Difference; children: ReactNode }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { formatAnswer } = useAssessmentTexts();
  const { criterion, reportAnswer, ownAnswer, scoreGain } = difference;
  const report = formatAnswer(criterion, reportAnswer);
  const own = formatAnswer(criterion, ownAnswer);

  return (
    <Stack gap="sm" style={[styles.row, !children && styles.rowWithoutEvidence]}>
      <Text variant="row">
        {localize(criterion.title)}{' '}
        <Text variant="secondaryStrong" color="onSurfaceVariant">
          {criterion.number}
        </Text>
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t('assessment.comparison.result.change', { report, own })}
        isWrapping
      >
        <Pill tint="neutral" label={report} />
        <Icon name="arrow-right" size={size.smallIcon} color="outline" />
        <Pill tint={scoreGain > 0 ? 'primary' : 'task'} label={own} />
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  rowWithoutEvidence: { paddingBottom: spacing.md },
});
