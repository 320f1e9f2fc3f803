import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useConfirm } from '@/hooks/useConfirm';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { ToastContext } from '@/hooks/useToast';
import type { QueuedMutation } from '@/lib/sync/mutations';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { deleteMutations, enqueueMutation } from '@/redux/mutationQueueSlice';
import { selectRefusedMutations } from '@/redux/selectors';

export function useRefusedMutations(): QueuedMutation[] {
  return useAppSelector(selectRefusedMutations);
}

/** Tells the user of a refusal on whichever screen they are. Mount it once. */
export function useRefusalToast(): void {
  const { t } = useTranslation();
  const setToast = use(ToastContext);
  const openTarget = useOpenTarget();
  const refusedCount = useRefusedMutations().length;
  const previousCountRef = useRef(refusedCount);
  const showRefusal = useEffectEvent(() =>
    setToast({
      text: t('logbook.unsent.notice', { count: refusedCount }),
      isError: true,
      action: {
        label: t('logbook.unsent.open'),
        onPress: () => openTarget({ screen: 'UnsentChanges' }),
      },
    }),
  );

  useEffect(() => {
    if (refusedCount > previousCountRef.current) showRefusal();
    previousCountRef.current = refusedCount;
  }, [refusedCount]);
}

export function useRefusedMutationActions({ mutationId, updatedAt, change, errorCode }: QueuedMutation) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { requestHealthConsent } = useHealthConsent();

  const resending = useAction(async () => {
    if (errorCode === 'health_consent_required' && !(await requestHealthConsent())) return;
    // The server would answer the old id with the old result.
    await dispatch(enqueueMutation({ mutationId: adapters.createUuid(), updatedAt, change }));
    await dispatch(deleteMutations([mutationId]));
  });

  const discarding = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('logbook.unsent.discardTitle'),
      text: t('logbook.unsent.discardText'),
      confirmLabel: t('logbook.unsent.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteMutations([mutationId]));
  });

  return { resending, discarding, sharing: useAction((text: string) => adapters.shareText(text)) };
}
