import { type DemoLogin, fetchDemoLogins, startApiServer } from './apiServer';
import { CommandError, runMain } from './commandError';
import { startExpoCommand } from './expo';
import { LOOPBACK_HOST } from './network';
import { type LauncherOptions, parseLauncherOptions } from './options';
import { forwardOutput, waitUntilResponding } from './processes';
import { createMetroBundleSource } from '../previewServer/bundleSources';
import { startPreviewServer } from '../previewServer/previewServer';

const services: { stop: () => Promise<void> }[] = [];

async function stopServices(): Promise<void> {
  await Promise.all(services.map((service) => service.stop()));
}

function printSummary(options: LauncherOptions, apiUrl: string, logins: DemoLogin[]): void {
  const phoneHint = options.isOnLan
    ? `scan the QR code, or open http://${options.publicHost}:${options.metroPort} in the development build`
    : 'restart with: npm run dev -- --lan';
  const loginLines = logins.map(
    ({ name, role, email, password }) => `  ${name} (${role}): ${email} / ${password}`,
  );
  console.log(`
Nahbei is running. Ctrl-C stops it.

  Preview   http://${LOOPBACK_HOST}:${options.previewPort}  (the first load takes about a minute)
  API       ${apiUrl}/docs
  Mailbox   ${apiUrl}/dev/mailbox
  Provider  ${apiUrl}/provider
  Phone     ${phoneHint}

Demo logins
${loginLines.join('\n')}
`);
}

/** Starts every service and resolves when Metro ends, since its menu handles Ctrl-C itself. */
async function runServices(options: LauncherOptions): Promise<void> {
  const publicApiUrl = `http://${options.publicHost}:${options.apiPort}`;

  console.log('Preparing the database and starting the API …');
  const api = startApiServer(options.bindHost, options.apiPort, [
    ...options.apiFlags,
    '--public-url',
    publicApiUrl,
  ]);
  services.push(api);
  await api.waitUntilReady();
  forwardOutput(api);

  const metroUrl = `http://localhost:${options.metroPort}`;
  const metro = startExpoCommand(['start', '--port', `${options.metroPort}`], {
    variables: { EXPO_PUBLIC_API_URL: publicApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: options.publicHost },
    // With the terminal, Expo shows its QR code and menu, which only a phone needs.
    stdio: options.isOnLan ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  services.push(metro);
  await waitUntilResponding(metro, `${metroUrl}/status`);
  forwardOutput(metro);

  const bundleSource = createMetroBundleSource(metroUrl);
  services.push(await startPreviewServer({ port: options.previewPort, apiUrl: api.url, bundleSource }));
  printSummary(options, publicApiUrl, await fetchDemoLogins(api.url));

  const apiFailure = api.exit.then((exitCode) => {
    throw new CommandError(`The API ended with exit code ${exitCode}.`);
  });
  await Promise.race([metro.exit, apiFailure]);
}

runMain(async () => {
  const options = await parseLauncherOptions(process.argv.slice(2));
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
  await Promise.race([runServices(options), interruption]).finally(stopServices);
});
