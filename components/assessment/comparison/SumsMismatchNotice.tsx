import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAssessmentTexts } from '@/hooks/assessment/useAssessmentTexts';
import { useFormat } from '@/hooks/useFormat';
import { scoreModuleSums } from '@/lib/assessment/scoring';
import type { RuleSet } from '@/lib/assessment/types';

interface Props {
  ruleSet: RuleSet;
  moduleSums: number[];
  decision: { decidedCareLevel: number | null; decidedPoints: number | null };
  onEdit: () => void;
}

/** Points out that the entered sums do not give the level or the points on the decision notice. */
export function SumsMismatchNotice({ ruleSet, moduleSums, decision, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatLevel } = useAssessmentTexts();
  const { careLevel, totalPoints } = scoreModuleSums(ruleSet, moduleSums);
  const noticeLevel = decision.decidedCareLevel ?? careLevel;
  const noticePoints = decision.decidedPoints ?? totalPoints;
  if (noticeLevel === careLevel && noticePoints === totalPoints) return null;

  const finding = t(`assessment.comparison.mismatch.${noticeLevel === careLevel ? 'points' : 'level'}`, {
    points: formatNumber(totalPoints),
    noticePoints: formatNumber(noticePoints),
    reportLevel: formatLevel(careLevel),
    noticeLevel: formatLevel(noticeLevel),
  });
  const advice = t(
    `assessment.comparison.mismatch.${careLevel > noticeLevel ? 'objectionAdvice' : 'advice'}`,
  );
  return (
    <Notice
      icon="alert-outline"
      title={t('assessment.comparison.mismatch.title')}
      text={`${finding} ${advice}`}
      action={{ label: t('assessment.comparison.mismatch.action'), onPress: onEdit }}
    />
  );
}
