import { RANGE_START } from '../grammar/markers';
import { getParticle, type Phrase } from '../tree';

/** The predicate of 休みは1日から5日までです is one range: "mula ika-1 hanggang ika-5". */
export function restructureRange(phrase: Phrase): Phrase | null {
  const start = phrase.dependents.find(
    (dependent) => getParticle(dependent) === 'から' && !dependent.predicate,
  );
  if (!start || getParticle(phrase) !== 'まで' || phrase.category !== 'noun') return null;
  const dependents = phrase.dependents.map((dependent) =>
    dependent === start ? { ...start, marker: RANGE_START } : dependent,
  );
  return { ...phrase, marker: start.marker, dependents };
}
