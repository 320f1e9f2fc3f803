import { captureScreen } from './support/captureScreen';
import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { signIn } from '../e2e/support/signIn';
import { signUp } from '../e2e/support/signUp';

test('a guest who answers for themselves creates their own profile', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Pflegegrad ohne Konto einschätzen');
  await page.getByRole('radio', { name: 'Für mich' }).click();
  await pressButton(page, 'Los geht’s');
  await pressButton(page, 'Schließen');
  await signUp(page);
  await expect(page.getByRole('radio', { name: 'Ich selbst' })).toBeChecked();
  await pressButton(page, 'Weiter');
  await captureScreen(page, '01-own-name');
  for (const question of ['Pflegegrad?', 'Wo wohnen Sie?', 'Wie wohnen Sie?']) {
    await pressButton(page, 'Weiter');
    await page.getByRole('heading', { name: question }).waitFor();
  }
  await pressButton(page, 'Profil anlegen');
  await page.getByText('Ihre Antworten sind noch da').waitFor();
  await captureScreen(page, '02-guest-answers');
});

test('archiving the only profile', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { displayName: 'Helga', relation: 'self', careLevel: '2' });
  await signIn(page, account);
  await pressButton(page, /Profil wechseln/);
  await captureScreen(page, '03-switcher');
  await pressButton(page, 'Profile verwalten');
  await captureScreen(page, '04-own-profile-listed');
  await pressButton(page, /^Helga/);
  await captureScreen(page, '05-edit-own-profile');
  await pressButton(page, /^Archivieren/);
  await captureScreen(page, '06-archive');
  await pressButton(page, /^Archivieren$/);
  await page.getByText('Gerade ist kein Profil aktiv').waitFor();
  await captureScreen(page, '07-archive-only');
  await pressButton(page, /^Helga/);
  await captureScreen(page, '07-edit-archived');
  await pressButton(page, 'Zurück');
  await pressButton(page, 'Zurück');
  await page.getByText('Alle Profile liegen im Archiv').waitFor();
  await captureScreen(page, '08-all-archived');
});
