import type { Page } from '@playwright/test';

const API_PATTERN = '**/api/**';

/**
 * Takes the device offline. Unlike `context.setOffline`, this still lets `page.reload()` restart the app,
 * as an installed app can.
 */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  await setOnlineState(page, false);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(API_PATTERN);
  await setOnlineState(page, true);
}

function overrideOnlineState(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

async function setOnlineState(page: Page, isOnline: boolean): Promise<void> {
  await page.addInitScript(overrideOnlineState, isOnline);
  await page.evaluate(overrideOnlineState, isOnline);
}
