import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('an inanimate topic', () => {
  it.each([
    ['an event is the cause of a feeling', '昨日の試合、がっかりしました。', 'Nadismaya ako sa laro'],
    ['an offence is what is reported', '不正は警察に通報します。', 'Ire-report ang katiwalian'],
    ['an organization can have a feeling', '会社は困っています。', 'Nahihirapan ang kumpanya'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
