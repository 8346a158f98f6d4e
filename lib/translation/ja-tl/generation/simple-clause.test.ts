import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('questions', () => {
  it.each([
    ['a yes-no question takes ba', 'あなたは学生ですか。', 'Estudyante ka ba?'],
    ['a question about the subject is a cleft', '誰がこれを書きましたか。', 'Sino ang sumulat nito?'],
    ['a question about the object is a cleft', 'あなたは何を買いましたか。', 'Ano ang binili mo?'],
    ['a question about the place comes first', 'あなたはどこで働いていますか。', 'Saan ka nagtatrabaho?'],
    ['where something is', '病院はどこですか。', 'Nasaan ang ospital?'],
    [
      'an indirect question takes kung',
      '彼が来るかどうか分かりません。',
      'Hindi ko alam kung darating siya.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
