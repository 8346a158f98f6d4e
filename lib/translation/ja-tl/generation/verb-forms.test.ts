import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the recently completed form', () => {
  it.each([
    ['applies to a ma- verb', '授業は今終わったところです。', 'Kakatapos lang ng klase.'],
    ['replaces たった今', 'たった今薬を飲んだところです。', 'Kakainom ko lang ng gamot.'],
    ['keeps a time that starts with 今', '今朝着いたばかりです。', 'Kakarating ko lang kaninang umaga.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
