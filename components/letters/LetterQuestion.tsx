import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GlossaryLink } from '@/components/guidance/GlossaryLink';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { StepScreen } from '@/components/ui/StepScreen';
import { useDiscardLetterDraft } from '@/hooks/letters/useLetterDrafts';
import type { LetterFlow } from '@/hooks/letters/useLetterFlow';
import { useLetterStepForm } from '@/hooks/letters/useLetterStepForm';
import { useLetterTexts } from '@/hooks/letters/useLetterTexts';
import { useProfileActions } from '@/hooks/profiles/useProfileActions';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import type { FlowStep } from '@/lib/letters/flow';
import { isRuledOut, isSatisfied } from '@/lib/letters/values';
import type { Profile } from '@/lib/profiles/profile';
import type { LetterTypePublic } from '@/services/api/generated/types.gen';

import { LetterInput } from './LetterInput';
import { LetterListInput } from './LetterListInput';

interface Props {
  profile: Profile;
  letterType: LetterTypePublic;
  flow: LetterFlow;
  flowStep: FlowStep;
  /** Set while a finished letter is being changed. */
  onCancelEdit?: () => void;
}

export function LetterQuestion({ profile, letterType, flow, flowStep, onCancelEdit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = useLetterTexts(profile);
  const { control, submit, isSubmitting } = useLetterStepForm(flow, flowStep);
  const confirm = useConfirm();
  const { updateProfile } = useProfileActions();
  const discardDraft = useDiscardLetterDraft(profile.id);
  const { step, scope } = flowStep;
  // Conditions refer only to choices, whose inputs are already canonical.
  const choiceNames = step.fields
    .filter(({ kind }) => kind === 'choice' || kind === 'yes_no')
    .map(({ name }) => name);
  const choices: unknown[] = useWatch({ control, name: choiceNames });
  const stepChoices = Object.fromEntries(choiceNames.map((name, index) => [name, choices[index]]));
  const stepScope = { ...scope, ...stepChoices };
  // The server has checked the profile already, so only a new answer can rule the letter out.
  const isNotApplicable = isRuledOut(letterType.requires, stepChoices);
  const shownFields = step.fields.filter(({ when }) => isSatisfied(when, stepScope));
  const hasFreeText = shownFields.some((field) =>
    [field, ...field.fields].some(({ kind }) => kind === 'long_text'),
  );
  const finishLabel = onCancelEdit ? t('letters.applyChange') : t('letters.create');

  // Only answers that the profile stores can rule a letter out, and its deadlines depend on them too.
  const abandon = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('letters.abandon.title'),
      text: t('letters.abandon.text'),
      confirmLabel: t('letters.abandon.confirm'),
    });
    if (!isConfirmed) return;
    const changes = Object.entries(stepChoices).filter(([name]) => name in letterType.requires);
    await updateProfile(profile.id, Object.fromEntries(changes));
    navigation.goBack();
    await discardDraft(letterType.code);
  });

  const screenProps = {
    title: texts.getText(letterType.title),
    footer:
      isNotApplicable && !onCancelEdit ? (
        <Button label={t('letters.abandon.label')} isLoading={abandon.isPending} onPress={abandon.run} />
      ) : (
        <Button
          label={flow.isLastQuestion ? finishLabel : t('common.next')}
          isLoading={isSubmitting}
          isDisabled={isNotApplicable}
          onPress={submit}
        />
      ),
    children: (
      <>
        <Heading title={texts.getStepTitle(step)} description={texts.getStepHelp(step)} />
        {isNotApplicable && (
          <Notice text={texts.getHint(letterType.notApplicable) ?? t('letters.notApplicable')} />
        )}
        {shownFields.map((field) =>
          field.kind === 'list' ? (
            <LetterListInput key={field.name} control={control} field={field} texts={texts} />
          ) : (
            <LetterInput key={field.name} control={control} name={field.name} field={field} texts={texts} />
          ),
        )}
        {hasFreeText && <Note icon="printer-outline" text={t('letters.printedAsTyped')} />}
        {step.glossaryCode && <GlossaryLink code={step.glossaryCode} />}
      </>
    ),
  };

  if (onCancelEdit) return <Screen {...screenProps} onBack={onCancelEdit} />;
  return (
    <StepScreen
      {...screenProps}
      stepIndex={flow.stepIndex}
      stepCount={flow.stepCount}
      onBack={flow.goBack}
      actions={
        <RoundButton icon="close" label={t('letters.continueLater')} onPress={() => navigation.goBack()} />
      }
    />
  );
}
