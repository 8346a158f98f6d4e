import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { createDictionary } from '@/lib/dictionary/dictionary';
import type { SqlDatabase } from '@/lib/services/database';
import { buildDictionaryDatabase } from '@/scripts/data/dictionary-database';

import { getSenseRomaji } from './romaji';

const BUILD_TIMEOUT_MS = 300_000;

let database: SqlDatabase;
beforeAll(async () => {
  database = openNodeDatabaseCopy(await buildDictionaryDatabase());
}, BUILD_TIMEOUT_MS);
afterAll(() => database.close());

async function findRomaji(query: string): Promise<string> {
  const [match] = await createDictionary(database).searchEntries({ query, direction: 'ja-tl', limit: 1 });
  return getSenseRomaji(match!.entry.senses[match!.senseIndex]!);
}

test.each([
  ['a particle after kana', 'かさぶたができる', 'kasabuta ga dekiru'],
  ['an attributive verb', '気心の知れた人', 'kigokoro no shireta hito'],
  ['an auxiliary verb', '結婚している', 'kekkon shite iru'],
  ['the members of a compound noun', '交通事故証明書', 'kōtsū jiko shōmeisho'],
  ['the verb of a compound particle', '給料として受け取る', 'kyūryō to shite uketoru'],
  ['the particle へ, read e', '成功への道', 'seikō e no michi'],
  ['a verb that ends in う', 'つきまとうのをやめる', 'tsukimatou no o yameru'],
])('separates %s', async (_name, word, expected) => {
  expect(await findRomaji(word)).toBe(expected);
});

test.each([
  ['a compound verb', '光り輝く', 'hikarikagayaku'],
  ['a past form in だ', '落ち込んだ', 'ochikonda'],
  ['a hiragana noun', 'ちくわ', 'chikuwa'],
  ['a word that begins like a particle', 'へたり込む', 'hetarikomu'],
  ['a word that ends like a particle', '向こうずね', 'mukōzune'],
  ['a doubled consonant', '熱する', 'nessuru'],
])('does not split %s', async (_name, word, expected) => {
  expect(await findRomaji(word)).toBe(expected);
});

test('search finds a phrase by its spaced romaji', async () => {
  expect(await findRomaji('seikō e no michi')).toBe('seikō e no michi');
});
