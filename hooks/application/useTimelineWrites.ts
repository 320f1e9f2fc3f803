import { useQueryClient } from '@tanstack/react-query';

import { invalidateProfile } from '@/hooks/profiles/invalidateProfile';
import * as api from '@/services/api/generated/sdk.gen';
import type {
  AdviceVisitChanges,
  CareApplicationChanges,
  CareTimeline,
} from '@/services/api/generated/types.gen';

import { getTimelineOptions } from './useCareTimeline';

interface TimelineWrites {
  saveApplication: (applicationId: string, changes: CareApplicationChanges) => Promise<CareTimeline>;
  deleteApplication: (applicationId: string) => Promise<CareTimeline>;
  saveAdviceVisit: (changes: AdviceVisitChanges) => Promise<CareTimeline>;
}

export function useTimelineWrites(profileId: string): TimelineWrites {
  const queryClient = useQueryClient();
  const profilePath = { profile_id: profileId };

  async function storeTimeline({ data }: { data: CareTimeline }): Promise<CareTimeline> {
    const { queryKey } = getTimelineOptions(profileId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data);
    // The profile's level, the fitting letters and their prefilled dates follow the timeline.
    invalidateProfile(queryClient, profileId);
    return data;
  }

  return {
    saveApplication: (id, body) =>
      api.saveCareApplication({ path: { ...profilePath, application_id: id }, body }).then(storeTimeline),
    deleteApplication: (id) =>
      api.deleteCareApplication({ path: { ...profilePath, application_id: id } }).then(storeTimeline),
    saveAdviceVisit: (body) => api.saveAdviceVisit({ path: profilePath, body }).then(storeTimeline),
  };
}
