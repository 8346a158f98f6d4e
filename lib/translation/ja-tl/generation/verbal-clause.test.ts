import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('requests', () => {
  it.each([
    ['a polite request takes paki-', 'ドアを閉めてください。', 'Pakisara po ang pinto.'],
    ['an intransitive request takes po and kayo', 'ここに座ってください。', 'Umupo po kayo dito.'],
    ['an honorific request', '書類をご確認ください。', 'Pakisuri po ang dokumento.'],
    ['a negative request takes huwag', 'ここで走らないでください。', 'Huwag po kayong tumakbo dito.'],
    ['a command', '早く寝なさい。', 'Matulog ka nang maaga.'],
    ['a proposal takes tayo', '少し休みましょう。', 'Magpahinga tayo nang kaunti.'],
    ['a request as a question', '窓を閉めてもらえますか。', 'Puwede po ba ninyong isara ang bintana?'],
    ['a request for help concerns the speaker', '私を手伝ってください。', 'Pakitulungan po ako.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
