import { parseArgs } from 'node:util';

import { CommandError } from './commandError';
import { getLanAddress, LOOPBACK_HOST, parseFreePort } from './network';

const FLAGS = {
  lan: { type: 'boolean', default: false },
  memory: { type: 'boolean', default: false },
  reset: { type: 'boolean', default: false },
  'api-port': { type: 'string', default: '8000' },
  'preview-port': { type: 'string', default: '8080' },
  'metro-port': { type: 'string', default: '8081' },
} as const;

export interface LauncherOptions {
  isOnLan: boolean;
  /** The interface that the API listens on. */
  bindHost: string;
  /** The host under which a phone reaches the API and Metro. */
  publicHost: string;
  apiPort: number;
  previewPort: number;
  metroPort: number;
  apiFlags: string[];
}

function parseFlags(args: string[]) {
  try {
    return parseArgs({ args, options: FLAGS }).values;
  } catch (error) {
    const flagNames = Object.keys(FLAGS).map((name) => `--${name}`);
    throw new CommandError(`${(error as Error).message}. The options are ${flagNames.join(', ')}.`);
  }
}

export async function parseLauncherOptions(args: string[]): Promise<LauncherOptions> {
  const flags = parseFlags(args);
  const bindHost = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
  return {
    isOnLan: flags.lan,
    bindHost,
    publicHost: flags.lan ? getLanAddress() : LOOPBACK_HOST,
    apiPort: await parseFreePort(flags['api-port'], bindHost, '--api-port'),
    previewPort: await parseFreePort(flags['preview-port'], bindHost, '--preview-port'),
    metroPort: await parseFreePort(flags['metro-port'], bindHost, '--metro-port'),
    apiFlags: (['memory', 'reset'] as const).filter((name) => flags[name]).map((name) => `--${name}`),
  };
}
