import { type QueryClient, useQuery } from '@tanstack/react-query';

import { updateQueryData } from '@/hooks/sync/updateQueryData';
import { useEnqueueChange, usePendingMutations } from '@/hooks/sync/useMutationQueue';
import { applyTrackingMutations } from '@/lib/benefits/tracking';
import type { BenefitTracking } from '@/lib/benefits/types';
import type { QueuedMutation } from '@/lib/sync/mutations';
import { listBenefitTrackingsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function getTrackingsOptions(profileId: string) {
  return listBenefitTrackingsOptions({ path: { profile_id: profileId } });
}

export function useBenefitTrackings(profileId: string): BenefitTracking[] {
  const trackings = useQuery(getTrackingsOptions(profileId)).data ?? [];
  return applyTrackingMutations(trackings, usePendingMutations(), profileId);
}

export function useSaveBenefitTracking(profileId: string): (tracking: BenefitTracking) => Promise<void> {
  const enqueueChange = useEnqueueChange();
  return ({ benefitCode, ...value }) =>
    enqueueChange({ kind: 'save_benefit_tracking', profileId, benefitCode, value });
}

export async function cacheAppliedTrackings(
  queryClient: QueryClient,
  mutations: QueuedMutation[],
): Promise<void> {
  const profileIds = mutations.flatMap(({ change }) =>
    change.kind === 'save_benefit_tracking' ? change.profileId : [],
  );
  for (const profileId of new Set(profileIds)) {
    await updateQueryData(queryClient, getTrackingsOptions(profileId).queryKey, (trackings = []) =>
      applyTrackingMutations(trackings, mutations, profileId),
    );
  }
}
