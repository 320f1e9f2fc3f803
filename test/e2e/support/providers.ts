import type { Page } from '@playwright/test';

import { openTab } from './controls';
import { signIn } from './signIn';
import type { TestApi } from './testApi';

export const AUWALD = 'Tagespflege am Auwald';
export const SILBERSEE = 'Tagestreff am Silbersee';

export function openProvidersTab(page: Page): Promise<void> {
  return openTab(page, 'Anbieter');
}

/** Signs in a new owner whose wife has care level 2 and lives in Leipzig, and opens the tab. */
export async function startOnProvidersTab(page: Page, api: TestApi, profileFields = {}) {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, {
    displayName: 'Helga',
    relation: 'partner',
    careLevel: '2',
    postcode: '04109',
    ...profileFields,
  });
  await signIn(page, account);
  await openProvidersTab(page);
  return { account, profile };
}

export function getProviderRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export async function addToShortlist(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `Merken: ${name}`, exact: true }).click();
  await page.getByRole('button', { name: `Nicht mehr merken: ${name}` }).waitFor();
}

export async function applyFilters(page: Page, fillFilters: () => Promise<unknown>): Promise<void> {
  await page.getByRole('button', { name: 'Filter', exact: true }).click();
  await fillFilters();
  await page.getByRole('button', { name: 'Anbieter zeigen', exact: true }).click();
}

export async function answerHelpFinder(page: Page, answers: readonly string[]): Promise<void> {
  for (const answer of answers) {
    await page.getByRole('radio', { name: answer }).click();
    await page.getByRole('button', { name: /^(Weiter|Passende Hilfe zeigen)$/ }).click();
  }
}
