import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { openNodeDatabase } from '@/adapters/node/sqlite';
import { getDirectionFrom, LANGUAGES, type Language } from '@/lib/language';
import type { PackRelease } from '@/lib/translation/manifest';
import { PACK_FORMAT_VERSION } from '@/lib/translation/pack-format';

import { buildIfStale } from './build-cache';
import { writeJapanesePackTables } from './japanese-pack';
import { resolveProjectPath } from './paths';
import { readPhrasebook } from './phrasebook';
import { readCollocations } from './read-collocations';
import { readDictionaryEntries } from './read-dictionary';
import { readFormulas } from './read-formulas';
import { writeSharedPackTables } from './shared-pack-tables';
import { writeTagalogPackTables } from './tagalog-pack';

export const PACK_DIRECTORY = resolveProjectPath('build/packs');

const VERSION_LENGTH = 12;
const SHARED_INPUTS = [
  'data',
  'scripts/data',
  'lib/dictionary/entry.ts',
  'lib/japanese',
  'lib/tagalog',
  ...['collocations', 'memory', 'pack-format', 'patterns', 'segmentation', 'tagalog-spelling'].map(
    (name) => `lib/translation/${name}.ts`,
  ),
];
const INPUTS: Record<Language, string[]> = {
  tl: [...SHARED_INPUTS, 'lib/translation/tl-ja/lexicon'],
  ja: [
    ...SHARED_INPUTS,
    'lib/translation/ja-tl/lexicon.ts',
    'lib/translation/ja-tl/generation/verb-forms.ts',
  ],
};
const TABLE_WRITERS = { tl: writeTagalogPackTables, ja: writeJapanesePackTables };

export function getPackPath(language: Language): string {
  return path.join(PACK_DIRECTORY, `${language}.db`);
}

async function writePack(language: Language, filePath: string): Promise<void> {
  const entries = readDictionaryEntries();
  const { wordPairs, expressions } = readCollocations(getDirectionFrom(language), entries);
  const examples = [...readPhrasebook(), ...entries.flatMap((entry) => entry.example ?? [])];
  const database = openNodeDatabase(filePath);
  try {
    await database.executeScript('PRAGMA journal_mode = OFF; BEGIN');
    await writeSharedPackTables(database, language, readFormulas(), examples);
    await TABLE_WRITERS[language](database, [...entries, ...expressions], wordPairs);
    await database.executeScript('COMMIT; VACUUM');
  } finally {
    await database.close();
  }
}

/** Builds the uncompressed pack if it is stale, and returns its path. */
export function buildPackDatabase(language: Language): Promise<string> {
  return buildIfStale({
    outputPath: getPackPath(language),
    inputPaths: INPUTS[language].map((inputPath) => resolveProjectPath(inputPath)),
    writeOutput: (temporaryPath) => writePack(language, temporaryPath),
  });
}

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The version is in the file name, so a cache can never serve an old pack under a new checksum. */
async function buildDownload(language: Language): Promise<PackRelease> {
  const databaseBytes = readFileSync(await buildPackDatabase(language));
  const version = hashBytes(databaseBytes).slice(0, VERSION_LENGTH);
  const fileName = `${language}-${version}.db.gz`;
  const downloadPath = await buildIfStale({
    outputPath: path.join(PACK_DIRECTORY, fileName),
    inputPaths: [],
    writeOutput: (temporaryPath) => writeFileSync(temporaryPath, gzipSync(databaseBytes)),
  });
  const downloadBytes = readFileSync(downloadPath);
  readdirSync(PACK_DIRECTORY)
    .filter((name) => name.startsWith(`${language}-`) && !name.startsWith(fileName))
    .forEach((name) => rmSync(path.join(PACK_DIRECTORY, name), { force: true }));
  return {
    lang: language,
    version,
    formatVersion: PACK_FORMAT_VERSION,
    sizeBytes: downloadBytes.length,
    installedSizeBytes: databaseBytes.length,
    checksum: hashBytes(downloadBytes),
    url: `/packs/${fileName}`,
  };
}

/** Builds the stale packs and their downloads. manifest.json is written only when it covers every language. */
export async function buildPacks(languages: readonly Language[] = LANGUAGES): Promise<PackRelease[]> {
  const releases: PackRelease[] = [];
  for (const language of languages) releases.push(await buildDownload(language));
  if (LANGUAGES.every((language) => languages.includes(language))) {
    const manifest = `${JSON.stringify(releases, null, 2)}\n`;
    await buildIfStale({
      outputPath: path.join(PACK_DIRECTORY, 'manifest.json'),
      inputPaths: releases.map(({ url }) => path.join(PACK_DIRECTORY, path.basename(url))),
      writeOutput: (temporaryPath) => writeFileSync(temporaryPath, manifest),
    });
  }
  return releases;
}
