import type { Deinflection } from '@/lib/japanese/deinflection';
import { foldRomaji } from '@/lib/japanese/romaji-spelling';
import { sortByScore } from '@/lib/sort-by-score';

import type { SearchMatch } from '../types';
import { getJapaneseKey } from './keys';
import { getSense, getSenseBand, removeDuplicateMatches } from './matches';

/** A match, with the dictionary form that found it. */
interface CandidateMatch {
  candidate: Deinflection;
  match: SearchMatch;
}

/** Outweighs one frequency band. */
const LIKELY_VERB_BONUS = 1.5;

/** Returns the likely readings of one typed word, best first. */
export function rankJapaneseMatches(matches: readonly CandidateMatch[], isRomanized: boolean): SearchMatch[] {
  const likelyMatches = removeFalseSuruNouns(isRomanized ? removeOtherVowelLengths(matches) : matches);
  const sortedMatches = sortByScore(likelyMatches, (match) => scoreMatch(match, isRomanized));
  return removeDuplicateMatches(sortedMatches.map(({ match }) => match));
}

function hasOwnVowelLengths({ candidate, match }: CandidateMatch): boolean {
  return foldRomaji(getSense(match).reading) === foldRomaji(candidate.text);
}

function hasOwnSpelling({ candidate, match }: CandidateMatch): boolean {
  const { ja, reading } = getSense(match);
  return [ja, reading].map(getJapaneseKey).includes(candidate.text);
}

/** A bare stem does not count, because it is spelt like many nouns. */
function isConjugated({ candidate: { state, steps } }: CandidateMatch): boolean {
  return state !== 'surface' && state !== 'noun' && !steps.includes('stem');
}

/** Romaji that spells a conjugation exactly is not also read with other vowel lengths: kite is not 規定. */
function removeOtherVowelLengths(matches: readonly CandidateMatch[]): readonly CandidateMatch[] {
  return matches.filter(isConjugated).some(hasOwnVowelLengths) ? matches.filter(hasOwnVowelLengths) : matches;
}

/** Any noun can be read before する, so a verb rules out the other nouns: しました is not 島 + した. */
function removeFalseSuruNouns(matches: readonly CandidateMatch[]): readonly CandidateMatch[] {
  const verbs = matches.filter(isConjugated).map(({ candidate }) => candidate.text);
  if (verbs.length === 0) return matches;
  return matches.filter(
    ({ candidate: { text, state, steps } }) =>
      state !== 'noun' || steps[0] !== 'auxiliary' || verbs.includes(`${text}する`),
  );
}

/** Lower is better. A word's own spelling and vowel lengths beat a variant: tori is 鳥 before 通り. */
function scoreMatch(candidateMatch: CandidateMatch, isRomanized: boolean): number {
  const { candidate, match } = candidateMatch;
  const isOwnSpelling = isRomanized ? hasOwnVowelLengths(candidateMatch) : hasOwnSpelling(candidateMatch);
  const spellingPenalty = isOwnSpelling ? 0 : 1;
  if (candidate.steps.length === 0) return spellingPenalty - 2;
  // Kana stands for a verb that is written in kana (あった: ある before 会う), or for 来る before 着る.
  const isLikelyVerb = getSense(match).ja === candidate.text || candidate.state === 'kuru';
  return (
    (candidate.steps.length + spellingPenalty) * 2 +
    getSenseBand(match) -
    (isLikelyVerb ? LIKELY_VERB_BONUS : 0)
  );
}
