import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('alternatives', () => {
  it.each([
    ['two direct questions', '魚ですか、それとも肉ですか。', /^Isda .*ba o karne /],
    ['two indirect questions', '寝たのか出かけたのか分からない。', /kung natulog o umalis/],
    ['two descriptions of one person', '働いているか、勉強している人が対象だ。', /nagtatrabaho o nag-aaral/],
  ])('joins %s with o', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});
