import {
  answerQuestion,
  answerShortQuestionnaire,
  enterModuleSums,
  enterReportAnswer,
  FAMILY_ANSWERS,
  saveDecidedApplication,
  saveEstimate,
} from './support/assessment';
import { openTimeline, startOnTimeline } from './support/careApplication';
import { fillFields, pressButton } from './support/controls';
import { downloadPdfText } from './support/downloads';
import { expect, test } from './support/fixtures';
import { answerDetails, answerStep } from './support/letters';
import { sendEntry } from './support/logbook';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';
import { completeOnboarding, signUp } from './support/signUp';

const EXAMPLE = 'Ich wasche Rücken, Beine und Haare.';

async function listEstimates(api, account) {
  const [profile] = await api.send(account, 'GET', '/profiles');
  return (await api.send(account, 'GET', `/profiles/${profile.id}/assessments`)).estimates;
}

async function finishReasons(page) {
  await pressButton(page, 'Brief beginnen');
  await answerDetails(page);
  for (const title of [/Bescheid/, /schon widersprochen/, /vom Alltag ab/, /für richtig/, /legen Sie bei/])
    await answerStep(page, title);
  return downloadPdfText(page, () => pressButton(page, 'PDF drucken oder teilen'));
}

test("a guest's estimate works offline, survives a restart and moves into a new account", async ({
  page,
  api,
}) => {
  await page.goto('/');
  await pressButton(page, 'Pflegegrad ohne Konto einschätzen');
  await pressButton(page, 'Los geht’s');
  await goOffline(page);
  await page.reload();
  await pressButton(page, 'Pflegegrad ohne Konto einschätzen');
  await pressButton(page, 'Weitermachen');
  await expect(page.getByRole('heading', { name: /Wie gut kann die Person sich im Bett/ })).toBeVisible();
  await answerShortQuestionnaire(page);
  await expect(page.getByRole('heading', { name: 'Pflegegrad 2' })).toBeVisible();

  await goOnline(page);
  await pressButton(page, 'Zurück');
  const account = await signUp(page);
  await completeOnboarding(page);
  await pressButton(page, 'Antworten übernehmen');

  await expect(page.getByRole('button', { name: 'Antrag vorbereiten' })).toBeVisible();
  await expect.poll(() => listEstimates(api, account)).toHaveLength(1);
});

test('without the health consent the answers stay on the phone until it is given', async ({ page, api }) => {
  const account = await api.createAccount({ healthConsent: false });
  await api.createProfile(account, { relation: 'self' });
  await signIn(page, account);
  await pressButton(page, 'Pflegegrad einschätzen');
  await pressButton(page, 'Los geht’s');
  await expect(page.getByRole('heading', { name: /Wie gut können Sie sich im Bett/ })).toBeVisible();
  for (const button of [
    'keine Hilfe nötig',
    'Nichts davon',
    'Nichts davon',
    ...Array(3).fill('keine Hilfe nötig'),
  ]) {
    await pressButton(page, button);
  }
  await expect(page.getByText('Nur auf diesem Handy gespeichert')).toBeVisible();

  await pressButton(page, 'Jetzt einwilligen');
  await pressButton(page, 'Ja, ich willige ein');

  await expect(page.getByText('Nur auf diesem Handy gespeichert')).toBeHidden();
  await expect.poll(() => listEstimates(api, account)).toHaveLength(1);
});

test('the preparation sheet asks for missing answers and prints the examples', async ({ page, api }) => {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, { careLevel: 'applied' });
  const { '2.11': _, ...criteria } = FAMILY_ANSWERS.criteria;
  await saveEstimate(api, account, profile.id, { answers: { ...FAMILY_ANSWERS, criteria } });
  await signIn(page, account);
  await openTimeline(page);
  await pressButton(page, /45 Punkte/);
  await pressButton(page, 'Besuch vorbereiten');

  await pressButton(page, 'Noch eine Frage beantworten');
  await pressButton(page, 'Beispiel aus dem Alltag notieren');
  await page.getByLabel('Was passiert an einem normalen Tag?').fill('Am Kaffeetisch schweigt sie.');
  await pressButton(page, 'Speichern');
  await answerQuestion(page, /^Meistens/);
  const text = await downloadPdfText(page, () => pressButton(page, 'Blatt drucken oder teilen'));

  expect(text).toContain(
    '2.11 Beteiligen an einem Gespräch Fähigkeit größtenteils vorhanden Am Kaffeetisch schweigt sie.',
  );
});

test('the comparison finds the decisive differences and carries them into the letter', async ({
  page,
  api,
}) => {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, { careLevel: '2', insuranceType: 'statutory' });
  await saveEstimate(api, account, profile.id);
  await saveDecidedApplication(api, account, profile.id);
  for (const text of ['Kam nicht in die Wanne.', 'Nicht ausgewählt.'])
    await sendEntry(api, account, profile.id, { text, criterionNumber: '4.4' });
  await signIn(page, account);
  await openTimeline(page);
  await pressButton(page, /45 Punkte/);
  await pressButton(page, 'Gutachten vergleichen');

  await enterModuleSums(page, [6, 6, 3, 19, 1, 4]);
  await expect(page.getByText('Die Summen passen nicht zum Bescheid')).toBeVisible();
  await pressButton(page, 'Summen prüfen');
  await enterModuleSums(page, [4, 6, 3, 17, 1, 1]);
  await enterReportAnswer(page, '1.4', 'selbständig');
  await pressButton(page, 'Weiter');
  await enterReportAnswer(page, '4.4', 'selbständig');
  await pressButton(page, 'Weiter');
  for (const number of ['6.1', '6.2', '6.4']) await enterReportAnswer(page, number, 'selbständig');
  await pressButton(page, 'Weiter');

  await expect(
    page.getByText('Gilt hier Ihre Sicht, sind es 51,25 Punkte. Für Pflegegrad 3 genügen 47,5.'),
  ).toBeVisible();
  await pressButton(page, 'Beispiel ergänzen: Duschen und Baden');
  await page.getByLabel('Was passiert an einem normalen Tag?').fill(EXAMPLE);
  await pressButton(page, 'Speichern');
  await expect(page.getByText(EXAMPLE)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Kam nicht in die Wanne.' }).click();
  await pressButton(page, 'Begründung schreiben');
  const text = await finishReasons(page);

  expect(text).toMatch(
    /4\.4 Duschen und Baden.*selbständig.*überwiegend unselbständig.*Ich wasche Rücken.*1\.4 Fortbewegen/,
  );
  expect(text).toContain('Pflegetagebuch vom 10.01.2027: Kam nicht in die Wanne.');
  expect(text).not.toContain('Nicht ausgewählt.');
  expect(text).toContain('57,5 statt 41,25 Gesamtpunkte');
});

test.describe('with a special need constellation that the report omits', () => {
  async function compareReport(page, api, insuranceType) {
    const account = await api.createAccount();
    const profile = await api.createProfile(account, { careLevel: '2', insuranceType });
    const answers = {
      criteria: { ...FAMILY_ANSWERS.criteria, '1.5': 3 },
      conditions: { ...FAMILY_ANSWERS.conditions, special_need: true },
    };
    await saveEstimate(api, account, profile.id, { answers });
    await saveDecidedApplication(api, account, profile.id);
    await signIn(page, account);
    await openTimeline(page);
    await pressButton(page, 'Gutachten vergleichen');
    await enterModuleSums(page, [7, 6, 3, 19, 1, 4]);
  }

  test('the reasons name it and seek level 5', async ({ page, api }) => {
    await compareReport(page, api, 'statutory');

    await pressButton(page, 'Begründung schreiben');
    const text = await finishReasons(page);

    expect(text).toMatch(/§ 15 Abs\. 4 .*Laut Gutachten: nicht anerkannt\. Zutreffend ist: liegt vor/);
    expect(text).toContain('Pflegegrad 5 ab dem frühestmöglichen Zeitpunkt');
  });

  test('private insurance gets guidance in place of the reasons', async ({ page, api }) => {
    await compareReport(page, api, 'private');

    await expect(page.getByText(/Bitten Sie schriftlich um eine neue Prüfung/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Begründung schreiben' })).toHaveCount(0);
  });
});

test('the comparison asks for a missing application date, which selects the rule set', async ({
  page,
  api,
}) => {
  await startOnTimeline(page, api, {
    careLevel: '2',
    applications: [{ noticeOn: '2027-01-05', decidedCareLevel: 2 }],
  });
  await pressButton(page, 'Gutachten vergleichen');

  await pressButton(page, 'Datum eintragen');
  await fillFields(page, { 'Antrag gestellt am': '16.11.2026' });
  await pressButton(page, 'Speichern');

  await expect(page.getByText('Zuerst Ihre Sicht')).toBeVisible();
});
