import { cleanText } from './clean-text';

test.each([
  ['vertical punctuation', '﹁はい︒﹂', '「はい。」'],
  ['radicals in place of kanji', '\u2f47本の校\u2ed1', '日本の校長'],
  ['a hyphenation point', '課税\u2027非課税', '課税・非課税'],
  ['a ligature', '\ufb01esta', 'fiesta'],
  ['a symbol-font bullet', '\uf0b7 gatas', '• gatas'],
  ['a decomposed voicing mark', 'か\u3099き\u3099', 'がぎ'],
  ['invisible characters', '\ufeffsala\u00admat\u0000', 'salamat'],
])('replaces %s', (_name, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});

test('keeps full-width digits and circled numbers', () => {
  expect(cleanText('①　５月')).toBe('①　５月');
});
