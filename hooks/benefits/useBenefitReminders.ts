import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import { usePendingMutations } from '@/hooks/sync/useMutationQueue';
import { useToday } from '@/hooks/useToday';
import { getCareFacts } from '@/lib/benefits/facts';
import { listBudgetReminders, listTrackingReminders } from '@/lib/benefits/reminders';
import { applyTrackingMutations } from '@/lib/benefits/tracking';
import { getCapabilities } from '@/lib/profiles/profile';
import type { Reminder } from '@/lib/reminders/types';

import { useBenefitRules } from './useBenefitRules';
import { getTrackingsOptions } from './useBenefitTracking';
import { getExpensesOptions } from './useExpenses';

function selectData<Data>(results: { data: Data }[]): Data[] {
  return results.map(({ data }) => data);
}

/** The reminders of all unarchived profiles. Reading them also keeps their benefits available offline. */
export function useBenefitReminders(): Reminder[] {
  const profiles = useUnarchivedProfiles();
  const rules = useBenefitRules().data;
  const mutations = usePendingMutations();
  const today = useToday();
  const trackingLists = useQueries({
    queries: profiles.map((profile) => getTrackingsOptions(profile.id)),
    combine: selectData,
  });
  const expenseLists = useQueries({
    queries: profiles.map((profile) => ({
      ...getExpensesOptions(profile.id),
      enabled: getCapabilities(profile).canManage,
    })),
    combine: selectData,
  });

  return useMemo(
    () =>
      profiles.flatMap((profile, index) => {
        const trackings = applyTrackingMutations(trackingLists[index] ?? [], mutations, profile.id);
        const expenses = expenseLists[index];
        const facts = getCareFacts(profile);
        return [
          ...(getCapabilities(profile).canWriteEntries ? listTrackingReminders(profile.id, trackings) : []),
          ...(rules && expenses
            ? listBudgetReminders(profile.id, { rules, facts, expenses, trackings }, today)
            : []),
        ];
      }),
    [profiles, trackingLists, mutations, expenseLists, rules, today],
  );
}
