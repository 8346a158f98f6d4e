import { openJapanesePack } from '@/test/fixtures/japanese-translator';

import { createSqlLexiconStore } from '../lexicon';
import type { Respelling } from './kana-spelling';
import { REWRITES, standardizeText } from './standardize-text';

const getPack = openJapanesePack();

function standardizeWithPack(text: string): Promise<Respelling> {
  return standardizeText(text, createSqlLexiconStore(getPack()));
}

describe('standardizeText', () => {
  it.each([
    ['kana nouns and verbs', 'びょういんで くすりを のみます。', '病院で薬を飲みます。'],
    ['readings in parentheses', '薬(くすり)を飲(の)む。', '薬を飲む。'],
    ['kana counters', '6がつ 3かの 9じに', '6月3日の9時に'],
    ['an auxiliary after a space', '窓を 開けて ください。', '窓を開けてください。'],
    ['a verb form that its object selects', 'シャツを きて います。', 'シャツを着ています。'],
    ['a contracted negative past', '行かんかった。', '行かなかった。'],
    ['a Kansai negative', '飲まへんよ。', '飲まないよ。'],
    ['a respectful potential', 'お使いになれません。', 'お使いいただけません。'],
    ['both blood pressure readings', '上が120で下が70です。', '120/70です。'],
    ['one blood pressure reading', '下が100以上です。', '最低血圧が100以上です。'],
    ['the ミリ of a liquid as a volume', 'シロップは1回5ミリです。', 'シロップは1回5ミリリットルです。'],
    ['the ミリ of a tablet as a weight', '5ミリの錠剤です。', '5ミリグラムの錠剤です。'],
    ['a plain apology', '申し訳ないのですが、休みます。', '申し訳ありませんが、休みます。'],
    ['a quoted prohibition', '来ないでと頼んだ。', '来ないように頼んだ。'],
  ])('rewrites %s', async (_, text, expected) => {
    expect((await standardizeWithPack(text)).text).toBe(expected);
  });

  it.each([
    ['a space between a family name and a given name', '山田 花子です。'],
    ['the 上 of a length', '上が12センチです。'],
    ['the ミリ of rainfall', '降水量は50ミリです。'],
    ['a stem that ends in て', 'ごみを捨ててね。'],
    ['the 満 of 未満', '6歳未満3歳以上'],
    ['限り as a noun', '数に限りがあります。'],
    ['the Sunday before', '試験の前の日曜日'],
    ['なって as a verb', '怖くなって言えなかった。'],
    ['the へん of a word', 'このへんはたいへんだ。'],
  ])('keeps %s', async (_, text) => {
    expect((await standardizeWithPack(text)).text).toBe(text);
  });

  it('reports a kana word that has several spellings', async () => {
    expect((await standardizeWithPack('はしが あります。')).isAmbiguous).toBe(true);
  });
});

describe('REWRITES', () => {
  it.each(REWRITES)('%s matches its example', (pattern, replacement, example) => {
    expect(example.replace(pattern, replacement)).not.toBe(example);
  });
});
