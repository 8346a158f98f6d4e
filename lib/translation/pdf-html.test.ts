import { createPdfHtml } from './pdf-html';
import type { ShareContent } from './share-content';

const LABELS = { title: '翻訳', tl: 'タガログ語', ja: '日本語', footer: 'Tulay' };
const CONTENT: ShareContent = { direction: 'tl-ja', sourceText: 'buto', text: '骨', romaji: '' };

test('markup in the texts and the title is escaped in the PDF', () => {
  const markup = '</td><img src=x>';
  const html = createPdfHtml(
    { ...CONTENT, sourceText: markup, text: markup, romaji: markup },
    { ...LABELS, title: markup },
  );
  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x&#62;');
});

test('the PDF marks Japanese text for Japanese glyph forms', () => {
  expect(createPdfHtml(CONTENT, LABELS)).toContain('<td lang="ja">骨</td>');
});
