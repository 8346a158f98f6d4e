import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('voice', () => {
  it.each([
    ['an indefinite object keeps the actor voice', '父がパンを買った。', 'Bumili ng tinapay ang tatay ko.'],
    ['a definite object takes ang', '父がこのパンを買った。', 'Binili ng tatay ko ang tinapay na ito.'],
    ['a personal object takes ang', '警察が泥棒を捕まえた。', 'Hinuli ng pulis ang magnanakaw.'],
    [
      'a passive keeps its agent and patient',
      '泥棒が警察に捕まえられた。',
      'Hinuli ng pulis ang magnanakaw.',
    ],
    [
      'a passive without an agent',
      'この本は去年書かれた。',
      'Isinulat ang librong ito noong nakaraang taon.',
    ],
    ['a causative', '母は私に皿を洗わせた。', 'Pinahugas ng nanay ko ang plato sa akin.'],
    ['an unintended act takes the ma- form', '私はコップを割ってしまった。', 'Nabasag ko ang baso.'],
    ['the giver of a favour is the doer', '私は田中さんに手伝ってもらった。', 'Tinulungan ako ni Tanaka.'],
    ['ko and ka fuse into kita', '私はあなたを待っています。', 'Hinihintay kita.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
