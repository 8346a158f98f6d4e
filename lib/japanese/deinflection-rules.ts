import type { WordClass } from '@/lib/dictionary/entry';
import type { DerivationStep } from '@/lib/dictionary/types';

import { GODAN_ENDINGS } from './verb-stems';

/** Stems that exist only inside a longer form, so typed text never starts in one of these states. */
export const BOUND_STATES = ['irrealis', 'continuative', 'te'] as const;

/** What a text is known to be. `surface` is the text as typed, and `masu` is a form in ます. */
export type InflectionState = WordClass | (typeof BOUND_STATES)[number] | 'masu' | 'surface';

/** Replaces `ending` with `baseEnding` on a text in `state`, which leaves a text in `baseState`. */
export interface DeinflectionRule {
  /** Null when the rule only turns a bound stem into its dictionary form. */
  step: DerivationStep | null;
  state: InflectionState;
  ending: string;
  baseState: InflectionState;
  baseEnding: string;
}

/** `replacements` lists `ending>baseEnding` pairs, separated by spaces. */
function defineRules(
  step: DeinflectionRule['step'],
  state: InflectionState,
  baseState: InflectionState,
  replacements: string,
): DeinflectionRule[] {
  return replacements.split(' ').map((replacement) => {
    const [ending = '', baseEnding = ''] = replacement.split('>');
    return { step, state, ending, baseState, baseEnding };
  });
}

const GODAN_RULES = Object.entries(GODAN_ENDINGS).flatMap(([ending, [aRow, iRow, eRow, oRow, te]]) => [
  ...defineRules(null, 'irrealis', 'godan', `${aRow}>${ending}`),
  ...defineRules(null, 'continuative', 'godan', `${iRow}>${ending}`),
  ...defineRules(null, 'te', 'godan', `${te}>${ending}`),
  ...defineRules('potential', 'ichidan', 'godan', `${eRow}る>${ending}`),
  ...defineRules('passive', 'ichidan', 'godan', `${aRow}れる>${ending}`),
  ...defineRules('causative', 'ichidan', 'godan', `${aRow}せる>${ending}`),
  ...defineRules('volitional', 'surface', 'godan', `${oRow}う>${ending}`),
  ...defineRules('imperative', 'surface', 'godan', `${eRow}>${ending}`),
  ...defineRules('conditional', 'surface', 'godan', `${eRow}ば>${ending}`),
]);

const IRREGULAR_GODAN_RULES = [
  ...defineRules(null, 'te', 'godan', '行って>行く 逝って>逝く いって>いく うて>う'),
  ...defineRules(null, 'continuative', 'godan', 'さい>さる しゃい>しゃる ざい>ざる'),
  ...defineRules('negative', 'i-adjective', 'godan', 'ない>ある'),
];

const ICHIDAN_RULES = [
  ...defineRules(null, 'irrealis', 'ichidan', '>る'),
  ...defineRules(null, 'continuative', 'ichidan', '>る'),
  ...defineRules(null, 'te', 'ichidan', 'て>る'),
  ...defineRules('potential', 'ichidan', 'ichidan', 'られる>る れる>る'),
  ...defineRules('causative', 'ichidan', 'ichidan', 'させる>る'),
  ...defineRules('volitional', 'surface', 'ichidan', 'よう>る'),
  ...defineRules('imperative', 'surface', 'ichidan', 'ろ>る'),
  ...defineRules('conditional', 'surface', 'ichidan', 'れば>る'),
];

const SURU_RULES = [
  ...defineRules(null, 'irrealis', 'suru', 'し>する さ>する'),
  ...defineRules(null, 'continuative', 'suru', 'し>する'),
  ...defineRules(null, 'te', 'suru', 'して>する'),
  ...defineRules('stem', 'surface', 'suru', '>する'),
  ...defineRules('negative', 'surface', 'suru', 'せず>する せずに>する'),
  ...defineRules('potential', 'ichidan', 'suru', 'できる>する 出来る>する せる>する'),
  ...defineRules('passive', 'ichidan', 'suru', 'される>する'),
  ...defineRules('causative', 'ichidan', 'suru', 'させる>する'),
  ...defineRules('volitional', 'surface', 'suru', 'しよう>する そう>する'),
  ...defineRules('imperative', 'surface', 'suru', 'しろ>する せよ>する'),
  ...defineRules('conditional', 'surface', 'suru', 'すれば>する'),
  // 勉強します also reaches an entry that lists only the noun 勉強.
  ...defineRules('auxiliary', 'suru', 'noun', 'する> をする>'),
];

const KURU_RULES = [
  ...defineRules(null, 'irrealis', 'kuru', 'こ>くる 来>来る'),
  ...defineRules(null, 'continuative', 'kuru', 'き>くる 来>来る'),
  ...defineRules(null, 'te', 'kuru', 'きて>くる 来て>来る'),
  ...defineRules('potential', 'ichidan', 'kuru', 'こられる>くる 来られる>来る これる>くる 来れる>来る'),
  ...defineRules('causative', 'ichidan', 'kuru', 'こさせる>くる 来させる>来る'),
  ...defineRules('volitional', 'surface', 'kuru', 'こよう>くる 来よう>来る'),
  ...defineRules('imperative', 'surface', 'kuru', 'こい>くる 来い>来る'),
  ...defineRules('conditional', 'surface', 'kuru', 'くれば>くる 来れば>来る'),
];

const VERB_ENDING_RULES = [
  ...defineRules('stem', 'surface', 'continuative', '>'),
  ...defineRules('polite', 'masu', 'continuative', 'ます>'),
  ...defineRules('negative', 'masu', 'masu', 'ません>ます'),
  ...defineRules('past', 'surface', 'masu', 'ました>ます ませんでした>ません'),
  ...defineRules('te', 'surface', 'masu', 'まして>ます'),
  ...defineRules('volitional', 'surface', 'masu', 'ましょう>ます'),
  ...defineRules('desire', 'i-adjective', 'continuative', 'たい>'),
  ...defineRules('imperative', 'surface', 'continuative', 'なさい>'),
  ...defineRules('auxiliary', 'surface', 'continuative', 'ながら> そう>'),
  ...defineRules('auxiliary', 'i-adjective', 'continuative', 'やすい> にくい>'),
  ...defineRules('auxiliary', 'ichidan', 'continuative', 'すぎる>'),
  ...defineRules('negative', 'i-adjective', 'irrealis', 'ない>'),
  ...defineRules('negative', 'surface', 'irrealis', 'ないで> ないでください> ず> ずに> なきゃ>'),
  ...defineRules('auxiliary', 'i-adjective', 'irrealis', 'なければならない> なければいけない>'),
  ...defineRules('auxiliary', 'masu', 'irrealis', 'なければなりません> なければいけません>'),
  ...defineRules('te', 'surface', 'te', 'て>て で>で'),
  ...defineRules('past', 'surface', 'te', 'た>て だ>で'),
  ...defineRules('conditional', 'surface', 'te', 'たら>て だら>で'),
  ...defineRules('auxiliary', 'surface', 'te', 'たり>て だり>で'),
  ...defineRules('request', 'surface', 'te', 'ください> 下さい>'),
  ...defineRules('progressive', 'ichidan', 'te', 'いる> てる>て でる>で'),
  ...defineRules('auxiliary', 'godan', 'te', 'しまう> おく> ある> ちゃう>て じゃう>で'),
  ...defineRules('auxiliary', 'ichidan', 'te', 'みる>'),
  ...defineRules(null, 'te', 'past-verb', 'て>た で>だ'),
];

/** The second stem turns よかった into いい. */
const I_ADJECTIVE_RULES = [
  ['', 'い'],
  ['よ', 'いい'],
].flatMap(([stem, base]) => [
  ...defineRules('negative', 'i-adjective', 'i-adjective', `${stem}くない>${base}`),
  ...defineRules('negative', 'masu', 'i-adjective', `${stem}くありません>${base}`),
  ...defineRules('past', 'surface', 'i-adjective', `${stem}かった>${base} ${stem}かったです>${base}`),
  ...defineRules('te', 'surface', 'i-adjective', `${stem}くて>${base}`),
  ...defineRules('adverbial', 'surface', 'i-adjective', `${stem}く>${base}`),
  ...defineRules('conditional', 'surface', 'i-adjective', `${stem}ければ>${base} ${stem}かったら>${base}`),
  ...defineRules('auxiliary', 'surface', 'i-adjective', `${stem}さ>${base} ${stem}そう>${base}`),
  ...defineRules('auxiliary', 'ichidan', 'i-adjective', `${stem}すぎる>${base}`),
]);

const COPULA_RULES = (['na-adjective', 'no-adjective', 'noun'] as const).flatMap((wordClass) => [
  ...defineRules('polite', 'surface', wordClass, 'です>'),
  ...defineRules('auxiliary', 'surface', wordClass, 'だ>'),
  ...defineRules('past', 'surface', wordClass, 'だった> でした>'),
  ...defineRules('negative', 'i-adjective', wordClass, 'ではない> じゃない>'),
  ...defineRules('negative', 'masu', wordClass, 'ではありません> じゃありません>'),
]);

const NOMINAL_ADJECTIVE_RULES = (['na-adjective', 'no-adjective'] as const).flatMap((wordClass) => [
  ...defineRules('attributive', 'surface', wordClass, 'な> の>'),
  ...defineRules('adverbial', 'surface', wordClass, 'に>'),
  ...defineRules('te', 'surface', wordClass, 'で>'),
  ...defineRules('conditional', 'surface', wordClass, 'なら>'),
]);

export const DEINFLECTION_RULES: readonly DeinflectionRule[] = [
  ...VERB_ENDING_RULES,
  ...GODAN_RULES,
  ...IRREGULAR_GODAN_RULES,
  ...ICHIDAN_RULES,
  ...SURU_RULES,
  ...KURU_RULES,
  ...I_ADJECTIVE_RULES,
  ...defineRules('polite', 'surface', 'i-adjective', 'いです>い'),
  ...COPULA_RULES,
  ...NOMINAL_ADJECTIVE_RULES,
];
