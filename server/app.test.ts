import type { FastifyInstance, InjectOptions } from 'fastify';

import { createServerApi } from '@/lib/translation/client/server-api';
import { MAX_TEXT_LENGTH, type TranslationEngine } from '@/lib/translation/types';
import { createFakeTranslation } from '@/test/fakes/translator';
import { createSmallPack } from '@/test/fixtures/small-pack';

import { createServer, type ServerOptions } from './app';
import type { ServerPacks } from './packs';
import { MAX_CONCURRENT_TRANSLATIONS } from './translate-route';

let packs: ServerPacks;
let server: FastifyInstance;
let logText: string;

async function startServer(options: Partial<ServerOptions> = {}) {
  server = await createServer({ packs, logStream: { write: (line) => (logText += line) }, ...options });
}

function postTranslation(payload: InjectOptions['payload'] = { text: 'Oo.', dir: 'tl-ja' }, headers = {}) {
  return server.inject({
    method: 'POST',
    url: '/translate',
    payload,
    headers: { 'content-type': 'application/json', ...headers },
  });
}

function replaceEngine(translateText: TranslationEngine['translateText']) {
  packs.engines['tl-ja'] = { translateText };
}

beforeEach(async () => {
  logText = '';
  packs = {
    downloads: [await createSmallPack('tl', 'v1')],
    engines: {
      'tl-ja': { translateText: async (text) => createFakeTranslation(text, 'tl-ja') },
      'ja-tl': { translateText: async (text) => createFakeTranslation(text, 'ja-tl') },
    },
    close: jest.fn(async () => undefined),
  };
});

afterEach(() => server.close());

describe('POST /translate', () => {
  beforeEach(() => startServer());

  test('answers with the engine of dir', async () => {
    expect((await postTranslation({ text: 'はい。', dir: 'ja-tl' })).json()).toEqual(
      createFakeTranslation('はい。', 'ja-tl'),
    );
  });

  test('accepts the longest text with every character escaped', async () => {
    expect(
      (await postTranslation(`{"text":"${'\\u3042'.repeat(MAX_TEXT_LENGTH)}","dir":"ja-tl"}`)).statusCode,
    ).toBe(200);
  });

  test.each([
    { name: 'malformed JSON', payload: '{"text":', statusCode: 400, field: 'body' },
    { name: 'an array', payload: '[]', statusCode: 400, field: 'body' },
    { name: 'an unknown dir', payload: { text: 'Oo.', dir: 'tl-en' }, statusCode: 400, field: 'dir' },
    { name: 'a missing text', payload: { dir: 'tl-ja' }, statusCode: 400, field: 'text' },
    {
      name: 'a text over the limit',
      payload: { text: 'a'.repeat(MAX_TEXT_LENGTH + 1), dir: 'tl-ja' },
      statusCode: 400,
      field: 'text',
    },
    {
      name: 'a body over the limit',
      payload: { text: 'a'.repeat(100_000), dir: 'tl-ja' },
      statusCode: 413,
      field: 'text',
    },
  ])('answers $name with $statusCode naming $field', async ({ payload, statusCode, field }) => {
    const response = await postTranslation(payload);
    expect([response.statusCode, response.json().field]).toEqual([statusCode, field]);
  });

  test('answers 503 while every slot is in use', async () => {
    let releaseSlots = () => {};
    const slotsReleased = new Promise<void>((resolve) => (releaseSlots = resolve));
    replaceEngine((text) => slotsReleased.then(() => createFakeTranslation(text, 'tl-ja')));
    const responses = Array.from({ length: MAX_CONCURRENT_TRANSLATIONS + 1 }, () => postTranslation());
    const firstResponse = await Promise.race(responses);
    releaseSlots();
    await Promise.all(responses);
    expect([firstResponse.statusCode, firstResponse.headers['retry-after']]).toEqual([503, '1']);
  });

  test('frees the slot of a failed translation', async () => {
    replaceEngine(() => Promise.reject(new Error('engine fault')));
    for (let count = 0; count <= MAX_CONCURRENT_TRANSLATIONS; count++)
      expect((await postTranslation()).statusCode).toBe(500);
  });

  test('aborts the translation when the client disconnects', async () => {
    const client = new AbortController();
    const engineAborted = new Promise((resolve) => {
      replaceEngine((text, signal) => {
        client.abort();
        return new Promise((finish) =>
          signal?.addEventListener('abort', () => {
            resolve(true);
            finish(createFakeTranslation(text, 'tl-ja'));
          }),
        );
      });
    });
    const api = createServerApi(await server.listen({ host: '127.0.0.1', port: 0 }));
    await api.translateText('Oo.', 'tl-ja', client.signal).catch(() => undefined);
    expect(await engineAborted).toBe(true);
  });

  test('never logs the text', async () => {
    await postTranslation({ text: 'lihim', dir: 'tl-ja' });
    await postTranslation('{"text": lihim');
    await server.inject('/translate?text=lihim');
    replaceEngine((text) => Promise.reject(new Error(`Cannot parse\n${text}`)));
    await postTranslation({ text: 'lihim', dir: 'tl-ja' });
    expect(logText).toContain('request failed');
    expect(logText).not.toContain('lihim');
  });
});

describe('the rate limit', () => {
  async function listStatusCodes(forwardedAddresses: string[]) {
    const statusCodes = [];
    for (const address of forwardedAddresses)
      statusCodes.push((await postTranslation(undefined, { 'x-forwarded-for': address })).statusCode);
    return statusCodes;
  }

  test('ignores X-Forwarded-For from an untrusted peer', async () => {
    await startServer({ rateLimitCount: 1 });
    expect(await listStatusCodes(['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('counts each client of a trusted proxy', async () => {
    await startServer({ rateLimitCount: 1, trustedProxies: '127.0.0.1' });
    expect(await listStatusCodes(['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test('lets the app translate 50,000 characters in more paragraphs than one window allows', async () => {
    await startServer();
    const api = createServerApi(await server.listen({ host: '127.0.0.1', port: 0 }));
    const paragraphs = Array.from({ length: 125 }, () => 'a'.repeat(400));
    for (const paragraph of paragraphs)
      expect((await api.translateText(paragraph, 'tl-ja')).text).toBe(`[ja] ${paragraph}`);
  });

  test('does not apply to /health', async () => {
    await startServer({ rateLimitCount: 1 });
    await server.inject('/health');
    expect((await server.inject('/health')).statusCode).toBe(200);
  });
});

describe('the packs', () => {
  beforeEach(() => startServer());

  test('are served at the url in the manifest', async () => {
    const [release] = (await server.inject('/packs')).json();
    expect((await server.inject(release.url)).rawPayload.equals(packs.downloads[0]!.archive)).toBe(true);
  });

  test.each(['/packs/tl.db', '/packs/manifest.json', '/packs/..%2f..%2fpackage.json', '/package.json'])(
    'do not include %s',
    async (url) => {
      expect((await server.inject(url)).statusCode).toBe(404);
    },
  );

  test('are closed with the server', async () => {
    await server.close();
    expect(packs.close).toHaveBeenCalled();
  });
});
