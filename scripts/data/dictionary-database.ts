import { openNodeDatabase, openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import type { Entry } from '@/lib/dictionary/entry';
import { encodeEntry } from '@/lib/dictionary/entry-codec';
import { buildSearchIndex } from '@/lib/dictionary/search/search-index';
import { createSqlMorphemeStore } from '@/lib/japanese/tokenization/morpheme-store';
import { addPhraseRomaji } from '@/lib/japanese/word-spacing';
import type { SqlDatabase } from '@/lib/services/database';

import { buildIfStale } from './build-cache';
import { findCommonPrefixes } from './common-prefixes';
import { orderStudyEntries, orderWordsOfDay } from './entry-order';
import { insertRows } from './insert-rows';
import { buildIpadicDatabase } from './ipadic';
import { resolveProjectPath } from './paths';
import { DICTIONARY_DIRECTORY, readDictionaryEntries } from './read-dictionary';
import { readReplacedIds, REPLACED_IDS_PATH } from './released-ids';

const SCHEMA = `
  CREATE TABLE entries (
    rank INTEGER PRIMARY KEY, id TEXT NOT NULL, category TEXT, pos TEXT,
    study_order INTEGER, day_order INTEGER, entry TEXT NOT NULL
  );
  CREATE INDEX entries_by_category ON entries (category, study_order);
  CREATE INDEX entries_by_pos ON entries (pos, study_order);
  CREATE INDEX entries_by_study_order ON entries (study_order, id);
  CREATE INDEX entries_by_day_order ON entries (day_order);
  -- Holds the id of each entry, and each replaced id.
  CREATE TABLE entry_ids (id TEXT PRIMARY KEY, entry_rank INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE word_senses (
    word_rank INTEGER, position INTEGER, entry_rank INTEGER NOT NULL, sense_index INTEGER NOT NULL,
    PRIMARY KEY (word_rank, position)
  ) WITHOUT ROWID;
  -- In both tables, ranks is a comma-separated ascending list.
  CREATE TABLE search_keys (key TEXT PRIMARY KEY, ranks TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE common_prefixes (prefix TEXT PRIMARY KEY, ranks TEXT NOT NULL) WITHOUT ROWID;
`;

const CODE_PATHS = [
  'lib/dictionary',
  'lib/sort-by-score.ts',
  'lib/tagalog',
  'lib/japanese',
  ...['common-prefixes', 'dictionary-database', 'entry-order', 'ipadic', 'read-dictionary'].map(
    (name) => `scripts/data/${name}.ts`,
  ),
].map((codePath) => resolveProjectPath(codePath));

type Row = (string | number | null)[];

/** Builds the bundled dictionary unless it is up to date, and returns its path. */
export function buildDictionaryDatabase(): Promise<string> {
  return buildIfStale({
    outputPath: resolveProjectPath('assets/generated/dictionary.db'),
    inputPaths: [DICTIONARY_DIRECTORY, REPLACED_IDS_PATH, ...CODE_PATHS],
    async writeOutput(temporaryPath) {
      const entries = await readEntriesWithRomaji();
      const replacedIds = readReplacedIds(new Set(entries.map(({ id }) => id)));
      const database = openNodeDatabase(temporaryPath);
      try {
        await writeDictionaryTables(database, entries, replacedIds);
      } finally {
        await database.close();
      }
    },
  });
}

async function readEntriesWithRomaji(): Promise<Entry[]> {
  const ipadicDatabase = openNodeDatabaseCopy(await buildIpadicDatabase());
  try {
    return await addPhraseRomaji(readDictionaryEntries(), createSqlMorphemeStore(ipadicDatabase));
  } finally {
    await ipadicDatabase.close();
  }
}

/** Fills an empty `database` with the tables that `createDictionary` reads. */
export async function writeDictionaryTables(
  database: SqlDatabase,
  unorderedEntries: readonly Entry[],
  replacedIds: ReadonlyMap<string, string> = new Map(),
): Promise<void> {
  const { entries, words, ranksByKey } = buildSearchIndex(unorderedEntries);
  const ranks = mapIdsToIndexes(entries);
  const studyOrders = mapIdsToIndexes(orderStudyEntries(entries));
  const dayOrders = mapIdsToIndexes(orderWordsOfDay(entries));
  // SQLite appends sorted keys much faster than it inserts scattered ones.
  const keyRows = [...ranksByKey.keys()]
    .sort()
    .map((key): [string, number[]] => [key, ranksByKey.get(key) ?? []]);
  const joinRanks = ([key, keyRanks]: [string, number[]]): Row => [key, keyRanks.join()];

  const tables: Record<string, Row[]> = {
    entries: entries.map((entry, rank) => [
      rank,
      entry.id,
      entry.categoryId,
      entry.pos,
      studyOrders.get(entry.id) ?? null,
      dayOrders.get(entry.id) ?? null,
      encodeEntry(entry),
    ]),
    entry_ids: [
      ...ranks,
      ...[...replacedIds].map(([id, replacementId]) => [id, ranks.get(replacementId) ?? null]),
    ],
    word_senses: words.flatMap((senses, wordRank) =>
      senses.map(({ entryRank, senseIndex }, position) => [wordRank, position, entryRank, senseIndex]),
    ),
    search_keys: keyRows.map(joinRanks),
    common_prefixes: findCommonPrefixes(keyRows).map(joinRanks),
  };
  // A failed build is discarded, so it needs no journal.
  await database.executeScript(
    `PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -65536; ${SCHEMA} BEGIN;`,
  );
  for (const [tableName, rows] of Object.entries(tables)) await insertRows(database, tableName, rows);
  await database.executeScript('COMMIT; VACUUM;');
}

function mapIdsToIndexes(entries: readonly Entry[]): Map<string, number> {
  return new Map(entries.map(({ id }, index) => [id, index]));
}
