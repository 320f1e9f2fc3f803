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
});

test('empty, pending and refused', async ({ page, api }) => {
  const circle = await createCircle(api);
  const editor = await addMember(api, circle, { role: 'editor', displayName: 'Jonas' });
  await signIn(page, editor);
  await page.getByText('Schreiben Sie Ihren ersten Eintrag').waitFor();
  await captureScreen(page, '12-home-empty');
  await openLogbook(page);
  await captureScreen(page, '13-empty');
  await goOffline(page);
  await startEntry(page, 'Besuch');
  await saveEntry(page, { 'Wer war da?': 'Jonas', 'Wie war es?': 'Wir waren eine Runde im Park.' });
  await captureScreen(page, '14-pending');
  await api.send(circle.owner, 'PATCH', `/profiles/${circle.profileId}/members/${editor.id}`, {
    role: 'viewer',
  });
  await goOnline(page);
  await expect(page.getByText('Sie lesen mit.')).toBeVisible();
  await page.getByText('Nicht gesendet').last().waitFor();
  await captureScreen(page, '15-viewer');
  await pressButton(page, 'Ansehen');
  await captureScreen(page, '16-unsent');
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
