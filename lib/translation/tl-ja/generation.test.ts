import { createSampleTranslator } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator();

const CASES: Record<string, [name: string, tagalog: string, japanese: string][]> = {
  negation: [
    ['a denied rarely as often', 'Hindi siya bihirang bumili ng tinapay.', '彼はよくパンを買います。'],
    ['a feared action as a passive', 'Ayaw kong pagalitan ng guro.', '私は先生に叱られたくないです。'],
    ['an indefinite under ayaw', 'Ayaw kong bumili ng kahit ano.', '何も買いたくないです。'],
    ['the only thing that somebody did', 'Wala siyang ginawa kundi kumain.', '彼は食べてばかりいました。'],
    ['the only thing that can be done', 'Wala siyang magawa kundi umuwi.', '彼は帰るしかありません。'],
    [
      'a corrected object',
      'Hindi siya kumain ng mangga kundi tinapay.',
      '彼はマンゴーではなくパンを食べました。',
    ],
    [
      'a corrected destination',
      'Hindi siya pumunta sa bahay kundi sa palengke.',
      '彼は家ではなく市場に行きました。',
    ],
    [
      'an exception to a verb with no object',
      'Hindi siya bumili kundi gamot.',
      '彼は薬しか買いませんでした。',
    ],
    ['nobody as the object', 'Wala siyang pinagalitan.', '彼は誰も叱りませんでした。'],
    ['a refused permission', 'Hindi ako pinapauwi.', '私は帰らせてもらえません。'],
    ['something that has not come', 'Hindi niya natanggap ang pera.', '彼はお金を受け取っていません。'],
  ],
  lang: [
    ['the object of a habit', 'Kumakain lang siya ng mangga.', '彼はマンゴーだけを食べています。'],
    ['a whole past action', 'Bumili lang siya ng gamot.', '彼は薬を買っただけです。'],
    ['where something is allowed', 'Dito lang puwedeng kumain.', 'ここでだけ食べられます。'],
    [
      'the only case for a use',
      'Gamitin lang ang gamot kapag may lagnat.',
      '熱があるときだけ、薬を使ってください。',
    ],
    ['whom something is reserved for', 'Para lang sa mga doktor ang bahay na ito.', 'この家は医者専用です。'],
    ['a softened request without だけ', 'Bumili ka lang ng tubig.', '水を買ってください。'],
  ],
  particles: [
    ['a need whose ang phrase has it', 'Kailangan ng gamot ang bata.', '子供は薬が必要です。'],
    ['a thing that is lent', 'Pinahiram niya sa guro ang libro.', '彼は先生に本を貸しました。'],
    ['the venue of writing', 'Sumulat siya ng libro sa bahay.', '彼は家で本を書きました。'],
    ['what is found delicious', 'Nasarapan siya sa mangga.', '彼はマンゴーをおいしいと思いました。'],
    ['a request to pass something', 'Pakiabot ng baso.', 'コップを取ってください。'],
  ],
  'tense and voice': [
    [
      'a permitted action',
      'Pinayagan ng doktor na tumakbo ang bata.',
      '医者は子供が走ることを許可しました。',
    ],
    [
      'a location that explains a past event',
      'Hindi ako kumain dahil nasa palengke ako.',
      '市場にいたので、食べませんでした。',
    ],
    ['what a species eats', 'Kumakain ng tinapay ang mga aso.', '犬はパンを食べます。'],
    [
      'an ongoing action with a purpose',
      'Nagtatrabaho siya para bumili ng bahay.',
      '彼は家を買うために働いています。',
    ],
    ['a state that a word pair gives as a verb', 'Magulo ang bahay.', '家が散らかっています。'],
    [
      'what somebody waits to have done to them',
      'Matulog ka hanggang tawagin.',
      '呼ばれるまで寝てください。',
    ],
  ],
  politeness: [
    ['what belongs to the reader', 'Sabihin ang inyong pangalan.', 'お名前を言ってください。'],
    ['what belongs to a friend, with no prefix', 'Sabihin mo ang pangalan mo.', '名前を言ってください。'],
    ['thanks for an action', 'Salamat sa pagbili mo ng gamot.', '薬を買ってくださってありがとうございます。'],
    ['thanks for a thing', 'Salamat sa mangga.', 'マンゴーをありがとうございます。'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('translates %s', async (_name, tagalog, japanese) => {
    expect((await translateSentence(tagalog)).text).toBe(japanese);
  });
});
