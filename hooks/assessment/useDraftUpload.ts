import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDraft } from '@/hooks/forms/useDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Profile } from '@/lib/profiles/profile';

import { canSaveAssessments } from './useSavedAssessments';

interface Options<Draft> {
  profile: Profile | undefined;
  draftKey: string;
  isFinished: (draft: Draft) => boolean;
  save: (profile: Profile, draft: Draft) => Promise<void>;
}

export interface DraftUpload {
  /** Saves the draft if it is finished. A failure appears in `error`. */
  upload: () => void;
  error: unknown;
  /** True when a draft stays on the phone because the owner has not given the health consent. */
  isConsentMissing: boolean;
}

/** Moves a finished draft to the profile whenever the screen gains focus or the connection returns. */
export function useDraftUpload<Draft>({ profile, draftKey, isFinished, save }: Options<Draft>): DraftUpload {
  const { draft, getDraft, clearDraft } = useDraft<Draft>(draftKey);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const canSave = canSaveAssessments(profile);

  const { mutate: upload, error } = useMutation({
    // Uploads of one draft run in turn, so that an older state never overwrites a newer one.
    scope: { id: draftKey },
    mutationFn: async () => {
      const currentDraft = getDraft();
      if (!canSave || !currentDraft || !isFinished(currentDraft)) return;
      await save(profile, currentDraft);
      if (getDraft() === currentDraft) await clearDraft();
    },
  });

  const uploadDraft = useEffectEvent(() => draft !== undefined && upload());
  useEffect(() => {
    if (isFocused) uploadDraft();
  }, [isFocused, isOnline, canSave]);

  return {
    upload: () => upload(),
    error: draft && error,
    isConsentMissing: draft !== undefined && profile?.ownerHasHealthConsent === false,
  };
}
