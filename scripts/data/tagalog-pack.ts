import type { Entry } from '@/lib/dictionary/entry';
import type { SqlDatabase } from '@/lib/services/database';
import type { WordPair } from '@/lib/translation/collocations';
import { buildLexicon } from '@/lib/translation/tl-ja/lexicon/build';
import { LEXICON_SCHEMA } from '@/lib/translation/tl-ja/lexicon/store';

import { insertRows } from './insert-rows';
import { readLoanwords } from './read-collocations';

/** Writes the tables that only the Tagalog pack has: entries, their inflected forms, and collocations. */
export async function writeTagalogPackTables(
  database: SqlDatabase,
  entries: readonly Entry[],
  wordPairs: readonly WordPair[],
): Promise<void> {
  const { forms, collocations } = buildLexicon([...entries, ...readLoanwords(entries)], wordPairs);
  const lexiconEntries = [...new Set(forms.map((form) => form.entry))];
  const indexesByEntry = new Map(lexiconEntries.map((entry, index) => [entry, index]));
  await database.executeScript(LEXICON_SCHEMA);
  await insertRows(
    database,
    'entries',
    lexiconEntries.map((entry, index) => [index, JSON.stringify(entry)]),
  );
  await insertRows(
    database,
    'forms',
    forms.map(({ key, entry, steps }) => [key, indexesByEntry.get(entry) ?? null, steps.join()]),
  );
  await insertRows(
    database,
    'collocations',
    collocations.map((collocation) => [collocation.noun, JSON.stringify(collocation)]),
  );
}
