import {
  type APIRequestContext,
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { createTestClock, type TestClock } from './clock';
import { createMailbox, type Mailbox } from './mailbox';
import { createTestApi, type TestApi } from './testApi';
import { startTestServers, type TestServers } from './testServers';

const SERVER_TIMEOUT_MS = 200_000;

interface TestFixtures {
  apiRequest: APIRequestContext;
  api: TestApi;
  mailbox: Mailbox;
  clock: TestClock;
  prepareDevice: (context: BrowserContext) => Promise<void>;
  /** Opens another phone, with storage of its own. */
  openDevice: () => Promise<Page>;
}

export const test = base.extend<TestFixtures, { servers: TestServers }>({
  // Each worker has its own API and database and runs one test at a time, so a test may move the clock.
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const servers = await startTestServers();
      await provide(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  baseURL: ({ servers }, provide) => provide(servers.previewUrl),

  async apiRequest({ playwright, servers }, provide, testInfo) {
    const logOffset = servers.getApiLog().length;
    const request = await playwright.request.newContext({ baseURL: servers.apiUrl, failOnStatusCode: true });
    await provide(request);
    await request.dispose();
    const log = servers.getApiLog().slice(logOffset);
    if (log && testInfo.status !== testInfo.expectedStatus) {
      console.error(`API log of "${testInfo.title}":\n${log}`);
    }
  },

  api: ({ apiRequest, mailbox }, provide) => provide(createTestApi(apiRequest, mailbox)),

  mailbox: ({ apiRequest }, provide) => provide(createMailbox(apiRequest)),

  clock: [
    async ({ apiRequest, browser, servers }, provide) => {
      const clock = createTestClock(apiRequest, browser);
      await provide(clock);
      // Scheduled tasks ran at the moved time and may have changed the demo data.
      if (clock.wasMoved()) {
        await servers.restartApi();
      }
    },
    { timeout: SERVER_TIMEOUT_MS },
  ],

  async prepareDevice({ clock }, provide) {
    const pageErrors: string[] = [];
    await provide(async (context) => {
      context.on('weberror', (webError) =>
        pageErrors.push(webError.error().stack || webError.error().message),
      );
      // The test clock catches an error thrown in a timer and logs it from its own script, which has no URL.
      context.on('console', (message) => {
        if (message.type() === 'error' && !message.location().url) {
          pageErrors.push(message.text());
        }
      });
      await context.clock.install({ time: await clock.getNow() });
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  async context({ prepareDevice, context }, provide) {
    await prepareDevice(context);
    await provide(context);
  },

  async openDevice({ browser, prepareDevice }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareDevice(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
