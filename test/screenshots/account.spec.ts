import { captureScreen } from './support/captureScreen';
import { test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';
import { createEmailAddress } from '../e2e/support/testApi';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('welcome, legal pages and sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByText('Gemeinnützig').waitFor();
  await captureScreen(page, '01-welcome');
  await pressButton(page, 'Deutsch');
  await captureScreen(page, '02-language');
  await pressButton(page, 'Schließen');
  for (const title of ['Datenschutz', 'Impressum', 'Barrierefreiheit']) {
    await pressButton(page, title);
    await page.getByText('Telefon', { exact: true }).waitFor();
    await captureScreen(page, `03-${title.toLowerCase()}`);
    await pressButton(page, 'Zurück');
  }
  await pressButton(page, 'Anmelden');
  await page.getByLabel('E-Mail-Adresse').fill('anna@example.org');
  await page.getByLabel('Passwort', { exact: true }).fill('falsches Passwort');
  await pressButton(page, 'Anmelden');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, '04-sign-in-refused');
  await pressButton(page, 'Passwort vergessen?');
  await captureScreen(page, '05-reset');
  await pressButton(page, 'Code senden');
  await page.getByLabel('Neues Passwort').waitFor();
  await captureScreen(page, '06-reset-code');
});

test('sign-up and onboarding', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Konto anlegen');
  await page.getByLabel('Ihr Vorname').fill('Anna');
  await page.getByLabel('E-Mail-Adresse').fill(createEmailAddress());
  await page.getByLabel('Passwort', { exact: true }).fill('Kaffee und Kuchen um drei');
  await captureScreen(page, '07-sign-up');
  await pressButton(page, 'Weiter');
  await page.getByRole('checkbox', { name: /Datenschutzhinweise/ }).click();
  await captureScreen(page, '08-consents');
  await pressButton(page, 'Konto anlegen');
  await page.getByRole('radio', { name: 'Mutter oder Vater' }).click();
  await captureScreen(page, '09-relation');
  await pressButton(page, 'Weiter');
  await page.getByLabel('Name', { exact: true }).fill('Oma');
  await captureScreen(page, '10-name');
  await pressButton(page, 'Weiter');
  await page.getByRole('radio', { name: 'Kein Pflegegrad' }).click();
  await captureScreen(page, '11-care-level');
  await pressButton(page, 'Weiter');
  await page.getByLabel('Postleitzahl').fill('4109');
  await pressButton(page, 'Weiter');
  await captureScreen(page, '12-postcode-refused');
  await pressButton(page, 'Überspringen');
  await page.getByRole('radio', { name: /Zu Hause/ }).click();
  await captureScreen(page, '13-living-situation');
  await pressButton(page, 'Profil anlegen');
  await page.getByText('Bitte bestätigen Sie Ihre Adresse').waitFor();
  await captureScreen(page, '14-home-new-account');
  await pressButton(page, 'Bestätigen oder korrigieren');
  await captureScreen(page, '15-verify-email');
  await pressButton(page, /Adresse korrigieren/);
  await captureScreen(page, '16-correct-email');
});

test('home, settings and profiles', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await captureScreen(page, '17-home');
  await pressButton(page, /Profil wechseln/);
  await captureScreen(page, '18-switcher');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Einstellungen');
  await captureScreen(page, '19-settings');
  await pressButton(page, 'Abmelden');
  await captureScreen(page, '20-sign-out');
  await pressButton(page, 'Abbrechen');
  await pressButton(page, /^Pflegeprofile/);
  await captureScreen(page, '21-profiles');
  await pressButton(page, /^Mama/);
  await captureScreen(page, '22-edit-profile');
  await pressButton(page, /^Profil löschen/);
  await captureScreen(page, '23-delete-profile');
  await pressButton(page, 'Abbrechen');
  await goOffline(page);
  await pressButton(page, 'Speichern');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, '24-offline-retry');
});
