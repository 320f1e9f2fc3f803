import { captureScreen } from './support/captureScreen';
import { addMember, createCircle, openCircle, waitForInvitePath } from '../e2e/support/circle';
import { pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { signIn } from '../e2e/support/signIn';
import { createEmailAddress } from '../e2e/support/testApi';

test("the owner's circle", async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openCircle(page);
  await page.getByText('Offene Einladungen').waitFor();
  await captureScreen(page, '01-circle');
  await page.getByRole('button', { name: /Jonas Liest/ }).click();
  await captureScreen(page, '02-member');
  await pressButton(page, 'Aus dem Kreis entfernen');
  await captureScreen(page, '03-remove');
  await pressButton(page, 'Abbrechen');
  await pressButton(page, 'Schließen');
  await page.getByRole('button', { name: /helga@/ }).click();
  await captureScreen(page, '04-open-invite');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Per E-Mail einladen');
  await page.getByLabel('E-Mail-Adresse').fill('jonas@example.org');
  await pressButton(page, 'Einladung senden');
  await page.getByText('Schon in diesem Pflegekreis').waitFor();
  await captureScreen(page, '05-invite-form');
});

test('a new circle, its link, and a full circle', async ({ page, api }) => {
  const circle = await createCircle(api);
  await signIn(page, circle.owner);
  await openCircle(page);
  await captureScreen(page, '06-alone');
  await pressButton(page, 'Mit Link einladen');
  await page.getByRole('button', { name: 'Link teilen' }).waitFor();
  await captureScreen(page, '07-link');
  await pressButton(page, 'Schließen');
  for (const displayName of [
    'Jonas',
    'Ayşe',
    'Schwester Annemarie vom Pflegedienst',
    'Karl',
    'Ute',
    'Bo',
    'Eva',
  ]) {
    await addMember(api, circle, { displayName });
  }
  await circle.sendInvite('hannelore.schmidt-wolkenstein@example.org');
  await page.getByText(/Einladungen voll/).waitFor();
  await captureScreen(page, '08-full');
});

test("a viewer's app", async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount('viewer'));
  await page.getByText('Das steht an').waitFor();
  await captureScreen(page, '09-viewer-home');
  await openCircle(page);
  await captureScreen(page, '10-viewer-circle');
  await pressButton(page, 'Pflegekreis verlassen');
  await captureScreen(page, '11-leave');
});

test('receiving an invite', async ({ page, api, mailbox }) => {
  const circle = await createCircle(api);
  const email = createEmailAddress();
  await circle.sendInvite(email);
  const invitePath = await waitForInvitePath(mailbox, email);
  await page.goto(invitePath);
  await page.getByText(/lädt Sie/).waitFor();
  await captureScreen(page, '12-invite-signed-out');

  const account = await api.createAccount({ isEmailVerified: false });
  await signIn(page, account);
  await page.getByText('Ich habe eine Einladung').waitFor();
  await captureScreen(page, '13-onboarding');
  await page.getByText('Ich habe eine Einladung').click();
  await page.getByLabel('Einladungscode').fill('K7QM 2XWD 9RTB 4HNF');
  await pressButton(page, 'Einladung ansehen');
  await page.getByText(/kennen wir nicht/).waitFor();
  await captureScreen(page, '14-code');
  await page.getByLabel('Einladungscode').fill(invitePath);
  await pressButton(page, 'Einladung ansehen');
  await page.getByText(/lädt Sie/).waitFor();
  await captureScreen(page, '15-invite');
  await pressButton(page, 'Einladung annehmen');
  await page.getByText(/andere Adresse/).waitFor();
  await captureScreen(page, '16-other-address');
  await api.send(account, 'POST', '/me/email/correct', { email });
  await page.goto(invitePath);
  await pressButton(page, 'Einladung annehmen');
  await page.getByText('Bitte bestätigen Sie erst').waitFor();
  await captureScreen(page, '19-unverified');
});

test('an expired invite', async ({ page, api, mailbox, clock }) => {
  const circle = await createCircle(api);
  const email = createEmailAddress();
  await circle.sendInvite(email);
  await clock.advance({ days: 15 });
  await page.goto(await waitForInvitePath(mailbox, email));
  await page.getByText('Einladung abgelaufen').waitFor();
  await captureScreen(page, '17-expired');
  await signIn(page, circle.owner);
  await openCircle(page);
  await page.getByText('Abgelaufen').waitFor();
  await captureScreen(page, '18-expired-in-circle');
});
