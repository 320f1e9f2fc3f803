import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import type { NoticeMismatch } from '@/lib/assessment/noticeMismatch';

interface Props {
  mismatch: NoticeMismatch;
  onEdit: () => void;
}

/** Points out that the entered sums do not give the level or the points on the decision notice. */
export function SumsMismatchNotice({ mismatch, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatLevel } = useAssessmentTexts();
  const { reportResult, noticeResult, isNoticeTooLow, matchesOtherRuleSet } = mismatch;
  const isSameLevel = reportResult.careLevel === noticeResult.careLevel;

  const sentences = [
    t(`assessment.comparison.mismatch.${isSameLevel ? 'points' : 'level'}`, {
      points: formatNumber(reportResult.totalPoints),
      noticePoints: formatNumber(noticeResult.totalPoints),
      reportLevel: formatLevel(reportResult.careLevel),
      noticeLevel: formatLevel(noticeResult.careLevel),
    }),
    matchesOtherRuleSet && t('assessment.comparison.mismatch.otherRuleSet'),
    t(`assessment.comparison.mismatch.${isNoticeTooLow ? 'tooLow' : 'advice'}`),
  ];
  return (
    <Notice
      icon="alert-outline"
      title={t('assessment.comparison.mismatch.title')}
      text={sentences.filter(Boolean).join(' ')}
      action={{ label: t('assessment.comparison.mismatch.action'), onPress: onEdit }}
    />
  );
}
