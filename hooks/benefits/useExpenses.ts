import { queryOptions, useQueryClient } from '@tanstack/react-query';

import { invalidateProfile } from '@/hooks/profiles/invalidateProfile';
import type { Expense } from '@/lib/benefits/types';
import { listExpensesQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import * as api from '@/services/api/generated/sdk.gen';
import type { ExpenseValue } from '@/services/api/generated/types.gen';

/** Reads all pages, since a balance needs every expense of its period. */
export function getExpensesOptions(profileId: string) {
  const path = { profile_id: profileId };
  return queryOptions({
    queryKey: listExpensesQueryKey({ path }),
    async queryFn({ signal }) {
      const expenses: Expense[] = [];
      let cursor: string | null = null;
      do {
        const query: { cursor: string | null } = { cursor };
        const { data: page } = await api.listExpenses({ path, query, signal });
        expenses.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return expenses;
    },
  });
}

interface ExpenseActions {
  saveExpense: (expenseId: string, body: ExpenseValue) => Promise<void>;
  deleteExpense: (expenseId: string) => Promise<void>;
}

export function useExpenseActions(profileId: string): ExpenseActions {
  const queryClient = useQueryClient();
  const { queryKey } = getExpensesOptions(profileId);

  function replaceInCache(expenseId: string, replacements: Expense[]): void {
    queryClient.setQueryData(
      queryKey,
      (expenses) => expenses && [...expenses.filter(({ id }) => id !== expenseId), ...replacements],
    );
    // An unsent letter that lists the expense is now outdated.
    invalidateProfile(queryClient, profileId);
  }

  return {
    async saveExpense(expenseId, body) {
      const { data } = await api.saveExpense({
        path: { profile_id: profileId, expense_id: expenseId },
        body,
      });
      replaceInCache(expenseId, [data]);
    },

    async deleteExpense(expenseId) {
      await api.deleteExpense({ path: { profile_id: profileId, expense_id: expenseId } });
      replaceInCache(expenseId, []);
    },
  };
}
