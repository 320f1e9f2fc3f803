import { useQuery } from '@tanstack/react-query';

import { getCareTimelineOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function getTimelineOptions(profileId: string) {
  return getCareTimelineOptions({ path: { profile_id: profileId } });
}

/** The profile's applications, newest first, with their deadlines. */
export function useCareTimeline(profileId: string) {
  return useQuery(getTimelineOptions(profileId));
}
