import { getKatakanaGuide, splitSyllables } from './pronunciation';

test.each([
  ['kumáin', 'ku MA in', 'クマーイン'],
  ['isdâ', 'is DA', 'イスダ'],
  ['salámat', 'sa LA mat', 'サラーマット'],
  ['trabáho', 'tra BA ho', 'トラバーホ'],
  ['maglútò', 'mag LU to', 'マグルート'],
  ['mag-áral', 'mag A ral', 'マグアーラル'],
  ['pangálan', 'pa NGA lan', 'パンガーラン'],
  ['istasyón', 'is tas YON', 'イスタション'],
  ['mga tíket', 'ma NGA TI ket', 'マンガ・ティーケット'],
])('reads %s as %s and %s', (headword, syllables, guide) => {
  const texts = splitSyllables(headword).map(({ text, isStressed }) =>
    isStressed ? text.toUpperCase() : text,
  );
  expect([texts.join(' '), getKatakanaGuide(headword)]).toEqual([syllables, guide]);
});

test.each(['kapehan', 'báyad sa overtime', 'mag-text', 'ATM 2', ''])('gives no guide for %j', (headword) => {
  expect([splitSyllables(headword), getKatakanaGuide(headword)]).toEqual([[], null]);
});

test('gives no guide for an English monosyllable', () => {
  expect(getKatakanaGuide('bus', ['english'])).toBeNull();
});
