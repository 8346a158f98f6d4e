import {
  createAdjective,
  createNoun,
  createSampleTranslator,
  createVerb,
} from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator(
  [],
  [
    createVerb(['matuwa', 'tuwa', 'ma', 'actor', '喜ぶ', 'よろこぶ', 'godan']),
    createVerb(['matuto', 'tuto', 'ma', 'actor', '学ぶ', 'まなぶ', 'godan']),
    createVerb(['magpasya', 'pasya', 'mag', 'actor', '決める', 'きめる', 'ichidan']),
    createVerb(['sumakay', 'sakay', 'um', 'actor', '乗る', 'のる', 'godan', 'に']),
    createVerb(['maglakad', 'lakad', 'mag', 'actor', '歩く', 'あるく', 'godan']),
    createVerb(['nakawin', 'nakaw', 'in', 'object', '盗む', 'ぬすむ', 'godan']),
    createVerb(['turuan', 'turo', 'an', 'location', '教える', 'おしえる', 'ichidan', 'に']),
    createVerb(['gumamit', 'gamit', 'um', 'actor', '使う', 'つかう', 'godan']),
    createNoun('dyip', 'vehicle', 'ジープ'),
    createAdjective('mabuti', 'buti', 'いい', 'いい'),
    createAdjective('imposible', null, '不可能', 'ふかのう', 'na-adjective'),
  ],
);

const CASES: Record<string, [name: string, tagalog: string, japanese: string][]> = {
  ability: [
    ['kaya as the potential form', 'Kaya niyang tumakbo.', '彼は走れます。'],
    ['the object of a skill with が', 'Marunong siyang gumamit ng kutsilyo.', '彼はナイフが使えます。'],
    ['a new skill', 'Marunong nang tumakbo ang bata.', '子供は走れるようになりました。'],
    ['maaari in the style of a notice', 'Maaaring magbayad ang guro.', '先生は払うことができます。'],
    ['learning as a change', 'Natuto siyang tumakbo.', '彼は走れるようになりました。'],
    [
      'a taught action as a noun',
      'Tinuruan ko siyang gumamit ng kutsilyo.',
      '私は彼にナイフの使い方を教えました。',
    ],
  ],
  'appearance and judgement': [
    ['a guessed quality', 'Mukhang masarap ang mangga.', 'マンゴーはおいしそうです。'],
    ['a guessed いい', 'Mukhang mabuti ang plano.', '計画はよさそうです。'],
    ['a visible quality', 'Mukhang malaki ang bahay.', '家は大きく見えます。'],
    ['a fact that is ruled out', 'Imposibleng nagbayad siya.', '彼は払ったはずがありません。'],
    ['dapat as advice', 'Dapat kang umuwi.', 'あなたは帰るべきです。'],
    ['dapat with po as an obligation', 'Dapat po kayong magbayad.', '払わなければなりません。'],
    [
      'an experience that is over',
      'Masarap ang kinain niya kahapon.',
      '彼が昨日食べたものはおいしかったです。',
    ],
  ],
  'linked clauses': [
    ['the cause of a feeling', 'Natutuwa akong makita ka.', 'あなたに会えてうれしいです。'],
    ['a conceded fact', 'Kahit pagod siya, nagtrabaho siya.', '彼は疲れていたのに、働きました。'],
    ['a conceded possibility', 'Kahit pagod siya, magtatrabaho siya.', '彼は疲れていても、働きます。'],
    ['a decision', 'Nagpasya siyang umuwi.', '彼は帰ることにしました。'],
    ['the wish of a third person', 'Gusto ng guro na umuwi ako.', '先生は私に帰ってほしいと思っています。'],
  ],
  roles: [
    ['the owner of a stolen thing', 'Ninakaw ang pera ng guro.', '先生はお金を盗まれました。'],
    [
      'a vehicle as the means',
      'Sumakay ng dyip si Ana papunta sa palengke.',
      'Anaさんはジープで市場に行きました。',
    ],
    ['walking as the manner', 'Naglakad siya papunta sa palengke.', '彼は歩いて市場に行きました。'],
    ['what is said with と', 'Ano ang sinabi ng guro?', '先生は何と言いましたか。'],
    ['a denied choice', 'Hindi siya bumili ng mangga o tinapay.', '彼はマンゴーもパンも買いませんでした。'],
    ['too small an amount', 'Dalawang oras lang siya natulog.', '彼は2時間しか寝ませんでした。'],
    ['niya after an indefinite subject', 'Walang bumili ng libro niya.', '誰も彼の本を買いませんでした。'],
  ],
  'omitted subjects': [
    ['advice to the listener', 'Mabuti pang umuwi ka.', '帰ったほうがいいです。'],
    ['the speaker after a reason', 'Uuwi ako dahil mainit.', '暑いので、帰ります。'],
    [
      'the speaker after a reason about another person',
      'Uuwi ako dahil pagod siya.',
      '彼が疲れているので、私は帰ります。',
    ],
  ],
  habits: [
    ['a question about a taste', 'Kumakain ka ba ng mangga?', 'マンゴーを食べますか。'],
    [
      'a dish that was never tried',
      'Hindi pa siya nakakakain ng mangga.',
      '彼はまだマンゴーを食べたことがありません。',
    ],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('translates %s', async (_name, tagalog, japanese) => {
    expect((await translateSentence(tagalog)).text).toBe(japanese);
  });
});
