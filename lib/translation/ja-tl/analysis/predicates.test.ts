import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('endings that look alike', () => {
  it.each([
    [
      'じゃない after a predicate is a tag question',
      'その帽子、いいじゃない。',
      'Mabuti ang sombrero, hindi ba?',
    ],
    [
      '行けない after a state is a verb of its own',
      '私は仕事があって行けない。',
      'May trabaho ako kaya hindi ako makapunta.',
    ],
    [
      'ため after a state gives a reason',
      '道が狭いため、バスは通らない。',
      'Dahil masikip ang daan, hindi dumaraan ang bus.',
    ],
    [
      'a postposition that inflects is a verb',
      'この料金は税金を含まない。',
      'Hindi naglalaman ng buwis ang bayad na ito.',
    ],
    [
      'と before an event is a condition',
      'このボタンを押すとドアが開く。',
      'Kapag pinindot ang butones na ito, bumubukas ang pinto.',
    ],
    ['いつも precedes the negation', '彼はいつも払わない。', 'Palagi siyang hindi nagbabayad.'],
    [
      'と言われた has a speaker',
      '先生に試験は難しいと言われた。',
      'Sinabi sa akin ng guro na mahirap ang pagsusulit.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('ようとしないでください', () => {
  it('forbids the attempt', async () => {
    expect((await translateSentence('一人で立とうとしないでください。')).text).toMatch(
      /^Huwag po ninyong subukan/,
    );
  });
});
