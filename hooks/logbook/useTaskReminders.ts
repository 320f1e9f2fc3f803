import { useMemo } from 'react';

import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import { usePendingMutations } from '@/hooks/sync/useMutationQueue';
import { createLogbook } from '@/lib/logbook/logbook';
import { listTaskReminders } from '@/lib/logbook/tasks';
import type { Reminder } from '@/lib/reminders/types';
import { useAppSelector } from '@/redux/hooks';

import { NO_MONTHS } from './useLogbook';

/** The user's open tasks with a due date, in all unarchived profiles. */
export function useTaskReminders(): Reminder[] {
  const profiles = useUnarchivedProfiles();
  const replicas = useAppSelector((state) => state.logbook.replicas);
  const mutations = usePendingMutations();
  const userId = useSignedInUserId();

  return useMemo(
    () =>
      profiles.flatMap(({ id: profileId }) => {
        const logbook = createLogbook(replicas[profileId]?.months ?? NO_MONTHS, mutations, {
          profileId,
          userId,
        });
        return listTaskReminders(logbook, { profileId, userId });
      }),
    [profiles, replicas, mutations, userId],
  );
}
