import fc from 'fast-check';

import { containsJapanese, normalizeJapanese } from './kana';

test.each([
  ['ｶﾞｯｺｳ', 'がっこう'],
  ['ｹｱ･ﾌﾟﾗﾝ', 'けあ・ぷらん'],
  ['かぎ', 'かぎ'],
  ['ＡＴＭ', 'atm'],
  ['byōin', 'byoin'],
])('normalises %s to %s', (text, expected) => {
  expect(normalizeJapanese(text)).toBe(expected);
});

test.each([
  ['家', true],
  ['ｲｴ', true],
  ['𠮟る', true],
  ['bahay。', false],
])('containsJapanese(%s) is %s', (text, expected) => {
  expect(containsJapanese(text)).toBe(expected);
});

test('hiragana is unchanged by normalisation', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[ぁ-ゖー]*$/), (text) => normalizeJapanese(text) === text),
    { seed: 1 },
  );
});
