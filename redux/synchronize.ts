import { MAX_BATCH_SIZE, type QueuedMutation } from '@/lib/sync/mutations';
import { synchronize as requestSync } from '@/services/api/generated/sdk.gen';
import type { MutationResult, SyncResponse } from '@/services/api/generated/types.gen';

import { loadFullReplicas, retainReplicas, storePage } from './logbookSlice';
import { deleteMutations, markMutationRefused } from './mutationQueueSlice';
import { selectPendingMutations } from './selectors';
import type { AppThunk } from './store';

export interface SyncOptions {
  /** Stops the sync before its next call. */
  signal: AbortSignal;
  /** Runs before applied mutations leave the queue, so that no screen falls back to older data. */
  onApplied: (mutations: QueuedMutation[]) => Promise<void>;
}

/** Sends the queue and pulls until the phone is up to date. Run one at a time. */
export function synchronize({ signal, onApplied }: SyncOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadFullReplicas());
    while (!signal.aborted) {
      const batch = selectPendingMutations(getState()).slice(0, MAX_BATCH_SIZE);
      let response = await dispatch(exchangeChanges(batch));
      const { results } = response;
      while (response.hasMore) {
        // The batch stays queued, and the next sync gets the same results for it.
        if (signal.aborted) return;
        response = await dispatch(exchangeChanges([]));
      }
      if (batch.length > 0) await dispatch(settleMutations(batch, results, onApplied));
      if (selectPendingMutations(getState()).length === 0) return;
    }
  };
}

function exchangeChanges(batch: QueuedMutation[]): AppThunk<Promise<SyncResponse>> {
  return async (dispatch, getState) => {
    const { data } = await requestSync({
      body: {
        sentAt: new Date().toISOString(),
        mutations: batch.map(({ mutationId, updatedAt, change }) => ({ mutationId, updatedAt, change })),
        cursors: Object.values(getState().logbook.replicas).flatMap(({ cursor }) => cursor ?? []),
      },
    });
    await dispatch(retainReplicas(data.profileIds));
    if (data.page) await dispatch(storePage(data.page));
    return data;
  };
}

function settleMutations(
  batch: QueuedMutation[],
  results: MutationResult[],
  onApplied: SyncOptions['onApplied'],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const errorCodes = new Map(results.map(({ mutationId, errorCode }) => [mutationId, errorCode]));
    const applied = batch.filter(({ mutationId }) => errorCodes.get(mutationId) === null);
    await onApplied(applied);
    await dispatch(deleteMutations(applied.map(({ mutationId }) => mutationId)));
    for (const mutation of batch) {
      const errorCode = errorCodes.get(mutation.mutationId);
      if (errorCode) await dispatch(markMutationRefused(mutation, errorCode));
    }
  };
}
