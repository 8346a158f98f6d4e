import type { Case } from './pronouns';
import { createTable, type Notation } from './table';

export interface Preposition {
  /** How its object is marked; `bare` is no marker. */
  cases: readonly (Case | 'bare')[];
  /** What follows the object before a predicate. Absent when the predicate decides, as with sa. */
  adverbial?: Notation;
  /** What follows the object before a noun; without the final の, it is also the predicate. */
  attributive: Notation;
  /** Replaces `adverbial` in a notice or a report. */
  written?: Notation;
  /** Replaces `adverbial` after a time or a duration. */
  temporal?: Notation;
  /** Whether the object must be a time. */
  needsTime?: boolean;
  /** Whether the object must not be a place or a thing, of which the words are said literally. */
  needsAbstract?: boolean;
  /** Whether a number after it counts years of age. */
  isAge?: boolean;
  /** Whether it modifies the preceding noun more often than the predicate. */
  prefersNoun?: boolean;
  /** Whether its object is usually a list. */
  takesList?: boolean;
  /** What follows the duration in "two hours before". */
  afterOffset?: Notation;
  /** What joins the object to the duration in "within two hours after". */
  beforePeriod?: Notation;
  /** Replaces `adverbial` when the clause sets a deadline. */
  deadline?: Notation;
  /** An extra parsing cost for a word that is more often something else. */
  cost?: number;
  /** The predicate, when it is not derived from `attributive`. It is a noun, or a verb ending in る. */
  predicate?: Notation;
}

export const SA: Preposition = { cases: ['sa'], attributive: 'の' };
/** Stands in for sa before the part of the body that an action affects. */
export const BODY_PART: Preposition = { cases: ['sa'], adverbial: 'を', attributive: 'の' };
/** Stands in for the marker of a phrase that a rewrite makes the topic. */
export const TOPIC: Preposition = { cases: ['bare'], adverbial: 'は', attributive: 'の' };
/** Marks the other member of "kami ni Ana". */
export const WITH: Preposition = { cases: ['ng'], adverbial: 'と', attributive: 'と の' };
export const AMONG: Preposition = { cases: ['sa'], adverbial: 'で は', attributive: 'の' };
export const INTERVAL: Preposition = { cases: ['bare'], adverbial: 'まで', attributive: 'まで の' };
/** "Mula A hanggang B" as the old and the new value. */
export const TRANSITION: Preposition = { cases: ['bare'], adverbial: 'に', attributive: 'へ の' };
/** Stands in for sa between a part and its whole: tatlo sa sampu. */
export const OUT_OF: Preposition = { cases: ['sa'], adverbial: 'の うち', attributive: 'の うち' };
export const PER_UNIT: Preposition = { cases: ['bare'], adverbial: 'あたり', attributive: 'あたり' };
export const PER_PERIOD: Preposition = { cases: ['bare'], adverbial: 'に', attributive: 'あたり の' };
export const PER_ITEM: Preposition = { cases: ['bare'], adverbial: 'ごと に', attributive: 'ごと の' };
export const RATHER_THAN: Preposition = {
  cases: ['sa', 'ang', 'ng', 'bare'],
  adverbial: 'で は なく 、',
  attributive: 'で は ない',
};
export const NASA: Preposition = { cases: ['bare'], attributive: 'に ある' };
export const KAYSA: Preposition = { cases: ['sa', 'bare', 'ang'], adverbial: 'より', attributive: 'より' };
export const NOONG: Preposition = { cases: ['bare'], attributive: 'の', needsTime: true };
export const MULA: Preposition = {
  cases: ['sa', 'bare'],
  adverbial: 'から',
  attributive: 'から の',
  beforePeriod: 'から',
};
export const HANGGANG: Preposition = {
  cases: ['sa', 'bare', 'ng'],
  adverbial: 'まで',
  deadline: 'まで に',
  attributive: 'まで の',
};

function withSa(adverbial: Notation, attributive: Notation, options?: Partial<Preposition>): Preposition {
  return { cases: ['sa'], adverbial, attributive, ...options };
}

function withNg(adverbial: Notation, attributive: Notation, options?: Partial<Preposition>): Preposition {
  return { cases: ['ng'], adverbial, attributive, ...options };
}

export const EVERY = withNg('に', 'ごと の', { cases: ['bare'], needsTime: true, temporal: 'ごと に' });
export const TOWARD = withSa('へ', 'へ の', {
  cases: ['sa', 'bare', 'ng'],
  predicate: 'に 向かっている=むかっている',
});
export const EVEN = withNg('でも', 'でも', { cases: ['ang', 'sa', 'bare'] });
export const ALSO = withNg('も', 'と', { cases: ['ang', 'sa', 'bare'] });
export const NOT_EVEN = withNg('さえ', 'さえ', { cases: ['bare'] });
/** Stands in for mula after a duration or a distance: 駅から2km. */
export const ORIGIN = withSa('から', 'から');
export const TOGETHER_WITH = withNg('と 一緒=いっしょ に', 'と 一緒=いっしょ の', { cases: ['ang', 'ng'] });
export const INCLUDING = withNg('を 含めて=ふくめて', 'を 含む=ふくむ', {
  cases: ['ang'],
  prefersNoun: true,
  takesList: true,
  predicate: 'が 含まれる=ふくまれる',
});
export const INCLUDED_IN = withNg('に 含めて=ふくめて', 'に 含まれる=ふくまれる', {
  cases: ['bare'],
  predicate: 'に 含まれる=ふくまれる',
});
/** Stands in for "sa loob ng" when the period is a deadline that no verb shows. */
export const WITHIN = withNg('以内=いない に', '以内=いない の');
export const DURING = withNg('の 間=あいだ', 'の 間=あいだ の', {
  needsTime: true,
  deadline: '以内=いない に',
  predicate: '以内=いない',
});
export const ACCORDING_TO = withSa('に よると 、', 'に よる');
/** Stands in for ayon when its object is a standard rather than a source. */
export const IN_LINE_WITH = withSa('に 応じて=おうじて', 'に 応じた=おうじた');
export const PARA = withSa('の ため に', 'の ため の', { prefersNoun: true });
export const BECAUSE_OF = withSa('の ため', 'に よる', {
  cases: ['sa', 'ng'],
  predicate: 'の ため',
  written: 'に より',
});
export const BY_MEANS_OF = withNg('に よって', 'に よる');

export const PREPOSITIONS = createTable<Preposition>({
  'kaysa|kesa|keysa|kaysa sa|kaysa noong|kesa noong': KAYSA,
  'noong|nitong|nang': NOONG,
  'mula|magmula|simula|buhat|mula noong|simula noong|magmula noong': MULA,
  'hanggang|hangang|gang': HANGGANG,
  'galing|nagmula|nagmumula': withSa('から', 'から の', {
    cases: ['sa', 'ng', 'bare'],
    prefersNoun: true,
    predicate: 'から 来ている=きている',
  }),
  taga: withSa('出身=しゅっしん で', '出身=しゅっしん の', { cases: ['bare', 'sa'] }),
  para: PARA,
  'tungkol|ukol|hinggil|patungkol': withSa('について', 'について の', { prefersNoun: true }),
  'kaugnay|may kaugnayan|may kinalaman': withSa('に 関して=かんして', 'に 関する=かんする', {
    cases: ['sa', 'ng'],
    prefersNoun: true,
    predicate: 'に 関係している=かんけいしている',
  }),
  dahil: BECAUSE_OF,
  'kung hindi dahil': withSa('なし で は 、', 'なし の'),
  'dulot|sanhi|bunga': withNg('に より', 'に よる', {
    prefersNoun: true,
    predicate: 'が 原因=げんいん',
    cost: 0.8,
  }),
  'ayon|sang-ayon': ACCORDING_TO,
  alinsunod: withSa('に 従って=したがって', 'に 従った=したがった'),
  'batay|base|nakabatay|nakabase|nababatay|binabase|ibinabatay': withSa(
    'に 基づいて=もとづいて',
    'に 基づく=もとづく',
    {
      predicate: 'に 基づいている=もとづいている',
    },
  ),
  depende: withSa('に よって', 'に よる', { predicate: '次第=しだい' }),
  'laban|kontra': withSa('に 対して=たいして', 'に 対する=たいする', {
    prefersNoun: true,
    predicate: 'に 反対=はんたい',
  }),
  'maliban|liban': withSa('以外=いがい', '以外=いがい の'),
  kundi: withSa('以外=いがい', '以外=いがい の', { cases: ['ang', 'bare'], cost: 2 }),
  'sa may': withSa('の 近く=ちかく で', 'の 近く=ちかく の', { cases: ['bare'], cost: 1 }),
  'bukod|dagdag|bilang karagdagan': withSa('の ほか に', '以外=いがい の'),
  'kumpara|kung ikukumpara|kung ihahambing|kompara': withSa('と 比べて=くらべて', 'と 比べた=くらべた'),
  'tungo|patungo|papunta|patungong|papuntang|pabalik': TOWARD,
  'sa halip|imbes|imbis': withNg('の 代わり=かわり に', 'の 代わり=かわり の', { cases: ['ng', 'sa'] }),
  'sa pamamagitan': BY_MEANS_OF,
  'sa kabila': withNg('にも かかわらず', 'にも かかわらず', { needsAbstract: true }),
  'anuman|ano man': withNg('に 関係なく=かんけいなく', 'に 関係ない=かんけいない', {
    cases: ['ang'],
    takesList: true,
  }),
  'sa panahon|during': withNg('中=ちゅう に', '中=ちゅう の'),
  'sa oras': withNg('の 時=とき に', 'の 時=とき の'),
  'sa kaso': withNg('の 場合=ばあい', 'の 場合=ばあい の'),
  'sa loob': DURING,
  'sa ngalan': withNg('を 代表して=だいひょうして', 'を 代表する=だいひょうする'),
  'pagkatapos|matapos|pagkaraan|makalipas|pagkalipas|makaraan': withNg('の 後=あと で', 'の 後=あと の', {
    cases: ['ng', 'ang', 'bare'],
    written: 'の 後=あと に',
    temporal: '後=ご に',
    afterOffset: '後=ご',
    beforePeriod: 'の 後=あと',
  }),
  bago: withNg('の 前=まえ に', 'の 前=まえ の', {
    cases: ['ang', 'ng', 'sa'],
    afterOffset: '前=まえ',
    beforePeriod: 'の 前=まえ の',
  }),
  'bago at pagkatapos|bago at matapos': withNg('の 前後=ぜんご に', 'の 前後=ぜんご の', {
    cases: ['ng', 'ang'],
  }),
  'sa panahon at pagkatapos': withNg('中=ちゅう や その 後=あと に', '中=ちゅう や その 後=あと の'),
  'nang hindi lalampas|nang hindi lalagpas': withSa('まで に', 'まで の', { needsTime: true, cost: -0.5 }),
  'bago mag|bago sumapit ang': withNg('まで に', 'まで の', { cases: ['bare'], needsTime: true }),
  'pagdating|pagsapit': withNg('に', 'の', { needsTime: true }),
  'tuwing|kapag': EVERY,
  'kada|bawat|sa bawat': withNg('ごと に', 'ごと の', { cases: ['bare'], needsTime: true }),
  'tulad|katulad|gaya|kagaya': withNg('の よう に', 'など の', {
    cases: ['ng', 'sa'],
    prefersNoun: true,
    takesList: true,
    predicate: 'に 似ている=にている',
  }),
  'hindi tulad|hindi katulad|hindi gaya|hindi kagaya': withNg(
    'と は 違って=ちがって 、',
    'と 異なる=ことなる',
    { cases: ['ng', 'sa'] },
  ),
  parang: withNg('の よう に', 'の よう な', { cases: ['ang'], predicate: 'の よう' }),
  bilang: withNg('として', 'として の', { cases: ['bare', 'ang'] }),
  'kasama|kasabay': TOGETHER_WITH,
  'kabilang|kasama na|kabilang na': INCLUDING,
  'kasama sa|kabilang sa': INCLUDED_IN,
  katabi: withNg('の 隣=となり で', 'の 隣=となり の'),
  'katapat|kaharap': withNg('の 向かい=むかい で', 'の 向かい=むかい の'),
  puro: withNg('ばかり', 'ばかり の', { cases: ['bare'], cost: 0.5 }),
  nagngangalang: withNg('と いう 名前=なまえ で', 'と いう', {
    cases: ['bare'],
    prefersNoun: true,
    predicate: 'と いう 名前=なまえ',
  }),
  kasunod: withNg('に 続いて=つづいて', 'に 続く=つづく', { predicate: 'に 続く=つづく もの' }),
  malapit: withSa('の 近く=ちかく で', 'の 近く=ちかく の', { prefersNoun: true, cost: 1.2 }),
  gamit: withNg('を 使って=つかって', 'を 使った=つかった', { cases: ['ang'] }),
  'dala|dala-dala|bitbit': withNg('を 持って=もって', 'を 持った=もった', { cases: ['ang'] }),
  sakay: withNg('で', 'に 乗った=のった', { predicate: 'に 乗っている=のっている' }),
  'nang walang|ng walang': withNg('なし で', 'なし の', { cases: ['bare'] }),
  'nang wala': withNg('なし で', 'なし の', { cases: ['ang'] }),
  'kahit|kahit na': EVEN,
  buong: withNg('の 間=あいだ ずっと', 'の 間=あいだ の', {
    cases: ['bare'],
    needsAbstract: true,
    cost: 2.5,
  }),
  'sa sobrang|sa labis na': withNg('の あまり 、', 'に よる', {
    cases: ['bare'],
    needsAbstract: true,
    cost: 0.8,
  }),
  'salamat|pasalamat': withSa('の おかげ で', 'に よる', { predicate: 'に 感謝する=かんしゃする', cost: 1 }),
  maging: withNg('も', 'も', { cases: ['ang', 'sa'], cost: 1.5 }),
  for: withSa('の ため に', 'の', { cases: ['bare'], prefersNoun: true }),
  'sa pagitan': withNg('の 間=あいだ で', 'の 間=あいだ の', { prefersNoun: true, takesList: true }),
  'sa layunin': withNg('の ため に', 'の ため の'),
  'sa edad na|sa gulang na': withNg('で', 'の', { cases: ['bare'], isAge: true }),
  'gawa|yari': withSa('で', 'で できた', { prefersNoun: true, predicate: 'で できている' }),
  'pati|pati na|pati na rin|gayundin|gayon rin': ALSO,
  'lalo na|lalo|lalung-lalo na': withNg('は 特に=とくに', 'など の', { cases: ['ang', 'sa'] }),
});
