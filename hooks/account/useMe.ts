import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getMeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { updateMe } from '@/services/api/generated/sdk.gen';
import type { UserPublic, UserUpdate } from '@/services/api/generated/types.gen';

import { useIsSignedIn } from './useAuthState';

export function useMe() {
  return useQuery({ ...getMeOptions(), enabled: useIsSignedIn() });
}

/** Returns a function that puts the user from a call's response into the cache. */
export function useStoreMe(): (response: { data: UserPublic }) => void {
  const queryClient = useQueryClient();
  return ({ data }) => void queryClient.setQueryData(getMeOptions().queryKey, data);
}

export function useUpdateMe(): (body: UserUpdate) => Promise<void> {
  const storeMe = useStoreMe();
  return async (body) => storeMe(await updateMe({ body }));
}
