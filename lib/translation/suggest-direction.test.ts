import { resolveDirection, suggestDirection } from './suggest-direction';

test.each([
  ['Nakatira ako sa 東京 mula noong isang taon.', 'tl-ja'],
  ['PTAの会費はATMで振り込んでください。', 'ja-tl'],
  ['ｶﾞｯｺｳ', 'ja-tl'],
  ['123', 'tl-ja'],
])('suggests for %s the direction %s', (text, expectedDirection) => {
  expect(suggestDirection(text)).toBe(expectedDirection);
});

test.each([
  ['先に食べてて😊', 'tl-ja', 'ja-tl'],
  ['Ingat ka pauwi!', 'ja-tl', 'tl-ja'],
  ['Ano ang 住民票?', 'tl-ja', 'tl-ja'],
  ['LINEしてね', 'ja-tl', 'ja-tl'],
  ['10:30', 'ja-tl', 'ja-tl'],
] as const)('%s with %s selected resolves to %s', (text, selectedDirection, expectedDirection) => {
  expect(resolveDirection(text, selectedDirection)).toBe(expectedDirection);
});
