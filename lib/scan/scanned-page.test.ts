import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { createDictionary } from '@/lib/dictionary/dictionary';
import type { SqlDatabase } from '@/lib/services/database';
import type { RecognizedElement, RecognizedLine } from '@/lib/services/scanning';
import { buildDictionaryDatabase } from '@/scripts/data/dictionary-database';

import { createScannedPage } from './scanned-page';

let database: SqlDatabase;
beforeAll(async () => {
  database = openNodeDatabaseCopy(await buildDictionaryDatabase());
}, 120_000);
afterAll(() => database.close());

/** A horizontal element whose characters are 10 × 10; a final full stop inks half of its cell. */
function createElement(text: string, x = 0, y = 0): RecognizedElement {
  return { text, box: { x, y, width: text.length * 10 - (text.endsWith('。') ? 5 : 0), height: 10 } };
}

function scanLines(...lines: RecognizedLine[]) {
  return createScannedPage([lines], createDictionary(database));
}

test.each([
  ['capitals and punctuation', '“SALAMAT!”', 'salamat'],
  ['an inflected form', 'kumakain,', 'kumain'],
])('resolves a Tagalog word with %s', async (_name, text, expectedHeadword) => {
  const { words } = await scanLines([createElement(text)]);
  expect(words).toMatchObject([
    { match: { entry: { tl: expectedHeadword } }, boxes: [createElement(text).box] },
  ]);
});

test('an unknown word has a box and no match', async () => {
  expect((await scanLines([createElement('Xqzvw')])).words).toMatchObject([{ text: 'Xqzvw', match: null }]);
});

test('a number has no box', async () => {
  expect((await scanLines([createElement('1,500')])).words).toEqual([]);
});

test('Japanese boxes are dictionary words, whatever the fragments', async () => {
  const { words } = await scanLines([
    createElement('学'),
    createElement('校へ行き', 10),
    createElement('ます', 50),
  ]);
  expect(words.map(({ text, boxes }) => [text, boxes[0]?.x, boxes[0]?.width])).toEqual([
    ['学校', 0, 20],
    ['へ', 20, 10],
    ['行きます', 30, 40],
  ]);
});

test('a vertical line is divided from top to bottom', async () => {
  const { words } = await scanLines([{ text: '私の学校', box: { x: 5, y: 0, width: 10, height: 40 } }]);
  expect(words.at(-1)?.boxes).toEqual([{ x: 5, y: 20, width: 10, height: 20 }]);
});

test('a word that wraps has a box on each line', async () => {
  const { words } = await scanLines(
    [createElement('明日は朝の八時に学')],
    [createElement('校へ行きます。', 0, 14)],
  );
  expect(words.find((word) => word.text === '学校')?.boxes).toEqual([
    { x: 80, y: 0, width: 10, height: 10 },
    { x: 0, y: 14, width: 10, height: 10 },
  ]);
});

test('a bilingual line has words of both languages', async () => {
  const { words } = await scanLines([createElement('病院'), createElement('ospital', 40)]);
  expect(words.map(({ text, language }) => [text, language])).toEqual([
    ['病院', 'ja'],
    ['ospital', 'tl'],
  ]);
});

test('the lines of a sign make one sentence', async () => {
  const lines = ['BAWAL', 'PUMARADA', 'DITO'].map((text, index) => [createElement(text, 0, index * 14)]);
  expect((await scanLines(...lines)).text).toBe('BAWAL PUMARADA DITO');
});
