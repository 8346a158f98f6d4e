import type { SemanticClass } from '@/lib/dictionary/entry';

export interface Counter {
  /**
   * A `classifier` is dropped before the noun that it counts (本3冊, tatlong libro). A `container` or
   * `measure` stays, and a `measure` is counted in digits.
   */
  type: 'classifier' | 'container' | 'measure' | 'duration' | 'frequency';
  /** Printed after the number when no noun is counted. */
  tl: string;
  semanticClass?: SemanticClass;
}

function listCounters(
  type: Counter['type'],
  words: Record<string, string>,
  semanticClass?: SemanticClass,
): [string, Counter][] {
  return Object.entries(words).flatMap(([spellings, tl]) =>
    spellings.split('|').map((spelling): [string, Counter] => [spelling, { type, tl, semanticClass }]),
  );
}

export const COUNTERS = new Map([
  ...listCounters('classifier', { '人|名|名様': 'tao' }, 'person'),
  ...listCounters('classifier', {
    'つ|個|本|匹|頭|羽|台|機|隻|両|着|足|脚|通|部|軒|棟|基|校|社|曲|問|点': '',
    枚: 'piraso',
    冊: 'libro',
    件: 'kaso',
    世帯: 'sambahayan',
    '家庭|家族': 'pamilya',
    'か所|カ所|ヶ所|箇所|ヵ所': 'lugar',
    'か国|カ国|ヶ国|ヵ国': 'bansa',
  }),
  ...listCounters('container', {
    '杯|カップ': 'tasa',
    錠: 'tableta',
    '包|袋|パック': 'pakete',
    箱: 'kahon',
    滴: 'patak',
    プッシュ: 'pindot',
    吸入: 'langhap',
    粒: 'butil',
    切れ: 'hiwa',
    '種類|種': 'uri',
    ページ: 'pahina',
    人前: 'order',
  }),
  ...listCounters(
    'measure',
    { 円: 'yen', ペソ: 'piso', 'ドル|米ドル': 'dolyar', ユーロ: 'euro', ポンド: 'pound' },
    'money',
  ),
  ...listCounters('measure', {
    '%|パーセント': '%',
    '歳|才': 'taong gulang',
    '°C': '°C',
    キロ: 'kilo',
    キロメートル: 'kilometro',
    平方キロメートル: 'kilometro kuwadrado',
    平方メートル: 'metro kuwadrado',
    メートル: 'metro',
    'センチ|センチメートル': 'sentimetro',
    'ミリ|ミリメートル': 'milimetro',
    キログラム: 'kilo',
    グラム: 'gramo',
    ミリグラム: 'miligramo',
    トン: 'tonelada',
    リットル: 'litro',
    ミリリットル: 'mililitro',
    マイル: 'milya',
    フィート: 'talampakan',
    インチ: 'pulgada',
    ヘクタール: 'ektarya',
    ポイント: 'puntos',
    単位: 'yunit',
    ...Object.fromEntries('km m cm mm kg g mg ml mL L cc kcal mph'.split(' ').map((unit) => [unit, unit])),
  }),
  ...listCounters('duration', {
    '秒|秒間': 'segundo',
    '分|分間': 'minuto',
    時間: 'oras',
    '日|日間': 'araw',
    '泊|晩': 'gabi',
    '週|週間': 'linggo',
    'か月|ヶ月|カ月|ヵ月|ケ月|箇月|か月間|ヶ月間|カ月間|ヵ月間': 'buwan',
    '年|年間': 'taon',
    世紀: 'siglo',
  }),
  ...listCounters('frequency', { '回|度|倍': 'beses' }),
]);

/** The source of a regular expression for any counter, the longest first. */
export const COUNTER = `(?:${[...COUNTERS.keys()].sort((left, right) => right.length - left.length).join('|')})`;
