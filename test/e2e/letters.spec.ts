import { answerShortQuestionnaire } from './support/assessment';
import { openTimeline } from './support/careApplication';
import { fillFields, pressButton } from './support/controls';
import { getPendingReminders } from './support/device';
import { downloadPdfText } from './support/downloads';
import { expect, test } from './support/fixtures';
import {
  answerDetails,
  answerFirstApplication,
  answerStep,
  markLetterSent,
  openLetters,
} from './support/letters';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';
import { completeOnboarding, signUp } from './support/signUp';

async function startLetter(page, title) {
  await openLetters(page);
  await pressButton(page, title);
  await pressButton(page, 'Brief beginnen');
}

test('a newcomer goes from sign-up over the estimate to a sent first application', async ({ page }) => {
  await page.goto('/');
  await signUp(page, { hasHealthConsent: false });
  await completeOnboarding(page);
  await pressButton(page, 'Einschätzung starten');
  await pressButton(page, 'Los geht’s');
  await answerShortQuestionnaire(page);
  await expect(page.getByRole('heading', { name: 'Pflegegrad 2' })).toBeVisible();

  await pressButton(page, 'Antrag vorbereiten');
  await pressButton(page, 'Brief beginnen');
  await answerDetails(page);
  await answerFirstApplication(page);
  // The stay in hospital is a health detail.
  await pressButton(page, 'Ja, ich willige ein');

  await expect(page.getByText('Eingang spätestens am 29. Januar')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Vollmacht/ })).toBeVisible();
  const text = await downloadPdfText(page, () => pressButton(page, 'PDF drucken oder teilen'));
  for (const passage of [
    'Pflegekasse Muster Beispielweg 1 04109 Leipzig',
    'Geburtsdatum 02.03.1941',
    'Versichertennr. A123456780',
    'hiermit beantrage ich im Namen von Erika Muster Leistungen der Pflegeversicherung',
    'Pflegeperson: Ayşe Yılmaz, 14 Stunden an 5 Tagen pro Woche',
    'Hausarztpraxis: Dr. <b>Beispiel',
    'verkürzte Frist nach § 18a Abs. 5 SGB XI',
    'DE79 0000 0000 1234 5678 90',
    'Anna Muster, in Vollmacht für Erika Muster',
  ]) {
    expect(text).toContain(passage);
  }

  await markLetterSent(page);
  await pressButton(page, 'So geht es weiter');
  await openLetters(page);
  await expect(page.getByText(/Abgeschickt am 10\.\sJanuar/)).toBeVisible();
  await expect(page.getByText(/^Oma · .*beantragt/i)).toBeVisible();
});

test('a begun first application reminds before the end of the month', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { relation: 'parent' });
  await signIn(page, account);
  await startLetter(page, /^Erstantrag/);
  await page.reload();

  await openTimeline(page);
  await pressButton(page, 'Erinnerungen erlauben');

  const listDates = async () =>
    (await getPendingReminders(page)).map(({ triggerAt }) => triggerAt.toISOString().slice(0, 10));
  await expect.poll(listDates).toEqual(['2027-01-15', '2027-01-22', '2027-01-27', '2027-01-29']);
});

test.describe('with a profile at level 2', () => {
  test.beforeEach(async ({ page, api }) => {
    const account = await api.createAccount();
    await api.createProfile(account, { relation: 'parent', careLevel: '2' });
    await signIn(page, account);
    await startLetter(page, /^Widerspruch Wenn/);
    await answerDetails(page);
  });

  test('a later letter asks nothing twice, and a remembered detail can be corrected', async ({ page }) => {
    await answerStep(page, /welchen Bescheid/, () =>
      fillFields(page, { 'Datum des Bescheids': '21.12.2026' }),
    );
    await pressButton(page, 'Ändern');
    await pressButton(page, /An welche Pflegekasse/);
    await answerStep(page, /An welche Pflegekasse/, () =>
      fillFields(page, { 'Straße oder Postfach': 'Postfach 7' }),
    );
    await expect(page.getByText(/Pflegekasse Muster\s+Postfach 7/)).toBeVisible();
    await pressButton(page, 'Zurück');

    await pressButton(page, /^Gutachten anfordern/);
    await expect(page.getByText('Schritt 1 von 3')).toBeVisible();
    await pressButton(page, 'Brief beginnen');
    await answerStep(page, /welche Begutachtung/);
    await expect(page.getByText(/Pflegekasse Muster\s+Postfach 7/)).toBeVisible();
  });

  test('a refused date stays in the draft, and offline steps offer a retry', async ({ page }) => {
    await answerStep(page, /welchen Bescheid/, () =>
      fillFields(page, { 'Datum des Bescheids': '21.12.2027' }),
    );
    await expect(page.getByText('Dieses Datum liegt in der Zukunft.')).toBeVisible();

    await goOffline(page);
    await page.reload();
    await openLetters(page);
    await pressButton(page, /^Widerspruch Entwurf/);
    await expect(page.getByLabel('Datum des Bescheids')).toHaveValue('21.12.2027');
    await answerStep(page, /welchen Bescheid/, () =>
      fillFields(page, { 'Datum des Bescheids': '21.12.2026' }),
    );
    await expect(page.getByText(/^Keine Verbindung/)).toBeVisible();
    await goOnline(page);
    await pressButton(page, 'Erneut versuchen');
    await expect(page.getByText('Eingang spätestens am 25. Januar')).toBeVisible();

    await goOffline(page);
    await pressButton(page, 'PDF drucken oder teilen');
    await expect(page.getByText(/^Keine Verbindung/)).toBeVisible();
    await goOnline(page);
    const text = await downloadPdfText(page, () => pressButton(page, 'Erneut versuchen'));
    expect(text).toContain('Widerspruch gegen Ihren Bescheid vom 21.12.2026');
  });

  test('an answer that only the server refuses reopens its step', async ({ page }) => {
    await pressButton(page, 'Zurück');
    await answerStep(page, /selbst zu erreichen/, () => fillFields(page, { 'Vor- und Nachname': 'Anna 🌷' }));
    await answerStep(page, /welchen Bescheid/, () =>
      fillFields(page, { 'Datum des Bescheids': '21.12.2026' }),
    );

    await expect(page.getByText(/„🌷“ lässt sich nicht drucken/)).toBeVisible();
    await expect(page.getByLabel('Vor- und Nachname')).toHaveValue('Anna 🌷');
  });
});

test('a claim starts with the recorded expenses', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openLetters(page);
  await pressButton(page, /^Entlastungsbetrag/);
  await pressButton(page, 'Brief beginnen');

  await expect(page.getByText(/^Alltagshilfe Sonnenschein/)).toHaveCount(2);
});

test('private insurance ends an objection and reaches the profile', async ({ page, api }) => {
  const account = await api.createAccount();
  await api.createProfile(account, { relation: 'self', careLevel: '2', birthDate: '1941-03-02' });
  await signIn(page, account);
  await openLetters(page);
  await pressButton(page, /^Widerspruch Wenn/);
  await pressButton(page, 'Brief beginnen');
  await answerStep(page, /mit vollem Namen/, () => fillFields(page, { 'Vor- und Nachname': 'Erika Muster' }));
  await answerStep(page, /^Wo wohnen/, () =>
    fillFields(page, { 'Straße und Hausnummer': 'Am Park 3', Postleitzahl: '04109', Ort: 'Leipzig' }),
  );
  await page.getByRole('radio', { name: /^Privat/ }).click();

  await pressButton(page, 'Diesen Brief verwerfen');
  await pressButton(page, 'Ja, sie stimmt');

  await expect(page.getByRole('button', { name: /^Gutachten anfordern/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Widerspruch/ })).toHaveCount(0);
});
