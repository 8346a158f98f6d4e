import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { LANGUAGES, type Language } from '@/lib/language';
import type { SqlValue } from '@/lib/services/database';
import { openTranslationEngine } from '@/lib/translation/engine';
import type { Translation } from '@/lib/translation/types';
import { buildPackDatabase } from '@/scripts/data/packs';

/** A row in JSON: a BLOB is an object that holds one character for each byte. */
export type RecordedRow = Record<string, string | number | null | { bytes: string }>;

export interface TranslationFixture {
  language: Language;
  /** Hermes has no SQLite, so it replays the pack's answers, keyed by the JSON of the SQL and its parameters. */
  rowsByQuery: Record<string, RecordedRow[]>;
  cases: { text: string; expected: Translation }[];
}

const TEXTS: Record<Language, string[]> = {
  tl: [
    'Masakit ang ulo ko. May gamot po ba kayo?',
    "Hindi pa po ako nakakapagbayad ng upa kasi late ang suweldo ko't nagkasakit ang anak ko.",
    '1. Pumunta sa city hall sa Marso 3, alas-diyes y medya ng umaga.\n2. Magdala ng ¥1,500 (walang sukli).',
    'd2 na aq, i-text mo ko sa 090-1234-5678 😊 https://example.com/a?b=c',
    'Sinabi ni Ginoong Peña na "mag-iingat" daw ang mga xyzzy.',
  ],
  ja: [
    '頭が痛いです。薬はありますか。',
    '給料が遅れたので、まだ家賃を払っていません。',
    '①令和7年3月3日の午前10時半に市役所へ来てください。\n②１，５００円が必要です。',
    '駅に着いたら090-1234-5678に電話してね😊 https://example.com/a?b=c',
    '田中さんは「ｷｦﾂｹﾃ」と𠮷野さんに言いました。',
  ],
};

function recordRow(row: Record<string, SqlValue>): RecordedRow {
  const recordValue = (value: SqlValue): RecordedRow[string] =>
    value instanceof Uint8Array ? { bytes: Buffer.from(value).toString('latin1') } : value;
  return Object.fromEntries(Object.entries(row).map(([column, value]) => [column, recordValue(value)]));
}

async function createFixture(language: Language): Promise<TranslationFixture> {
  const fixture: TranslationFixture = { language, rowsByQuery: {}, cases: [] };
  const pack = openNodeDatabaseCopy(await buildPackDatabase(language));
  const engine = await openTranslationEngine(language, {
    ...pack,
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      const rows = await pack.queryRows<Record<string, SqlValue>>(sql, parameters);
      fixture.rowsByQuery[JSON.stringify([sql, parameters])] = rows.map(recordRow);
      return rows as Row[];
    },
  });
  for (const text of TEXTS[language])
    fixture.cases.push({ text, expected: await engine.translateText(text) });
  await pack.close();
  return fixture;
}

export function createFixtures(): Promise<TranslationFixture[]> {
  return Promise.all(LANGUAGES.map(createFixture));
}
