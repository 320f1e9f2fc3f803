import { useProfile } from '@/hooks/profiles/useProfiles';
import { findRules, isSettled } from '@/lib/assessment/estimate';
import { scoreAnswers } from '@/lib/assessment/scoring';
import type { Range } from '@/lib/assessment/types';

import { useEstimateDraft } from './useEstimateDraft';
import { useInstrument } from './useInstrument';
import { useSavedAssessments } from './useSavedAssessments';

export interface EstimateStatus {
  /** A guest's answers that wait to be taken into a profile count as unfinished. */
  status: 'none' | 'unfinished' | 'finished';
  /** The level of the newest finished estimate; 0 is no level. */
  careLevel: Range | null;
}

export function useEstimateStatus(profileId: string): EstimateStatus {
  const instrument = useInstrument().data;
  const savedEstimate = useSavedAssessments(useProfile(profileId)).data?.estimates[0];
  const { draft } = useEstimateDraft(profileId);
  const { draft: guestDraft } = useEstimateDraft(undefined);

  const estimate = draft ?? savedEstimate;
  if (!estimate) return { status: guestDraft ? 'unfinished' : 'none', careLevel: null };
  const rules = instrument && findRules(instrument, estimate.ruleSetCode);
  if (!rules) return { status: draft ? 'unfinished' : 'finished', careLevel: null };
  if (!isSettled(rules, estimate.answers)) return { status: 'unfinished', careLevel: null };
  return { status: 'finished', careLevel: scoreAnswers(rules, estimate.answers).careLevel };
}
