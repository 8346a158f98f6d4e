import type { SemanticClass } from '@/lib/dictionary/entry';

import { createTable, createWordSet, type Notation } from './table';

/** A noun whose grammar the dictionary cannot tell: a question word, an indefinite or a relative time. */
export interface GrammaticalNoun {
  ja: Notation;
  semanticClass?: SemanticClass;
  /** Replaces `ja` and its particle in a negated clause: 何も. */
  negative?: Notation;
  isQuestion?: boolean;
  /** Whether it modifies a predicate with no marker, as a sa phrase would. */
  isAdverbial?: boolean;
  /** Whether it takes no particle as an adverbial: 明日, not 明日に. */
  omitsParticle?: boolean;
  isPast?: boolean;
}

function relativeTime(ja: Notation, isPast = false): GrammaticalNoun {
  return { ja, semanticClass: 'time', isAdverbial: true, omitsParticle: true, isPast };
}

/** Returns the rules for this, next and last `unit`. */
function listPeriods(
  unit: string,
  current: Notation,
  next: Notation,
  last: Notation,
): Record<string, GrammaticalNoun> {
  const linked = /[aeiou]$/.test(unit) ? `${unit}ng` : `${unit}g`;
  return {
    [`ngayong ${unit}|ngayong ${linked} ito|${linked} ito|${unit} na ito|ngayong ${unit} na ito|this ${unit}`]:
      relativeTime(current),
    [`susunod na ${unit}|sunod na ${unit}|darating na ${unit}|sa isang ${unit}`]: relativeTime(next),
    [`nakaraang ${unit}|nakalipas na ${unit}|noong isang ${unit}|nagdaang ${unit}`]: relativeTime(last, true),
  };
}

export const TODAY = relativeTime('今日=きょう');
export const WHERE: GrammaticalNoun = {
  ja: 'どこ',
  semanticClass: 'place',
  isQuestion: true,
  isAdverbial: true,
};
export const SOMEONE: GrammaticalNoun = {
  ja: '誰か=だれか',
  negative: '誰も=だれも',
  semanticClass: 'person',
};
export const SOMETHING: GrammaticalNoun = { ja: '何か=なにか', negative: '何も=なにも' };
export const SOMEWHERE: GrammaticalNoun = {
  ja: 'どこか',
  negative: 'どこにも',
  semanticClass: 'place',
  isAdverbial: true,
};
export const A_LITTLE: GrammaticalNoun = { ja: '少し=すこし' };
export const EVERYTHING: GrammaticalNoun = { ja: 'すべて' };
export const EVERYONE: GrammaticalNoun = { ja: 'みんな', semanticClass: 'person' };
const ONESELF: GrammaticalNoun = { ja: '自分=じぶん', semanticClass: 'person' };
export const WHICH_OF_TWO: GrammaticalNoun = { ja: 'どちら', isQuestion: true };
export const WHAT: GrammaticalNoun = { ja: '何=なに', isQuestion: true };

export const GRAMMATICAL_NOUNS = createTable<GrammaticalNoun>({
  'ano|ano-ano|anu-ano': WHAT,
  'sino|sino-sino|sinu-sino': { ja: '誰=だれ', semanticClass: 'person', isQuestion: true },
  alin: { ja: 'どれ', isQuestion: true },
  'saan|saan banda|saang banda': WHERE,
  kanino: { ja: '誰=だれ', semanticClass: 'person', isQuestion: true, isAdverbial: true },
  kailan: { ...relativeTime('いつ'), isQuestion: true },
  'anong oras': { ja: '何時=なんじ', semanticClass: 'time', isQuestion: true, isAdverbial: true },
  'anong araw': { ja: '何曜日=なんようび', semanticClass: 'time', isQuestion: true, isAdverbial: true },
  'anong petsa': { ja: '何日=なんにち', semanticClass: 'time', isQuestion: true, isAdverbial: true },
  magkano: { ja: 'いくら', isQuestion: true, isAdverbial: true, omitsParticle: true },
  'para saan': { ja: '何=なん の ため', isQuestion: true, isAdverbial: true },
  kumusta: { ja: 'どう', isQuestion: true },
  lahat: EVERYTHING,
  sarili: ONESELF,
  iba: { ja: '他=ほか の 人=ひと', semanticClass: 'person' },
  'iba pa': { ja: 'その他=そのた' },
  sumusunod: { ja: '次=つぎ の とおり' },
  'kalahating oras': { ...relativeTime('30分=30ぷん') },
  'kalahating araw': relativeTime('半日=はんにち'),
  'kalahating taon': relativeTime('半年=はんとし'),
  'mahabang panahon|matagal na panahon|mahabang oras': relativeTime('長い=ながい 間=あいだ'),
  "isa't isa|isat isa": { ja: 'お互い=おたがい', semanticClass: 'person' },
  'bawat isa': { ja: 'それぞれ', semanticClass: 'person' },
  karamihan: { ja: 'ほとんど' },
  'kahit ano|anuman|ano man|kahit na ano': {
    ja: '何でも=なんでも',
    negative: '何も=なにも',
    omitsParticle: true,
  },
  'kahit sino|sinuman|sino man|kahit na sino|ninuman': {
    ja: '誰でも=だれでも',
    negative: '誰も=だれも',
    semanticClass: 'person',
    omitsParticle: true,
  },
  'kaninuman|kahit kanino|kanino man': {
    ja: '誰にでも=だれにでも',
    negative: '誰にも=だれにも',
    semanticClass: 'person',
    isAdverbial: true,
    omitsParticle: true,
  },
  'gaano katagal': { ja: 'どのくらい', isQuestion: true },
  'kahit saan|saanman|saan man': {
    ja: 'どこでも',
    negative: 'どこにも',
    semanticClass: 'place',
    isAdverbial: true,
    omitsParticle: true,
  },
  'kahit anong oras|anumang oras|anytime': relativeTime('いつでも'),
  ganito: { ja: 'こんな 感じ=かんじ' },
  'ganiyan|ganyan|ganoon|ganon|ganun|gayon': { ja: 'そんな 感じ=かんじ' },
  'ngayon|now': relativeTime('今=いま'),
  'ngayong araw|ngayong araw na ito|araw na ito|today': TODAY,
  'bukas|tomorrow': relativeTime('明日=あした'),
  'kahapon|yesterday': relativeTime('昨日=きのう', true),
  kagabi: relativeTime('昨夜=ゆうべ', true),
  kanina: relativeTime('さっき', true),
  'kaninang umaga': relativeTime('今朝=けさ', true),
  'kaninang hapon': relativeTime('今日=きょう の 午後=ごご', true),
  'kaninang tanghali': relativeTime('今日=きょう の 昼=ひる', true),
  'ngayong umaga': relativeTime('今朝=けさ'),
  'mamaya|maya-maya|later': relativeTime('後=あと で'),
  'ngayong gabi|mamayang gabi|tonight': relativeTime('今夜=こんや'),
  'ngayong hapon|mamayang hapon': relativeTime('今日=きょう の 午後=ごご'),
  'bukas ng umaga': relativeTime('明日=あした の 朝=あさ'),
  'makalawa|samakalawa': relativeTime('あさって'),
  'kamakalawa|noong makalawa': relativeTime('おととい', true),
  'noong isang araw': relativeTime('先日=せんじつ', true),
  'kamakailan|nitong mga nakaraang araw|lately': relativeTime('最近=さいきん'),
  'kinabukasan|susunod na araw|sumunod na araw': relativeTime('翌日=よくじつ'),
  'buong araw|maghapon': relativeTime('一日中=いちにちじゅう'),
  'buong gabi|magdamag': relativeTime('一晩中=ひとばんじゅう'),
  ...listPeriods('linggo', '今週=こんしゅう', '来週=らいしゅう', '先週=せんしゅう'),
  ...listPeriods('buwan', '今月=こんげつ', '来月=らいげつ', '先月=せんげつ'),
  ...listPeriods('taon', '今年=ことし', '来年=らいねん', '去年=きょねん'),
  'next week': relativeTime('来週=らいしゅう'),
  'next month': relativeTime('来月=らいげつ'),
  'next year': relativeTime('来年=らいねん'),
  'this week': relativeTime('今週=こんしゅう'),
  'this month': relativeTime('今月=こんげつ'),
  'last week': relativeTime('先週=せんしゅう', true),
  'last month': relativeTime('先月=せんげつ', true),
  'last year': relativeTime('去年=きょねん', true),
});

export interface Determiner {
  ja: Notation;
  /** Replaces `ja` after the particle of a subject or object: 水をたくさん飲む. */
  floated?: Notation;
  /** Whether it ends in its own marker or linker, so that no linker follows. */
  isComplete?: boolean;
  isQuestion?: boolean;
}

export const MANY: Determiner = { ja: '多く=おおく の', floated: 'たくさん' };
export const NOT_EVEN_ONE: Determiner = { ja: '一つ=ひとつ の', floated: '一つ=ひとつ も' };
export const ANY: Determiner = { ja: '何らか=なんらか の', floated: '' };

export const DETERMINERS = createTable<Determiner>({
  'marami|madami': MANY,
  'napakarami|napakadami': { ja: '非常に=ひじょうに 多く=おおく の', floated: 'とても たくさん' },
  'mas marami': { ja: 'より 多く=おおく の', floated: 'もっと' },
  'kaunti|kakaunti': { ja: '少し=すこし の', floated: '少し=すこし' },
  'lahat ng|lahat na': { ja: 'すべて の', isComplete: true },
  'karamihan sa|karamihan ng|karamihang': { ja: 'ほとんど の', isComplete: true },
  'marami sa': { ja: '多く=おおく の', isComplete: true },
  'alinman sa|anuman sa|kahit alin sa': { ja: 'いずれか の', isComplete: true },
  'halos lahat ng': { ja: 'ほとんど すべて の', isComplete: true },
  'higit pa|mas marami pa': { ja: 'さらに 多く=おおく の', floated: 'さらに' },
  'ilan sa': { ja: '一部=いちぶ の', isComplete: true },
  "bawat|bawa't|kada": { ja: 'それぞれ の', isComplete: true },
  'iilan|ilan-ilan': { ja: 'いくつか の' },
  'the|a|an': { ja: '', isComplete: true },
  'iba|iba pa': { ja: '他=ほか の' },
  'kahit isa|ni isa': NOT_EVEN_ONE,
  'isa pa': { ja: 'もう 一つ=ひとつ の' },
  "iba't iba|iba-iba|ibat iba|sari-sari": { ja: 'さまざま な' },
  'anuman|alinman|sinuman': ANY,
  'kahit ano|kahit na ano|kahit alin': { ja: 'どんな' },
  ganito: { ja: 'この よう な' },
  'ganiyan|ganyan|ganoon|ganon|ganun|gayon': { ja: 'その よう な' },
  'naturan|nasabi|naturang|nasabing': { ja: 'その' },
  sarili: { ja: '自分=じぶん の' },
  'pareho|iisa': { ja: '同じ=おなじ' },
  'susunod|sumunod|sunod': { ja: '次=つぎ の' },
  sumusunod: { ja: '以下=いか の' },
  'kanina|mamaya': { ja: '今日=きょう の' },
  'nakaraan|nakalipas': { ja: '過去=かこ の' },
  kabila: { ja: '隣=となり の' },
  ngayon: { ja: 'この' },
  'lahat ng klase ng|lahat ng uri ng': { ja: 'あらゆる', isComplete: true },
  dati: { ja: '以前=いぜん の' },
  'ano|anong klase|anong uri ng|anong klase ng': { ja: 'どんな', isQuestion: true },
  'alin|saan': { ja: 'どの', isQuestion: true },
  kanino: { ja: '誰=だれ の', isQuestion: true },
});

/** Kinship terms: for the speaker's own family, and for anyone else's. */
export const KINSHIP_TERMS = createTable<{ own: Notation; other: Notation }>({
  'nanay|ina|mama|inay|nay|mommy': { own: '母=はは', other: 'お母さん=おかあさん' },
  'tatay|ama|papa|itay|tay|daddy': { own: '父=ちち', other: 'お父さん=おとうさん' },
  magulang: { own: '両親=りょうしん', other: '両親=りょうしん' },
  kuya: { own: '兄=あに', other: 'お兄さん=おにいさん' },
  ate: { own: '姉=あね', other: 'お姉さん=おねえさん' },
  'tita|tiya|tiyahin': { own: 'おば', other: 'おばさん' },
  'tito|tiyo|tiyuhin': { own: 'おじ', other: 'おじさん' },
  lolo: { own: '祖父=そふ', other: 'おじいさん' },
  lola: { own: '祖母=そぼ', other: 'おばあさん' },
  'misis|maybahay': { own: '妻=つま', other: '奥さん=おくさん' },
  mister: { own: '夫=おっと', other: 'ご主人=ごしゅじん' },
});

/** Titles before a personal name, with what follows the name in Japanese. */
export const TITLES = createTable<Notation>({
  "mr ms|mr|mrs|ms|miss|ginoong|ginang|binibining|gng|bb|sir|maam|ma'am|mam|aling|mang|ate|kuya|tita|tito":
    'さん',
  'dr|dra|doktor|doktora|dok|doc|teacher|titser|prof|propesor': '先生=せんせい',
  'pangulong|presidenteng|presidente|president': '大統領=だいとうりょう',
  'heneral|general': '将軍=しょうぐん',
  'hukom|judge': '判事=はんじ',
  'senador|senator': '上院議員=じょういんぎいん',
  gobernador: '知事=ちじ',
  'punong ministro|punong ministrong': '首相=しゅしょう',
  haring: '王=おう',
  reyna: '女王=じょおう',
});

export interface Existential {
  isNegative?: boolean;
  amount?: Notation;
  isExclamatory?: boolean;
  /** Whether a linker precedes its noun; may takes none. */
  takesLinker: boolean;
}

export const EXISTENTIALS = createTable<Existential>({
  may: { takesLinker: false },
  mayroon: { takesLinker: true },
  wala: { takesLinker: true, isNegative: true },
  'marami|madami': { takesLinker: true, amount: 'たくさん' },
  'napakarami|napakadami|ang dami': { takesLinker: true, amount: 'とても たくさん', isExclamatory: true },
});

/** Nouns that describe the noun after their linker, although Tagalog usually puts the head first. */
export const DESCRIPTIVE_NOUNS = createWordSet(
  'kanan kaliwa kabuuan sentro likido lalaki babae dayuhan natural opisyal lokal potensyal orihinal lihim',
);

/** Nouns that only name the class of the noun after them: wikang Ingles, bansang Hapon. */
export const CLASSIFIER_NOUNS = createWordSet('wika bansa lengguwahe');

/** Adjectives that name people when they stand for a noun: ang matatanda. */
export const HUMAN_ADJECTIVES = createWordSet(
  'matanda mayaman buntis lasing bulag bingi nakatira nakatatanda masipag tamad mabait matalino patay sugatan apektado interesado',
);

/** Nouns that are always somebody's or something's, and so share the possessor of the next noun in a list. */
export const ATTRIBUTE_NOUNS = createWordSet(
  'pangalan apelyido address tirahan edad lagda pirma numero petsa oras lugar uri laki taas bigat timbang haba dami kulay hugis lakas sanhi ama ina magulang loob labas harap simula',
);
