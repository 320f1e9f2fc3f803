import { useQueryClient } from '@tanstack/react-query';

import type { Profile } from '@/lib/profiles/profile';
import { activateProfile } from '@/redux/activeProfileSlice';
import { useAppDispatch } from '@/redux/hooks';
import { listProfilesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import * as api from '@/services/api/generated/sdk.gen';
import type { ProfileCreate, ProfileUpdate } from '@/services/api/generated/types.gen';
import { matchProfileQueries } from '@/services/api/queryCache';

interface ProfileActions {
  createProfile: (body: ProfileCreate) => Promise<void>;
  updateProfile: (profileId: string, body: ProfileUpdate) => Promise<void>;
  deleteProfile: (profileId: string) => Promise<void>;
}

interface ProfileListCache {
  updateCache: (update: (profiles: Profile[]) => Profile[]) => Promise<void>;
  /** Also makes `profile` the active one. */
  addProfile: (profile: Profile) => Promise<void>;
  removeProfile: (profileId: string) => Promise<void>;
}

export function useProfileListCache(): ProfileListCache {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  async function updateCache(update: (profiles: Profile[]) => Profile[]): Promise<void> {
    const { queryKey } = listProfilesOptions();
    // A response that is under way would bring back the old list.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (profiles = []) => update(profiles));
  }

  return {
    updateCache,
    addProfile(profile) {
      dispatch(activateProfile(profile.id));
      return updateCache((profiles) => [...profiles.filter(({ id }) => id !== profile.id), profile]);
    },
    removeProfile: (profileId) => updateCache((profiles) => profiles.filter(({ id }) => id !== profileId)),
  };
}

export function useProfileActions(): ProfileActions {
  const queryClient = useQueryClient();
  const { updateCache, addProfile, removeProfile } = useProfileListCache();

  return {
    async createProfile(body) {
      await addProfile((await api.createProfile({ body })).data);
    },

    async updateProfile(profileId, body) {
      const { data: updated } = await api.updateProfile({ path: { profile_id: profileId }, body });
      await updateCache((profiles) =>
        profiles.map((profile) => (profile.id === profileId ? updated : profile)),
      );
      void queryClient.invalidateQueries(matchProfileQueries(profileId));
    },

    async deleteProfile(profileId) {
      await api.deleteProfile({ path: { profile_id: profileId } });
      await removeProfile(profileId);
    },
  };
}
