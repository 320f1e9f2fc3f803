import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { CommandError } from './commandError';
import { ROOT_DIRECTORY } from './paths';

const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

export interface ManagedProcess {
  child: ChildProcess;
  /** Resolves once the process has ended: with its exit code, or with null after a signal. */
  exit: Promise<number | null>;
  /** What the process has written to piped stdout and stderr. */
  getOutput: () => string;
  stop: () => Promise<void>;
}

function startProcess(command: string, args: string[], options: SpawnOptions): ManagedProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  child.on('error', (error) => (output += error.message));
  const exit = new Promise<number | null>((resolve) => child.on('close', resolve));

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await exit;
    clearTimeout(killTimer);
  }

  return { child, exit, getOutput: () => output, stop };
}

/** Starts `args` in the server's Python environment, with server/ as the working directory. */
export function startServerCommand(args: string[], options: SpawnOptions = {}): ManagedProcess {
  return startProcess('poetry', ['-C', 'server', 'run', ...args], options);
}

/** Starts a Node script directly. Unlike npx, this leaves no wrapper process between it and a signal. */
export function startNodeScript(
  modulePath: string,
  args: string[],
  options: SpawnOptions = {},
): ManagedProcess {
  return startProcess(process.execPath, [require.resolve(modulePath), ...args], options);
}

/** Prints what `managedProcess` writes to its pipes from now on. */
export function forwardOutput({ child }: ManagedProcess): void {
  child.stdout?.pipe(process.stdout);
  child.stderr?.pipe(process.stderr);
}

function createFailureError(managedProcess: ManagedProcess): CommandError {
  const output = managedProcess.getOutput().trim();
  if (output.includes('spawn poetry ENOENT')) {
    return new CommandError('Poetry is not on PATH. Install it with: pipx install poetry');
  }
  const missingName = /(?:No module named|Command not found:) '?([\w.]+)/.exec(output)?.[1];
  if (missingName) {
    return new CommandError(`The server's packages lack "${missingName}". Run: poetry -C server install`);
  }
  return new CommandError(output || `"${managedProcess.child.spawnargs.join(' ')}" failed.`);
}

export async function waitForSuccess(managedProcess: ManagedProcess): Promise<void> {
  if ((await managedProcess.exit) !== 0) {
    throw createFailureError(managedProcess);
  }
}

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Waits until `url` answers with a 2xx status. Stops `managedProcess` if that takes too long. */
export async function waitUntilResponding(managedProcess: ManagedProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    const hasExited = await Promise.race([
      managedProcess.exit.then(() => true),
      sleep(POLL_INTERVAL_MS, false),
    ]);
    if (hasExited) {
      throw createFailureError(managedProcess);
    }
    if (Date.now() > deadline) {
      await managedProcess.stop();
      throw new CommandError(
        `${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.\n${managedProcess.getOutput()}`,
      );
    }
  }
}
