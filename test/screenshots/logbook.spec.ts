import { randomUUID } from 'node:crypto';

import { captureScreen } from './support/captureScreen';
import { openTimeline } from '../e2e/support/careApplication';
import { addMember, createCircle } from '../e2e/support/circle';
import { fillFields, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import {
  getEntry,
  openLogbook,
  saveEntry,
  selectChoice,
  sendEntry,
  startEntry,
} from '../e2e/support/logbook';
import { goOffline, goOnline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';

test('timeline', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await getEntry(page, 'Rezept abholen').waitFor();
  await captureScreen(page, '01-home');
  await pressButton(page, 'Alle offenen Aufgaben');
  await captureScreen(page, '02-tasks');
  await pressButton(page, 'Rezept abholen');
  await captureScreen(page, '03-task');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Zurück');
  await openLogbook(page);
  await captureScreen(page, '04-timeline');
  await pressButton(page, 'Als PDF');
  await captureScreen(page, '05-diary');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Verlauf');
  await pressButton(page, 'Werte anzeigen: Gewicht');
  await captureScreen(page, '06-trends');
  await pressButton(page, 'Zurück');
  await pressButton(page, 'Im Tagebuch suchen');
  await page.getByRole('searchbox').fill('dusch');
  await captureScreen(page, '07-search');
  await page.getByRole('searchbox').fill('Urlaub');
  await captureScreen(page, '19-search-empty');
});

test('editor', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openLogbook(page);
  await startEntry(page, 'Stimmung', 'gut');
  await captureScreen(page, '08-mood');
  await selectChoice(page, 'Gesundheit');
  await selectChoice(page, 'Blutdruck');
  await fillFields(page, { 'Blutdruck in mmHg': '80/120' });
  await pressButton(page, 'Speichern');
  await captureScreen(page, '09-health-error');
  await selectChoice(page, 'Aufgabe');
  await captureScreen(page, '10-task');
  await pressButton(page, 'Für die Begutachtung merken');
  await pressButton(page, 'Selbstversorgung');
  await captureScreen(page, '11-criterion');
  await selectChoice(page, 'Duschen und Baden');
  await selectChoice(page, 'Notiz');
  await fillFields(page, { 'Was möchten Sie festhalten?': 'Heute früh im Bad' });
  await pressButton(page, 'Schließen');
  await startEntry(page);
  await captureScreen(page, '20-resumed-draft');
});

test('empty, pending and refused', async ({ page, api }) => {
  const circle = await createCircle(api);
  const editor = await addMember(api, circle, { role: 'editor', displayName: 'Jonas' });
  await signIn(page, editor);
  await page.getByText('Schreiben Sie Ihren ersten Eintrag').waitFor();
  await captureScreen(page, '12-home-empty');
  await openLogbook(page);
  await captureScreen(page, '13-empty');
  await pressButton(page, 'Verlauf');
  await captureScreen(page, '21-trends-empty');
  await pressButton(page, 'Zurück');
  await goOffline(page);
  await startEntry(page, 'Besuch');
  await saveEntry(page, { 'Wer war da?': 'Jonas', 'Wie war es?': 'Wir waren eine Runde im Park.' });
  await captureScreen(page, '14-pending');
  const memberPath = `${circle.profilePath}/members/${editor.id}`;
  await api.send(circle.owner, 'PATCH', memberPath, { role: 'viewer' });
  await goOnline(page);
  await expect(page.getByText('Sie lesen mit.')).toBeVisible();
  await page.getByText('Nicht gesendet').last().waitFor();
  await captureScreen(page, '15-viewer');
  await pressButton(page, 'Ansehen');
  await captureScreen(page, '16-unsent');
  await api.send(circle.owner, 'PATCH', memberPath, { role: 'editor' });
  await page.getByRole('button', { name: 'Erneut senden' }).waitFor();
  await captureScreen(page, '22-resendable');
  await pressButton(page, 'Erneut senden');
  await page.getByText('Hier ist nichts mehr offen').waitFor();
  await captureScreen(page, '23-resent');
  await pressButton(page, 'Fertig');
  await api.send(circle.owner, 'DELETE', memberPath);
  await page.getByText('Sie gehören nicht mehr').waitFor();
  await captureScreen(page, '24-removed');
});

test('hidden measurements and a conflict note', async ({ page, api }) => {
  const owner = await api.createAccount({ healthConsent: false });
  const profile = await api.createProfile(owner);
  const unseenEntry = { id: randomUUID(), version: randomUUID() };
  for (const text of ['Termin am Montag', 'Termin am Freitag']) {
    await sendEntry(api, owner, profile.id, { text }, unseenEntry);
  }
  await signIn(page, owner);
  await openLogbook(page);
  await pressButton(page, 'Andere Fassung');
  await captureScreen(page, '25-conflict');
  await pressButton(page, 'Schließen');
  await selectChoice(page, 'Gesundheit');
  await captureScreen(page, '26-health-hidden');
});

test('a logbook that has not reached the phone', async ({ page, api }) => {
  await page.route('**/api/sync', (route) => route.abort());
  await signIn(page, (await createCircle(api)).owner);
  await openLogbook(page);
  await page.getByText('noch nicht auf diesem Handy').last().waitFor();
  await captureScreen(page, '27-unavailable');
});

test('evidence at a question', async ({ page, api }) => {
  const { owner, profileId } = await createCircle(api);
  await sendEntry(api, owner, profileId, {
    text: 'Nachts zweimal beim Umdrehen geholfen.',
    criterionNumber: '1.1',
  });
  await signIn(page, owner);
  await getEntry(page, 'beim Umdrehen').waitFor();
  await pressButton(page, 'Pflegegrad einschätzen');
  await pressButton(page, 'Los geht’s');
  await page.getByText('Aus dem Tagebuch').scrollIntoViewIfNeeded();
  await captureScreen(page, '17-question');
});

test('evidence in the comparison', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openTimeline(page);
  await pressButton(page, /57,5 Punkte/);
  await pressButton(page, 'Gutachten vergleichen');
  await page.getByRole('checkbox', { name: 'Beim Duschen fast alles' }).click();
  await captureScreen(page, '18-comparison');
});
