import { sortByScore } from '@/lib/sort-by-score';

/** Returns a number in [0, 1), as Math.random does. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortByScore(items, () => random());
}
