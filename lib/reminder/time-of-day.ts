import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

/** Returns the instant at which the local clock shows `time` (HH:MM) on the local date of `day`. */
export function applyTimeOfDay(day: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function getTimeOfDay(instant: Date): string {
  return format(instant, 'HH:mm');
}
