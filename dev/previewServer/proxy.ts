import { createProxyServer } from 'http-proxy-3';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';

export interface RequestHandler {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
  handleUpgrade: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

/** Forwards requests and WebSockets to `target`. If it is down, the client sees a network error. */
export function createProxy(target: string): RequestHandler {
  const proxy = createProxyServer({ target });
  proxy.on('error', (_error, _request, connection) => connection.destroy());
  return {
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
  };
}
