import { captureScreen } from './support/captureScreen';
import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { answerUnlockPrompt, openPrivacy } from '../e2e/support/privacy';

test('the owner of the demo family', async ({ page, api }) => {
  await openPrivacy(page, await api.getDemoAccount());
  await page.getByText(/Zuletzt: /).waitFor();
  await captureScreen(page, '01-overview');
  for (const [name, row, readyText, exit] of [
    ['02-member', /Jonas Liest/, 'Sieht nicht', 'Schließen'],
    ['03-provider', /Auwald Ihr Name/, 'Sieht nicht', 'Schließen'],
    ['04-history', /Zugriffe ansehen/, 'Profil geöffnet', 'Zurück'],
    ['05-stored', /Was gespeichert ist/, '12 Monate', 'Zurück'],
    ['06-export', /Meine Daten exportieren/, 'Nehmen Sie alles mit', 'Zurück'],
    ['07-delete', /Konto löschen/, 'Ihre Profile verschwinden', 'Zurück'],
    ['08-devices', /Angemeldete Geräte/, 'Dieses Gerät', 'Zurück'],
    ['09-password', /Passwort ändern/, 'Bisheriges Passwort', 'Schließen'],
    ['10-email', /E-Mail-Adresse ändern/, 'Neue E-Mail-Adresse', 'Schließen'],
    ['11-consents', /Einwilligungen/, 'Zugestimmt', 'Zurück'],
  ]) {
    await pressButton(page, row);
    await page.getByText(readyText).first().waitFor();
    await captureScreen(page, name);
    await pressButton(page, exit);
  }
  await page.getByRole('switch', { name: /Gesundheitsdaten/ }).click();
  await captureScreen(page, '12-withdrawal');
});

test('a member of the demo family', async ({ page, api }) => {
  await openPrivacy(page, await api.getDemoAccount('member'));
  await page.getByText('Pflegekreis verlassen').waitFor();
  await captureScreen(page, '13-member-overview');
});

test('a forgotten password and the deletion', async ({ page, api }) => {
  const account = await api.createAccount({ healthConsent: false });
  await api.createProfile(account);
  await openPrivacy(page, account);
  await pressButton(page, /Einwilligungen/);
  await page.getByText('Abgelehnt').waitFor();
  await captureScreen(page, '19-consent-declined');
  await pressButton(page, 'Zurück');
  await pressButton(page, /Konto löschen/);
  await pressButton(page, 'Passwort vergessen?');
  await captureScreen(page, '20-reset-signed-in');
  await pressButton(page, 'Zurück');
  await page.getByLabel('Ihr Passwort zur Bestätigung').fill(account.password);
  await pressButton(page, /^Konto löschen$/);
  await captureScreen(page, '21-delete-confirmation');
  await pressButton(page, 'Endgültig löschen');
  await page.getByText(/Ihr Konto ist gesperrt/).waitFor();
  await captureScreen(page, '22-deleted');
});

test('a new account', async ({ page, api }) => {
  const account = await api.createAccount({ healthConsent: false });
  await api.createProfile(account);
  await api.createProfile(account, { displayName: 'Onkel Karl' });
  await openPrivacy(page, account);
  await page.getByText('Nur Sie', { exact: true }).waitFor();
  await captureScreen(page, '14-nobody');
  await pressButton(page, /Zugriffe ansehen/);
  await page.getByText('Noch niemand außer Ihnen').waitFor();
  await captureScreen(page, '15-history-empty');
  await pressButton(page, 'Zurück');
  await pressButton(page, /Meine Daten exportieren/);
  await pressButton(page, 'Link per E-Mail senden');
  await page.getByText('Der Link ist unterwegs').waitFor();
  await captureScreen(page, '16-export-mailed');
  await pressButton(page, 'Zurück');
  await page.getByRole('switch', { name: /App-Sperre/ }).click();
  await answerUnlockPrompt(page, true);
  await expect(page.getByRole('switch', { name: /App-Sperre/ })).toBeChecked();
  await goOffline(page);
  await pressButton(page, /Angemeldete Geräte/);
  await page.getByText('Das ließ sich nicht laden').waitFor();
  await captureScreen(page, '17-devices-offline');
  await page.reload();
  await answerUnlockPrompt(page, false);
  await captureScreen(page, '18-locked');
});
