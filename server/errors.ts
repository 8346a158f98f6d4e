import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

/** The body of every error response. It never repeats the request. */
export interface ErrorBody {
  code: string;
  field?: string;
  message: string;
}

const CLIENT_ERRORS: Record<number, ErrorBody> = {
  413: {
    code: 'invalid_request',
    field: 'text',
    message: `text must have at most ${MAX_TEXT_LENGTH} characters`,
  },
  415: {
    code: 'invalid_request',
    field: 'body',
    message: 'body must have the content type application/json',
  },
  429: { code: 'rate_limited', message: 'Too many requests; retry after the Retry-After delay' },
};
const MALFORMED_BODY: ErrorBody = {
  code: 'invalid_request',
  field: 'body',
  message: 'body must be valid JSON',
};

/** Returns the stack without its message, which can quote the text being translated. */
function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .map((frame) => frame.trim());
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return reply
      .code(400)
      .send({ code: 'invalid_request', field: issue?.path[0] ?? 'body', message: issue?.message });
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) return reply.code(statusCode).send(CLIENT_ERRORS[statusCode] ?? MALFORMED_BODY);
  if (error.code !== 'cancelled') {
    request.log.error({ errorName: error.name, frames: listStackFrames(error) }, 'request failed');
  }
  return reply.code(500).send({ code: 'internal_error', message: 'The request failed' });
}
