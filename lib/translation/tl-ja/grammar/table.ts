/**
 * Japanese text in the grammar tables: words separated by spaces, each with its reading after "="
 * unless it is all kana, as in 'の 後=あと で'.
 */
export type Notation = string;

export type Table<Rule> = ReadonlyMap<string, Rule>;

/** Indexes rules by their Tagalog spelling. A key lists alternatives with "|". */
export function createTable<Rule>(rules: Record<string, Rule>): Table<Rule> {
  return new Map(
    Object.entries(rules).flatMap(([keys, rule]) => keys.split('|').map((key) => [key, rule] as const)),
  );
}

/** Returns the set of the space-separated words in `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
