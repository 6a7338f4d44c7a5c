import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { createMemoryFileSystem } from '../../../dev/memoryFileSystem';
import { createPhotoCache, createPhotoFetcher } from '.';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);
const TRUNCATED_JPEG = JPEG.slice(0, 6);

let server: Server;

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await once(server, 'close');
});

/** Starts a loopback server, and a cache that downloads from it. */
async function startMediaStore(listener: RequestListener, timeoutMs?: number) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const fileSystem = createMemoryFileSystem();
  const fetchPhoto = createPhotoFetcher(`http://127.0.0.1:${port}/photos/`, timeoutMs);
  const cache = createPhotoCache({ fileSystem, fetchPhoto });
  const loadPhoto = () => cache.loadPhoto('bowl', new AbortController().signal);
  return { files: fileSystem.files, loadPhoto };
}

test('caches the exact bytes at <baseUrl>/<photoKey>.jpg', async () => {
  const { files, loadPhoto } = await startMediaStore((request, response) => {
    if (request.url === '/photos/bowl.jpg') response.end(JPEG);
    else response.writeHead(404).end();
  });
  await loadPhoto();
  expect(files.get('bowl.jpg')).toEqual(JPEG);
});

test('caches a photo that arrives one byte at a time', async () => {
  const { files, loadPhoto } = await startMediaStore(async (_, response) => {
    for (const byte of JPEG) {
      response.write(Uint8Array.of(byte));
      await setTimeout(5);
    }
    response.end();
  });
  await loadPhoto();
  expect(files.get('bowl.jpg')).toEqual(JPEG);
});

test('times out when the server never responds', async () => {
  const { loadPhoto } = await startMediaStore(() => undefined, 50);
  await expect(loadPhoto()).rejects.toThrow(/timeout/);
});

test('caches nothing when the server stalls in the middle of the body', async () => {
  const { files, loadPhoto } = await startMediaStore(
    (_, response) => response.write(TRUNCATED_JPEG),
    50,
  );
  await expect(loadPhoto()).rejects.toThrow();
  expect(files.size).toBe(0);
});

describe.each<[string, RequestListener]>([
  ['responds with status 403', (_, response) => response.writeHead(403).end(JPEG)],
  ['resets the connection', request => request.socket.destroy()],
  ['responds with HTML', (_, response) => response.end('<html>Sign in to the Wi-Fi</html>')],
  ['responds with an empty body', (_, response) => response.end()],
  ['serves a truncated file', (_, response) => response.end(TRUNCATED_JPEG)],
  [
    'disconnects in the middle of the body',
    (_, response) => {
      response.writeHead(200, { 'Content-Length': JPEG.length });
      response.write(TRUNCATED_JPEG, () => response.destroy());
    },
  ],
])('when the server %s', (_, faultyListener) => {
  test('caches nothing', async () => {
    const { files, loadPhoto } = await startMediaStore(faultyListener);
    await expect(loadPhoto()).rejects.toThrow();
    expect(files.size).toBe(0);
  });

  test('caches the photo once the server recovers', async () => {
    const listener = jest
      .fn<void, Parameters<RequestListener>>((_request, response) => response.end(JPEG))
      .mockImplementationOnce(faultyListener);
    const { files, loadPhoto } = await startMediaStore(listener);
    await expect(loadPhoto()).rejects.toThrow();
    await loadPhoto();
    expect([...files]).toEqual([['bowl.jpg', JPEG]]);
  });
});
