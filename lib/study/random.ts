import { sortByScore } from '@/lib/dictionary/search/matches';

/** Returns a number in [0, 1), as Math.random does. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortByScore(items, () => random());
}
