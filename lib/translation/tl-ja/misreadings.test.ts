import {
  createAdjective,
  createNoun,
  createSampleTranslator,
  createVerb,
} from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator(
  [],
  [
    createVerb(['pumasok', 'pasok', 'um', 'actor', '入る', 'はいる', 'godan', 'に']),
    createVerb(['sundan', 'sunod', 'an', 'location', 'ついて行く', 'ついていく', 'godan', 'に']),
    createVerb(['datnan', 'dating', 'an', 'location', '生理が来る', 'せいりがくる', 'kuru']),
    createVerb(['inumin', 'inom', 'in', 'object', '飲む', 'のむ', 'godan']),
    createVerb(['inuman', 'inom', 'an', 'location', '飲む', 'のむ', 'godan', 'で']),
    createVerb(['mainom', 'inom', 'ma', 'object', '飲める', 'のめる', 'ichidan', 'が']),
    createVerb(['mahulog', 'hulog', 'ma', 'actor', '落ちる', 'おちる', 'ichidan']),
    createVerb(['mauna', 'una', 'ma', 'actor', '先に行く', 'さきにいく', 'godan']),
    createVerb(['maghanap', 'hanap', 'mag', 'actor', '探す', 'さがす', 'godan']),
    createVerb(['hanapin', 'hanap', 'in', 'object', '探す', 'さがす', 'godan']),
    createAdjective('magaling', 'galing', '上手', 'じょうず', 'na-adjective'),
    createAdjective('huli', null, '最後', 'さいご', 'no-adjective'),
    createAdjective('hirap', null, '苦労している', 'くろうしている', 'ichidan'),
    createNoun('operasyon', 'event', '手術', 'しゅじゅつ'),
    createNoun('empleyado', 'person', '従業員', 'じゅうぎょういん'),
    createNoun('sagot', 'abstract', '答え', 'こたえ'),
    createNoun('karapatan', 'abstract', '権利', 'けんり'),
    createNoun('edad', 'abstract', '年齢', 'ねんれい'),
  ],
);

const CASES: Record<string, [name: string, tagalog: string, expectedPart: string][]> = {
  'a range of days after mula': [
    ['an end with no month', 'Magtatrabaho ako mula Mayo 3 hanggang 6.', '5月3日から6日まで'],
    ['a hyphenated range', 'Magtatrabaho ako mula Hulyo 5-12.', '7月5日から12日まで'],
  ],
  'an existential': [
    ['kasi with a linker before a verb', 'Wala kasing kakain ng tinapay.', '食べないんです'],
    ['a fronted ni phrase for a thing', 'Ni tubig ay wala kami.', '水さえありません'],
    ['a fronted ni phrase for a person', 'Ni kapatid ay wala ako.', '兄弟さえいません'],
    ['a ni phrase after the subject', 'Wala kami ni tinapay.', 'パンさえありません'],
    ['a lost object', 'May nahulog na libro ang guro.', '先生は本を落と'],
    ['ulit between the verb and its noun', 'May umiyak ulit na bata.', '子供がまた泣きました'],
  ],
  magaling: [
    ['na as recovery', 'Magaling na ang bata.', '治っています'],
    ['hindi pa as no recovery yet', 'Hindi pa ako magaling.', '治っていません'],
    ['an infinitive as a skill', 'Magaling na siyang sumulat.', '上手'],
  ],
  'a verb with a plural subject': [
    ['mauna as an adverb of its complement', 'Mauna na kayong umuwi.', '先に帰って'],
    ['nang after mauna as na and a linker', 'Mauna kayo nang umuwi.', '先に帰って'],
    ['a person as the object of maghanap', 'Naghahanap kami ng doktor.', '医者を探して'],
  ],
  'a period at an event': [
    ['a deadline after a clause', 'Magbayad ka sa loob ng 10 araw matapos umuwi.', '帰ってから10日以内に'],
    [
      'a deadline after a noun',
      'Bumalik ka sa loob ng 2 linggo pagkatapos ng operasyon.',
      '手術の後2週間以内に',
    ],
    ['a deadline with mula', 'Magbayad ka sa loob ng 3 buwan mula sa operasyon.', '手術から3か月以内に'],
    ['a deadline with bago', 'Magbayad ka sa loob ng 48 oras bago umuwi.', '帰る前の48時間以内に'],
    [
      'a time limit for using something',
      'Gamitin mo ang gamot sa loob ng 5 araw matapos bumili.',
      '5日以内に',
    ],
    ['a lasting ban', 'Huwag kang tumakbo sa loob ng 4 na araw pagkatapos ng operasyon.', '手術の後4日間'],
    [
      'a ban before a noun',
      'Huwag kang kumain sa loob ng 6 na oras bago ang operasyon.',
      '手術の6時間前から',
    ],
    ['a ban before a clause', 'Huwag kang kumain sa loob ng 2 oras bago matulog.', '寝る2時間前から'],
    ['a point in time, without sa loob ng', 'Bumalik ka 10 araw matapos umuwi.', '帰った10日後に'],
  ],
  'an elliptical question': [
    ['bakit hindi', 'Bakit hindi?', 'どうしてですか。'],
    ['hindi pa', 'Sino ang hindi pa?', 'まだなのは誰ですか。'],
    ['a full question, with its negation', 'Bakit hindi ka kumain?', '食べなかった'],
  ],
  'pumasok with no place': [
    ["a pupil's day", 'Papasok ang bata bukas.', '登校します'],
    ["a worker's absence", 'Hindi papasok ang empleyado.', '出勤しません'],
    ['advice to a sick listener', 'Huwag kang pumasok kung may lagnat ka.', '仕事や学校に行かないで'],
    ['a plain request to enter', 'Pumasok ka.', '入ってください'],
  ],
  'a word that its clause disambiguates': [
    ['following the speaker', 'Sundan ninyo kami.', 'ついてきてください'],
    ['following somebody else', 'Sundan mo ang guro.', 'ついて行ってください'],
    ['huli na of a person', 'Huli na ang guro.', '遅れています'],
    [
      'dahil before another conjunction',
      'Kumain ka dahil kung hindi, iiyak ang bata.',
      'なぜなら、そうでなければ',
    ],
    ['sagot with a payer', 'Sagot ng kumpanya ang gamot.', '会社の負担です'],
    ['hirap with an infinitive', 'Hirap akong kumain.', '食べるのに苦労しています'],
    ['datnan with no agent', 'Dinatnan ako kahapon.', '生理が来ました'],
    [
      'a right whose owner precedes the verb',
      'May karapatan ang mga bata na kumain ng tinapay.',
      'パンを食べる権利',
    ],
    ['anuman after the predicate', 'Magbabayad ang guro anuman ang edad.', '年齢に関係なく'],
    ['the object of a ma- verb', 'Hindi ko maiinom ang gamot.', '薬を飲めません'],
    ['a proposed place', 'Sa palengke na lang tayo.', '市場にしましょう'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('translates %s', async (_name, tagalog, expectedPart) => {
    expect((await translateSentence(tagalog)).text).toContain(expectedPart);
  });
});
