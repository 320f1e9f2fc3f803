import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StepScreen } from '@/components/ui/StepScreen';
import { useDraft } from '@/hooks/forms/useDraft';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';
import { type Answer, type Answers, listRecommendations, QUESTIONS } from '@/lib/providers/helpFinder';

import { RecommendationCard } from './RecommendationCard';

interface FinderDraft {
  /** One past the last question is the result. */
  stepIndex: number;
  answers: Answers;
}

export function HelpFinder({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { draft, saveDraft } = useDraft<FinderDraft>(`helpFinder/${profile.id}`);
  const { stepIndex, answers } = draft ?? { stepIndex: 0, answers: {} };
  const question = QUESTIONS[stepIndex];
  const person = getPersonOptions(profile);
  const goToStep = (index: number) => void saveDraft({ stepIndex: index, answers });

  if (!question) {
    return (
      <Screen title={t('providers.finder.title')}>
        <Heading title={t('providers.finder.resultTitle')} description={t('providers.finder.resultText')} />
        {profile.livingSituation === 'facility' && <Notice text={t('providers.finder.facility')} />}
        {listRecommendations(answers).map((recommendation, index) => (
          <RecommendationCard
            key={recommendation.kind}
            profile={profile}
            isFirst={index === 0}
            {...recommendation}
          />
        ))}
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('providers.finder.edit')}
          onPress={() => goToStep(0)}
        />
      </Screen>
    );
  }

  const title = t(`providers.finder.questions.${question.code}`, person);
  const isLast = stepIndex === QUESTIONS.length - 1;
  return (
    <StepScreen
      title={t('providers.finder.title')}
      stepIndex={stepIndex}
      stepCount={QUESTIONS.length}
      onBack={stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined}
      footer={
        <Button
          label={t(isLast ? 'providers.finder.showResult' : 'common.next')}
          isDisabled={!answers[question.code]}
          onPress={() => goToStep(stepIndex + 1)}
        />
      }
    >
      <Heading title={title} />
      <ChoiceGroup<Answer>
        label={title}
        choices={question.answers.map((value) => ({
          value,
          label: t(`providers.finder.answers.${value}`, person),
        }))}
        value={answers[question.code]}
        onChange={(answer) => void saveDraft({ stepIndex, answers: { ...answers, [question.code]: answer } })}
      />
      {stepIndex === 0 && <Note icon="lock-outline" text={t('providers.finder.privacy')} />}
    </StepScreen>
  );
}
