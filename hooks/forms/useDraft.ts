import { useToast } from '@/hooks/useToast';
import { deleteDraft, writeDraft } from '@/redux/draftsSlice';
import { useAppDispatch, useAppSelector, useAppStore } from '@/redux/hooks';

interface DraftActions<Value> {
  /** Reads the draft without subscribing to it. */
  getDraft: () => Value | undefined;
  /** Resolves with false, after a toast, when the draft could not be stored. */
  saveDraft: (value: Value) => Promise<boolean>;
  clearDraft: () => Promise<boolean>;
}

/**
 * An unfinished input that survives a restart, encrypted. `key` holds no user text, and contains the
 * profile's id if the draft belongs to one, so that deleting the profile deletes the draft.
 */
export function useDraft<Value>(key: string): DraftActions<Value> & { draft: Value | undefined } {
  const draft = useAppSelector((state) => state.drafts[key]) as Value | undefined;
  return { draft, ...useDraftActions<Value>(key) };
}

export function useDraftActions<Value>(key: string): DraftActions<Value> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { showError } = useToast();

  async function reportFailure(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {
    getDraft: () => store.getState().drafts[key] as Value | undefined,
    saveDraft: (value) => reportFailure(dispatch(writeDraft(key, value))),
    clearDraft: () => reportFailure(dispatch(deleteDraft(key))),
  };
}
