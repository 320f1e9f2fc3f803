import { useDraft } from '@/hooks/forms/useDraft';
import { AUTH_DRAFT_PREFIX } from '@/services/account/accountManager';

/** The address that a reset code went to. It is stored because the user leaves the app to read the mail. */
export function usePendingReset() {
  const { draft, saveDraft, clearDraft } = useDraft<string>(`${AUTH_DRAFT_PREFIX}pendingReset`);
  return { pendingEmail: draft, savePendingEmail: saveDraft, clearPendingEmail: clearDraft };
}
