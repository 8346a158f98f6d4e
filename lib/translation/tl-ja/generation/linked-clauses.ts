// Subordinate and coordinate clauses, with the endings that join them.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasGoverningModal,
  isGerund,
  listArguments,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, LinkedClause } from '../analysis/tree';
import { getActorPronoun, getPredicateWord, hasDependent, isNonVolitional } from '../clause-queries';
import {
  BEFORE,
  EVEN_IF,
  IN_ORDER_TO,
  NOT_ONLY,
  ON_DOING,
  OR,
  RESULT,
  SERIES_FORMS,
  WHEN,
  type ClauseEnding,
  type Conjunction,
} from '../grammar/conjunctions';
import { LISTENER } from '../grammar/pronouns';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import { createGerundClause } from '../restructuring/gerunds';
import { createInnerContext, type Context, type JapaneseClause } from './context';
import { applyEnding, endClause } from './endings';
import { isIndirectQuestion } from './indirect-questions';
import { getPeriodSuffix } from './periods';
import { deriveVerb, join, type Phrase } from './phrase';
import { translateQuantity } from './values';

/** ために is for what one does, and ように for what becomes possible. */
const POSSIBILITY = /(できる|られる|分かる|見える|くなる|間に合う)$/;
const FOR_EXAMPLE: ClauseEnding = { form: 'past', suffix: 'り 、' };
const FROM_BEFORE: Conjunction = { ...BEFORE, suffix: '前=まえ から' };

export function endLinkedClause(clause: JapaneseClause, conjunction: Conjunction, context: Context): Phrase {
  const isPossibility = conjunction === IN_ORDER_TO && POSSIBILITY.test(clause.predicate.text);
  const ending =
    ((clause.isNegated || isPossibility) && conjunction.negative) ||
    (context.isFormal && conjunction.formal) ||
    conjunction;
  // A request ends its sentence, unless "and" or "or" continues it.
  const endsSentence =
    clause.mood !== 'statement' && (clause.isNegated || !SERIES_FORMS.includes(ending.form));
  if (endsSentence) return join(endClause(clause, 'polite'), '。');
  if (conjunction === NOT_ONLY && clause.predicate.wordClass === 'na-adjective')
    return applyEnding(clause, { ...NOT_ONLY, form: 'attributive' });
  // In a condition, alternatives are examples: 転んだり、ぶつけた場合.
  const listsExamples =
    conjunction === OR && context.level !== 'main' && context.isFormal && context.isPunctual;
  if (listsExamples && isJapaneseVerb(clause.predicate)) return applyEnding(clause, FOR_EXAMPLE);
  // "Even if tired" is the state 疲れていても.
  const isState = conjunction === EVEN_IF && clause.predicate.wordClass === 'past-verb';
  return applyEnding(
    isState ? { ...clause, predicate: deriveVerb(clause.predicate, 'progressive') } : clause,
    ending,
  );
}

/** `isLasting` says that the main clause holds throughout the period of "sa loob ng". */
export function translateSubordinateClause(
  { conjunction, clause, offset, isWithinOffset }: LinkedClause,
  context: Context,
  isLasting = false,
): Phrase {
  const innerContext = createInnerContext(context, {
    isInfinitive: conjunction.takesInfinitive,
    isPunctual: conjunction.isPunctual,
  });
  const translation = context.translateClause(clause, innerContext);
  // What lasts until an event holds from the start of the period: 寝る2時間前から.
  const lastsUntilEvent = conjunction === FROM_BEFORE || (conjunction === BEFORE && isLasting);
  const isPeriod = isWithinOffset && !lastsUntilEvent;
  const ending = isPeriod ? conjunction.beforePeriod : conjunction.afterOffset;
  if (offset?.head.type !== 'amount' || !ending) return endLinkedClause(translation, conjunction, context);
  const { form, suffix } = ending;
  const duration = translateQuantity(offset.head.quantity, offset.head.unit?.counter ?? '');
  if (isPeriod)
    return join(endClause(translation, form), suffix, duration, getPeriodSuffix(offset, isLasting));
  return join(endClause(translation, form), duration, suffix, lastsUntilEvent ? 'から' : 'に');
}

/** たら leads to what is still to come, てから to the speaker's next action, and と to any other fact. */
function selectGerundConjunction(clause: Clause): Conjunction {
  const verb = getVerb(clause);
  const actor = getActorPronoun(clause);
  if (!verb || actor?.person === 2 || actor?.isInclusive || hasDependent(clause, 'modal')) return ON_DOING;
  if (!['completed', 'ongoing', 'unmarked'].includes(getAspect(verb))) return ON_DOING;
  const isOwnAction =
    actor?.person === 1 && !isNonVolitional(verb) && !INVOLUNTARY_VERBS.has(getPredicateWord(clause));
  return isOwnAction ? { ...ON_DOING, form: 'te', suffix: 'から 、' } : { ...ON_DOING, ...RESULT };
}

/** A gerund with no marker says when: pagdating ko sa bahay. */
function listTemporalGerunds(clause: Clause): LinkedClause[] {
  const conjunction = selectGerundConjunction(clause);
  return listArguments(clause, 'bare').flatMap(({ phrase }) => {
    const lexeme = getHeadLexeme(phrase);
    return lexeme && isGerund(phrase)
      ? [{ type: 'subordinate', conjunction, clause: createGerundClause(phrase, lexeme) }]
      : [];
  });
}

export function isBan(clause: Clause): boolean {
  return (
    isNegated(clause) ||
    listDependents(clause, 'modal').some(({ modal }) => modal.rule.affirmative.isNegative)
  );
}

/** What is forbidden two hours before an event is so from that time on. */
function extendBan(subordinate: LinkedClause, clause: Clause): LinkedClause {
  return isBan(clause) && subordinate.offset && subordinate.conjunction === BEFORE
    ? { ...subordinate, conjunction: FROM_BEFORE }
    : subordinate;
}

export function listSubordinates(clause: Clause): LinkedClause[] {
  const subordinates = listDependents(clause, 'subordinate').filter(
    (each) => !isIndirectQuestion(each, clause),
  );
  return [...subordinates.map((each) => extendBan(each, clause)), ...listTemporalGerunds(clause)];
}

function sharesSubject({ conjunction, clause }: LinkedClause, context: Context): boolean {
  const subject = getSubject(clause);
  const mentionsTopic = listDependents(clause, 'argument').some(
    ({ phrase }) => context.topic !== undefined && getPronoun(phrase) === context.topic,
  );
  const isControlled = conjunction.takesInfinitive === true && conjunction !== WHEN && !subject;
  return (
    mentionsTopic || isControlled || (context.hasNounTopic === true && getPronoun(subject)?.person === 3)
  );
}

/** The subject precedes the subordinate clauses that share it, and in a notice those that it precedes in Tagalog. */
export function isSubjectFirst(clause: Clause, context: Context): boolean {
  const first = clause.dependents.find(
    (each) => each.type === 'subordinate' || (each.type === 'argument' && each.isTopic),
  );
  return (
    (context.isFormal && first?.type === 'argument') ||
    listSubordinates(clause).every((each) => sharesSubject(each, context))
  );
}

/** Ends a request that "at" joins to a statement. "Kumanan ka at makikita mo" promises a result: 曲がると、見えます. */
export function endRequest(request: JapaneseClause, next: Clause): Phrase {
  const isPromise =
    request.mood === 'request' &&
    !request.isNegated &&
    !hasGoverningModal(next) &&
    listDependents(next, 'argument').some(({ phrase }) => getPronoun(phrase) === LISTENER);
  return isPromise ? applyEnding(request, RESULT) : join(endClause(request, 'polite'), '。');
}
