import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

const SPEAKER_PRONOUN = /\ba?ko(ng)?\b/;

describe('the omitted speaker', () => {
  it.each([
    ['praise', '親切だし、よく勉強する。'],
    ['what an office accepts', '窓口でも相談を受け付けています。'],
    ['an event that a school holds', '保護者会を開きますので、お越しください。'],
    ['a fee that a school collects', '遠足代として千円を集めます。'],
    ['a notice with a formal reason', '防犯のため、窓は閉めています。'],
  ])('is not supplied in %s', async (_, source) => {
    expect((await translateSentence(source)).text).not.toMatch(SPEAKER_PRONOUN);
  });

  it.each([
    ['an excuse with a formal reason', '風邪のため、欠席します。'],
    ['a denial of skill', '上手じゃないけど、毎日泳ぐ。'],
    ['a hobby', '切手を集めています。'],
  ])('is supplied in %s', async (_, source) => {
    expect((await translateSentence(source)).text).toMatch(SPEAKER_PRONOUN);
  });
});
