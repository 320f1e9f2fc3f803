import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportedFile, Files } from './types';

/**
 * The file is still needed after `shareAsync` has resolved. On Android the receiving app may read it later,
 * and on iOS the share sheet stays open when the user cancels one of its actions.
 */
export const DELETION_DELAY_MS = 60_000;

const SHARE_DIRECTORY_NAME = 'outgoing';
const UNIFORM_TYPE_IDENTIFIERS = { 'application/pdf': 'com.adobe.pdf', 'application/json': 'public.json' };
const PICKER_CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\\/:*?"<>|%#[\]^]/g, '-');
}

/** Appends a counter when needed, because iOS refuses to create a file that exists. */
function findUnusedFileName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = fileName;
  for (let counter = 2; usedNames.has(candidate); counter += 1) {
    candidate = fileName.replace(/(\.\w+)?$/, `-${counter}$1`);
  }
  return candidate;
}

function writeFile(directory: Directory, { fileName, mimeType, bytes }: ExportedFile): string {
  const file = directory.createFile(findUnusedFileName(directory, sanitizeFileName(fileName)), mimeType);
  file.write(bytes);
  return file.uri;
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && PICKER_CANCELLATION_CODES.includes(String(error.code));
}

export const files: Files = {
  async shareFile(file) {
    // One directory per call, so that a delayed deletion cannot remove a later file of the same name.
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      await shareAsync(writeFile(directory, file), {
        mimeType: file.mimeType,
        UTI: UNIFORM_TYPE_IDENTIFIERS[file.mimeType],
      });
    } finally {
      setTimeout(() => deleteDirectory(directory), DELETION_DELAY_MS);
    }
  },

  async saveFile(file) {
    try {
      writeFile(await Directory.pickDirectoryAsync(), file);
      return 'saved';
    } catch (error) {
      if (isPickerCancellation(error)) return 'cancelled';
      throw error;
    }
  },

  deleteTemporaryFiles: async () => deleteDirectory(new Directory(Paths.cache, SHARE_DIRECTORY_NAME)),
};
