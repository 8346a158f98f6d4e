// mukha with an adjective: a guess from appearance (おいしそう), or a description of it (若く見える).
import { VISIBLE_ADJECTIVES } from '../grammar/adjectives';
import { LOOK } from '../grammar/modals';
import type { JapaneseClause } from './context';
import { addAuxiliary } from './endings';
import { attach, inflect, join, makeInflectable } from './phrase';

/** Returns `clause` as how its subject looks, or undefined when its predicate is no affirmed quality. */
export function applyAppearance(clause: JapaneseClause): JapaneseClause | undefined {
  const { predicate } = clause;
  if (clause.isNegated) return undefined;
  if (predicate.wordClass === 'past-verb') return addAuxiliary(clause, LOOK.affirmative);
  if (predicate.wordClass !== 'i-adjective' && predicate.wordClass !== 'na-adjective') return undefined;
  if (VISIBLE_ADJECTIVES.has(predicate.text))
    return {
      ...clause,
      predicate: makeInflectable(join(inflect(predicate, 'adverbial'), '見える=みえる'), 'ichidan'),
    };
  const stem = inflect(predicate, 'continuative');
  // The stems of いい and ない take さ: よさそう, なさそう.
  const suffix = /(^|[がの])(よ|良|な)$/.test(stem.text) ? 'さそう' : 'そう';
  return { ...clause, predicate: makeInflectable(attach(stem, suffix), 'na-adjective') };
}
