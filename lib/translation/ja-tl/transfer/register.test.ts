import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('register', () => {
  it.each([
    ['an honorific question takes po and kayo', '何を召し上がりますか。', 'Ano po ang kakainin ninyo?'],
    ['a casual request takes ka', 'ちょっと待ってくれる？', 'Puwede ka bang maghintay sandali?'],
    ['an apology holds its po', 'ご迷惑をおかけしてすみません。', 'Pasensiya na po at nakaabala ako.'],
    [
      'a notice takes kayo without po',
      '住所を変更した場合は、住民票と在留カードを窓口に提出してください。',
      'Kung nagpalit kayo ng address, mangyaring ipasa ang residence certificate at residence card sa counter.',
    ],
    ['先生 is a doctor beside a medical word', '先生が薬をくれた。', 'Binigyan ako ng doktor ng gamot.'],
    ['先生 is otherwise a teacher', '先生が本をくれた。', 'Binigyan ako ng guro ng libro.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
