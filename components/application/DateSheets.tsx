/** The steps that need little more than a date. */
import { useTranslation } from 'react-i18next';

import { DateField, PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Button } from '@/components/ui/Button';
import { type StepSheetProps, useStepForm } from '@/hooks/application/useStepForm';
import { answerSchema, getDateInputs, objectionSchema, visitSchema } from '@/lib/application/forms';

import { CareLevelField } from './StepFields';

export function VisitSheet(props: StepSheetProps) {
  const { t } = useTranslation();
  const defaultValues = getDateInputs(props.application, ['visitOn']);
  const form = useStepForm({ ...props, step: 'visit', schema: visitSchema, defaultValues });
  return (
    <FormSheet title={t('application.form.visit')} form={form} onClose={props.onClose}>
      <DateField control={form.control} name="visitOn" label={t('application.form.visitOn')} />
      {form.removal && <Button variant="dangerText" {...form.removal} />}
    </FormSheet>
  );
}

export function ObjectionSheet(props: StepSheetProps) {
  const { t } = useTranslation();
  const defaultValues = getDateInputs(props.application, ['objectionSentOn', 'objectionReasonsSentOn']);
  const form = useStepForm({ ...props, step: 'objection', schema: objectionSchema, defaultValues });
  return (
    <FormSheet title={t('application.form.objection')} form={form} onClose={props.onClose}>
      <PastDateField
        control={form.control}
        name="objectionSentOn"
        label={t('application.form.objectionSentOn')}
      />
      <PastDateField
        control={form.control}
        name="objectionReasonsSentOn"
        label={t('application.form.objectionReasonsSentOn')}
        isOptional
      />
      {form.removal && <Button variant="dangerText" {...form.removal} />}
    </FormSheet>
  );
}

export function AnswerSheet(props: StepSheetProps) {
  const { t } = useTranslation();
  const { application, onClose } = props;
  const form = useStepForm({
    ...props,
    step: 'answer',
    schema: answerSchema,
    defaultValues: {
      ...getDateInputs(application, ['answerOn']),
      answeredCareLevel: application?.answeredCareLevel ?? null,
    },
  });
  return (
    <FormSheet title={t('application.form.answer')} form={form} onClose={onClose}>
      <PastDateField control={form.control} name="answerOn" label={t('application.form.answerOn')} />
      <CareLevelField
        control={form.control}
        name="answeredCareLevel"
        label={t('application.form.answeredCareLevel')}
      />
      {form.removal && <Button variant="dangerText" {...form.removal} />}
    </FormSheet>
  );
}
