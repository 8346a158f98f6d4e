// habang, nang and tulad ng, whose Japanese ending depends on the two clauses.
import { getAspect, getSubject, getVerb, isInfinitiveClause, listDependents } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent } from '../analysis/tree';
import { findSubordinate, getActorPronoun, getPredicateWord, isNonVolitional } from '../clause-queries';
import { WHEN, WHILE, type Conjunction } from '../grammar/conjunctions';
import { DURATIVE_VERBS } from '../grammar/verbs';
import { removeDependents, replaceDependent, type Rewrite } from './editing';
import { isPastEvent, SO_THAT_ONE_CAN } from './links';

const WHILE_STILL: Conjunction = { form: 'nonPast', suffix: 'うち に 、' };
const WITHIN: Conjunction = { form: 'nonPast', suffix: '間=あいだ に 、' };
const IN_THE_MIDDLE: Conjunction = { form: 'nonPast', suffix: 'とき 、' };
const IN_PROPORTION: Conjunction = { form: 'nonPast', suffix: 'に つれて 、', isPunctual: true };
const JUST_AS: Conjunction = { form: 'attributive', suffix: 'よう に 、' };

function isSuddenEvent(clause: Clause): boolean {
  const verb = getVerb(clause);
  const isUnplanned = verb !== undefined && (isNonVolitional(verb) || verb.entry.affixClass === 'ma');
  return isUnplanned && getAspect(verb) === 'completed' && !isNegated(clause);
}

/** 間 fills the whole period. A chance that will end takes うちに, and what happens at one moment とき. */
export const linkPeriod: Rewrite = (clause) => {
  const period = findSubordinate(clause, WHILE);
  if (!period) return undefined;
  if (period.clause.enclitics.includes('pa') && !getVerb(period.clause) && getVerb(clause))
    return replaceDependent(clause, period, { ...period, conjunction: WHILE_STILL });
  const actor = getActorPronoun(period.clause);
  const hasOtherActor =
    actor?.person === 3 ? getActorPronoun(clause)?.person === 1 : actor !== getActorPronoun(clause);
  // Another actor's activity is the window in which something gets done: 赤ちゃんが寝ている間に.
  const isWindow =
    getSubject(period.clause) !== undefined &&
    hasOtherActor &&
    isPastEvent(clause) &&
    !DURATIVE_VERBS.has(getPredicateWord(clause)) &&
    !isNegated(clause);
  if (isWindow) return replaceDependent(clause, period, { ...period, conjunction: WITHIN });
  return isSuddenEvent(clause) && getVerb(period.clause)
    ? replaceDependent(clause, period, { ...period, conjunction: IN_THE_MIDDLE })
    : undefined;
};

/** After a command, nang is "so that": Mag-aral ka nang makapasa ka. */
export const readNangAsPurpose: Rewrite = (clause) => {
  const purpose = findSubordinate(clause, WHEN);
  const verb = purpose && getVerb(purpose.clause);
  const actor = getActorPronoun(clause);
  const isCommand = isInfinitiveClause(clause) && (actor?.person === 2 || actor?.isInclusive);
  if (
    !verb ||
    purpose.isFronted ||
    !isCommand ||
    getAspect(verb) !== 'infinitive' ||
    clause.enclitics.includes('ba')
  )
    return undefined;
  return replaceDependent(clause, purpose, { ...purpose, conjunction: SO_THAT_ONE_CAN });
};

/** "Tulad ng sinabi ko" compares with a clause rather than with a thing: 私が言ったように. */
export const linkComparedClause: Rewrite = (clause) => {
  const comparison = listDependents(clause, 'oblique').find(
    ({ preposition }) => preposition.adverbial === 'の よう に',
  );
  const head = comparison?.phrase.head;
  if (!comparison || head?.type !== 'relative' || comparison.phrase.modifiers.length > 0) return undefined;
  if ((getVerb(head.clause)?.entry.voice ?? 'actor') === 'actor') return undefined;
  return replaceDependent(clause, comparison, {
    type: 'subordinate',
    conjunction: JUST_AS,
    clause: head.clause,
  });
};

/** With lalo in the main clause, habang says that two things grow together: 知るにつれて. */
export const linkProportion: Rewrite = (clause) => {
  const findLalo = (each: Clause): Dependent[] =>
    listDependents(each, 'adverb').filter(({ adverb }) => adverb.span.key.endsWith('lalo'));
  const change = findSubordinate(clause, WHILE);
  if (!change || !getVerb(change.clause) || findLalo(clause).length === 0) return undefined;
  return replaceDependent(clause, change, {
    ...change,
    conjunction: IN_PROPORTION,
    clause: removeDependents(change.clause, ...findLalo(change.clause)),
  });
};
