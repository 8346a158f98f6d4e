import { createTranslationRecord } from '@/test/fixtures/translation-record';

import { formatShareText, listParagraphRows, selectShareContent, type ShareContent } from './share-content';

function createContent(sourceText: string, text: string): ShareContent {
  return { direction: 'tl-ja', sourceText, text, romaji: '' };
}

test.each([
  {
    includesSource: true,
    includesRomaji: true,
    expected: 'Masakit ang ulo ko.\n\n頭が痛いです。\nAtama ga itai desu.',
  },
  { includesSource: true, includesRomaji: false, expected: 'Masakit ang ulo ko.\n\n頭が痛いです。' },
  { includesSource: false, includesRomaji: false, expected: '頭が痛いです。' },
])('shared text with source $includesSource and romaji $includesRomaji', ({ expected, ...options }) => {
  expect(formatShareText(selectShareContent(createTranslationRecord(), options))).toBe(expected);
});

test('the romaji of a Japanese source is left out with the source', () => {
  const record = createTranslationRecord({ direction: 'ja-tl' });
  expect(selectShareContent(record, { includesSource: false, includesRomaji: true }).romaji).toBe('');
});

test('paragraphs are paired in order', () => {
  expect(listParagraphRows(createContent('Oo.\n\nHindi.', 'はい。\r\nいいえ。'))).toEqual([
    createContent('Oo.', 'はい。'),
    createContent('Hindi.', 'いいえ。'),
  ]);
});

test('texts with different paragraph counts stay whole', () => {
  const content = createContent('Oo.\nHindi.', 'はい。いいえ。');
  expect(listParagraphRows(content)).toEqual([content]);
});
