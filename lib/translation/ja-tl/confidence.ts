import { isAnimatePhrase } from './semantics';
import { findSuffix, hasParticle, type Phrase } from './tree';

/** Beyond these sizes the dependencies of a sentence, or the grouping of a compound, are often wrong. */
const MAX_RELIABLE_VERB_COUNT = 4;
const MAX_RELIABLE_PHRASE_COUNT = 14;
const MAX_RELIABLE_COMPOUND_LENGTH = 2;

function isUnreliable({ isIrregular, words }: Phrase): boolean {
  const nounCount = words.filter((word) => word.lexemes[0].kind === 'noun' && !findSuffix(word)).length;
  return (
    isIrregular ||
    words.some((word) => word.isUnknown || word.isGuessed) ||
    nounCount > MAX_RELIABLE_COMPOUND_LENGTH
  );
}

/** The person before a relative clause may be its subject or the main verb's, which only meaning decides. */
function hasAmbiguousSubject({ category, dependents, isAdnominal }: Phrase): boolean {
  if (
    category !== 'verb' ||
    isAdnominal ||
    dependents.some((dependent) => dependent.isTopic || hasParticle(dependent, 'が'))
  )
    return false;
  const relativeClauses = (dependents[0]?.dependents ?? []).filter(
    ({ predicate }) => predicate?.layers[0].isProgressive,
  );
  return relativeClauses.some((clause) =>
    clause.dependents.some((argument) => hasParticle(argument, 'が') && isAnimatePhrase(argument)),
  );
}

/** A clause before a comma may be a sentence of its own, and not a modifier of the next noun. */
function isDetachedModifier({ predicate, isAdnominal, hasComma }: Phrase): boolean {
  return predicate !== null && isAdnominal && hasComma;
}

/** Whether a sentence has an unknown word, a construction that no rule covers, or too much structure to trust. */
export function isApproximate(phrases: Phrase[]): boolean {
  const verbCount = phrases.filter((phrase) => phrase.category === 'verb').length;
  return (
    phrases.some(isUnreliable) ||
    phrases.some(hasAmbiguousSubject) ||
    phrases.some(isDetachedModifier) ||
    verbCount > MAX_RELIABLE_VERB_COUNT ||
    phrases.length > MAX_RELIABLE_PHRASE_COUNT
  );
}
