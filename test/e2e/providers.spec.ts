import { sendBookingRequest } from './support/bookings';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import {
  addToShortlist,
  answerHelpFinder,
  applyFilters,
  AUWALD,
  getProviderRow,
  openProvidersTab,
  SILBERSEE,
  startOnProvidersTab,
} from './support/providers';
import { signIn } from './support/signIn';

test('a husband who does not know the word Tagespflege finds two, compares, visits and books', async ({
  page,
  api,
}) => {
  const { account } = await startOnProvidersTab(page, api);

  await pressButton(page, 'Welche Hilfe passt?');
  await answerHelpFinder(page, [
    'Ja, aber das schaffen wir gut',
    'Nein, es sollte jemand da sein',
    'Das ist gut geregelt',
    'Ja, aber meist ist jemand da',
    'Nein, ganze freie Tage täten gut',
  ]);
  await expect(page.getByText('Die Pflegekasse zahlt bis 721 € im Monat.')).toBeVisible();
  await pressButton(page, 'Tagespflege finden');

  await applyFilters(page, () => page.getByRole('switch', { name: 'Hat freie Plätze' }).click());
  await expect(getProviderRow(page, SILBERSEE)).toContainText('etwa 22 € am Tag');
  await expect(getProviderRow(page, 'Haus Lindenblüte')).toBeHidden();
  await addToShortlist(page, AUWALD);
  await addToShortlist(page, SILBERSEE);

  await pressButton(page, '2 vergleichen');
  await expect(page.getByRole('group', { name: 'Ihr Anteil, geschätzt' })).toContainText(/152\s€176\s€/);
  await expect(page.getByText('noch 393 € übrig')).toBeVisible();

  await pressButton(page, `Checkliste öffnen: ${AUWALD}`);
  await page.getByRole('checkbox', { name: 'Gibt es einen Probetag?' }).click();
  await page.getByRole('textbox', { name: 'Ihre Notizen' }).fill('Helga mochte den Garten.');
  await pressButton(page, 'Speichern');
  await expect(page.getByRole('group', { name: 'Ihre Fragen beim Besuch' })).toContainText('1 von 8 erfüllt');
  await expect(page.getByRole('group', { name: 'Ihre Notizen' })).toContainText('Helga mochte den Garten.');

  await pressButton(page, `Anfragen: Tagespflege, ganzer Tag, ${AUWALD}`);
  await sendBookingRequest(page);
  expect(JSON.stringify(await api.send(account, 'GET', '/bookings'))).toContain(AUWALD);
});

test('the provider screen adds costs above the budget to the own share', async ({ page, api }) => {
  await startOnProvidersTab(page, api);
  await getProviderRow(page, AUWALD).click();

  await pressButton(page, 'Tage pro Woche: mehr');

  await expect(page.getByRole('group', { name: 'Ihr Anteil, geschätzt' })).toContainText('443 €');
  await expect(page.getByText('215 € liegen darüber')).toBeVisible();
});

test('an unknown postcode shows all providers with a notice, in pages', async ({ page, api }) => {
  await startOnProvidersTab(page, api, { postcode: '00001' });
  await expect(page.getByText('Die Postleitzahl 00001 kennen wir nicht.')).toBeVisible();

  await pressButton(page, 'Weitere Anbieter zeigen');

  await expect(page.getByRole('button', { name: /^Merken: / })).toHaveCount(40);
});

test('an empty result offers a wider radius', async ({ page, api }) => {
  await startOnProvidersTab(page, api);
  await applyFilters(page, () => page.getByLabel('Postleitzahl').fill('04523'));
  await expect(page.getByRole('button', { name: 'Pflegelotse' })).toBeVisible();

  await pressButton(page, 'Bis 25 km suchen');

  await expect(getProviderRow(page, SILBERSEE)).toBeVisible();
});

test('the stored search follows a new postcode of the profile', async ({ page, api }) => {
  const { account, profile } = await startOnProvidersTab(page, api);
  await expect(getProviderRow(page, AUWALD)).toBeVisible();

  await api.send(account, 'PATCH', `/profiles/${profile.id}`, { postcode: '01067' });

  await expect(page.getByRole('button', { name: /^Merken: .*Friedrichstadt/ })).toBeVisible();
  await expect(getProviderRow(page, AUWALD)).toBeHidden();
});

test('offline, the list and a shortlisted provider open, and a note waits for its retry', async ({
  page,
  api,
}) => {
  await startOnProvidersTab(page, api);
  await addToShortlist(page, AUWALD);
  await goOffline(page);
  await page.reload();

  await openProvidersTab(page);
  await getProviderRow(page, AUWALD).click();
  await pressButton(page, 'Ihre Fragen beim Besuch');
  await page.getByRole('textbox', { name: 'Ihre Notizen' }).fill('Ruheraum ansehen');
  await pressButton(page, 'Speichern');
  await expect(page.getByText('Keine Verbindung.')).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'Erneut versuchen');

  await expect(page.getByRole('button', { name: 'Ihre Fragen beim Besuch' })).toContainText(
    'Ruheraum ansehen',
  );
});

test('no storage key holds a postcode or a typed name', async ({ page, api }) => {
  await startOnProvidersTab(page, api);
  await applyFilters(page, () => page.getByLabel('Name des Anbieters').fill('auwald'));
  await getProviderRow(page, AUWALD).click();
  await page.getByText('Angebote und Preise').waitFor();

  const keys = await page.evaluate(() => Object.keys(localStorage).join('\n'));

  expect(keys).toContain('providerSearch');
  expect(keys).not.toMatch(/\b04109\b|auwald/i);
});

test('a circle member sees estimates, and can neither shortlist nor book', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount('member'));
  await openProvidersTab(page);

  await getProviderRow(page, AUWALD).click();

  await expect(page.getByRole('group', { name: 'Ihr Anteil, geschätzt' })).toContainText('152 €');
  await expect(page.getByRole('button', { name: /merken: |^Anfragen/i })).toHaveCount(0);
});
