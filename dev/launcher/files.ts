import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted paths of all files at or below `target`; none if it does not exist. */
export function listFiles(target: string): string[] {
  if (!existsSync(target)) {
    return [];
  }
  if (statSync(target).isFile()) {
    return [target];
  }
  return readdirSync(target)
    .sort()
    .flatMap((name) => listFiles(path.join(target, name)));
}

/** Hashes the contents of `files` and their paths relative to `baseDirectory`. */
export function hashFiles(files: string[], baseDirectory: string): string {
  const hash = createHash('sha256');
  for (const file of files) {
    hash.update(path.relative(baseDirectory, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}
