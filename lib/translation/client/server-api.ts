import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { CodedError } from '@/lib/errors';
import type { Direction } from '@/lib/language';
import type { TranslationErrorCode } from '@/lib/services/translator';

import { manifestSchema, type PackRelease } from '../manifest';
import { sentencesSchema } from '../result';
import type { Translation } from '../types';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_COUNT = 2;
/** A longer Retry-After is reported as a refusal instead of keeping the user waiting. */
const MAX_RETRY_DELAY_SECONDS = 5;

const translationSchema = z.object({ text: z.string(), sentences: sentencesSchema.default([]) });

/** Tulay's server. Requests reject with `cancelled`, `timeout`, `refused` or `unreachable`. */
export interface ServerApi {
  translateText(text: string, direction: Direction, signal?: AbortSignal): Promise<Translation>;
  listPackReleases(signal?: AbortSignal): Promise<PackRelease[]>;
  getDownloadUrl(release: PackRelease): string;
}

function classifyError(error: unknown): TranslationErrorCode {
  if (isCancel(error)) return 'cancelled';
  // A body that fails validation comes from something else, such as a Wi-Fi sign-in page.
  if (!isAxiosError(error)) return 'unreachable';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  return error.response ? 'refused' : 'unreachable';
}

function getRetryDelayMs(error: unknown): number | null {
  const retryAfter = isAxiosError(error) ? error.response?.headers['retry-after'] : undefined;
  const delaySeconds = Number.parseInt(retryAfter, 10);
  return delaySeconds <= MAX_RETRY_DELAY_SECONDS ? delaySeconds * 1000 : null;
}

export function createServerApi(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ServerApi {
  const client = createAxios({
    baseURL: serverUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(request: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return schema.parse((await client.request(request)).data);
      } catch (cause) {
        const delayMs = getRetryDelayMs(cause);
        if (delayMs === null || retryCount === MAX_RETRY_COUNT) {
          throw new CodedError(classifyError(cause), `The request to ${request.url} failed`, { cause });
        }
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
  }

  return {
    translateText: (text, dir, signal) =>
      sendRequest({ method: 'POST', url: '/translate', data: { text, dir }, signal }, translationSchema),
    listPackReleases: (signal) => sendRequest({ url: '/packs', signal }, manifestSchema),
    getDownloadUrl: ({ url }) => client.getUri({ url }),
  };
}
