import { captureScreen } from './support/captureScreen';
import { openTab } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { getStep, openArticle, searchGuidance } from '../e2e/support/guidance';
import { goOffline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';

test('library', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openTab(page, 'Ratgeber');
  await expect(page.getByText('Weitermachen')).toBeVisible();
  await captureScreen(page, '01-tab');

  await page.getByRole('button', { name: /^Essen und Trinken/ }).click();
  await captureScreen(page, '02-category');
  await page.getByRole('button', { name: 'Zurück' }).click();

  await searchGuidance(page, 'stürzt');
  await captureScreen(page, '03-search');
  await searchGuidance(page, 'Xylophon');
  await captureScreen(page, '04-no-match');
});

test('article', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openArticle(page, 'Den Bescheid lesen');
  await captureScreen(page, '05-article');

  await page.getByRole('link', { name: 'Bescheid', exact: true }).click();
  await captureScreen(page, '06-glossary-sheet');

  await page.getByRole('button', { name: 'Alle Begriffe' }).click();
  await captureScreen(page, '07-glossary');

  await page.getByRole('searchbox', { name: 'Begriff suchen' }).fill('Xylophon');
  await page.getByText('Diesen Begriff kennen wir nicht').waitFor();
  await captureScreen(page, '07-glossary-no-match');

  await page.getByRole('button', { name: 'Beratung am Telefon' }).click();
  await captureScreen(page, '07-advice-lines');
});

test('help, empty and finished states', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { displayName: 'Helga', relation: 'self' });
  await signIn(page, account);
  await openTab(page, 'Ratgeber');
  await page.getByRole('button', { name: /^Gemerkt/ }).click();
  await captureScreen(page, '08-no-bookmarks');
  await page.getByRole('button', { name: 'Zurück' }).click();

  await page.getByRole('button', { name: 'Notruf und Hilfe', exact: true }).click();
  await captureScreen(page, '09-help');
  await page.getByRole('button', { name: 'Zurück' }).click();

  await openArticle(page, 'Gestürzt');
  for (const stepNumber of [1, 2, 3, 4, 5]) await getStep(page, stepNumber).click();
  await goOffline(page);
  await captureScreen(page, '10-article-finished-offline');
});

test('library that never loaded', async ({ page, api }) => {
  await page.route('**/articles', (route) => route.abort());
  await signIn(page, await api.getDemoAccount());
  await openTab(page, 'Ratgeber');
  await expect(page.getByRole('button', { name: 'Erneut versuchen' })).toBeVisible();
  await captureScreen(page, '11-error');
});
