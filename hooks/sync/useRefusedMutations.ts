import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { type Action, useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useConfirm } from '@/hooks/useConfirm';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { ToastContext } from '@/hooks/useToast';
import type { QueuedMutation } from '@/lib/sync/mutations';
import { canResend, renewMutations } from '@/lib/sync/resending';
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

/** Queues every refused mutation that can succeed now, in the original order. Undefined if there is none. */
export function useResendMutations(): Action<[]> | undefined {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const { requestHealthConsent } = useHealthConsent();
  const profiles = useProfiles().data ?? [];
  const candidates = useRefusedMutations().filter((mutation) => canResend(mutation, profiles));

  const resending = useAction(async () => {
    const nonHealthMutations = candidates.filter(({ errorCode }) => errorCode !== 'health_consent_required');
    const canSendAll = nonHealthMutations.length === candidates.length || (await requestHealthConsent());
    const mutations = canSendAll ? candidates : nonHealthMutations;
    for (const mutation of renewMutations(mutations, adapters.createUuid)) {
      await dispatch(enqueueMutation(mutation));
    }
    await dispatch(deleteMutations(mutations.map(({ mutationId }) => mutationId)));
  });

  return candidates.length > 0 ? resending : undefined;
}

export function useDiscardMutation(mutationId: string): Action<[]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('logbook.unsent.discardTitle'),
      text: t('logbook.unsent.discardText'),
      confirmLabel: t('logbook.unsent.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteMutations([mutationId]));
  });
}
