import fc from 'fast-check';

import { alignFurigana } from './furigana';

function formatFurigana(text: string, reading: string): string {
  return alignFurigana(text, reading)
    .map((segment) => (segment.reading ? `[${segment.text}:${segment.reading}]` : segment.text))
    .join('');
}

test.each([
  ['食べる', 'たべる', '[食:た]べる'],
  ['在留カード', 'ざいりゅうカード', '[在留:ざいりゅう]カード'],
  ['パン', 'パン', 'パン'],
  ['一ヶ月', 'いっかげつ', '[一ヶ月:いっかげつ]'],
  ['母は花が好きです。', 'はは は はな が すき です。', '[母:はは]は[花:はな]が[好:す]きです。'],
  ['3日に来て', 'みっか に きて', '[3日:みっか]に[来:き]て'],
  ['３時にATMへ', '3じ に ATM へ', '３[時:じ]にATMへ'],
  ['はい、今、行きます。', 'はい、 いま、 いきます。', 'はい、[今:いま]、[行:い]きます。'],
  ['喫茶店', 'kissaten', '[喫茶店:kissaten]'],
  ['家', '', '家'],
])('aligns %s with %j', (text, reading, expected) => {
  expect(formatFurigana(text, reading)).toBe(expected);
});

test('aligns a long text in which every split is possible', () => {
  expect(formatFurigana('母は'.repeat(2000), 'ははは'.repeat(2000))).toBe('[母:はは]は'.repeat(2000));
});

test('the segments of any text concatenate to that text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[家食はべカー3A、。 ]*$/));
  fc.assert(
    fc.property(texts, texts, (text, reading) => {
      expect(
        alignFurigana(text, reading)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
