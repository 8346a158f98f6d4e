import { isAnimatePhrase } from '../semantics';
import {
  findNominalizedClause,
  getHeadWord,
  hasArgument,
  hasParticle,
  isPlainTopic,
  type Phrase,
  replaceDependent,
} from '../tree';

/** Verbs whose subject also performs the action that they take as their object. */
const CONTROL_VERBS = /^(忘れる|やめる|始める|続ける|あきらめる|断る|嫌がる)$/;

/** A が phrase attaches to the nearest verb, but in 母が薬を飲むのを忘れた it is the subject of both. */
export function raiseSubject(phrase: Phrase): Phrase | null {
  const [object] = phrase.dependents;
  const [clause] = object?.dependents ?? [];
  const [subject, ...others] = clause?.dependents ?? [];
  if (!object || !clause?.predicate || !subject || phrase.predicate?.mood !== 'statement') return null;
  if (!hasParticle(object, 'を') || !hasParticle(subject, 'が') || !isAnimatePhrase(subject)) return null;
  if (hasArgument(phrase, 'が') || phrase.dependents.some(isPlainTopic)) return null;
  const isControlled =
    findNominalizedClause(object) !== undefined &&
    CONTROL_VERBS.test(getHeadWord(phrase).lemma) &&
    !clause.predicate.layers[0].isPast;
  if (!isControlled) return null;
  return {
    ...phrase,
    dependents: [
      subject,
      replaceDependent(object, clause, { ...clause, dependents: others }),
      ...phrase.dependents.slice(1),
    ],
  };
}
