import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { openPrivacy } from './support/privacy';
import { signIn } from './support/signIn';
import { completeOnboarding, signUp } from './support/signUp';
import { createEmailAddress } from './support/testApi';

const getButton = (page, name) => page.getByRole('button', { name }).last();
const getSwitcher = (page, name) => getButton(page, `Profil wechseln, gewählt ist ${name}`);
const matchOtherCode = (code) => new RegExp(`\\b(?!${code})\\d{8}\\b`);
const NEW_PASSWORD = 'Ein ganz neuer Satz';

async function resetPassword(page, code) {
  await page.getByLabel('Code aus der E-Mail').fill(code);
  await page.getByLabel('Neues Passwort').fill(NEW_PASSWORD);
  await getButton(page, 'Passwort speichern').click();
}

test('a newcomer signs up, sets up a profile and confirms the address', async ({ page, mailbox }) => {
  await page.goto('/');
  const { email } = await signUp(page);
  await completeOnboarding(page);

  await getButton(page, 'Bestätigen oder korrigieren').click();
  await page.getByLabel('Code aus der E-Mail').fill(await mailbox.waitForCode(email));
  await page.getByRole('button', { name: 'Bestätigen', exact: true }).click();

  await expect(getSwitcher(page, 'Oma')).toBeVisible();
  await expect(page.getByText('Bitte bestätigen Sie Ihre E-Mail-Adresse')).toBeHidden();
});

test('onboarding resumes after a restart and needs only the name', async ({ page, api }) => {
  await signIn(page, await api.createAccount());
  await getButton(page, 'Überspringen').click();
  await page.getByLabel('Name', { exact: true }).fill('Karl');
  await getButton(page, 'Weiter').click();
  await expect(page.getByRole('heading', { name: /Hat Karl/ })).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Überspringen').click();
  await expect(page.getByLabel('Postleitzahl')).toBeVisible();
  await getButton(page, 'Überspringen').click();
  await getButton(page, 'Profil anlegen').click();

  await expect(getSwitcher(page, 'Karl')).toBeVisible();
});

test('a taken address is refused beside its field', async ({ page, api }) => {
  const { email } = await api.createAccount();
  await page.goto('/');

  await signUp(page, { email });

  await expect(page.getByText('Zu dieser Adresse gibt es schon ein Konto.')).toBeVisible();
  await expect(page.getByLabel('Ihr Vorname')).toHaveValue('Anna');
});

test('a reset code sets a new password and signs in', async ({ page, api, mailbox }) => {
  const account = await api.createAccount();
  await api.createProfile(account);
  const verificationCode = await mailbox.waitForCode(account.email);
  await page.goto('/');
  await getButton(page, 'Anmelden').click();
  await page.getByLabel('E-Mail-Adresse').fill(account.email);
  await getButton(page, 'Passwort vergessen?').click();
  await getButton(page, 'Code senden').click();

  await resetPassword(page, await mailbox.waitForMatch(account.email, matchOtherCode(verificationCode)));

  await expect(getSwitcher(page, 'Oma')).toBeVisible();
});

test('a signed-in user corrects a mistyped address and resets a forgotten password', async ({
  page,
  api,
  mailbox,
}) => {
  const account = await api.createAccount({ isEmailVerified: false });
  await api.createProfile(account);
  const email = createEmailAddress();
  await openPrivacy(page, account);
  await getButton(page, /^Konto löschen/).click();
  await page.getByLabel('Ihr Passwort zur Bestätigung').fill('Ein falscher Satz');
  await getButton(page, 'Passwort vergessen?').click();
  await getButton(page, 'Bestätigen oder korrigieren').click();
  await getButton(page, 'Adresse korrigieren').click();
  await page.getByRole('dialog').getByRole('textbox').fill(email);
  await getButton(page, 'Code senden').click();
  const verificationCode = await mailbox.waitForCode(email);
  await getButton(page, 'Zurück').click();

  await getButton(page, 'Code senden').click();
  await resetPassword(page, await mailbox.waitForMatch(email, matchOtherCode(verificationCode)));
  await expect(page.getByLabel('Ihr Passwort zur Bestätigung')).toBeEmpty();
  await page.getByLabel('Ihr Passwort zur Bestätigung').fill(NEW_PASSWORD);
  await getButton(page, /^Konto löschen$/).click();
  await getButton(page, 'Endgültig löschen').click();

  await expect(page.getByText(/Ihr Konto ist gesperrt/)).toBeVisible();
});

test('a start without a connection shows Home from the cache', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account);
  await signIn(page, account);
  await expect(getSwitcher(page, 'Oma')).toBeVisible();

  await goOffline(page);
  await page.goto('/');

  await expect(getSwitcher(page, 'Oma')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('archiving the active profile switches to the other one', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account);
  await api.createProfile(account, { displayName: 'Opa' });
  await signIn(page, account);

  await getSwitcher(page, 'Oma').click();
  await getButton(page, 'Profile verwalten').click();
  await getButton(page, /^Oma/).click();
  await getButton(page, /^Archivieren/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Archivieren' }).click();
  await expect(page.getByRole('heading', { name: 'Archiv', exact: true })).toBeVisible();
  await getButton(page, 'Zurück').click();

  await expect(getSwitcher(page, 'Opa')).toBeVisible();
});

test('signing out leaves nothing of the account on the phone', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account);
  await signIn(page, account);

  await getButton(page, 'Einstellungen').click();
  await getButton(page, 'Abmelden').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Abmelden' }).click();

  await expect(getButton(page, 'Konto anlegen')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.id);
});

test('the chosen language outlasts a restart', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Deutsch').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/');

  await expect(getButton(page, 'Create account')).toBeVisible();
});
