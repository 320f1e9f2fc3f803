import type { Page } from '@playwright/test';

/** Confirms `value` (`2027-01-25` or `09:30`) in the open date or time picker. */
export async function pickDateTime(page: Page, value: string) {
  const input = page.getByTestId('date-time-picker');
  await input.fill(value);
  await input.press('Enter');
  await input.waitFor({ state: 'detached' });
}

export function getPendingReminders(page: Page) {
  return page.evaluate(() => window.nahbeiPreview.pendingReminders);
}

export function tapNotification(page: Page, linkPath: string) {
  return page.evaluate((path) => window.nahbeiPreview.tapNotification(path), linkPath);
}
