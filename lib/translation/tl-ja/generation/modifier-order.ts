// The order of the modifiers before a Japanese noun.
import type { Modifier } from '../analysis/tree';

/** Japanese puts long modifiers first and the closest in meaning last. */
const MODIFIER_RANKS: Record<Modifier['type'], number> = {
  apposition: 0,
  oblique: 1,
  relative: 2,
  possessor: 3,
  demonstrative: 4,
  determiner: 5,
  quantity: 6,
  attribute: 8,
  label: 9,
  compound: 10,
  etcetera: 11,
  aside: 12,
};

const SHORT_ADJECTIVE_RANK = 7;

export function isShortAdjective(modifier: Modifier): boolean {
  return (
    modifier.type === 'relative' &&
    modifier.clause.predicate.type === 'adjective' &&
    modifier.clause.dependents.every(({ type }) => type === 'adverb')
  );
}

export function getModifierRank(modifier: Modifier): number {
  return isShortAdjective(modifier) ? SHORT_ADJECTIVE_RANK : MODIFIER_RANKS[modifier.type];
}
