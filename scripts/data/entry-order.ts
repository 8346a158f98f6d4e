import { createHash } from 'node:crypto';

import type { Entry } from '@/lib/dictionary/entry';
import { isFamilySafe } from '@/lib/dictionary/family-safe';
import { sortByScore } from '@/lib/dictionary/search/matches';

const CONTENT_PARTS_OF_SPEECH: readonly Entry['pos'][] = ['noun', 'verb', 'adjective', 'adverb', 'numeral'];
const LAST_COMMON_BAND = 3;

/** Whether `entry` has a meaning of its own that can be asked in a game. */
function isContentWord({ pos, categoryId }: Entry): boolean {
  return CONTENT_PARTS_OF_SPEECH.includes(pos) || categoryId === 'greetings';
}

/** Depends on the id alone, so adding or correcting other entries does not change the relative order. */
function shuffleEntries(entries: readonly Entry[]): Entry[] {
  return sortByScore(entries, ({ id }) => createHash('sha256').update(id).digest().readUInt32BE());
}

/**
 * Orders the family-safe content words by frequency band. Each band is shuffled, so that a round is
 * not ten words of one letter or length, and an English loan follows the Tagalog words of its band.
 */
export function orderStudyEntries(entries: readonly Entry[]): Entry[] {
  const studyEntries = shuffleEntries(entries.filter((entry) => isFamilySafe(entry) && isContentWord(entry)));
  return sortByScore(
    studyEntries,
    ({ frequencyBand, labels }) => frequencyBand + (labels.includes('english') ? 0.5 : 0),
  );
}

/** Shuffles the family-safe entries, with common Tagalog content words that have an example first. */
export function orderWordsOfDay(entries: readonly Entry[]): Entry[] {
  return sortByScore(shuffleEntries(entries.filter(isFamilySafe)), (entry) => {
    const isCommon =
      entry.frequencyBand <= LAST_COMMON_BAND && isContentWord(entry) && !entry.labels.includes('english');
    return (isCommon ? 0 : 2) + (entry.example ? 0 : 1);
  });
}
