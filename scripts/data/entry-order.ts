import { createHash } from 'node:crypto';

import type { Entry } from '@/lib/dictionary/entry';
import { isFamilySafe } from '@/lib/dictionary/family-safe';
import { sortByScore } from '@/lib/sort-by-score';

const CONTENT_PARTS_OF_SPEECH: readonly Entry['pos'][] = ['noun', 'verb', 'adjective', 'adverb', 'numeral'];
const NON_EVERYDAY_CATEGORIES: readonly Entry['categoryId'][] = [null, 'government', 'law', 'society'];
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
 * not ten words of one letter or length, and then starts with the words that suit a learner best.
 */
export function orderStudyEntries(entries: readonly Entry[]): Entry[] {
  const spellingCounts = new Map<string, number>();
  for (const { tl } of entries) spellingCounts.set(tl, (spellingCounts.get(tl) ?? 0) + 1);
  const studyEntries = shuffleEntries(entries.filter((entry) => isFamilySafe(entry) && isContentWord(entry)));
  // The penalties add up to less than 1, so an entry stays within its band.
  return sortByScore(studyEntries, ({ tl, frequencyBand, labels, senses, categoryId }) => {
    const loanPenalty = labels.includes('english') ? 0.5 : 0;
    const synonymPenalty = senses[0].isPreferred ? 0 : 0.2;
    // A homograph may owe its band to the other word: handâ is "ready" far more often than "feast".
    const homographPenalty = spellingCounts.get(tl) === 1 ? 0 : 0.1;
    const topicPenalty = NON_EVERYDAY_CATEGORIES.includes(categoryId) ? 0.1 : 0;
    return frequencyBand + loanPenalty + synonymPenalty + homographPenalty + topicPenalty;
  });
}

/** Shuffles the family-safe entries, with common Tagalog content words that have an example first. */
export function orderWordsOfDay(entries: readonly Entry[]): Entry[] {
  return sortByScore(shuffleEntries(entries.filter(isFamilySafe)), (entry) => {
    const isCommon =
      entry.frequencyBand <= LAST_COMMON_BAND && isContentWord(entry) && !entry.labels.includes('english');
    return (isCommon ? 0 : 2) + (entry.example ? 0 : 1);
  });
}
