import { CodedError } from '@/lib/errors';
import { yieldToEventLoop } from '@/lib/event-loop';
import type { Language } from '@/lib/language';

import { findMemoryRecord, type MemoryStore } from './memory';
import { segmentText, type Segment } from './segmentation';
import type { SentenceTranslation, SentenceTranslator } from './sentence-translator';
import type { TranslatedSentence, TranslationEngine } from './types';

/** About one frame: the longest that translation holds the JavaScript thread between sentences. */
const YIELD_INTERVAL_MS = 16;

export interface EngineParts {
  /** The source language. */
  language: Language;
  memoryStore: MemoryStore;
  translateSentence: SentenceTranslator;
}

async function translateBody(body: string, parts: EngineParts): Promise<SentenceTranslation> {
  if (body.trim() === '')
    return { source: body, text: body, reading: body, glosses: [], isApproximate: false };
  // The analysis also runs for a stored sentence, because it supplies the glosses.
  const [translation, record] = await Promise.all([
    parts.translateSentence(body),
    findMemoryRecord(parts.memoryStore, body, parts.language),
  ]);
  if (!record) return translation;
  const reading = record.reading ?? translation.reading;
  return { ...translation, text: record.target, reading, isApproximate: false };
}

/** Line breaks and tabs stay. Within a line, Tagalog sentences take a space and Japanese ones none. */
function getSeparator(segment: Segment, text: string, language: Language, isLast: boolean): string {
  if (/[\r\n\t]/.test(segment.whitespace)) return segment.whitespace;
  if (isLast) return '';
  return language === 'tl' && /[。！？」]$/.test(text) ? '' : ' ';
}

async function translateSegment(
  segment: Segment,
  parts: EngineParts,
  isLast: boolean,
): Promise<TranslatedSentence> {
  const translation = await translateBody(segment.body, parts);
  const addAffixes = (body: string): string => segment.prefix + body + segment.suffix;
  // A colon replaces the full stop that a translated clause ends in.
  const removeFullStop = (body: string): string =>
    /^[:：]/.test(segment.suffix) ? body.replace(/[.。]$/, '') : body;
  const text = addAffixes(removeFullStop(translation.text));
  return {
    ...translation,
    source: addAffixes(segment.body),
    text,
    reading: addAffixes(removeFullStop(translation.reading)),
    separator: getSeparator(segment, text, parts.language, isLast),
  };
}

/** Builds the direction-independent part of the engine: segmentation, memory, yielding and cancellation. */
export function createTextTranslator(parts: EngineParts): TranslationEngine {
  return {
    async translateText(text, signal) {
      const segments = segmentText(text);
      const sentences: TranslatedSentence[] = [];
      let lastYieldTime = Date.now();
      for (const [index, segment] of segments.entries()) {
        if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
          await yieldToEventLoop();
          lastYieldTime = Date.now();
        }
        if (signal?.aborted) throw new CodedError('cancelled', `Translation aborted at sentence ${index}`);
        sentences.push(await translateSegment(segment, parts, index === segments.length - 1));
      }
      return { text: sentences.map((sentence) => sentence.text + sentence.separator).join(''), sentences };
    },
  };
}
