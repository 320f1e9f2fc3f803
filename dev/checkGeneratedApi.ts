import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { CommandError, runMain } from './launcher/commandError';
import { hashFiles, listFiles } from './launcher/files';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './launcher/paths';
import { startServerCommand, waitForSuccess } from './launcher/processes';

const SCHEMA_PATH = 'server/openapi.json';
const CLIENT_PATH = 'services/api/generated';
const EXPECTED_DIRECTORY = path.join(BUILD_DIRECTORY, 'expected-api');

function hashPath(baseDirectory: string, relativePath: string): string {
  return hashFiles(listFiles(path.join(baseDirectory, relativePath)), baseDirectory);
}

async function generateExpectedFiles(): Promise<void> {
  const schemaFile = path.join(EXPECTED_DIRECTORY, SCHEMA_PATH);
  rmSync(EXPECTED_DIRECTORY, { recursive: true, force: true });
  mkdirSync(path.dirname(schemaFile), { recursive: true });
  await waitForSuccess(startServerCommand(['nahbei', 'export-openapi', '--output', schemaFile]));
  // The generator is an ES module only. It takes its plugins from openapi-ts.config.ts.
  const { createClient } = await import('@hey-api/openapi-ts');
  await createClient({
    input: schemaFile,
    output: path.join(EXPECTED_DIRECTORY, CLIENT_PATH),
    logs: { level: 'silent', file: false },
  });
}

runMain(async () => {
  await generateExpectedFiles();
  const stalePaths = [SCHEMA_PATH, CLIENT_PATH].filter(
    (relativePath) => hashPath(ROOT_DIRECTORY, relativePath) !== hashPath(EXPECTED_DIRECTORY, relativePath),
  );
  if (stalePaths.length > 0) {
    throw new CommandError(`Out of date: ${stalePaths.join(', ')}. Run: npm run generate:api`);
  }
  console.log('The generated API files are current.');
});
