import type { Page } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import {
  createBooking,
  createOwner,
  createPaidBooking,
  declineRequest,
  openProviderPage,
  signInProvider,
} from '../e2e/support/bookings';
import { createCircle, waitForInvitePath } from '../e2e/support/circle';
import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { createEmailAddress } from '../e2e/support/testApi';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const PAGE_TEXTS = {
  de: {
    invite: 'Ihr Einladungscode',
    wrongPassword: 'stimmt nicht',
    expired: 'nicht mehr',
    notFound: 'gibt es nicht',
  },
  en: {
    invite: 'Your invite code',
    wrongPassword: 'not correct',
    expired: 'no longer valid',
    notFound: 'does not exist',
  },
};

async function capturePage(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name, { isWebPage: true });
}

test("a provider's sign-in and password", async ({ page, api, mailbox, servers }) => {
  const { email } = await api.getDemoAccount('provider');
  await page.goto(`${servers.apiUrl}/provider`);
  await capturePage(page, 'Anmelden', 'provider-01-sign-in');
  await page.getByRole('link', { name: 'Passwort vergessen?' }).click();
  await page.getByLabel('E-Mail-Adresse').fill(email);
  await capturePage(page, 'Link senden', 'provider-02-reset');
  await pressButton(page, 'Link senden');
  await capturePage(page, 'ist der Link unterwegs', 'provider-03-reset-sent');
  await page.goto(servers.apiUrl + (await mailbox.waitForMatch(email, /\/provider\/password\/\S+/)));
  await page.getByLabel('Neues Passwort').fill('kurz');
  await pressButton(page, 'Speichern und anmelden');
  await capturePage(page, 'ist zu kurz', 'provider-04-password');
  await page.goto(`${servers.apiUrl}/provider/password/expired`);
  await capturePage(page, 'gilt nicht mehr', 'provider-05-expired-link');
});

test("a provider's bookings on a phone", async ({ page, api, servers }) => {
  await page.goto(`${servers.apiUrl}/provider`);
  await signInProvider(page, api);
  await capturePage(page, 'Neue Anfragen', 'provider-06-inbox');
  await page.getByRole('link', { name: /Fensterputz/ }).click();
  await page.getByRole('radio').first().check();
  await page.getByLabel('Gesamtpreis in Euro').fill('hundert');
  await pressButton(page, 'Termin bestätigen');
  await capturePage(page, 'einen Betrag in Euro', 'provider-07-request');
  await openProviderPage(page, api, servers.apiUrl, await createBooking(api, await createOwner(api)));
  await declineRequest(page, 'Im Januar sind wir leider ausgebucht.');
  await capturePage(page, 'Zum Schutz der Familie', 'provider-08-declined');
  await page.getByRole('link', { name: 'Archiv' }).click();
  await capturePage(page, 'Abgelehnt', 'provider-09-archive');
  await page.getByRole('link', { name: 'Freie Plätze' }).click();
  await page.getByRole('radio', { name: 'ab einem späteren Tag' }).check();
  await capturePage(page, 'Frei ab', 'provider-10-availability');
});

test("a provider's paid booking on a desktop", async ({ page, api, servers }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  const owner = await createOwner(api);
  await createPaidBooking(page, api, servers.apiUrl, owner);
  await page.reload();
  await page.getByText('Termin absagen').click();
  await capturePage(page, 'Die Familie erhält', 'provider-11-cancellation');
});

for (const language of ['de', 'en'] as const) {
  const texts = PAGE_TEXTS[language];
  test.describe(() => {
    test.use({ locale: language });

    test(`the pages for app users (${language})`, async ({ page, api, mailbox, servers }) => {
      const email = createEmailAddress();
      await (await createCircle(api)).sendInvite(email);
      await page.goto(servers.apiUrl + (await waitForInvitePath(mailbox, email)));
      await capturePage(page, texts.invite, `${language}-1-invite`);
      await page.goto(`${servers.apiUrl}/invite/unknown`);
      await captureScreen(page, `${language}-2-unknown-invite`, { isWebPage: true });

      const account = await api.createAccount({ language });
      await api.send(account, 'POST', '/me/export/mail');
      await page.goto(servers.apiUrl + (await mailbox.waitForMatch(account.email, /\/export\/\S+/)));
      await page.getByRole('textbox').fill('falsch');
      await page.keyboard.press('Enter');
      await capturePage(page, texts.wrongPassword, `${language}-3-export`);
      await page.goto(`${servers.apiUrl}/export/expired`);
      await capturePage(page, texts.expired, `${language}-4-expired-export`);
      await page.goto(`${servers.apiUrl}/unknown`);
      await capturePage(page, texts.notFound, `${language}-5-not-found`);
    });
  });
}
