import type { Entry } from '@/lib/dictionary/entry';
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

/** Distractors come from the pool, with the answer's part of speech first, and from the dictionary as a last resort. */
async function pickDistractors(
  { dictionary, random }: StudyContext,
  pool: WordPool,
  candidates: readonly Entry[],
  word: StudyWord,
): Promise<Entry[]> {
  const filter = { pos: word.entry.pos ?? undefined, limit: DISTRACTOR_CANDIDATE_COUNT };
  const poolEntries = sortByScore(
    shuffleItems([...candidates, ...(await pool.listEntries(filter))], random),
    ({ pos }) => (pos === word.entry.pos ? 0 : 1),
  );
  const relatedEntries = listRelatedEntries(word);
  const distractors = pickDistinctEntries(poolEntries, DISTRACTOR_COUNT, relatedEntries);
  if (distractors.length === DISTRACTOR_COUNT) return distractors;

  const dictionaryEntries = [
    ...shuffleItems(await dictionary.getStudyEntries(filter), random),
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
  const questions: QuizQuestion[] = [];
  for (const word of words) {
    const distractors = await pickDistractors(context, pool, candidates, word);
    questions.push({
      entry: word.entry,
      options: shuffleItems([word.entry, ...distractors], context.random),
    });
  }
  return questions;
}
