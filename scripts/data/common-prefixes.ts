import { selectBestRanks } from '@/lib/dictionary/search/store';

/** The most ranks that a prefix search reads from the key table. */
const MAXIMUM_SCANNED_RANK_COUNT = 150;

type KeyRow = readonly [key: string, ranks: readonly number[]];

/** Returns the best ranks of each key prefix that has more than `MAXIMUM_SCANNED_RANK_COUNT`. */
export function findCommonPrefixes(rows: readonly KeyRow[], prefixLength = 1): [string, number[]][] {
  const rowsByPrefix = new Map<string, KeyRow[]>();
  for (const row of rows) {
    if (row[0].length < prefixLength) continue;
    const prefix = row[0].slice(0, prefixLength);
    const group = rowsByPrefix.get(prefix);
    if (group) group.push(row);
    else rowsByPrefix.set(prefix, [row]);
  }
  return [...rowsByPrefix].flatMap(([prefix, group]): [string, number[]][] => {
    const ranks = group.flatMap(([, keyRanks]) => keyRanks);
    if (ranks.length <= MAXIMUM_SCANNED_RANK_COUNT) return [];
    return [[prefix, selectBestRanks(ranks)], ...findCommonPrefixes(group, prefixLength + 1)];
  });
}
