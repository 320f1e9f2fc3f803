import type { Page } from '@playwright/test';

import {
  confirmRequest,
  createBooking,
  createOwner,
  createPaidBooking,
  declineRequest,
  fillBookingForm,
  fillSlot,
  openBookingForm,
  openBookingFromHome,
  openProviderPage,
  payWithCard,
  signInProvider,
} from './support/bookings';
import { openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { signIn } from './support/signIn';

async function continueToSteps(page: Page, stepNumbers: number[]): Promise<void> {
  for (const stepNumber of stepNumbers) {
    await pressButton(page, 'Weiter');
    await expect(page.getByText(`Schritt ${stepNumber} von 5`)).toBeVisible();
  }
}

test('acceptance 8: a paid offer awaits payment once the provider confirms, and a test card confirms it', async ({
  page,
  api,
  servers,
  openDevice,
}) => {
  const { account } = await createOwner(api);
  await signIn(page, account);
  await openBookingForm(page);
  await fillBookingForm(page);
  await pressButton(page, 'Weiter');
  await expect(page.getByText('Jetzt zahlen Sie noch nichts')).toBeVisible();
  await pressButton(page, 'Anfrage senden');
  await pressButton(page, 'Buchung ansehen');
  const [{ number }] = (await api.send(account, 'GET', '/bookings')).items;

  const portal = await openDevice();
  await portal.goto(`${servers.apiUrl}/provider`);
  await signInProvider(portal, api);
  await portal.getByRole('link', { name: number }).click();
  await portal.getByLabel('Gesamtpreis in Euro').fill('36,50');
  await confirmRequest(portal);

  await expect(page.getByText('Zahlung offen').filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Zur Bezahlung');
  await expect(page.getByText('Gesamtpreis: 36,50 €')).toBeVisible();
  await payWithCard(page, 'wird abgelehnt');
  await expect(page.getByText('Die Zahlung wurde abgelehnt')).toBeVisible();
  await payWithCard(page, 'Zahlung gelingt');
  await expect(page.getByText('Ihr Termin steht fest')).toBeVisible();
  await pressButton(page, 'Buchung ansehen');
  await expect(page.getByText('Bestätigt', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('acceptance 9: 24 hours before a confirmed booking, cancelling is disabled with an explanation', async ({
  page,
  api,
  servers,
}) => {
  const owner = await createOwner(api);
  await createPaidBooking(page, api, servers.apiUrl, owner, { slots: ['2027-01-11T09:00:00Z'] });

  await signIn(page, owner.account);
  await openBookingFromHome(page);

  await expect(page.getByRole('button', { name: 'Buchung stornieren' })).toBeDisabled();
  await expect(page.getByText('Stornieren geht nur bis 48 Stunden vor dem Termin')).toBeVisible();
});

test('cancelling a paid booking shows its refund', async ({ page, api, servers }) => {
  const owner = await createOwner(api);
  await createPaidBooking(page, api, servers.apiUrl, owner);
  await signIn(page, owner.account);
  await openBookingFromHome(page);

  await pressButton(page, 'Buchung stornieren');
  await pressButton(page, 'Ja, stornieren');

  await expect(page.getByText('€ erstattet')).toBeVisible();
});

test('a declined request shows the reason, also offline after a restart', async ({ page, api, servers }) => {
  const owner = await createOwner(api);
  await openProviderPage(page, api, servers.apiUrl, await createBooking(api, owner));
  await declineRequest(page, 'Im Januar sind wir ausgebucht.');
  const closedList = page.waitForResponse(/bookings\?group=closed/);
  await signIn(page, owner.account);
  await closedList;
  await openTab(page, 'Anbieter');

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Anbieter');
  await pressButton(page, 'Buchungen');
  await openTab(page, 'Vergangen');
  await page.getByRole('button', { name: /Abgelehnt/ }).click();

  await expect(page.getByText('Im Januar sind wir ausgebucht.')).toBeVisible();
});

test('a past slot and a foreign number are refused beside their fields', async ({ page, api }) => {
  await signIn(page, (await createOwner(api)).account);
  await openBookingForm(page);
  await pressButton(page, 'Weiter');

  await fillSlot(page, 1, '9.1.2027', '10');
  await pressButton(page, 'Weiter');
  await expect(page.getByRole('group', { name: '1. Wunsch' })).toContainText('in der Vergangenheit');

  await fillSlot(page, 1, '19.1.2027', '10');
  await pressButton(page, 'Weiter');
  await page.getByLabel('Telefonnummer').fill('+43 1 1234567');
  await pressButton(page, 'Weiter');
  await expect(page.getByRole('alert')).toContainText('eine deutsche Telefonnummer');
});

test('offline, sending fails with a retry, and the draft survives a restart', async ({ page, api }) => {
  const { account } = await createOwner(api);
  await signIn(page, account);
  await openBookingForm(page);
  await fillBookingForm(page);
  await page.reload();
  await openBookingForm(page);
  await continueToSteps(page, [2, 3, 4, 5]);

  await goOffline(page);
  await pressButton(page, 'Anfrage senden');
  await expect(page.getByText('Keine Verbindung')).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'Erneut versuchen');

  await expect(page.getByText('Ihre Anfrage ist unterwegs')).toBeVisible();
  expect((await api.send(account, 'GET', '/bookings')).items).toHaveLength(1);
});

test('a slot that the server refuses returns the form to its step', async ({ page, api }) => {
  await signIn(page, (await createOwner(api)).account);
  await openBookingForm(page);
  await pressButton(page, 'Weiter');
  // On a phone whose clock is behind, a past slot passes the form's own check.
  await page.clock.setSystemTime('2027-01-08T09:00:00Z');
  await fillSlot(page, 1, '9.1.2027', '10');
  await pressButton(page, 'Weiter');
  await page.getByLabel('Telefonnummer').fill('0171 3920099');
  await continueToSteps(page, [4, 5]);

  await pressButton(page, 'Anfrage senden');

  await expect(page.getByRole('group', { name: '1. Wunsch' })).toContainText('in der Vergangenheit');
});
