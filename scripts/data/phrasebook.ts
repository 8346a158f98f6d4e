import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { alignFurigana } from '@/lib/japanese/furigana';
import { containsJapanese, containsKanji } from '@/lib/japanese/kana';
import { PHRASE_SECTIONS, SITUATION_IDS, type Phrase } from '@/lib/phrasebook/phrase';

import { buildIfStale } from './build-cache';
import { resolveProjectPath } from './paths';
import { assertUniqueRows, createDataError, readLocatedRows } from './read-table';

const PHRASEBOOK_DIRECTORY = resolveProjectPath('data/phrasebook');

function isReadingOf(ja: string, reading: string): boolean {
  const segments = alignFurigana(ja, reading);
  const isUnaligned = segments.length === 1 && /[ぁ-ん]/.test(ja);
  return !containsKanji(ja) || !isUnaligned;
}

const rowSchema = z
  .object({
    section: z.enum(PHRASE_SECTIONS),
    tl: z
      .string()
      .min(1)
      .refine((text) => !containsJapanese(text), 'must not contain Japanese'),
    ja: z.string().refine(containsJapanese, 'must be Japanese'),
    reading: z.string().refine((text) => containsJapanese(text) && !containsKanji(text), 'must be kana'),
  })
  .refine(({ ja, reading }) => isReadingOf(ja, reading), {
    path: ['reading'],
    message: 'does not match the kana of ja',
  });

/** Reads and validates the phrases of every situation, in display order. */
export function readPhrasebook(directory = PHRASEBOOK_DIRECTORY): Phrase[] {
  const unlistedName = readdirSync(directory).find(
    (name) => !SITUATION_IDS.some((id) => name === `${id}.tsv`),
  );
  if (unlistedName)
    throw createDataError(path.join(directory, unlistedName), 'the name is not in SITUATION_IDS');
  return SITUATION_IDS.flatMap((situationId) => {
    const rows = readLocatedRows(path.join(directory, `${situationId}.tsv`), rowSchema);
    assertUniqueRows(rows, 'phrase', ({ section, ja }) => `${section} ${ja}`);
    return rows.map(({ row }) => ({ situationId, ...row }));
  });
}

export function buildPhrasebook(): Promise<string> {
  return buildIfStale({
    outputPath: resolveProjectPath('assets/generated/phrasebook.json'),
    inputPaths: [__filename, PHRASEBOOK_DIRECTORY, resolveProjectPath('lib/phrasebook/phrase.ts')],
    writeOutput: (temporaryPath) => writeFileSync(temporaryPath, JSON.stringify(readPhrasebook())),
  });
}
