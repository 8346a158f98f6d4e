import type { Entry } from '@/lib/dictionary/entry';

import type { StudySource } from './sources';

export const GAMES = ['quiz', 'flashcards', 'spelling', 'match'] as const;
export type Game = (typeof GAMES)[number];

/** The length of a Word Quiz and of a Spelling Quiz. */
export const QUESTION_COUNT = 10;
export const PAIR_COUNT = 6;
export const MINIMUM_WORD_COUNTS: Record<Game, number> = { quiz: 4, flashcards: 1, spelling: 2, match: 2 };

export interface Answer {
  entry: Entry;
  isCorrect: boolean;
  /** A skipped question is a mistake, and does not count toward the daily goal. */
  isSkipped?: boolean;
  /** What was chosen or typed, for the list of mistakes. */
  response?: string;
}

export interface RoundResult {
  game: Game;
  source: StudySource;
  total: number;
  correct: number;
  durationSeconds: number;
  mistakenEntryIds: string[];
  /** Whether the round repeated the mistakes of the previous one. */
  isRetry: boolean;
}

/** Lists the first mistake on each word; a small source asks a word more than once. */
export function listMistakes(answers: readonly Answer[]): Answer[] {
  const mistakes = answers.filter(({ isCorrect }) => !isCorrect);
  return mistakes.filter(
    (mistake) => mistake === mistakes.find(({ entry }) => entry.id === mistake.entry.id),
  );
}

export function scoreAnswers(
  answers: readonly Answer[],
): Pick<RoundResult, 'total' | 'correct' | 'mistakenEntryIds'> {
  return {
    total: answers.length,
    correct: answers.filter(({ isCorrect }) => isCorrect).length,
    mistakenEntryIds: listMistakes(answers).map(({ entry }) => entry.id),
  };
}

/** Returns one of `questions` for each word that `answers` got wrong. */
export function listRetryQuestions<Question extends { entry: Entry }>(
  questions: readonly Question[],
  answers: readonly Answer[],
): Question[] {
  return listMistakes(answers).flatMap(
    (mistake) => questions.find(({ entry }) => entry.id === mistake.entry.id) ?? [],
  );
}
