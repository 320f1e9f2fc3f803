import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { ExpenseValue, ProfileCreate } from '@/services/api/generated/types.gen';

import { openTab } from './controls';
import { signIn } from './signIn';
import type { TestApi } from './testApi';

export async function openBenefits(page: Page): Promise<void> {
  await openTab(page, 'Ansprüche');
  await page.getByRole('heading', { name: 'Kostenlos' }).waitFor();
}

/** Signs in to a new account whose profile has `fields` and `expenses`, and opens its benefits. */
export async function openNewProfileBenefits(
  page: Page,
  api: TestApi,
  fields: Partial<ProfileCreate>,
  expenses: Partial<ExpenseValue>[] = [],
) {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, {
    relation: 'parent',
    livingSituation: 'home',
    ...fields,
  });
  for (const expense of expenses) {
    const body = {
      benefitCode: 'relief_amount',
      providerName: 'Alltagshilfe',
      serviceDate: '2027-01-07',
      ...expense,
    };
    await api.send(account, 'PUT', `/profiles/${profile.id}/expenses/${randomUUID()}`, body);
  }
  await signIn(page, account);
  await openBenefits(page);
  return { account, profile };
}
