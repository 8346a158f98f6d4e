import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a quoted てほしい with an addressee', () => {
  it.each([
    ['a request', '早く来てほしいと兄に言いました。', 'na dumating'],
    ['a prohibition', '来ないでほしいと兄に言いました。', 'na huwag'],
  ])('reports %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
