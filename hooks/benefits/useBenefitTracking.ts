import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { BenefitTracking } from '@/lib/benefits/types';
import { listBenefitTrackingsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { saveBenefitTracking } from '@/services/api/generated/sdk.gen';

export function getTrackingsOptions(profileId: string) {
  return listBenefitTrackingsOptions({ path: { profile_id: profileId } });
}

export function useBenefitTrackings(profileId: string): BenefitTracking[] | undefined {
  return useQuery(getTrackingsOptions(profileId)).data;
}

export function useSaveBenefitTracking(profileId: string): (tracking: BenefitTracking) => Promise<void> {
  const queryClient = useQueryClient();
  return async ({ benefitCode, ...body }) => {
    const { data } = await saveBenefitTracking({
      path: { profile_id: profileId, benefit_code: benefitCode },
      body,
    });
    const { queryKey } = getTrackingsOptions(profileId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (trackings = []) => [
      ...trackings.filter((tracking) => tracking.benefitCode !== benefitCode),
      data,
    ]);
  };
}
