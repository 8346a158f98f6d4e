// Noun phrases joined by at, o or commas.
import { LIST_CONJUNCTIONS } from '../grammar/conjunctions';
import { ATTRIBUTE_NOUNS } from '../grammar/nouns';
import { PARA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { chain, mapParses, type Chart, type Parse } from './chart';
import {
  getHeadLexeme,
  getPronoun,
  getSemanticClass,
  hasClass,
  isActionNoun,
  isAnimate,
  isGerund,
  listModifiers,
} from './features';
import { matchComma, matchOptionalComma, matchTable } from './matchers';
import type { NounPhrase } from './tree';

const OPEN_CONJUNCTION = 'や';

export function isSelfContained(phrase: NounPhrase): boolean {
  return phrase.displacedSubject === undefined;
}

/** Whether what follows the last noun belongs to both: pangalan at tirahan ng bata, lakas at tibay ng bakal. */
function sharesModifiers(first: NounPhrase, last: NounPhrase): boolean {
  if (first.modifiers.length > 0 || last.modifiers.length === 0) return false;
  if (!last.modifiers.every(({ type }) => type === 'possessor' || type === 'oblique')) return false;
  // A purpose or a period covers the whole list: pagkain at tubig para sa tatlong araw.
  const hasPurpose = last.modifiers.every((each) => each.type === 'oblique' && each.preposition === PARA);
  if (hasPurpose && first.head.type === 'word') return true;
  const isAttribute = first.head.type === 'date' || ATTRIBUTE_NOUNS.has(getHeadLexeme(first)?.entry.tl ?? '');
  const isAlike =
    hasClass(first, 'event', 'abstract') &&
    hasClass(last, 'event', 'abstract') &&
    !isGerund(last) &&
    isActionNoun(first) === isActionNoun(last);
  return isAlike || (isAttribute && last.modifiers.every(({ type }) => type === 'possessor'));
}

/** Whether the items are examples of a kind, which や joins, rather than a closed set or a choice. */
function isOpenList(items: readonly NounPhrase[], conjunction: Notation): boolean {
  if (!items.every(({ head }) => head.type === 'word' && head.lexeme.entry.pos !== 'name')) return false;
  if (items.some((item) => listModifiers(item, 'quantity').some(({ quantity }) => quantity.digits !== '1')))
    return false;
  return (
    conjunction === 'と' &&
    (items.every(({ isPlural }) => isPlural) || items.every((item) => hasClass(item, 'illness', 'event')))
  );
}

function createList(
  first: NounPhrase,
  rest: NounPhrase,
  conjunction: Notation,
  isWritten: boolean,
): NounPhrase {
  if (rest.head.type === 'list' && [conjunction, OPEN_CONJUNCTION].includes(rest.head.conjunction)) {
    return { ...rest, head: { ...rest.head, items: [first, ...rest.head.items] } };
  }
  const isShared = sharesModifiers(first, rest);
  const items = [first, isShared ? { ...rest, modifiers: [] } : rest];
  const isOpen = isWritten && isOpenList(items, conjunction);
  return {
    head: { type: 'list', items, conjunction: isOpen ? OPEN_CONJUNCTION : conjunction },
    modifiers: isShared ? rest.modifiers : [],
  };
}

function hasComplement(phrase: NounPhrase): boolean {
  return phrase.modifiers.some(
    (each) => (each.type === 'possessor' || each.type === 'oblique') && !getPronoun(each.phrase),
  );
}

/** Returns what it costs to list `first` with `next`. The items of a list tend to be alike in kind and in form. */
function getItemCost(first: NounPhrase, rest: NounPhrase): number {
  const next = rest.head.type === 'list' ? (rest.head.items[0] ?? rest) : rest;
  const [firstLexeme, nextLexeme] = [getHeadLexeme(first), getHeadLexeme(next)];
  const isSameClass = getSemanticClass(first) === getSemanticClass(next);
  const differsIn = (hasProperty: (phrase: NounPhrase) => boolean): boolean =>
    hasProperty(first) !== hasProperty(next);
  const costs = [
    isSameClass ? 0.2 : 0.6,
    first.modifiers.length * 0.03,
    firstLexeme !== undefined && firstLexeme.entry.tl === nextLexeme?.entry.tl ? -0.4 : 0,
    hasComplement(first) && hasComplement(next) ? -0.25 : 0,
    differsIn((phrase) => hasClass(phrase, 'time')) ? (firstLexeme && nextLexeme ? 0.3 : 0.8) : 0,
    // A list after "tulad ng" or "sa pagitan ng" belongs to that preposition.
    listModifiers(first, 'oblique').some(
      ({ preposition, phrase }) => preposition.takesList && phrase.head.type !== 'list',
    )
      ? 1.2
      : 0,
    differsIn(isAnimate) ? 0.2 : 0,
    differsIn((phrase) => getPronoun(phrase)?.attributive !== undefined) ? 0.8 : 0,
    differsIn(isActionNoun) ? 0.25 : 0,
    differsIn(({ head }) => head.type === 'relative') && !isSameClass ? 2.5 : 0,
    // In "sakit sa puso o bato", the list splits the dictionary's compound.
    !isSameClass && / (sa|ng) /.test(firstLexeme?.span.key ?? '') && next.modifiers.length === 0 ? 2 : 0,
    listModifiers(rest, 'relative').some(({ clause }) => clause.predicate.type === 'modal') ? 1.5 : 0,
  ];
  return costs.reduce((sum, cost) => sum + cost);
}

/** With no conjunction, a verb or a word with an enclitic after a comma starts a clause rather than an item. */
function canFollowComma({ node, enclitics }: Parse<NounPhrase>): boolean {
  return node.head.type === 'list' || (node.head.type !== 'relative' && enclitics.length === 0);
}

/** Continues `first` as a list whose other items `parseItem` parses. */
export function parseList(
  chart: Chart,
  position: number,
  first: NounPhrase,
  parseItem: (position: number) => Parse<NounPhrase>[],
): Parse<NounPhrase>[] {
  if (first.head.type === 'list' || !isSelfContained(first)) return [];
  const conjunctions = chain(matchOptionalComma(chart, position, 0.3), (next) =>
    matchTable(chart, next, LIST_CONJUNCTIONS),
  );
  return [
    ...chain(conjunctions, (next, { rule }) =>
      mapParses(
        parseItem(next),
        (rest) => createList(first, rest, rule, chart.isWritten),
        (rest) => getItemCost(first, rest),
      ),
    ),
    ...chain(matchComma(chart, position), (next) =>
      mapParses(
        parseItem(next).filter(canFollowComma),
        (rest) =>
          createList(first, rest, rest.head.type === 'list' ? rest.head.conjunction : '、', chart.isWritten),
        (rest) =>
          getItemCost(first, rest) +
          (first.head.type === 'relative' ? Infinity : 0) +
          (rest.head.type === 'list' || rest.modifiers.some(({ type }) => type === 'etcetera') ? 0 : 3),
      ),
    ),
  ];
}
