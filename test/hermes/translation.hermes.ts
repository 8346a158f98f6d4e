import type { SqlDatabase, SqlValue } from '@/lib/services/database';
import { openTranslationEngine } from '@/lib/translation/engine';

import { assertEqual, defineTest, getFixtures } from './harness';
import type { RecordedRow, TranslationFixture } from './translation.fixtures';

function restoreValue(value: RecordedRow[string]): SqlValue {
  if (value === null || typeof value !== 'object') return value;
  return new Uint8Array(value.bytes.length).map((_, index) => value.bytes.charCodeAt(index));
}

function createReplayingPack({ rowsByQuery }: TranslationFixture): SqlDatabase {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('A pack is read-only'));
  return {
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      const query = JSON.stringify([sql, parameters]);
      const rows = rowsByQuery[query];
      if (!rows) throw new Error(`Node did not run the query ${query}`);
      return rows.map(
        (row) =>
          Object.fromEntries(
            Object.entries(row).map(([column, value]) => [column, restoreValue(value)]),
          ) as Row,
      );
    },
    runStatement: rejectWrite,
    executeScript: (sql) => (sql.startsWith('PRAGMA cache_size') ? Promise.resolve() : rejectWrite()),
    close: () => Promise.resolve(),
  };
}

for (const fixture of getFixtures<TranslationFixture[]>()) {
  const openedEngine = openTranslationEngine(fixture.language, createReplayingPack(fixture));
  for (const { text, expected } of fixture.cases) {
    defineTest(`translates ${JSON.stringify(text)} as Node does`, async () => {
      assertEqual(await (await openedEngine).translateText(text), expected);
    });
  }
}
