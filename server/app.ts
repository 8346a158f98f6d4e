import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import { handleError } from './errors';
import type { ServerPacks } from './packs';
import { addTranslateRoute } from './translate-route';

/** Holds the longest text even when every character is a six-byte JSON escape. */
const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
/** The app waits out a window this short, so a file of any number of paragraphs gets through. */
const RATE_WINDOW_MS = 5000;
export const DEFAULT_RATE_LIMIT = 100;

export interface ServerOptions {
  /** Closed with the server. */
  packs: ServerPacks;
  /** Requests per client address in each RATE_WINDOW_MS. */
  rateLimitCount?: number;
  /** The comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  logStream?: { write(line: string): void };
}

/** A URL or an address could identify a user or hold their text, so only the route is logged. */
function serializeRequest({ method, routeOptions }: FastifyRequest): { method: string; url?: string } {
  return { method, url: routeOptions.url };
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { packs, rateLimitCount = DEFAULT_RATE_LIMIT, trustedProxies, logStream } = options;
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies ?? false,
    logger: logStream ? { stream: logStream, serializers: { req: serializeRequest } } : false,
  });
  await server.register(rateLimit, { max: rateLimitCount, timeWindow: RATE_WINDOW_MS });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'No such route' }),
  );
  server.addHook('onClose', () => packs.close());

  server.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, async () => ({ status: 'ok' }));
  server.get('/packs', async (_request, reply) => {
    reply.header('cache-control', 'no-cache');
    return packs.downloads.map(({ release }) => release);
  });
  for (const { release, archive } of packs.downloads) {
    server.get(release.url, async (_request, reply) => {
      reply
        .type('application/gzip')
        .header('cache-control', 'public, max-age=31536000, immutable, no-transform');
      return archive;
    });
  }
  addTranslateRoute(server, packs.engines);
  return server;
}
