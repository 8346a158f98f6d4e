// A state has no aspect in Tagalog, and takes its tense from the event that it goes with.
import { getAspect, getPronoun, getSubject, hasClass, listDependents } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { hasDependent } from '../clause-queries';
import { NASA } from '../grammar/prepositions';
import { OBSERVATION_VERBS } from '../grammar/verbs';
import type { Context } from './context';

/** Whether the predicate is a quality, an existence, a location or an action in progress. */
function isState(clause: Clause): boolean {
  const { predicate } = clause;
  if (predicate.type === 'oblique') return predicate.preposition === NASA;
  // A denied ongoing verb, or one with an adverb such as lagi, is a habit that may still hold.
  if (predicate.type === 'verb')
    return getAspect(predicate.lexeme) === 'ongoing' && !isNegated(clause) && !hasDependent(clause, 'adverb');
  return predicate.type === 'adjective' || predicate.type === 'existential';
}

/** Whether `clause` is a state that explains a past event (寒かったので), or that its actor then found (閉まっていました). */
export function inheritsPast(clause: Clause, context: Context): boolean {
  const hasOwnTime =
    listDependents(clause, 'oblique').some(({ phrase }) => hasClass(phrase, 'time')) ||
    clause.enclitics.some((enclitic) => enclitic === 'na' || enclitic === 'pa');
  if (!isState(clause) || hasOwnTime || hasDependent(clause, 'modal')) return false;
  if (context.explainsPast) return true;
  // "Uminom ako ng gamot pero masakit ang ulo ko" may describe the present, so a state of a person is left as it is.
  const subject = getSubject(clause);
  const isPersonal = getPronoun(subject) !== undefined || hasClass(subject, 'person', 'body', 'illness');
  const previous = context.precedingFrame;
  return previous?.isPast === true && OBSERVATION_VERBS.has(previous.governor?.verb ?? '') && !isPersonal;
}
