import { openNodeDatabase, openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import type { Language } from '@/lib/language';
import { buildPackDatabase } from '@/scripts/data/packs';

import { openTranslationEngine } from './engine';
import { PACK_FORMAT_VERSION, SHARED_PACK_SCHEMA } from './pack-format';

const PACK_BUILD_TIMEOUT_MS = 240000;

it.each<[Language, string, string | RegExp]>([
  ['tl', 'Masakit ang ulo ko. May gamot po ba kayo?', '頭が痛いです。薬はありますか。'],
  ['ja', '頭が痛いです。', /^Masakit (po )?ang ulo ko\.$/],
])(
  'translates with the real %s pack',
  async (language, text, expected) => {
    const pack = openNodeDatabaseCopy(await buildPackDatabase(language));
    const translation = await (await openTranslationEngine(language, pack)).translateText(text);
    await pack.close();
    expect(translation.text).toMatch(expected);
  },
  PACK_BUILD_TIMEOUT_MS,
);

it.each([
  ['a database that is no pack', ''],
  [
    'a pack of a later format',
    `${SHARED_PACK_SCHEMA} INSERT INTO pack VALUES ('tl', ${PACK_FORMAT_VERSION + 1})`,
  ],
  [
    'the pack of the other language',
    `${SHARED_PACK_SCHEMA} INSERT INTO pack VALUES ('ja', ${PACK_FORMAT_VERSION})`,
  ],
])('refuses %s', async (_name, script) => {
  const pack = openNodeDatabase();
  await pack.executeScript(script);
  await expect(openTranslationEngine('tl', pack)).rejects.toMatchObject({ code: 'unknown_format' });
});
