import type { SemanticClass } from '@/lib/dictionary/entry';

import { createTable, type Notation } from './table';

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
  'mga|humigit-kumulang|humigit kumulang|halos|bandang|around|humigit-kumulang sa|humigit kumulang sa|tinatayang|nasa mga|about':
    {
      prefix: '約=やく',
    },
  'mahigit|higit sa|mahigit sa|higit|lampas|lagpas|lampas sa|lagpas sa|sobra sa|higit pa sa|mas mataas sa|more than':
    {
      suffix: '以上=いじょう',
      isExclusive: true,
    },
  tig: { suffix: 'ずつ' },
  'hindi bababa sa|hindi kukulangin sa|hindi kukulang sa|hindi baba sa|at least': { suffix: '以上=いじょう' },
  'wala pang|kulang sa|mas mababa sa|mababa sa|wala pa sa|less than': { suffix: '未満=みまん' },
  'hindi hihigit sa|hindi lalampas sa|hindi lalagpas sa|hindi sosobra sa': { suffix: '以下=いか' },
  'hanggang|hanggang sa|up to': { prefix: '最大=さいだい', cost: 1.6 },
  'eksakto|sakto': { prefix: 'ちょうど' },
  'minus|negative': { prefix: 'マイナス' },
  'nakaraan|nakalipas|nagdaan': { prefix: '過去=かこ' },
  'noong nakaraan|noong nakalipas': { suffix: '前=まえ', isAgo: true },
});

export const WHOLE: Approximator = { prefix: '丸=まる' };

/** Words after an amount and its unit. */
export const AMOUNT_SUFFIXES = createTable<Approximator>({
  'pataas|o higit pa|o mahigit|o mahigit pa|mahigit|o higit|at pataas|o pataas|o mas mataas|o mas matagal': {
    suffix: '以上=いじょう',
  },
  'pababa|o mas mababa|at pababa|o pababa': { suffix: '以下=いか' },
  'ang nakalipas|ang nakaraan|ang nakakaraan|ang nakararaan|ang nakalilipas|ang nakakalipas|ang lumipas|ago':
    {
      suffix: '前=まえ',
      isAgo: true,
      cost: 0.8,
    },
});

export interface Unit {
  /** Follows the number, or surrounds it where it has `{}`. */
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
export const SCHOOL_GRADE = measure('年生=ねんせい');
export const PEOPLE = measure('人=にん', 'person');
export const TIMES = duration('回=かい');

/** Nouns that become the counter of the number before them. */
export const UNITS = createTable<Unit>({
  'taon|year|years': YEARS,
  'taong gulang|taon gulang|anyos|years old': YEARS_OF_AGE,
  'buwan|month|months': duration('か月=かげつ'),
  'buwang gulang|buwan gulang|months old': measure('生後=せいご {} か月=かげつ'),
  'linggo|week|weeks': duration('週間=しゅうかん'),
  'araw|day|days': duration('日=にち'),
  gabi: duration('晩=ばん'),
  'oras|hour|hours|hrs|hr': duration('時間=じかん'),
  'minuto|minute|minutes|mins|min': duration('分=ふん'),
  'segundo|second|seconds': duration('秒=びょう'),
  'beses|ulit|times|x': TIMES,
  'piso|peso|pesos|php': measure('ペソ', 'money'),
  'yen|en': measure('円=えん', 'money'),
  'dolyar|dollars|dollar': measure('ドル', 'money'),
  'porsiyento|porsyento|percent|%|bahagdan': measure('%'),
  'tao|katao': PEOPLE,
  'puntos|points': measure('点=てん'),
  'gol|goal|goals': measure('ゴール'),
  'pulgada|inch|inches': measure('インチ'),
  'ektarya|hectares': measure('ヘクタール'),
  'tonelada|tons': measure('トン'),
  'libra|pounds': measure('ポンド'),
  'yarda|yards': measure('ヤード'),
  'mph|milya kada oras|milya bawat oras|milya / oras': measure('時速=じそく {} マイル'),
  'kph|km / h|kilometro kada oras|kilometro bawat oras|km kada oras|km / oras': measure('時速=じそく {} km'),
  'm / s|metro kada segundo|metro bawat segundo': measure('秒速=びょうそく {} メートル'),
  'kilometro kuwadrado|kilometrong kuwadrado|kilometro kwadrado|sq km': measure('平方=へいほう キロメートル'),
  'metro kuwadrado|metrong kuwadrado|metro kwadrado|sqm': measure('平方=へいほう メートル'),
  'milya kuwadrado|milyang kuwadrado|sq mi': measure('平方=へいほう マイル'),
  'onsa|oz': measure('オンス'),
  'galon|gallons': measure('ガロン'),
  bariles: measure('バレル'),
  'euro|euros': measure('ユーロ', 'money'),
  'kutsara|tablespoon|tbsp': measure('大さじ=おおさじ {} 杯=はい'),
  'kutsarita|teaspoon|tsp': measure('小さじ=こさじ {} 杯=はい'),
  'kapsula|capsule|capsules': measure('カプセル'),
  'sachet|sachets|pakete': measure('袋=ふくろ'),
  patak: measure('滴=てき'),
  piraso: measure('個=こ'),
  'baso|tasa|mangkok': measure('杯=はい'),
  bote: measure('本=ほん'),
  kahon: measure('箱=はこ'),
  'tableta|tablet|tablets': measure('錠=じょう'),
  dosena: measure('ダース'),
  pares: measure('組=くみ'),
  kopya: measure('部=ぶ'),
  pahina: measure('ページ'),
  'palapag|floor': measure('階=かい', 'place'),
  siglo: duration('世紀=せいき'),
  'baitang|baytang': SCHOOL_GRADE,
  'kilo|kilos|kg|kilogramo': measure('キロ'),
  'kilometro|km': measure('km'),
  'metro|m|meters': measure('メートル'),
  'sentimetro|cm': measure('センチ'),
  'milimetro|mm': measure('ミリ'),
  'gramo|g': measure('グラム'),
  'litro|l': measure('リットル'),
  'milya|miles|mi': measure('マイル'),
  'talampakan|feet|ft': measure('フィート'),
  'digri|degree|degrees|grado|° c|°|degrees celsius|digri selsiyus': measure('度=ど'),
  '° f|degrees fahrenheit': measure('華氏=かし {} 度=ど'),
  'mg|miligramo': measure('mg'),
  'ml|mililitro': measure('ml'),
});

export const CURRENCY_SIGNS = createTable<Unit>({
  '₱|php': measure('ペソ', 'money'),
  '£': measure('ポンド', 'money'),
  '€': measure('ユーロ', 'money'),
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
