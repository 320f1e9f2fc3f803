import type { RootState } from './store';

/** Whether signing out would lose something. */
export function selectHasUnsentChanges(state: RootState): boolean {
  return Object.keys(state.drafts).length > 0;
}
