import { useNavigation } from '@react-navigation/native';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { findRules, isSettled, setNote, type Estimate, type EstimateDraft } from '@/lib/assessment/estimate';
import { startAtCriterion, startQuestionnaire } from '@/lib/assessment/questionnaire';
import type { Instrument } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

import { useDraftUpload, type DraftUpload } from './useDraftUpload';
import { getEstimateDraftKey, useEstimateDraft } from './useEstimateDraft';
import { useAssessmentWrites, useSavedAssessments } from './useSavedAssessments';

export interface CurrentEstimate extends QueryState<Estimate | null> {
  upload: DraftUpload;
  /** Opens the question of `criterionNumber`, and returns to the calling screen afterwards. */
  editAnswer: (criterionNumber: string) => void;
  /** Opens the questions that are still unanswered, and returns to the calling screen afterwards. */
  completeAnswers: () => void;
  saveNote: (noteKey: string, text: string | null) => Promise<void>;
}

/** The estimate that the user works on: the draft, or else the newest saved one. `data` is null without either. */
export function useCurrentEstimate(instrument: Instrument, profile: Profile | undefined): CurrentEstimate {
  const navigation = useNavigation();
  const { draft, saveDraft } = useEstimateDraft(profile?.id);
  const saved = useSavedAssessments(profile);
  const estimate = draft ?? (saved.data && (saved.data.estimates[0] ?? null));
  const rules = findRules(instrument, estimate?.ruleSetCode);

  const upload = useDraftUpload<EstimateDraft>({
    profile,
    draftKey: getEstimateDraftKey(profile?.id),
    isFinished: ({ ruleSetCode, answers }) => {
      const draftRules = findRules(instrument, ruleSetCode);
      return draftRules !== undefined && isSettled(draftRules, answers);
    },
    save: useAssessmentWrites().saveEstimate,
  });

  function openQuestionnaire(position: EstimateDraft['position']): void {
    if (estimate) void saveDraft({ ...estimate, position });
    navigation.navigate('Assessment', { profileId: profile?.id, returnsToCaller: true });
  }

  return {
    ...saved,
    data: estimate,
    upload,
    editAnswer: (criterionNumber) => openQuestionnaire(startAtCriterion(instrument.modules, criterionNumber)),
    completeAnswers: () =>
      openQuestionnaire(estimate && rules ? startQuestionnaire(rules, estimate.answers, 'all') : null),
    saveNote: async (noteKey, text) => {
      if (estimate) await saveDraft(setNote({ position: null, ...estimate }, noteKey, text));
      upload.upload();
    },
  };
}
