/** Returns a stably sorted copy of `items`, lowest score first. */
export function sortByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => first.score - second.score)
    .map(({ item }) => item);
}
