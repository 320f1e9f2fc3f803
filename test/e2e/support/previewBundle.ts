import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startExpoCommand } from '@/dev/launcher/expo';
import { hashFiles, listFiles } from '@/dev/launcher/files';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '@/dev/launcher/paths';
import { waitForSuccess } from '@/dev/launcher/processes';
import { STATIC_BUNDLE_FILE } from '@/dev/previewServer/bundleSources';

export const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

const SOURCE_HASH_FILE = path.join(PREVIEW_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHS = [
  ...['app', 'assets', 'components', 'constants', 'dev', 'hooks', 'lib', 'redux', 'services'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
];

function hashSources(): string {
  const files = SOURCE_PATHS.flatMap((sourcePath) => listFiles(path.join(ROOT_DIRECTORY, sourcePath)));
  return hashFiles(
    files.filter((file) => !file.includes('.test.')),
    ROOT_DIRECTORY,
  );
}

/** Bundles dev/index.ts into PREVIEW_DIRECTORY, unless the bundle there has the same sources. */
export async function buildPreviewBundle(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) {
    return;
  }
  console.log('Building the preview bundle …');
  await waitForSuccess(
    startExpoCommand([
      'export:embed',
      ...['--platform', 'web', '--entry-file', 'dev/index.ts'],
      ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
      ...['--bundle-output', path.join(PREVIEW_DIRECTORY, STATIC_BUNDLE_FILE)],
      ...['--assets-dest', PREVIEW_DIRECTORY],
    ]),
  );
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}
