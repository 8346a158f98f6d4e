import { z } from 'zod';

import { containsJapanese, containsKanji } from '@/lib/japanese/kana';
import { DIRECTIONS } from '@/lib/language';
import { SLOT, SLOT_TYPES } from '@/lib/translation/patterns';
import { segmentText } from '@/lib/translation/segmentation';

import { resolveProjectPath } from './paths';
import { readDirectoryRows } from './read-directory-rows';

const FORMULA_DIRECTORY = resolveProjectPath('data/translation/formulas');

/** The `direction` column of the translation tables, as the directions in which a row applies. */
export const directionsSchema = z
  .enum(['both', ...DIRECTIONS])
  .transform((cell) => DIRECTIONS.filter((direction) => cell === 'both' || cell === direction));

export const readingSchema = z
  .string()
  .min(1)
  .refine((reading) => !containsKanji(reading), 'expected no kanji');

const VALID_SLOT = new RegExp(`\\{(${SLOT_TYPES.join('|')})\\d?\\}`, 'g');

function listSlots(wording: string): string[] {
  return (wording.match(SLOT) ?? []).sort();
}

function isOneSentence(wording: string): boolean {
  const segments = segmentText(wording);
  return segments.length === 1 && segments[0]?.body === wording;
}

const wordingSchema = z
  .string()
  .refine(isOneSentence, 'expected one sentence, without a list marker, a colon or outer spaces')
  .refine(
    (text) => !/[{}]/.test(text.replace(VALID_SLOT, '')),
    `expected slots among ${SLOT_TYPES.join(', ')}`,
  )
  .refine((text) => new Set(listSlots(text)).size === listSlots(text).length, 'expected distinct slot names');

const wordingsSchema = z
  .string()
  .transform((cell): unknown => cell.split('|'))
  .pipe(z.tuple([wordingSchema], wordingSchema));

/** A source wording that is only slots would match almost any sentence. */
function isAnchored(wording: string): boolean {
  return /\p{L}/u.test(wording.replace(SLOT, '')) && !/\}\s*\{/.test(wording);
}

const formulaSchema = z
  .object({ direction: directionsSchema, tl: wordingsSchema, ja: wordingsSchema, reading: readingSchema })
  .refine(({ tl }) => !tl.some(containsJapanese), 'expected no Japanese in tl')
  .refine(
    ({ direction, tl, ja }) => direction.every((each) => (each === 'tl-ja' ? tl : ja).every(isAnchored)),
    'expected a word in each source wording and between its slots',
  )
  .refine(
    ({ tl, ja, reading }) =>
      [...tl, ...ja].every((text) => String(listSlots(text)) === String(listSlots(reading))),
    'expected the same slots in every wording and in reading',
  )
  .transform(({ direction, ...wordings }) => ({ directions: direction, ...wordings }));

export type Formula = z.infer<typeof formulaSchema>;

/** Reads and validates every formula table. Throws `invalid_data`, naming each invalid row's file and line. */
export function readFormulas(directory = FORMULA_DIRECTORY): Formula[] {
  return readDirectoryRows(directory, formulaSchema);
}
