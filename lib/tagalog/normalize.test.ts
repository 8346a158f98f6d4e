import fc from 'fast-check';

import { normalizeTagalog, removeStressMarks } from './normalize';

test.each([
  ['Salámat', 'salamat'],
  ['ＢＡＨＡＹ', 'bahay'],
  ['ako’y', "ako'y"],
  ['Niño', 'nino'],
  [' mag‐aral \n ka ', 'mag-aral ka'],
])('normalises %j to %j', (text, expected) => {
  expect(normalizeTagalog(text)).toBe(expected);
});

test('removing stress marks keeps ñ and case', () => {
  expect(removeStressMarks('Níño isdâ batà')).toBe('Niño isda bata');
});

test('normalising twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[ -~À-ÿＡ-Ｚ’]*$/), (text) => {
      expect(normalizeTagalog(normalizeTagalog(text))).toBe(normalizeTagalog(text));
    }),
    { seed: 1 },
  );
});
