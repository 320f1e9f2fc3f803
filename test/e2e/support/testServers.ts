import { startApiServer } from '@/dev/launcher/apiServer';
import { findFreePort, LOOPBACK_HOST } from '@/dev/launcher/network';
import { createStaticBundleSource } from '@/dev/previewServer/bundleSources';
import { startPreviewServer } from '@/dev/previewServer/previewServer';

import { PREVIEW_DIRECTORY } from './previewBundle';

/** Sunday, 10:00 in Berlin. A fixed start keeps dated content and deadlines in the tests valid. */
const START_TIME = '2027-01-10T09:00:00Z';

export type TestServers = Awaited<ReturnType<typeof startTestServers>>;

async function startTemporaryApi(port: number) {
  const api = startApiServer(LOOPBACK_HOST, port, ['--temporary', '--now', START_TIME]);
  await api.waitUntilReady();
  return api;
}

/** Starts the API on a temporary database, and a preview server in front of it. */
export async function startTestServers() {
  const apiPort = await findFreePort();
  let api = await startTemporaryApi(apiPort);
  const bundleSource = createStaticBundleSource(PREVIEW_DIRECTORY);
  const preview = await startPreviewServer({ port: 0, apiUrl: api.url, bundleSource });

  return {
    apiUrl: api.url,
    previewUrl: preview.url,
    getApiLog: () => api.getOutput(),
    /** Replaces the API with one on a new database, with the clock at the start time. */
    async restartApi() {
      await api.stop();
      api = await startTemporaryApi(apiPort);
    },
    async stop() {
      await preview.stop();
      await api.stop();
    },
  };
}
