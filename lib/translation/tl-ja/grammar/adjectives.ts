// Rules keyed by the Japanese adjective.
import type { JapaneseWord } from '@/lib/japanese/verb-stems';

import type { ClauseEnding } from './conjunctions';
import type { Modal } from './modals';
import { createTable, createWordSet, type Notation } from './table';

/** Adjectives that evaluate their complement, which is then their subject. Others describe its manner. */
export const EVALUATIVE_ADJECTIVES = createTable<ClauseEnding>({
  '難しい|簡単|易しい|やさしい|大変|安全|危険|危ない|楽しい|不可能|無理|可能|便利|つらい|辛い|面白い|悪い|普通|当然|自然|恥ずかしい|おいしい|美味しい|困難|違法|大丈夫|無料':
    { form: 'nonPast', suffix: 'の は' },
  '上手|優れた|素晴らしい|得意|下手|苦手|好き|怖い|嫌い|うまい|面倒|痛い': {
    form: 'nonPast',
    suffix: 'の が',
  },
  '大切|重要|大事|必要': { form: 'nonPast', suffix: 'こと が' },
  'いい|良い|よい|きれい': { form: 'nonPast', suffix: 'の が' },
  '本当|明らか|はっきりした|驚くべき|意外|確か|確実': { form: 'explanatory', suffix: 'の は' },
  'もったいない|おかしい|不思議': { form: 'explanatory', suffix: 'の は' },
  '嬉しい|うれしい|幸せ|悲しい|残念|心配|寂しい': { form: 'te', suffix: '' },
  '慣れた|慣れている|疲れた|飽きた|飽きている|忙しい|苦労している': { form: 'nonPast', suffix: 'の に' },
  '準備ができた|準備ができている': { form: 'nonPast', suffix: '' },
  '怖がっている|楽しみにしている|恥ずかしがっている': { form: 'nonPast', suffix: 'の を' },
  '待ち遠しい|待ちきれない|楽しみ': { form: 'nonPast', suffix: 'の が' },
  確信している: { form: 'plain', suffix: 'と' },
});

/** The adverb of an adjective, where it is not the regular く or に form. */
export const IRREGULAR_ADVERBS = createTable<Notation>({
  多い: 'たくさん',
  少ない: '少し=すこし',
  長い: '長く=ながく',
  同じ: '同じ=おなじ よう に',
  きちんとした: 'きちんと',
  直接: '直接=ちょくせつ',
  無料: '無料=むりょう で',
  大丈夫: '無事=ぶじ に',
});

/** The particle of an adjective's sa phrase, where the dictionary gives none. */
export const ADJECTIVE_PARTICLES = createTable<Notation>({
  '好き|上手|得意|下手|苦手|怖い|嫌い|うまい|心配|大好き|悲しい|うれしい|恥ずかしい|うらやましい|かわいそう':
    'が',
  '怖がっている|心配している|担当している': 'を',
  遠い: 'から',
  '違う|同じ|異なる|反対|仲がいい': 'と',
  '次第|近い|似た|似ている|優しい|親切|厳しい|悪い|いい|良い|必要|大切|重要|便利|十分|有効|適切|弱い|強い|夢中|熱心|真剣|危険':
    'に',
  'いっぱい|忙しい|有名': 'で',
  '簡単|難しい|大変|無理|つらい': 'に は',
});

/** Adjectives that become a suffix of their verb: madaling mabasag, 割れやすい. */
export const ADJECTIVE_SUFFIXES = createTable<Notation>({
  '簡単|易しい|やさしい': 'やすい',
  難しい: 'にくい',
});

/** States whose sa phrase of place takes に. */
export const POSTURES = createWordSet(
  '住んでいる 座っている 立っている 書いてある 置いてある 記載されている 向かっている 隠れている 入っている 位置した 乗っている 横になっている 付いている',
);

/** What an adjective becomes when it evaluates an action. */
export const ACTION_ADJECTIVES = createTable<JapaneseWord>({
  'おいしい|美味しい': { ja: '楽しい', reading: 'たのしい', wordClass: 'i-adjective' },
  もったいない: { ja: '残念', reading: 'ざんねん', wordClass: 'na-adjective' },
  '優れた|素晴らしい|優秀': { ja: '上手', reading: 'じょうず', wordClass: 'na-adjective' },
  きれい: { ja: 'いい', reading: 'いい', wordClass: 'i-adjective' },
  自然: { ja: '当然', reading: 'とうぜん', wordClass: 'no-adjective' },
});

/** What an adjective becomes when it is said of the speaker, or asked of the listener. */
export const FIRST_PERSON_ADJECTIVES = createTable<JapaneseWord>({
  怖がっている: { ja: '怖い', reading: 'こわい', wordClass: 'i-adjective' },
});

/** What the adjective of a feeling becomes when somebody else has it. */
export const THIRD_PERSON_ADJECTIVES = createTable<JapaneseWord>({
  怖い: { ja: '怖がっている', reading: 'こわがっている', wordClass: 'ichidan' },
});

/** What an adjective becomes when it is said of a person. */
export const PERSONAL_ADJECTIVES = createTable<JapaneseWord>({
  確か: { ja: '確信している', reading: 'かくしんしている', wordClass: 'ichidan' },
});

/** The Tagalog adjectives that become a modal of their infinitive. */
export const ADJECTIVE_MODALS = createTable<Modal>({
  'nakatakda|nakaiskedyul|nakaplano': {
    affirmative: { after: { verbForm: 'dictionary' }, suffix: ' 予定=よてい', wordClass: 'noun' },
  },
  sulit: {
    affirmative: { after: { verbForm: 'dictionary' }, suffix: ' 価値=かち が ある', wordClass: 'godan' },
  },
  handa: {
    affirmative: {
      after: { verbForm: 'dictionary' },
      suffix: ' 準備=じゅんび が できている',
      wordClass: 'ichidan',
    },
  },
});

/** The verbs that translate an adjective in a word pair, and name its state only with ている: 部屋が散らかっている. */
export const RESULT_STATE_VERBS = createWordSet(
  '散らかる 詰まる 乾燥する 混む 分かれる しわになる 適する 限られる 精通する 開かれる さらされる',
);

/** Qualities that are seen rather than guessed from appearance, and so take 見える rather than そう. */
export const VISIBLE_ADJECTIVES = createWordSet(
  '若い きれい 美しい かわいい 大きい 小さい 長い 短い 細い 太い 赤い 青い 白い 黒い 黄色い ハンサム',
);

/** What the speaker is understood to feel when no subject is said. */
export const FEELINGS = createWordSet(
  'うれしい 嬉しい 悲しい 寂しい 恥ずかしい 残念 眠い 心配している うらやましい 恋しい',
);

/** With no subject, these describe the weather of a day. */
export const WEATHER_ADJECTIVES = createWordSet('暑い 寒い 涼しい 暖かい 蒸し暑い');

/** These say how somebody treats people. */
export const SOCIAL_ADJECTIVES = createWordSet('親切 優しい 厳しい 丁寧 失礼 冷たい 正直 公平');

/** What a word that mostly precedes a noun becomes as a predicate. */
export const PREDICATIVE_ADJECTIVES = createTable<JapaneseWord>({
  他: { ja: '違う', reading: 'ちがう', wordClass: 'godan' },
  少し: { ja: '少ない', reading: 'すくない', wordClass: 'i-adjective' },
});
