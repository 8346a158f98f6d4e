import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { DIRECTIONS } from '@/lib/language';
import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

import type { ErrorBody } from './errors';
import type { ServerPacks } from './packs';

/** Translations share one thread, so more of them at once would only make each one slower. */
export const MAX_CONCURRENT_TRANSLATIONS = 8;

const requestSchema = z.object(
  {
    text: z
      .string('text must be a string')
      .refine(
        (text) => text.length <= MAX_TEXT_LENGTH,
        `text must have at most ${MAX_TEXT_LENGTH} characters`,
      ),
    dir: z.enum(DIRECTIONS, `dir must be ${DIRECTIONS.join(' or ')}`),
  },
  'body must be a JSON object with text and dir',
);

const BUSY_BODY: ErrorBody = {
  code: 'busy',
  message: 'The server is busy; retry after the Retry-After delay',
};

export function addTranslateRoute(server: FastifyInstance, engines: ServerPacks['engines']): void {
  let activeCount = 0;
  server.post('/translate', async (request, reply) => {
    const { text, dir } = requestSchema.parse(request.body);
    if (activeCount >= MAX_CONCURRENT_TRANSLATIONS)
      return reply.code(503).header('retry-after', 1).send(BUSY_BODY);
    const connection = new AbortController();
    reply.raw.once('close', () => connection.abort());
    reply.header('cache-control', 'no-store');
    activeCount++;
    try {
      return await engines[dir].translateText(text, connection.signal);
    } finally {
      activeCount--;
    }
  });
}
