import type { Ending } from './ending-model';
import { MODALS } from './modals';

/** Expands the verbs that follow ては and ないと in prohibitions and obligations. */
function listRefusals(conditions: string): string {
  const refusals = ['いける ない', 'いく ない', 'なる ない', 'だめ'];
  return conditions
    .split('|')
    .flatMap((condition) => refusals.map((refusal) => `${condition} ${refusal}`))
    .join('|');
}

/** Expands each of `wishes` with the と思う that only softens it. */
function listWishes(wishes: string): string {
  return wishes
    .split('|')
    .flatMap((wish) => [wish, `${wish} と 思う`, `${wish} と 思う て いる`, `${wish} と 考える て いる`])
    .join('|');
}

export const MODALITY: [string, Ending][] = [
  ['たい|て みたい|たい と 思う|たい と 思う て いる|たい なる', { modal: MODALS.desire }],
  [listWishes('て ほしい|て もらう たい|て いただく たい|いただく たい'), { modal: MODALS.wishOfOther }],
  [
    listWishes('ない で ほしい|ない で いただく たい|ない で もらう たい'),
    { modal: MODALS.wishOfOther, isNegative: true },
  ],
  [listRefusals('ない ば|ない て は|ない と'), { modal: MODALS.obligation }],
  [
    'ない を える ない|ざる を える ない|しか ない|しか ある ない|ほか ない|ほか ある ない|ない わけ に は いく ない|ない わけ に も いく ない',
    { modal: MODALS.obligation },
  ],
  ['必要 が ある|必要 は ある|必要 も ある|必要 ある|こと が 必要', { modal: MODALS.necessity }],
  [
    'ない て も いい|ない て いい|ない で いい|ない で も いい|ない て も かまう ない|ない て も 大丈夫|ない て 大丈夫|ない て も 結構|ない て 結構|ない て かまう ない|ない て も 問題 ある ない|に は 及ぶ ない|必要 は ない|必要 が ない|必要 ない|必要 も ない',
    { modal: MODALS.exemption, isNegative: true },
  ],
  [
    'ない て 済む|ない て も 済む|ない で 済む|ない に 済む|ない て すむ',
    { modal: MODALS.obligation, isNegative: true },
  ],
  ['べし|こと に なる て いる', { modal: MODALS.advice }],
  [
    'て も いい|て いい|て も かまう ない|て かまう ない|て も 大丈夫|て も 結構|て も よろしい|て よろしい|て も 問題 ない|て も 問題 ある ない|て も 問題 は ある ない|て も 差し支える ない|て も 差し支え ない|て も 差し支え ある ない|て 大丈夫|て 結構|の は かまう ない',
    { modal: MODALS.permission },
  ],
  [
    'で も いい|で いい|で よろしい|で も よろしい|で も かまう ない|で も 大丈夫|で も 結構',
    { modal: MODALS.acceptance },
  ],
  ['せる て いただける|せる て もらえる', { modal: MODALS.permission }],
  [listRefusals('て は'), { modal: MODALS.prohibition }],
  [
    'たら だめ|の は だめ|て は 困る|の は 困る|て もらう て は 困る|こと を 禁じる|こと を 禁ずる|こと を 禁止 する|こと は 禁止|の は 禁止|こと は 禁止 する れる て いる|こと は 禁じる れる て いる',
    { modal: MODALS.prohibition },
  ],
  [
    'ない こと は ない|ない こと は ある ない|ない こと も ない|ない こと も ある ない|ない は ない|ない も ない|ない は ある ない|ない も ある ない|ない で も ない',
    { modal: MODALS.doubleNegation, negatesVerb: true },
  ],
  [
    'ほど で は ない|ほど で は ある ない|ほど で も ない|ほど の こと で は ない|ほど の こと で は ある ない',
    { modal: MODALS.extent, isNegative: true },
  ],
  [
    'て も 仕方 が ない|て も 仕方 が ある ない|て も 仕方 ない|て も 無駄|て も 意味 が ない|て も 意味 が ある ない',
    { modal: MODALS.futility },
  ],
  [
    'と は 言う 切れる ない|と は 言い切れる ない|と 言う 切れる ない|と 言い切れる ない|と は 言える ない|と も 言える ない',
    { modal: MODALS.uncertainty, isNegative: true },
  ],
  ['てもなくても いい|てもなくても かまう ない|てもなくても 大丈夫', { modal: MODALS.option }],
  ['ない に は いる れる ない|ない で は いる れる ない', { modal: MODALS.restraint, isNegative: true }],
  ['もの で は ない|もの で は ある ない', { isNegative: true }],
  ['て ほしい とのこと|て ほしい らしい', { modal: MODALS.reportedWish }],
  ['ない で ほしい とのこと|ない で ほしい らしい', { modal: MODALS.reportedWish, negatesVerb: true }],
  [
    'という こと は ない|という こと は ある ない|なんて こと は ない|なんて こと は ある ない|なんて こと ない',
    { modal: MODALS.truth, isNegative: true },
  ],
  ['せる て もらえる ない', { modal: MODALS.leave, isNegative: true, isProgressive: true }],
  [
    'せる て もらえる ない た|せる て もらえる ない だ た',
    { modal: MODALS.leave, isNegative: true, isPast: true },
  ],
  ['た つもり', { modal: MODALS.falseBelief }],
  ['て から で は 遅い', { modal: MODALS.lateness }],
  ['ところ だ た|そう に なる た', { modal: MODALS.nearMiss, isPast: true }],
  ['う と する ない|う と は する ない|う と も する ない', { modal: MODALS.desire, isNegative: true }],
  ['う と する ない で ください', { modal: MODALS.attempt, isNegative: true, mood: 'request' }],
  [
    'う と する ない で 。|う と する ない で ね 。',
    { modal: MODALS.attempt, isNegative: true, mood: 'command' },
  ],
  ['う と は 思う ない|う と 思う ない', { modal: MODALS.intention, isNegative: true }],
  [
    'で ない て も いい|で ない て も かまう ない|で ない て も 大丈夫|で ない て も 結構|で は ない て も いい|で は ない て も 大丈夫',
    { modal: MODALS.exemption, isNegative: true },
  ],
  ['ない まま に する', { modal: MODALS.neglect, negatesVerb: true }],
  ['ない ば いい た|の で は ない た|ない ば いい た のに', { modal: MODALS.regret, negatesVerb: true }],
  ['わけ に は いく ない', { modal: MODALS.permission, isNegative: true }],
  ['かねる', { modal: MODALS.possibility, isNegative: true, feature: 'humble' }],
  [
    'ない ば だめ だ よ|ない て は だめ だ よ|ない と だめ だ よ|ない ば だめ よ|ない と だめ よ',
    { modal: MODALS.exemption },
  ],
  [
    'て もらう ない と 困る|て くれる ない と 困る|て もらう ない ば なる ない|て もらう 必要 が ある',
    { modal: MODALS.exemption },
  ],
  [
    'て いただく ない と 困る|て いただく 必要 が ある|いただく 必要 が ある',
    { modal: MODALS.exemption, feature: 'honorific' },
  ],
  ['こと が 可能|こと も 可能|こと は 可能|える|うる|かねる ない', { modal: MODALS.possibility }],
  [
    'つもり|う と 思う|う と 思う て いる|う と 考える て いる|う か と 思う|う か と 思う て いる',
    { modal: MODALS.intention },
  ],
  ['つもり は ない|つもり は ある ない|気 は ない|気 が ない', { modal: MODALS.intention, isNegative: true }],
  ['気 が する ない|気 に なれる ない|気 に なる ない', { modal: MODALS.desire, isNegative: true }],
  ['予定 だ|の 予定 だ|予定 で ある|予定 。', { modal: MODALS.schedule }],
  ['やすい|やすい なる', { modal: MODALS.ease }],
  ['にくい|にくい なる|づらい|がたい', { modal: MODALS.difficulty }],
  [
    'がち|傾向 が ある|傾向 に ある|こと が 多い|場合 が 多い|こと が よく ある|こと も 多い',
    { modal: MODALS.tendency },
  ],
  ['て みる|う と する', { modal: MODALS.attempt }],
  ['せる れる', { modal: MODALS.compulsion }],
  ['て ごらん|て ごらん なさい', { modal: MODALS.attempt, mood: 'command' }],
  ['こと に する|こと に 決める', { modal: MODALS.decision }],
  ['始める|はじめる|出す|だす', { modal: MODALS.beginning }],
  ['終わる|終える', { modal: MODALS.completion }],
  ['忘れる', { modal: MODALS.forgetting }],
  ['た まま に する', { modal: MODALS.neglect }],
  ['よう に する|よう 心がける', { modal: MODALS.care }],
  ['続ける|つづける', { modal: MODALS.continuation }],
  ['直す|なおす', { modal: MODALS.repetition }],
  ['て ばかり いる|こと に する て いる', { modal: MODALS.habit }],
  ['こと が ある|こと も ある|場合 が ある|場合 も ある|とき が ある', { modal: MODALS.occasion }],
  ['こと は ない|こと は ある ない|こと が ない', { isNegative: true }],
  [
    'こと が ある たら|こと が ある ば|こと が ある 場合|こと が ある とき|こと は ある か',
    { isFalseMatch: true },
  ],
  [
    'て くれる て ありがとう|て くださる て ありがとう|て いただく ありがとう|て いただく て ありがとう|いただく ありがとう|て くれる て 助かる|て くれる て どうも ありがとう|て くれる て 、 ありがとう|て くださる て 、 ありがとう|て いただく 、 ありがとう|て いただく て 、 ありがとう',
    { modal: MODALS.thanks },
  ],
  [
    'て すみません|て すむ ない|て ごめん|て ごめんなさい|て 申し訳 ない|て 申し訳 ある ない|て 申し訳 ござる ない|て しまう すみません|て しまう 申し訳 ある ない|て しまう 申し訳 ござる ない',
    { modal: MODALS.apology },
  ],
  ['て いい た', { modal: MODALS.relief }],
  ['ない て いい た', { modal: MODALS.relief, negatesVerb: true }],
  ['ない て すみません|ない て ごめん|ない て ごめんなさい', { modal: MODALS.apology, negatesVerb: true }],
  ['ば いい た|たら いい た|ば いい た のに|たら いい た のに', { modal: MODALS.regret }],
  ['ござる|ありがとう', {}],
  ['に 違いない|に ちがいない|に 違い ある ない|に 決まる て いる', { modal: MODALS.certainty }],
  ['はず|の はず|見込み だ', { modal: MODALS.expectation }],
  [
    'はず が ない|はず は ない|わけ が ない|はず が ある ない|はず ない|わけ ない|わけ が ある ない|はず は ある ない',
    { modal: MODALS.expectation, isNegative: true },
  ],
  ['ふり を する|の ふり を する', { modal: MODALS.pretence }],
  ['ところ だ|そう に なる', { modal: MODALS.imminence }],
  [
    'た ほう が いい|ほう が いい|ほう が まし|た ほう が まし|と いい|に 越す た こと は ない|に 越す た こと は ある ない|たら どう だ か|こと を おすすめ する',
    { modal: MODALS.recommendation },
  ],
  ['ば いい|たら いい', { modal: MODALS.advice }],
  [
    'ば いい のに|たら いい のに|ば いい の だ が|と いい の だ が|たら いい な|と いい な|ば いい な',
    { modal: MODALS.wish },
  ],
  ['と いい ね|と いい だ ね|たら いい ね', { modal: MODALS.goodWish }],
  ['こと に なる た', { modal: MODALS.schedule }],
  [
    'こと は 絶対 に ない|こと は 絶対 に ある ない|こと は 決して ない|こと は 決して ある ない',
    { isNegative: true, clitic: 'kailanman' },
  ],
  ['かも しれる ない|かも|の かも しれる ない', { modal: MODALS.chance }],
  ['可能性 が ある|可能性 も ある|可能性 は ある', { modal: MODALS.risk }],
  ['可能性 は ない|可能性 が ない', { modal: MODALS.risk, isNegative: true }],
  ['おそれ が ある|おそれ も ある|危険性 が ある|危険 が ある', { modal: MODALS.danger }],
  ['おそれ は ない|心配 は ない|心配 は ある ない', { modal: MODALS.danger, isNegative: true }],
  ['そう|の よう に 見える|よう に 見える|そう に 見える|よう に は 見える', { modal: MODALS.appearance }],
  [
    'そう に ない|そう も ない|そう に も ない|そう に ある ない|そう も ある ない',
    { modal: MODALS.appearance, isNegative: true },
  ],
  [
    'よう だ|の よう だ|よう で ある|みたい|気 が する|よう な 気 が する|感じ が する|よう な 感じ が する|よう に 思える|よう に 思う れる',
    { modal: MODALS.resemblance },
  ],
  [
    'わけ で は ない|わけ で は ある ない|と は 限る ない|と も 限る ない|という こと で は ない|という こと で は ある ない|という もの で は ない|という もの で は ある ない|と いう わけ で は ない|という わけ で は ない|という わけ で は ある ない|と いう わけ で は ある ない',
    { modal: MODALS.generalisation, isNegative: true },
  ],
  ['の で は ない|の で は ある ない', { modal: MODALS.explanation, isNegative: true }],
  ['の まま だ|まま だ', { clitic: 'pa rin' }],
  ['から だ|ため だ|から で ある|ため で ある', { modal: MODALS.reason }],
  [
    'と 言う れる|と いう れる|と する れる|と も 言う れる|と 言える|と いえる|と 伝える れる',
    { modal: MODALS.report },
  ],
  // と言われた is "was told", a clause of its own.
  ['と 言う れる た|と いう れる た|と 言う れる て しまう', { isFalseMatch: true }],
  [
    'と 考える れる|と 考える こと が できる|と 思う れる|と 見る れる|と みる れる',
    { modal: MODALS.belief },
  ],
];
