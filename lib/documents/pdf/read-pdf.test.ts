import { createNoticePdf, JAPANESE_NOTICE } from '@/test/fixtures/documents';
import { createPdf, layOutLines, type PdfText } from '@/scripts/sample-files/pdf-builder';

import { readPdf } from './read-pdf';

const LEFT_COLUMN = ['Sarado ang opisina sa Lunes dahil sa', 'pista ng bayan.'];
const RIGHT_COLUMN = ['Dalhin ang inyong pasaporte at ang', 'bagong litrato.'];
const VERTICAL_LINES = ['住所が変わったときは市役所の窓', '口で手続きをしてください。'];

function stackCharacters(text: string, x: number): PdfText[] {
  return Array.from(text, (character, index) => ({ text: character, x, y: 780 - 10 * index }));
}

test('reads Japanese without an embedded font, and joins a wrapped line', async () => {
  expect(await readPdf(createNoticePdf())).toEqual(JAPANESE_NOTICE);
});

test.each<[string, PdfText[], string[]]>([
  [
    'joins the lines of a vertical font',
    VERTICAL_LINES.map((text, index) => ({ text, x: 500 - 16 * index, y: 780, isVertical: true })),
    [VERTICAL_LINES.join('')],
  ],
  [
    'joins vertical text that is drawn character by character',
    VERTICAL_LINES.flatMap((text, index) => stackCharacters(text, 500 - 16 * index)),
    [VERTICAL_LINES.join('')],
  ],
  [
    'keeps two columns apart when they are drawn row by row',
    [...layOutLines(LEFT_COLUMN), ...layOutLines(RIGHT_COLUMN, 300)].sort(
      (first, second) => second.y - first.y,
    ),
    [LEFT_COLUMN.join(' '), RIGHT_COLUMN.join(' ')],
  ],
  [
    'joins a sentence that continues in the next column',
    [...layOutLines(LEFT_COLUMN.slice(0, 1), 50, 60), ...layOutLines(LEFT_COLUMN.slice(1), 300)],
    [LEFT_COLUMN.join(' ')],
  ],
  [
    'reads a table row by row',
    [...layOutLines(['基本給', '残業代']), ...layOutLines(['200,000', '18,500'], 200)].sort(
      (first, second) => second.y - first.y,
    ),
    ['基本給', '200,000', '残業代', '18,500'],
  ],
  [
    'omits furigana',
    [
      { text: 'がっこう', x: 50, y: 790, size: 5 },
      { text: '学校へ行きます。', x: 50, y: 780 },
    ],
    ['学校へ行きます。'],
  ],
  [
    'keeps right-aligned lines apart',
    [
      { text: 'みどり市立みどり小学校', x: 400, y: 780 },
      { text: '校長', x: 490, y: 766 },
    ],
    ['みどり市立みどり小学校', '校長'],
  ],
  [
    'removes quarter-em padding around digits',
    [
      { text: '締切は', x: 50, y: 780 },
      { text: '５', x: 82.5, y: 780 },
      { text: '月です', x: 95, y: 780 },
    ],
    ['締切は５月です'],
  ],
  ['joins full-width letters in a vertical line', stackCharacters('ＦＡＸで送る', 500), ['ＦＡＸで送る']],
  [
    'keeps the space after a label that is drawn character by character',
    Array.from('場所　公園', (text, index) => ({ text, x: 50 + 10 * index, y: 780 })),
    ['場所　公園'],
  ],
  ['reads overprinted bold text once', [50, 50.3].map((x) => ({ text: '重要', x, y: 780 })), ['重要']],
  [
    'joins a letter-spaced label',
    [
      { text: '氏', x: 50, y: 780 },
      { text: '名', x: 80, y: 780 },
    ],
    ['氏名'],
  ],
])('%s', async (_name, texts, expectedParagraphs) => {
  expect(await readPdf(createPdf(texts))).toEqual(expectedParagraphs);
});

test('joins a sentence that continues on the next page', async () => {
  const bytes = createPdf(layOutLines(LEFT_COLUMN.slice(0, 1), 50, 60), layOutLines(LEFT_COLUMN.slice(1)));
  expect(await readPdf(bytes)).toEqual([LEFT_COLUMN.join(' ')]);
});
