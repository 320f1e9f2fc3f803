import { randomUUID } from 'node:crypto';

import { captureScreen } from './support/captureScreen';
import { fillFields, pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import {
  answerDetails,
  answerFirstApplication,
  answerStep,
  markLetterSent,
  openLetters,
} from '../e2e/support/letters';
import { goOffline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';

const EXPENSE = {
  benefitCode: 'relief_amount',
  providerName: 'Alltagshilfe Muster',
  serviceDate: '2027-01-05',
  amountCents: 7250,
  serviceType: 'everyday_support',
};
const CAPTURED_STEPS = ['signer', 'insured', 'insurance', 'fund', 'caregivers', 'urgency'];

test('the first application', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { relation: 'parent', livingSituation: 'home' });
  await signIn(page, account);
  await openLetters(page);
  await page.getByText('Passt jetzt').waitFor();
  await captureScreen(page, '01-no-letters-yet');
  await pressButton(page, /^Erstantrag/);
  await captureScreen(page, '02-introduction');
  await pressButton(page, 'Brief beginnen');

  async function captureStep(stepId) {
    const index = CAPTURED_STEPS.indexOf(stepId);
    if (index >= 0) await captureScreen(page, `0${index + 3}-${stepId}`);
  }
  await answerDetails(page, captureStep);
  await answerFirstApplication(page, captureStep);
  await page.getByText('Ihr Brief ist fertig').waitFor();
  await captureScreen(page, '09-first-application');
  await pressButton(page, 'Ändern');
  await captureScreen(page, '10-answers');
  await pressButton(page, /Auf welches Konto/);
  await answerStep(page, /Auf welches Konto/, () =>
    fillFields(page, { IBAN: 'DE78 0000 0000 1234 5678 90' }),
  );
  await captureScreen(page, '11-wrong-iban');
  await pressButton(page, 'Zurück');
  await pressButton(page, 'Ich habe ihn abgeschickt');
  await captureScreen(page, '12-sending-date');
  await pressButton(page, 'Schließen');
  await markLetterSent(page);
  await captureScreen(page, '13-sent');
});

test('an objection', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { displayName: 'Mama', relation: 'parent', careLevel: '2' });
  await signIn(page, account);
  await openLetters(page);
  await pressButton(page, /^Widerspruch Wenn/);
  await pressButton(page, 'Brief beginnen');
  await answerDetails(page, async (stepId) => {
    if (stepId !== 'insurance') return;
    await page.getByRole('radio', { name: /^Privat/ }).click();
    await captureScreen(page, '14-not-for-private-insurance');
    await page.getByRole('radio', { name: /^Gesetzlich/ }).click();
  });
  await answerStep(page, /welchen Bescheid/, () => fillFields(page, { 'Datum des Bescheids': '21.12.2026' }));
  await page.getByText('Ihr Brief ist fertig').waitFor();
  await captureScreen(page, '15-objection');
  await goOffline(page);
  await pressButton(page, 'PDF drucken oder teilen');
  await page.getByText(/^Keine Verbindung/).waitFor();
  await captureScreen(page, '16-pdf-offline');
});

test("the demo family's letters", async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openLetters(page);
  await pressButton(page, /^Entlastungsbetrag/);
  await pressButton(page, 'Brief beginnen');
  await pressButton(page, 'Rechnung hinzufügen');
  await captureScreen(page, '17-receipts');
  await pressButton(page, 'Später weitermachen');
  await captureScreen(page, '18-letters');
});

test('a claim whose expense changes', async ({ page, api }) => {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, { relation: 'parent', careLevel: '2' });
  const expensePath = `/profiles/${profile.id}/expenses/${randomUUID()}`;
  await api.send(account, 'PUT', expensePath, EXPENSE);
  await signIn(page, account);
  await openLetters(page);
  await pressButton(page, /^Entlastungsbetrag/);
  await pressButton(page, 'Brief beginnen');
  await answerDetails(page);
  await answerStep(page, /Welche Rechnungen/);
  await answerStep(page, /nicht reicht/, () => page.getByRole('radio', { name: 'Nein' }).click());
  await answerStep(page, /Auf welches Konto/, () =>
    fillFields(page, { 'Wem gehört das Konto?': 'Anna → Erika' }),
  );
  await page.getByText(/„→“/).waitFor();
  await captureScreen(page, '19-unprintable-character');
  await answerStep(page, /Auf welches Konto/, () => fillFields(page, { 'Wem gehört das Konto?': 'Anna' }));
  await page.getByText('Ihr Brief ist fertig').waitFor();

  await api.send(account, 'PUT', expensePath, { ...EXPENSE, amountCents: 9900 });
  await page.reload();
  await openLetters(page);
  await pressButton(page, /Bitte aktualisieren/);
  await page.getByText('nicht mehr aktuell').waitFor();
  await captureScreen(page, '20-outdated');
  await pressButton(page, 'Brief aktualisieren');
  await answerStep(page, /Welche Rechnungen/);
  await page.getByText(/Unterstützung im Alltag: 99,00/).waitFor();
});
