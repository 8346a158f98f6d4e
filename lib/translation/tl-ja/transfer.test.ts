import { createSampleTranslator } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator();

const CASES: Record<string, [name: string, tagalog: string, japanese: string][]> = {
  roles: [
    ['an instrument', 'Hiniwa ko ng kutsilyo ang mangga.', '私はマンゴーをナイフで切りました。'],
    [
      "the speaker's body as somebody else's object",
      'Hinawakan niya ang ulo ko.',
      '彼は私の頭を触りました。',
    ],
    [
      "a patient who is the modal's experiencer",
      'Kailangan kong operahan.',
      '手術を受けなければなりません。',
    ],
    ['the other member of kami', 'Nagkita kami ng nanay ko.', '私は母と会いました。'],
    ['a request to give', 'Bigyan mo ako ng tubig.', '水をください。'],
    ['the path of a movement', 'Tumakbo siya palabas ng bahay.', '彼は走って家を出ました。'],
    [
      'a theft, from the side of its victim',
      'Ninakawan ako ng guro ng libro.',
      '私は先生に本を盗まれました。',
    ],
    ["harm to the speaker's family", 'Pinagalitan ng guro ang nanay ko.', '母は先生に叱られました。'],
    ["an object after the agent's possessor", 'Binigyan ako ng nanay ko ng gamot.', '母は薬をくれました。'],
    ['the source of an infection', 'Nahawa ako ng lagnat sa guro.', '私は先生に熱をうつされました。'],
    [
      'the group that a question selects from',
      'Sino sa inyo ang kumain?',
      'あなたたちの中で、誰が食べましたか。',
    ],
    [
      'an object that precedes its own verb',
      'Sinubukan ko siyang habulin.',
      '私は彼を追いかけようとしました。',
    ],
    [
      'a perceived event with its own agent',
      'Nakita ko siyang hinahabol ng aso.',
      '私は彼が犬に追いかけられているのを見ました。',
    ],
    [
      'an order that repeats its addressee',
      'Sinabi ng doktor sa akin na umuwi ako.',
      '医者は私に帰るように言いました。',
    ],
    ['an inanimate topic with an agent', 'Ang libro ay binili ng guro.', '本は先生によって買われました。'],
    ['a place that is left', 'Umalis siya ng bahay.', '彼は家から出発しました。'],
    ['a person as a destination', 'Pumunta ang bata sa akin.', '子供は私のところに来ました。'],
  ],
  'negation and quantifiers': [
    ['a prevention', 'Huwag mong hayaang mabasag ang baso.', 'コップが割れないようにしてください。'],
    [
      'a denied all in the object',
      'Hindi ko kinain ang lahat ng mangga.',
      '私はマンゴーをすべては食べませんでした。',
    ],
    ['a denied intention', 'Wala akong balak umuwi.', '帰るつもりはありません。'],
    ['rarely', 'Bihira siyang kumakain ng mangga.', '彼はめったにマンゴーを食べません。'],
    ['the duration of a ban', 'Huwag kang tumakbo sa loob ng dalawang araw.', '2日間走らないでください。'],
    ['a denied state before an infinitive', 'Hindi ako takot tumakbo.', '私は走るのが怖くないです。'],
    ['an exception', 'Wala akong kinain kundi tinapay.', '私はパンしか食べませんでした。'],
    ['none of a group', 'Wala sa kanila ang umuwi.', '彼らは誰も帰りませんでした。'],
    ['both', 'Pareho silang guro.', '彼らは二人とも先生です。'],
    ['all', 'Umuwi ang lahat ng bata.', '子供は全員帰りました。'],
    ['nobody any more', 'Wala nang uuwi.', 'もう誰も帰りません。'],
    ['never again', 'Hindi ako uuwi kahit kailan.', '私は決して帰りません。'],
    ['a denied implication', 'Hindi ibig sabihin na uuwi siya.', '彼は帰るというわけではありません。'],
  ],
  viewpoint: [
    ['a favour', 'Tinulungan ako ng guro.', '先生は助けてくれました。'],
    ['a mishap', 'Nabasag ang baso sa palengke.', '市場でコップが割れてしまいました。'],
    ['a return toward the speaker', 'Bumalik ang doktor.', '医者は戻ってきました。'],
    ["somebody else's wish", 'Gusto niya ng sapatos.', '彼は靴を欲しがっています。'],
  ],
  'comparison and excess': [
    ['the favoured side', 'Mas mura ang tinapay.', 'パンの方が安いです。'],
    ['a preferred thing', 'Mas gusto ko ang mangga.', '私はマンゴーの方が好きです。'],
    ['a preferred action', 'Mas gusto kong umuwi.', '帰る方がいいです。'],
    [
      'a choice between two',
      'Alin ang mas mura, tinapay o mangga?',
      'パンとマンゴーでは、どちらが安いですか。',
    ],
    ['a denied equality', 'Hindi kasinglaki ng aso ang pusa.', '猫は犬ほど大きくないです。'],
    ['a change', 'Mas mainit na.', '前より暑くなりました。'],
    ['a larger possession', 'Mas marami siyang libro kaysa sa akin.', '彼は私より本をたくさん持っています。'],
    ['a ratio', 'Tatlong beses na mas malaki ang aso.', '犬は3倍大きいです。'],
    ['an excessive action', 'Huwag kang masyadong kumain.', '食べすぎないでください。'],
    [
      'an excess that prevents an action',
      'Masyadong malaki ang mangga para kainin.',
      'マンゴーは大きすぎて、食べられません。',
    ],
    ['an excessive number', 'Masyadong maraming aso.', '犬が多すぎます。'],
  ],
  'linked clauses': [
    ['an action that accompanies a movement', 'Umuwi siyang umiiyak.', '彼は泣きながら帰りました。'],
    ['a subject that two adjectives share', 'Mura at masarap ang tinapay.', 'パンは安くて、おいしいです。'],
    ['a reason with another subject', 'Tumakbo siya kaya umiyak ako.', '彼が走ったので、私は泣きました。'],
    ['the length of a stay', 'Tatlong araw na siya sa palengke.', '彼は3日間市場にいます。'],
    ['an errand', 'Pumunta siya sa palengke para bumili ng gamot.', '彼は市場に薬を買いに行きました。'],
    ['an outcome', 'Tumakbo ako para matulog ang aso.', '私は犬が寝るように走りました。'],
    ['the purpose of a noun', 'Wala akong pera para bumili ng gamot.', '薬を買うお金がありません。'],
    ['a general result', 'Kapag tumatakbo ako, masakit ang ulo ko.', '走ると、頭が痛いです。'],
    ['two actions at once', 'Bumili siya ng libro habang kumakain.', '彼は食べながら本を買いました。'],
    ['a verb of manner', 'Nagmadali siyang umuwi.', '彼は急いで帰りました。'],
    ['elapsed time', 'Tatlong taon na mula nang umuwi siya.', '彼が帰ってから、3年になります。'],
    ['a state since a past time', 'Kahapon pa masakit ang ulo ko.', '昨日から頭が痛いです。'],
    ['the reason for a past event', 'Umuwi ako dahil mainit.', '暑かったので、帰りました。'],
  ],
  'wishes and counterfactuals': [
    ['a hope with huwag', 'Huwag sana siyang umiyak.', '彼が泣かないといいですね。'],
    ['a hope about somebody else', 'Sana umuwi ang bata.', '子供が帰るといいですね。'],
    [
      'what the speaker would have done',
      'Kung may pera ako, bibili sana ako ng libro.',
      'もしお金があったら、本を買ったのですが。',
    ],
    [
      'what somebody else would have done',
      'Kung may pera siya, bibili sana siya ng libro.',
      'もしお金があったら、彼は本を買ったでしょう。',
    ],
    [
      'an interrupted intention',
      'Kakain sana ako nang umuwi siya.',
      '彼が帰ったとき、私は食べるところでした。',
    ],
  ],
  'sentence endings': [
    ["a question about the speaker's next step", 'Saan ako magbabayad?', 'どこに払えばいいですか。'],
    ['an invitation with bakit hindi', 'Bakit hindi tayo umuwi?', '帰りませんか。'],
    ['a question about a reason', 'Bakit ka umuwi?', 'どうして帰ったのですか。'],
    ['a suggestion', 'Bakit hindi mo kainin?', '食べたらどうですか。'],
    ['a question about what to do together', 'Saan tayo kakain?', 'どこで食べましょうか。'],
    ['a request for advice', 'Saan ako dapat pumunta?', 'どこに行けばいいですか。'],
    ['an offer', 'Gusto mo bang habulin ko ang aso?', '犬を追いかけましょうか。'],
    ['a discovery', 'Uuwi ka pala.', 'あなたは帰るんですね。'],
    ['an order for a drink', 'Tatlong baso ng tubig po.', '水を3杯お願いします。'],
  ],
  'topics and focus': [
    [
      'an object that ay makes the topic',
      'Ang tinapay ay dapat kainin bukas.',
      'パンは明日食べなければなりません。',
    ],
    ['lang on a recent time', 'Kahapon ko lang binili.', '私は昨日買ったばかりです。'],
    ['a day as the topic', 'Mainit kahapon.', '昨日は暑かったです。'],
    ['rin on the object of a request', 'Bumili ka rin ng gamot.', '薬も買ってください。'],
    ['lang on a number', 'Dalawang beses lang ako pumunta.', '私は2回だけ行きました。'],
    ['lang on an action', 'Tumatakbo lang siya.', '彼は走っているだけです。'],
    ['a cleft about the listener', 'Ikaw ba ang kumain ng mangga?', 'マンゴーを食べたのはあなたですか。'],
  ],
  pronouns: [
    [
      'the listener in a condition on the speaker',
      'Hindi ako uuwi kung wala ka.',
      'もしあなたがいなかったら、私は帰りません。',
    ],
    ["the listener's obligation", 'Kailangan mong umuwi.', 'あなたは帰らなければなりません。'],
    ['the obligation of a group', 'Kailangan naming umuwi.', '私たちは帰らなければなりません。'],
    ["the subject's own possession", 'Binili niya ang kaniyang libro.', '彼は自分の本を買いました。'],
    ['a speaker who is quoted about himself', 'Sinabi ng guro na uuwi siya.', '先生は帰ると言いました。'],
    ['siya as a woman whom the predicate names', 'Nanay ko siya.', '彼女は私の母です。'],
    [
      'siya as the woman named before',
      'Umuwi ang nanay ko dahil pagod siya.',
      '母は疲れていたので、帰りました。',
    ],
  ],
  possession: [
    ['a pet', 'May dalawang pusa ako.', '私は猫を2匹飼っています。'],
    ['a relative', 'May kapatid siya.', '彼には兄弟がいます。'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('translates %s', async (_name, tagalog, japanese) => {
    expect((await translateSentence(tagalog)).text).toBe(japanese);
  });
});
