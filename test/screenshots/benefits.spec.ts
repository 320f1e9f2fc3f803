import { captureScreen } from './support/captureScreen';
import { openBenefits, openNewProfileBenefits } from '../e2e/support/benefits';
import { fillFields, pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';

async function captureSubscreen(page, buttonName, name) {
  await pressButton(page, buttonName);
  await page.getByRole('button', { name: 'Zurück' }).waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Zurück');
}

test('the benefits of the demo family', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openBenefits(page);
  await page.getByText('273 € übrig').waitFor();
  await captureScreen(page, '01-overview');
  await captureSubscreen(page, /^Entlastungsbetrag/, '02-relief-amount');
  await captureSubscreen(page, /^Pflegegeld Bewilligt/, '03-allowance');
  await captureSubscreen(page, /^Neu seit 2027/, '04-changes');
  await captureSubscreen(page, /^Pflegegrade vergleichen/, '05-another-level');
  await pressButton(page, /^Gilt hier nicht/);
  await captureSubscreen(page, /^Handschuhe/, '06-ineligible');
  await pressButton(page, 'Kombinieren');
  await fillFields(page, { 'Pflegedienst im Monat': '320', 'Hilfe im Alltag im Monat': '120' });
  await captureScreen(page, '07-combination');
});

test('budgets and expenses', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '3' }, [
    { amountCents: 9600, isClaimed: true },
    {
      benefitCode: 'substitute_care',
      providerName: 'Frau Berg',
      substituteKind: 'other_private',
      serviceDate: '2025-08-04',
      amountCents: 24000,
    },
    { benefitCode: 'day_night_care', providerName: 'Tagespflege am Auwald', amountCents: 62400 },
    {
      benefitCode: 'substitute_care',
      providerName: 'Maria Muster',
      substituteKind: 'close_relative',
      amountCents: 140000,
    },
  ]);
  await captureSubscreen(page, /^Vertretung zu Hause/, '08-substitute-care');
  await pressButton(page, /^Budgets und Ausgaben/);
  await captureScreen(page, '09-budgets');
  await pressButton(page, /^Maria Muster/);
  await captureScreen(page, '10-edit-expense');
  await pressButton(page, 'Schließen');
  await pressButton(page, 'Ausgabe eintragen');
  await pressButton(page, 'Speichern');
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, '11-new-expense-refused');
  await pressButton(page, /^Entlastungsbetrag Für Haushalt/);
  await captureScreen(page, '11-new-expense-budgets');
});

test('level 1 with missing facts, and no expenses', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '1' });
  await captureScreen(page, '12-missing-fact');
  await pressButton(page, 'Datum eintragen');
  await fillFields(page, { 'Pflegegrad seit': '01.05.2025' });
  await captureScreen(page, '13-missing-fact-sheet');
  await pressButton(page, 'Speichern');
  await captureSubscreen(page, /^Budgets und Ausgaben/, '14-no-expenses');
});

test('a care home with Beihilfe, offline', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '4', livingSituation: 'facility', hasBeihilfe: true });
  await goOffline(page);
  await captureScreen(page, '15-care-home-offline');
});

test('no care level', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: 'none' });
  await captureScreen(page, '16-not-assessed');
});

test('a viewer', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount('viewer'));
  await openBenefits(page);
  await captureScreen(page, '17-viewer');
  await captureSubscreen(page, /^Hausnotruf/, '18-viewer-benefit');
});

test('a guest, and benefits that fail to load', async ({ page }) => {
  await page.route('**/benefits', (route) => route.abort());
  await page.goto('/benefits/care_allowance');
  await page.getByText('Das ließ sich nicht laden').waitFor();
  await captureScreen(page, '19-load-failed');
  await page.unroute('**/benefits');
  await page.getByRole('button', { name: 'Erneut versuchen' }).first().click();
  await page.getByText('Beträge im Monat').waitFor();
  await captureScreen(page, '20-guest');
});

test('a part month and a care service lower the allowance', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '2', careLevelStartDate: '2026-12-21' }, [
    { benefitCode: 'home_care_in_kind', providerName: 'Pflegedienst Lindenau', amountCents: 32000 },
  ]);
  await captureSubscreen(page, /^Pflegegeld Diesen Monat/, '21-reduced-allowance');
  await captureSubscreen(page, /^Tagespflege/, '22-unused-day-care');
});

test('level 1 granted in 2027', async ({ page, api }) => {
  await openNewProfileBenefits(page, api, { careLevel: '1', careLevelStartDate: '2027-01-04' });
  await captureScreen(page, '23-no-relief-amount');
  await captureSubscreen(page, /^Handschuhe/, '24-birth-date-missing');
});

test('expenses that are still loading', async ({ page, api }) => {
  await page.route('**/expenses*', () => {});
  await openNewProfileBenefits(page, api, { careLevel: '2' });
  await captureSubscreen(page, /^Budgets und Ausgaben/, '25-budgets-loading');
});
