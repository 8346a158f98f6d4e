import { findMatchRange } from './highlight';

test.each([
  ['kumáin', 'MAI', 'mái'],
  ['kuma\u0301in', 'ma', 'ma\u0301'],
  ['mag-áral', 'magar', 'mag-ár'],
  ['ｶﾞｯｺｳ', 'がっ', 'ｶﾞｯ'],
  ['𠮟る', 'る', 'る'],
  ['かぎ', 'かき', null],
  ['bahay', ' ', null],
])('in %s, %j highlights %j', (text, query, expected) => {
  const range = findMatchRange(text, query);
  expect(range && text.slice(range.start, range.end)).toBe(expected);
});
