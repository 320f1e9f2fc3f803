import type { Page } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import { openTab, pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { signIn } from '../e2e/support/signIn';

// Every request except those for signing in, the user and the list of profiles.
const CONTENT_PATTERN = /\/api\/(?!auth\/|me$|profiles$)/;
const TAB_PATHS = {
  '01-home': [],
  '02-guidance': ['Ratgeber'],
  '03-benefits': ['Ansprüche'],
  '04-care-level': ['Ansprüche', 'Pflegegrad'],
  '05-letters': ['Ansprüche', 'Briefe'],
  '06-providers': ['Anbieter'],
  '07-logbook': ['Tagebuch'],
};

async function captureSkeleton(page: Page, name: string): Promise<void> {
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => page.route(CONTENT_PATTERN, () => {}));

// Each tab starts the app anew, because a pending request fails after 15 seconds.
for (const [name, tabs] of Object.entries(TAB_PATHS)) {
  test(name, async ({ page, api }) => {
    await signIn(page, await api.getDemoAccount());
    for (const tab of tabs) await openTab(page, tab);
    await captureSkeleton(page, name);
  });
}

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
