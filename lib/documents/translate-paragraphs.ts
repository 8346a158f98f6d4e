import { getErrorCode } from '@/lib/errors';
import { yieldToEventLoop } from '@/lib/event-loop';
import { TRANSLATION_ERROR_CODES } from '@/lib/services/translator';
import type { TranslationRecord, TranslationResult } from '@/lib/translation/result';
import { segmentText } from '@/lib/translation/segmentation';

export type Paragraph = { source: string } & (
  { status: 'waiting' | 'translating' | 'failed' } | { status: 'translated'; result: TranslationResult }
);

export interface ParagraphJob {
  paragraphs: readonly Paragraph[];
  signal: AbortSignal;
  translateText(text: string): Promise<TranslationResult>;
  onChange(paragraphs: Paragraph[]): void;
}

/** Well under the translator's limit, so that a row stays near the height of a screen and progress keeps moving. */
export const MAX_PARAGRAPH_LENGTH = 1200;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
const PARAGRAPH_SEPARATOR = '\n\n';

function splitLongText(text: string): string[] {
  if (text.length <= MAX_PARAGRAPH_LENGTH) return [text];
  const parts = [''];
  for (const { prefix, body, suffix, whitespace } of segmentText(text)) {
    const sentence = prefix + body + suffix + whitespace;
    if ((parts[parts.length - 1] + sentence).length > MAX_PARAGRAPH_LENGTH) parts.push('');
    parts[parts.length - 1] += sentence;
  }
  return parts.map((part) => part.trim()).filter(Boolean);
}

/** Returns the untranslated rows of a document; a very long paragraph is split between sentences. */
export function queueParagraphs(texts: readonly string[]): Paragraph[] {
  return texts.flatMap(splitLongText).map((source) => ({ source, status: 'waiting' }));
}

export function countParagraphs(paragraphs: readonly Paragraph[], status: Paragraph['status']): number {
  return paragraphs.filter((paragraph) => paragraph.status === status).length;
}

/**
 * Translates, in order, the paragraphs that have no translation yet. One that fails is marked and
 * skipped. Rejects when the cause would fail the rest too, such as a lost connection; resolves on abort.
 */
export async function translateParagraphs({
  paragraphs,
  signal,
  translateText,
  onChange,
}: ParagraphJob): Promise<void> {
  const current = [...paragraphs];
  function setParagraph(index: number, paragraph: Paragraph): void {
    current[index] = paragraph;
    if (!signal.aborted) onChange([...current]);
  }

  let failureCount = 0;
  for (const [index, paragraph] of paragraphs.entries()) {
    if (signal.aborted) return;
    if (paragraph.status === 'translated') continue;
    const { source } = paragraph;
    setParagraph(index, { source, status: 'translating' });
    try {
      setParagraph(index, { source, status: 'translated', result: await translateText(source) });
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      const code = getErrorCode(error, TRANSLATION_ERROR_CODES, 'failed');
      const isParagraphFailure = code === 'failed' || code === 'refused';
      setParagraph(index, isParagraphFailure ? { source, status: 'failed' } : paragraph);
      if (!isParagraphFailure || ++failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
    }
    await yieldToEventLoop();
  }
}

/** Returns the paragraph that was being translated to the queue. */
export function resetActiveParagraph(paragraphs: readonly Paragraph[]): Paragraph[] {
  return paragraphs.map((paragraph) =>
    paragraph.status === 'translating' ? { source: paragraph.source, status: 'waiting' } : paragraph,
  );
}

export function listResults(paragraphs: readonly Paragraph[]): TranslationResult[] {
  return paragraphs.flatMap((paragraph) => (paragraph.status === 'translated' ? [paragraph.result] : []));
}

/** A document counts as translated online when any part of it was. */
export function getEngine(results: readonly TranslationResult[]): TranslationResult['engine'] {
  return results.some((result) => result.engine === 'online') ? 'online' : 'offline';
}

/** Joins the paragraphs into one record to save, share or bookmark; null until all are translated. */
export function createFileRecord(
  paragraphs: readonly Paragraph[],
  fileName: string,
): TranslationRecord | null {
  const results = listResults(paragraphs);
  if (!results[0] || results.length < paragraphs.length) return null;
  const sentences = results.flatMap((result, resultIndex) =>
    result.sentences.map((sentence, sentenceIndex) => {
      const endsParagraph = sentenceIndex === result.sentences.length - 1 && resultIndex < results.length - 1;
      return endsParagraph ? { ...sentence, separator: PARAGRAPH_SEPARATOR } : sentence;
    }),
  );
  return {
    direction: results[0].direction,
    sourceText: paragraphs.map(({ source }) => source).join(PARAGRAPH_SEPARATOR),
    text: results.map(({ text }) => text).join(PARAGRAPH_SEPARATOR),
    sentences,
    engine: getEngine(results),
    origin: 'file',
    fileName,
  };
}
