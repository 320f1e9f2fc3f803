import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';
import * as ScreenCapture from 'expo-screen-capture';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';

import { createNativeAdapters } from './nativeAdapters';
import { NativePinMap } from './NativePinMap';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('expo-web-browser');
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MapView extends Component {
    animateToRegion() {}
    render = () => <View testID="map" {...this.props} />;
  }
  return { __esModule: true, default: MapView, Marker: (props) => <View testID={props.title} {...props} /> };
});

const adapters = createNativeAdapters();
const PROMPT = { message: 'Nahbei entsperren', cancelLabel: 'Abbrechen' };

afterEach(() => jest.useRealTimers());

describe('map', () => {
  const pins = [
    { id: 'north', title: 'Pflegedienst Nord', latitude: 52, longitude: 12 },
    { id: 'south', title: 'Pflegedienst Süd', latitude: 50, longitude: 13 },
  ];

  test.each([true, false])(
    'needs a Google key on Android only (hasGoogleMapsKey: %s)',
    (hasGoogleMapsKey) => {
      Constants.expoConfig.extra = { hasGoogleMapsKey };

      expect(createNativeAdapters().PinMap).toBe(
        Platform.OS === 'ios' || hasGoogleMapsKey ? NativePinMap : null,
      );
    },
  );

  test('frames all pins', () => {
    render(<NativePinMap pins={pins} onPinPress={jest.fn()} />);

    expect(screen.getByTestId('map').props.initialRegion).toEqual({
      latitude: 51,
      longitude: 12.5,
      latitudeDelta: 3,
      longitudeDelta: 1.5,
    });
  });

  test('reports the pressed pin', () => {
    const onPinPress = jest.fn();
    render(<NativePinMap pins={pins} onPinPress={onPinPress} />);

    fireEvent.press(screen.getByTestId('Pflegedienst Süd'));

    expect(onPinPress).toHaveBeenCalledWith('south');
  });
});

describe('location', () => {
  beforeEach(() => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

  test('returns the coordinates only', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51, longitude: 12, speed: 1 } });

    expect(await adapters.location.requestPosition()).toEqual({
      status: 'granted',
      coordinates: { latitude: 51, longitude: 12 },
    });
  });

  test('reports a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await adapters.location.requestPosition()).toEqual({ status: 'denied' });
  });

  test('times out when no position arrives', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = adapters.location.requestPosition();
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('app lock', () => {
  test.each([
    ['success', 'SECRET', { success: true }],
    ['failed', 'BIOMETRIC_STRONG', { success: false, error: 'not_available' }],
    ['unavailable', 'NONE', { success: false, error: 'passcode_not_set' }],
  ])('reports %s at security level %s', async (expectedResult, level, nativeResult) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel[level]);
    LocalAuthentication.authenticateAsync.mockResolvedValue(nativeResult);

    expect(await adapters.appLock.authenticate(PROMPT)).toBe(expectedResult);
  });

  test("hides the preview with the platform's mechanism", async () => {
    await adapters.appLock.setPreviewHidden(true);

    expect(
      Platform.select({
        ios: ScreenCapture.enableAppSwitcherProtectionAsync,
        android: ScreenCapture.preventScreenCaptureAsync,
      }),
    ).toHaveBeenCalled();
  });

  test('resets the protection first on Android, so that a recreated activity gets it too', async () => {
    ScreenCapture.allowScreenCaptureAsync.mockClear();

    await adapters.appLock.setPreviewHidden(true);

    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('network', () => {
  test('runs no reachability request', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('is offline only when known to be disconnected', () => {
    const listener = jest.fn();
    adapters.network.addListener(listener);

    [true, null, false].forEach((isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

    expect(listener.mock.calls).toEqual([[true], [true], [false]]);
  });
});

describe('browser', () => {
  test('opens a web page in the in-app browser', async () => {
    await adapters.browser.openUrl('https://example.org');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org');
  });

  test('refuses other schemes', async () => {
    await expect(adapters.browser.openUrl('ftp://example.org')).rejects.toThrow('scheme');
  });

  test.each([
    ['030 / 2017 91-31', 'tel:03020179131'],
    ['+49 (0) 341 123456', 'tel:+49341123456'],
  ])('dials %s as %s', async (phoneNumber, expectedUrl) => {
    await adapters.browser.callPhoneNumber(phoneNumber);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});

test("a tick uses the platform's haptics and tolerates their failure", () => {
  const playFeedback = Platform.select({
    ios: Haptics.impactAsync,
    android: Haptics.performAndroidHapticsAsync,
  });
  playFeedback.mockRejectedValue(new Error('unsupported'));

  adapters.haptics.playTick();

  expect(playFeedback).toHaveBeenCalled();
});

test('an unknown app state counts as inactive', () => {
  const listener = jest.fn();
  adapters.appState.addListener(listener);

  ['background', 'unknown', 'active'].forEach((status) => AppState.addEventListener.mock.lastCall[1](status));

  expect(listener.mock.calls).toEqual([['background'], ['inactive'], ['active']]);
});
