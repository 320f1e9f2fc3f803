import { useQueryClient } from '@tanstack/react-query';

import { useMe } from '@/hooks/account/useMe';
import { useProfileListCache } from '@/hooks/profiles/useProfileActions';
import type { AssignableRole } from '@/lib/circle/circle';
import * as api from '@/services/api/generated/sdk.gen';
import { matchProfileQueries } from '@/services/api/queryCache';

interface MemberActions {
  changeRole: (userId: string, role: AssignableRole) => Promise<void>;
  /** With the user's own id, the user leaves the circle. */
  removeMember: (userId: string) => Promise<void>;
}

export function useMemberActions(profileId: string): MemberActions {
  const queryClient = useQueryClient();
  const { removeProfile } = useProfileListCache();
  const ownUserId = useMe().data?.id;
  const refetchProfile = () => queryClient.invalidateQueries(matchProfileQueries(profileId));

  return {
    async changeRole(userId, role) {
      await api.updateMember({ path: { profile_id: profileId, user_id: userId }, body: { role } });
      await refetchProfile();
    },

    async removeMember(userId) {
      await api.removeMember({ path: { profile_id: profileId, user_id: userId } });
      await (userId === ownUserId ? removeProfile(profileId) : refetchProfile());
    },
  };
}
