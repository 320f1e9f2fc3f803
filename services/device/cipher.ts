import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESKeySize, AESSealedData } from 'expo-crypto';

import type { Cipher } from './types';

function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function decodeBase64(encodedBytes: string): Uint8Array {
  const characters = atob(encodedBytes);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = characters.charCodeAt(index);
  return bytes;
}

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES256)).encoded('base64'),

  async importKey(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      async encrypt(plaintext, associatedData) {
        const sealedData = await aesEncryptAsync(encodeUtf8(plaintext), key, {
          additionalData: encodeUtf8(associatedData),
        });
        return sealedData.combined('base64');
      },

      async decrypt(ciphertext, associatedData) {
        // The type of fromCombined allows a base64 string, but the Android module accepts bytes only.
        const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
        const bytes = await aesDecryptAsync(sealedData, key, { additionalData: encodeUtf8(associatedData) });
        // Android 8 and earlier return a buffer that is longer by the tag's size.
        const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
        return new TextDecoder().decode(bytes.subarray(0, plaintextSize));
      },
    };
  },
};
