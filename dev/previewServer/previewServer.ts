import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import path from 'node:path';

import type { BundleSource } from './bundleSources';
import { createProxy, type RequestHandler } from './proxy';
import { LOOPBACK_HOST } from '../launcher/network';

const API_PREFIX = '/api';

interface PreviewServerOptions {
  /** 0 chooses a free port. */
  port: number;
  apiUrl: string;
  bundleSource: BundleSource;
}

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves the preview page, the bundle and the API (under /api) from one origin. */
export async function startPreviewServer({
  port,
  apiUrl,
  bundleSource,
}: PreviewServerOptions): Promise<PreviewServer> {
  const template = await readFile(path.join(__dirname, 'page.html'), 'utf8');
  const page = template.replace('{{bundlePath}}', bundleSource.bundlePath);
  const apiProxy = createProxy(apiUrl);

  function routeRequest(request: IncomingMessage): RequestHandler {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) {
      return bundleSource;
    }
    request.url = request.url.slice(API_PREFIX.length);
    return apiProxy;
  }

  const server = http.createServer((request, response) => {
    const handler = routeRequest(request);
    // Every path outside the API opens the app, so that deep links work.
    if (handler === bundleSource && request.headers.accept?.includes('text/html')) {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(page);
    } else {
      handler.handleRequest(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) => routeRequest(request).handleUpgrade(request, socket, head));

  // closeAllConnections() leaves WebSockets open, so the sockets are tracked here.
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
}
