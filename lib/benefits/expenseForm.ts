import { z } from 'zod';

import { formatDateInput, formatEuroInput } from '@/lib/format/formatters';
import type { Parser } from '@/lib/input/parseResult';
import { parseEuro } from '@/lib/input/parsers';
import {
  createOptionalSchema,
  createRequiredSchema,
  createTextParser,
  parsePastDate,
} from '@/lib/input/schemas';
import { zReliefServiceType, zSubstituteKind } from '@/services/api/generated/zod.gen';

import { isCloseRelative, SUBSTITUTE_CARE_CODE } from './budgets';
import { findExpenseEntitlement, listExpenseEntitlements } from './entitlements';
import type { Benefit, BenefitRules, CareFacts, Expense } from './types';

const MAX_PROVIDER_NAME_LENGTH = 80;
const RECENT_PROVIDER_COUNT = 3;

export const SERVICE_TYPES = zReliefServiceType.options;
export const SUBSTITUTE_KINDS = zSubstituteKind.options;

const parsePositiveEuro: Parser<number> = (text) => {
  const result = parseEuro(text);
  return result.value === 0 ? { error: 'invalid_amount' } : result;
};

export function needsServiceType(benefit: Benefit | undefined): boolean {
  return benefit?.letterType === 'relief_amount_claim';
}

/** Drops the answers to questions that the chosen benefit does not ask. */
export function createExpenseSchema(rules: BenefitRules, facts: CareFacts) {
  return z
    .object({
      benefitCode: z.string().min(1, 'required'),
      providerName: createRequiredSchema(createTextParser(MAX_PROVIDER_NAME_LENGTH)),
      serviceDate: createRequiredSchema(parsePastDate),
      amountCents: createRequiredSchema(parsePositiveEuro),
      serviceType: zReliefServiceType,
      substituteKind: zSubstituteKind.nullable(),
      extraExpensesCents: createOptionalSchema(parseEuro),
      isClaimed: z.boolean(),
    })
    .transform((values, context) => {
      const entitlement = findExpenseEntitlement(rules, facts, values);
      if (!entitlement) {
        context.addIssue({ code: 'custom', path: ['serviceDate'], message: 'no_entitlement_on_date' });
      }
      const isSubstituteCare = values.benefitCode === SUBSTITUTE_CARE_CODE;
      if (isSubstituteCare && values.substituteKind === null) {
        context.addIssue({ code: 'custom', path: ['substituteKind'], message: 'required' });
      }
      const substituteKind = isSubstituteCare ? values.substituteKind : null;
      return {
        ...values,
        benefitCode: entitlement?.benefit.code ?? values.benefitCode,
        serviceType: needsServiceType(entitlement?.benefit) ? values.serviceType : null,
        substituteKind,
        extraExpensesCents: isCloseRelative({ substituteKind }) ? (values.extraExpensesCents ?? 0) : 0,
      };
    });
}

export type ExpenseFormInput = z.input<ReturnType<typeof createExpenseSchema>>;

export function getExpenseFormValues(expense: Partial<Expense>): ExpenseFormInput {
  return {
    benefitCode: expense.benefitCode ?? '',
    providerName: expense.providerName ?? '',
    serviceDate: formatDateInput(expense.serviceDate),
    amountCents: formatEuroInput(expense.amountCents),
    serviceType: expense.serviceType ?? 'everyday_support',
    substituteKind: expense.substituteKind ?? null,
    extraExpensesCents: formatEuroInput(expense.extraExpensesCents || null),
    isClaimed: expense.isClaimed ?? false,
  };
}

/** Lists the benefits that take an expense on `date`. */
export function listExpenseBenefits(rules: BenefitRules, facts: CareFacts, date: string): Benefit[] {
  return listExpenseEntitlements(rules, facts, date).map(({ benefit }) => benefit);
}

/** Returns the latest expense of each recent provider of `benefitCode`. `expenses` is oldest first. */
export function listRecentProviders(expenses: readonly Expense[], benefitCode: string): Expense[] {
  const latestByName = new Map<string, Expense>();
  for (const expense of [...expenses].reverse()) {
    if (expense.benefitCode === benefitCode && !latestByName.has(expense.providerName)) {
      latestByName.set(expense.providerName, expense);
    }
  }
  return [...latestByName.values()].slice(0, RECENT_PROVIDER_COUNT);
}
