import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the sense of a verb', () => {
  it.each([
    [
      '聞く asks for personal data',
      '銀行員がパスワードを聞くことはありません。',
      'Hindi itinatanong ng bank teller ang password.',
    ],
    ['聞かせる lets someone hear', '赤ちゃんに歌を聞かせています。', 'Ipinaparinig ko ang kanta sa sanggol.'],
    ['聞かせる tells an opinion', '感想を聞かせてください。', 'Pakisabi po ang impresyon.'],
    [
      '休む is an absence when it needs a notice',
      '休む場合は朝八時までに電話してください。',
      'Kung liliban kayo, tumawag po kayo bago ang alas-otso ng umaga.',
    ],
    [
      '休む is otherwise a rest',
      '疲れたので少し休みます。',
      'Napagod ako kaya magpapahinga ako nang kaunti.',
    ],
    ['上がる ends a shift', '先に上がってください。', 'Umuwi po muna kayo.'],
    ['上がる climbs to a floor', '屋上に上がってください。', 'Umakyat po kayo sa rooftop.'],
    ['あう suffers an accident', '父が事故にあった。', 'Naaksidente ang tatay ko.'],
    ['ふく wipes what is not blown', '鏡をふいてください。', 'Pakipunasan po ang salamin.'],
    ['話せる is a skill with a language', '韓国語が話せますか。', 'Nakakapagsalita ka ba ng wikang Koreano?'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
