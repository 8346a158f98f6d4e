import { millisecondsInDay } from 'date-fns/constants';

export interface Streaks {
  current: number;
  best: number;
}

/** A YYYY-MM-DD string parses as UTC, so neither the time zone nor daylight saving affects the result. */
function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

/** `metDates` are the dates whose goal was met, in ascending order. */
export function getBestStreak(metDates: readonly string[]): number {
  const days = metDates.map(getDayNumber);
  let bestLength = 0;
  let runLength = 0;
  for (const [index, day] of days.entries()) {
    runLength = days[index - 1] === day - 1 ? runLength + 1 : 1;
    bestLength = Math.max(bestLength, runLength);
  }
  return bestLength;
}

/** While the goal of `today` is unmet, the current streak counts back from yesterday. */
export function getStreaks(metDates: readonly string[], today: string): Streaks {
  const metDays = new Set(metDates.map(getDayNumber));
  const todayNumber = getDayNumber(today);
  const lastDay = metDays.has(todayNumber) ? todayNumber : todayNumber - 1;
  let current = 0;
  while (metDays.has(lastDay - current)) current += 1;
  return { current, best: getBestStreak(metDates) };
}
