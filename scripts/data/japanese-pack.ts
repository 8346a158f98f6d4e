import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import type { Entry } from '@/lib/dictionary/entry';
import { encodeMorphemes, MORPHEME_SCHEMA } from '@/lib/japanese/tokenization/morpheme-store';
import { isSearchableSurface } from '@/lib/japanese/tokenization/tokenize';
import type { Tag } from '@/lib/japanese/tokenization/types';
import type { SqlDatabase } from '@/lib/services/database';
import type { WordPair } from '@/lib/translation/collocations';
import { LEXICON_SCHEMA, type Lexicon } from '@/lib/translation/ja-tl/lexicon';

import { insertRows } from './insert-rows';
import { buildIpadicDatabase } from './ipadic';
import {
  listDictionaryLexemes,
  listLightVerbLexemes,
  listWordPairLexemes,
  mergeLexemes,
} from './japanese-lexicon';
import { readTransferTable } from './japanese-transfer-table';

/** About the cost of an average IPADIC noun. */
const ADDED_NOUN_COST = 5000;

/** Copies the cached IPADIC tables, and returns the id of the common-noun tag. */
async function copyIpadicTables(database: SqlDatabase): Promise<number> {
  const source = openNodeDatabaseCopy(await buildIpadicDatabase());
  const [table] = await source.queryRows<{ rows: string }>(
    'SELECT json_group_array(json_array(surface, records)) AS rows FROM morphemes',
  );
  const [model] = await source.queryRows<{ metadata: string; connection_costs: Uint8Array; notice: string }>(
    'SELECT * FROM tokenizer_model',
  );
  await source.close();
  if (!table || !model) throw new Error('build/ipadic.db has no tokenizer_model row');
  await database.executeScript(MORPHEME_SCHEMA);
  await database.runStatement('INSERT INTO morphemes SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    table.rows,
  ]);
  await database.runStatement('INSERT INTO tokenizer_model VALUES (?, ?, ?)', [
    model.metadata,
    model.connection_costs,
    model.notice,
  ]);
  const { tags }: { tags: Tag[] } = JSON.parse(model.metadata);
  return tags.findIndex((tag) => tag.pos === '名詞,一般');
}

/** IPADIC dates from 2007. It splits a loanword that it lacks (スマホ) wrongly, unless the word is added. */
async function addLoanwords(database: SqlDatabase, lexicon: Lexicon, tagId: number): Promise<void> {
  const loanwords = [...lexicon.keys()].filter(
    (key) => /^[ァ-ヺー]{3,}$/.test(key) && isSearchableSurface(key),
  );
  await database.runStatement('INSERT OR IGNORE INTO morphemes SELECT value, ? FROM json_each(?)', [
    encodeMorphemes([{ tagId, cost: ADDED_NOUN_COST, reading: '', lemma: '' }]),
    JSON.stringify(loanwords),
  ]);
}

/** Writes the tables that only the Japanese pack has: IPADIC and the Japanese→Tagalog lexicon. */
export async function writeJapanesePackTables(
  database: SqlDatabase,
  entries: Entry[],
  wordPairs: WordPair[],
): Promise<void> {
  const lexicon = mergeLexemes([
    readTransferTable(entries),
    listWordPairLexemes(wordPairs, entries),
    listDictionaryLexemes(entries),
    listLightVerbLexemes(entries),
  ]);
  await database.executeScript(LEXICON_SCHEMA);
  await insertRows(
    database,
    'lexicon',
    [...lexicon].map(([key, lexemes]) => [key, JSON.stringify(lexemes)]),
  );
  await addLoanwords(database, lexicon, await copyIpadicTables(database));
}
