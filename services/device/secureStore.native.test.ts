import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

const mockItems = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => void mockItems.set(key, value)),
  deleteItemAsync: async (key) => void mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

test('binds a secret to this device', async () => {
  await secureStore.setItem('token', 'secret');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('removeItem deletes one key only', async () => {
  await Promise.all([
    secureStore.setItem('a', '1'),
    secureStore.setItem('b', '2'),
    secureStore.removeItem('a'),
  ]);

  expect([await secureStore.getItem('a'), await secureStore.getItem('b')]).toEqual([null, '2']);
});

test('clear deletes every key, also after concurrent writes', async () => {
  await Promise.all(['a', 'b', 'c'].map((key) => secureStore.setItem(key, 'secret')));

  await secureStore.clear();

  expect(mockItems.size).toBe(0);
});
