// Reads one query per line from stdin, and prints a JSON array of its matches per line.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { createDictionary } from '@/lib/dictionary/dictionary';
import type { SearchMatch } from '@/lib/dictionary/types';
import { CodedError } from '@/lib/errors';
import { DIRECTIONS } from '@/lib/language';

import { buildDictionaryDatabase } from './data/dictionary-database';
import { runCommand } from './run-command';

const optionsSchema = z.object({
  direction: z.enum(DIRECTIONS).default('tl-ja'),
  limit: z.coerce.number().int().positive().default(10),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({ options: { direction: { type: 'string' }, limit: { type: 'string' } } });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new CodedError('invalid_option', z.prettifyError(result.error));
  return result.data;
}

/** A JA→TL row holds several entries, and each is printed as an object of its own. */
function formatMatch({ entry, synonyms, matchType }: SearchMatch): object[] {
  return [entry, ...synonyms].map(({ id, tl, root, senses }) => ({
    id,
    tl,
    root,
    senses: senses.map(({ ja, reading }) => ({ ja, reading })),
    matchType,
  }));
}

runCommand(async () => {
  const { direction, limit } = parseOptions();
  const database = openNodeDatabaseCopy(await buildDictionaryDatabase());
  try {
    const dictionary = createDictionary(database);
    for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      const matches = await dictionary.searchEntries({ query, direction, limit });
      console.log(JSON.stringify(matches.flatMap(formatMatch).slice(0, limit)));
    }
  } finally {
    await database.close();
  }
});
