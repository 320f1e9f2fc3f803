import type { APIRequestContext, Browser } from '@playwright/test';
import { add } from 'date-fns/add';

export type TestClock = ReturnType<typeof createTestClock>;

/** Reads and moves the server's clock together with the clock of every open device. */
export function createTestClock(request: APIRequestContext, browser: Browser) {
  let wasMoved = false;

  async function getNow(): Promise<Date> {
    const response = await request.get('/dev/clock');
    return new Date((await response.json()).now);
  }

  async function setNow(now: Date | string): Promise<void> {
    wasMoved = true;
    await request.put('/dev/clock', { data: { now: new Date(now).toISOString() } });
    await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(now)));
  }

  return {
    getNow,
    setNow,
    advance: async (duration: Parameters<typeof add>[1]) => setNow(add(await getNow(), duration)),
    wasMoved: () => wasMoved,
  };
}
