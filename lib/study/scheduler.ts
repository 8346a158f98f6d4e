import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export interface CardState {
  ease: number;
  intervalDays: number;
  dueAt: string;
  reps: number;
  lapses: number;
}

const MINIMUM_EASE = 1.3;
const MAXIMUM_INTERVAL_DAYS = 3650;

const NEW_CARD = { ease: 2.5, intervalDays: 0, reps: 0, lapses: 0 };
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;

/** Returns the interval in days that `grade` gives. `card` is null for a new card. */
export function getNextInterval(card: CardState | null, grade: Grade): number {
  const { ease, intervalDays } = card ?? NEW_CARD;
  const isNewOrLapsed = intervalDays < 1;
  const intervals: Record<Grade, number> = {
    again: 1 / minutesInDay,
    hard: isNewOrLapsed ? 10 / minutesInDay : intervalDays * HARD_MULTIPLIER,
    good: isNewOrLapsed ? 1 : intervalDays * ease,
    easy: (isNewOrLapsed ? 1 : intervalDays) * ease * EASY_MULTIPLIER,
  };
  return Math.min(intervals[grade], MAXIMUM_INTERVAL_DAYS);
}

/** Whole days are calendar days, so that one day is tomorrow also when the clocks go back tonight. */
function addInterval(instant: Date, intervalDays: number): Date {
  return addMilliseconds(
    addDays(instant, Math.floor(intervalDays)),
    Math.round((intervalDays % 1) * millisecondsInDay),
  );
}

export function gradeCard(card: CardState | null, grade: Grade, now: Date): CardState {
  const { ease, reps, lapses } = card ?? NEW_CARD;
  const intervalDays = getNextInterval(card, grade);
  return {
    ease: Math.max(MINIMUM_EASE, Number((ease + EASE_CHANGES[grade]).toFixed(2))),
    intervalDays,
    dueAt: addInterval(now, intervalDays).toISOString(),
    reps: reps + 1,
    lapses: grade === 'again' ? lapses + 1 : lapses,
  };
}

/** A card with an interval of a day or more is due from the start of its local date. */
export function getDueTime({ dueAt, intervalDays }: CardState): Date {
  return intervalDays >= 1 ? startOfDay(dueAt) : new Date(dueAt);
}

export interface RoundedInterval {
  unit: 'minutes' | 'days' | 'months' | 'years';
  count: number;
}

/** Expresses an interval in the unit that a grade button shows. */
export function roundInterval(intervalDays: number): RoundedInterval {
  if (intervalDays < 1)
    return { unit: 'minutes', count: Math.max(1, Math.round(intervalDays * minutesInDay)) };
  if (intervalDays < 100) return { unit: 'days', count: Math.round(intervalDays) };
  if (intervalDays < 365) return { unit: 'months', count: Math.round(intervalDays / 30) };
  return { unit: 'years', count: Number((intervalDays / 365).toFixed(1)) };
}
