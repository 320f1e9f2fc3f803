import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { ASSIGNABLE_ROLES } from '@/lib/circle/circle';
import { emailSchema } from '@/lib/input/schemas';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import { listInvitesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import * as api from '@/services/api/generated/sdk.gen';
import type { EmailInviteCreate, InviteLink } from '@/services/api/generated/types.gen';

interface InviteActions {
  sendInvite: (body: EmailInviteCreate) => Promise<unknown>;
  resendInvite: (inviteId: string) => Promise<unknown>;
  revokeInvite: (inviteId: string) => Promise<unknown>;
  createLink: (replacedInviteId?: string) => Promise<InviteLink>;
}

/** The open invites of a profile, expired ones included. Only its owner gets them. */
export function useInvites(profile: Profile) {
  return useQuery({
    ...listInvitesOptions({ path: { profile_id: profile.id } }),
    enabled: getCapabilities(profile).canManage,
  });
}

export function useInviteActions(profileId: string): InviteActions {
  const queryClient = useQueryClient();
  const path = { profile_id: profileId };

  const refetchInvites = () =>
    queryClient.invalidateQueries({ queryKey: listInvitesOptions({ path }).queryKey });

  async function refetchAfter<Result>(call: Promise<Result>): Promise<Result> {
    try {
      const result = await call;
      // Renewing replaces an invite's id, so the old row must be gone before the user can tap it.
      await refetchInvites();
      return result;
    } catch (error) {
      // The call may have succeeded with only its response lost.
      void refetchInvites();
      throw error;
    }
  }

  return {
    sendInvite: (body) => refetchAfter(api.sendInvite({ path, body })),
    resendInvite: (inviteId) => refetchAfter(api.resendInvite({ path: { ...path, invite_id: inviteId } })),
    revokeInvite: (inviteId) => refetchAfter(api.revokeInvite({ path: { ...path, invite_id: inviteId } })),
    createLink: async (replacedInviteId) =>
      (await refetchAfter(api.createInviteLink({ path, body: { replacedInviteId } }))).data,
  };
}

export function useInviteForm(profileId: string, onSent: () => void) {
  const { sendInvite } = useInviteActions(profileId);
  return useDraftForm({
    draftKey: `circle/invite/${profileId}`,
    schema: z.object({ email: emailSchema, role: z.enum(ASSIGNABLE_ROLES) }),
    defaultValues: { email: '', role: 'viewer' },
    errorFields: { already_member: 'email', already_invited: 'email' },
    async onSubmit(body) {
      await sendInvite(body);
      onSent();
    },
  });
}
