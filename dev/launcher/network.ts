import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import os from 'node:os';

import { CommandError } from './commandError';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `port` (0 for any), releases it again and returns its number. */
async function probePort(port: number, host: string): Promise<number> {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0, LOOPBACK_HOST);
}

/** Returns `value` as a port number that is free on `host`. `flag` is the option that chooses another one. */
export async function parseFreePort(value: string, host: string, flag: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new CommandError(`${flag} must be an integer from 1024 to 65535, got "${value}".`);
  }
  return probePort(port, host).catch(() => {
    throw new CommandError(
      `Port ${port} is in use. Stop the program that uses it, or run: npm run dev -- ${flag} ${port + 10}`,
    );
  });
}

export function getLanAddress(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new CommandError('--lan found no local network. Connect to the same Wi-Fi as the phone.');
  }
  return lanInterface.address;
}
