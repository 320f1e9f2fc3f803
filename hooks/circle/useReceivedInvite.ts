import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { useDraft } from '@/hooks/forms/useDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useProfileListCache } from '@/hooks/profiles/useProfileActions';
import { useAction } from '@/hooks/useAction';
import { findInviteRefusal, type InviteRefusal } from '@/lib/circle/circle';
import { parseInviteToken } from '@/lib/circle/inviteToken';
import { createRequiredSchema } from '@/lib/input/schemas';
import type { Profile } from '@/lib/profiles/profile';
import { getErrorCode } from '@/services/api/errors';
import * as api from '@/services/api/generated/sdk.gen';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';

/** The token of an invite that a guest opened. As a draft, it moves into the account at sign-in. */
export function usePendingInviteToken() {
  return useDraft<string>('circle/pendingInvite');
}

function getPreviewOptions(token: string) {
  return {
    ...TRANSIENT_QUERY,
    queryKey: ['previewInvite', token],
    queryFn: async () => (await api.previewInvite({ body: { token } })).data,
  };
}

/** An invite as its recipient sees it. `refusal` says why it cannot be accepted. */
export function useReceivedInvite(token: string, onAccepted: (profile: Profile) => void) {
  const { addProfile } = useProfileListCache();
  const preview = useQuery({ ...getPreviewOptions(token), staleTime: 0 });
  const [acceptRefusal, setAcceptRefusal] = useState<InviteRefusal>();

  const accept = useAction(async () => {
    try {
      const { data: profile } = await api.acceptInvite({ body: { token } });
      await addProfile(profile);
      onAccepted(profile);
    } catch (error) {
      const refusal = findInviteRefusal(getErrorCode(error));
      if (!refusal) throw error;
      setAcceptRefusal(refusal);
    }
  });

  return {
    preview,
    accept,
    refusal: acceptRefusal ?? findInviteRefusal(getErrorCode(preview.error)),
    clearRefusal: () => setAcceptRefusal(undefined),
  };
}

/** Checks a typed code first, so that a typing error shows beside the field. */
export function useInviteCodeForm(onFound: (token: string) => void) {
  const queryClient = useQueryClient();
  return useDraftForm({
    draftKey: 'circle/inviteCode',
    schema: z.object({ token: createRequiredSchema(parseInviteToken) }),
    defaultValues: { token: '' },
    errorFields: {
      invite_not_found: 'token',
      invite_expired: 'token',
      invite_used: 'token',
      invite_revoked: 'token',
    },
    async onSubmit({ token }) {
      await queryClient.fetchQuery(getPreviewOptions(token));
      onFound(token);
    },
  });
}
