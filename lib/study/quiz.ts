import type { Entry } from '@/lib/dictionary/entry';
import type { StudyEntryFilter } from '@/lib/dictionary/types';
import { sortByScore } from '@/lib/sort-by-score';

import type { StudyContext } from './context';
import { shuffleItems } from './random';
import { listRelatedEntries, pickDistinctEntries, type StudyWord } from './synonyms';
import { openWordPool, type WordPool } from './word-pool';
import { listCandidates, selectQuestionWords } from './word-selection';

export interface QuizQuestion {
  entry: Entry;
  /** `entry` and three distractors, shuffled. */
  options: Entry[];
}

const DISTRACTOR_COUNT = 3;
const DISTRACTOR_CANDIDATE_COUNT = 30;

function getDistractorFilter(pos: Entry['pos']): StudyEntryFilter {
  return { pos: pos ?? undefined, limit: DISTRACTOR_CANDIDATE_COUNT };
}

/** Maps each part of speech in `words` to the first entries of `pool` that have it. */
async function listEntriesByPos(
  pool: WordPool,
  words: readonly StudyWord[],
): Promise<Map<Entry['pos'], Entry[]>> {
  const entriesByPos = new Map<Entry['pos'], Entry[]>();
  for (const pos of new Set(words.map(({ entry }) => entry.pos))) {
    entriesByPos.set(pos, await pool.listEntries(getDistractorFilter(pos)));
  }
  return entriesByPos;
}

/** Distractors come from `poolEntries`, with the answer's part of speech first, and from the dictionary as a last resort. */
async function pickDistractors(
  { dictionary, random }: StudyContext,
  poolEntries: readonly Entry[],
  word: StudyWord,
): Promise<Entry[]> {
  const orderedEntries = sortByScore(shuffleItems(poolEntries, random), ({ pos }) =>
    pos === word.entry.pos ? 0 : 1,
  );
  const relatedEntries = listRelatedEntries(word);
  const distractors = pickDistinctEntries(orderedEntries, DISTRACTOR_COUNT, relatedEntries);
  if (distractors.length === DISTRACTOR_COUNT) return distractors;

  const dictionaryEntries = [
    ...shuffleItems(await dictionary.getStudyEntries(getDistractorFilter(word.entry.pos)), random),
    ...(await dictionary.getStudyEntries({ limit: DISTRACTOR_CANDIDATE_COUNT })),
  ];
  return pickDistinctEntries([...distractors, ...dictionaryEntries], DISTRACTOR_COUNT, relatedEntries);
}

/** Returns null when the source has too few words. */
export async function loadQuizRound(context: StudyContext): Promise<QuizQuestion[] | null> {
  const pool = await openWordPool(context);
  const candidates = await listCandidates(context, pool, 'quiz');
  const words = await selectQuestionWords(context, candidates, 'quiz');
  if (!words) return null;
  const entriesByPos = await listEntriesByPos(pool, words);
  const questions: QuizQuestion[] = [];
  for (const word of words) {
    const poolEntries = [...candidates, ...(entriesByPos.get(word.entry.pos) ?? [])];
    const distractors = await pickDistractors(context, poolEntries, word);
    questions.push({
      entry: word.entry,
      options: shuffleItems([word.entry, ...distractors], context.random),
    });
  }
  return questions;
}
