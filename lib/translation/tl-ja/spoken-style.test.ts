import { createEntry, createSense } from '@/test/fixtures/sample-entries';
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
    createVerb(['sumama', 'sama', 'um', 'actor', '一緒に行く', 'いっしょにいく', 'godan', 'と']),
    createVerb(['mahulog', 'hulog', 'ma', 'actor', '落ちる', 'おちる', 'ichidan', 'に']),
    createVerb(['matakot', 'takot', 'ma', 'actor', '怖がる', 'こわがる', 'godan']),
    createVerb(['iwan', 'iwan', 'an', 'object', '置いていく', 'おいていく', 'godan']),
    createVerb(['tanungin', 'tanong', 'in', 'object', '聞く', 'きく', 'godan', 'に']),
    createVerb(['mahuli', 'huli', 'ma', 'actor', '遅れる', 'おくれる', 'ichidan', 'に']),
    createEntry('patuloy', createSense('引き続き', 'ひきつづき', 'adverb'), { pos: 'adverb' }),
    createNoun('paglilinis', 'event', '掃除', 'そうじ'),
    createAdjective('malinis', 'linis', 'きれい', 'きれい', 'na-adjective'),
    createVerb(['maging', 'maging', 'none', 'actor', 'なる', 'なる', 'godan', 'に']),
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
    ['kaya with gawin', 'Kaya niyang gawin ito.', '彼はこれができます。'],
    ['learning as a change', 'Natuto siyang tumakbo.', '彼は走れるようになりました。'],
    [
      'a taught action as a noun',
      'Tinuruan ko siyang gumamit ng kutsilyo.',
      '私は彼にナイフの使い方を教えました。',
    ],
  ],
  'appearance and judgement': [
    ['a word pair under napaka-', 'Napakagulo ng bahay.', '家がとても散らかっています。'],
    ['a guessed quality', 'Mukhang masarap ang mangga.', 'マンゴーはおいしそうです。'],
    ['a guessed いい', 'Mukhang mabuti ang plano.', '計画はよさそうです。'],
    ['a visible quality', 'Mukhang malaki ang bahay.', '家は大きく見えます。'],
    ['a comparison inside an opinion', 'Sa tingin ko, mas mura ang tinapay.', 'パンの方が安いと思います。'],
    ['a fact that is ruled out', 'Imposibleng nagbayad siya.', '彼は払ったはずがありません。'],
    ['dapat as advice', 'Dapat kang umuwi.', 'あなたは帰るべきです。'],
    [
      'dapat about medicine as an obligation',
      'Dapat kang bumili ng gamot.',
      'あなたは薬を買わなければなりません。',
    ],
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
    [
      'advice on a plan',
      'Kung pupunta ka sa palengke, bumili ka ng tubig.',
      '市場に行くなら、水を買ってください。',
    ],
    [
      'a state under which something always happens',
      'Umiiyak ang bata kapag mainit.',
      '暑いと、子供は泣きます。',
    ],
    ['a decision', 'Nagpasya siyang umuwi.', '彼は帰ることにしました。'],
    ['the wish of a third person', 'Gusto ng guro na umuwi ako.', '先生は私に帰ってほしいと思っています。'],
  ],
  roles: [
    ['the owner of a stolen thing', 'Ninakaw ang pera ng guro.', '先生はお金を盗まれました。'],
    ['an accident whose agent is a noun', 'Nabasag ng bata ang baso.', '子供はコップを割ってしまいました。'],
    ['an accident with an agent', 'Nahulog niya ang baso.', '彼はコップを落としてしまいました。'],
    [
      'the task that somebody is helped with',
      'Tinulungan niya ang guro sa paglilinis.',
      '彼は先生の掃除を手伝いました。',
    ],
    ['many actors', 'Maraming gurong nagtatrabaho.', '多くの先生が働いています。'],
    [
      'the object of gusto after a possessed noun',
      'Gusto ng kapatid ko ng tinapay.',
      '私の兄弟はパンを欲しがっています。',
    ],
    ['may gusto with a person', 'May gusto siya sa guro.', '彼は先生が好きです。'],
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
  'questions and requests': [
    ['an invitation', 'Gusto mo bang sumama?', '一緒に行きませんか。'],
    ['a wish that invites to nothing', 'Gusto mo bang magtrabaho?', '働きたいですか。'],
    ['paki- under puwede as a request', 'Puwede bang pakibili ang gamot?', '薬を買ってもらえますか。'],
    ['baka puwede as a request', 'Baka naman puwede kang bumili ng tubig.', '水を買ってください。'],
    ['a negative question with のですか', 'Hindi ka ba uuwi?', '帰らないのですか。'],
    ['a state that is kept', 'Iwan mong malinis ang bahay.', '家をきれいにしておいてください。'],
    ['a doctor who is addressed', 'Doktor, uuwi na po siya.', '先生、彼はもう帰ります。'],
    ['a negated attempt', 'Subukan mong huwag umiyak.', '泣かないようにしてください。'],
  ],
  attitudes: [
    ['sabi nila as hearsay', 'Sabi nila, masarap daw ang mangga.', 'マンゴーはおいしいそうです。'],
    ['a feared outcome', 'Natatakot akong baka umulan.', '雨が降るのではないかと心配しています。'],
    ['sana with the future as a wish', 'Bibili sana ako ng gamot.', '私は薬を買いたいのですが。'],
    ['sana as a reproach', 'Sana nagbayad ka.', '払ってほしかったです。'],
    ['an inquiry as an attempt', 'Tatanungin ko kung uuwi siya.', '私は彼が帰るかどうか聞いてみます。'],
  ],
  'time and aspect': [
    ['a chance that will end', 'Umuwi ka habang mainit pa.', '暑いうちに、帰ってください。'],
    ['a warning', 'Kung hindi ka tatakbo, mahuhuli ka.', 'あなたは走らないと、遅れます。'],
    ['a wish of long standing', 'Matagal na niyang gustong umuwi.', '彼はずっと帰りたがっていました。'],
    [
      'a period in which something gets done',
      'Habang natutulog ang bata, nagbayad ako.',
      '子供が寝ている間に、私は払いました。',
    ],
    ['patuloy as a suffix', 'Patuloy siyang tumakbo.', '彼は走り続けました。'],
    ['the number that a person becomes', 'Magiging dalawampu na siya.', '彼はもう20歳になります。'],
  ],
  'reactions and contrasts': [
    ['relief after its cause', 'Mabuti at hindi umulan.', '雨が降らなくてよかったです。'],
    ['an apology after its cause', 'Pasensiya na kung umiyak ako.', '泣いてすみません。'],
    ['a reason as a whole sentence', 'Dahil umulan.', '雨が降ったからです。'],
    [
      'contrasted objects',
      'Bumili siya ng mangga pero hindi siya bumili ng tinapay.',
      '彼はマンゴーは買いましたが、パンは買いませんでした。',
    ],
    ['a choice between two plans', 'Uuwi ka ba o magtatrabaho?', '帰りますか、それとも働きますか。'],
    ['an offer of food', 'Gusto mo ba ng tinapay?', 'パンはいかがですか。'],
    ['ayaw with no object', 'Ayaw ng guro.', '先生は嫌がっています。'],
  ],
  quantities: [
    [
      'isang beside another number',
      'Bumili siya ng tatlong aso at isang pusa.',
      '彼は3匹の犬と1匹の猫を買いました。',
    ],
    ['lang in a denied cleft', 'Hindi lang ako ang bumili.', '買ったのは私だけではありません。'],
    [
      'a count of routine actions as no experience',
      'Dalawang beses na siyang nakakain.',
      '彼は2回食べました。',
    ],
    [
      'a counted experience',
      'Dalawang beses na siyang nakapunta sa palengke.',
      '彼は2回市場に行ったことがあります。',
    ],
    ['minsan na as once', 'Minsan na siyang umiyak.', '彼は以前一度泣いたことがあります。'],
    ['a rate as a habit', 'Dalawang beses sa isang linggo siya tumatakbo.', '彼は1週間に2回走ります。'],
  ],
  habits: [
    ['a question about appetite', 'Kumakain ka ba?', '食べていますか。'],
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
