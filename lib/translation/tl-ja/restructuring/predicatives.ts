// An adjective after a verb, which says how the action is done or what it leaves its object like.
import { getSubject, getVerb, isCopular, isQuoting, listDependents } from '../analysis/features';
import type { Dependent } from '../analysis/tree';
import { PERCEPTION_VERBS } from '../grammar/verbs';
import { createArgument, replaceDependent, withoutSubject, type Rewrite } from './editing';

/** In "Ginawa niyang malinis ang kuwarto" and "Tumakbong mabilis ang aso", the ang phrase belongs to the verb. */
export const raisePredicativeSubject: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [complement] = listDependents(clause, 'complement');
  if (!verb || complement?.clause.predicate.type !== 'adjective' || getSubject(clause)) return undefined;
  const subject = getSubject(complement.clause);
  const [sense] = verb.entry.senses;
  const isPlain = complement.clause.dependents.every(({ type }) => type === 'argument' || type === 'oblique');
  if (!subject || !isPlain || isQuoting(verb) || PERCEPTION_VERBS.has(sense.ja)) return undefined;
  const others = withoutSubject(complement.clause);
  const { lexeme } = complement.clause.predicate;
  const isManner = !isCopular(verb) && /^(i|na)-adjective$/.test(lexeme.entry.senses[0].wordClass);
  const isPhysical = verb.entry.voice === 'actor' ? !sense.particle : sense.ja === '塗る';
  if (!isCopular(verb) && !(isManner && isPhysical && !sense.ja.endsWith('する'))) return undefined;
  const predicative: Dependent = isManner
    ? { type: 'manner', lexeme }
    : { ...complement, clause: { ...complement.clause, dependents: others } };
  const { dependents } = replaceDependent(clause, complement, predicative);
  return {
    ...clause,
    dependents: [...dependents, ...(isManner ? others : []), createArgument('ang', subject)],
  };
};
