import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/services/device/types';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async importKey(encodedKey) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      async encrypt(plaintext, associatedData) {
        const nonce = randomBytes(NONCE_LENGTH);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(associatedData));
        const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async decrypt(ciphertext, associatedData) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_LENGTH))
          .setAAD(Buffer.from(associatedData))
          .setAuthTag(bytes.subarray(-TAG_LENGTH));
        const parts = [decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()];
        return Buffer.concat(parts).toString('utf8');
      },
    };
  },
};

function createInMemoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
    clear: async () => items.clear(),
  };
}

/** In-memory stores and real AES-GCM. This module imports no React Native code, so benchmarks can use it. */
export function createFakeStorageAdapters() {
  return {
    secureStore: createInMemoryStore(),
    keyValueStore: createInMemoryStore(),
    cipher: { ...nodeCipher },
  };
}
