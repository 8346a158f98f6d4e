import { containsJapanese } from '@/lib/japanese/kana';

import { joinLineTexts, splitIntoParagraphs } from './wrapped-lines';

function joinBlock(texts: string[]): string[] {
  const lines = texts.map((text) => ({
    text,
    start: 0,
    end: text.length * (containsJapanese(text) ? 10 : 5),
    fontSize: 10,
  }));
  return splitIntoParagraphs(lines).map((paragraph) => joinLineTexts(paragraph.map((line) => line.text)));
}

test.each([
  [
    'before a capitalised name',
    ['Ipadala ang inyong sagot sa aming tanggapan sa', 'Maynila.'],
    'Ipadala ang inyong sagot sa aming tanggapan sa Maynila.',
  ],
  ['at a Tagalog hyphen', ['Gusto niyang mag-', 'aral.'], 'Gusto niyang mag-aral.'],
  ['before a particle', ['保険証', 'を見せてください。'], '保険証を見せてください。'],
])('joins a line that wraps %s', (_name, texts, expectedText) => {
  expect(joinBlock(texts)).toEqual([expectedText]);
});

test.each([
  ['list items', ['・上履きと体操服と赤白帽子を入れる袋をひとつ', '・水筒']],
  ['labelled lines', ['日時：五月十四日の午前九時から午後三時ごろまで', '場所：みどり公園']],
  ['short labels of equal length', ['基本給', '残業代', '交通費']],
  ['a heading and its text', ['Paalala', 'Sarado ang opisina sa Lunes dahil sa pista ng bayan.']],
])('keeps %s apart', (_name, texts) => {
  expect(joinBlock(texts)).toEqual(texts);
});
