import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('clefts', () => {
  it.each([
    ['a person in focus is the actor', '払ったのは私です。', 'Ako ang nagbayad.'],
    [
      'a person in focus is the object when the clause has a subject',
      '兄が助けたのは私です。',
      'Ako ang tinulungan ng kuya ko.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
