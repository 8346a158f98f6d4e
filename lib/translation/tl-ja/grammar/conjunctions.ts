import { createTable, createWordSet, type Notation } from './table';

/** How a Japanese clause ends before what follows it. */
export type ClauseForm =
  | 'polite'
  /** As before と: 静かだ. */
  | 'plain'
  /** As before か or かもしれない: 静か. */
  | 'bare'
  /** As before a noun: 静かな, 病気の. */
  | 'attributive'
  /** As before ので: 静かな, 病気な. */
  | 'explanatory'
  /** As before こと: 静かである, 病気である. */
  | 'nominalized'
  | 'nonPast'
  | 'past'
  | 'te'
  | 'continuative'
  | 'conditional';

/** The forms that continue a series of clauses, as at and o do. */
export const SERIES_FORMS: readonly ClauseForm[] = ['te', 'continuative', 'bare'];

export interface ClauseEnding {
  form: ClauseForm;
  suffix: Notation;
}

export interface Conjunction extends ClauseEnding {
  /** Replaces the ending after a negated clause. */
  negative?: ClauseEnding;
  /** Replaces the ending in a long sentence, which is usually a notice or a report. */
  formal?: ClauseEnding;
  /** Whether an -um- verb in the clause is an infinitive rather than completed. */
  takesInfinitive?: boolean;
  /** Whether the clause names a point in time, so that its verb is not progressive. */
  isPunctual?: boolean;
  /** Ends the clause before the duration in "two hours before", and follows that duration. */
  afterOffset?: ClauseEnding;
  /** Ends the clause before the duration in "within two hours after". */
  beforePeriod?: ClauseEnding;
  /** An extra parsing cost for a word that is more often something else. */
  cost?: number;
}

export const WHEN: Conjunction = { form: 'past', suffix: 'とき 、', takesInfinitive: true, cost: 0.5 };
export const WHILE: Conjunction = { form: 'nonPast', suffix: '間=あいだ 、' };
export const EVEN_IF: Conjunction = { form: 'te', suffix: 'も 、', isPunctual: true };
export const IF: Conjunction = {
  form: 'conditional',
  suffix: '、',
  formal: { form: 'attributive', suffix: '場合=ばあい は 、' },
  isPunctual: true,
};
export const WHENEVER: Conjunction = {
  ...IF,
  formal: { form: 'attributive', suffix: 'とき は 、' },
};
export const BECAUSE: Conjunction = {
  form: 'explanatory',
  suffix: 'ので 、',
};
export const IN_ORDER_TO: Conjunction = {
  form: 'nonPast',
  suffix: 'ため に',
  formal: { form: 'nonPast', suffix: 'ため に 、' },
  negative: { form: 'nonPast', suffix: 'よう に' },
  takesInfinitive: true,
  isPunctual: true,
};
export const BEFORE: Conjunction = {
  form: 'nonPast',
  suffix: '前=まえ に 、',
  afterOffset: { form: 'nonPast', suffix: '前=まえ' },
  beforePeriod: { form: 'nonPast', suffix: '前=まえ の' },
  takesInfinitive: true,
  isPunctual: true,
};
export const UNTIL: Conjunction = {
  ...BEFORE,
  suffix: 'まで',
  afterOffset: undefined,
  beforePeriod: undefined,
};
const AFTER: Conjunction = {
  form: 'past',
  suffix: '後=あと 、',
  afterOffset: { form: 'past', suffix: '後=ご' },
  beforePeriod: { form: 'te', suffix: 'から' },
  takesInfinitive: true,
  isPunctual: true,
};
export const ON_DOING: Conjunction = {
  form: 'conditional',
  suffix: '、',
  takesInfinitive: true,
  isPunctual: true,
};

export const THAN: Conjunction = { form: 'nonPast', suffix: 'より', takesInfinitive: true };
export const WITHOUT: Conjunction = {
  form: 'nonPast',
  suffix: 'で',
  takesInfinitive: true,
  isPunctual: true,
};

export const SUBORDINATORS = createTable<Conjunction>({
  'kung|kung sakali|sakali|kung sakaling|sakaling|if': IF,
  'kapag|kapagka|oras na|sa oras na|sa sandaling': WHENEVER,
  'hindi sa|hindi naman sa': { form: 'attributive', suffix: 'わけ で は なく 、', cost: 0.5 },
  'dahil|kasi|sapagkat|dahil sa|palibhasa|gawa ng|because|porke|yamang|yayamang': BECAUSE,
  'para|upang|nang sa gayon|nang sa ganoon|nang sa ganon': IN_ORDER_TO,
  'noong|nang': WHEN,
  'tuwing|sa tuwing': { form: 'nonPast', suffix: 'たび に 、', isPunctual: true },
  'habang|samantalang|habang ang': WHILE,
  bago: BEFORE,
  'pagkatapos|matapos|pagkaraan|makaraan|pagkaraang|matapos na|pagkatapos na': AFTER,
  'hanggang|hanggang sa': UNTIL,
  "hangga't|hanggat": { form: 'nonPast', suffix: '限り=かぎり 、' },
  "basta|basta't": { form: 'bare', suffix: 'なら 、', isPunctual: true, takesInfinitive: true },
  'mula nang|mula noong|simula nang|simula noong|magmula nang|buhat nang|mula ng|simula ng|magmula noong': {
    form: 'te',
    suffix: 'から 、',
    beforePeriod: { form: 'te', suffix: 'から' },
    isPunctual: true,
  },
  'kahit|kahit na|maski|kahit pa': EVEN_IF,
  "bagaman|bagamat|bagama't|gayong": { form: 'polite', suffix: 'が 、' },
  'maliban kung|maliban na lang kung': { form: 'attributive', suffix: '場合=ばあい を 除き=のぞき 、' },
  'sa halip na|imbes na|imbis na': { form: 'nonPast', suffix: '代わり=かわり に 、', takesInfinitive: true },
  'kaysa|kaysa sa|kesa': THAN,
  'bago at pagkatapos|bago at matapos': {
    ...BEFORE,
    suffix: '前後=ぜんご に 、',
    afterOffset: undefined,
    beforePeriod: undefined,
  },
  'na parang|na para bang|na tila': { form: 'attributive', suffix: 'よう に' },
  'nang hindi|ng hindi': WITHOUT,
  'tulad ng|gaya ng': { form: 'attributive', suffix: 'よう に 、', cost: 2 },
});

/** Subordinators that contain the negation of their clause. */
export const NEGATING_SUBORDINATORS = ['nang hindi', 'ng hindi'];

export const AND: Conjunction = {
  form: 'te',
  suffix: '、',
  formal: { form: 'continuative', suffix: '、' },
  negative: { form: 'continuative', suffix: '、' },
};
export const BUT: Conjunction = { form: 'polite', suffix: 'が 、' };
export const BUT_RATHER: Conjunction = { form: 'continuative', suffix: '、' };
export const NOT_ONLY: Conjunction = { form: 'bare', suffix: 'だけ で なく 、' };
export const RESULT: ClauseEnding = { form: 'nonPast', suffix: 'と 、' };
export const OR: Conjunction = { form: 'bare', suffix: 'か 、' };

/** Join two subordinate clauses that each have their conjunction, and so share no negator or modal: kung A o kung B. */
export const REPEATED_CONJUNCTIONS = createTable<Conjunction>({ at: { ...AND }, o: { ...OR } });

/** The ending goes on the first clause. */
export const COORDINATORS = createTable<Conjunction>({
  'at|at saka|saka|tapos|at pagkatapos|and': AND,
  pagkatapos: { ...AND, cost: 2 },
  'o|o kaya|o hindi kaya|or': OR,
  "pero|ngunit|subalit|kaso|datapwat|kaya lang|nguni't|subali't|but|kaso lang": BUT,
  "kaya|kaya't|kaya naman|kung kaya|kung kaya't|so|kayat|at kaya|sa gayon|at sa gayon|dahil dito|at dahil dito|samakatuwid":
    BECAUSE,
  'kundi|bagkus|kundi pati|kundi pati na|kundi maging': BUT_RATHER,
  samantala: { form: 'attributive', suffix: '一方=いっぽう 、' },
});

export const LIST_CONJUNCTIONS = createTable<Notation>({
  'at|at saka|saka|and|&|pati|at pati|pati na rin|at maging': 'と',
  'o|or|o kaya|at / o': 'または',
  '/': '／',
});

/** Words that open a sentence or stand alone in it. */
export const OPENERS = createTable<Notation>({
  'at|at saka|saka': 'そして',
  'tapos|pagkatapos|pagkatapos nito|pagkatapos noon|pagkatapos niyon': 'その後=そのご',
  'pero|kaso|kaya lang|but': 'でも',
  "ngunit|subalit|datapwat|gayunpaman|gayunman|gayon pa man|gayon man|nguni't|subali't": 'しかし',
  "kaya|kaya't|kaya naman|so|kung kaya": 'だから',
  'samakatuwid|samakatwid|dahil dito|dahil doon|sa gayon|bunga nito': 'その ため',
  'kung gayon|kung ganoon|kung ganon|kung ganun|edi': 'それでは',
  'o|o kaya|or': 'または',
  'kung hindi': 'そう で なければ',
  samantala: '一方=いっぽう',
  'maliban dito|bukod dito|bukod pa rito|bukod pa dito|dagdag pa dito|dagdag pa|isa pa|gayundin|bilang karagdagan':
    'また',
  'halimbawa|bilang halimbawa|hal': '例えば=たとえば',
  'siyanga pala|siya nga pala|nga pala|oo nga pala|maiba ako': 'ところで',
  'sa totoo lang|sa katunayan|ang totoo|ang totoo niyan|actually': '実は=じつは',
  'sa madaling salita|ibig sabihin': 'つまり',
  'buti na lang|buti na lang at|mabuti na lang|mabuti na lang at|mabuti at|buti at': '幸い=さいわい',
  'pasensiya na kung|pasensiya ka na kung|pasensiya na kayo kung|pasensiya kung|pasensiya na at|sorry kung|paumanhin kung':
    'すみません',
  'tara at|tara na at|halika dito at|halika na at': 'さあ',
  'sayang at': '残念=ざんねん ながら',
  pakiusap: 'どうか',
  'una sa lahat': 'まず',
  'sa kabilang dako|sa kabilang banda': '一方=いっぽう',
  'bilang resulta|bilang bunga': 'その 結果=けっか',
  'sa halip': 'その 代わり=かわり に',
});

/** Subordinators that open a sentence when a comma or another conjunction follows them, as in "dahil kung hindi, …". */
export const DETACHED_SUBORDINATORS = createTable<Notation>({ 'dahil|sapagkat': 'なぜなら' });

/** Questions whose hindi negates a predicate of the sentence before. `pending` is the form with pa. */
export const ELLIPTICAL_QUESTIONS = createTable<{ plain: Notation; pending: Notation }>({
  hindi: { plain: '違います=ちがいます か 。', pending: 'まだ です か 。' },
  'bakit hindi': { plain: 'どうして です か 。', pending: 'どうして まだ な の です か 。' },
  'oo o hindi': { plain: 'はい です か 、 いいえ です か 。', pending: 'はい です か 、 まだ です か 。' },
  'paano kung hindi': {
    plain: 'そう で なかったら どう します か 。',
    pending: 'まだ だったら どう します か 。',
  },
  'sino ang hindi': {
    plain: 'そう で ない の は 誰=だれ です か 。',
    pending: 'まだ な の は 誰=だれ です か 。',
  },
  'alin ang hindi|ano ang hindi': {
    plain: 'そう で ない の は どれ です か 。',
    pending: 'まだ な の は どれ です か 。',
  },
});

/** Words that stand alone between pauses. Elsewhere, they are more often something else. */
export const INTERJECTIONS = createTable<Notation>({
  'oo|opo|yes': 'はい',
  'hindi|no': 'いいえ',
  'sige|o sige|okay': 'わかりました 。',
  'teka|teka muna|sandali|sandali lang|wait': 'ちょっと 待って=まって ください 。',
  'salamat|thanks|thank you|maraming salamat': 'ありがとう ございます 。',
  'pasensiya|pasensiya na|pasensiya ka na|pasensiya na kayo|sorry|paumanhin|excuse me': 'すみません',
  'ang alam ko|ang pagkakaalam ko': '私=わたし の 知る=しる 限り=かぎり',
  'hi|hello': 'こんにちは',
  'uy|oy|hoy': 'ねえ',
  'ay|naku|ay naku|hay naku|hala|aba|oh|ah': 'あら',
  'halika|halikayo|tara|halika at|sige at': 'さあ',
  // Japanese has no term of address that these would not make too stiff.
  "sir|ma'am|maam|mam|eh|e": '',
});

/** Tags that end a sentence, with the Japanese final particle. */
export const TAGS = createTable<Notation>({
  'hindi ba|ano|no|noh': 'よね',
  'ha|ah|a|okay': 'ね',
  'e|eh|please|pakiusap': '',
});

/** Conjunctions that the pronouns of their clause may follow directly: bago ka umalis. */
export const HOSTING_CONJUNCTIONS = createWordSet(
  'bago kaya saka hanggang habang tapos para kung kapag nang saan kailan bakit paano pagkatapos matapos',
);
