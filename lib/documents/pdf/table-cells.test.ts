import { createPdf, layOutLines, type PdfText } from '@/scripts/sample-files/pdf-builder';

import { readPdf } from './read-pdf';

/** Draws `rows` cell by cell in 10-point type, with each column at its x in `columnStarts`. */
function layOutTable(rows: string[][], columnStarts: number[]): PdfText[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => ({ text, x: columnStarts[columnIndex]!, y: 780 - 14 * rowIndex })),
  );
}

test.each<[string, string[][], number[]]>([
  [
    'a payslip with an amount 0.4 em before the next label',
    [
      ['基本給', '２１００００円', '健康保険料', '１３９７２円'],
      ['残業代', '３２４５０円', '厚生年金保険料', '２５６２０円'],
    ],
    [50, 84, 158, 232],
  ],
  [
    'a Tagalog payslip with a label 0.4 em before its amount',
    [
      ['Batayang sahod', '18,000.00', 'Kontribusyon sa SSS', '810.00'],
      ['Sobrang oras', '2,450.50', 'Buwis', '1,125.75'],
    ],
    [50, 126.3, 175, 273.5],
  ],
  [
    'a fee table with long labels of equal length',
    [
      ['住民票の写し（世帯全員）', '３００円'],
      ['住民票記載事項証明書一式', '３５０円'],
    ],
    [50, 300],
  ],
  [
    'a table in lower case',
    [
      ['paracetamol', '2 tableta', 'umaga'],
      ['amoxicillin', '1 kapsula', 'gabi'],
    ],
    [50, 150, 250],
  ],
  [
    'a calendar with one-letter headings',
    [
      ['月', '火', '水'],
      ['可燃', '資源', '不燃'],
    ],
    [50, 75, 100],
  ],
])('reads %s cell by cell', async (_name, rows, columnStarts) => {
  expect(await readPdf(createPdf(layOutTable(rows, columnStarts)))).toEqual(rows.flat());
});

test('keeps an amount apart from the wrapped cell before it', async () => {
  const bytes = createPdf([
    { text: '在留カードまたはマイナ', x: 50, y: 780 },
    { text: 'ンバーカードの再発行料', x: 50, y: 766 },
    { text: '８００円', x: 200, y: 780 },
  ]);
  expect(await readPdf(bytes)).toEqual(['在留カードまたはマイナンバーカードの再発行料', '８００円']);
});

test.each<[string, string[][], string[]]>([
  [
    'letter-spaced labels',
    [
      ['氏', '名'],
      ['住', '所'],
    ],
    ['氏名', '住所'],
  ],
  [
    'list items',
    [
      ['1.', 'Pasaporte'],
      ['2.', 'Litrato'],
    ],
    ['1. Pasaporte', '2. Litrato'],
  ],
])('does not read aligned %s as a table', async (_name, rows, expectedParagraphs) => {
  expect(await readPdf(createPdf(layOutTable(rows, [50, 70])))).toEqual(expectedParagraphs);
});

/** Draws one row: the cell with `lines`, then an amount. */
function layOutFeeRow(lines: string[], top: number): PdfText[] {
  return [...layOutLines(lines, 50, top), { text: '３００円', x: 200, y: top }];
}

test.each([
  ['joins a Japanese cell that wraps inside a word', ['厚生年金保', '険料'], ['厚生年金保険料']],
  [
    'joins a Tagalog cell that wraps before a name',
    ['Kontribusyon sa', 'PhilHealth'],
    ['Kontribusyon sa PhilHealth'],
  ],
  ['keeps the lines of a cell apart when the column is wider', ['印鑑', '通帳'], ['印鑑', '通帳']],
  ['keeps two values in one cell apart', ['２１０００円', '５０００円'], ['２１０００円', '５０００円']],
])('%s', async (_name, lines, expectedParagraphs) => {
  const bytes = createPdf([...layOutFeeRow(['在留カード'], 780), ...layOutFeeRow(lines, 760)]);
  expect(await readPdf(bytes)).toEqual(['在留カード', '３００円', ...expectedParagraphs, '３００円']);
});

test('joins the cells of a row in which every cell wraps', async () => {
  const bytes = createPdf([
    ...layOutTable([['書類', '窓口']], [50, 120]),
    ...layOutLines(['印鑑登録証', '明書'], 50, 760),
    ...layOutLines(['市役所の市', '民課'], 120, 760),
  ]);
  expect(await readPdf(bytes)).toEqual(['書類', '窓口', '印鑑登録証明書', '市役所の市民課']);
});

test('does not join the labels of columns that are drawn whole under a heading row', async () => {
  const bytes = createPdf([
    ...layOutTable([['支給', '金額']], [50, 200]),
    ...layOutLines(['基本給', '残業代'], 50, 760),
    ...layOutLines(['200,000', '18,500'], 200, 760),
  ]);
  expect(await readPdf(bytes)).toEqual(['支給', '金額', '基本給', '残業代', '200,000', '18,500']);
});

test('does not join the labels of a table that is drawn column by column', async () => {
  const [labels, amounts] = [
    ['基本給', '残業代'],
    ['200,000', '18,500'],
  ];
  const bytes = createPdf([...layOutLines(labels), ...layOutLines(amounts, 200)]);
  expect(await readPdf(bytes)).toEqual([...labels, ...amounts]);
});

test.each([
  ['9,800', '56,821'],
  ['８円', 'なし'],
])('keeps %s and %s apart under headings that are aligned differently', async (left, right) => {
  const bytes = createPdf([
    { text: '住民税', x: 50, y: 780 },
    { text: '控除合計', x: 88, y: 780 },
    { text: left, x: 61, y: 766 },
    { text: right, x: 92, y: 766 },
  ]);
  expect((await readPdf(bytes)).slice(-2)).toEqual([left, right]);
});
