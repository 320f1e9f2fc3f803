/** Brings the answers of a reimbursement letter or its draft in line with the expenses. */
import { type Claim, getLetterPrefill } from '@/lib/benefits/claims';

import { getItems, type LetterValues } from './values';

/** Returns the name of the list whose items refer to expenses. */
export function findExpenseListName(values: LetterValues): string | undefined {
  return Object.keys(values).find((name) => getItems(values[name]).some(({ expenseId }) => expenseId));
}

/** Takes what the expenses say from the letter's claim, and keeps what was typed only into the letter. */
export function refreshExpenseValues(
  letter: { letterType: string; values: LetterValues },
  claims: readonly Claim[],
): LetterValues {
  const listName = findExpenseListName(letter.values);
  if (!listName) return letter.values;
  const items = getItems(letter.values[listName]);
  const findItem = (id: unknown) => items.find(({ expenseId }) => expenseId === id);
  const claim = claims.find(
    ({ letterType, expenses }) => letterType === letter.letterType && expenses.some(({ id }) => findItem(id)),
  );
  const prefill = claim ? getLetterPrefill(claim) : {};
  return {
    ...letter.values,
    ...prefill,
    [listName]: [
      ...getItems(prefill[listName]).map((item) => ({ ...findItem(item.expenseId), ...item })),
      ...items.filter(({ expenseId }) => !expenseId),
    ],
  };
}
