import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('clause links', () => {
  it.each([
    ['a sequence names its subject once', '彼は手を洗って座った。', 'Naghugas siya ng kamay at umupo.'],
    ['a reason', '私は疲れたので帰ります。', 'Napagod ako kaya uuwi ako.'],
    ['a contrast', 'この靴は安いが、小さい。', 'Mura ang sapatos na ito, pero maliit ito.'],
    ['a condition', '時間があれば、手伝います。', 'Kung may oras ako, tutulong ako.'],
    [
      'a purpose follows the main clause',
      '私は働くために日本に来た。',
      'Pumunta ako sa Japan para magtrabaho.',
    ],
    ['bago takes the pronoun', '私は寝る前に歯を磨く。', 'Magsisipilyo ako bago matulog.'],
    ['a quotation', '彼は明日来ると言った。', 'Sinabi niya na darating siya bukas.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
