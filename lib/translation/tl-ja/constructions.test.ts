import { createSampleTranslator } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator();

const CASES: Record<string, [name: string, tagalog: string, japanese: string][]> = {
  'voice and roles': [
    ['actor voice', 'Humabol ang aso ng pusa.', '犬は猫を追いかけました。'],
    ['object voice', 'Hinabol ng guro ang pusa.', '先生は猫を追いかけました。'],
    ['location voice with a theme', 'Binigyan ng guro ng libro ang bata.', '先生は子供に本をあげました。'],
    ['a gift to the speaker', 'Binigyan ako ng guro ng libro.', '先生は本をくれました。'],
    ['no agent as a passive', 'Kinain ang tinapay.', 'パンが食べられました。'],
    ['ay inversion', 'Ang guro ay bumili ng tinapay.', '先生はパンを買いました。'],
    ['kita', 'Hahabulin kita.', '私はあなたを追いかけます。'],
  ],
  'aspect and mood': [
    ['the ongoing aspect', 'Natutulog ang bata.', '子供は寝ています。'],
    ['a habit', 'Araw-araw siyang kumakain ng mangga.', '彼は毎日マンゴーを食べます。'],
    ['the recent past', 'Kakauwi ko lang.', '私は帰ったばかりです。'],
    ['not yet', 'Hindi pa siya kumain.', '彼はまだ食べていません。'],
    ['an experience', 'Nakapunta ka na ba sa palengke?', '市場に行ったことがありますか。'],
    ['inability', 'Hindi ako makakain.', '私は食べられません。'],
    ['a command', 'Bumili ka ng tubig.', '水を買ってください。'],
    ['a request with paki-', 'Pakibili ang gamot.', '薬を買ってください。'],
    ['a prohibition', 'Huwag kang tumakbo.', '走らないでください。'],
    ['an invitation', 'Umuwi na tayo.', '帰りましょう。'],
    ['a bare root', 'Kain tayo.', '食べましょう。'],
  ],
  modals: [
    ['a wish', 'Gusto kong umuwi.', '帰りたいです。'],
    ['a wish for another actor', 'Gusto kong umuwi ka.', 'あなたに帰ってほしいです。'],
    ['a softened wish', 'Gusto ko sanang magbayad.', '払いたいのですが。'],
    ['a wanted thing', 'Gusto ko ng tubig.', '水が欲しいです。'],
    ['a liked thing', 'Gusto ko ang pusa.', '私は猫が好きです。'],
    ['permission', 'Puwede ba akong umuwi?', '帰ってもいいですか。'],
    ['a favour', 'Puwede ka bang magbayad?', '払ってもらえますか。'],
    ['negation before a modal', 'Hindi mo kailangang magbayad.', '払う必要はありません。'],
    ['negation after a modal', 'Puwede kang hindi magbayad.', '払わなくてもいいです。'],
    ['a ban', 'Bawal kumain dito.', 'ここで食べてはいけません。'],
    ['a modal over two verbs', 'Kailangan mong umuwi at matulog.', '帰って、寝る必要があります。'],
    ['hearsay', 'Uuwi raw ang guro.', '先生は帰るそうです。'],
    ['a hope', 'Sana umulan.', '雨が降るといいですね。'],
    ['partial negation', 'Hindi lahat ay nagtatrabaho.', 'みんなが働いているわけではありません。'],
  ],
  'adjectives and nouns as predicates': [
    ['a body part', 'Masakit ang ulo ko.', '頭が痛いです。'],
    ['a comparison', 'Mas mura ang tinapay kaysa sa mangga.', 'パンはマンゴーより安いです。'],
    ['a comparison with sa', 'Mas malaki ang aso sa pusa.', '犬は猫より大きいです。'],
    ['an excess', 'Masyadong malaki ang sapatos.', '靴は大きすぎます。'],
    ['an exclamation', 'Ang sarap ng mangga!', 'マンゴーはとてもおいしいです！'],
    ['a repeated adjective', 'Pagod na pagod siya.', '彼はとても疲れています。'],
    ['a manner', 'Mabilis siyang tumatakbo.', '彼は速く走っています。'],
    ['a tendency', 'Madaling mabasag ang baso.', 'コップは割れやすいです。'],
    ['a pronoun inside the predicate', 'Malaki siyang bata.', '彼は大きい子供です。'],
    ['a clause as the predicate', 'Ang plano ko ay magtrabaho.', '私の計画は働くことです。'],
  ],
  existence: [
    ['a question to a shop', 'May gamot po ba kayo?', '薬はありますか。'],
    ['a lack', 'Wala akong pera.', 'お金がありません。'],
    ['living things', 'Maraming aso sa palengke.', '市場には犬がたくさんいます。'],
    ['an indefinite object', 'May binili akong libro.', '私は本を買いました。'],
    ['nobody', 'Walang umuwi.', '誰も帰りませんでした。'],
    ['a location', 'Nasa loob ng bahay ang pusa.', '猫は家の中にいます。'],
  ],
  questions: [
    ['what', 'Ano ang binili mo?', '何を買いましたか。'],
    ['who', 'Sino ang kumain ng mangga?', '誰がマンゴーを食べましたか。'],
    ['where', 'Nasaan ang palengke?', '市場はどこですか。'],
    ['an age', 'Ilang taon ang bata?', '子供は何歳ですか。'],
    ['a tag', 'Doktor siya, di ba?', '彼は医者ですよね。'],
    ['an indirect question', 'Hindi ko alam kung uuwi siya.', '彼が帰るかどうか分かりません。'],
  ],
  'noun phrases': [
    ['a relative clause', 'Masarap ang tinapay na binili ng guro.', '先生が買ったパンはおいしいです。'],
    [
      'a relative clause before its noun',
      'Masarap ang binili kong tinapay.',
      '私が買ったパンはおいしいです。',
    ],
    ["the speaker's own family", 'Doktor ang nanay ko.', '母は医者です。'],
    ['a compound that a pronoun splits', 'Guro ang kapatid kong babae.', '私の姉妹は先生です。'],
    ['a list', 'Bumili siya ng tinapay, mangga at tubig.', '彼はパン、マンゴー、水を買いました。'],
    ['a label', 'Gamot ng bata', '子供の薬'],
  ],
  values: [
    ['a counter', 'Bumili siya ng tatlong libro.', '彼は本を3冊買いました。'],
    ['a number in words', "Nagbayad siya ng dalawang libo't limang daang yen.", '彼は2500円を払いました。'],
    ['a clock time', 'Uuwi siya nang alas-siyete y medya ng gabi.', '彼は夜7時半に帰ります。'],
    ['a date', 'Uuwi siya sa ika-3 ng Marso.', '彼は3月3日に帰ります。'],
    ['a frequency', 'Kumain ka nang tatlong beses sa isang araw.', '1日に3回食べてください。'],
    ['a duration', 'Limang taon na siyang nagtatrabaho.', '彼は5年間働いています。'],
    ['a deadline', 'Magbayad ka hanggang Lunes.', '月曜日までに払ってください。'],
  ],
  'linked clauses': [
    ['a condition', 'Kung uulan, uuwi siya.', '雨が降ったら、彼は帰ります。'],
    ['a cause', 'Umuwi siya dahil may lagnat siya.', '彼は熱があるので、帰りました。'],
    ['a sequence', 'Kumain ka bago ka matulog.', '寝る前に、食べてください。'],
    ['a contrast', 'Mura ang tinapay pero masarap.', 'パンは安いですが、おいしいです。'],
    ['reported speech', 'Sinabi ng guro na uuwi ang bata.', '先生は子供が帰ると言いました。'],
    ['a phase', 'Nagsimulang tumakbo ang bata.', '子供は走り始めました。'],
  ],
  'word senses': [
    ['a pair', 'Nagsuot siya ng sapatos.', '彼は靴を履きました。'],
    ['a pair in another voice', 'Isuot mo ang sapatos.', '靴を履いてください。'],
    ['a noun class', 'Umalis siya sa kumpanya.', '彼は会社を辞めました。'],
    ['an idiom that a pronoun splits', 'Nagbayad siya ng buwis.', '彼は納税しました。'],
    ['a verb derived from a noun', 'Nagreserba siya.', '彼は予約しました。'],
    ['chat spelling', 'd2 aq kakain', '私はここで食べます。'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('translates %s', async (_name, tagalog, japanese) => {
    expect(await translateSentence(tagalog)).toMatchObject({ text: japanese, isApproximate: false });
  });
});
