import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('amounts that share a verb', () => {
  it.each([
    ['objects', '卵を2個、トマトを4個買った。', /dalawang itlog at .* apat na kamatis/],
    ['recipients', '兄に千円、姉に2千円送った。', /1,000 yen .*kuya.* at .*2,000 yen .*ate/],
  ])('stay with their %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});

describe('amounts after two times with は', () => {
  it('stay with their own time', async () => {
    const { text } = await translateSentence('最初の2日間は1錠、3日目からは3錠飲んでください。');
    expect(text).toMatch(/isang tableta.*dalawang araw.*tatlong tableta.*ikatlong araw/);
  });
});
