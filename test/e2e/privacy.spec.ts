import { addMember, createCircle } from './support/circle';
import { pressButton } from './support/controls';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { sendEntry } from './support/logbook';
import { answerUnlockPrompt, openPrivacy } from './support/privacy';
import { signIn } from './support/signIn';
import { createEmailAddress } from './support/testApi';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 11: deleting the account signs out and leaves a pending DeletionRequest', async ({
  page,
  api,
}) => {
  const { owner } = await createCircle(api);
  await openPrivacy(page, owner);
  await pressButton(page, /Konto löschen/);
  await expect(page.getByText(/^Oma: mit Briefen/)).toBeVisible();
  expect(await readStorage(page)).toContain(owner.id);

  await page.getByLabel('Ihr Passwort zur Bestätigung').fill(owner.password);
  await pressButton(page, 'Konto löschen');
  const response = page.waitForResponse('**/me/deletion');
  await pressButton(page, 'Endgültig löschen');

  expect(await (await response).json()).toMatchObject({ status: 'pending' });
  await expect(page.getByText(/Ihr Konto ist gesperrt/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Anmelden', exact: true })).toBeVisible();
  expect(await readStorage(page)).not.toContain(owner.id);
  await expect(api.send(owner, 'GET', '/me')).rejects.toThrow('invalid_credentials');
});

test('the export arrives on the phone and through the mailed link', async ({
  page,
  api,
  mailbox,
  servers,
}) => {
  const { owner } = await createCircle(api);
  await openPrivacy(page, owner);
  await pressButton(page, /Meine Daten exportieren/);

  const file = await downloadFile(page, () => pressButton(page, 'Auf dem Handy speichern'));
  expect(JSON.parse(file.toString()).profiles[0].displayName).toBe('Oma');
  await expect(page.getByText('Die Datei ist gespeichert')).toBeVisible();

  await pressButton(page, 'Link per E-Mail senden');
  const linkPath = await mailbox.waitForMatch(owner.email, /\/export\/[\w-]+/);
  await page.goto(servers.apiUrl + linkPath);
  await page.getByLabel('Passwort').fill(owner.password);
  const mailedFile = await downloadFile(page, () => pressButton(page, 'Datei herunterladen'));
  expect(JSON.parse(mailedFile.toString()).account[0].email).toBe(owner.email);
});

test('withdrawing the health consent hides the data and offers its deletion', async ({ page, api }) => {
  const { owner, profileId } = await createCircle(api);
  await sendEntry(api, owner, profileId, { type: 'health', healthKind: 'weight', healthValue: '62' });
  await signIn(page, owner);
  await expect(page.getByText(/62\skg/)).toBeVisible();
  await pressButton(page, 'Ihre Daten');

  await page.getByRole('switch', { name: /Gesundheits/ }).click();
  await pressButton(page, 'Widerrufen');
  await pressButton(page, 'Nur ausblenden');
  await expect(page.getByText(/62\skg/)).toHaveCount(0);
  await pressButton(page, /Ein Eintrag ist noch gespeichert/);
  await pressButton(page, 'Endgültig löschen');

  await expect(page.getByText('Die Gesundheitsdaten sind gelöscht.')).toBeVisible();
  await expect(page.getByText('Ausgeblendete Daten löschen')).toBeHidden();
  await pressButton(page, /Einwilligungen/);
  await expect(page.getByText('Widerrufen', { exact: true })).toBeVisible();
});

test('the owner sees who has looked, and ends that access', async ({ page, api }) => {
  const circle = await createCircle(api);
  const member = await addMember(api, circle);
  await api.send(member, 'GET', '/profiles');
  await openPrivacy(page, circle.owner);

  await pressButton(page, /Zuletzt: Jonas, heute/);
  await expect(page.getByText(/Profil geöffnet/)).toBeVisible();
  await pressButton(page, 'Zurück');
  await pressButton(page, /Jonas Liest/);
  await expect(page.getByText('Ihre privaten Einträge')).toBeVisible();
  await pressButton(page, 'Aus dem Kreis entfernen');
  await pressButton(page, 'Entfernen');

  await expect(page.getByText('Kein Angehöriger und kein Anbieter hat Zugriff.')).toBeVisible();
});

test('the lock covers an open sheet, keeps its input, and holds after a restart', async ({ page, api }) => {
  await openPrivacy(page, (await createCircle(api)).owner);
  await page.getByRole('switch', { name: /App-Sperre/ }).click();
  await answerUnlockPrompt(page, true);
  await pressButton(page, /E-Mail-Adresse ändern/);
  const field = page.getByRole('textbox', { name: 'Neue E-Mail-Adresse' });
  await field.fill('neu@example.org');

  await page.evaluate(() => window.nahbeiPreview.setAppStatus('background'));
  await expect(field).toBeHidden();
  await page.evaluate(() => window.nahbeiPreview.setAppStatus('active'));
  await expect(field).toHaveValue('neu@example.org');

  await page.reload();
  await answerUnlockPrompt(page, false);
  await expect(page.getByRole('button')).toHaveCount(1);
  await pressButton(page, 'Entsperren');
  await answerUnlockPrompt(page, true);
  await expect(page.getByRole('button', { name: 'Ihre Daten' })).toBeVisible();
});

test('a device that is signed out leaves the account at once', async ({ page, api, openDevice }) => {
  const { owner } = await createCircle(api);
  const otherPage = await openDevice();
  await signIn(otherPage, owner);
  await openPrivacy(page, owner);

  await pressButton(page, /Angemeldete Geräte/);
  await pressButton(page, 'Alle anderen abmelden');
  await pressButton(page, /^Abmelden$/);

  await expect(page.getByText('Sie sind auf keinem anderen Gerät angemeldet.')).toBeVisible();
  await expect(otherPage.getByText(/Bitte melden Sie sich noch einmal an/)).toBeVisible();
});

test('a new password and a new address are the way in', async ({ page, api, mailbox }) => {
  const { owner } = await createCircle(api);
  const login = { email: createEmailAddress(), password: 'Sonntags gibt es Braten' };
  await openPrivacy(page, owner);

  await pressButton(page, /Passwort ändern/);
  await page.getByLabel('Bisheriges Passwort').fill(owner.password);
  await page.getByLabel('Neues Passwort').fill(login.password);
  await pressButton(page, 'Speichern');
  await pressButton(page, /E-Mail-Adresse ändern/);
  await page.getByLabel('Neue E-Mail-Adresse').fill(login.email);
  await page.getByLabel('Ihr Passwort zur Bestätigung').fill(login.password);
  await pressButton(page, 'Code senden');
  await page.getByLabel('Code aus der E-Mail').fill(await mailbox.waitForCode(login.email));
  await pressButton(page, 'Bestätigen');

  await expect(page.getByText('Ihre neue Adresse gilt ab sofort.')).toBeVisible();
  expect(await api.send(login, 'GET', '/me')).toMatchObject({ id: owner.id });
});

test('the phone stores no name or text in the clear, and calls no other host', async ({ page, api }) => {
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  const account = await api.createAccount({ displayName: 'GeheimwortName' });
  await api.createProfile(account, { displayName: 'GeheimwortPerson' });

  await openPrivacy(page, account);
  await pressButton(page, /E-Mail-Adresse ändern/);
  await page.getByLabel('Neue E-Mail-Adresse').fill('GeheimwortDraft@example.org');

  await expect.poll(() => readStorage(page)).toContain('account/emailChange');
  expect(await readStorage(page)).not.toContain('Geheimwort');
  expect([...hosts]).toEqual([new URL(page.url()).host]);
});
