// Costs as tables of rules. A `Site` holds the words that a table's rules examine.

export interface CostRule<Site> {
  cost: number;
  applies: (site: Site) => boolean;
}

/** Returns the cost of the first rule that applies, so a table lists its most specific rules first. */
export function findCost<Site>(rules: readonly CostRule<Site>[], site: Site): number | undefined {
  return rules.find((rule) => rule.applies(site))?.cost;
}

/** Adds up the costs of all rules that apply. */
export function sumCosts<Site>(rules: readonly CostRule<Site>[], site: Site): number {
  return rules.reduce((sum, rule) => (rule.applies(site) ? sum + rule.cost : sum), 0);
}
