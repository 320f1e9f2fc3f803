import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './store';

const selectMutations = (state: RootState) => state.mutationQueue.mutations;

export const selectPendingMutations = createSelector(selectMutations, (mutations) =>
  mutations.filter(({ errorCode }) => errorCode === null),
);

export const selectRefusedMutations = createSelector(selectMutations, (mutations) =>
  mutations.filter(({ errorCode }) => errorCode !== null),
);

/** Whether signing out would lose something. */
export function selectHasUnsentChanges(state: RootState): boolean {
  return Object.keys(state.drafts).length > 0 || selectMutations(state).length > 0;
}
