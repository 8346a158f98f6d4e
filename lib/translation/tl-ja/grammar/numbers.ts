import type { SemanticClass } from '@/lib/dictionary/entry';

import { createTable, type Notation } from './table';

const UNIT_WORDS = ['isa', 'dalawa', 'tatlo', 'apat', 'lima', 'anim', 'pito', 'walo', 'siyam'];
const TEEN_WORDS = [
  'labing-isa|labingisa',
  'labindalawa|labing-dalawa|labingdalawa',
  'labintatlo|labing-tatlo|labingtatlo',
  'labing-apat|labingapat',
  'labinlima|labing-lima|labinglima',
  'labing-anim|labinganim',
  'labimpito|labing-pito|labingpito',
  'labingwalo|labing-walo',
  'labinsiyam|labing-siyam|labingsiyam',
];
const TEN_WORDS = [
  'sampu',
  'dalawampu',
  'tatlumpu|tatlongpu',
  'apatnapu',
  'limampu',
  'animnapu',
  'pitumpu',
  'walumpu',
  'siyamnapu',
];
const HUNDRED_WORDS =
  'sandaan|isandaan|siyento dalawandaan tatlundaan apatnaraan limandaan animnaraan pitundaan walundaan siyamnaraan'.split(
    ' ',
  );
const SPANISH_WORDS = [
  'uno|una',
  'dos',
  'tres',
  'kuwatro|kwatro',
  'singko',
  'sais|seis',
  'siyete|syete',
  'otso',
  'nuwebe|nwebe',
  'diyes|dyes|dies|dyis',
  'onse',
  'dose',
  'trese',
  'katorse',
  'kinse',
  'disisais|disesais',
  'disisiyete|disesiyete',
  'disiotso|disiotso',
  'disinuwebe|disenuwebe',
];
const SPANISH_TEN_WORDS = [
  'beynte|beinte|bente',
  'treynta|trenta',
  'kuwarenta|kwarenta',
  'singkuwenta|singkwenta',
  'sisenta|sesenta',
  'setenta|sitenta',
  'otsenta',
  'nobenta',
];
const ENGLISH_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];

export function numberWords(words: readonly string[], firstValue: number, step = 1): Record<string, number> {
  return Object.fromEntries(words.map((word, index) => [word, firstValue + index * step]));
}

export const NUMBER_WORDS = createTable<number>({
  ...numberWords(UNIT_WORDS, 1),
  ...numberWords(TEEN_WORDS, 11),
  ...numberWords(TEN_WORDS, 10, 10),
  ...numberWords(SPANISH_WORDS.slice(1), 2),
  ...numberWords(SPANISH_TEN_WORDS, 20, 10),
  ...numberWords(ENGLISH_WORDS, 1),
  'sero|zero': 0,
  uno: 1,
  "isa't kalahati": 1.5,
  ...numberWords(HUNDRED_WORDS, 100, 100),
  sanlibo: 1000,
});

export const HOUR_WORDS = createTable<number>(numberWords(SPANISH_WORDS.slice(0, 12), 1));

export const MULTIPLIERS = createTable<number>({
  'daan|raan|hundred': 100,
  'libo|mil|thousand': 1e3,
  lapad: 1e4,
  'milyon|million': 1e6,
  'bilyon|billion': 1e9,
});

export const ORDINAL_WORDS = createTable<number>({
  'pangalawa|ikalawa': 2,
  'pangatlo|ikatlo': 3,
  'pang-apat|ikaapat|ika-apat': 4,
  'panlima|panglima|ikalima': 5,
  'pang-anim|ikaanim|ika-anim': 6,
  'pampito|ikapito': 7,
  'pangwalo|ikawalo': 8,
  'pansiyam|ikasiyam': 9,
  'pansampu|ikasampu': 10,
});

/** Words before a number, with what Japanese puts before and after the counted amount. */
export interface Approximator {
  prefix?: Notation;
  suffix?: Notation;
  /** Whether the number itself is outside the range, which 以上 does not say. */
  isExclusive?: boolean;
  /** Whether the amount names a time in the past: 3年前. */
  isAgo?: boolean;
  cost?: number;
}

export const APPROXIMATORS = createTable<Approximator>({
  'mga|humigit-kumulang|humigit kumulang|halos|bandang|around|humigit-kumulang sa|tinatayang': {
    prefix: '約=やく',
  },
  'mahigit|higit sa|mahigit sa|higit|lampas|lagpas|lampas sa|lagpas sa|sobra sa': {
    suffix: '以上=いじょう',
    isExclusive: true,
  },
  tig: { suffix: 'ずつ' },
  'hindi bababa sa|at least': { suffix: '以上=いじょう' },
  'wala pang|kulang sa|mas mababa sa|mababa sa': { suffix: '未満=みまん' },
  'hindi hihigit sa|hindi lalampas sa': { suffix: '以下=いか' },
});

/** Words after an amount and its unit. */
export const AMOUNT_SUFFIXES = createTable<Approximator>({
  'pataas|o higit pa|o mahigit|o mahigit pa|mahigit': { suffix: '以上=いじょう' },
  'pababa|o mas mababa': { suffix: '以下=いか' },
  'ang nakalipas|ang nakaraan|ang nakakaraan|ang nakararaan|ang nakalilipas|ang nakakalipas|ago': {
    suffix: '前=まえ',
    isAgo: true,
    cost: 0.8,
  },
});

export interface Unit {
  counter: Notation;
  semanticClass: SemanticClass;
}

function duration(counter: Notation): Unit {
  return { counter, semanticClass: 'time' };
}

function measure(counter: Notation, semanticClass: SemanticClass = 'unit'): Unit {
  return { counter, semanticClass };
}

export const YEARS = duration('年=ねん');
export const YEARS_OF_AGE = measure('歳=さい');
const TIMES = duration('回=かい');

/** Nouns that become the counter of the number before them. */
export const UNITS = createTable<Unit>({
  'taon|year|years': YEARS,
  'taong gulang|taon gulang|anyos|years old': YEARS_OF_AGE,
  'buwan|month|months': duration('か月=かげつ'),
  'linggo|week|weeks': duration('週間=しゅうかん'),
  'araw|day|days': duration('日=にち'),
  gabi: duration('晩=ばん'),
  'oras|hour|hours|hrs': duration('時間=じかん'),
  'minuto|minute|minutes|mins|min': duration('分=ふん'),
  'segundo|seconds': duration('秒=びょう'),
  'beses|ulit|times': TIMES,
  'piso|peso|pesos|php': measure('ペソ', 'money'),
  'yen|en': measure('円=えん', 'money'),
  'dolyar|dollars|dollar': measure('ドル', 'money'),
  'porsiyento|porsyento|percent|%|bahagdan': measure('%'),
  'tao|katao': measure('人=にん', 'person'),
  'puntos|points': measure('点=てん'),
  'gol|goal|goals': measure('ゴール'),
  'pulgada|inch|inches': measure('インチ'),
  'ektarya|hectares': measure('ヘクタール'),
  'tonelada|tons': measure('トン'),
  'libra|pounds': measure('ポンド'),
  'yarda|yards': measure('ヤード'),
  'mph|milya kada oras': measure('マイル 毎時=まいじ'),
  'kph|km / h': measure('km/h'),
  'euro|euros': measure('ユーロ', 'money'),
  kutsara: measure('さじ'),
  patak: measure('滴=てき'),
  piraso: measure('個=こ'),
  'baso|tasa|mangkok': measure('杯=はい'),
  bote: measure('本=ほん'),
  kahon: measure('箱=はこ'),
  'tableta|tablet|tablets': measure('錠=じょう'),
  pares: measure('組=くみ'),
  kopya: measure('部=ぶ'),
  pahina: measure('ページ'),
  'palapag|floor': measure('階=かい', 'place'),
  siglo: duration('世紀=せいき'),
  'baitang|baytang': measure('年生=ねんせい'),
  'kilo|kilos|kg|kilogramo': measure('キロ'),
  'kilometro|km': measure('km'),
  'metro|m|meters': measure('メートル'),
  'sentimetro|cm': measure('センチ'),
  'milimetro|mm': measure('ミリ'),
  'gramo|g': measure('グラム'),
  'litro|l': measure('リットル'),
  'milya|miles': measure('マイル'),
  'talampakan|feet': measure('フィート'),
  'digri|degree|degrees|grado|° c|°': measure('度=ど'),
  'mg|miligramo': measure('mg'),
  'ml|mililitro': measure('ml'),
});

export const CURRENCY_SIGNS = createTable<Unit>({
  '₱|php': measure('ペソ', 'money'),
  '¥': measure('円=えん', 'money'),
  '$|us $': measure('ドル', 'money'),
});

export const COUNTERS_BY_CLASS: Partial<Record<SemanticClass, Notation>> = {
  person: '人=にん',
  animal: '匹=ひき',
  vehicle: '台=だい',
  document: '枚=まい',
  clothing: '着=ちゃく',
  drink: '杯=はい',
  food: '個=こ',
  plant: '本=ほん',
};

/** Counters by Japanese noun, where its class gives the wrong one. */
export const COUNTERS_BY_NOUN = createTable<Notation>({
  '本|ノート|雑誌|辞書|教科書': '冊=さつ',
  '切符|チケット|写真|紙|皿|シャツ|タオル|毛布|切手|マスク': '枚=まい',
  'ペン|ボールペン|鉛筆|傘|バナナ|歯|指|たばこ|タバコ|ビール': '本=ほん',
  '家|店': '軒=けん',
  '鳥|鶏': '羽=わ',
  '靴|靴下': '足=そく',
  手紙: '通=つう',
  'テレビ|パソコン|コンピューター|携帯電話|カメラ|機械': '台=だい',
  家族: '組=くみ',
  国: 'か国=かこく',
});
