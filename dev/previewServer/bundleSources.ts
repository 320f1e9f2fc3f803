import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createProxy, type RequestHandler } from './proxy';

export const STATIC_BUNDLE_FILE = 'index.js';

/** Serves the app's JavaScript, at `bundlePath`, and its assets. */
export interface BundleSource extends RequestHandler {
  bundlePath: string;
}

export function createMetroBundleSource(metroUrl: string): BundleSource {
  return { ...createProxy(metroUrl), bundlePath: '/dev/index.bundle?platform=web&dev=true' };
}

export function createStaticBundleSource(directory: string): BundleSource {
  return {
    bundlePath: `/${STATIC_BUNDLE_FILE}`,
    handleRequest(request, response) {
      // URL parsing removes ".." segments, so the path stays inside `directory`.
      const { pathname } = new URL(request.url ?? '/', 'http://localhost');
      readFile(path.join(directory, pathname)).then(
        (content) => response.end(content),
        () => response.writeHead(404).end(),
      );
    },
    handleUpgrade: (_request, socket) => socket.destroy(),
  };
}
