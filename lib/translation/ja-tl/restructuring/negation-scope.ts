import { createPredicate } from '../analysis/predicates';
import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import {
  getHeadWord,
  hasArgument,
  hasModal,
  hasNegation,
  replaceDependent,
  type Phrase,
  type Predicate,
} from '../tree';

const CIRCUMSTANCE_VERBS = ['連れる', '持つ', '着る', 'はく', '履く', 'つける', '乗る', '使う', 'さす'];

export function isDenied(predicate: Predicate): boolean {
  return hasNegation(predicate) || hasModal(predicate, MODALS.prohibition);
}

/** The negation of 触ったり近づいたりしない covers each listed verb. */
export function distributeNegation(phrase: Phrase): Phrase | null {
  const { predicate } = phrase;
  const first = phrase.dependents.find(({ link }) => link === LINKS.example);
  if (
    !first?.predicate ||
    !predicate ||
    predicate.isNegatedItem ||
    !isDenied(predicate) ||
    isDenied(first.predicate)
  )
    return null;
  const features = [...predicate.features, ...first.predicate.features];
  return replaceDependent(phrase, first, {
    ...first,
    link: LINKS.addition,
    predicate: { ...predicate, features },
  });
}

/** 靴をはいて入らないで forbids the two together, so the first verb is a circumstance. */
export function subordinateCircumstance(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(({ link, hasComma }) => link === LINKS.sequence && !hasComma);
  if (
    !first ||
    !phrase.predicate ||
    !isDenied(phrase.predicate) ||
    !CIRCUMSTANCE_VERBS.includes(getHeadWord(first).lemma)
  )
    return null;
  return replaceDependent(phrase, first, { ...first, link: LINKS.simultaneity });
}

/** 無理しないで、休んで gives two orders, where 傘を持たないで出かけた tells how. */
export function separateNegativeOrder(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(({ link, hasComma }) => link === LINKS.omission && hasComma);
  if (!first?.predicate || !phrase.predicate) return null;
  const isStatement = phrase.predicate.mood === 'statement';
  if (isStatement && phrase.category === 'verb') return null;
  const layers: Predicate['layers'] = [{ ...first.predicate.layers[0], isNegative: true }];
  const predicate = { ...first.predicate, layers, mood: isStatement ? 'command' : phrase.predicate.mood };
  return first.predicate.layers.length === 1
    ? replaceDependent(phrase, first, { ...first, predicate, link: LINKS.juxtaposition })
    : null;
}

/** 砕いて飲まないで forbids the series as a whole: "Huwag mong durugin at inumin". */
export function moveNegativeOrderToFirstClause(phrase: Phrase): Phrase | null {
  const { predicate } = phrase;
  const first = phrase.dependents.find(({ link, hasComma }) => link === LINKS.sequence && !hasComma);
  if (!predicate || predicate.mood === 'statement' || predicate.layers.length > 1 || !isDenied(predicate))
    return null;
  if (first?.category !== 'verb' || !first.predicate || isDenied(first.predicate) || hasArgument(first, 'が'))
    return null;
  const features = [...first.predicate.features, ...predicate.features];
  return {
    ...replaceDependent(phrase, first, { ...first, predicate: { ...predicate, features } }),
    predicate: { ...createPredicate(), features: [...predicate.features, 'governed'] },
  };
}
