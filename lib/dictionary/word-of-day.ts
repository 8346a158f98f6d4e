import { CodedError } from '@/lib/errors';

const FIRST_DAY = Date.UTC(2024, 0, 1);
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the day number of `localDate` (YYYY-MM-DD), counted from 2024-01-01, modulo `entryCount`. */
export function getWordOfDayIndex(localDate: string, entryCount: number): number {
  // Reading the local date as UTC makes every day 24 hours long, whatever the time zone.
  const dayNumber = (Date.parse(`${localDate}T00:00:00Z`) - FIRST_DAY) / MILLISECONDS_PER_DAY;
  if (Number.isNaN(dayNumber))
    throw new CodedError('invalid_date', `localDate "${localDate}" is not YYYY-MM-DD`);
  return ((dayNumber % entryCount) + entryCount) % entryCount;
}
