import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedMutation } from '@/lib/sync/mutations';
import { throwStorageWriteError } from '@/services/api/errors';
import type { Mutation } from '@/services/api/generated/types.gen';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import type { AppThunk } from './store';

const STORAGE_PREFIX = 'mutation/';

interface MutationQueueState {
  /** Oldest first. Each of them is in storage. */
  mutations: QueuedMutation[];
  nextSequence: number;
}

const initialState: MutationQueueState = { mutations: [], nextSequence: 0 };

export const mutationQueueSlice = createSlice({
  name: 'mutationQueue',
  initialState,
  reducers: {
    reserveSequence(state) {
      state.nextSequence += 1;
    },
    addMutation(state, { payload }: PayloadAction<QueuedMutation>) {
      state.mutations.push(payload);
    },
    replaceMutation(state, { payload }: PayloadAction<QueuedMutation>) {
      state.mutations = state.mutations.map((other) =>
        other.mutationId === payload.mutationId ? payload : other,
      );
    },
    removeMutations(state, { payload: mutationIds }: PayloadAction<string[]>) {
      state.mutations = state.mutations.filter(({ mutationId }) => !mutationIds.includes(mutationId));
    },
  },
});

const { actions } = mutationQueueSlice;

export async function loadMutationQueue(storage: EncryptedStorage): Promise<MutationQueueState> {
  const mutations = (await storage.getEntries(STORAGE_PREFIX))
    .map(([, value]): QueuedMutation => JSON.parse(value))
    .sort((first, second) => first.sequence - second.sequence);
  return { mutations, nextSequence: (mutations.at(-1)?.sequence ?? -1) + 1 };
}

async function storeMutation(storage: EncryptedStorage, mutation: QueuedMutation): Promise<void> {
  await storage
    .setItem(STORAGE_PREFIX + mutation.mutationId, JSON.stringify(mutation))
    .catch(throwStorageWriteError);
}

/** Resolves once `mutation` is in storage. Only then does it appear in the state. */
export function enqueueMutation(mutation: Mutation): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const queued = { ...mutation, sequence: getState().mutationQueue.nextSequence, errorCode: null };
    dispatch(actions.reserveSequence());
    await storeMutation(storage, queued);
    dispatch(actions.addMutation(queued));
  };
}

export function markMutationRefused(mutation: QueuedMutation, errorCode: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    const refused = { ...mutation, errorCode };
    // After a failed write the next launch sends it again, and the server repeats its refusal.
    await storeMutation(storage, refused).catch(() => undefined);
    dispatch(actions.replaceMutation(refused));
  };
}

export function deleteMutations(mutationIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    // One that cannot be removed returns at the next launch, and the server applies none twice.
    await Promise.allSettled(
      mutationIds.map((mutationId) => storage.removeItem(STORAGE_PREFIX + mutationId)),
    );
    dispatch(actions.removeMutations(mutationIds));
  };
}
