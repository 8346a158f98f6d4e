// "Wala … kundi" denies everything but one thing, which Japanese marks with しか.
import { createNounPhrase, getSubject, getVerb, listDependents, listModifiers } from '../analysis/features';
import type { Clause, Dependent, NounPhrase } from '../analysis/tree';
import { BUT_RATHER } from '../grammar/conjunctions';
import { PREPOSITIONS, TOPIC } from '../grammar/prepositions';
import {
  createArgument,
  mergeClauses,
  PLAIN_NEGATOR,
  removeDependents,
  withoutSubject,
  type Rewrite,
} from './editing';

interface Exception {
  dependent: Dependent;
  phrase: NounPhrase;
}

function findException(clause: Clause): Exception | undefined {
  const oblique = listDependents(clause, 'oblique').find(
    ({ preposition }) => preposition === PREPOSITIONS.get('kundi'),
  );
  if (oblique) return { dependent: oblique, phrase: oblique.phrase };
  const [coordinate] = listDependents(clause, 'coordinate');
  if (coordinate?.conjunction !== BUT_RATHER || getSubject(coordinate.clause)) return undefined;
  const { predicate, dependents } = coordinate.clause;
  if (predicate.type === 'nominal' && dependents.length === 0)
    return { dependent: coordinate, phrase: predicate.phrase };
  return predicate.type === 'verb'
    ? { dependent: coordinate, phrase: createNounPhrase({ type: 'statement', clause: coordinate.clause }) }
    : undefined;
}

/** "Wala akong kinain kundi tinapay" → パンしか食べませんでした; "wala akong kaibigan kundi ikaw" → 友達はあなたしかいません. */
export const readAsOnly: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'existential' || !predicate.existential.isNegative || !predicate.phrase)
    return undefined;
  const exception = findException(clause);
  if (!exception) return undefined;
  const rest = removeDependents(clause, exception.dependent);
  const only = { ...exception.phrase, enclitics: ['kundi'] };
  const { head } = predicate.phrase;
  const isOther = head.type === 'grammatical' && head.noun.span.key === 'iba';
  const relative =
    head.type === 'relative' ? head : isOther && listModifiers(predicate.phrase, 'relative')[0];
  const owner = getSubject(rest);
  if (relative && getVerb(relative.clause) && only.head.type !== 'statement') {
    const dependents: Dependent[] = [
      ...withoutSubject(rest),
      PLAIN_NEGATOR,
      ...(owner ? [createArgument('ng', owner)] : []),
      createArgument('ang', only),
    ];
    return mergeClauses(rest, dependents, relative.clause);
  }
  const domain: Dependent = {
    type: 'oblique',
    preposition: TOPIC,
    phrase: predicate.phrase,
  };
  return { ...rest, predicate: { ...predicate, phrase: only }, dependents: [...rest.dependents, domain] };
};
