import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceCard } from '@/components/logbook/EvidenceCard';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { SegmentedProgress } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Columns } from '@/components/ui/Stack';
import { getExampleDraftKey } from '@/hooks/assessment/useEstimateDraft';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useStepBack } from '@/hooks/useStepBack';
import { setNoHelpNeeded } from '@/lib/assessment/answers';
import { setNote, type EstimateDraft } from '@/lib/assessment/estimate';
import {
  listModuleProgress,
  moveBack,
  moveForward,
  skipModule,
  type Position,
} from '@/lib/assessment/questionnaire';
import {
  answerStepAsUnknown,
  canSkipModule,
  confirmStep,
  getNoteKey,
  isChecklistEmpty,
  isStepAnswered,
  type ResolvedStep,
} from '@/lib/assessment/stepAnswers';
import type { Answers, Person, Rules } from '@/lib/assessment/types';

import { ExampleNote } from '../ExampleNote';
import { NoHelpShortcut } from './NoHelpShortcut';
import { StepContent } from './StepContent';

interface Props {
  profileId: string | undefined;
  rules: Rules;
  person: Person;
  draft: EstimateDraft;
  position: Position;
  step: ResolvedStep;
  onChange: (draft: EstimateDraft) => Promise<unknown>;
  onFinish: () => void;
}

export function Questionnaire({
  profileId,
  rules,
  person,
  draft,
  position,
  step,
  onChange,
  onFinish,
}: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { answers } = draft;
  const { module } = step;
  const noteKey = getNoteKey(step);
  const stepTitle = localize(step.kind === 'criterion' ? step.criterion.title : module.title);
  // The header's step label is the same for all questions of a module.
  useChangeAnnouncement(stepTitle, position.stepIndex);
  const previousPosition = moveBack(position);
  const goBack = () => void onChange({ ...draft, position: previousPosition });
  useStepBack(previousPosition ? goBack : undefined);

  function advance(nextAnswers: Answers, move = moveForward) {
    const nextPosition = move(rules, nextAnswers, position);
    // The last question keeps its position, so that it stays on screen during the transition.
    void onChange({ ...draft, answers: nextAnswers, position: nextPosition ?? position });
    if (!nextPosition) onFinish();
  }

  return (
    <Screen
      title={localize(module.title)}
      backButton="close"
      stepLabel={t('assessment.question.area', { position: module.position, total: rules.modules.length })}
      progress={<SegmentedProgress fractions={listModuleProgress(rules.modules, answers, module)} />}
      contentKey={position.stepIndex}
      footer={
        <Columns>
          <Button
            variant="tonal"
            label={t('assessment.question.unknown')}
            onPress={() => advance(answerStepAsUnknown(step, answers))}
          />
          <Button
            label={t(isChecklistEmpty(step, answers) ? 'assessment.question.noneApplies' : 'common.next')}
            isDisabled={!isStepAnswered(step, answers)}
            onPress={() => advance(confirmStep(step, answers))}
          />
        </Columns>
      }
    >
      {canSkipModule(step, answers) && (
        <NoHelpShortcut
          module={module}
          onPress={() => advance(setNoHelpNeeded(answers, module), skipModule)}
        />
      )}
      <StepContent
        step={step}
        person={person}
        answers={answers}
        onChange={(nextAnswers) => void onChange({ ...draft, answers: nextAnswers })}
      />
      {profileId && (
        <EvidenceCard
          profileId={profileId}
          criterionNumbers={(step.kind === 'criterion' ? [step.criterion] : module.criteria).map(
            ({ number }) => number,
          )}
        />
      )}
      <View>
        <ExampleNote
          title={stepTitle}
          text={draft.notes[noteKey]}
          addLabel={t('assessment.example.add')}
          draftKey={getExampleDraftKey(profileId, draft.id, noteKey)}
          onSave={(text) => onChange(setNote(draft, noteKey, text))}
        />
        {previousPosition && (
          <LinkButton icon="arrow-left" label={t('assessment.question.previous')} onPress={goBack} />
        )}
      </View>
    </Screen>
  );
}
