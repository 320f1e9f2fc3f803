import { LOOPBACK_HOST } from './network';
import { type ManagedProcess, startServerCommand, waitUntilResponding } from './processes';

export interface DemoLogin {
  role: string;
  name: string;
  email: string;
  password: string;
}

export interface ApiServer extends ManagedProcess {
  url: string;
  /** Resolves once migrations, content and demo data are loaded and the API answers. */
  waitUntilReady: () => Promise<void>;
}

/** Starts the server's dev entry, `python -m dev`, with the additional command-line `flags`. */
export function startApiServer(host: string, port: number, flags: string[]): ApiServer {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const managedProcess = startServerCommand([
    'python',
    '-m',
    'dev',
    '--host',
    host,
    '--port',
    `${port}`,
    ...flags,
  ]);
  return {
    ...managedProcess,
    url,
    waitUntilReady: () => waitUntilResponding(managedProcess, `${url}/dev/clock`),
  };
}

export async function fetchDemoLogins(apiUrl: string): Promise<DemoLogin[]> {
  const response = await fetch(`${apiUrl}/dev/logins`);
  return response.json();
}
