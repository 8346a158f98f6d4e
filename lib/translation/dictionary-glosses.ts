import type { Entry } from '@/lib/dictionary/entry';
import type { Dictionary, TextSegment } from '@/lib/dictionary/types';
import { getMatchReference, type WordReference } from '@/lib/dictionary/word-reference';
import { getSourceLanguage, type Direction } from '@/lib/language';

import type { Gloss } from './types';

/** Bounds the lookups and the chips for a long text. */
const MAX_GLOSSED_LENGTH = 600;
const CANDIDATE_LIMIT = 10;

function convertToGloss({ text, match }: TextSegment, direction: Direction): Gloss {
  if (!match) return { source: text, target: null, entryId: null };
  const { entry } = match;
  return { source: text, target: direction === 'tl-ja' ? entry.senses[0].ja : entry.tl, entryId: entry.id };
}

/** Glosses the words at the start of `text` from the bundled dictionary, which needs no pack or connection. */
export async function listDictionaryGlosses(
  dictionary: Dictionary,
  text: string,
  direction: Direction,
  userEntries: readonly Entry[] = [],
): Promise<Gloss[]> {
  const segments = await dictionary.segmentText(
    text.slice(0, MAX_GLOSSED_LENGTH),
    getSourceLanguage(direction),
    userEntries,
  );
  // The cut can split the last word.
  const wholeSegments = text.length > MAX_GLOSSED_LENGTH ? segments.slice(0, -1) : segments;
  return wholeSegments.map((segment) => convertToGloss(segment, direction));
}

/** Finds the Word Detail of a gloss. In JA→TL it leads with the dictionary form of `source` (食べる for 食べた). */
export async function findGlossReference(
  dictionary: Dictionary,
  { source, entryId }: { source: string; entryId: string },
  direction: Direction,
): Promise<WordReference> {
  const matches =
    direction === 'ja-tl'
      ? await dictionary.searchEntries({ query: source, direction, limit: CANDIDATE_LIMIT })
      : [];
  const match = matches.find(({ entry, synonyms }) => [entry, ...synonyms].some(({ id }) => id === entryId));
  return { entryId, japaneseWord: match ? getMatchReference(match, direction).japaneseWord : null };
}
