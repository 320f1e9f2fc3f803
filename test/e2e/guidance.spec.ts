import type { Page } from '@playwright/test';

import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { getStep, openArticle, searchGuidance } from './support/guidance';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';
import type { TestAccount } from './support/testApi';

let account: TestAccount;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test.beforeEach(async ({ page, api }) => {
  account = await api.createAccount();
  await api.createProfile(account, { displayName: 'Oma', careLevel: '2' });
  await signIn(page, account);
});

test('acceptance 10: a ticked step stays ticked after the app is reopened', async ({ page }) => {
  await openArticle(page, 'Genug trinken');
  await getStep(page, 2).click();
  await expect(getStep(page, 2)).toBeChecked();

  await page.goto('/');
  await openTab(page, 'Ratgeber');
  await getButton(page, /^Weitermachen.*Genug trinken/).click();

  await expect(getStep(page, 2)).toBeChecked();
  await expect(getStep(page, 1)).not.toBeChecked();
});

test('a bookmarked article is listed under the bookmarks', async ({ page }) => {
  await openArticle(page, 'Unruhige Nächte');
  await getButton(page, 'Merken: Unruhige Nächte').click();
  await getButton(page, 'Zurück').click();
  await getButton(page, 'Suche leeren').click();

  await getButton(page, 'Gemerkt 1 Artikel').click();

  await expect(getButton(page, /^Unruhige Nächte/)).toBeVisible();
});

test('a search without a match offers the categories and the help lines', async ({ page }) => {
  await searchGuidance(page, 'Xylophon');
  await expect(getButton(page, /^Papierkram/)).toBeVisible();

  await getButton(page, 'Notruf und Hilfe').last().click();
  await getButton(page, /^Ärztlicher Bereitschaftsdienst/).click();

  expect(await page.evaluate(() => window.nahbeiPreview.openedUrls)).toEqual(['tel:116117']);
});

test('a term in an article is explained in a sheet', async ({ page }) => {
  await openArticle(page, 'Eine Auszeit planen');

  await page.getByRole('link', { name: 'Überbrückungsbetrag' }).click();

  await expect(page.getByRole('dialog', { name: 'Überbrückungsbetrag' })).toContainText('3.539 €');
});

test('an article that was never opened is found and read offline, with its amounts', async ({ page }) => {
  await expect(page.getByText('Aus dem Ratgeber')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await page.reload();

  await searchGuidance(page, 'Urlaup');
  await getButton(page, /^Eine Auszeit planen/).click();

  await expect(page.getByText(/Pflegegrad 2: 1\.100\s€ im Jahr/)).toBeVisible();
});

test('a step ticked offline survives a restart and then syncs', async ({ page, api }) => {
  await openArticle(page, 'Genug trinken');
  await goOffline(page);
  await getStep(page, 2).click();
  await expect(getStep(page, 2)).toBeChecked();
  await page.reload();

  await goOnline(page);

  await expect.poll(() => api.send(account, 'GET', '/article-progress')).toMatchObject([{ stepsDone: [2] }]);
});

test('a topic chosen on the tab changes the recommendation on Home', async ({ page }) => {
  await openTab(page, 'Ratgeber');
  await page.getByRole('checkbox', { name: 'Demenz' }).click();

  await openTab(page, 'Start');

  await expect(getButton(page, /Mit Menschen mit Demenz sprechen.*Zum Thema „Demenz“/)).toBeVisible();
});

test('the closing button of an article opens its letter', async ({ page }) => {
  await searchGuidance(page, 'Wiederspruch');
  await getButton(page, /^Widerspruch einlegen/).click();

  await getButton(page, 'Widerspruch schreiben').click();

  await expect(getButton(page, 'Brief beginnen')).toBeVisible();
});

test('the sheet of a term leads to its article', async ({ page }) => {
  await openArticle(page, 'Den Bescheid lesen');
  await page.getByRole('link', { name: 'Modul' }).click();
  await getButton(page, 'Alle Begriffe').click();
  await getButton(page, 'Widerspruch').click();

  await getButton(page, 'Mehr dazu: Widerspruch einlegen').click();

  await expect(page.getByRole('heading', { name: 'Widerspruch einlegen' })).toBeVisible();
});
