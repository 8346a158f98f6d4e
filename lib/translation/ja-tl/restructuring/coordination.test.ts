import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the scope of a negation', () => {
  it.each([
    [
      'たり shares the negation',
      'ここで走ったり泳いだりしないでください。',
      'Huwag kayong tumakbo dito, at huwag po kayong lumangoy.',
    ],
    [
      'a circumstance is forbidden with its verb',
      '靴をはいて入らないでください。',
      'Huwag po kayong pumasok habang isinusuot ang sapatos.',
    ],
    ['くも shares the negation', '今日は暑くも寒くもない。', 'Hindi mainit ngayong araw at hindi malamig.'],
    ['ないで before a comma is an order', '走らないで、危ないよ。', 'Huwag kang tumakbo, mapanganib.'],
    ['なくてよかった negates the verb', '私は行かなくてよかった。', 'Mabuti at hindi ako pumunta.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
