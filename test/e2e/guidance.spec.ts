import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getStep, openArticle, searchGuidance } from './support/guidance';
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

  await page.reload();
  await page.getByRole('tab', { name: 'Ratgeber' }).click();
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
