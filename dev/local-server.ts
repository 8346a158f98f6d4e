import { buildPacks, PACK_DIRECTORY } from '@/scripts/data/packs';
import { createServer } from '@/server/app';
import { loadPacks } from '@/server/packs';

import { getServerPort } from './addresses';

/** Builds the packs and starts Tulay's server on loopback, with the CORS headers that only a browser needs. */
export async function startLocalServer(previewPort: number): Promise<void> {
  await buildPacks();
  const server = await createServer({ packs: await loadPacks(PACK_DIRECTORY) });
  const previewOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`);
  server.addHook('onRequest', async ({ headers: { origin = '' } }, reply) => {
    if (!previewOrigins.includes(origin)) return;
    reply.headers({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': 'content-type',
      'access-control-expose-headers': 'retry-after',
      vary: 'origin',
    });
  });
  server.addHook('onError', async (_request, _reply, error) => console.error(error));
  server.options('*', (_request, reply) => reply.code(204).send());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(
    `Tulay server: ${await server.listen({ host: '127.0.0.1', port: getServerPort(previewPort) })}`,
  );
}
