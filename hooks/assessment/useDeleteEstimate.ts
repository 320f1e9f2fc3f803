import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import type { Profile } from '@/lib/profiles/profile';

import { useEstimateDraft } from './useEstimateDraft';
import { useAssessmentWrites, useSavedAssessments } from './useSavedAssessments';

/** Deletes an estimate from the profile and the phone after a confirmation, and leaves the screen. */
export function useDeleteEstimate(profile: Profile | undefined, estimateId: string): Action<[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { draft, clearDraft } = useEstimateDraft(profile?.id);
  const { deleteEstimate } = useAssessmentWrites();
  const isSaved = useSavedAssessments(profile).data?.estimates.some(({ id }) => id === estimateId);

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('assessment.result.deleteTitle'),
      text: t('assessment.result.deleteText'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (profile && isSaved) await deleteEstimate(profile, estimateId);
    if (draft?.id === estimateId) await clearDraft();
    navigation.goBack();
  });
}
