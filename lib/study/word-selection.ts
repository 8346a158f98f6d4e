import type { Entry } from '@/lib/dictionary/entry';
import { listAnsweredIds } from '@/lib/storage/word-answers';
import { listUserEntries } from '@/lib/storage/user-words';

import type { StudyContext } from './context';
import { shuffleItems, type RandomSource } from './random';
import { MINIMUM_WORD_COUNTS, QUESTION_COUNT, type Game } from './rounds';
import { loadStudyWord, pickVariedEntries, type StudyWord } from './synonyms';
import type { WordPool } from './word-pool';

/** A round draws at random from this many of the most frequent words that the game has not asked. */
const CANDIDATE_COUNT = 40;
const MISSED_WORDS_PER_ROUND = 3;

/** Lists words to ask, best first: a few that were missed, then unasked ones, then those answered longest ago. */
export async function listCandidates(
  { database, random }: StudyContext,
  pool: WordPool,
  game: Game,
): Promise<Entry[]> {
  const missedIds = await listAnsweredIds(database, game, false);
  const answeredIds = missedIds.concat(await listAnsweredIds(database, game, true));
  const unaskedEntries = await pool.listEntries({
    excludedIds: new Set(answeredIds),
    limit: CANDIDATE_COUNT,
  });
  const hasEnoughUnasked = unaskedEntries.length === CANDIDATE_COUNT;
  const reviewIds = await pool.filterIds(missedIds, MISSED_WORDS_PER_ROUND);
  const otherIds = hasEnoughUnasked
    ? []
    : await pool.filterIds(
        answeredIds.filter((entryId) => !reviewIds.includes(entryId)),
        CANDIDATE_COUNT,
      );
  return [
    ...(await pool.getEntries(reviewIds)),
    ...shuffleItems(unaskedEntries, random),
    ...(await pool.getEntries(otherIds)),
  ];
}

/** Returns `count` items. With at least two `items`, each appears before any repeats, and none twice in a row. */
function repeatItems<Item>(items: readonly Item[], count: number, random: RandomSource): Item[] {
  const sequence: Item[] = [];
  while (items.length > 0 && sequence.length < count) {
    const cycle = shuffleItems(items, random);
    sequence.push(...(cycle[0] === sequence.at(-1) ? cycle.reverse() : cycle));
  }
  return sequence.slice(0, count);
}

/** Returns the word of each question, or null when `candidates` are too few for `game`. */
export async function selectQuestionWords(
  { dictionary, database, random }: StudyContext,
  candidates: readonly Entry[],
  game: Game,
): Promise<StudyWord[] | null> {
  if (candidates.length < MINIMUM_WORD_COUNTS[game]) return null;
  const entries = pickVariedEntries(candidates, QUESTION_COUNT);
  const userEntries = await listUserEntries(database);
  const words = await Promise.all(entries.map((entry) => loadStudyWord(dictionary, userEntries, entry)));
  return repeatItems(words, QUESTION_COUNT, random);
}
