import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CATEGORY_IDS } from '@/lib/dictionary/categories';
import {
  AFFIX_CLASSES,
  PARTS_OF_SPEECH,
  SEMANTIC_CLASSES,
  USAGE_LABELS,
  VOICES,
  WORD_CLASSES,
  type Entry,
  type Sense,
  type VerbGrammar,
} from '@/lib/dictionary/entry';
import { removeStressMarks } from '@/lib/tagalog/normalize';

import { resolveProjectPath } from './paths';
import { assertUniqueRows, readLocatedRows, splitList } from './read-table';

export const DICTIONARY_DIRECTORY = resolveProjectPath('data/dictionary');

const SENSE_FIELDS = ['word', 'reading', 'wordClass', 'particle', 'preferred', 'variants', 'note'];
const PARTICLES = ['を', 'に', 'が', 'と', 'で', 'から', 'へ', 'について', 'より'] as const;
const KANA_WORD = /^[ぁ-ゖァ-ヴー・、。！？〜 ]+$/;

export const entryIdSchema = z.string().regex(/^[1-9]\d*$/, 'expected a positive integer');

const senseSchema = z
  .strictObject({
    word: z.string().min(1),
    reading: z.string(),
    wordClass: z.enum(WORD_CLASSES),
    particle: z.enum(['', ...PARTICLES]).default(''),
    preferred: z.enum(['', '*']).default(''),
    variants: z.string().default(''),
    note: z.string().default(''),
  })
  .refine(({ word, reading }) => KANA_WORD.test(reading || word), 'expected a kana reading')
  .transform((fields): Sense => ({
    ja: fields.word,
    reading: fields.reading || fields.word,
    wordClass: fields.wordClass,
    particle: fields.particle || null,
    isPreferred: fields.preferred === '*',
    variants: splitList(fields.variants),
    note: fields.note || null,
  }));

const cellsSchema = z.object({
  id: entryIdSchema,
  headword: z.string().regex(/^[A-Za-zÀ-ÿ0-9'][A-Za-zÀ-ÿ0-9' .-]*$/, 'expected a word in Latin letters'),
  pos: z.enum(PARTS_OF_SPEECH),
  senses: z
    .string()
    .transform((cell): unknown => cell.split(';').map(splitSenseFields))
    .pipe(z.tuple([senseSchema], senseSchema)),
  root: z.string().regex(/^[a-zñ' -]*$/, 'expected lower-case letters without stress marks'),
  affix: z.enum(['', ...AFFIX_CLASSES]),
  voice: z.enum(['', ...VOICES]),
  semantic_class: z.enum(['', ...SEMANTIC_CLASSES]),
  band: z.enum(['1', '2', '3', '4', '5']),
  category: z.enum(['', ...CATEGORY_IDS]),
  labels: z
    .string()
    .transform(splitList)
    .pipe(z.array(z.enum(USAGE_LABELS))),
  variants: z.string(),
  irregular_forms: z.string().regex(/^([^,]+,[^,]+,[^,]+)?$/, 'expected completed,ongoing,future'),
  example_tl: z.string(),
  example_ja: z.string(),
  example_reading: z.string(),
});
type Cells = z.infer<typeof cellsSchema>;

const entrySchema = cellsSchema
  .refine(
    ({ pos, affix, voice }) => [affix, voice].every((cell) => (cell !== '') === (pos === 'verb')),
    'a verb requires affix and voice, and other parts of speech take neither',
  )
  .refine(
    (cells) => [cells.example_ja, cells.example_reading].every((cell) => !cell === !cells.example_tl),
    'an example requires example_tl, example_ja and example_reading',
  )
  .transform(createEntry);

/** Reads and validates every TSV file of `directory`. Throws `invalid_data`, naming the file and line. */
export function readDictionaryEntries(directory = DICTIONARY_DIRECTORY): Entry[] {
  const rows = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readLocatedRows(path.join(directory, fileName), entrySchema));
  assertUniqueRows(rows, 'id', (entry) => entry.id);
  assertUniqueRows(rows, 'entry', (entry) =>
    [entry.stressedTl, entry.pos, entry.verb?.affixClass].join(' ').trim(),
  );
  return rows.map(({ row }) => row);
}

function splitSenseFields(sense: string): Record<string, string> {
  return Object.fromEntries(
    sense.split('|').map((field, index) => [SENSE_FIELDS[index] ?? `field ${index + 1}`, field]),
  );
}

function createVerbGrammar({ affix, voice, irregular_forms }: Cells): VerbGrammar | null {
  if (!affix || !voice) return null;
  const [completed, ongoing, future] = splitList(irregular_forms);
  const irregularForms = completed && ongoing && future ? { completed, ongoing, future } : null;
  return { affixClass: affix, voice, irregularForms };
}

function createEntry(cells: Cells): Entry {
  return {
    id: cells.id,
    source: 'builtin',
    tl: removeStressMarks(cells.headword),
    stressedTl: cells.headword,
    variants: splitList(cells.variants),
    pos: cells.pos,
    root: cells.root || null,
    verb: createVerbGrammar(cells),
    semanticClass: cells.semantic_class || null,
    frequencyBand: Number(cells.band),
    categoryId: cells.category || null,
    labels: cells.labels,
    senses: cells.senses,
    example: cells.example_tl
      ? { tl: cells.example_tl, ja: cells.example_ja, reading: cells.example_reading }
      : null,
  };
}
