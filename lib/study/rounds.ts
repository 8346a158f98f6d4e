import type { StudySource } from './sources';

export const GAMES = ['quiz', 'flashcards', 'spelling', 'match'] as const;
export type Game = (typeof GAMES)[number];

/** The length of a Word Quiz and of a Spelling Quiz. */
export const QUESTION_COUNT = 10;
export const PAIR_COUNT = 6;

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
