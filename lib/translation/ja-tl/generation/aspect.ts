import { LINKS } from '../grammar/links';
import { hasFlag, type Aspect, type LexemeFlag } from '../lexicon';
import { describesPlace, findArgument, getMood, type Clause } from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { getHeadWord, hasArgument, hasFeature, hasFocus, type PredicateLayer } from '../tree';
import { findDegree } from './degree';

const CURRENT_PERIOD = /^(今日|きょう|本日|今夜|今晩|今週|今月)$/;
const HABIT_NOUN = /^(たばこ|タバコ|煙草|お?酒|アルコール|運動|スポーツ|運転|料理)$/;

function hasModifier({ phrase }: Clause, flag: LexemeFlag): boolean {
  // The 毎朝 of 毎朝起きて出かける covers both verbs.
  const modifiers = phrase.dependents.flatMap((dependent) =>
    dependent.link?.aspect === 'inherited' ? dependent.dependents : [dependent],
  );
  return modifiers.some(({ words }) => words.some((word) => hasFlag(word.lexemes[0], flag)));
}

/** The Japanese non-past is a plan or a prediction (future), or a habit or a general truth (ongoing). */
function isPlanned(clause: Clause): boolean {
  const { predicate, options, context, lexemes } = clause;
  const isExclusive = clause.phrase.dependents.some((dependent) => hasFocus(dependent, 'しか'));
  const isGeneralTruth = clause.subordinates.some(
    (subordinate) =>
      subordinate.link === LINKS.generalCondition && !subordinate.predicate?.layers[0].isNegative,
  );
  if (
    hasFlag(lexemes[0], 'stative') ||
    isExclusive ||
    isGeneralTruth ||
    describesPlace(clause) ||
    hasModifier(clause, 'habitual')
  )
    return false;

  // 払ってもらえない and 開かない tell what keeps failing to happen.
  const isFailure =
    predicate.layers[0].isNegative &&
    (hasFeature(predicate, 'favourGiven', 'favourReceived') || hasFlag(lexemes[0], 'impersonal'));
  if (isFailure && !hasModifier(clause, 'future') && predicate.layers.length === 1) return false;

  const isPrediction =
    predicate.features.includes('conjecture') ||
    (predicate.opener !== undefined && predicate.features.includes('potential')) ||
    predicate.layers.some(({ modal }) => modal?.attachment === 'opener');
  if (hasFlag(lexemes[0], 'future') || hasModifier(clause, 'future') || isPrediction) return true;
  // 持っていく物はありますか asks what is to be brought.
  if (
    options.position === 'relative' &&
    context.namesOwner &&
    findArgument(clause, OBJECT)?.isGap &&
    !context.isImpersonal
  )
    return true;
  const asksWhen =
    predicate.isQuestion &&
    clause.phrase.dependents.some((dependent) => getHeadWord(dependent).lemma === 'いつ');
  const isToday = clause.phrase.dependents.some((dependent) =>
    CURRENT_PERIOD.test(getHeadWord(dependent).lemma),
  );
  const isSupposed =
    clause.phrase.link?.template.startsWith('kung') === true &&
    !predicate.layers[0].isNegative &&
    !hasFeature(predicate, 'potential');
  if (
    asksWhen ||
    isSupposed ||
    (isToday && options.position === 'main') ||
    hasFeature(predicate, 'favourReceived')
  )
    return true;
  if (options.position === 'relative' || predicate.features.includes('potential')) return false;
  if (clause.subordinates.some(({ link }) => link?.template.startsWith('kung'))) return true;
  const subject = findArgument(clause, SUBJECT)?.nounPhrase;
  const isSpecificPerson = subject?.pronoun !== undefined || subject?.isPersonalName === true;
  // 酒は飲まない is a habit, and 行かない a decision.
  const isAbstention =
    predicate.layers[0].isNegative &&
    (predicate.isQuestion ||
      findArgument(clause, OBJECT) !== undefined ||
      clause.phrase.dependents.some(findDegree));
  // たばこは吸いますか asks about a habit.
  const asksHabit =
    predicate.isQuestion &&
    clause.phrase.dependents.some(
      (dependent) => dependent.isTopic && HABIT_NOUN.test(getHeadWord(dependent).lemma),
    );
  if (asksHabit) return false;
  return (
    (isSpecificPerson && !isAbstention) ||
    (!subject && !context.isImpersonal) ||
    hasFeature(predicate, 'humble', 'honorific')
  );
}

/** Returns the aspect of the verb of `predicate.layers[index]`. */
export function selectAspect(clause: Clause, layer: PredicateLayer, index: number): Aspect {
  const { predicate, options, lexemes } = clause;
  const governor = predicate.layers[index + 1];
  const governedAspect = governor?.modal?.aspect;
  if (governedAspect && !(layer.isPast && governor.modal?.attachment === 'opener'))
    return layer.isProgressive && governor.modal?.attachment === 'opener' ? 'ongoing' : governedAspect;
  if (predicate.mood === 'hortative' && predicate.isQuestion && !governor) return 'future';
  if (governor?.modal?.attachment !== 'opener' && getMood(clause) !== 'statement') return 'infinitive';
  const form = options.form === 'gerund' ? 'infinitive' : options.form;
  if (form === 'infinitive' && !governor) return form;
  if (layer.isProgressive) {
    // 2回受けている counts what has been done.
    const isTally =
      clause.arguments.some(({ nounPhrase }) => / beses( lang)?$/.test(nounPhrase.text)) &&
      !hasModifier(clause, 'habitual');
    const isResult =
      hasFlag(lexemes[0], 'resultative') ||
      (isTally && !hasArgument(clause.phrase, 'に')) ||
      (predicate.features.includes('passive') && clause.context.isPast);
    // 届いていない is "hindi dumarating": the event is still awaited.
    return isResult && index === 0 && !layer.isNegative ? 'completed' : 'ongoing';
  }
  // 動かなくなった and 話せるようになった tell how things are now.
  if (
    layer.isPast &&
    !governor &&
    predicate.clitics.includes('na') &&
    options.position === 'main' &&
    !clause.context.isImpersonal
  )
    return 'ongoing';
  if (layer.isPast || (governor?.isPast && governor.modal?.attachment === 'linked')) return 'completed';
  if (governor?.isProgressive) return 'ongoing';
  return form ?? (isPlanned(clause) ? 'future' : 'ongoing');
}
