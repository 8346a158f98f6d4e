import { createSampleTranslator } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator();

const CASES: Record<string, [name: string, tagalog: string, expectedText: string][]> = {
  attachment: [
    ['an object after a place', 'Bumili ako sa palengke ng tinapay.', '市場でパンを'],
    ['an owner after a part of a place', 'Kumain ako sa loob ng bahay.', '家の中で'],
    ['a date after a place', 'Pupunta ako sa palengke sa Marso 3.', '3月3日に市場に'],
    ['an amount after a sa phrase', 'May buwis ako sa kumpanya na dalawang libong yen.', '2000円の税金'],
    ['a demonstrative after an idiom', 'Nagbayad ng buwis na ito ang guro.', 'この税金'],
    ['a companion after the predicate', 'Pareho kaming tumatakbo ng guro.', '私と先生'],
    ['an age before its pronoun', 'Natutulog ang dalawang taong gulang kong kapatid.', '2歳の兄弟'],
    ['last year on a noun', 'Malaki ang buwis ko noong isang taon.', '去年'],
    ['sinuman with a relative clause', 'Ang sinumang umuwi ay magbabayad.', '帰った人'],
    ['a name after its description', 'Umuwi ang kumain na si Mori.', '食べたMori'],
    ['mahal before a person', 'Umuwi ang mahal kong kapatid.', '愛する'],
    ['the linker of sino as ang', 'Sinong may pera?', '誰にお金がありますか'],
    ['a negated gerund', 'Masakit ang hindi pagkain ng tinapay.', 'パンを食べないこと'],
    ['a relative clause with siyang', 'Umuwi ang guro na siyang bumili ng libro.', '本を買った先生'],
  ],
  'second ang phrases': [
    ['a topic that is the agent', 'Ang guro ay binili ang libro.', '先生は本を買いました'],
    ['a topic that a pronoun repeats', 'Ang guro ay bumili siya ng libro.', '先生は本を買いました'],
  ],
  'linked clauses': [
    ['pero after a complement', 'Madaling bumili ng gamot, pero pagod ako.', '簡単ですが、'],
    [
      'a negator in one of two conditions',
      'Kung hindi siya kumakain o kung umuulan, umuwi ka.',
      '食べないか、雨が降ったら',
    ],
    ['a concession with man', 'Umulan man, pupunta ako.', '雨が降っても'],
    ['a concession with a question word', 'Kahit anong kainin ko, masakit ang ulo ko.', '何を食べても'],
    ['kaya before a linked pronoun', 'Kaya mo bang tumakbo?', '走れます'],
    ['para with kanino', 'Para kanino ang libro?', '誰のため'],
    ['an adjective before its agent', 'Mabilis niyang kinain ang tinapay.', '速く食べ'],
    ['a wish after ang and ay', 'Ang gusto ko ay umuwi.', '帰りたい'],
    ['a cause with kaka-', 'Pagod ako kakatakbo.', '走ったせいで'],
    ['parang before a verb', 'Parang uulan, umuwi ka na.', '降りそうです'],
    ['a reason after kaya and ay', 'Kaya ako umuwi ay dahil umulan.', '雨が降ったので'],
  ],
  negation: [
    ['a rejected alternative', 'Matulog ka sa bahay, hindi sa palengke.', '市場ではなく、家で'],
    ['none of a group', 'Wala ni isa sa mga guro ang umuwi.', '誰も帰りませんでした'],
    ['a negator under maaari', 'Maaaring hindi siya kumain o umuwi.', '食べないか、帰る'],
    ['a disclaimer', 'Hindi sa pagod ako, pero uuwi ako.', 'わけではありませんが'],
    ['not even', 'Ni tinapay ay hindi siya kumain.', 'パンさえ'],
  ],
  'reported speech': [
    ['an attribution after its statement', 'Uuwi ang bata, sabi ng doktor.', '子供が帰ると言いました'],
    ['a quotation with no closing mark', 'Sabi ng guro, "Uuwi ang bata.', '「子供は帰ります」と'],
    ['a quotation with no opening mark', 'Uuwi ang bata," sabi ng guro.', '「子供は帰ります」と'],
  ],
  spelling: [
    ['an optional plural', 'Bilhin ang (mga) gamot.', '薬を買って'],
    ['a detached honorific', 'Umuwi si Mori san.', 'Moriさん'],
    ['para for parang', 'Para akong may lagnat.', 'ようです'],
    ['two swapped letters', 'Pumunta ako sa palnegke.', '市場に'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('parses %s', async (_name, tagalog, expectedText) => {
    expect((await translateSentence(tagalog)).text).toContain(expectedText);
  });
});

it('marks a sentence with a corrected word as approximate', async () => {
  expect((await translateSentence('Pumunta ako sa palnegke.')).isApproximate).toBe(true);
});
