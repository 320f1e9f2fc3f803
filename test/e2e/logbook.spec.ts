import { addMember, createCircle } from './support/circle';
import { fillFields, openTab, pressButton } from './support/controls';
import { getPendingReminders } from './support/device';
import { downloadPdfText } from './support/downloads';
import { expect, test } from './support/fixtures';
import { sendEntry, getEntry, openLogbook, saveEntry, selectChoice, startEntry } from './support/logbook';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';
import { completeOnboarding, signUp } from './support/signUp';

const EMPTY_PROMPT = 'Schreiben Sie Ihren ersten Eintrag';
const NOTE_LABEL = 'Was möchten Sie festhalten?';
const PENDING_MARK = /Wartet auf Verbindung|Wird gesendet/;

async function createSiblings(api) {
  const circle = await createCircle(api);
  return { ...circle, editor: await addMember(api, circle, { role: 'editor', displayName: 'Jonas' }) };
}

async function signInToLogbook(page, account) {
  await signIn(page, account);
  await openLogbook(page);
  return page;
}

async function listEntries(api, account, profileId) {
  return (await api.send(account, 'GET', `/profiles/${profileId}/log-entries`)).entries;
}

test('acceptance 1: a new account starts with the empty logbook prompt and no demo data', async ({
  page,
}) => {
  await page.goto('/');
  await signUp(page);

  await completeOnboarding(page, { name: 'Oma', careLevel: 'Pflegegrad 3' });

  await expect(getEntry(page, EMPTY_PROMPT)).toBeVisible();
  await expect(page.getByText('Wie geht es Oma heute?')).toBeVisible();
  await expect(page.getByText('Pflegegrad 3', { exact: true })).toBeVisible();
  await expect(page.getByText(/Offene Aufgaben|Zuletzt im Tagebuch|Mama/)).toHaveCount(0);
});

test('acceptance 2: without the health consent a health entry is blocked and asks for it', async ({
  page,
  api,
}) => {
  const account = await api.createAccount({ healthConsent: false });
  const profile = await api.createProfile(account);
  await signInToLogbook(page, account);
  await startEntry(page, 'Gesundheit', 'Gewicht');
  await fillFields(page, { 'Gewicht in kg': '72,5 kg' });

  await pressButton(page, 'Speichern');
  await pressButton(page, 'Jetzt nicht');

  await expect(page.getByText('Dafür brauchen wir Ihre Einwilligung')).toBeVisible();
  expect(await listEntries(api, account, profile.id)).toEqual([]);

  await pressButton(page, 'Speichern');
  await pressButton(page, 'Ja, ich willige ein');

  await expect.poll(() => listEntries(api, account, profile.id)).toMatchObject([{ healthValue: '72.5' }]);
});

test('acceptance 3: an offline mood of 4 is pending, then reaches an editor', async ({
  page,
  api,
  openDevice,
}) => {
  const { owner, editor } = await createSiblings(api);
  const editorPage = await signInToLogbook(await openDevice(), editor);
  await signIn(page, owner);
  await getEntry(page, EMPTY_PROMPT).waitFor();
  await goOffline(page);

  await selectChoice(page, 'gut');
  await saveEntry(page);
  await page.reload();

  await expect(getEntry(page, 'Stimmung: gut')).toContainText('Wartet auf Verbindung');
  await expect(getEntry(editorPage, 'Stimmung: gut')).toHaveCount(0);

  await goOnline(page);

  await expect(getEntry(editorPage, 'Stimmung: gut')).toContainText('Anna');
  await expect(getEntry(page, 'Stimmung: gut')).not.toContainText(PENDING_MARK);
});

test('acceptance 5: the owner does not see the private note of an editor', async ({
  page,
  api,
  openDevice,
}) => {
  const { owner, editor } = await createSiblings(api);
  const ownerPage = await signInToLogbook(await openDevice(), owner);
  await signInToLogbook(page, editor);

  await startEntry(page, 'Notiz', 'Nur ich');
  await saveEntry(page, { [NOTE_LABEL]: 'Ich bin erschöpft.' });
  await startEntry(page, 'Notiz');
  await saveEntry(page, { [NOTE_LABEL]: 'Der Müll ist draußen.' });

  await expect(getEntry(page, 'Ich bin erschöpft.')).toContainText('Nur für Sie');
  await expect(getEntry(ownerPage, 'Der Müll ist draußen.')).toBeVisible();
  await expect(ownerPage.getByText('Ich bin erschöpft.')).toHaveCount(0);
});

test('a tick and an edit in a tunnel meet edits at home, and nothing is lost', async ({
  page,
  api,
  openDevice,
}) => {
  const { owner, editor, profileId } = await createSiblings(api);
  await sendEntry(api, owner, profileId, { type: 'task', text: 'Rezept holen', assigneeId: editor.id });
  await sendEntry(api, editor, profileId, { text: 'Termin beim Arzt' });
  const homePage = await signInToLogbook(await openDevice(), owner);
  await signInToLogbook(page, editor);
  await getEntry(page, 'Rezept holen').waitFor();
  await goOffline(page);

  await page.getByRole('checkbox', { name: 'Erledigt: Rezept holen' }).click();
  for (const [device, oldText, fields] of [
    [page, 'Termin beim Arzt', { [NOTE_LABEL]: 'Termin am Montag' }],
    [homePage, 'Termin beim Arzt', { [NOTE_LABEL]: 'Termin am Freitag' }],
    [homePage, 'Rezept holen', { 'Was ist zu tun?': 'Rezept und Salbe holen' }],
  ]) {
    await pressButton(device, oldText);
    await pressButton(device, 'Ändern');
    await saveEntry(device, fields);
  }
  await goOnline(page);

  for (const device of [page, homePage]) {
    await expect(getEntry(device, 'Rezept und Salbe holen')).toContainText('Erledigt');
    await expect(getEntry(device, 'Termin am Montag')).toContainText('Andere Fassung');
    await expect(getEntry(device, /Termin/)).toHaveCount(2);
  }
});

test('a draft resumed after a restart does not overwrite a newer edit', async ({ page, api }) => {
  const { owner, editor, profileId } = await createSiblings(api);
  await sendEntry(api, editor, profileId, { text: 'Erste Fassung' });
  await signInToLogbook(page, owner);
  await pressButton(page, 'Erste Fassung');
  await pressButton(page, 'Ändern');
  await fillFields(page, { [NOTE_LABEL]: 'Annas Entwurf' });
  await pressButton(page, 'Schließen');
  const [entry] = await listEntries(api, editor, profileId);
  await sendEntry(api, editor, profileId, { text: 'Jonas’ Fassung' }, entry);
  await page.goto('/');

  await pressButton(page, 'Jonas’ Fassung');
  await pressButton(page, 'Ändern');
  await saveEntry(page);

  await expect
    .poll(async () => (await listEntries(api, owner, profileId)).map(({ text }) => text).sort())
    .toEqual(['Annas Entwurf', 'Jonas’ Fassung']);
});

test('a removed member finds two queued entries under "Nicht gesendet"', async ({ page, api }) => {
  const { owner, editor, profileId } = await createSiblings(api);
  await signInToLogbook(page, editor);
  await goOffline(page);
  for (const text of ['Erster Text', 'Zweiter Text']) {
    await startEntry(page, 'Notiz');
    await saveEntry(page, { [NOTE_LABEL]: text });
  }
  await api.send(owner, 'DELETE', `/profiles/${profileId}/members/${editor.id}`);

  await goOnline(page);
  await page.getByText('2 Änderungen wurden nicht angenommen').first().waitFor();
  await pressButton(page, 'Ansehen');

  await expect(page.getByText(/^(Erster|Zweiter) Text$/)).toHaveCount(2);
});

test('a task with a due time reminds its author until it is ticked on Home', async ({ page, api }) => {
  await signInToLogbook(page, (await createCircle(api)).owner);
  await startEntry(page, 'Aufgabe');
  await fillFields(page, { 'Was ist zu tun?': 'Hausärztin anrufen', 'Fällig am': '11.1.2027', Uhrzeit: '9' });
  await pressButton(page, 'Erinnerungen erlauben');
  await saveEntry(page);
  const getReminders = async () => JSON.stringify(await getPendingReminders(page));
  await expect.poll(getReminders).toContain('2027-01-11T08:00');
  await openTab(page, 'Start');

  await page.getByRole('checkbox', { name: 'Erledigt: Hausärztin anrufen' }).click();

  await expect.poll(getReminders).not.toContain('2027-01-11T08:00');
});

test('an entry that arrived since the last visit is marked as new once', async ({ page, api }) => {
  const { owner, editor, profileId } = await createSiblings(api);
  await signInToLogbook(page, owner);
  await page.getByRole('heading', { name: EMPTY_PROMPT }).waitFor();
  await openTab(page, 'Start');
  await sendEntry(api, editor, profileId, { text: 'War spazieren' });

  await openLogbook(page);
  await expect(getEntry(page, 'War spazieren')).toContainText('Neu');
  await openTab(page, 'Start');

  await expect(getEntry(page, 'War spazieren')).not.toContainText('Neu');
});

test('a tagged entry is found by its activity and printed in the care diary', async ({ page, api }) => {
  await signInToLogbook(page, (await createCircle(api)).owner);
  await startEntry(page, 'Notiz');
  await pressButton(page, 'Für die Begutachtung merken');
  await pressButton(page, 'Selbstversorgung');
  await selectChoice(page, 'Duschen und Baden');
  await saveEntry(page, { [NOTE_LABEL]: 'Haare gewaschen.' });
  await pressButton(page, 'Im Tagebuch suchen');
  await page.getByRole('searchbox').fill('dusch');
  await expect(getEntry(page, 'Haare gewaschen.')).not.toContainText(PENDING_MARK);
  await pressButton(page, 'Zurück');
  await pressButton(page, 'Als PDF');

  const text = await downloadPdfText(page, () => pressButton(page, 'PDF drucken oder teilen'));

  expect(text).toMatch(/Haare gewaschen\.\s+4\.4 Duschen und Baden/);
});
