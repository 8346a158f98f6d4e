// Serves the preview that `npm run export-preview` wrote, with the local server, for end-to-end tests and benchmarks.
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import path from 'node:path';

import { runCommand } from '@/scripts/run-command';

import { EXPORTED_PREVIEW_PORT } from './addresses';
import { startLocalServer } from './local-server';

runCommand(async () => {
  await startLocalServer(EXPORTED_PREVIEW_PORT);
  const preview = Fastify({ forceCloseConnections: true });
  await preview.register(fastifyStatic, { root: path.resolve(__dirname, '../build/preview') });
  preview.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void preview.close());
  await preview.listen({ host: '127.0.0.1', port: EXPORTED_PREVIEW_PORT });
});
