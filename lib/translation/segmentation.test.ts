import fc from 'fast-check';

import { MAX_SENTENCE_LENGTH, segmentText } from './segmentation';

function listBodies(text: string): string[] {
  return segmentText(text).map((segment) => segment.body);
}

it.each([
  ['Tagalog sentences', 'Oo. Bakit? Sige!', ['Oo.', 'Bakit?', 'Sige!']],
  ['Japanese sentences', 'はい。なぜ？いいよ！', ['はい。', 'なぜ？', 'いいよ！']],
  ['lines', 'Pangalan\nTirahan', ['Pangalan', 'Tirahan']],
  ['a label from its value', 'Oras: 7:30', ['Oras', '7:30']],
  ['nothing at a title', 'Si Dr. Cruz ito.', ['Si Dr. Cruz ito.']],
  ['nothing between a month and its day', 'Sa Sept. 12 ang uwi ko.', ['Sa Sept. 12 ang uwi ko.']],
  ['after a name that is spelt like a month', 'Ako si Jun. Salamat.', ['Ako si Jun.', 'Salamat.']],
  ['nothing at a decimal point', '38.5 ang lagnat.', ['38.5 ang lagnat.']],
  [
    'nothing inside a URL',
    'Tingnan ang https://a.jp/b?c=d ngayon.',
    ['Tingnan ang https://a.jp/b?c=d ngayon.'],
  ],
  ['nothing inside quotation marks', '「はい。」と言った。', ['「はい。」と言った。']],
  ['nothing from blank text', ' \n ', []],
])('splits %s', (_name, text, expected) => {
  expect(listBodies(text)).toEqual(expected);
});

it.each(['1. ', '- ', '・', '(a) ', '①', '😊 '])('sets the prefix %j apart', (prefix) => {
  expect(segmentText(`${prefix}Pangalan`)).toEqual([
    { prefix, body: 'Pangalan', suffix: '', whitespace: '' },
  ]);
});

it('sets trailing emoji apart', () => {
  expect(segmentText('Salamat! 🙏🏽 Ingat.')[0]).toEqual({
    prefix: '',
    body: 'Salamat!',
    suffix: ' 🙏🏽',
    whitespace: ' ',
  });
});

it('limits the length of a sentence that has no end', () => {
  expect(Math.max(...listBodies('salita '.repeat(500)).map((body) => body.length))).toBeLessThanOrEqual(
    MAX_SENTENCE_LENGTH,
  );
});

it('loses no character after the leading whitespace', () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('. ', '。', '\n', '1. ', '😊', '「', '」', ': ', ' '),
  );
  fc.assert(
    fc.property(fc.array(pieces), (parts) => {
      const text = parts.join('');
      const restored = segmentText(text).map(
        ({ prefix, body, suffix, whitespace }) => prefix + body + suffix + whitespace,
      );
      expect(restored.join('')).toBe(text.trimStart());
    }),
    { seed: 1, numRuns: 500 },
  );
});
