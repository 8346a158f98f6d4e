import { findSuffix, type Phrase } from './tree';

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

/** Whether a sentence has an unknown word, a construction that no rule covers, or too much structure to trust. */
export function isApproximate(phrases: Phrase[]): boolean {
  const verbCount = phrases.filter((phrase) => phrase.category === 'verb').length;
  return (
    phrases.some(isUnreliable) ||
    verbCount > MAX_RELIABLE_VERB_COUNT ||
    phrases.length > MAX_RELIABLE_PHRASE_COUNT
  );
}
