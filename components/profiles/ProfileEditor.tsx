import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/sheets/CheckboxField';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { PastDateField } from '@/components/sheets/DateField';
import { MultiChoiceField } from '@/components/sheets/MultiChoiceField';
import { SelectField } from '@/components/sheets/SelectField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProfileChoices } from '@/hooks/profiles/useProfileChoices';
import { useProfileForm } from '@/hooks/profiles/useProfileForm';
import { useToast } from '@/hooks/useToast';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { ProfileManagement } from './ProfileManagement';

export function ProfileEditor({ profile, onDone }: { profile: Profile; onDone: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const choices = useProfileChoices(profile);
  const form = useProfileForm(profile, () => {
    showToast(t('common.saved'));
    onDone();
  });
  const { control } = form;
  const careLevel = useWatch({ control, name: 'careLevel' });
  const management = <ProfileManagement profile={profile} onDone={onDone} />;

  return (
    <Screen
      title={t('profiles.edit.title')}
      footer={<Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      {profile.archived && management}
      <Section title={t('profiles.edit.person')} gap="lg">
        <TextField
          control={control}
          name="displayName"
          kind="name"
          label={t('profiles.fields.displayName')}
        />
        <SelectField
          control={control}
          name="relation"
          label={t('profiles.fields.relation')}
          choices={choices.relations}
        />
        <PastDateField control={control} name="birthDate" isOptional label={t('profiles.fields.birthDate')} />
        <TextField
          control={control}
          name="postcode"
          kind="postcode"
          isOptional
          label={t('profiles.fields.postcode')}
        />
        <ChoiceField
          control={control}
          name="livingSituation"
          layout="chips"
          label={t('profiles.fields.livingSituation')}
          choices={choices.livingSituations}
        />
      </Section>
      <Section title={t('profiles.edit.care')} gap="lg">
        <ChoiceField
          control={control}
          name="careLevel"
          layout="chips"
          label={t('profiles.fields.careLevel')}
          hint={t('profiles.fields.careLevelHint')}
          choices={choices.careLevels}
        />
        {careLevel && getCareLevelNumber(careLevel) !== null && (
          <PastDateField
            control={control}
            name="careLevelStartDate"
            isOptional
            label={t('profiles.fields.careLevelStartDate')}
            hint={t('profiles.fields.careLevelStartDateHint')}
          />
        )}
        <ChoiceField
          control={control}
          name="insuranceType"
          layout="chips"
          label={t('profiles.fields.insuranceType')}
          choices={choices.insuranceTypes}
        />
        <CheckboxField
          control={control}
          name="hasBeihilfe"
          label={t('profiles.fields.hasBeihilfe')}
          description={t('profiles.fields.hasBeihilfeHint')}
        />
        <MultiChoiceField
          control={control}
          name="topics"
          label={t('profiles.fields.topics')}
          choices={choices.topics}
        />
      </Section>
      {!profile.archived && management}
    </Screen>
  );
}
