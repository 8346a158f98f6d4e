import { ACCUSATIVE } from '../grammar/markers';
import type { Lexicon } from '../lexicon';
import { isAnimatePhrase } from '../semantics';
import { hasArgument, type Phrase } from '../tree';
import { listCollocationKeys } from './collocation-keys';
import { selectSense, type PredicateSense } from './collocations';

/** Returns 受けた検査 as 検査を受けた, or null when `antecedent` cannot be the object of `clause`. */
function restoreObject(clause: Phrase, antecedent: Phrase): Phrase | null {
  if (
    clause.category !== 'verb' ||
    !clause.isAdnominal ||
    hasArgument(clause, 'を') ||
    isAnimatePhrase(antecedent)
  )
    return null;
  const object = {
    ...antecedent,
    marker: ACCUSATIVE,
    predicate: null,
    link: null,
    isTopic: false,
    dependents: [],
  };
  return { ...clause, dependents: [object] };
}

/** Returns every lexicon key that `selectRelativeSense` may look up for `phrases`. */
export function listRelativeKeys(phrases: Phrase[]): string[] {
  return listCollocationKeys(
    phrases.flatMap((phrase) =>
      phrase.dependents.flatMap((dependent) => restoreObject(dependent, phrase) ?? []),
    ),
  );
}

/** Returns the sense that the antecedent selects as the verb's object: the pinindot of 押したボタン. */
export function selectRelativeSense(
  clause: Phrase,
  antecedent: Phrase | undefined,
  collocations: Lexicon,
): PredicateSense | null {
  const restored = antecedent && restoreObject(clause, antecedent);
  if (!restored) return null;
  const sense = selectSense(restored, collocations);
  const isSelected = sense.lexemes[0] !== selectSense({ ...clause, dependents: [] }, collocations).lexemes[0];
  return isSelected && !sense.isAbsorbed && sense.lexemes.some(({ verb }) => verb?.pivot === 'を')
    ? { ...sense, partner: null }
    : null;
}
