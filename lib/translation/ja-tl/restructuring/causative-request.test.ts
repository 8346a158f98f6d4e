import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('させてください', () => {
  it.each([
    ['is an instruction after a condition on a symptom', '熱が下がるまで休ませてください。', 'ninyo'],
    ['is an instruction with a verb for pupils', '8時までに登校させてください。', 'Papasukin'],
    [
      'keeps a child home from a preschool',
      '明日は幼稚園を休ませてください。',
      'Palibanin po ninyo sa kindergarten',
    ],
    [
      'keeps a child home from school after a diagnosis',
      '水ぼうそうなので、学校を休ませてください。',
      'palibanin po ninyo',
    ],
    [
      'keeps a child home from school for a length of time',
      '一週間は学校を休ませてください。',
      'Palibanin po ninyo',
    ],
    ['asks permission for leave from work', '二日間、仕事を休ませてください。', 'akong lumiban'],
    ['asks permission after よかったら', 'よかったら、手伝わせてください。', 'akong tumulong'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
