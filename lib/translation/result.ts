import { z } from 'zod';

import { convertToRomaji } from '@/lib/japanese/romaji';
import type { Direction } from '@/lib/language';

import type { Translation, TranslatedSentence } from './types';

const MAX_SHORT_SENTENCE_COUNT = 6;
const MAX_SHORT_LENGTH = 280;

export const ENGINE_KINDS = ['offline', 'online'] as const;
export type EngineKind = (typeof ENGINE_KINDS)[number];

export const TRANSLATION_ORIGINS = ['typed', 'file', 'scan', 'phrase'] as const;
export type TranslationOrigin = (typeof TRANSLATION_ORIGINS)[number];

export const sentencesSchema: z.ZodType<TranslatedSentence[]> = z.array(
  z.object({
    source: z.string(),
    text: z.string(),
    separator: z.string(),
    reading: z.string(),
    glosses: z.array(
      z.object({ source: z.string(), target: z.string().nullable(), entryId: z.string().nullable() }),
    ),
    isApproximate: z.boolean(),
  }),
);

export interface TranslationResult extends Translation {
  direction: Direction;
  sourceText: string;
  engine: EngineKind;
}

/** A result and where its source came from: what is bookmarked, shared and saved. */
export interface TranslationRecord extends TranslationResult {
  origin: TranslationOrigin;
  fileName: string | null;
}

export function isApproximate({ sentences }: Translation): boolean {
  return sentences.some((sentence) => sentence.isApproximate);
}

/** Returns the romaji of the Japanese side, with its line breaks. */
export function getRomaji(sentences: readonly TranslatedSentence[]): string {
  return sentences
    .map(({ reading, separator }) => convertToRomaji(reading) + (separator || ' '))
    .join('')
    .trim();
}

/** Furigana and chips take a view for each word, so a long result shows them one sentence at a time. */
export function isLongResult({ text, sourceText, sentences }: TranslationResult): boolean {
  return (
    sentences.length > MAX_SHORT_SENTENCE_COUNT || Math.max(text.length, sourceText.length) > MAX_SHORT_LENGTH
  );
}
