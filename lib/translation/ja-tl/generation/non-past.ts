import { LINKS } from '../grammar/links';
import { hasFlag, type LexemeFlag } from '../lexicon';
import { describesPlace, findArgument, isProportional, type Clause } from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { getHeadWord, hasFeature, hasFocus, isSequenced } from '../tree';
import { findDegree } from './degree';

type ClauseTest = (clause: Clause) => boolean;

const CURRENT_PERIOD = /^(今日|きょう|本日|今夜|今晩|今週|今月)$/;
const ROUSING_VERB = /^(呼ぶ|呼びかける|起こす|たたく|叩く|ゆする|揺する|押す|電話する)$/;
const HABIT_NOUN = /^(たばこ|タバコ|煙草|お?酒|アルコール|運動|スポーツ|運転|料理)$/;

/** Whether a modifier of the clause has `flag`. The 毎朝 of 毎朝起きて出かける covers both verbs. */
export function hasModifier({ phrase }: Clause, flag: LexemeFlag): boolean {
  const modifiers = phrase.dependents.flatMap((dependent) =>
    isSequenced(dependent) ? dependent.dependents : [dependent],
  );
  return modifiers.some(({ words }) => words.some((word) => hasFlag(word.lexemes[0], flag)));
}

function hasDependent({ phrase }: Clause, lemma: RegExp): boolean {
  return phrase.dependents.some((dependent) => lemma.test(getHeadWord(dependent).lemma));
}

/** Signs of a habit, a state or a general truth. They override the signs of the future. */
const ONGOING_SIGNS: ClauseTest[] = [
  ({ lexemes }) => hasFlag(lexemes[0], 'stative'),
  (clause) => hasModifier(clause, 'habitual'),
  describesPlace,
  isProportional,
  // 水しか飲まない
  ({ phrase }) => phrase.dependents.some((dependent) => hasFocus(dependent, 'しか')),
  // 食べると吐く, but not the warning 急がないと遅れる
  ({ subordinates }) =>
    subordinates.some(
      ({ link, predicate }) => link === LINKS.generalCondition && !predicate?.layers[0].isNegative,
    ),
  // 呼んでも起きない tells what fails now.
  ({ predicate, subordinates }) =>
    predicate.layers[0].isNegative &&
    subordinates.some(
      (attempt) => attempt.link === LINKS.concession && ROUSING_VERB.test(getHeadWord(attempt).lemma),
    ),
  // 払ってもらえない and 開かない tell what keeps failing to happen.
  (clause) =>
    clause.predicate.layers.length === 1 &&
    clause.predicate.layers[0].isNegative &&
    (hasFeature(clause.predicate, 'favourGiven', 'favourReceived') ||
      hasFlag(clause.lexemes[0], 'impersonal')) &&
    !hasModifier(clause, 'future'),
];

/** Signs of a plan or a prediction. */
const FUTURE_SIGNS: ClauseTest[] = [
  (clause) => hasFlag(clause.lexemes[0], 'future') || hasModifier(clause, 'future'),
  ({ predicate }) => hasFeature(predicate, 'conjecture', 'favourReceived', 'arranged'),
  // 来るかもしれない
  ({ predicate }) => predicate.layers.some(({ modal }) => modal?.attachment === 'opener'),
  // 帰れないと思う
  ({ predicate }) => predicate.opener !== undefined && hasFeature(predicate, 'potential'),
  (clause) => clause.predicate.isQuestion && hasDependent(clause, /^(いつ|何時)$/),
  (clause) => clause.options.position === 'main' && hasDependent(clause, CURRENT_PERIOD),
  // 代理人が来る場合
  ({ phrase, predicate }) =>
    phrase.link?.template.startsWith('kung') === true &&
    !predicate.layers[0].isNegative &&
    !hasFeature(predicate, 'potential'),
  // 持っていく物はありますか asks what is to be brought.
  (clause) =>
    clause.options.position === 'relative' &&
    clause.context.namesOwner === true &&
    !clause.context.isImpersonal &&
    findArgument(clause, OBJECT)?.isGap === true,
];

/** 酒は飲まない and たばこは吸いますか are about a habit, where 行かない is a decision. */
function isAboutHabit(clause: Clause): boolean {
  const { predicate, phrase } = clause;
  if (predicate.layers[0].isNegative)
    return (
      predicate.isQuestion || findArgument(clause, OBJECT) !== undefined || phrase.dependents.some(findDegree)
    );
  return (
    predicate.isQuestion &&
    phrase.dependents.some((dependent) => dependent.isTopic && HABIT_NOUN.test(getHeadWord(dependent).lemma))
  );
}

/** The Japanese non-past is a plan or a prediction (future), or a habit or a general truth (ongoing). */
export function isPlanned(clause: Clause): boolean {
  const { predicate, options, context, subordinates } = clause;
  if (ONGOING_SIGNS.some((isShown) => isShown(clause))) return false;
  if (FUTURE_SIGNS.some((isShown) => isShown(clause))) return true;
  if (options.position === 'relative' || hasFeature(predicate, 'potential')) return false;
  if (subordinates.some(({ link }) => link?.template.startsWith('kung'))) return true;
  const subject = findArgument(clause, SUBJECT)?.nounPhrase;
  if (hasFeature(predicate, 'humble') || (!subject && !context.isImpersonal)) return true;
  const isSpecificPerson = subject?.pronoun !== undefined || subject?.isPersonalName === true;
  return (isSpecificPerson || hasFeature(predicate, 'honorific')) && !isAboutHabit(clause);
}
