import { AESSealedData } from 'expo-crypto';

import { createFakeAdapters } from '@/test/fakeAdapters';

import { cipher } from './cipher';

// The native module is an empty stub under Jest; the library's WebCrypto implementation has the same interface.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const PLAINTEXT = 'Ayşe Yılmaz 🌷';

async function encryptWithNewKey() {
  const encodedKey = await cipher.generateKey();
  const key = await cipher.importKey(encodedKey);
  return { encodedKey, key, ciphertext: await key.encrypt(PLAINTEXT, 'draft') };
}

test('decrypts its own ciphertext', async () => {
  const { key, ciphertext } = await encryptWithNewKey();

  expect(await key.decrypt(ciphertext, 'draft')).toBe(PLAINTEXT);
});

test("writes AES-256-GCM that Node's crypto module decrypts", async () => {
  const { encodedKey, ciphertext } = await encryptWithNewKey();
  const nodeKey = await createFakeAdapters().cipher.importKey(encodedKey);

  expect(await nodeKey.decrypt(ciphertext, 'draft')).toBe(PLAINTEXT);
});

test('rejects other associated data', async () => {
  const { key, ciphertext } = await encryptWithNewKey();

  await expect(key.decrypt(ciphertext, 'queue')).rejects.toBeDefined();
});

test('passes bytes to fromCombined, as the Android module requires', async () => {
  const { key, ciphertext } = await encryptWithNewKey();
  const fromCombined = jest.spyOn(AESSealedData, 'fromCombined');

  await key.decrypt(ciphertext, 'draft');

  expect(fromCombined).toHaveBeenCalledWith(expect.any(Uint8Array));
});

test('ignores the 16 zero bytes that Android 8 appends to the plaintext', async () => {
  const { key, ciphertext } = await encryptWithNewKey();
  const { default: nativeModule } = jest.requireMock('expo-crypto/build/aes/ExpoCryptoAES');
  jest
    .spyOn(nativeModule, 'decryptAsync')
    .mockResolvedValueOnce(new TextEncoder().encode(PLAINTEXT + '\0'.repeat(16)));

  expect(await key.decrypt(ciphertext, 'draft')).toBe(PLAINTEXT);
});
