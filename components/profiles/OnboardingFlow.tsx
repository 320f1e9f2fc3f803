import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InviteCodeButton } from '@/components/circle/InviteCodeButton';
import { TextField } from '@/components/sheets/TextField';
import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { RoundButton } from '@/components/ui/RoundButton';
import { Columns, Stack } from '@/components/ui/Stack';
import { StepScreen } from '@/components/ui/StepScreen';
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/profiles/useOnboarding';
import { useProfileChoices } from '@/hooks/profiles/useProfileChoices';
import { getPersonOptions } from '@/lib/profiles/profile';

/** Creates a profile. Without `onCreated` it is a new account's first screen, which has no way back. */
export function OnboardingFlow({ onCreated }: { onCreated?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choices = useProfileChoices();
  const { form, step, stepIndex, isLastStep, goForward, goBack, skipStep } = useOnboarding(onCreated);
  const { control, setValue } = form;
  const { relation = null, displayName = '', careLevel, livingSituation } = useWatch({ control });
  const person = getPersonOptions({ relation, displayName: displayName.trim(), role: 'owner' });
  const question = t(`profiles.onboarding.${step}`, person);
  const isFirstScreen = stepIndex === 0 && !onCreated;
  const inputProps = { control, autoFocus: true, returnKeyType: 'next', onSubmitEditing: goForward } as const;

  const footer = isLastStep ? (
    <Stack>
      {relation !== 'self' && (
        <Note icon="shield-check-outline" text={t('profiles.onboarding.authority', { name: person.name })} />
      )}
      <Button label={t('profiles.onboarding.finish')} isLoading={form.isSubmitting} onPress={goForward} />
    </Stack>
  ) : (
    <Columns>
      {step !== 'displayName' && <Button label={t('common.skip')} variant="tonal" onPress={skipStep} />}
      <Button label={t('common.next')} onPress={goForward} />
    </Columns>
  );

  return (
    <StepScreen
      title={t('profiles.onboarding.title')}
      stepIndex={stepIndex}
      stepCount={ONBOARDING_STEPS.length}
      backButton={isFirstScreen ? 'none' : 'back'}
      onBack={stepIndex > 0 ? goBack : undefined}
      actions={
        isFirstScreen && (
          <RoundButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      footer={footer}
    >
      {isFirstScreen && <UnsentNotice />}
      {isFirstScreen && <InviteCodeButton />}
      <Heading title={question} description={t(`profiles.onboarding.${step}Description`, person)} />
      {step === 'relation' && (
        <ChoiceGroup
          label={question}
          choices={choices.relations}
          value={relation}
          onChange={(value) => setValue(step, value)}
        />
      )}
      {step === 'displayName' && (
        <TextField {...inputProps} name={step} kind="name" label={t('profiles.fields.displayName')} />
      )}
      {step === 'careLevel' && (
        <ChoiceGroup
          label={question}
          choices={choices.careLevels}
          value={careLevel}
          onChange={(value) => setValue(step, value)}
        />
      )}
      {step === 'postcode' && (
        <TextField {...inputProps} name={step} kind="postcode" label={t('profiles.fields.postcode')} />
      )}
      {step === 'livingSituation' && (
        <ChoiceGroup
          label={question}
          choices={choices.livingSituations}
          value={livingSituation}
          onChange={(value) => setValue(step, value)}
        />
      )}
    </StepScreen>
  );
}
