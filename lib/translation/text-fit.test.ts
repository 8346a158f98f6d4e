import fc from 'fast-check';

import { breakJapaneseLines, findFittingFontSize } from './text-fit';

test.each([
  { name: 'a short text takes the largest size', text: 'はい。', expected: 50 },
  { name: 'a longer text takes a smaller size', text: 'あ'.repeat(40), expected: 30 },
  { name: 'line breaks take height', text: 'あ\n'.repeat(6), expected: 30 },
  { name: 'a long word is not broken', text: 'nakakapagpabagabag', expected: 20 },
  { name: 'a text that fits at no size gives null', text: 'あ'.repeat(5000), expected: null },
])('$name', ({ text, expected }) => {
  const blocks = [{ text, getFontSize: (size: number) => size }];
  expect(findFittingFontSize(blocks, [50, 30, 20], { width: 300, height: 300 })).toBe(expected);
});

test.each([
  ['頭が痛いです。薬はありますか。', '頭が痛いです。\n薬はありますか。'],
  ['住民票を1通お願いします。', '住民票を1通\nお願いします。'],
  ['ペニシリンのアレルギーがあります。', 'ペニシリンの\nアレルギー\nがあります。'],
  ['Masakit po ang ulo ko ngayon.', 'Masakit po ang ulo ko ngayon.'],
])('%s breaks only between Japanese phrases', (text, expected) => {
  expect(breakJapaneseLines(text, 40, 340)).toBe(expected);
});

test('breaking lines changes only white space', () => {
  const unit = fc.constantFrom(...'お願いご飯をア、。」 a1\n😀');
  const removeSpaces = (text: string) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 60 }), (text) => {
      expect(removeSpaces(breakJapaneseLines(text, 40, 340))).toBe(removeSpaces(text));
    }),
    { seed: 1 },
  );
});
