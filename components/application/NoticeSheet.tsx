import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GlossaryLink } from '@/components/guidance/GlossaryLink';
import { CheckboxField } from '@/components/sheets/CheckboxField';
import { DateField, PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { type StepSheetProps, useStepForm } from '@/hooks/application/useStepForm';
import { useFormat } from '@/hooks/useFormat';
import { getDateInputs, NOTICE_KINDS, noticeSchema } from '@/lib/application/forms';

import { CareLevelField, KindField } from './StepFields';

const DETAIL_FIELDS = ['noticeReceivedOn', 'levelEndsOn'] as const;

export function NoticeSheet(props: StepSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { application, profile, onClose } = props;
  const points = application?.decidedPoints ?? null;
  const isKindAsked = !application?.sentOn && profile.careLevelHistory.length > 0;
  const form = useStepForm({
    ...props,
    step: 'notice',
    schema: noticeSchema,
    defaultValues: {
      ...getDateInputs(application, ['noticeOn', 'sentOn', 'visitOn', 'levelStartsOn', ...DETAIL_FIELDS]),
      kind: application?.kind ?? (isKindAsked ? null : 'initial'),
      decidedCareLevel: application?.decidedCareLevel ?? null,
      decidedPoints: points === null ? '' : formatNumber(points),
      hasRemedyInstruction: application?.hasRemedyInstruction ?? true,
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const [isExpanded, setIsExpanded] = useState(
    () => form.getValues(DETAIL_FIELDS).some(Boolean) || !form.getValues('hasRemedyInstruction'),
  );

  return (
    <FormSheet title={t('application.form.notice')} form={form} onClose={onClose}>
      {isKindAsked && (
        <KindField
          control={control}
          name="kind"
          label={t('application.form.noticeKind')}
          kinds={NOTICE_KINDS}
        />
      )}
      <PastDateField
        control={control}
        name="noticeOn"
        label={t('application.form.noticeOn')}
        hint={t('application.form.noticeOnHint')}
      />
      <CareLevelField
        control={control}
        name="decidedCareLevel"
        label={t('application.form.careLevel')}
        hint={kind === 'upgrade' ? t('application.form.careLevelHint') : undefined}
      />
      <DateField
        control={control}
        name="levelStartsOn"
        label={t('application.form.levelStartsOn')}
        hint={t('application.form.levelStartsOnHint')}
        isOptional
      />
      {kind === 'reassessment' && (
        <PastDateField control={control} name="visitOn" label={t('application.form.visitOn')} />
      )}
      {kind !== 'reassessment' && (
        <PastDateField
          control={control}
          name="sentOn"
          label={t('application.form.sentOn')}
          hint={t('application.form.sentOnHint')}
        />
      )}
      <TextField
        control={control}
        name="decidedPoints"
        kind="decimal"
        label={t('application.form.decidedPoints')}
        isOptional
      />
      {isExpanded ? (
        <>
          <PastDateField
            control={control}
            name="noticeReceivedOn"
            label={t('application.form.noticeReceivedOn')}
            isOptional
          />
          <DateField
            control={control}
            name="levelEndsOn"
            label={t('application.form.levelEndsOn')}
            isOptional
          />
          {profile.insuranceType !== 'private' && (
            <>
              <CheckboxField
                control={control}
                name="hasRemedyInstruction"
                label={t('application.form.hasRemedyInstruction')}
                description={t('application.form.hasRemedyInstructionHint')}
              />
              <GlossaryLink code="remedy_instruction" />
            </>
          )}
        </>
      ) : (
        <LinkButton
          icon="plus"
          label={t('application.form.moreDetails')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {form.removal && <Button variant="dangerText" {...form.removal} />}
    </FormSheet>
  );
}
