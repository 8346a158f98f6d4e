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
import type { Dictionary } from './types';
import { getWordOfDayIndex } from './word-of-day';

const ENTRIES_BY_ID_QUERY = `
  SELECT entry FROM json_each(?) AS requested
  JOIN entry_ids ON entry_ids.id = requested.value
  JOIN entries ON rank = entry_rank
  ORDER BY requested.key`;

// Entries that are not family-safe have no day_order, and their indexes wrap around.
const WORD_OF_DAY_QUERY =
  'SELECT entry FROM entries WHERE day_order = ? % (SELECT max(day_order) + 1 FROM entries)';

/** A list of user entries is indexed once, for as long as the caller keeps passing the same array. */
const userStores = new WeakMap<readonly Entry[], SearchStore>();

/** Returns the dictionary over a database that scripts/data/dictionary-database.ts built. */
export function createDictionary(database: SqlDatabase): Dictionary {
  const store = createSqlStore(database);

  async function queryEntries(sql: string, parameters: SqlValue[]): Promise<Entry[]> {
    const rows = await database.queryRows<{ entry: string }>(sql, parameters);
    return rows.map(({ entry }) => decodeEntry(entry));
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
    getEntries: (entryIds) => queryEntries(ENTRIES_BY_ID_QUERY, [JSON.stringify(entryIds)]),
    getEntriesByJapanese: (word, reading) => findEntriesByJapanese(store, word, reading),
    getEntriesByRoot: (root) => findEntriesByRoot(store, root),
    getEntriesByCategory: (categoryId) =>
      queryEntries('SELECT entry FROM entries WHERE category = ? ORDER BY rank', [categoryId]),
    getStudyEntries({ categoryId, offset = 0, limit }) {
      const condition = categoryId ? 'category = ? AND study_order IS NOT NULL' : 'study_order IS NOT NULL';
      const sql = `SELECT entry FROM entries WHERE ${condition} ORDER BY study_order LIMIT ? OFFSET ?`;
      return queryEntries(sql, [...(categoryId ? [categoryId] : []), limit, offset]);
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
