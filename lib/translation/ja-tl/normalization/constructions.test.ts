import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a wording that depends on its context', () => {
  it.each([
    [
      'お世話になる of a relative thanks the listener',
      '母が大変お世話になりました。',
      'Salamat at tinulungan mo ang nanay ko',
    ],
    ['a 便 that is boarded is a flight', '次の便に乗ります。', 'flight'],
    ['高い before 買う is a price', '高いから、買いません。', 'Mahal'],
    ['an appliance that was left on is still on', '電気がつけっぱなしです。', 'Nakabukas pa rin ang ilaw'],
    ['で after an origin is the copula', 'ダバオの出身で、去年結婚しました。', 'Taga-Davao at'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
