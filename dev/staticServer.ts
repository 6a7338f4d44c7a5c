import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST } from './serverAddresses';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const PHOTO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'media', 'photos');

export interface StaticServer {
  /** Without a trailing slash. */
  origin: string;
  close(): Promise<void>;
}

/**
 * Serves on loopback, to any origin, the first file that matches in `directories`. `port` 0 picks
 * a free port. Rejects with EADDRINUSE when `port` is in use.
 */
export async function startStaticServer(
  directories: readonly string[],
  port: number,
): Promise<StaticServer> {
  // `dev` looks each file up per request, so that a photo rendered later is served too.
  const handlers = directories.map(directory => sirv(directory, { dev: true }));

  function handleRequest(request: IncomingMessage, response: ServerResponse, index: number): void {
    const handler = handlers[index];
    if (handler) handler(request, response, () => handleRequest(request, response, index + 1));
    else response.writeHead(404).end();
  }

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    handleRequest(request, response, 0);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
