import { getExportFileName } from './export-file-name';

test.each([
  { sourceText: 'Masakit ang ulo ko.', fileName: null, expected: 'Masakit ang ulo ko (ja).txt' },
  { sourceText: 'Oo.', fileName: '遠足のお知らせ.docx', expected: '遠足のお知らせ (ja).txt' },
  { sourceText: '../../a:b\n<c>%2f', fileName: null, expected: 'a b c 2f (ja).txt' },
  { sourceText: '???', fileName: null, expected: 'Tulay (ja).txt' },
  { sourceText: '😀'.repeat(100), fileName: null, expected: `${'😀'.repeat(40)} (ja).txt` },
])('names an export $expected', ({ expected, ...record }) => {
  expect(getExportFileName({ direction: 'tl-ja', ...record }, 'txt')).toBe(expected);
});
