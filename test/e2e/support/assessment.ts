import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Answers } from '@/lib/assessment/types';

import { DECEMBER_NOTICE } from './careApplication';
import { pressButton } from './controls';
import type { TestAccount, TestApi } from './testApi';
import { createAnswers } from '../../assessment/cases';

/** 45 points and level 2 under the rules of 2027; 57.5 points and level 3 under those of 2026. */
export const FAMILY_ANSWERS = createAnswers({
  ...{ '1.1': 1, '1.3': 1, '1.4': 2, '1.5': 2, '2.3': 3, '2.4': 3, '3.2': 2 },
  ...{ '4.1': 2, '4.2': 1, '4.3': 2, '4.4': 2, '4.5': 2, '4.6': 2, '4.7': 1, '4.8': 1, '4.9': 1, '4.10': 1 },
  ...{ '5.1': { perDay: 2 }, '6.1': 1, '6.2': 1, '6.4': 1, '6.6': 1 },
});

export async function answerQuestion(page: Page, answer: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name: answer }).click();
  await pressButton(page, 'Weiter');
}

/** Answers from the first question to the result: level 2, with module 2 postponed. */
export async function answerShortQuestionnaire(page: Page): Promise<void> {
  await pressButton(page, 'keine Hilfe nötig');
  await page.getByRole('checkbox', { name: /Wunden und Verbände/ }).click();
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Am Tag: mehr');
  await pressButton(page, 'Weiter');
  await page.getByRole('checkbox', { name: /Unruhe in der Nacht/ }).click();
  await pressButton(page, 'Weiter');
  await answerQuestion(page, /^Täglich/);
  for (let criterionIndex = 0; criterionIndex < 3; criterionIndex++)
    await answerQuestion(page, /Mit viel Hilfe/);
  for (let criterionIndex = 3; criterionIndex < 10; criterionIndex++) await answerQuestion(page, /^Allein/);
  for (let criterionIndex = 10; criterionIndex < 13; criterionIndex++) await answerQuestion(page, /^Nein/);
  await pressButton(page, 'keine Hilfe nötig');
  await expect(page.getByText('Voraussichtlich', { exact: true })).toBeVisible();
}

export function saveEstimate(
  api: TestApi,
  account: TestAccount,
  profileId: string,
  { answers = FAMILY_ANSWERS as Answers, notes = {}, ruleSetCode = 'rules_2027' } = {},
) {
  return api.send(account, 'PUT', `/profiles/${profileId}/estimates/${randomUUID()}`, {
    ruleSetCode,
    answers,
    notes,
  });
}

/** Records an application of November 2026 whose notice gives level 2 with 41.25 points. */
export function saveDecidedApplication(api: TestApi, account: TestAccount, profileId: string) {
  return api.send(account, 'PATCH', `/profiles/${profileId}/care-applications/${randomUUID()}`, {
    ...DECEMBER_NOTICE,
    decidedPoints: 41.25,
  });
}

export async function enterModuleSums(page: Page, sums: (number | string)[]): Promise<void> {
  for (const [index, sum] of sums.entries()) await page.getByLabel(`Modul ${index + 1}:`).fill(String(sum));
  await pressButton(page, 'Weiter');
}

export async function enterReportAnswer(
  page: Page,
  criterionNumber: string,
  officialLabel: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${criterionNumber} `));
  await page.getByRole('radio', { name: new RegExp(`^${officialLabel}`) }).click();
}
