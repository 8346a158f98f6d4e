import { format } from 'date-fns/format';

/** Returns the YYYY-MM-DD date of `instant` in the phone's current time zone. Every "today" comes from here. */
export function getLocalDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}
