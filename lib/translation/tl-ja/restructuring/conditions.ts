// kung and kapag, where たら would say that the condition comes first and only once.
import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasGoverningModal,
  hasQuestionWord,
  isInfinitiveClause,
  listArguments,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import {
  findSubordinate,
  getActorPronoun,
  getPredicateWord,
  hasDependent,
  hasModal,
  isNonVolitional,
} from '../clause-queries';
import { IF, RESULT, WHENEVER, type Conjunction } from '../grammar/conjunctions';
import { DESIRE } from '../grammar/modals';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import { replaceDependent, type Rewrite } from './editing';

const SUPPOSING: Conjunction = { ...IF, form: 'bare', suffix: 'なら 、' };
const AT_TIMES_WHEN: Conjunction = { form: 'attributive', suffix: 'とき は 、', isPunctual: true };
const AS_A_RULE: Conjunction = { ...RESULT, form: 'plain', isPunctual: true };

function isListenersPlan(clause: Clause): boolean {
  const verb = getVerb(clause);
  const experiencer = listArguments(clause, 'ng').find(({ isExperiencer }) => isExperiencer);
  const actor = getPronoun(experiencer?.phrase) ?? getActorPronoun(clause);
  if (!verb || isNegated(clause) || actor?.person !== 2) return false;
  const isChosen =
    /^(um|mag|in|i)$/.test(verb.entry.affixClass ?? '') &&
    !isNonVolitional(verb) &&
    !INVOLUNTARY_VERBS.has(getPredicateWord(clause));
  return hasModal(clause, DESIRE) || (isChosen && getAspect(verb) === 'future');
}

/** Advice on a plan applies before the plan is carried out: 京都に行くなら、電車に乗ってください. */
export const linkSupposedPlan: Rewrite = (clause) => {
  const condition = findSubordinate(clause, IF);
  if (!condition || !isListenersPlan(condition.clause) || hasQuestionWord(condition.clause)) return undefined;
  const isAdvice = isInfinitiveClause(clause) || hasGoverningModal(clause);
  return isAdvice && condition.isFronted
    ? replaceDependent(clause, condition, { ...condition, conjunction: SUPPOSING })
    : undefined;
};

/** A state under which something always happens takes と, and one in which somebody does something ときは. */
export const linkRecurringState: Rewrite = (clause) => {
  const state = findSubordinate(clause, WHENEVER);
  const verb = getVerb(clause);
  if (
    !state ||
    getVerb(state.clause) ||
    !verb ||
    getAspect(verb) !== 'ongoing' ||
    hasDependent(clause, 'modal')
  )
    return undefined;
  const isChosen = getActorPronoun(clause) !== undefined && verb.entry.affixClass !== 'ma';
  return replaceDependent(clause, state, { ...state, conjunction: isChosen ? AT_TIMES_WHEN : AS_A_RULE });
};

/** What will befall the listener unless they act is a warning: 急がないと、遅れます. */
export const linkWarning: Rewrite = (clause) => {
  const condition = findSubordinate(clause, IF) ?? findSubordinate(clause, WHENEVER);
  const verb = getVerb(clause);
  if (!condition || !verb || !isNegated(condition.clause) || hasDependent(clause, 'modal')) return undefined;
  const befallsListener =
    getAspect(verb) === 'future' &&
    verb.span.key.startsWith('ma') &&
    verb.entry.affixClass !== 'mag' &&
    getPronoun(getSubject(clause))?.person === 2;
  if (!befallsListener || clause.enclitics.includes('ba') || getActorPronoun(condition.clause)?.person !== 2)
    return undefined;
  return replaceDependent(clause, condition, {
    ...condition,
    conjunction: { ...RESULT, takesInfinitive: true, isPunctual: true },
  });
};
