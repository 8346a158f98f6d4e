import { z } from 'zod';

import { isKana, normalizeJapanese } from '@/lib/japanese/kana';
import { normalizeTagalog, removeStressMarks } from '@/lib/tagalog/normalize';

import { CATEGORY_IDS } from './categories';
import type { Entry } from './entry';
import type { Dictionary } from './types';

export const MAX_WORD_LENGTH = 100;
export const USER_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'adverb', 'phrase', 'other'] as const;

const DUPLICATE_SEARCH_LIMIT = 50;

// Issue messages are codes that the form maps to translated text.
const wordTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\0\t\r\n]+/g, ' '))
  .trim()
  .max(MAX_WORD_LENGTH, 'tooLong');

export const userWordInputSchema = z.object({
  tl: wordTextSchema.min(1, 'required'),
  ja: wordTextSchema.min(1, 'required'),
  reading: wordTextSchema,
  pos: z.enum(USER_PARTS_OF_SPEECH).nullable(),
  categoryId: z.enum(CATEGORY_IDS).nullable(),
});
export type UserWordInput = z.infer<typeof userWordInputSchema>;

export interface UserWord extends UserWordInput {
  id: string;
  createdAt: string;
}

export function convertToEntry(word: UserWord): Entry {
  const reading = word.reading || (isKana(word.ja) ? word.ja : '');
  return {
    id: word.id,
    source: 'user',
    tl: removeStressMarks(word.tl),
    stressedTl: word.tl,
    variants: [],
    pos: word.pos,
    root: null,
    verb: null,
    semanticClass: null,
    frequencyBand: 1,
    categoryId: word.categoryId,
    labels: [],
    senses: [
      {
        ja: word.ja,
        reading,
        wordClass: 'expression',
        particle: null,
        isPreferred: false,
        variants: [],
        note: null,
      },
    ],
    example: null,
  };
}

/** Whether a built-in entry or one of `userEntries` already pairs these two words. */
export async function isDuplicateWord(
  dictionary: Dictionary,
  userEntries: readonly Entry[],
  { tl, ja }: UserWordInput,
): Promise<boolean> {
  const matches = await dictionary.searchEntries({
    query: tl,
    direction: 'tl-ja',
    limit: DUPLICATE_SEARCH_LIMIT,
  });
  return [...userEntries, ...matches.map((match) => match.entry)].some(
    (entry) =>
      normalizeTagalog(entry.tl) === normalizeTagalog(tl) &&
      entry.senses.some((sense) => normalizeJapanese(sense.ja) === normalizeJapanese(ja)),
  );
}
