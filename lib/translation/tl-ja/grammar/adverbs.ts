import { createTable, createWordSet, type Notation } from './table';

export interface Adverb {
  ja: Notation;
  /** Replaces `ja` in a notice or a report. */
  formal?: Notation;
  /** Replaces `ja` in a negated clause. */
  negative?: Notation;
  /** Replaces `negative` when the clause is not about the past. */
  futureNegative?: Notation;
  /** Replaces `ja` in a request or a wish. */
  requested?: Notation;
  /** Replaces `ja` in a statement whose adjective it alone intensifies. */
  intensifying?: Notation;
  /** Replaces `ja` before an adjective. */
  descriptive?: Notation;
  /** Whether it makes an ongoing verb a habit (食べます) rather than progressive (食べています). */
  isHabitual?: boolean;
  isPast?: boolean;
  /** Whether it grades an adjective, and so stands right before the predicate. */
  isDegree?: boolean;
  isQuestion?: boolean;
  /** An extra parsing cost for a word that is more often something else. */
  cost?: number;
}

export const MORE: Adverb = { ja: 'もっと', isDegree: true };
export const EXCESSIVELY: Adverb = { ja: 'あまりに', negative: 'あまり', isDegree: true };
export const ALL: Adverb = { ja: '全部=ぜんぶ', cost: 1.5 };
export const EVER: Adverb = {
  ja: '今まで=いままで に',
  negative: '一度=いちど も',
  futureNegative: '決して=けっして',
};

export const IF_I_WERE_YOU: Adverb = { ja: 'もし 私=わたし が あなた だったら 、' };

/** Adverbs whose position or effect on the clause the dictionary cannot tell. */
export const ADVERBS = createTable<Adverb>({
  mas: MORE,
  'masyado|labis': EXCESSIVELY,
  'sobra|ubod ng|lubha|lubos|very|super': {
    ja: 'とても',
    formal: '非常に=ひじょうに',
    negative: 'あまり',
    isDegree: true,
  },
  'medyo|bahagya': { ja: '少し=すこし', isDegree: true },
  'higit|lalo|mas lalo': { ja: 'さらに', isDegree: true },
  talaga: {
    ja: '本当に=ほんとうに',
    formal: '実際に=じっさいに',
    intensifying: 'とても',
    negative: '全然=ぜんぜん',
  },
  halos: { ja: 'ほとんど' },
  gaano: { ja: 'どのくらい', negative: 'あまり', isDegree: true, isQuestion: true },
  'lagi|palagi|parati|lagi-lagi': { ja: 'いつも', isHabitual: true },
  'madalas|malimit|kadalasan': {
    ja: 'よく',
    formal: '多く=おおく の 場合=ばあい 、',
    negative: 'あまり',
    isHabitual: true,
  },
  'karaniwan|kalimitan|usually': { ja: '通常=つうじょう', isHabitual: true },
  'minsan|paminsan-minsan|kung minsan': { ja: '時々=ときどき', formal: 'とき に は', isHabitual: true },
  'bihira|madalang': { ja: 'まれに', isHabitual: true },
  'araw-araw|bawat araw|kada araw|everyday': { ja: '毎日=まいにち', isHabitual: true },
  'gabi-gabi|tuwing gabi': { ja: '毎晩=まいばん', isHabitual: true },
  'tuwing umaga': { ja: '毎朝=まいあさ', isHabitual: true },
  'linggo-linggo|kada linggo|bawat linggo': { ja: '毎週=まいしゅう', isHabitual: true },
  'buwan-buwan|kada buwan|bawat buwan': { ja: '毎月=まいつき', isHabitual: true },
  'taon-taon|taun-taon|kada taon|bawat taon': { ja: '毎年=まいとし', isHabitual: true },
  'kailanman|kahit kailan|kahit minsan|ni minsan': EVER,
  'dati|noon|dati-rati|noong araw': { ja: '以前=いぜん', isPast: true },
  'ulit|uli|muli': {
    ja: 'また',
    formal: '再び=ふたたび',
    requested: 'もう 一度=いちど',
    negative: '二度と=にどと',
  },
  'agad|kaagad|agad-agad': { ja: 'すぐ に' },
  bigla: { ja: '突然=とつぜん' },
  'kasalukuyan|sa kasalukuyan': { ja: '現在=げんざい' },
  'sa ngayon': { ja: '今=いま の ところ' },
  'hanggang ngayon': { ja: '今=いま でも' },
  'malapit nang|malapit na': { ja: 'もうすぐ' },
  'matagal nang|matagal na': { ja: '長い=ながい 間=あいだ', requested: 'ずっと', cost: 0.3 },
  'mag-isa|nang mag-isa|ng mag-isa': { ja: '一人=ひとり で' },
  'sabay|sabay-sabay|magkasama|sama-sama|nang sabay|nang magkasama': { ja: '一緒=いっしょ に' },
  'dahan-dahan': { ja: 'ゆっくり' },
  'unti-unti': { ja: '少しずつ=すこしずつ' },
  'mabuti|nang mabuti|ng mabuti|maigi|nang maigi': { ja: 'よく', isDegree: true },
  'sandali|saglit|nang sandali|nang saglit': { ja: '少し=すこし' },
  "hangga't maaari|hanggat maaari|hanggang maaari|kung maaari|kung puwede": { ja: 'できるだけ' },
  'kaya|kaya pala': { ja: 'だから', cost: 2 },
  ganito: { ja: 'この よう に', descriptive: 'こんなに', cost: 1 },
  'ganiyan|ganyan|ganoon|ganon|ganun': { ja: 'その よう に', descriptive: 'そんなに', cost: 1 },
  'pareho|kapwa': { ja: 'どちらも', cost: 1.5 },
  lahat: ALL,
  'nang kaunti|ng kaunti': { ja: '少し=すこし', cost: 0.3 },
  'kung ako ikaw|kung ako sa iyo|kung ako ang nasa lugar mo': IF_I_WERE_YOU,
  bakit: { ja: 'どうして', formal: 'なぜ', isQuestion: true },
  paano: { ja: 'どうやって', formal: 'どの よう に', isQuestion: true },
  'gaano katagal': { ja: 'どのくらい', isQuestion: true },
  'gaano kadalas': { ja: 'どのくらい の 頻度=ひんど で', isQuestion: true, isHabitual: true },
});

/** Adverbs that stand before the predicate only as something else: mabuti is then "good". */
export const POSTPOSED_ADVERBS = ['mabuti', 'maigi', 'sandali', 'saglit'];

/** Adjectives that describe an action often enough that "ng" before them is a misspelled nang. */
export const MANNER_ADJECTIVES = createWordSet(
  'maaga mabilis mabagal maayos mabuti matagal tahimik malakas mahina madalas mahigpit malalim mahimbing diretso tama maigi husto sobra',
);

/** The dictionary's Japanese adverbs of time and attitude, which precede the object. */
export const SENTENCE_ADVERBS = createWordSet(
  'いつか 最初は 最初に これから 今後 昔 最近 やがて ついに やっと 結局 もちろん きっと 確かに 本当に 実は 幸い 残念ながら いつでも 普段 たまに 今度 次に 後で 先に 当時 将来 直ちに 絶対に 必ず',
);
