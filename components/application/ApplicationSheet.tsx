import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/sheets/CheckboxField';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Button } from '@/components/ui/Button';
import { type StepSheetProps, useStepForm } from '@/hooks/application/useStepForm';
import {
  APPLICATION_KINDS,
  applicationSchema,
  getDateInputs,
  SHORT_LIMIT_REASONS,
} from '@/lib/application/forms';
import { getCareLevelNumber } from '@/lib/profiles/profile';

import { KindField } from './StepFields';

export function ApplicationSheet(props: StepSheetProps) {
  const { t } = useTranslation();
  const { application, profile, onClose } = props;
  const hasCareLevel = getCareLevelNumber(profile.careLevel) !== null;
  const form = useStepForm({
    ...props,
    step: 'application',
    schema: applicationSchema,
    defaultValues: {
      ...getDateInputs(application, ['sentOn', 'receivedOn', 'needStartedOn']),
      kind: (application ? application.kind === 'initial' : !hasCareLevel) ? 'initial' : 'upgrade',
      shortLimitReason: application?.shortLimitReason ?? 'none',
      isUrgent: application?.isUrgent ?? false,
    },
  });
  const { control } = form;

  return (
    <FormSheet title={t('application.form.application')} form={form} onClose={onClose}>
      <PastDateField control={control} name="sentOn" label={t('application.form.sentOn')} />
      <PastDateField
        control={control}
        name="receivedOn"
        label={t('application.form.receivedOn')}
        hint={t('application.form.receivedOnHint')}
        isOptional
      />
      <PastDateField
        control={control}
        name="needStartedOn"
        label={t('application.form.needStartedOn')}
        hint={t('application.form.needStartedOnHint')}
        isOptional
      />
      {hasCareLevel && (
        <KindField
          control={control}
          name="kind"
          label={t('application.form.kind')}
          kinds={APPLICATION_KINDS}
        />
      )}
      <ChoiceField
        control={control}
        name="shortLimitReason"
        label={t('application.form.shortLimitReason')}
        choices={SHORT_LIMIT_REASONS.map((value) => ({
          value,
          label: t(`application.form.shortLimitReasons.${value}`),
        }))}
      />
      <CheckboxField
        control={control}
        name="isUrgent"
        label={t('application.form.isUrgent')}
        description={t('application.form.isUrgentHint')}
      />
      {form.removal && <Button variant="dangerText" {...form.removal} />}
    </FormSheet>
  );
}
