import {
  createAdjective,
  createNoun,
  createSampleTranslator,
  createVerb,
} from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator(
  [],
  [
    createVerb(['lumaki', 'laki', 'um', 'actor', '大きくなる', 'おおきくなる', 'godan']),
    createVerb(['inumin', 'inom', 'in', 'object', '飲む', 'のむ', 'godan']),
    createAdjective('ubos', null, '品切れ', 'しなぎれ', 'no-adjective'),
    createAdjective('kilala', null, '有名', 'ゆうめい', 'na-adjective'),
    createAdjective('may lagnat', null, '熱っぽい', 'ねつっぽい'),
    createNoun('ubo', 'illness', '咳', 'せき'),
    createNoun('kakilala', 'person', '知り合い', 'しりあい'),
    createNoun('inumin', 'drink', '飲み物', 'のみもの'),
    createNoun('bayad', 'money', '支払い', 'しはらい'),
  ],
);

const CASES: Record<string, [name: string, tagalog: string, expectedText: string][]> = {
  'pa- on a root': [
    ['a favour', 'Pasulat naman ng pangalan.', '名前を書いてください'],
    ['leave to act', 'Pagamit po ng kutsilyo.', 'ナイフを使わせてください'],
    ['the converse action', 'Pahiram muna ng libro.', '本を貸してください'],
    ['a direction, which is no request', 'Pauwi na lang ako.', '帰るところです'],
  ],
  'second position': [
    ['a ng pronoun after an intensive', 'Napakabilis niyang bata.', '彼はとても速い子供です'],
    ['an adjective after its verb', 'Umuwi siyang pagod.', '疲れて帰りました'],
    ['pa before another enclitic', 'Bumili ka ng isa pa ngang tinapay.', 'もう一つ'],
    ['palang after wala as pala', 'Wala ka palang pera.', 'ないんですね'],
    ['mismo after a person', 'Ako mismo ang bumili ng gamot.', '自分で'],
  ],
  repetition: [
    ['a doubled root in an exclamation', 'Ang sarap-sarap ng tinapay!', 'とてもおいしい'],
    ['a pronoun between the roots', 'Takbo siya nang takbo.', 'ずっと走っています'],
    ['an enclitic after the second word', 'Mura na mura po ang mangga.', 'とても安い'],
    ['a gradual change', 'Palaki nang palaki ang aso.', '大きくなっています'],
  ],
  'chat spelling': [
    ['na before a subject that lacks its ang', 'Umuwi na kapatid ko.', '帰りました'],
    ['a detached prefix', 'Kaka bili ko lang ng gamot.', '買ったばかり'],
    ['kong after na as akong', 'Wala na kong pera.', 'お金がありません'],
    ['an exclamation with a fused ang', 'Ansarap ng mangga!', 'マンゴーはとてもおいしい'],
    ['kaba in a question', 'Uuwi kaba?', '帰りますか'],
    ['ng for nang before an infinitive', 'Gusto ko ng umuwi.', '帰りたい'],
    ['a future verb without its i-', 'Susuot ko ang sapatos.', '靴を履きます'],
    ['a time with na before a comma', 'Lunes na, umuwi ka na.', '月曜日です。'],
  ],
  lang: [
    ['a fronted phrase', 'Sa guro ko lang ito sasabihin.', '先生にだけ'],
    ['the pronoun of a negated cleft', 'Hindi lang ako ang bumili.', '私だけではありません'],
    ['the noun of a negated cleft', 'Hindi lang ang guro ang bumili.', '先生だけではありません'],
  ],
  derivations: [
    ['magka- on a person', 'Magkakakilala sila.', '知り合い同士'],
    ['pampa- on an adjective', 'Bumili ako ng pampamura.', '安くするもの'],
  ],
  existentials: [
    ['a list that splits an adjective in may', 'May lagnat o ubo ba kayo?', '熱か咳'],
    ['marami with one owner', 'Marami akong kakilala.', '知り合いがたくさんいます'],
    ['masyado before a noun', 'Wala akong masyadong tinapay.', 'パンがあまりありません'],
    ['ni isa before a noun', 'Wala ni isang libro sa bahay.', '1冊もありません'],
  ],
  'linked clauses': [
    ['ni as nor', 'Hindi siya kumain ni natulog.', '食べず、寝ませんでした'],
    ['a clause after a name', 'Sinabi ni Mori na wala siyang binili.', '何も買わなかった'],
    ['basta as a condition', 'Uuwi ako basta may pera.', 'お金があるなら'],
    ['kaya after dahil as one reason', 'Dahil umulan, kaya umuwi ako.', '雨が降ったので、帰りました'],
    ['a ba question as the predicate', 'Ang plano ay kung uuwi ba siya.', '帰るかです'],
    ['kung sino man as the topic', 'Kung sino man ang bumili nito ay magbabayad.', 'これを買った人は'],
  ],
  names: [
    ['a name after na kay', 'Na kay Mori ang libro.', 'のところにあります'],
    ['a name spelled as a marker', 'Bumili ako ng libro kay Nina.', 'Nina'],
    ['a name spelled as a chat word', 'Umuwi si Kana.', 'Kana'],
  ],
  times: [
    ['sa isang buwan after ilan as a rate', 'Ilang libro ang binibili mo sa isang buwan?', '1か月に'],
    ['buong inside a duration', 'Dalawang buong araw akong natulog.', '丸2日'],
    ['isang araw before a comma', 'Isang araw, umuwi ang guro.', 'ある日'],
    ['a count that is nearly reached', 'Magtatatlong buwan na akong nagtatrabaho.', '約3か月'],
  ],
  attachment: [
    ['a number after a sa pronoun', 'Bumili siya ng tinapay para sa aming tatlo.', '私たち3人'],
    ['a plural whole after a number', 'Umuwi ang dalawa sa mga guro.', '2人'],
    ['a demonstrative after lahat ng', 'Bibilhin ko ang lahat ng ito.', 'これをすべて'],
    ['a root with its agent as a participle', 'Kinain ko ang tinapay na bili ng guro.', '先生が買ったパン'],
    ['a date after a person', 'Bumili ka ng libro sa guro sa Martes.', '火曜日に'],
    ['an illness after its medicine', 'Ubos ang gamot sa lagnat.', '熱の薬'],
    ['lahat after a pronoun', 'Pagod kayong lahat.', 'みんな疲れ'],
    ['an agent after a name', 'Tinatawag siyang guro ng mga bata.', '先生と呼'],
  ],
  deadlines: [
    ['the predicate', 'Sa loob ng 5 araw ang bayad.', '5日以内です'],
    ['a payment that is needed', 'Kailangan ang bayad sa loob ng 5 araw.', '5日以内に'],
    ['a heading', 'Bayad sa loob ng 5 araw', '5日以内の'],
    ['a duration, for a noun that is not due', 'Kailangan ang gamot sa loob ng 5 araw.', '5日間'],
  ],
  homographs: [
    ['inumin with mo as an instruction', 'Dalawang tableta ang inumin mo.', '2錠飲んでください'],
    ['kilala after wala as an acquaintance', 'Wala kaming kilala doon.', '知り合いがいません'],
    ['kay before a root as an exclamation', 'Kay sarap ng mangga!', 'とてもおいしい'],
  ],
  contractions: [
    ["'ng as ang", "Sino'ng bumili ng libro?", '誰が本を買いましたか'],
    ["ba't after hindi as ba", "Hindi ba't guro ka?", '先生ではありませんか'],
    ['ewan before a question', 'Ewan ko kung uuwi siya.', '帰るかどうか分かりません'],
  ],
  prepositions: [
    ['kung hindi dahil sa', 'Kung hindi dahil sa guro, wala akong pera.', '先生なしでは'],
    ['katabi', 'Katabi ng palengke ang bahay.', '市場の隣です'],
    ['puro', 'Puro tinapay ang binili ko.', 'パンばかり'],
    ['nagngangalang', 'Umuwi ang gurong nagngangalang Mori.', 'Moriという先生'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_group, cases) => {
  it.each(cases)('reads %s', async (_name, tagalog, expectedText) => {
    expect((await translateSentence(tagalog)).text).toContain(expectedText);
  });
});
