import { createNoun, createSampleTranslator, createVerb } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator(
  [],
  [
    createVerb(['pumasok', 'pasok', 'um', 'actor', '入る', 'はいる', 'godan', 'に']),
    createVerb(['papasukin', 'pasok', 'pa-in', 'object', '中に入れる', 'なかにいれる', 'ichidan']),
    createVerb(['padalhan', 'dala', 'an', 'location', '送る', 'おくる', 'godan', 'に']),
    createVerb(['magpatala', 'tala', 'mag', 'actor', '入学する', 'にゅうがくする', 'suru', 'に']),
    createNoun('kasalanan', 'abstract', '罪', 'つみ'),
    createNoun('katapusan', 'abstract', '終わり', 'おわり'),
    createNoun('seguro', 'abstract', '保険', 'ほけん'),
    createNoun('manok', 'animal', '鶏', 'にわとり'),
    createNoun('pulong', 'event', '会議', 'かいぎ'),
    createNoun('baha', 'event', '洪水', 'こうずい'),
  ],
);

const CASES: Record<string, [name: string, tagalog: string, expectedPart: string][]> = {
  'clauses that a comma separates': [
    ['a final term of address', 'Masakit po ang ulo ko, Dok.', '先生、頭が痛いです'],
    ['a time with pa', 'Wala akong pera, sa Lunes pa.', 'ありません。月曜日です'],
    ['a statement after hindi ko alam', 'Hindi ko alam, uuwi muna ako.', '分かりません。'],
    ['a correction after akala', 'Akala ko sa Lunes ang pulong, bukas pala.', '思っていました。明日'],
    ['a question after a time', 'Uuwi kami sa Lunes, gusto mo bang kumain?', '月曜日に帰ります。'],
  ],
  'ellipsis after pero': [
    ['an object', 'Bumili ako ng tinapay pero hindi ng mangga.', 'マンゴーは買いませんでした'],
    ['a subject with pa', 'Umuwi na ang guro pero hindi pa ang doktor.', 'まだ帰っていません'],
    ['a place', 'Pupunta ako sa palengke pero hindi sa kumpanya.', '行きません'],
  ],
  'clinic and school talk': [
    ['wala with an ongoing verb', 'Wala akong ginagamit na gamot.', '使っていません'],
    ['a child who refuses school', 'Ayaw pumasok ng bata.', '登校しようとしません'],
    ['a child kept from school', 'Huwag mong papasukin ang bata bukas.', '登校させないで'],
    ['an adult who is let in', 'Papasukin mo ang doktor.', '中に入れて'],
    ['what a child is to carry', 'Padalhan mo ang bata ng tubig.', '持たせて'],
    ['money sent to a child', 'Padalhan mo ang bata ng pera.', '送って'],
    ['joining an insurance', 'Magpapatala ako sa seguro.', '保険に加入します'],
  ],
  'everyday words': [
    ['meat by weight', 'Bumili ako ng tatlong kilong manok.', '鶏肉'],
    ['an English ordinal', 'Pumunta ka sa fifth floor.', '5階'],
    ['a school grade', 'Grade two ang bata.', '2年生です'],
    ['online as an adverb', 'Nagbayad ako online.', 'オンラインで払いました'],
    ['a fault', 'Hindi ko kasalanan iyon.', '私のせいではありません'],
    ['the end of the month', 'Magbabayad ako sa katapusan.', '月末に'],
    ['a food with tayo', 'Mangga tayo.', 'マンゴーを食べましょう'],
    ['siya after a female title', 'Tinulungan ko si Mrs. Cruz at umuwi siya.', '彼女'],
    ['the heat of a demonstrative', 'Mainit ito.', '熱い'],
    ['the heat of what is not to be touched', 'Huwag mong hawakan ang baso, mainit.', '熱い'],
    ['a difference after nang', 'Mas malaki nang dalawang metro ang bahay.', '2メートルもっと大きい'],
    ['pinag- as a causative', 'Pinagtrabaho ako ng guro.', '働かせ'],
    ['a reported event at a place', 'Baha raw sa palengke.', '市場は洪水だそうです'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('translates %s', async (_name, tagalog, expectedPart) => {
    expect((await translateSentence(tagalog)).text).toContain(expectedPart);
  });
});
