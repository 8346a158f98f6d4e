// An existential that reports a lost object.
import { getAspect, getSubject, getVerb, hasClass, listModifiers } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { createWordSet } from '../grammar/table';
import {
  createArgument,
  mergeClauses,
  removeModifier,
  replaceVerb,
  withoutSubject,
  type Rewrite,
} from './editing';

const LOSS_VERBS = createWordSet('maiwan mahulog mawala');

function statesLoss(clause: Clause): boolean {
  const verb = getVerb(clause);
  if (!verb || getSubject(clause) || isNegated(clause)) return false;
  return LOSS_VERBS.has(verb.entry.tl) && getAspect(verb) === 'completed';
}

/** In "May naiwan akong bag", the subject is the agent of the verb and no longer has the object: かばんを忘れました. */
export const readAsLoss: Rewrite = (clause) => {
  const { predicate } = clause;
  const owner = getSubject(clause);
  if (predicate.type !== 'existential' || !predicate.phrase || !owner) return undefined;
  const { existential, phrase } = predicate;
  if (existential.isNegative || existential.amount) return undefined;
  if (!hasClass(owner, 'person') || !hasClass(phrase, 'thing', 'clothing', 'document')) return undefined;
  const relative = listModifiers(phrase, 'relative').find((modifier) => statesLoss(modifier.clause));
  const verb = relative && getVerb(relative.clause);
  if (!relative || !verb) return undefined;
  return mergeClauses(
    clause,
    [
      ...withoutSubject(clause),
      createArgument('ng', owner),
      createArgument('ang', removeModifier(phrase, relative)),
    ],
    replaceVerb(relative.clause, { ...verb, entry: { ...verb.entry, voice: 'object' } }),
  );
};
