import { useQueryClient } from '@tanstack/react-query';

import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { invalidateProfile } from '@/hooks/profiles/invalidateProfile';
import { useSharePdf } from '@/hooks/useSharePdf';
import { getErrorCode } from '@/services/api/errors';
import { getLetterOptions, listLettersOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import * as api from '@/services/api/generated/sdk.gen';
import type { LetterPublic, LetterSave, LetterSummary } from '@/services/api/generated/types.gen';

interface LetterActions {
  /** Asks for the health consent if the answers need it. */
  saveLetter: (letterId: string, body: LetterSave) => Promise<void>;
  markLetterSent: (letterId: string, sentOn: string) => Promise<void>;
  deleteLetter: (letterId: string) => Promise<void>;
  shareLetter: (letterId: string, fileName: string) => Promise<void>;
  isSharing: boolean;
}

export function useLetterActions(profileId: string): LetterActions {
  const queryClient = useQueryClient();
  const { requestHealthConsent } = useHealthConsent();
  const { sharePdf, isPending: isSharing } = useSharePdf();
  const getPath = (letterId: string) => ({ profile_id: profileId, letter_id: letterId });

  function updateList(update: (letters: LetterSummary[]) => LetterSummary[]): void {
    const { queryKey } = listLettersOptions({ path: { profile_id: profileId } });
    queryClient.setQueryData(queryKey, (letters) => letters && update(letters));
  }

  function storeLetter(letter: LetterPublic): void {
    queryClient.setQueryData(getLetterOptions({ path: getPath(letter.id) }).queryKey, letter);
    updateList((letters) => [letter, ...letters.filter(({ id }) => id !== letter.id)]);
    // A letter changes the profile and the known answers, and once sent the timeline and the expenses.
    invalidateProfile(queryClient, profileId);
  }

  return {
    async saveLetter(letterId, body) {
      const putLetter = () => api.saveLetter({ path: getPath(letterId), body });
      const { data } = await putLetter().catch(async (error: unknown) => {
        if (getErrorCode(error) === 'health_consent_required' && (await requestHealthConsent()))
          return putLetter();
        throw error;
      });
      storeLetter(data);
    },

    async markLetterSent(letterId, sentOn) {
      const { data } = await api.markLetterSent({ path: getPath(letterId), body: { sentOn } });
      storeLetter(data);
    },

    async deleteLetter(letterId) {
      await api.deleteLetter({ path: getPath(letterId) });
      updateList((letters) => letters.filter(({ id }) => id !== letterId));
      queryClient.removeQueries({ queryKey: getLetterOptions({ path: getPath(letterId) }).queryKey });
    },

    shareLetter: (letterId, fileName) =>
      sharePdf({
        fileName,
        downloadPdf: (options) => api.getLetterPdf({ path: getPath(letterId), ...options }),
      }),

    isSharing,
  };
}
