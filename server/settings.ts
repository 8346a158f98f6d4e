import path from 'node:path';
import { z } from 'zod';

import { CodedError } from '@/lib/errors';

import { DEFAULT_RATE_LIMIT } from './app';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  PACK_DIRECTORY: z.string().min(1).default(path.resolve(__dirname, '../build/packs')),
  RATE_LIMIT: z.coerce.number().int().positive().default(DEFAULT_RATE_LIMIT),
  TRUSTED_PROXIES: z.string().min(1).optional(),
});

export function readSettings(
  environment: Record<string, string | undefined>,
): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new CodedError('invalid_settings', z.prettifyError(result.error));
  return result.data;
}
