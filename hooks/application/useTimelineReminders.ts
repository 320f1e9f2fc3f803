import { useQueries } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import { useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import { useToday } from '@/hooks/useToday';
import { listTimelineReminders } from '@/lib/application/reminders';
import { getDraftKey } from '@/lib/letters/draft';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { Reminder } from '@/lib/reminders/types';
import { useAppSelector } from '@/redux/hooks';
import { listLettersOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { getTimelineOptions } from './useCareTimeline';

const LETTER_TYPE = 'initial_application';

/** Also keeps the timeline of each unarchived profile cached for offline use. */
export function useTimelineReminders(): Reminder[] {
  const today = useToday();
  const profiles = useUnarchivedProfiles();
  const queries = useQueries({ queries: profiles.map(({ id }) => getTimelineOptions(id)) });
  const unsentProfileIds = useUnsentApplicationProfileIds(profiles);
  return profiles.flatMap(({ id: profileId }, index) => {
    const timeline = queries[index]?.data;
    const hasUnsentApplication = unsentProfileIds.includes(profileId);
    return timeline ? listTimelineReminders(timeline, { profileId, today, hasUnsentApplication }) : [];
  });
}

function useUnsentApplicationProfileIds(profiles: readonly Profile[]): string[] {
  const profileIds = profiles
    .filter((profile) => profile.careLevel === 'none' && getCapabilities(profile).canManage)
    .map(({ id }) => id);
  const letterQueries = useQueries({
    queries: profileIds.map((id) => listLettersOptions({ path: { profile_id: id } })),
  });
  const draftProfileIds = useAppSelector(
    (state) => profileIds.filter((id) => getDraftKey(id, LETTER_TYPE) in state.drafts),
    shallowEqual,
  );
  return profileIds.filter(
    (id, index) =>
      draftProfileIds.includes(id) ||
      letterQueries[index]?.data?.some(({ letterType, sentOn }) => letterType === LETTER_TYPE && !sentOn),
  );
}
