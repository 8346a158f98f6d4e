import type { Entry } from './entry';

/** Whether `entry` may appear in games, as Word of the Day and in the widget. */
export function isFamilySafe({ labels }: Pick<Entry, 'labels'>): boolean {
  return !labels.includes('vulgar') && !labels.includes('sensitive');
}
