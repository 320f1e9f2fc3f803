import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { Provider } from '@/lib/providers/types';
import { listShortlistOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { addToShortlist, removeFromShortlist } from '@/services/api/generated/sdk.gen';

import { useProvider } from './useProvider';

function getShortlistOptions(profileId: string) {
  return listShortlistOptions({ path: { profile_id: profileId } });
}

/** Only the owner gets data. */
export function useShortlist(profile: Profile): QueryState<Provider[]> {
  return useQuery({ ...getShortlistOptions(profile.id), enabled: getCapabilities(profile).canManage });
}

/** Like `useProvider`, and falls back to the stored shortlist, so that its providers open offline. */
export function useProviderWithFallback(profile: Profile, providerId: string): QueryState<Provider> {
  const { data, error, refetch } = useProvider(providerId);
  const shortlist = useShortlist(profile).data;
  return { data: data ?? shortlist?.find(({ id }) => id === providerId), error, refetch };
}

export function useShortlistToggle(
  profile: Profile,
  providerId: string,
): { isShortlisted: boolean; isPending: boolean; toggleShortlisted: () => void } {
  const queryClient = useQueryClient();
  const playTick = useHaptics();
  const isShortlisted = useShortlist(profile).data?.some(({ id }) => id === providerId) ?? false;
  const { queryKey } = getShortlistOptions(profile.id);

  const { run, isPending } = useAction(async (shouldAdd: boolean) => {
    playTick();
    const path = { profile_id: profile.id, provider_id: providerId };
    if (shouldAdd) {
      const { data } = await addToShortlist({ path });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, data);
    } else {
      await removeFromShortlist({ path });
      queryClient.setQueryData(queryKey, (providers) => providers?.filter(({ id }) => id !== providerId));
    }
    // The responses of two quick taps can arrive out of order.
    void queryClient.invalidateQueries({ queryKey });
  });

  return { isShortlisted, isPending, toggleShortlisted: () => void run(!isShortlisted) };
}
