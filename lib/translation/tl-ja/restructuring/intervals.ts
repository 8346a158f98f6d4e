import { getVerb, hasClass, listDependents } from '../analysis/features';
import { INTERVAL, TRANSITION } from '../grammar/prepositions';
import { CHANGE_VERBS } from '../grammar/verbs';
import { replaceDependent, type Rewrite } from './editing';

/** In "tumaas mula 5 hanggang 8", the interval is the old and the new value: 5から8に上がる. */
export const readIntervalAsChange: Rewrite = (clause) => {
  const interval = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === INTERVAL && !hasClass(phrase, 'time', 'place'),
  );
  if (!interval || !CHANGE_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '')) return undefined;
  return replaceDependent(clause, interval, { ...interval, preposition: TRANSITION });
};
