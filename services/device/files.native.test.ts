import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { DELETION_DELAY_MS, files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.useFakeTimers();

const LETTER = {
  fileName: 'Antrag.pdf',
  mimeType: 'application/pdf',
  bytes: new Uint8Array([37, 80, 68, 70]),
};

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => shareAsync.mockReset());

test('hands the bytes and their type to the share sheet', async () => {
  let sharedBytes;
  shareAsync.mockImplementation(async (uri) => (sharedBytes = await new File(uri).bytes()));

  await files.shareFile(LETTER);

  expect([...sharedBytes]).toEqual([...LETTER.bytes]);
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test('deletes the copy only after a delay', async () => {
  await files.shareFile(LETTER);
  expect(getSharedFile().exists).toBe(true);

  jest.advanceTimersByTime(DELETION_DELAY_MS);
  expect(getSharedFile().exists).toBe(false);
});

test('deletes the copy when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('no share sheet'));

  await expect(files.shareFile(LETTER)).rejects.toThrow('no share sheet');
  jest.runAllTimers();

  expect(getSharedFile().exists).toBe(false);
});

test('deleteTemporaryFiles removes the copy of a share that never finished', async () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  files.shareFile(LETTER);

  await files.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('replaces path separators in the file name', async () => {
  await files.shareFile({ ...LETTER, fileName: 'Antrag 1/2027.pdf' });

  expect(getSharedFile().name).toBe('Antrag 1-2027.pdf');
});

test('saves a second file of the same name beside the first', async () => {
  const directory = new Directory(Paths.document, 'picked');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

  await files.saveFile(LETTER);
  await files.saveFile(LETTER);

  expect(
    directory
      .list()
      .map((file) => file.name)
      .sort(),
  ).toEqual(['Antrag-2.pdf', 'Antrag.pdf']);
});

test('reports a cancelled directory picker', async () => {
  const code = Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await files.saveFile(LETTER)).toBe('cancelled');
});
