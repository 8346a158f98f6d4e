import { RANGE_START } from '../grammar/markers';
import { hasArgument, hasParticle, type Phrase, replaceDependent } from '../tree';

/** The predicate of 休みは1日から5日までです is one range: "mula ika-1 hanggang ika-5". So is a modifier. */
export function restructureRange(phrase: Phrase): Phrase | null {
  const start = phrase.dependents.find((dependent) => hasParticle(dependent, 'から') && !dependent.predicate);
  if (!start || !hasParticle(phrase, 'まで') || phrase.category !== 'noun' || hasArgument(phrase, 'まで'))
    return null;
  return { ...replaceDependent(phrase, start, { ...start, marker: RANGE_START }), marker: start.marker };
}
