// Serves the preview that `npm run export-preview` wrote, for end-to-end tests and benchmarks.
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import path from 'node:path';

import { EXPORTED_PREVIEW_PORT } from './addresses';

const server = Fastify();
void server.register(fastifyStatic, { root: path.resolve(__dirname, '../build/preview') });
server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
void server.listen({ host: '127.0.0.1', port: EXPORTED_PREVIEW_PORT });
