// Noun phrases joined by at, o or commas.
import { LIST_CONJUNCTIONS } from '../grammar/conjunctions';
import { ATTRIBUTE_NOUNS } from '../grammar/nouns';
import type { Notation } from '../grammar/table';
import {
  chain,
  mapParses,
  matchComma,
  matchOptionalComma,
  matchTable,
  type Chart,
  type Parse,
} from './chart';
import { getHeadLexeme, getSemanticClass, listModifiers } from './features';
import type { NounPhrase } from './tree';

export function isSelfContained(phrase: NounPhrase): boolean {
  return phrase.displacedSubject === undefined;
}

function createList(first: NounPhrase, rest: NounPhrase, conjunction: Notation): NounPhrase {
  if (rest.head.type === 'list' && rest.head.conjunction === conjunction) {
    return { ...rest, head: { ...rest.head, items: [first, ...rest.head.items] } };
  }
  // In "pangalan at tirahan ng bata", the possessor of the last noun owns both.
  const isShared =
    first.modifiers.length === 0 &&
    (first.head.type === 'date' || ATTRIBUTE_NOUNS.has(getHeadLexeme(first)?.entry.tl ?? '')) &&
    rest.modifiers.length === 1 &&
    rest.modifiers[0]?.type === 'possessor';
  const items = [first, isShared ? { ...rest, modifiers: [] } : rest];
  return { head: { type: 'list', items, conjunction }, modifiers: isShared ? rest.modifiers : [] };
}

/** Continues `first` as a list whose other items `parseItem` parses. */
export function parseList(
  chart: Chart,
  position: number,
  first: NounPhrase,
  parseItem: (position: number) => Parse<NounPhrase>[],
): Parse<NounPhrase>[] {
  if (first.head.type === 'list' || !isSelfContained(first)) return [];
  const getCost = (rest: NounPhrase): number =>
    (getSemanticClass(first) === getSemanticClass(rest) ? 0.2 : 0.6) +
    first.modifiers.length * 0.03 +
    (listModifiers(rest, 'relative').some(({ clause }) => clause.predicate.type === 'modal') ? 1.5 : 0) +
    ((rest.head.type === 'relative') !== (first.head.type === 'relative') &&
    getSemanticClass(first) !== getSemanticClass(rest)
      ? 2.5
      : 0);
  const conjunctions = chain(matchOptionalComma(chart, position, 0.3), (next) =>
    matchTable(chart, next, LIST_CONJUNCTIONS),
  );
  return [
    ...chain(conjunctions, (next, { rule }) =>
      mapParses(parseItem(next), (rest) => createList(first, rest, rule), getCost),
    ),
    ...chain(matchComma(chart, position), (next) =>
      mapParses(
        parseItem(next),
        (rest) => createList(first, rest, rest.head.type === 'list' ? rest.head.conjunction : '、'),
        (rest) =>
          getCost(rest) +
          (first.head.type === 'relative' ? Infinity : 0) +
          (rest.head.type === 'list' || rest.modifiers.some(({ type }) => type === 'etcetera') ? 0 : 3),
      ),
    ),
  ];
}
