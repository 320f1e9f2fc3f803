import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { BookingCreate, BookingPublic, ProviderPage } from '@/services/api/generated/types.gen';

import { pressButton } from './controls';
import { getProviderRow, openProvidersTab } from './providers';
import type { TestAccount, TestApi } from './testApi';

/** The provider of the demo login. Its offers are paid in the app. */
const REUDNITZ = 'Nachbarschaftsdienst Reudnitz';
const HOUSEHOLD_HELP = 'Hilfe im Haushalt';

type Owner = { account: TestAccount; profileId: string };

export async function createOwner(api: TestApi): Promise<Owner> {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, { careLevel: '2', postcode: '04109' });
  return { account, profileId: profile.id };
}

export async function createBooking(
  api: TestApi,
  { account, profileId }: Owner,
  fields: Partial<BookingCreate> = {},
): Promise<BookingPublic> {
  const search = new URLSearchParams({ name: REUDNITZ, postcode: '04109' });
  const { items }: ProviderPage = await api.send(account, 'GET', `/providers?${search}`);
  return api.send(account, 'POST', '/bookings', {
    id: randomUUID(),
    profileId,
    offerId: items[0]?.offers[0]?.id,
    quantity: 2,
    slots: ['2027-01-18T09:00:00Z'],
    contactName: 'Anna Berger',
    contactPhone: '+491713920099',
    ...fields,
  });
}

function payBooking(api: TestApi, account: TestAccount, { id }: BookingPublic): Promise<void> {
  return api.send(account, 'POST', `/bookings/${id}/pay`, { paymentMethodToken: 'test_success' });
}

export async function openBookingForm(page: Page): Promise<void> {
  await openProvidersTab(page);
  await getProviderRow(page, REUDNITZ).click();
  await page.getByRole('button', { name: 'Anfragen' }).first().click();
}

export async function fillSlot(page: Page, position: number, date: string, time: string): Promise<void> {
  const slot = page.getByRole('group', { name: `${position}. Wunsch` });
  await slot.getByRole('textbox', { name: 'Datum' }).fill(date);
  await slot.getByRole('textbox', { name: 'Uhrzeit' }).fill(time);
}

/** Fills the open booking form up to the step that shows what the provider sees. */
export async function fillBookingForm(page: Page): Promise<void> {
  await pressButton(page, 'Weiter');
  await fillSlot(page, 1, '18.1.2027', '10');
  await pressButton(page, 'Weiter');
  await page.getByLabel('Telefonnummer').fill('0171 / 392 00 99');
  await pressButton(page, 'Weiter');
  await expect(page.getByRole('heading', { name: 'Das sieht der Anbieter' })).toBeVisible();
}

/** Fills and sends the open form of an offer that is not paid in the app. */
export async function sendBookingRequest(page: Page): Promise<void> {
  await fillBookingForm(page);
  await pressButton(page, 'Anfrage senden');
  await expect(page.getByText('Ihre Anfrage ist unterwegs')).toBeVisible();
}

export function openBookingFromHome(page: Page, name: RegExp = new RegExp(`^${HOUSEHOLD_HELP}`)) {
  return page.getByRole('button', { name }).click();
}

export async function payWithCard(page: Page, card: string): Promise<void> {
  await page.getByRole('radio', { name: `Testkarte: ${card}` }).click();
  await pressButton(page, 'Zahlungspflichtig bestellen');
}

/** Signs the demo provider in on `portal`, which shows the sign-in page. */
export async function signInProvider(portal: Page, api: TestApi): Promise<void> {
  const { email, password } = await api.getDemoAccount('provider');
  await portal.getByLabel('E-Mail-Adresse').fill(email);
  await portal.getByLabel('Passwort', { exact: true }).fill(password);
  await portal.keyboard.press('Enter');
  await expect(portal.getByRole('button', { name: 'Abmelden' })).toBeVisible();
}

/** Opens the provider's page of `booking` as the link in their mail does, signing in if needed. */
export async function openProviderPage(portal: Page, api: TestApi, apiUrl: string, booking: BookingPublic) {
  await portal.goto(`${apiUrl}/provider/bookings/${booking.id}`);
  if (portal.url().includes('/sign-in')) await signInProvider(portal, api);
}

export async function confirmRequest(portal: Page): Promise<void> {
  await portal.getByRole('radio').first().check();
  await pressButton(portal, 'Termin bestätigen');
  await expect(portal.getByRole('status')).toContainText('bestätigt');
}

/** Creates a booking, confirms it on `portal` and pays it. */
export async function createPaidBooking(
  portal: Page,
  api: TestApi,
  apiUrl: string,
  owner: Owner,
  fields: Partial<BookingCreate> = {},
): Promise<void> {
  const booking = await createBooking(api, owner, fields);
  await openProviderPage(portal, api, apiUrl, booking);
  await confirmRequest(portal);
  await payBooking(api, owner.account, booking);
}

export async function declineRequest(portal: Page, reason: string): Promise<void> {
  await portal.getByText('Anfrage ablehnen').click();
  await portal.getByLabel('Begründung').fill(reason);
  await pressButton(portal, 'Endgültig ablehnen');
  await expect(portal.getByRole('status')).toContainText('abgelehnt');
}
