/** The shipped content in the shape of the API, with builders for the facts and expenses of a test. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

import type { BenefitRules, CareFacts, Expense } from '../lib/benefits/types';

type Row = Record<string, unknown>;

const NULLABLE_COLUMNS = [
  'validTo',
  'changeNote',
  'openQuestion',
  'amountCents',
  'period',
  'paymentMode',
  'budgetCode',
  'reducedCode',
  'livingSituation',
  'ageLimit',
  'careLevelHeldOn',
  'letterType',
  'providerCategory',
];

const BENEFIT_DEFAULTS = {
  ...Object.fromEntries(NULLABLE_COLUMNS.map((name) => [name, null])),
  isAccruing: false,
  acceptsExpenses: false,
  careLevelMax: 5,
};

function readContent(directoryName: string): Row[] {
  const directory = join(process.cwd(), 'server/content', directoryName);
  return readdirSync(directory)
    .sort()
    .flatMap((fileName) => parse(readFileSync(join(directory, fileName), 'utf8')));
}

function convertKeysToCamelCase(row: Row): Row {
  return Object.fromEntries(
    Object.entries(row).map(([key, value]) => [
      key.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      value,
    ]),
  );
}

function expandVersions({ versions, ...sharedFields }: Row, sortIndex: number): Row[] {
  return (versions as Row[]).map(({ rates = {}, ...version }) => ({
    ...BENEFIT_DEFAULTS,
    ...convertKeysToCamelCase({ ...sharedFields, ...version }),
    id: crypto.randomUUID(),
    sortIndex,
    rates: Object.entries(rates as Row).map(([level, amountCents]) => ({
      careLevel: Number(level),
      amountCents,
    })),
  }));
}

export const rules = {
  benefits: readContent('benefits').flatMap(expandVersions),
  parameters: readContent('legal_parameters').map((row) => ({
    validTo: null,
    ...convertKeysToCamelCase(row),
  })),
} as unknown as BenefitRules;

export function createFacts(careLevel: number, facts: Partial<CareFacts> = {}): CareFacts {
  return {
    careLevelHistory: [{ careLevel, startDate: '2025-05-01' }],
    livingSituation: 'home',
    birthDate: '1941-03-02',
    hasBeihilfe: false,
    ...facts,
  };
}

export function createExpense(expense: Partial<Expense> = {}): Expense {
  return {
    id: crypto.randomUUID(),
    benefitCode: 'relief_amount',
    providerName: 'Alltagshilfe Sonnenschein',
    serviceDate: '2027-01-07',
    amountCents: 12000,
    serviceType: null,
    substituteKind: null,
    extraExpensesCents: 0,
    isClaimed: false,
    createdAt: '2027-01-10T09:00:00Z',
    ...expense,
  };
}
