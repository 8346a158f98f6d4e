import { getVerb, hasClass, listDependents } from '../analysis/features';
import { BEFORE, UNTIL } from '../grammar/conjunctions';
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

/** "Gaano katagal bago gumaling" asks the time until then, where bago is otherwise "before". */
export const readBagoAsUntil: Rewrite = (clause) => {
  const { predicate } = clause;
  const event = listDependents(clause, 'subordinate').find(
    ({ conjunction, offset }) => conjunction === BEFORE && !offset,
  );
  const head = predicate.type === 'nominal' ? predicate.phrase.head : undefined;
  const isDuration =
    (head?.type === 'amount' && head.unit?.semanticClass === 'time') ||
    (head?.type === 'grammatical' && head.noun.span.key === 'gaano katagal') ||
    getVerb(clause)?.entry.senses[0].ja === 'かかる';
  return event && isDuration ? replaceDependent(clause, event, { ...event, conjunction: UNTIL }) : undefined;
};
