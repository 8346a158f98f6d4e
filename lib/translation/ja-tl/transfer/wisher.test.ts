import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the one who has the wish of てほしい', () => {
  it.each([
    ['a third person with がる', '父に来てほしがっている。', 'Gusto niyang'],
    ['the listener in a question with a question word', '何を作ってほしい？', 'Ano ang gusto mong'],
    [
      'the listener in a relative clause that is asked about',
      '買ってほしいものはありますか。',
      'gusto mong bilhin ko',
    ],
  ])('is %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
