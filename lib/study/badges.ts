import { QUESTION_COUNT } from './rounds';

export const BADGE_IDS = ['firstWord', 'streak7', 'streak30', 'quizMaster', 'collector'] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

/** The lookups, consecutive days, correct answers or favourites that earn each badge. */
export const BADGE_TARGETS: Record<BadgeId, number> = {
  firstWord: 1,
  streak7: 7,
  streak30: 30,
  quizMaster: QUESTION_COUNT,
  collector: 50,
};

export interface Badge {
  id: BadgeId;
  earnedAt: string | null;
  /** From 0 to the badge's target. */
  progress: number;
}
