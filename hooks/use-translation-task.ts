import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getErrorCode } from '@/lib/errors';
import type { Direction } from '@/lib/language';
import type { TranslationResult } from '@/lib/translation/result';

import { useServices } from './use-services';

interface TranslationInput {
  text: string;
  direction: Direction;
  isOnlineAllowed: boolean;
}

export type TranslationTaskState =
  | { status: 'idle' | 'translating' | 'awaitingConsent' }
  | { status: 'done'; result: TranslationResult }
  | { status: 'failed'; error: Error };

export interface TranslationTask {
  state: TranslationTaskState;
  /** Cancels the previous translation, so a slow result never replaces a newer one. */
  startTranslation(input: TranslationInput): void;
  retryTranslation(): void;
  /** Answers `awaitingConsent` with yes. */
  translateOnline(): void;
  resetTranslation(): void;
}

export function useTranslationTask(): TranslationTask {
  const { translator } = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const mutation = useMutation({
    mutationFn({ text, direction, isOnlineAllowed }: TranslationInput) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return translator.translateText(text, direction, {
        isOnlineAllowed,
        signal: controllerRef.current.signal,
      });
    },
    gcTime: 0,
  });

  function getState(): TranslationTaskState {
    if (mutation.isSuccess) return { status: 'done', result: mutation.data };
    if (!mutation.isError) return { status: mutation.isPending ? 'translating' : 'idle' };
    const needsConsent = getErrorCode(mutation.error, ['consent_required'], 'failed') === 'consent_required';
    return needsConsent ? { status: 'awaitingConsent' } : { status: 'failed', error: mutation.error };
  }

  const { variables: lastInput } = mutation;
  return {
    state: getState(),
    startTranslation: mutation.mutate,
    retryTranslation: () => lastInput && mutation.mutate(lastInput),
    translateOnline: () => lastInput && mutation.mutate({ ...lastInput, isOnlineAllowed: true }),
    resetTranslation() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
