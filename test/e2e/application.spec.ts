import { enterModuleSums, enterReportAnswer, FAMILY_ANSWERS, saveEstimate } from './support/assessment';
import { DECEMBER_NOTICE, openTimeline, startOnTimeline } from './support/careApplication';
import { fillFields, openTab, pressButton } from './support/controls';
import { getPendingReminders, tapNotification } from './support/device';
import { downloadPdfText } from './support/downloads';
import { expect, test } from './support/fixtures';
import { answerDetails, answerFirstApplication, answerStep, markLetterSent } from './support/letters';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';
import { completeOnboarding, signUp } from './support/signUp';

/** 55 points and level 3 under the rules of 2027. */
const DAUGHTER_ANSWERS = {
  ...FAMILY_ANSWERS,
  criteria: { ...FAMILY_ANSWERS.criteria, '4.7': 2, '4.8': 2, '4.9': 2 },
};

const openHome = (page) => openTab(page, 'Start');

async function saveSheet(page, texts) {
  await fillFields(page, texts);
  await pressButton(page, 'Speichern');
}

async function listReminderDates(page, idSuffix) {
  const reminders = await getPendingReminders(page);
  return reminders
    .filter(({ id }) => id.includes(idSuffix))
    .map(({ triggerAt }) => triggerAt.toISOString().slice(0, 10));
}

test('a daughter applies, prepares the visit, gets level 2 and objects in time', async ({
  page,
  api,
  clock,
}) => {
  test.slow();
  async function returnOn(date) {
    await clock.setNow(`${date}T09:00:00Z`);
    await page.reload();
  }

  await page.goto('/');
  const account = await signUp(page);
  await completeOnboarding(page, { name: 'Mama' });

  await test.step('apply', async () => {
    await openTimeline(page);
    await expect(page.getByText('Sozialdienst im Krankenhaus').last()).toBeVisible();
    await pressButton(page, 'Antrag schreiben');
    await pressButton(page, 'Brief beginnen');
    await answerDetails(page);
    await answerFirstApplication(page);
    await markLetterSent(page);
    await pressButton(page, 'Zurück');

    await expect(
      page.getByRole('button', { name: /Beginn der Leistungen.*ab 1\.\sJanuar 2027/ }),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: /Schnelle Begutachtung.*15\.\sJanuar 2027/ }),
    ).toBeVisible();
    await expect(page.getByText('Zurzeit ohne feste Frist')).toBeVisible();
  });

  await test.step('prepare the visit', async () => {
    await pressButton(page, 'Erinnerungen erlauben');
    await pressButton(page, 'Termin eintragen');
    await saveSheet(page, { 'Tag des Besuchs': '14.1.2027' });
    await expect(page.getByText('In 4 Tagen')).toBeVisible();
    const [profile] = await api.send(account, 'GET', '/profiles');
    await saveEstimate(api, account, profile.id, {
      answers: DAUGHTER_ANSWERS,
      notes: { '4.8': 'Ich reiche ihr fast jeden Bissen.' },
    });

    await returnOn('2027-01-12');
    await pressButton(page, 'Besuch vorbereiten');
    const sheet = await downloadPdfText(page, () => pressButton(page, 'Blatt drucken oder teilen'));

    expect(sheet).toContain('Ich reiche ihr fast jeden Bissen.');
  });

  await test.step('record the notice', async () => {
    await returnOn('2027-01-29');
    await pressButton(page, 'Zum Verlauf');
    await pressButton(page, 'Bescheid eintragen');
    await page.getByRole('radio', { name: '2', exact: true }).click();
    await saveSheet(page, { 'Datum des Bescheids': '27.01.2027', 'Gesamtpunkte im Gutachten': '45' });
    await pressButton(page, 'Ja, übernehmen');

    await expect(page.getByText('Mama · Pflegegrad 2')).toBeVisible();
    await expect(page.getByText(/muss bis Montag, 1\.\sMärz bei der Kasse sein/)).toBeVisible();
    await expect
      .poll(() => listReminderDates(page, ':objection'))
      .toEqual(['2027-02-15', '2027-02-22', '2027-02-27', '2027-03-01']);
  });

  await test.step('compare the report', async () => {
    await openHome(page);
    await pressButton(page, 'Gutachten vergleichen');
    await enterModuleSums(page, [6, 6, 3, 22, 1, 4]);
    await enterReportAnswer(page, '4.8', 'überwiegend selbständig');
    await pressButton(page, 'Weiter');

    await expect(page.getByText(/sind es 55 Punkte. Für Pflegegrad 3 genügen 50/)).toBeVisible();
  });

  await test.step('object', async () => {
    await returnOn('2027-02-15');
    await pressButton(page, 'Jetzt entscheiden');
    await pressButton(page, 'Widerspruch schreiben');
    await pressButton(page, 'Brief beginnen');
    await answerStep(page, /welchen Bescheid/);
    const objection = await downloadPdfText(page, () => pressButton(page, 'PDF drucken oder teilen'));
    await markLetterSent(page);
    await pressButton(page, 'Zurück');

    expect(objection).toContain('Widerspruch gegen Ihren Bescheid vom 27.01.2027');
    await expect(page.getByText('Widerspruch eingelegt')).toBeVisible();
    await expect.poll(() => listReminderDates(page, ':objection')).toEqual([]);
  });

  await test.step('give the reasons', async () => {
    await openHome(page);
    await pressButton(page, 'Widerspruch begründen');
    await pressButton(page, 'Begründung schreiben');
    await pressButton(page, 'Brief beginnen');
    for (const title of [
      /Bescheid/,
      /schon widersprochen/,
      /vom Alltag ab/,
      /für richtig/,
      /legen Sie bei/,
    ]) {
      await answerStep(page, title);
    }
    const reasons = await downloadPdfText(page, () => pressButton(page, 'PDF drucken oder teilen'));
    await markLetterSent(page);
    await page.reload();

    expect(reasons).toMatch(/4\.8 Essen.*Ich reiche ihr fast jeden Bissen/);
    await openTimeline(page);
    await expect(page.getByRole('heading', { name: 'Warten auf die Antwort' })).toBeVisible();
  });
});

test('a family joins with a notice from December 2026', async ({ page, api }) => {
  const { account } = await startOnTimeline(page, api);
  await pressButton(page, 'Ich habe schon einen Bescheid');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await saveSheet(page, { 'Datum des Bescheids': '21.10.2026', 'Antrag gestellt am': '16.11.2026' });
  await expect(page.getByRole('alert')).toHaveText(/Dieser Tag liegt vor dem Antrag/);

  await page.reload();
  await openTimeline(page);
  await pressButton(page, 'Ich habe schon einen Bescheid');
  await expect(page.getByLabel('Antrag gestellt am')).toHaveValue('16.11.2026');
  await saveSheet(page, { 'Datum des Bescheids': '21.12.2026' });
  await pressButton(page, 'Ja, übernehmen');

  await expect(page.getByText('Mama · Pflegegrad 2')).toBeVisible();
  await expect(page.getByText('Es gelten die Regeln von 2026')).toBeVisible();
  const [profile] = await api.send(account, 'GET', '/profiles');
  expect(profile.careLevelHistory).toEqual([{ careLevel: '2', startDate: '2026-11-20' }]);
  await pressButton(page, 'Warum dieses Datum?');
  await expect(page.getByRole('dialog')).toContainText(
    /Eingang bis 25\.\sJanuar 2027.*am 25\.\sDezember 2026/,
  );
  await pressButton(page, 'Schließen');
  await openHome(page);
  await expect(page.getByText('Bescheid prüfen: Noch 15 Tage für einen Widerspruch')).toBeVisible();
});

test('offline the timeline stays readable, and a correction waits for a retry', async ({ page, api }) => {
  await startOnTimeline(page, api, { careLevel: '2', applications: [DECEMBER_NOTICE] });
  await pressButton(page, 'Erinnerungen erlauben');
  await goOffline(page);
  await page.reload();
  await openTimeline(page);
  await expect(page.getByText('Noch 15 Tage', { exact: true })).toBeVisible();

  await pressButton(page, /^Bescheid: Pflegegrad 2/);
  await saveSheet(page, { 'Datum des Bescheids': '5.1.2027' });
  await expect(page.getByText(/^Keine Verbindung/)).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'Erneut versuchen');

  await expect(page.getByText('Noch 30 Tage', { exact: true })).toBeVisible();
  await expect
    .poll(() => listReminderDates(page, ':objection'))
    .toEqual(['2027-01-26', '2027-02-02', '2027-02-07', '2027-02-09']);
});

test('a reminder names nobody, opens its profile and can be switched off', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { displayName: 'Papa' });
  const profile = await api.createProfile(account, { displayName: 'Mama', careLevel: '2' });
  await api.send(
    account,
    'PATCH',
    `/profiles/${profile.id}/care-applications/${profile.id}`,
    DECEMBER_NOTICE,
  );
  await signIn(page, account);
  await pressButton(page, 'Einstellungen');
  await pressButton(page, /^Mitteilungen/);
  const registration = page.waitForResponse('**/me/push-token');
  await page.getByRole('switch', { name: /Push-Mitteilungen/, checked: false }).click();
  expect((await registration).ok()).toBe(true);

  const [reminder] = await getPendingReminders(page);
  expect(`${reminder.title} ${reminder.body}`).toBe(
    'Eine Frist läuft ab Noch 14 Tage. Tippen Sie hier, um mehr zu sehen.',
  );
  await page.getByRole('switch', { name: /^Fristen/ }).click();
  await expect.poll(() => listReminderDates(page, ':objection')).toEqual([]);

  await tapNotification(page, reminder.linkPath);
  await expect(page.getByText('Mama · Pflegegrad 2')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Passt der Bescheid?' })).toBeVisible();
});

test('an accepted answer closes the application, and wrong entries can be taken back', async ({
  page,
  api,
}) => {
  await startOnTimeline(page, api, { careLevel: '2', applications: [DECEMBER_NOTICE] });
  await pressButton(page, 'Bescheid passt');
  await pressButton(page, 'Rückgängig');
  await pressButton(page, 'Ich habe schon widersprochen');
  await saveSheet(page, { 'Widerspruch abgeschickt am': '28.12.2026' });
  await pressButton(page, 'Antwort eintragen');
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await saveSheet(page, { 'Datum der Antwort': '8.1.2027' });
  await pressButton(page, 'Ja, übernehmen');
  await expect(page.getByText('Mama · Pflegegrad 3')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ihr Widerspruch hatte Erfolg' })).toBeVisible();
  await pressButton(page, 'Bescheid passt');
  await pressButton(page, 'Meldung ausblenden');
  await expect(page.getByRole('heading', { name: 'Geschafft' })).toBeVisible();

  await pressButton(page, 'Neuen Antrag eintragen');
  await saveSheet(page, { 'Antrag gestellt am': '9.1.2027' });
  await pressButton(page, /^Erster Antrag/);
  await pressButton(page, /^Antwort: Pflegegrad 3/);
  await pressButton(page, 'Eintrag entfernen');
  await pressButton(page, /^Löschen$/);
  await expect(page.getByRole('heading', { name: 'Jetzt fehlt die Begründung' })).toBeVisible();

  await pressButton(page, 'Zurück');
  await pressButton(page, /^Höherstufung beantragt/);
  await pressButton(page, 'Antrag aus dem Verlauf löschen');
  await pressButton(page, /^Löschen$/);
  await expect(page.getByText('Frühere Anträge')).toBeHidden();
  await pressButton(page, /^Beratungsbesuch/);
  await saveSheet(page, { 'Letzter Beratungsbesuch': '7.1.2027' });
  await expect(page.getByRole('button', { name: /Beratungsbesuch.*31\.\sDezember 2027/ })).toBeVisible();
});
