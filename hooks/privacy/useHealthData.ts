import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { useMe } from '@/hooks/account/useMe';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { type Action, useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { listHealthDraftKeys } from '@/lib/privacy/healthDrafts';
import { deleteDraft } from '@/redux/draftsSlice';
import { useAppStore } from '@/redux/hooks';
import { getDataSummaryOptions, getMeQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { deleteHealthData } from '@/services/api/generated/sdk.gen';

/** The operations whose responses can hold health data. The logbook's replica follows the consent by itself. */
const HEALTH_OPERATION_IDS = ['listAssessments', 'listLetters', 'getLetter'];

/** Erases cached health data from memory and storage when the consent is withdrawn, here or on another phone. */
export function useHealthCacheErasure(): void {
  const queryClient = useQueryClient();
  const isWithdrawnHere = useMe().data?.healthConsentAt === null;
  const isWithdrawnElsewhere = (useProfiles().data ?? []).some(
    ({ role, ownerHasHealthConsent }) => role === 'owner' && !ownerHasHealthConsent,
  );
  const isWithdrawn = isWithdrawnHere || isWithdrawnElsewhere;
  const wasWithdrawnRef = useRef(isWithdrawn);

  useEffect(() => {
    if (isWithdrawn && !wasWithdrawnRef.current) {
      for (const _id of HEALTH_OPERATION_IDS) void queryClient.resetQueries({ queryKey: [{ _id }] });
    }
    wasWithdrawnRef.current = isWithdrawn;
  }, [isWithdrawn, queryClient]);

  useEffect(() => {
    if (isWithdrawnElsewhere !== isWithdrawnHere)
      void queryClient.invalidateQueries({ queryKey: getMeQueryKey() });
  }, [isWithdrawnElsewhere, isWithdrawnHere, queryClient]);
}

interface HealthDataActions {
  /** Asks first, and offers the deletion after a withdrawal. */
  setConsent: Action<[isGranted: boolean]>;
  deleteHiddenData: Action<[]>;
}

export function useHealthDataActions(): HealthDataActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { requestHealthConsent, changeHealthConsent } = useHealthConsent();
  const { queryKey: summaryQueryKey } = getDataSummaryOptions();

  const deleteHiddenData = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('privacy.health.deleteTitle'),
      text: t('privacy.health.deleteText'),
      confirmLabel: t('privacy.health.delete'),
      cancelLabel: t('privacy.health.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteHealthData();
    const draftKeys = listHealthDraftKeys(store.getState().drafts);
    await Promise.all(draftKeys.map((key) => store.dispatch(deleteDraft(key))));
    await queryClient.invalidateQueries({ queryKey: summaryQueryKey });
    showToast(t('privacy.health.deleted'));
  });

  async function withdrawConsent(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('privacy.health.withdrawTitle'),
      text: t('privacy.health.withdrawText'),
      confirmLabel: t('privacy.health.withdraw'),
    });
    if (!isConfirmed) return;
    await changeHealthConsent(false);
    if (queryClient.getQueryData(summaryQueryKey)?.healthItemCount) await deleteHiddenData.run();
  }

  const setConsent = useAction((isGranted: boolean) =>
    isGranted ? requestHealthConsent() : withdrawConsent(),
  );
  return { setConsent, deleteHiddenData };
}
