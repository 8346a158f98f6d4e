import type { SqlDatabase } from '@/lib/services/database';

import { decodeEntry } from '../entry-codec';
import { selectBestRanks, type SearchStore, type SenseReference } from './store';

/** Sorts after every character of a key. */
const LAST_CHARACTER = '\u{10FFFF}';

// The build stores the answer for every prefix that has many keys, so the range scan is always short.
const PREFIX_QUERY = `
  SELECT coalesce(
    (SELECT ranks FROM common_prefixes WHERE prefix = ?1),
    (SELECT group_concat(ranks) FROM search_keys WHERE key >= ?1 AND key < ?2)
  ) AS ranks`;

// Each list arrives as one JSON parameter, which has no length limit and crosses to native code once.
const KEYS_QUERY = 'SELECT key, ranks FROM search_keys WHERE key IN (SELECT value FROM json_each(?))';
const ENTRIES_QUERY = 'SELECT rank, entry FROM entries WHERE rank IN (SELECT value FROM json_each(?))';
const WORDS_QUERY = `
  SELECT word_rank AS wordRank, sense_index AS senseIndex, entry
  FROM word_senses JOIN entries ON rank = entry_rank
  WHERE word_rank IN (SELECT value FROM json_each(?))
  ORDER BY word_rank, position`;

/** Reads the tables that scripts/data/dictionary-database.ts writes. */
export function createSqlStore(database: SqlDatabase): SearchStore {
  async function queryList<Row>(sql: string, values: readonly (string | number)[]): Promise<Row[]> {
    return values.length === 0 ? [] : database.queryRows<Row>(sql, [JSON.stringify(values)]);
  }

  return {
    async findRanks(keys) {
      const rows = await queryList<{ key: string; ranks: string }>(KEYS_QUERY, keys);
      return new Map(rows.map(({ key, ranks }) => [key, parseRanks(ranks)]));
    },
    async findRanksByPrefix(prefix) {
      const [row] = await database.queryRows<{ ranks: string | null }>(PREFIX_QUERY, [
        prefix,
        prefix + LAST_CHARACTER,
      ]);
      return row?.ranks ? selectBestRanks(parseRanks(row.ranks)) : [];
    },
    async loadEntries(ranks) {
      const rows = await queryList<{ rank: number; entry: string }>(ENTRIES_QUERY, ranks);
      return new Map(rows.map(({ rank, entry }) => [rank, decodeEntry(entry)]));
    },
    async loadWords(ranks) {
      const rows = await queryList<{ wordRank: number; senseIndex: number; entry: string }>(
        WORDS_QUERY,
        ranks,
      );
      const words = new Map<number, SenseReference[]>();
      for (const { wordRank, senseIndex, entry } of rows) {
        words.set(wordRank, [...(words.get(wordRank) ?? []), { entry: decodeEntry(entry), senseIndex }]);
      }
      return words;
    },
  };
}

function parseRanks(ranks: string): number[] {
  return ranks.split(',').map(Number);
}
