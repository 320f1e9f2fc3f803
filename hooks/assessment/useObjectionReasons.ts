import { useNavigation } from '@react-navigation/native';

import { useNoticePrefill } from '@/hooks/application/useNoticePrefill';
import type { CareApplication } from '@/lib/application/stage';
import type { Comparison } from '@/lib/assessment/comparison';
import type { Estimate } from '@/lib/assessment/estimate';
import { findCondition } from '@/lib/assessment/instrument';
import type { Rules } from '@/lib/assessment/types';

import { useAssessmentTexts } from './useAssessmentTexts';

interface Options {
  profileId: string;
  application: CareApplication;
  rules: Rules;
  estimate: Estimate;
  comparison: Comparison;
  /** Returns the logbook entries that the user selected for a criterion, as German text. */
  formatEvidence: (criterionNumber: string) => string;
}

/** Returns a function that opens the letter `objection_reasons` with every difference in the family's favour. */
export function useObjectionReasons({
  profileId,
  application,
  rules,
  estimate,
  comparison,
  formatEvidence,
}: Options): () => void {
  const navigation = useNavigation();
  const { formatOfficialAnswer } = useAssessmentTexts();
  const noticePrefill = useNoticePrefill(profileId, application);

  function listSpecialNeedRows() {
    if (!comparison.isSpecialNeedDisputed) return [];
    return rules.modules
      .flatMap((module) => findCondition(module, 'special_need') ?? [])
      .map((condition) => ({
        criterionNumber: '§ 15 Abs. 4',
        criterionLabel: condition.officialLabel,
        assessorRating: 'nicht anerkannt',
        ownRating: 'liegt vor',
        example: estimate.notes['1'] ?? '',
      }));
  }

  return () => {
    const { decisiveOutcome, otherDifferences, reportResult, bestOutcome } = comparison;
    const differences = [...(decisiveOutcome?.differences ?? []), ...otherDifferences]
      .filter(({ scoreGain }) => scoreGain > 0)
      .map(({ criterion, reportAnswer, ownAnswer }) => ({
        criterionNumber: criterion.number,
        criterionLabel: criterion.officialLabel,
        assessorRating: formatOfficialAnswer(criterion, reportAnswer),
        ownRating: formatOfficialAnswer(criterion, ownAnswer),
        example: estimate.notes[criterion.number] ?? '',
        evidence: formatEvidence(criterion.number),
      }));
    const soughtCareLevel = comparison.isSpecialNeedDisputed
      ? rules.ruleSet.careLevelThresholds.length
      : bestOutcome.careLevel;
    navigation.navigate('Letter', {
      profileId,
      letterType: 'objection_reasons',
      prefill: {
        ...noticePrefill,
        assessorPoints: reportResult.totalPoints,
        ownPoints: bestOutcome.totalPoints,
        soughtCareLevel: String(soughtCareLevel),
        differences: [...listSpecialNeedRows(), ...differences],
      },
    });
  };
}
