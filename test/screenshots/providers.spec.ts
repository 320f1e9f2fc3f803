import { captureScreen } from './support/captureScreen';
import { pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import {
  addToShortlist,
  answerHelpFinder,
  applyFilters,
  AUWALD,
  getProviderRow,
  openProvidersTab,
  startOnProvidersTab,
} from '../e2e/support/providers';
import { signIn } from '../e2e/support/signIn';

test('search, map, comparison, checklist and provider', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openProvidersTab(page);
  await getProviderRow(page, AUWALD).getByText('Ihr Anteil').waitFor();
  await captureScreen(page, '01-all');
  await page.getByRole('checkbox', { name: 'Tagespflege' }).click();
  await getProviderRow(page, 'Treffpunkt Gohlis').getByText('4,6 km · Demenz').waitFor();
  await captureScreen(page, '02-day-care');
  await pressButton(page, 'Karte zeigen');
  await pressButton(page, 'Meinen Standort zeigen');
  await captureScreen(page, '03-map');
  await pressButton(page, 'Liste zeigen');
  await pressButton(page, '2 vergleichen');
  await page.getByText('7 von 8 erfüllt').waitFor();
  await captureScreen(page, '04-comparison');
  await pressButton(page, '7 von 8 erfüllt');
  await page.getByText('Ihre Rechte').waitFor();
  await captureScreen(page, '05-checklist');
  await pressButton(page, 'Zurück');
  await pressButton(page, 'Merkliste');
  await captureScreen(page, '06-shortlist');
  await getProviderRow(page, AUWALD).last().click();
  await page.getByText('Angebote und Preise').waitFor();
  await captureScreen(page, '07-provider');
});

test('guide and other kinds of offer', async ({ page, api }) => {
  await startOnProvidersTab(page, api);
  await pressButton(page, 'Welche Hilfe passt?');
  await page.getByRole('radio', { name: 'Ja, und wir brauchen Unterstützung' }).click();
  await captureScreen(page, '08-guide-question');
  await answerHelpFinder(page, [
    'Ja, und wir brauchen Unterstützung',
    'Nein, es sollte jemand da sein',
    'Es bleibt einiges liegen',
    'Ja, und oft ist niemand da',
    'Nein, ganze freie Tage täten gut',
  ]);
  await page.getByText('Das kann Ihnen helfen').waitFor();
  await captureScreen(page, '09-guide-result');
  await pressButton(page, 'Pflegedienst finden');
  await getProviderRow(page, 'Sozialstation Südvorstadt').click();
  await page.getByText('Angebote und Preise').waitFor();
  await captureScreen(page, '10-care-service');
  await pressButton(page, 'Zurück');
  await page.getByRole('checkbox', { name: 'Haushaltshilfe' }).click();
  await getProviderRow(page, 'Nachbarschaftsdienst Reudnitz').click();
  await page.getByText('Angebote und Preise').waitFor();
  await captureScreen(page, '11-household-help');
});

test('unknown postcode, filters, no results and no care level', async ({ page, api }) => {
  await startOnProvidersTab(page, api, { postcode: '00001', careLevel: 'none' });
  await page.getByText('Nach Namen sortiert').waitFor();
  await captureScreen(page, '12-unknown-postcode');
  await applyFilters(page, async () => {
    await page.getByRole('textbox', { name: 'Postleitzahl' }).fill('04523');
    await page.getByRole('switch', { name: 'Hat freie Plätze' }).click();
    await captureScreen(page, '13-filters');
  });
  await page.getByText('Öffentliche Verzeichnisse').waitFor();
  await captureScreen(page, '14-no-results');
  await pressButton(page, 'Bis 25 km suchen');
  await getProviderRow(page, 'Tagestreff am Silbersee').click();
  await page.getByText('ab Pflegegrad 2').waitFor();
  await captureScreen(page, '15-no-care-level');
});

test('missing postcode, missing start date and three on the shortlist', async ({ page, api }) => {
  await startOnProvidersTab(page, api, { postcode: null, careLevel: '1' });
  await pressButton(page, 'Postleitzahl eingeben');
  await page.getByRole('textbox', { name: 'Postleitzahl' }).fill('04109');
  await captureScreen(page, '16-postcode');
  await pressButton(page, 'Speichern');
  for (const name of [
    'Nachbarschaftsdienst Reudnitz',
    'Helfende Hände Waldstraßenviertel',
    'Alltagshilfe Stötteritz',
  ]) {
    await addToShortlist(page, name);
  }
  await pressButton(page, '3 vergleichen');
  await page.getByText('Seit wann hat Helga').waitFor();
  await captureScreen(page, '17-comparison-of-three');
});

test('read-only and offline', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount('member'));
  await openProvidersTab(page);
  await getProviderRow(page, 'Reha-Technik Plagwitz').click();
  await page.getByText('Anfragen kann nur').waitFor();
  await captureScreen(page, '18-read-only');
  await pressButton(page, 'Zurück');
  await goOffline(page);
  await page.getByRole('checkbox', { name: 'Beratung' }).click();
  await page.getByRole('button', { name: 'Erneut versuchen' }).waitFor();
  await captureScreen(page, '19-offline');
});
