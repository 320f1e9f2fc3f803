import { openBenefits, openNewProfileBenefits } from './support/benefits';
import { fillFields, openTab, pressButton } from './support/controls';
import { getPendingReminders, pickDateTime } from './support/device';
import { downloadPdfText } from './support/downloads';
import { expect, test } from './support/fixtures';
import { answerDetails, answerStep, markLetterSent } from './support/letters';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';

const getRow = (page, name) => page.getByRole('button', { name });

test('acceptance 7: level 1 instead of 3 leaves only the benefits of level 1', async ({ page, api }) => {
  const { account, profile } = await openNewProfileBenefits(page, api, { careLevel: '3' });
  await expect(getRow(page, /^Pflegegeld Kommt/)).toContainText('599 €');
  const benefits = await api.send(account, 'GET', '/benefits');

  await openTab(page, 'Start');
  await pressButton(page, 'Einstellungen');
  await pressButton(page, /^Pflegeprofile/);
  await pressButton(page, new RegExp(`^${profile.displayName}`));
  await page.getByRole('radio', { name: 'Pflegegrad 1' }).click();
  await pressButton(page, 'Speichern');
  await expect(page.getByRole('radio', { name: 'Pflegegrad 1' })).toBeHidden();
  await page.goto('/');
  await openBenefits(page);
  for (const group of [/^Steuer, Beruf/, /^Besondere Wohnformen/, /^Gilt hier nicht/])
    await pressButton(page, group);

  const listedBenefits = benefits.filter(
    ({ validTo, section }) => validTo !== '2027-01-01' && section !== 'featured',
  );
  for (const { name, careLevelMin } of listedBenefits) {
    await expect(page.getByText(name.de, { exact: true }), name.de).toHaveCount(careLevelMin <= 1 ? 1 : 0);
  }
});

test('an expense becomes a reimbursement PDF and is marked as claimed', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '2' });
  await pressButton(page, /^Ausgabe eintragen/);
  await fillFields(page, {
    'Wer hat geholfen?': 'Alltagshilfe Müller',
    'Betrag in Euro': '1e3',
    'Tag der Hilfe': '7.1.2027',
  });
  await pressButton(page, 'Speichern');
  await expect(page.getByRole('alert')).toContainText('Bitte geben Sie einen Betrag in Euro an');
  await fillFields(page, { 'Betrag in Euro': '120,5 €' });
  await pressButton(page, 'Speichern');
  await expect(page.getByText('272,50 € übrig')).toBeVisible();

  await pressButton(page, 'Erstattung beantragen');
  await pressButton(page, 'Brief beginnen');
  await answerDetails(page);
  await answerStep(page, 'Welche Rechnungen reichen Sie ein?');
  await answerStep(page, /Betrag nicht reicht/, () => page.getByRole('radio', { name: 'Nein' }).click());
  await answerStep(page, /Auf welches Konto/, () => fillFields(page, { IBAN: 'DE79000000001234567890' }));
  const text = await downloadPdfText(page, () => pressButton(page, 'PDF drucken oder teilen'));
  expect(text).toMatch(/07\.01\.2027, Alltagshilfe Müller, Unterstützung im Alltag: 120,50\s€/);

  await markLetterSent(page);
  await pressButton(page, 'Zurück');
  await pressButton(page, /^Budgets und Ausgaben/);
  await expect(getRow(page, /^Alltagshilfe Müller/)).toContainText('Eingereicht');
  await expect(getRow(page, 'Erstattung beantragen')).toHaveCount(0);
});

test('overspending shows as the own share until the expense is deleted', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '2' }, [{ amountCents: 45000 }]);
  await pressButton(page, /^Budgets und Ausgaben/);
  await expect(getRow(page, /^Alltagshilfe/)).toContainText('Ihr Anteil: 57 €');

  await pressButton(page, /^Alltagshilfe/);
  await pressButton(page, 'Ausgabe löschen');
  await page.getByRole('button', { name: 'Löschen', exact: true }).click();

  await expect(getRow(page, /^Entlastungsbetrag/)).toContainText('393 € übrig');
});

test('an amount that an editor changes in the database appears in the app', async ({
  page,
  api,
  apiRequest,
}) => {
  await openNewProfileBenefits(page, api, { careLevel: '5' });
  await expect(getRow(page, /^Tagespflege/)).toContainText('bis 2.085 €');

  try {
    await apiRequest.put('/dev/benefit-rates/day_night_care/5?amount_cents=212300');
    await page.reload();
    await openBenefits(page);

    await expect(getRow(page, /^Tagespflege/)).toContainText('bis 2.123 €');
  } finally {
    await apiRequest.put('/dev/benefit-rates/day_night_care/5?amount_cents=208500');
  }
});

test('a status and a reminder are kept, and stay readable offline', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '2' });
  await pressButton(page, /^Tagespflege/);
  await page.getByRole('radio', { name: 'Beantragt' }).click();
  await expect(page.getByRole('radio', { name: 'Beantragt' })).toBeChecked();
  await pressButton(page, 'Daran erinnern');
  await pickDateTime(page, '2027-02-03');
  await pressButton(page, 'Erinnerungen erlauben');
  await expect.poll(async () => JSON.stringify(await getPendingReminders(page))).toContain('2027-02-03');
  await pressButton(page, 'Zurück');

  await goOffline(page);
  await page.reload();
  await openBenefits(page);

  await expect(getRow(page, /^Tagespflege/)).toContainText('Beantragt');
  await expect(page.getByText('393 € übrig')).toBeVisible();
});

test('a status set offline syncs after reconnecting', async ({ page, api }) => {
  const { account, profile } = await openNewProfileBenefits(page, api, { careLevel: '2' });
  await pressButton(page, /^Tagespflege/);
  await goOffline(page);
  await page.getByRole('radio', { name: 'Beantragt' }).click();
  await expect(page.getByRole('radio', { name: 'Beantragt' })).toBeChecked();

  await goOnline(page);

  await expect
    .poll(() => api.send(account, 'GET', `/profiles/${profile.id}/benefit-tracking`))
    .toMatchObject([{ status: 'applied' }]);
});

test('level 1 is asked since when it holds, and then gets the relief amount', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '1' });

  await pressButton(page, 'Datum eintragen');
  await fillFields(page, { 'Pflegegrad seit': '1.5.2025' });
  await pressButton(page, 'Speichern');

  await expect(page.getByText('393 € übrig')).toBeVisible();
});

test('the calculator takes the cost of a care service typed or from the slider', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openBenefits(page);
  await pressButton(page, 'Kombinieren');

  await fillFields(page, { 'Pflegedienst im Monat': '320' });

  await expect(page.getByText('207,51 €').first()).toBeVisible();

  await page.getByRole('slider', { name: /^Pflegedienst/ }).click({ position: { x: 260, y: 24 } });

  await expect(page.getByRole('textbox', { name: 'Pflegedienst im Monat' })).toHaveValue(/^[56]\d\d$/);
});

test('a member sees the amounts and no expenses', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount('viewer'));
  await openBenefits(page);

  await expect(getRow(page, /^Entlastungsbetrag/)).toContainText('bis 393 €');
  await expect(getRow(page, /Ausgabe/)).toHaveCount(0);
});

test('money that is about to lapse is the next step on Home', async ({ page, api, clock }) => {
  await clock.setNow('2027-03-25T09:00:00Z');
  await openNewProfileBenefits(page, api, { careLevel: '2' }, [{ amountCents: 12000, isClaimed: true }]);

  await openTab(page, 'Start');

  await expect(page.getByText('Entlastungsbetrag: 273 € verfallen nach dem 31. März')).toBeVisible();
});

test('the relief amount leads to household help', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openBenefits(page);

  await pressButton(page, 'Haushaltshilfe finden');

  await expect(page.getByRole('tab', { name: 'Anbieter' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByLabel('Haushaltshilfe', { exact: true })).toBeChecked();
});
