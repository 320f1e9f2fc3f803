import { useQueries } from '@tanstack/react-query';

import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useToday } from '@/hooks/useToday';
import { listTimelineReminders } from '@/lib/application/reminders';
import type { Reminder } from '@/lib/reminders/types';

import { getTimelineOptions } from './useCareTimeline';

/** Also keeps the timeline of each unarchived profile cached for offline use. */
export function useTimelineReminders(): Reminder[] {
  const today = useToday();
  const profiles = (useProfiles().data ?? []).filter(({ archived }) => !archived);
  const queries = useQueries({ queries: profiles.map(({ id }) => getTimelineOptions(id)) });
  return profiles.flatMap(({ id: profileId }, index) => {
    const timeline = queries[index]?.data;
    return timeline ? listTimelineReminders(timeline, { profileId, today }) : [];
  });
}
