import { SAMPLE_ENTRIES } from '@/test/fixtures/sample-entries';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { readCollocations, type Collocations } from './read-collocations';
import { readFormulas, type Formula } from './read-formulas';

function createTable(...rows: string[][]): string {
  return createTemporaryDirectory({ 'table.tsv': rows.map((cells) => cells.join('\t')).join('\n') });
}

function readFormulaRows(...rows: string[][]): Formula[] {
  return readFormulas(createTable(['direction', 'tl', 'ja', 'reading'], ...rows));
}

function readCollocationRow(...cells: string[]): Collocations {
  return readCollocations(
    'tl-ja',
    SAMPLE_ENTRIES,
    createTable(['direction', 'kind', 'tl', 'ja', 'reading'], cells),
  );
}

describe('readFormulas', () => {
  it('reads alternative wordings', () => {
    expect(readFormulaRows(['ja-tl', 'Oo.|Opo.', 'はい。', 'はい。'])).toEqual([
      { directions: ['ja-tl'], tl: ['Oo.', 'Opo.'], ja: ['はい。'], reading: 'はい。' },
    ]);
  });

  it.each([
    ['two sentences', ['both', 'Oo. Sige.', 'はい。', 'はい。'], 'expected one sentence'],
    ['kanji in the reading', ['both', 'Tubig', '水', '水'], 'expected no kanji'],
    ['an unknown slot', ['both', 'Si {tao}', '{tao}さん', '{tao} さん'], 'expected slots among'],
    ['a slot on one side', ['both', 'Si {name}', 'さん', 'さん'], 'expected the same slots'],
    ['a pattern with no word', ['both', '{noun}?', '{noun}ですか。', '{noun} ですか。'], 'expected a word'],
  ])('names the line of a row with %s', (_name, row, message) => {
    expect(() => readFormulaRows(row)).toThrow(new RegExp(`table.tsv:2: .*${message}`));
  });

  it('reports every invalid row at once', () => {
    const invalidRow = ['sideways', 'Oo.', 'はい。', 'はい。'];
    expect(() => readFormulaRows(invalidRow, invalidRow)).toThrow(/table.tsv:2: .*\n.*table.tsv:3: /);
  });
});

describe('readCollocations', () => {
  it.each([
    ['飲む', 'のむ', 'godan'],
    ['食べる', 'たべる', 'ichidan'],
    ['服用する', 'ふくようする', 'suru'],
    ['強い', 'つよい', 'i-adjective'],
    ['安全な', 'あんぜんな', 'na-adjective'],
  ])('finds the class of %s', (predicate, reading, wordClass) => {
    const { wordPairs } = readCollocationRow(
      'both',
      'pair',
      'uminom ng gamot',
      `薬 を ${predicate}`,
      `くすり を ${reading}`,
    );
    expect(wordPairs).toMatchObject([
      { tlPredicate: 'uminom', tlMarker: 'ng', tlNoun: 'gamot', jaPredicate: { wordClass } },
    ]);
  });

  it('gives an idiom the grammar of its verb', () => {
    const { expressions } = readCollocationRow(
      'both',
      'verb',
      'kumain sa labas',
      '外食する',
      'がいしょくする',
    );
    expect(expressions).toMatchObject([{ root: 'kain', verb: { affixClass: 'um' } }]);
  });

  it('leaves out a row of the other direction', () => {
    expect(readCollocationRow('ja-tl', 'adverb', 'sa wakas', 'ついに', 'ついに').expressions).toEqual([]);
  });

  it.each([
    [
      'a pair with no marker',
      ['both', 'pair', 'uminom gamot', '薬 を 飲む', 'くすり を のむ'],
      'ang, ng or sa',
    ],
    ['a pair with no spaces', ['both', 'pair', 'uminom ng gamot', '薬を飲む', 'くすりをのむ'], 'a particle'],
    [
      'a verb that is a noun',
      ['both', 'verb', 'kumain sa labas', '外食', 'がいしょく'],
      'dictionary-form verb',
    ],
    [
      'an unknown noun class',
      ['tl-ja', 'pair', 'uminom ng *likido', '* を 飲む', '* を のむ'],
      'semantic class',
    ],
  ])('names the line of %s', (_name, cells, message) => {
    expect(() => readCollocationRow(...cells)).toThrow(new RegExp(`table.tsv:2: .*${message}`));
  });
});
