import { suggestDirection } from './suggest-direction';

test.each([
  ['Nakatira ako sa 東京 mula noong isang taon.', 'tl-ja'],
  ['PTAの会費はATMで振り込んでください。', 'ja-tl'],
  ['ｶﾞｯｺｳ', 'ja-tl'],
  ['123', 'tl-ja'],
])('suggests for %s the direction %s', (text, expectedDirection) => {
  expect(suggestDirection(text)).toBe(expectedDirection);
});
