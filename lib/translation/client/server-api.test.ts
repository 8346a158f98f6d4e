import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';

import { startHttpServer } from '@/test/fixtures/http-server';
import { createSmallPack } from '@/test/fixtures/small-pack';

import { createServerApi } from './server-api';

test('posts text and dir', async () => {
  const serverUrl = await startHttpServer(async (request, response) => {
    response.end(JSON.stringify({ text: JSON.stringify(await json(request)) }));
  });
  expect((await createServerApi(serverUrl).translateText('Oo.', 'tl-ja')).text).toBe(
    '{"text":"Oo.","dir":"tl-ja"}',
  );
});

test.each<[string, string, RequestListener]>([
  ['a 500', 'refused', (_request, response) => response.writeHead(500).end()],
  [
    'a long Retry-After',
    'refused',
    (_request, response) => response.writeHead(429, { 'retry-after': '60' }).end(),
  ],
  ['repeated 503s', 'refused', (_request, response) => response.writeHead(503, { 'retry-after': '0' }).end()],
  ['a dropped connection', 'unreachable', (_request, response) => response.destroy()],
  ['a Wi-Fi sign-in page', 'unreachable', (_request, response) => response.end('<html>Sign in</html>')],
])('%s rejects with %s', async (_name, code, handleRequest) => {
  const server = createServerApi(await startHttpServer(handleRequest));
  await expect(server.translateText('Oo.', 'tl-ja')).rejects.toMatchObject({ code });
});

test('a server that never answers rejects with timeout', async () => {
  const server = createServerApi(await startHttpServer(() => undefined), 50);
  await expect(server.translateText('Oo.', 'tl-ja')).rejects.toMatchObject({ code: 'timeout' });
});

test('an aborted request rejects with cancelled', async () => {
  const controller = new AbortController();
  const server = createServerApi(await startHttpServer(() => controller.abort()));
  await expect(server.translateText('Oo.', 'tl-ja', controller.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('a 429 with a short Retry-After is retried', async () => {
  const statusCodes = [429, 200];
  const serverUrl = await startHttpServer((_request, response) => {
    response.writeHead(statusCodes.shift()!, { 'retry-after': '0' }).end('{"text":"はい。"}');
  });
  expect((await createServerApi(serverUrl).translateText('Oo.', 'tl-ja')).text).toBe('はい。');
});

test.each([{ url: 'packs.example/tl.db.gz' }, { version: '../v1' }, { checksum: 'none' }])(
  'a manifest with %j is rejected',
  async (change) => {
    const { release } = await createSmallPack('tl', 'v1');
    const serverUrl = await startHttpServer((_request, response) =>
      response.end(JSON.stringify([{ ...release, ...change }])),
    );
    await expect(createServerApi(serverUrl).listPackReleases()).rejects.toMatchObject({
      code: 'unreachable',
    });
  },
);
