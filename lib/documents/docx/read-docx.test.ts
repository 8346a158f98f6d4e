import { createDocx, createParagraphs, createRun } from '@/scripts/sample-files/docx-builder';

import { readDocx } from './read-docx';

const textBox = `<w:txbxContent>${createParagraphs(['sa kahon'])}</w:txbxContent>`;
const createCell = (text: string) => `<w:tc>${createParagraphs([text])}</w:tc>`;
const createField = (code: string) =>
  `<w:r><w:fldChar w:fldCharType="begin"/><w:instrText>${code}</w:instrText><w:fldChar w:fldCharType="end"/></w:r>`;

test.each([
  ['joins the runs of a paragraph', createRun('sala') + createRun('mat &amp; po'), 'salamat & po'],
  [
    'reads the base of furigana only',
    `<w:r><w:ruby><w:rt>${createRun('がっこう')}</w:rt><w:rubyBase>${createRun('学校')}</w:rubyBase></w:ruby></w:r>`,
    '学校',
  ],
  [
    'reads the base of a furigana field',
    createField('EQ \\* hps10 \\o\\ad(\\s\\up 9(がっこう),学校)'),
    '学校',
  ],
  ['omits other field codes', createField('HYPERLINK "mailto:a,b"') + createRun('sulat'), 'sulat'],
  [
    'accepts tracked changes',
    `<w:del><w:r><w:delText>Lunes</w:delText><w:tab/></w:r></w:del><w:ins>${createRun('Martes')}</w:ins>`,
    'Martes',
  ],
  [
    'reads moved text once',
    `<w:moveFrom>${createRun('po')}</w:moveFrom><w:moveTo>${createRun('po')}</w:moveTo>`,
    'po',
  ],
  ['omits hidden text', `<w:r><w:rPr><w:vanish/></w:rPr><w:t>lihim</w:t></w:r>${createRun('kita')}`, 'kita'],
  ['omits tab stop definitions', `<w:pPr><w:tabs><w:tab/></w:tabs></w:pPr>${createRun('a')}`, 'a'],
  ['keeps tabs and line breaks', '<w:r><w:t>a</w:t><w:tab/><w:t>b</w:t><w:br/><w:t>c</w:t></w:r>', 'a\tb\nc'],
])('%s', async (_name, paragraphXml, expectedText) => {
  expect(await readDocx(createDocx(`<w:p>${paragraphXml}</w:p>`))).toEqual([expectedText]);
});

test('reads a table row by row', async () => {
  const rows = [
    ['a', 'b'],
    ['c', 'd'],
  ].map((cells) => `<w:tr>${cells.map(createCell).join('')}</w:tr>`);
  expect(await readDocx(createDocx(`<w:tbl>${rows.join('')}</w:tbl>`))).toEqual(['a', 'b', 'c', 'd']);
});

test('reads a text box once, after the paragraph that anchors it', async () => {
  const drawing = `<mc:AlternateContent><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></mc:AlternateContent>`;
  const bytes = createDocx(`<w:p>${createRun('una ')}<w:r>${drawing}</w:r>${createRun('at huli')}</w:p>`);
  expect(await readDocx(bytes)).toEqual(['una at huli', 'sa kahon']);
});

test('reads footnotes after the body', async () => {
  const bytes = createDocx(createParagraphs(['katawan']), { footnotes: createParagraphs(['tala']) });
  expect(await readDocx(bytes)).toEqual(['katawan', 'tala']);
});

test('reads a repeated header once, without its page number', async () => {
  const header = createParagraphs(['みどり小学校', '- 1 -']);
  const bytes = createDocx(createParagraphs(['本文']), { header1: header, header2: header });
  expect(await readDocx(bytes)).toEqual(['みどり小学校', '本文']);
});
