import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { type DraftForm, useDraftForm } from '@/hooks/forms/useDraftForm';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useConfirm } from '@/hooks/useConfirm';
import { isStepRemovable, STEP_REMOVALS, type Step } from '@/lib/application/forms';
import { type CareApplication, isLevelRaisedByAnswer } from '@/lib/application/stage';
import type { Profile } from '@/lib/profiles/profile';
import type { CareApplicationChanges } from '@/services/api/generated/types.gen';

import { useRecordLevel } from './useRecordLevel';
import { useTimelineWrites } from './useTimelineWrites';

export interface StepSheetProps {
  profile: Profile;
  /** Without one, saving creates an application. */
  application?: CareApplication;
  onClose: () => void;
}

interface Options<Input extends FieldValues, Output> extends StepSheetProps {
  step: Step;
  schema: z.ZodType<Output, Input>;
  defaultValues: Input;
}

export interface StepRemoval {
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

/** The form that records or corrects one step of an application, and the removal of that step if possible. */
export function useStepForm<Input extends FieldValues, Output extends CareApplicationChanges>({
  profile,
  application,
  onClose,
  step,
  ...formOptions
}: Options<Input, Output>): DraftForm<Input, Output> & { removal?: StepRemoval } {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [newId] = useState(useAdapters().createUuid);
  const applicationId = application?.id ?? newId;
  const { saveApplication, deleteApplication } = useTimelineWrites(profile.id);
  const recordLevel = useRecordLevel(profile);

  const form = useDraftForm({
    ...formOptions,
    draftKey: `application/${profile.id}/${application?.id ?? 'new'}/${step}`,
    async onSubmit(changes) {
      const { applications } = await saveApplication(applicationId, changes);
      onClose();
      const saved = applications.find(({ id }) => id === applicationId);
      if (!saved || (step !== 'notice' && step !== 'answer')) return;
      const isLatestDecision = saved === applications.find(({ noticeOn }) => noticeOn);
      if (isLatestDecision || isLevelRaisedByAnswer(saved)) void recordLevel.run(saved);
    },
  });

  // Without an application date, the notice is all that the application consists of.
  const isDeletion = step === 'application' || (step === 'notice' && !application?.sentOn);
  const action = isDeletion ? 'delete' : 'remove';
  const removeStep = useAction(async () => {
    const isConfirmed = await confirm({
      title: t(`application.form.${action}Confirmation.title`),
      text: t(`application.form.${action}Confirmation.text`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (isDeletion
      ? deleteApplication(applicationId)
      : saveApplication(applicationId, STEP_REMOVALS[step]));
    form.discardDraft();
    onClose();
  });

  if (!application || !isStepRemovable(application, step)) return form;
  const removal = {
    label: t(`application.form.${action}`),
    isLoading: removeStep.isPending,
    onPress: removeStep.run,
  };
  return { ...form, removal };
}
