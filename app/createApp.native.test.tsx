import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createAccountManager } from '@/services/account/accountManager';
import { createProfile, createSignInResult } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { API_URL, createFakeApi } from '@/test/fakeApi';

import { createApp } from './createApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/services/api/liveConnection', () => ({ openLiveConnection: () => () => {} }));

// The query cache's timers would keep the process alive.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
notifyManager.setNotifyFunction((notify) => act(notify));

const HOME_TITLE = 'Guten Tag, Anna';
const HELP_TITLE = 'Notruf und Hilfe';
const SIGN_UP_LABEL = 'Konto anlegen';
const HELP_URL = 'nahbei://help';

/** Leaves every request pending, except for signing out. */
function createSilentApi() {
  const getAnswer = (route: string | symbol) =>
    route === 'POST /auth/logout' ? { status: 204 } : () => new Promise(() => {});
  createFakeApi(new Proxy({}, { get: (_routes, route) => getAnswer(route) }));
}

beforeAll(() => {
  // Hermes lacks these.
  Object.assign(Intl, { PluralRules: undefined, RelativeTimeFormat: undefined, ListFormat: undefined });
});

beforeEach(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  createSilentApi();
});

async function createSignedInAdapters() {
  const adapters = createFakeAdapters();
  createFakeApi({ 'GET /profiles': { body: [createProfile()] } });
  const accountManager = createAccountManager({ adapters, apiUrl: API_URL });
  await accountManager.restore();
  await accountManager.signIn(createSignInResult());
  createSilentApi();
  return adapters;
}

async function launchApp(adapters = createFakeAdapters()) {
  const App = createApp({ adapters, apiUrl: API_URL });
  render(<App />);
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function openUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
}

test('a first launch shows Welcome', async () => {
  await launchApp();

  expect(await screen.findByRole('button', { name: SIGN_UP_LABEL })).toBeOnTheScreen();
});

test('a warm start shows Home from the cache while no request is answered', async () => {
  await launchApp(await createSignedInAdapters());

  expect(await screen.findByRole('heading', { name: HOME_TITLE })).toBeOnTheScreen();
});

test('a link from a cold start opens its screen above Home', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(HELP_URL);
  await launchApp(await createSignedInAdapters());
  await screen.findByRole('heading', { name: HELP_TITLE });

  await pressButton('Zurück');

  expect(await screen.findByRole('heading', { name: HOME_TITLE })).toBeOnTheScreen();
});

test('signing out does not open the launch link again', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(HELP_URL);
  await launchApp(await createSignedInAdapters());
  await pressButton('Zurück');
  await pressButton('Einstellungen');
  await pressButton('Abmelden');
  await screen.findByRole('button', { name: 'Schließen' });

  await pressButton('Abmelden');

  expect(await screen.findByRole('button', { name: SIGN_UP_LABEL })).toBeOnTheScreen();
});

test('a notification tap from a cold start navigates', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(HELP_URL);
  const adapters = await createSignedInAdapters();
  adapters.notifications.addTapListener = (listener) => {
    listener('/reminders/expired');
    return () => {};
  };

  await launchApp(adapters);

  expect(await screen.findByRole('heading', { name: HOME_TITLE })).toBeOnTheScreen();
});

test.each([
  ['a sheet', /^Sprache/],
  ['a confirmation', 'Abmelden'],
])('%s does not cover the screen that a link opens', async (_title, buttonName) => {
  await launchApp(await createSignedInAdapters());
  await pressButton('Einstellungen');
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Schließen' });

  openUrl(HELP_URL);

  expect(await screen.findByRole('heading', { name: HELP_TITLE })).toBeOnTheScreen();
});
