import { addMember, createCircle, openCircle, waitForInvitePath } from './support/circle';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getEntry, openLogbook, sendEntry } from './support/logbook';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';
import { signUp } from './support/signUp';
import { createEmailAddress } from './support/testApi';

const getProfileSwitcher = (page) => page.getByRole('button', { name: 'Profil wechseln, gewählt ist Oma' });

test('acceptance 4: an invitee accepts with the link, becomes a viewer and cannot open the entry editor', async ({
  page,
  api,
  mailbox,
  openDevice,
}) => {
  const { owner, profileId } = await createCircle(api);
  await sendEntry(api, owner, profileId, { text: 'Gut geschlafen' });
  const email = createEmailAddress();
  await signIn(page, owner);
  await openCircle(page);
  await pressButton(page, 'Per E-Mail einladen');
  await page.getByLabel('E-Mail-Adresse').fill(email);
  await pressButton(page, 'Einladung senden');

  const inviteePage = await openDevice();
  await inviteePage.goto(await waitForInvitePath(mailbox, email));
  await expect(inviteePage.getByText('Anna lädt Sie in einen Pflegekreis ein')).toBeVisible();
  await expect(inviteePage.getByText('Oma')).toHaveCount(0);
  await signUp(inviteePage, { email });
  await pressButton(inviteePage, 'Einladung annehmen');

  await expect(getProfileSwitcher(inviteePage)).toBeVisible();
  await expect(page.getByRole('button', { name: /Liest im Tagebuch mit/ })).toBeVisible();
  await expect(page.getByText('Offene Einladungen')).toBeHidden();

  await openLogbook(inviteePage);
  const entry = getEntry(inviteePage, /Gut geschlafen/).last();
  await expect(entry).toBeVisible();
  await expect(inviteePage.getByRole('button', { name: 'Neuer Eintrag' })).toHaveCount(0);
  await entry.click();
  await expect(inviteePage.getByRole('dialog').getByRole('button')).toHaveAccessibleName('Schließen');
});

test('acceptance 6: an invite that is 15 days old shows "Invite expired"', async ({
  page,
  api,
  mailbox,
  clock,
}) => {
  const email = createEmailAddress();
  await (await createCircle(api)).sendInvite(email);
  const invitePath = await waitForInvitePath(mailbox, email);
  await clock.advance({ days: 15 });

  await page.goto(invitePath);

  await expect(page.getByRole('heading', { name: 'Einladung abgelaufen' })).toBeVisible();
  await page.evaluate(() => window.nahbeiPreview.setLanguage('en'));
  await expect(page.getByRole('heading', { name: 'Invite expired' })).toBeVisible();
});

test('a new user pastes a shared message instead of creating a profile', async ({
  page,
  api,
  openDevice,
}) => {
  const { owner } = await createCircle(api);
  await signIn(page, owner);
  await openCircle(page);
  await pressButton(page, 'Mit Link einladen');
  await pressButton(page, 'Link teilen');
  const [message] = await page.evaluate(() => window.nahbeiPreview.sharedTexts);

  const inviteePage = await openDevice();
  await signIn(inviteePage, await api.createAccount({ displayName: 'Maria' }));
  await inviteePage.getByRole('button', { name: /Ich habe eine Einladung/ }).click();
  await inviteePage.getByLabel('Einladungscode').fill(message);
  await pressButton(inviteePage, 'Einladung ansehen');
  await pressButton(inviteePage, 'Einladung annehmen');

  await expect(getProfileSwitcher(inviteePage)).toBeVisible();
});

test('an invite to another address says so', async ({ page, api, mailbox }) => {
  const email = createEmailAddress();
  await (await createCircle(api)).sendInvite(email);
  await signIn(page, await api.createAccount());
  await page.goto(await waitForInvitePath(mailbox, email));

  await pressButton(page, 'Einladung annehmen');

  await expect(page.getByText('Sie ging an a•••@example.org')).toBeVisible();
});

test('inviting a member is refused beside the address', async ({ page, api }) => {
  const circle = await createCircle(api);
  const member = await addMember(api, circle);
  await signIn(page, circle.owner);
  await openCircle(page);
  await pressButton(page, 'Per E-Mail einladen');
  await page.getByLabel('E-Mail-Adresse').fill(member.email);

  await pressButton(page, 'Einladung senden');

  await expect(page.getByRole('dialog').getByText('Schon in diesem Pflegekreis')).toBeVisible();
});

test('an invite that failed offline is sent by the retry', async ({ page, api }) => {
  await signIn(page, (await createCircle(api)).owner);
  await openCircle(page);
  await pressButton(page, 'Per E-Mail einladen');
  await page.getByLabel('E-Mail-Adresse').fill('helga@example.org');
  await goOffline(page);
  await pressButton(page, 'Einladung senden');
  await page.getByRole('button', { name: 'Erneut versuchen' }).waitFor();

  await goOnline(page);
  await pressButton(page, 'Erneut versuchen');

  await expect(page.getByRole('button', { name: /helga@example.org/ })).toBeVisible();
});

test('the owner resends an invite and then revokes it', async ({ page, api, mailbox }) => {
  const circle = await createCircle(api);
  const email = createEmailAddress();
  await circle.sendInvite(email);
  await signIn(page, circle.owner);
  await openCircle(page);

  await page.getByRole('button', { name: email }).click();
  await pressButton(page, 'Erneut senden');
  await expect.poll(() => mailbox.listMails(email)).toHaveLength(2);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: email }).click();
  await pressButton(page, 'Zurückziehen');
  await page.getByRole('dialog', { name: 'Einladung zurückziehen?' }).waitFor();
  await pressButton(page, 'Zurückziehen');

  await expect(page.getByText('Offene Einladungen')).toBeHidden();
  await page.goto(await waitForInvitePath(mailbox, email));
  await expect(page.getByText('Diese Einladung gilt nicht mehr')).toBeVisible();
});

test("a new role and a removal reach the member's phone", async ({ page, api, openDevice }) => {
  const circle = await createCircle(api);
  const memberPage = await openDevice();
  await signIn(memberPage, await addMember(api, circle));
  await openCircle(memberPage);
  await signIn(page, circle.owner);
  await openCircle(page);

  await page.getByRole('button', { name: /Jonas/ }).click();
  await page.getByRole('radio', { name: /Lesen und schreiben/ }).click();
  await pressButton(page, 'Speichern');
  await expect(memberPage.getByText('Liest und schreibt im Tagebuch')).toBeVisible();

  await page.getByRole('button', { name: /Jonas/ }).click();
  await pressButton(page, 'Aus dem Kreis entfernen');
  await pressButton(page, 'Entfernen');
  await expect(memberPage.getByText('Dieses Profil gibt es nicht mehr')).toBeVisible();
});

test('a member leaves the circle', async ({ page, api }) => {
  await signIn(page, await addMember(api, await createCircle(api)));
  await openCircle(page);

  await pressButton(page, 'Pflegekreis verlassen');
  await pressButton(page, 'Verlassen');

  await expect(page.getByRole('heading', { name: 'Wer braucht Unterstützung?' })).toBeVisible();
});
