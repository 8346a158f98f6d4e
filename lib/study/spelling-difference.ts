import type { Entry } from '@/lib/dictionary/entry';
import { getSpokenText } from '@/lib/dictionary/sense-text';
import { containsJapanese, containsKanji, normalizeJapanese } from '@/lib/japanese/kana';
import { getSenseRomaji, transliterateKana } from '@/lib/japanese/romaji';
import type { Language } from '@/lib/language';
import { sortByScore } from '@/lib/sort-by-score';

/** A text, split around the span in which it differs from another. */
export interface MarkedText {
  before: string;
  marked: string;
  after: string;
}

export interface SpellingDifference {
  answer: MarkedText;
  expected: MarkedText;
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const length = Math.min(first.length, second.length);
  const index = first
    .slice(0, length)
    .findIndex(
      (character, offset) => normalizeJapanese(character) !== normalizeJapanese(second[offset] ?? ''),
    );
  return index === -1 ? length : index;
}

function compareTexts(answer: string, expected: string): SpellingDifference {
  const answerCharacters = [...answer];
  const expectedCharacters = [...expected];
  const prefixLength = countCommonPrefix(answerCharacters, expectedCharacters);
  const suffixLength = countCommonPrefix(
    answerCharacters.slice(prefixLength).reverse(),
    expectedCharacters.slice(prefixLength).reverse(),
  );
  const markSpan = (characters: string[]): MarkedText => ({
    before: characters.slice(0, prefixLength).join(''),
    marked: characters.slice(prefixLength, characters.length - suffixLength).join(''),
    after: characters.slice(characters.length - suffixLength).join(''),
  });
  return { answer: markSpan(answerCharacters), expected: markSpan(expectedCharacters) };
}

/** Lists the spellings of `entry` in the script that `answer` is typed in. */
function listExpectedForms(entry: Entry, language: Language, answer: string): string[] {
  const sense = entry.senses[0];
  if (language === 'tl') return [entry.tl];
  if (containsKanji(answer) || !sense.reading) return [sense.ja];
  return containsJapanese(answer)
    ? [getSpokenText(sense)]
    : [getSenseRomaji(sense), transliterateKana(sense.reading)];
}

/** Finds where an incorrect `answer` differs from the closest spelling of `entry`, ignoring case and accents. */
export function findSpellingDifference(entry: Entry, language: Language, answer: string): SpellingDifference {
  const differences = listExpectedForms(entry, language, answer).map((form) => compareTexts(answer, form));
  const [closest] = sortByScore(
    differences,
    (difference) => difference.answer.marked.length + difference.expected.marked.length,
  );
  return closest ?? compareTexts(answer, '');
}
