import { CodedError } from '@/lib/errors';
import type { SqlDatabase, SqlValue } from '@/lib/services/database';
import { normalizeTagalog } from '@/lib/tagalog/normalize';

import type { CategoryId } from './categories';
import type { Entry } from './entry';
import { decodeEntry } from './entry-codec';
import { createKey, getJapaneseKey, getTagalogKey } from './search/keys';
import { getSense } from './search/matches';
import { createMemoryStore } from './search/memory-store';
import { searchStores } from './search/search';
import { segmentText } from './search/segment-text';
import { createSqlStore } from './search/sql-store';
import { getValues, type SearchStore } from './search/store';
import type { Dictionary, StudyEntryFilter } from './types';
import { getWordOfDayIndex } from './word-of-day';

const ENTRIES_BY_ID_QUERY = `
  SELECT entry FROM json_each(?) AS requested
  JOIN entry_ids ON entry_ids.id = requested.value
  JOIN entries ON rank = entry_rank
  ORDER BY requested.key`;

// Entries that are not family-safe have no day_order, and their indexes wrap around.
const WORD_OF_DAY_QUERY =
  'SELECT entry FROM entries WHERE day_order = ? % (SELECT max(day_order) + 1 FROM entries)';

// json_each yields its rows in rowid order, so SQLite needs no sort and stops at the limit.
const FAMILY_SAFE_IDS_QUERY = `
  SELECT entry_ids.id FROM json_each(?1) AS requested
  CROSS JOIN entry_ids ON entry_ids.id = requested.value
  CROSS JOIN entries ON rank = entry_rank
  WHERE day_order IS NOT NULL AND (?2 IS NULL OR category = ?2)
  ORDER BY requested.rowid LIMIT ?3`;

// The subquery sorts ranks alone, so only the entries of the page are read.
const CATEGORY_PAGE_QUERY = `
  SELECT entry FROM entries
  WHERE rank IN (SELECT rank FROM entries WHERE category = ? ORDER BY rank LIMIT ? OFFSET ?)
  ORDER BY rank`;
const NO_LIMIT = -1;

/** A list of user entries is indexed once, for as long as the caller keeps passing the same array. */
const userStores = new WeakMap<readonly Entry[], SearchStore>();

/** Returns the dictionary over a database that scripts/data/dictionary-database.ts built. */
export function createDictionary(database: SqlDatabase): Dictionary {
  const store = createSqlStore(database);

  async function queryEntries(sql: string, parameters: SqlValue[]): Promise<Entry[]> {
    const rows = await database.queryRows<{ entry: string }>(sql, parameters);
    return rows.map(({ entry }) => decodeEntry(entry));
  }

  function getEntries(entryIds: readonly string[]): Promise<Entry[]> {
    return queryEntries(ENTRIES_BY_ID_QUERY, [JSON.stringify(entryIds)]);
  }

  async function getEntryCount(): Promise<number> {
    const [row] = await database.queryRows<{ count: number }>('SELECT max(rank) + 1 AS count FROM entries');
    return row?.count ?? 0;
  }

  function listStores(userEntries: readonly Entry[] = []): SearchStore[] {
    if (userEntries.length === 0) return [store];
    const userStore = userStores.get(userEntries) ?? createMemoryStore(userEntries);
    userStores.set(userEntries, userStore);
    return [userStore, store];
  }

  return {
    getEntryCount,
    searchEntries: (request) => searchStores(listStores(request.userEntries), request),
    segmentText: (text, language, userEntries) => segmentText(listStores(userEntries), text, language),
    getEntries,
    getEntriesByJapanese: (word, reading) => findEntriesByJapanese(store, word, reading),
    getEntriesByRoot: (root) => findEntriesByRoot(store, root),
    getEntriesByCategory: (categoryId, page) =>
      queryEntries(CATEGORY_PAGE_QUERY, [categoryId, page?.limit ?? NO_LIMIT, page?.offset ?? 0]),
    getStudyEntries: async (filter) => getEntries(await listStudyIds(database, filter)),
    async filterFamilySafeIds(entryIds, { categoryId, limit = NO_LIMIT }) {
      const rows = await database.queryRows<{ id: string }>(FAMILY_SAFE_IDS_QUERY, [
        JSON.stringify(entryIds),
        categoryId ?? null,
        limit,
      ]);
      return rows.map(({ id }) => id);
    },
    async getCategoryCounts() {
      const rows = await database.queryRows<{ category: CategoryId; count: number }>(
        'SELECT category, count(*) AS count FROM entries WHERE category IS NOT NULL GROUP BY category',
      );
      return Object.fromEntries(rows.map(({ category, count }) => [category, count]));
    },
    async getWordOfDay(localDate) {
      const [entry] = await queryEntries(WORD_OF_DAY_QUERY, [
        getWordOfDayIndex(localDate, await getEntryCount()),
      ]);
      if (!entry) throw new CodedError('empty_dictionary', `No family-safe entry exists for ${localDate}`);
      return entry;
    },
  };
}

/** Excludes ids here instead of in SQL, where each of a learner's thousands of words would be a lookup. */
async function listStudyIds(database: SqlDatabase, filter: StudyEntryFilter): Promise<string[]> {
  const { categoryId, pos, excludedIds = new Set(), limit } = filter;
  // The unary plus keeps SQLite on the category's index, which is the more selective one.
  const posCondition = categoryId ? 'AND +pos = ?2' : 'AND pos = ?2';
  const [row] = await database.queryRows<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT id FROM entries
       WHERE study_order IS NOT NULL ${categoryId ? 'AND category = ?1' : ''} ${pos ? posCondition : ''}
       ORDER BY study_order LIMIT ?3)`,
    [categoryId ?? null, pos ?? null, limit + excludedIds.size],
  );
  const entryIds = JSON.parse(row?.ids ?? '[]') as string[];
  return entryIds.filter((id) => !excludedIds.has(id)).slice(0, limit);
}

async function findSortedRanks(store: SearchStore, keys: string[]): Promise<number[]> {
  const ranks = [...(await store.findRanks(keys)).values()].flat();
  return [...new Set(ranks)].sort((first, second) => first - second);
}

async function findEntriesByJapanese(store: SearchStore, word: string, reading: string): Promise<Entry[]> {
  const ranks = await findSortedRanks(store, [createKey('japanese', getJapaneseKey(word))]);
  return getValues(await store.loadWords(ranks), ranks)
    .flat()
    .filter((reference) => getSense(reference).ja === word && getSense(reference).reading === reading)
    .map(({ entry }) => entry);
}

async function findEntriesByRoot(store: SearchStore, root: string): Promise<Entry[]> {
  const text = getTagalogKey(root);
  const ranks = await findSortedRanks(store, [createKey('root', text), createKey('headword', text)]);
  return getValues(await store.loadEntries(ranks), ranks).filter((entry) =>
    [entry.root ?? '', entry.tl].map(normalizeTagalog).includes(normalizeTagalog(root)),
  );
}
