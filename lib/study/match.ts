import type { Entry } from '@/lib/dictionary/entry';
import type { Language } from '@/lib/language';
import { getBestMatchTime } from '@/lib/storage/game-results';
import { listUserEntries } from '@/lib/storage/user-words';

import type { StudyContext } from './context';
import { shuffleItems } from './random';
import { MINIMUM_WORD_COUNTS, PAIR_COUNT } from './rounds';
import { listRelatedEntries, loadStudyWord, pickDistinctEntries, type StudyWord } from './synonyms';
import { openWordPool } from './word-pool';
import { listCandidates } from './word-selection';

export interface MatchRound {
  /** The same entries in two orders. */
  columns: Record<Language, Entry[]>;
  /** The record before this round; null when there is none or the grid is not full. */
  bestSeconds: number | null;
}

export interface MatchTile {
  entry: Entry;
  language: Language;
}

/** Returns null when the source has too few words with distinct meanings. */
export async function loadMatchRound(context: StudyContext): Promise<MatchRound | null> {
  const { dictionary, database, random } = context;
  const candidates = await listCandidates(context, await openWordPool(context), 'match');
  const userEntries = await listUserEntries(database);
  const words: StudyWord[] = [];
  while (words.length < PAIR_COUNT) {
    const [entry] = pickDistinctEntries(candidates, 1, words.flatMap(listRelatedEntries));
    if (!entry) break;
    words.push(await loadStudyWord(dictionary, userEntries, entry));
  }
  if (words.length < MINIMUM_WORD_COUNTS.match) return null;
  const entries = words.map(({ entry }) => entry);
  return {
    columns: { tl: shuffleItems(entries, random), ja: shuffleItems(entries, random) },
    bestSeconds: entries.length === PAIR_COUNT ? await getBestMatchTime(database) : null,
  };
}

export function isSameTile(first: MatchTile, second: MatchTile | null): boolean {
  return first.entry === second?.entry && first.language === second.language;
}

/** Returns what a press on `tile` does while `selectedTile` is selected. */
export function getPressOutcome(
  selectedTile: MatchTile | null,
  tile: MatchTile,
): 'select' | 'match' | 'mismatch' {
  if (!selectedTile || selectedTile.language === tile.language) return 'select';
  return selectedTile.entry === tile.entry ? 'match' : 'mismatch';
}
