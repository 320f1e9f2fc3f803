import type { Page } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import { openTab, pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { signIn } from '../e2e/support/signIn';

// Every request except those for signing in, the user and the list of profiles.
const CONTENT_PATTERN = /\/api\/(?!auth\/|me$|profiles$)/;
const TABS = {
  Ratgeber: '02-guidance',
  Ansprüche: '03-entitlements',
  Leistungen: '04-benefits',
  Briefe: '05-letters',
  Anbieter: '06-providers',
  Tagebuch: '07-logbook',
};

async function captureSkeleton(page: Page, name: string): Promise<void> {
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => page.route(CONTENT_PATTERN, () => {}));

test('the tabs while they load', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await captureSkeleton(page, '01-home');
  for (const [tab, name] of Object.entries(TABS)) {
    await openTab(page, tab);
    await captureSkeleton(page, name);
  }
});

test('the circle and the bookings while they load', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await pressButton(page, 'Pflegekreis');
  await captureSkeleton(page, '08-circle');
  await page.goto('/bookings');
  await captureSkeleton(page, '09-bookings');
});

test('a benefit and an article while they load', async ({ page }) => {
  await page.goto('/benefits/care_allowance');
  await captureSkeleton(page, '10-benefit');
  await page.goto('/articles/objecting');
  await captureSkeleton(page, '11-article');
});
