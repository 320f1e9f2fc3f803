import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEstimateDraft } from '@/hooks/assessment/useEstimateDraft';
import { useAdapters } from '@/hooks/useAdapters';
import { EMPTY_ANSWERS } from '@/lib/assessment/answers';
import { findRules, isSettled, type EstimateDraft } from '@/lib/assessment/estimate';
import { startQuestionnaire } from '@/lib/assessment/questionnaire';
import { resolveStep } from '@/lib/assessment/stepAnswers';
import type { Instrument, RuleSet } from '@/lib/assessment/types';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';

import { Questionnaire } from './questions/Questionnaire';
import { Introduction } from './start/Introduction';
import { ResumePrompt } from './start/ResumePrompt';

interface Props {
  instrument: Instrument;
  profile: Profile | undefined;
  /** Another screen needs the answers: skip the resume prompt, and ask a new estimate in full. */
  returnsToCaller: boolean;
  onFinish: () => void;
}

/** Leads from the introduction, or from the answers on the phone, through the questions. */
export function EstimateFlow({ instrument, profile, returnsToCaller, onFinish }: Props) {
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const { draft, saveDraft, clearDraft } = useEstimateDraft(profile?.id);
  const guest = useEstimateDraft(undefined);
  const [isAsking, setIsAsking] = useState(returnsToCaller);
  const { modules } = instrument;
  const rules = findRules(instrument, draft?.ruleSetCode);

  function startEstimate(ruleSet: RuleSet, isSelf: boolean) {
    const position = startQuestionnaire(
      { modules, ruleSet },
      EMPTY_ANSWERS,
      returnsToCaller ? 'all' : 'decisive',
    );
    void saveDraft({
      id: createUuid(),
      ruleSetCode: ruleSet.code,
      answers: EMPTY_ANSWERS,
      notes: {},
      isSelf,
      position,
    });
    setIsAsking(true);
  }

  function resumeEstimate(estimate: EstimateDraft) {
    const estimateRules = findRules(instrument, estimate.ruleSetCode);
    if (estimateRules && isSettled(estimateRules, estimate.answers)) onFinish();
    else setIsAsking(true);
  }

  async function adoptGuestDraft(guestDraft: EstimateDraft) {
    const saving = saveDraft(guestDraft);
    resumeEstimate(guestDraft);
    if (await saving) await guest.clearDraft();
  }

  if (draft && rules) {
    const position = draft.position ?? startQuestionnaire(rules, draft.answers, 'decisive');
    const step = resolveStep(modules, position?.steps[position.stepIndex]);
    if (isAsking && position && step) {
      const isSelf = profile?.relation ? profile.relation === 'self' : Boolean(draft.isSelf);
      return (
        <Questionnaire
          profileId={profile?.id}
          rules={rules}
          person={{ name: profile?.displayName ?? null, isSelf }}
          draft={draft}
          position={position}
          step={step}
          onChange={saveDraft}
          onFinish={onFinish}
        />
      );
    }
    const state = isSettled(rules, draft.answers) ? 'finished' : 'unfinished';
    return (
      <ResumePrompt
        title={t(`assessment.resume.${state}Title`)}
        text={t(`assessment.resume.${state}Text`)}
        action={{ label: t(`assessment.resume.${state}Action`), onPress: () => resumeEstimate(draft) }}
        onDiscard={clearDraft}
      />
    );
  }

  const guestDraft = guest.draft;
  if (profile && guestDraft) {
    return (
      <ResumePrompt
        title={t('assessment.resume.guestTitle')}
        text={t('assessment.resume.guestText', getPersonOptions(profile))}
        action={{ label: t('assessment.resume.guestAction'), onPress: () => adoptGuestDraft(guestDraft) }}
        onDiscard={guest.clearDraft}
      />
    );
  }
  return <Introduction profile={profile} ruleSets={instrument.ruleSets} onStart={startEstimate} />;
}
