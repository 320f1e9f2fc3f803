import { createAnswers } from '../assessment/cases';
import { captureScreen } from './support/captureScreen';
import {
  answerQuestion,
  enterModuleSums,
  enterReportAnswer,
  FAMILY_ANSWERS,
  saveDecidedApplication,
  saveEstimate,
} from '../e2e/support/assessment';
import { openTimeline } from '../e2e/support/careApplication';
import { pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';

const START_AS_GUEST = 'Pflegegrad ohne Konto einschätzen';

async function createFamily(api, profileFields = {}, estimate = undefined) {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, {
    displayName: 'Mama',
    relation: 'parent',
    ...profileFields,
  });
  if (estimate) await saveEstimate(api, account, profile.id, estimate);
  return { account, profile };
}

test('start as a guest', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, START_AS_GUEST);
  await page.getByText('Für wen antworten Sie?').waitFor();
  await captureScreen(page, '01-introduction');
  await page.getByRole('radio', { name: 'Ein Kind unter 11' }).click();
  await captureScreen(page, '02-young-child');
  await page.getByRole('radio', { name: 'Für mich' }).click();
  await pressButton(page, 'Los geht’s');
  await captureScreen(page, '03-first-question');
  for (let index = 0; index < 4; index++) await answerQuestion(page, /Gar nicht allein/);
  await captureScreen(page, '04-special-need');
  await pressButton(page, 'Schließen');
  await pressButton(page, START_AS_GUEST);
  await captureScreen(page, '05-resume');
  await pressButton(page, 'Weitermachen');
  await answerQuestion(page, /^Ja/);
  await captureScreen(page, '06-result-special-need');
});

test('questions for a profile', async ({ page, api }) => {
  await signIn(page, (await createFamily(api)).account);
  await pressButton(page, 'Pflegegrad einschätzen');
  await pressButton(page, 'Los geht’s');
  await pressButton(page, 'keine Hilfe nötig');
  await page.getByRole('checkbox', { name: /^Medikamente/ }).click();
  await captureScreen(page, '07-checklist');
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Am Tag: mehr');
  await captureScreen(page, '08-frequency');
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Nichts davon');
  for (let index = 0; index < 3; index++) await answerQuestion(page, /Mit etwas Hilfe/);
  await page.getByRole('radio', { name: /Mit viel Hilfe/ }).click();
  await captureScreen(page, '09-question');
  await pressButton(page, 'Beispiel aus dem Alltag notieren');
  await page.getByLabel('Was passiert an einem normalen Tag?').fill('Ich wasche Rücken, Beine und Haare.');
  await captureScreen(page, '10-example');
  await pressButton(page, 'Speichern');
  await pressButton(page, 'Weiter');
  for (let index = 0; index < 6; index++) await pressButton(page, 'Weiß ich nicht');
  await page.getByRole('radio', { name: /^Ja/ }).click();
  await captureScreen(page, '11-incontinence');
  await answerQuestion(page, /Mit etwas Hilfe/);
  await answerQuestion(page, /^Nein/);
  await answerQuestion(page, /^Nein/);
  await pressButton(page, 'keine Hilfe nötig');
  await goOffline(page);
  await pressButton(page, 'keine Hilfe nötig');
  await page.getByText('Noch nicht im Profil gespeichert').waitFor();
  await captureScreen(page, '12-result-range-offline');
});

test('result and history', async ({ page, api, clock }) => {
  const earlierEstimate = { answers: createAnswers({ '4.4': 2, '4.6': 2, '1.5': 2 }) };
  const { account, profile } = await createFamily(api, {}, earlierEstimate);
  await clock.advance({ days: 3 });
  await saveEstimate(api, account, profile.id);
  await signIn(page, account);
  await openTimeline(page);
  await page.getByText('45 Punkte').scrollIntoViewIfNeeded();
  await captureScreen(page, '13-history');
  await pressButton(page, /45 Punkte/);
  await captureScreen(page, '14-result');
  await pressButton(page, /Alle Antworten/);
  await captureScreen(page, '15-all-answers');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Zurück');
  await pressButton(page, /12,5 Punkte/);
  await captureScreen(page, '16-earlier-result');
});

test('visit', async ({ page, api }) => {
  const { '2.11': _, ...criteria } = FAMILY_ANSWERS.criteria;
  const { account } = await createFamily(
    api,
    { careLevel: 'applied' },
    { answers: { ...FAMILY_ANSWERS, criteria } },
  );
  await signIn(page, account);
  await openTimeline(page);
  await pressButton(page, /45 Punkte|45 bis/);
  await pressButton(page, 'Besuch vorbereiten');
  await captureScreen(page, '17-visit-missing-answers');
  await pressButton(page, 'Noch eine Frage beantworten');
  await answerQuestion(page, /^Meistens/);
  await page.getByRole('checkbox', { name: /Jemand ist dabei/ }).click();
  await captureScreen(page, '18-visit');
});

test('entering a report', async ({ page, api }) => {
  const { account, profile } = await createFamily(api, { careLevel: '2' }, { ruleSetCode: 'rules_2026' });
  await saveDecidedApplication(api, account, profile.id);
  await signIn(page, account);
  await openTimeline(page);
  await pressButton(page, /57,5 Punkte/);
  await captureScreen(page, '19-result-with-level');
  await pressButton(page, 'Gutachten vergleichen');
  await enterModuleSums(page, [6, '7,5', 3, 60, 1, 4]);
  await captureScreen(page, '20-sums-refused');
  await enterModuleSums(page, [5, 6, 3, 19, 1, 4]);
  await pressButton(page, /^1\.4 /);
  await captureScreen(page, '21-module');
  await pressButton(page, /^1\.4 /);
  await enterReportAnswer(page, '1.4', 'überwiegend selbständig');
  await pressButton(page, 'Weiter');
  await captureScreen(page, '22-notice-too-low');
  await pressButton(page, 'Summen prüfen');
  await enterModuleSums(page, [6, 6, 3, 17, 1, 1]);
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Trotzdem weiter');
  await pressButton(page, 'Weiter');
  await captureScreen(page, '22-module-sum-refused');
  await pressButton(page, 'Trotzdem weiter');
  await page.getByText('Der Vergleich ist noch nicht vollständig').waitFor();
  await captureScreen(page, '22-comparison-incomplete');
});

test('comparison of the demo family', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openTimeline(page);
  await pressButton(page, /57,5 Punkte/);
  await pressButton(page, 'Gutachten vergleichen');
  await page.getByText('Laut Gutachten', { exact: true }).waitFor();
  await captureScreen(page, '23-comparison');
});

test('comparison without an estimate', async ({ page, api }) => {
  const { account, profile } = await createFamily(api, { careLevel: '2' });
  await saveDecidedApplication(api, account, profile.id);
  await signIn(page, account);
  await openTimeline(page);
  await pressButton(page, 'Gutachten vergleichen');
  await page.getByText('Zuerst Ihre Sicht').waitFor();
  await captureScreen(page, '25-comparison-missing-answers');
});

test('offline before the instrument is cached', async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await pressButton(page, START_AS_GUEST);
  await page.getByText('Das ließ sich nicht laden').waitFor();
  await captureScreen(page, '24-load-failed');
});
