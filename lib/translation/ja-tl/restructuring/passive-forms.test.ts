import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('れる without an agent', () => {
  it.each([
    ['is respectful on a verb of moving house', 'いつ引っ越しされましたか。', /^Kailan (ka|po kayo) lumipat/],
    ['is respectful in a condition on the reader', '参加される方は並んでください。', /^Kung sasali kayo/],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});

describe('a passive question with a quotation', () => {
  it('asks what the listener was told', async () => {
    expect((await translateSentence('血圧が高いと言われたことはありますか。')).text).toContain('sa iyo');
  });
});
