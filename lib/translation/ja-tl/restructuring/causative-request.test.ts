import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('させてください', () => {
  it.each([
    ['is an instruction after a condition on a symptom', '熱が下がるまで休ませてください。', 'ninyo'],
    ['is an instruction with a verb for pupils', '8時までに登校させてください。', 'Papasukin'],
    ['asks permission after よかったら', 'よかったら、手伝わせてください。', 'akong tumulong'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
