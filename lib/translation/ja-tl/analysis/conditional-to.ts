import { getOuterLayer, hasFeature, type Predicate, type SourceToken, type Word } from '../tree';

const SPEECH_VERBS =
  /^(思|言|い[うわいっ]|考|述|話|聞|感|信|伝|答|分か|わか|知|書|語|決め|認め|見|み[らなて]|教|告げ|気づ|願|誓|叫|疑|おっしゃ|申|呼|頼|断|怒|叱|伺|示|訴)/;

/** Nouns that report the clause before them, alone or with する. */
const SPEECH_NOUNS = new Set(
  '苦情 連絡 電話 説明 診断 返事 注意 通知 報告 メール 判断 判定 主張 発表 指摘 確認 認定 判明 推定 推測 予想 予測 期待 回答 約束 決定 決心 決意 証言 宣言 理解 想定 仮定 確信 誤解 勘違い 心配 警告 提案 記載 記入 記録 表示 表明 批判 非難 評価 規定 報道 強調 否定 想像 実感 結論 発言 コメント 認識 解釈 定義 示唆 証明 断言 反論 懸念 保証 助言 指示 発見'.split(
    ' ',
  ),
);
/** Predicates that take no quotation, and are the usual results of a condition. */
const RESULT_VERBS = /^(なる|かかる|困る|できる|助かる|間に合う|遅れる)$/;

function canBeCondition(predicate: Predicate): boolean {
  return (
    predicate.mood === 'statement' &&
    !predicate.isQuestion &&
    !getOuterLayer(predicate).isPast &&
    !hasFeature(predicate, 'conjecture')
  );
}

/**
 * Whether `particle`, the と after `word`, means "when" and not "that". IPADIC often tags a conditional と as
 * a quotation, so the next predicate in `following` decides: few verbs report.
 */
export function isConditionalTo(
  word: Word,
  predicate: Predicate,
  particle: SourceToken,
  following: SourceToken[],
): boolean {
  const index = following.findIndex(
    ({ pos, key }) => /^(動詞|形容詞|名詞,形容動詞語幹)/.test(pos) || key === 'を' || key === 'が',
  );
  const [noun, next] = [following[index - 1], following[index]];
  if (!canBeCondition(predicate)) return false;
  const isNegative = getOuterLayer(predicate).isNegative;
  // ないと before another negation states a requirement (調べないと分からない), unless that denies a saying or an opinion.
  const isSaying = /^(する|思う|言う|いう|考える|聞く)$/.test(next?.key ?? '');
  if (isNegative && !isSaying && following.slice(index, index + 4).some(({ key }) => key === 'ない'))
    return true;
  if (SPEECH_VERBS.test(next?.surface ?? '')) return false;
  // 遅いと心配する tells when one worries, where 遅いと心配している tells what about.
  if (noun?.surface === '心配' && next?.surface === 'する') return true;
  if (isNegative && following.some(({ key }) => key === 'できる')) return true;
  if (SPEECH_NOUNS.has(noun?.surface ?? '') && (next?.key === 'する' || word.category !== 'verb'))
    return false;
  if (particle.pos === '助詞,接続助詞') return true;
  if (!next || (next.key === 'する' && index === 0)) return false;
  const isResult = RESULT_VERBS.test(next.key) || /^(形容詞|名詞)/.test(next.pos);
  return word.category === 'verb' || isNegative || isResult;
}
