import { useEffect, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import {
  queueParagraphs,
  resetActiveParagraph,
  translateParagraphs,
  type Paragraph,
  type ParagraphJob,
} from '@/lib/documents/translate-paragraphs';
import { getErrorCode } from '@/lib/errors';
import type { Direction } from '@/lib/language';
import { suggestDirection } from '@/lib/translation/suggest-direction';

import { useServices } from './use-services';

/** Rendering the screen takes longer than translating a short paragraph, so progress is shown at this interval. */
const PROGRESS_INTERVAL_MS = 400;

type JobState = { status: 'idle' | 'running' | 'awaitingConsent' } | { status: 'failed'; error: unknown };

export interface FileTranslation {
  paragraphs: Paragraph[];
  direction: Direction;
  job: JobState;
  /** Starts, continues or retries. */
  startTranslation(): void;
  /** Answers `awaitingConsent` with yes, for this file only. */
  allowOnline(): void;
  cancelTranslation(): void;
  /** Discards what was translated in the other direction. */
  changeDirection(direction: Direction): void;
}

/** The translation of one document. Remount the caller for another one. */
export function useFileTranslation(texts: readonly string[]): FileTranslation {
  const { translator } = useServices();
  const [paragraphs, setParagraphs] = useState(() => queueParagraphs(texts));
  const [direction, setDirection] = useState(() => suggestDirection(texts.join('')));
  const [job, setJob] = useState<JobState>({ status: 'idle' });
  const showProgress = useThrottledCallback(setParagraphs, PROGRESS_INTERVAL_MS);
  const controllerRef = useRef<AbortController | null>(null);
  const isOnlineAllowedRef = useRef(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runJob(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const options = { signal, isOnlineAllowed: isOnlineAllowedRef.current };
    setJob({ status: 'running' });
    try {
      const translateText: ParagraphJob['translateText'] = (text) =>
        translator.translateText(text, direction, options);
      await translateParagraphs({ paragraphs, signal, translateText, onChange: showProgress }).finally(
        showProgress.flush,
      );
      if (!signal.aborted) setJob({ status: 'idle' });
    } catch (error) {
      const needsConsent = getErrorCode(error, ['consent_required'], 'failed') === 'consent_required';
      setJob(needsConsent ? { status: 'awaitingConsent' } : { status: 'failed', error });
    }
  }

  function cancelTranslation(): void {
    controllerRef.current?.abort();
    showProgress.flush();
    setParagraphs(resetActiveParagraph);
    setJob({ status: 'idle' });
  }

  return {
    paragraphs,
    direction,
    job,
    cancelTranslation,
    startTranslation: () => void runJob(),
    allowOnline() {
      isOnlineAllowedRef.current = true;
      void runJob();
    },
    changeDirection(newDirection) {
      if (newDirection === direction) return;
      cancelTranslation();
      setParagraphs(queueParagraphs(texts));
      setDirection(newDirection);
    },
  };
}
