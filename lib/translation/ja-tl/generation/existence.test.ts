import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('existence', () => {
  it.each([
    ['something exists', '公園に犬がいる。', 'May aso sa parke.'],
    ['a known thing is somewhere', '私の傘は車の中にある。', 'Nasa loob ng kotse ang payong ko.'],
    ['someone has something', '彼は車を持っている。', 'May kotse siya.'],
    ['the speaker lacks something', 'お金がありません。', 'Wala akong pera.'],
    ['a quantity joins its noun', '私は本を3冊持っている。', 'Mayroon akong tatlong libro.'],
    ['nobody', '誰も来なかった。', 'Walang dumating.'],
    ['nothing', '私は何も買わなかった。', 'Wala akong binili.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('a question about a described person', () => {
  it('asks whether there is one', async () => {
    expect((await translateSentence('会社に英語を話す人はいますか。')).text).toMatch(/^Mayroon bang tao/);
  });
});
