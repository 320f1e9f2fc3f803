import { act, fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { savePrivacySettings } from '@/redux/privacySettingsSlice';
import { createUser } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { ProtectionSection } from './ProtectionSection';

const CONTENT = <Text>Diagnose</Text>;

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  createFakeApi({ 'GET /profiles': { body: [] }, 'GET /me': { body: createUser() } });
});

afterEach(() => jest.restoreAllMocks());

async function relaunchWith(settings, authenticationResult = 'success') {
  const { scope, unmount } = await renderWithProviders(CONTENT, { adapters });
  unmount();
  await scope.store.dispatch(savePrivacySettings(settings));
  adapters.appLock.authenticate.mockResolvedValue(authenticationResult);
  return renderWithProviders(CONTENT, { adapters });
}

async function returnFromBackground(elapsedMs) {
  adapters.appLock.authenticate.mockResolvedValue('failed');
  act(() => adapters.appState.setStatus('background'));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs);
  await act(async () => adapters.appState.setStatus('active'));
}

const isContentVisible = () => screen.queryByText('Diagnose') !== null;
const pressSwitch = (name) => act(async () => fireEvent.press(screen.getByRole('switch', { name })));

describe('with the lock on', () => {
  test.each([
    ['success', true],
    ['failed', false],
    ['unavailable', true],
  ])('the result %s at launch makes the content visible: %s', async (result, expected) => {
    await relaunchWith({ isAppLockEnabled: true }, result);

    expect(isContentVisible()).toBe(expected);
  });

  test.each([
    [50_000, true],
    [60_000, false],
    [-5_000, false],
  ])('returning after %i ms leaves the content visible: %s', async (elapsedMs, expected) => {
    await relaunchWith({ isAppLockEnabled: true });

    await returnFromBackground(elapsedMs);

    expect(isContentVisible()).toBe(expected);
  });

  test('the content and the preview are covered in the background', async () => {
    await relaunchWith({ isAppLockEnabled: true });

    act(() => adapters.appState.setStatus('background'));

    expect(isContentVisible()).toBe(false);
    expect(adapters.appLock.setPreviewHidden).toHaveBeenLastCalledWith(true);
  });
});

test.each(['failed', 'unavailable'])('the lock stays off when the prompt ends with %s', async (result) => {
  adapters.appLock.authenticate.mockResolvedValue(result);
  await renderWithProviders(<ProtectionSection />, { adapters });

  await pressSwitch(/App-Sperre/);

  expect(screen.getByRole('switch', { name: /App-Sperre/ })).not.toBeChecked();
});

describe('crash reports', () => {
  test('are off until the user switches them on', async () => {
    await renderWithProviders(<ProtectionSection />, { adapters });

    await pressSwitch(/Absturzberichte/);

    expect(adapters.crashReporter.setEnabled.mock.calls).toEqual([[false], [true]]);
  });

  test('stay on at the next launch', async () => {
    await relaunchWith({ isCrashReportingEnabled: true });

    expect(adapters.crashReporter.setEnabled).toHaveBeenLastCalledWith(true);
  });
});
