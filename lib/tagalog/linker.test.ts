import { attachContraction, attachLinker, stripLinker } from './linker';

test.each([
  ['maganda', 'magandang'],
  ['ulan', 'ulang'],
  ['mabait', 'mabait na'],
])('links %s as %s', (word, expected) => {
  expect(attachLinker(word)).toBe(expected);
});

test.each([
  ['magandang', 'maganda', 'linker'],
  ['ulang', 'ulan', 'linker'],
  ['ako’y', 'ako', 'ay'],
  ["ngayo'y", 'ngayon', 'ay'],
  ["iba't", 'iba', 'at'],
])('strips %s to %s', (word, base, suffix) => {
  expect(stripLinker(word)).toContainEqual({ base, suffix });
});

test('strips nothing from a word without a linker', () => {
  expect(stripLinker('bahay')).toEqual([]);
});

test.each([
  ['ako', 'ay', "ako'y"],
  ['bahay', 'at', 'bahay at'],
] as const)('joins %s and %s as %s', (word, particle, expected) => {
  expect(attachContraction(word, particle)).toBe(expected);
});
