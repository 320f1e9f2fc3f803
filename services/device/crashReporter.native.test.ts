import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

// The SDK starts an interval on import.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const BUILD = { dsn: 'https://key@localhost/1', release: 'nahbei@1.0.0' };
const MARKER = 'Blutdruck';
const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));
global.fetch = fetchMock;

function createEnabledReporter(build = BUILD) {
  const reporter = createCrashReporter(build);
  reporter.setEnabled(true);
  return reporter;
}

async function getSentBodies() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

function createErrorWithUserText() {
  const error = Object.assign(new TypeError(MARKER), { config: { data: MARKER } });
  error.stack = [
    `TypeError: ${MARKER}`,
    `    at ${MARKER} (${MARKER}.txt:1:1)`,
    '    at saveEntry (address at /data/app/index.android.bundle:1:4711)',
  ].join('\n');
  return error;
}

beforeEach(() => {
  fetchMock.mockClear();
  Sentry.getCurrentScope().setClient(undefined);
});

test('does not start the SDK before the opt-in', () => {
  createCrashReporter(BUILD).reportError(new Error());

  expect(Sentry.getClient()).toBeUndefined();
});

test('does not start the SDK without a DSN', () => {
  expect(createEnabledReporter({ release: BUILD.release }).isAvailable).toBe(false);
  expect(Sentry.getClient()).toBeUndefined();
});

test('sends the error type and the bundle position', async () => {
  createEnabledReporter().reportError(createErrorWithUserText());

  const [body] = await getSentBodies();
  expect(JSON.parse(body.split('\n')[2]).exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ function: 'saveEntry', lineno: 1 }] } },
  ]);
});

test('sends no user text from the message, the stack or the scope', async () => {
  const reporter = createEnabledReporter();
  Sentry.setUser({ username: MARKER });
  Sentry.setExtra('note', MARKER);
  Sentry.addBreadcrumb({ message: MARKER });

  reporter.reportError(createErrorWithUserText());

  expect(await getSentBodies()).toEqual([expect.not.stringContaining(MARKER)]);
});

test('drops what the global handlers capture after an opt-out', async () => {
  createEnabledReporter().setEnabled(false);

  Sentry.captureException(new Error());

  expect(await getSentBodies()).toEqual([]);
});

test('does not resend an event when Sentry is unreachable', async () => {
  fetchMock.mockRejectedValueOnce(new Error('offline'));
  const reporter = createEnabledReporter();
  reporter.reportError(new RangeError());
  await Sentry.flush();

  reporter.reportError(new TypeError());

  expect(await getSentBodies()).toEqual([
    expect.stringContaining('RangeError'),
    expect.stringContaining('TypeError'),
  ]);
});
