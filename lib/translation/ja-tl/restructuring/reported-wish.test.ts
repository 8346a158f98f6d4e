import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a quoted てほしい', () => {
  it.each([
    ['a request', '早く来てほしいと兄に言いました。', 'na dumating'],
    ['the request of a third person', '兄が早く寝てほしいと言いました。', 'na matulog'],
    ['a prohibition', '来ないでほしいと兄に言いました。', 'na huwag'],
  ])('reports %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
