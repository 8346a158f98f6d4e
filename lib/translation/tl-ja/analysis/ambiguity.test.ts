import { createEntry, createSense } from '@/test/fixtures/sample-entries';
import {
  createAdjective,
  createNoun,
  createSampleTranslator,
  createVerb,
} from '@/test/fixtures/tagalog-lexicon';

/** Homographs and their contexts, which would make the sentences of other tests ambiguous. */
const EXTRA_ENTRIES = [
  createVerb(['inumin', 'inom', 'in', 'object', '飲む', 'のむ', 'godan']),
  createNoun('inumin', 'drink', '飲み物', 'のみもの'),
  createNoun('hapon', 'time', '午後', 'ごご'),
  createEntry('Hapon', createSense('日本人', 'にほんじん'), { pos: 'name', semanticClass: 'person' }),
  createAdjective('bata', null, '若い', 'わかい'),
  createAdjective('may kasama', null, '連れがいる', 'つれがいる', 'ichidan'),
  createNoun('kasama', 'person', '連れ', 'つれ'),
  createAdjective('matanda', 'tanda', '年を取った', 'としをとった', 'past-verb'),
  createVerb(['itanong', 'tanong', 'i', 'object', '尋ねる', 'たずねる', 'ichidan']),
  createVerb(['gamitin', 'gamit', 'in', 'object', '使う', 'つかう', 'godan']),
  createVerb(['bayaran', 'bayad', 'an', 'object', '払う', 'はらう', 'godan']),
  createVerb(['pasukin', 'pasok', 'in', 'object', '入る', 'はいる', 'godan', 'に']),
  createVerb(['papasukin', 'pasok', 'pa-in', 'object', '通す', 'とおす', 'godan']),
  createVerb(['malungkot', 'lungkot', 'ma', 'actor', '悲しむ', 'かなしむ', 'godan']),
  createAdjective('malungkot', 'lungkot', '悲しい', 'かなしい'),
  createNoun('lungsod', 'place', '市', 'し'),
  createNoun('likod', 'place', '後ろ', 'うしろ'),
  createNoun('utang', 'money', '借金', 'しゃっきん'),
];

const translateSentence = createSampleTranslator([], EXTRA_ENTRIES);

const CASES: Record<string, [name: string, tagalog: string, expectedText: string][]> = {
  'a ng phrase after the subject': [
    ['a place as the object of a company', 'Bumili ang kumpanya ng malaking bahay.', '会社は大きな家を'],
    ['a person as the object of a company', 'Humabol ang kumpanya ng mga doktor.', '医者を'],
    ['a definite phrase as the possessor', 'Bumili ang kumpanya ng guro ko.', '先生の会社'],
    ['a jurisdiction as the possessor', 'Kumain ang doktor ng lungsod.', '市の医者'],
  ],
  lists: [
    ['inumin before a person as a noun', 'Bigyan ng mangga at inumin ang guro.', 'マンゴーと飲み物を'],
    ['inumin after food as a noun', 'Bilhin ang tinapay at inumin.', 'パンと飲み物を'],
    ['inumin before medicine as a verb', 'Bumili ng tubig at inumin ang gamot.', '薬を飲んで'],
    ['an adjective and a noun as two groups', 'Bumili ako para sa matanda at guro.', '人と先生'],
    ['a period after a list', 'Bumili ka ng tinapay at gamot para sa dalawang araw.', '2日分のパンと薬'],
  ],
  'kung saan': [
    ['a question after the asker', 'Itinanong ng doktor kung saan ako pupunta.', 'どこに'],
    ['a question after the place that is asked', 'Itanong mo sa kumpanya kung saan siya pumunta.', 'どこに'],
    ['a relative clause after a place', 'Malaki ang bahay kung saan ako natulog.', '寝た家'],
  ],
  'sa and para sa': [
    ['a purpose on a verb of use', 'Gagamitin ko ang pera para sa buwis.', '税金のために'],
    ['a position on a place', 'Pumunta ako sa palengke sa likod ng bahay.', '後ろの市場'],
    ['a position on may', 'May palengke sa likod ng bahay.', '後ろに'],
    ['a past time on an unpaid sum', 'Hindi ko pa binabayaran ang buwis noong Hunyo.', '6月の税金'],
    ['what kasama includes its subject in', 'Kasama ba ang tubig sa buwis?', '税金に含まれ'],
  ],
  homographs: [
    [
      'batang before an age as a child',
      'Para sa batang wala pang limang taong gulang ang gamot.',
      '5歳未満の子供',
    ],
    ['the years of a child as an age', 'Umuwi ang batang wala pang limang taon.', '5歳未満'],
    ['batang before a noun as young', 'Umuwi ang batang guro.', '若い先生'],
    ['pinapasok as a causative', 'Pinapasok ng doktor ang guro.', '通しました'],
    ['an adjective after mukhang', 'Mukhang malungkot ang guro.', '悲しそう'],
    ['Hapon as said of a person', 'Hapon ang guro ko.', '日本人です'],
    ['hapon as said of an event', 'Hapon ang reserba ko.', '午後です'],
    ['may kasama before a linked pronoun', 'May kasama ka bang marunong magbayad?', '払える連れ'],
  ],
  'may with a detached amount': [
    ['after a name', 'May utang si Mori na limang daang yen.', '500円の借金'],
    ['after a noun', 'May utang ang kapatid ko na limang daang yen.', '500円の借金'],
  ],
  'ni isa sa': [
    ['a noun as the description', 'Wala ni isa sa amin ang doktor.', '誰も医者ではありません'],
    ['a description after na', 'Wala ni isa sa mga guro na umuwi.', '誰も帰りませんでした'],
    ['the group before hindi', 'Ni isa sa mga guro ay hindi kumain.', '誰も食べませんでした'],
    ['two negations as all', 'Wala ni isa sa mga guro ang hindi kumain.', '全員食べました'],
    ['the group after its verb', 'Hindi ko binili ni isa sa mga libro.', 'も買いませんでした'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('reads %s', async (_name, tagalog, expectedText) => {
    expect((await translateSentence(tagalog)).text).toContain(expectedText);
  });
});
