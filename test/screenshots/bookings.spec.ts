import type { Page } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import {
  confirmRequest,
  createBooking,
  createOwner,
  createPaidBooking,
  declineRequest,
  fillSlot,
  openBookingForm,
  openBookingFromHome,
  openProviderPage,
  payWithCard,
} from '../e2e/support/bookings';
import { openTab, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openProvidersTab } from '../e2e/support/providers';
import { signIn } from '../e2e/support/signIn';

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('the booking form', async ({ page, api }) => {
  await signIn(page, (await createOwner(api)).account);
  await openProvidersTab(page);
  await pressButton(page, 'Buchungen');
  await captureWithText(page, 'Keine aktuelle Buchung', 'list-empty');
  await pressButton(page, 'Anbieter finden');
  await openBookingForm(page);
  await pressButton(page, 'Anzahl der Stunden: mehr');
  await captureWithText(page, 'Was möchten Sie anfragen?', 'form-1-offer');
  await pressButton(page, 'Weiter');
  await fillSlot(page, 1, '18.01.2027', '10:00');
  await pressButton(page, 'Ausweichtermin angeben');
  await fillSlot(page, 2, '08.01.2027', '14:30');
  await pressButton(page, 'Weiter');
  await captureWithText(page, 'in der Vergangenheit', 'form-2-slots');
  await fillSlot(page, 2, '21.01.2027', '14:30');
  await pressButton(page, 'Weiter');
  await page.getByLabel('Ihr Name').fill('Anna Berger');
  await page.getByLabel('Telefonnummer').fill('0171 3920099');
  await page.getByLabel('Notiz').fill('Zweiter Stock, bitte zweimal klingeln.');
  await captureScreen(page, 'form-3-contact');
  await pressButton(page, 'Weiter');
  await captureWithText(page, 'Das sieht der Anbieter', 'form-4-review');
  await pressButton(page, 'Weiter');
  await captureWithText(page, 'Jetzt zahlen Sie noch nichts', 'form-5-payment');
  await pressButton(page, 'Anfrage senden');
  await captureWithText(page, 'Ihre Anfrage ist unterwegs', 'form-6-confirmation');
});

test('the list and a booking that awaits payment', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await pressButton(page, 'Alle Buchungen');
  await captureWithText(page, 'Für Sie reserviert', 'list');
  await page.getByRole('button', { name: /Zahlung offen/ }).click();
  await captureWithText(page, 'Verlauf', 'detail-awaiting-payment');
});

test('payment', async ({ page, api, servers }) => {
  const owner = await createOwner(api);
  await openProviderPage(page, api, servers.apiUrl, await createBooking(api, owner));
  await confirmRequest(page);
  await signIn(page, owner.account);
  await pressButton(page, 'Zur Bezahlung');
  await payWithCard(page, 'wird abgelehnt');
  await captureWithText(page, 'Die Zahlung wurde abgelehnt', 'payment-declined');
  await payWithCard(page, 'antwortet zu spät');
  await captureWithText(page, 'Wir prüfen Ihre Zahlung', 'payment-pending');
});

test('an imminent and a declined booking', async ({ page, api, servers }) => {
  const owner = await createOwner(api);
  await openProviderPage(page, api, servers.apiUrl, await createBooking(api, owner));
  await declineRequest(page, 'Im Januar sind wir leider ausgebucht. Ab Februar haben wir wieder Zeit.');
  await createPaidBooking(page, api, servers.apiUrl, owner, { slots: ['2027-01-11T09:00:00Z'] });

  await signIn(page, owner.account);
  await openBookingFromHome(page);
  await captureWithText(page, 'Stornieren geht nur', 'detail-imminent');
  await pressButton(page, 'Vertrag widerrufen');
  await captureWithText(page, 'Widerruf bestätigen', 'withdrawal');
  await pressButton(page, 'Widerruf bestätigen');
  await captureWithText(page, 'Ihr Widerruf liegt uns vor', 'detail-withdrawn');
  await pressButton(page, 'Zurück');
  await pressButton(page, 'Alle Buchungen');
  await openTab(page, 'Vergangen');
  await page.getByRole('button', { name: /Abgelehnt/ }).click();
  await captureWithText(page, 'Der Anbieter schreibt', 'detail-declined');
});

test('a paid booking and its cancellation', async ({ page, api, servers }) => {
  const owner = await createOwner(api);
  await createPaidBooking(page, api, servers.apiUrl, owner);

  await signIn(page, owner.account);
  await openBookingFromHome(page);
  await captureWithText(page, 'Die Pflegekasse kann das erstatten', 'detail-paid');
  await pressButton(page, 'Buchung stornieren');
  await pressButton(page, 'Ja, stornieren');
  await captureWithText(page, '€ erstattet', 'detail-refunded');
});
