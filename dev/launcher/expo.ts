import type { StdioOptions } from 'node:child_process';

import { type ManagedProcess, startNodeScript } from './processes';

interface ExpoOptions {
  variables?: Record<string, string>;
  stdio?: StdioOptions;
}

export function startExpoCommand(
  args: string[],
  { variables, ...options }: ExpoOptions = {},
): ManagedProcess {
  // Offline mode skips the requests to Expo's servers, which no command here needs.
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...variables };
  return startNodeScript('expo/bin/cli', args, { ...options, env });
}
