import { type Balance, listBalances, type Settlement, settleExpenses } from './budgets';
import { type Claim, listClaims } from './claims';
import type { BenefitRules, CareFacts, Expense } from './types';

export type BudgetOverview = { balances: Balance[]; settlements: Settlement[]; claims: Claim[] };

export function getBudgetOverview(
  rules: BenefitRules,
  facts: CareFacts,
  expenses: readonly Expense[],
  today: string,
): BudgetOverview {
  const settlementResult = settleExpenses(rules, facts, expenses);
  return {
    balances: listBalances(rules, facts, settlementResult, today),
    settlements: settlementResult.settlements,
    claims: listClaims(rules, settlementResult.settlements, today),
  };
}

export function findBalance(balances: readonly Balance[], code: string | null): Balance | undefined {
  return balances.find((balance) => balance.benefit.code === code);
}

/** Leaves out the balances that are only a cap within another listed budget. */
export function selectRootBalances(balances: readonly Balance[]): Balance[] {
  return balances.filter((balance) => !findBalance(balances, balance.benefit.budgetCode));
}
