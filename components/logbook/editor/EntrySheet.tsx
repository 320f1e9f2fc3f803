import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/sheets/ChoiceField';
import { PastDateField } from '@/components/sheets/DateField';
import { DateTimeColumns } from '@/components/sheets/DateTimeColumns';
import { FieldFrame } from '@/components/sheets/FieldFrame';
import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { TimeField } from '@/components/sheets/TimeField';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { type EntryForm, type EntryFormOptions, useEntryForm } from '@/hooks/logbook/useEntryForm';
import { useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useMemberNames } from '@/hooks/logbook/useMemberNames';
import { ENTRY_TYPES } from '@/lib/logbook/timeline';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';

import { TYPE_ICONS } from '../badges';
import { MoodPicker } from '../MoodPicker';
import { TileChoices } from '../TileChoices';
import { CriterionField } from './CriterionField';
import { HealthFields } from './HealthFields';
import { TaskFields } from './TaskFields';

type FieldProps = Pick<EntryForm, 'control'> & { profile: Profile };

function MoodField({ control, profile }: FieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'mood' });
  const label = t('logbook.editor.mood', getPersonOptions(profile));
  return (
    <FieldFrame ref={ref} label={label} errorCode={fieldState.error?.message}>
      <MoodPicker label={label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

function VisibilityField({ control, profile }: FieldProps) {
  const { t } = useTranslation();
  const names = useMemberNames(profile.id).formatOthers();
  const isPrivate = useWatch({ control, name: 'visibility' }) === 'private';
  const circleHint = t(names ? 'logbook.visibility.circleHint' : 'logbook.visibility.emptyCircleHint', {
    names,
  });
  return (
    <ChoiceField
      control={control}
      name="visibility"
      layout="chips"
      label={t('logbook.visibility.label')}
      hint={isPrivate ? t('logbook.visibility.privateHint') : circleHint}
      choices={[
        { value: 'circle', icon: 'account-group-outline', label: t('logbook.visibility.circle') },
        { value: 'private', icon: 'lock-outline', label: t('logbook.visibility.private') },
      ]}
    />
  );
}

/** Creates or edits an entry. Its fields follow the type, which is fixed once the entry exists. */
export function EntrySheet(options: EntryFormOptions) {
  const { profile, entry, onClose } = options;
  const { t } = useTranslation();
  const userId = useSignedInUserId();
  const { formatInstant } = useEntryTimes();
  const form = useEntryForm(options);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const typeChoices = ENTRY_TYPES.map((value) => ({
    value,
    icon: TYPE_ICONS[value],
    tint: value,
    label: t(`logbook.types.${value}`),
  }));

  return (
    <FormSheet
      title={t(entry ? 'logbook.editor.editTitle' : 'logbook.editor.newTitle')}
      form={form}
      onClose={onClose}
    >
      {form.draftStartedAt && (
        <Notice
          icon="pencil-outline"
          text={t('logbook.editor.resumed', { time: formatInstant(form.draftStartedAt) })}
          action={{ label: t('logbook.editor.discard'), onPress: form.confirmDiscard }}
        />
      )}
      {!entry && (
        <TileChoices
          label={t('logbook.editor.type')}
          choices={typeChoices}
          value={type}
          onChange={(value) => {
            form.setValue('type', value);
            form.clearErrors();
          }}
        />
      )}
      {type === 'mood' && <MoodField control={control} profile={profile} />}
      {type === 'health' && <HealthFields control={control} />}
      {type === 'visit' && (
        <TextField control={control} name="visitor" kind="name" label={t('logbook.editor.visitor')} />
      )}
      <TextField
        control={control}
        name="text"
        kind="multiline"
        label={t(`logbook.editor.texts.${type}`)}
        isOptional={type !== 'note' && type !== 'task'}
      />
      {type === 'task' && <TaskFields control={control} profileId={profile.id} />}
      {(!entry || entry.authorId === userId) && <VisibilityField control={control} profile={profile} />}
      {type !== 'task' && (
        <DateTimeColumns>
          <PastDateField control={control} name="date" label={t('logbook.editor.date')} />
          <TimeField control={control} name="time" label={t('logbook.editor.time')} />
        </DateTimeColumns>
      )}
      <CriterionField control={control} />
      {form.hasDraft && !form.draftStartedAt && (
        <LinkButton icon="eraser" label={t('logbook.editor.discard')} onPress={form.confirmDiscard} />
      )}
    </FormSheet>
  );
}
