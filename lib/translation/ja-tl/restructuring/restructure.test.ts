import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('restructuring', () => {
  it.each([
    ['an opinion', '彼は忙しいと思う。', 'Sa tingin ko, abala siya.'],
    ['a cleft question', '彼が帰ったのはいつですか。', 'Kailan siya umuwi?'],
    ['elapsed time', '結婚して5年になります。', 'Limang taon na mula nang nagpakasal ako.'],
    ['an invitation', '一緒に歌いませんか。', 'Gusto mo bang kumanta nang magkasama?'],
    ['a negative question is no invitation', '肉は食べませんか。', 'Hindi ka ba kumakain ng karne?'],
    ['an offer', '手伝いましょうか。', 'Gusto mo bang tulungan kita?'],
    [
      'a condition on the reader',
      '車で来る方は連絡してください。',
      'Kung darating kayo sakay ng kotse, ipaalam po ninyo.',
    ],
    ['a range', '授業は月曜日から金曜日までです。', 'Ang klase ay mula Lunes hanggang Biyernes.'],
    ['an auxiliary covers both verbs', '私は家に帰って寝たい。', 'Gusto kong umuwi sa bahay at matulog.'],
    ['potential られる', '私は魚が食べられない。', 'Hindi ako makakain ng isda.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
