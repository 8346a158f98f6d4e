// Fills the typed slots of a formula pattern.
import type { PhraseTranslation, SlotType } from '@/lib/translation/patterns';

import { filterParses, mapParses, skip, succeed, type Chart, type Parse } from './analysis/chart';
import { parseClause } from './analysis/clause';
import {
  getPronoun,
  getSubject,
  hasClass,
  hasQuestionWord,
  isGerund,
  isQuestionPhrase,
} from './analysis/features';
import { matchOptionalLinker } from './analysis/matchers';
import { parsePersonalName } from './analysis/names';
import { parseNounPhrase } from './analysis/noun-phrase';
import { parseQuantity } from './analysis/quantities';
import type { NounPhrase } from './analysis/tree';
import type { Context } from './generation/context';
import { endClause } from './generation/endings';
import { translateNounPhrase } from './generation/noun-phrase';
import { spellName } from './generation/nouns';
import { EMPTY_PHRASE, type Phrase } from './generation/phrase';
import { translateQuantity } from './generation/values';
import { KINSHIP_TERMS, TITLES } from './grammar/nouns';

/** Translation waits until the cheapest parse is known. */
type PendingTranslation = () => Phrase;

/** A sa phrase, a verb or a second noun with modifiers may belong to the pattern's verb rather than to the slot. */
function isPlainNoun(phrase: NounPhrase): boolean {
  const { head, modifiers } = phrase;
  if (head.type === 'relative' || isGerund(phrase) || getPronoun(phrase)) return false;
  if (head.type === 'list')
    return (
      modifiers.length === 0 && head.items.every((item) => item.modifiers.length === 0 && isPlainNoun(item))
    );
  return modifiers.every((modifier) => {
    if (modifier.type === 'oblique')
      return (
        hasClass(modifier.phrase, 'abstract', 'event', 'illness', 'body', 'substance') &&
        isPlainNoun(modifier.phrase)
      );
    if (modifier.type === 'relative')
      return modifier.clause.predicate.type === 'adjective' && modifier.clause.dependents.length === 0;
    return (
      !('phrase' in modifier) || getPronoun(modifier.phrase) !== undefined || isPlainNoun(modifier.phrase)
    );
  });
}

/** Only another time narrows a date or an hour; any other phrase or clause after it belongs to the sentence. */
function hasOnlyTimeModifiers({ modifiers }: NounPhrase): boolean {
  return modifiers.every((modifier) =>
    'phrase' in modifier ? hasClass(modifier.phrase, 'time') : modifier.type !== 'relative',
  );
}

const NOUN_SLOT_TESTS: Record<'noun' | 'date' | 'time', (phrase: NounPhrase) => boolean> = {
  // A sa phrase or a relative clause after the noun may belong to the pattern's verb instead.
  noun: isPlainNoun,
  date: (phrase) =>
    (phrase.head.type === 'date' || (phrase.head.type === 'grammatical' && hasClass(phrase, 'time'))) &&
    hasOnlyTimeModifiers(phrase),
  time: (phrase) => phrase.head.type === 'clock' && hasOnlyTimeModifiers(phrase),
};

function parseSlot(type: SlotType, chart: Chart, context: Context): Parse<PendingTranslation>[] {
  switch (type) {
    case 'name':
      return mapParses(
        parsePersonalName(chart, 0),
        (head) => () => (head.type === 'name' ? spellName(head) : EMPTY_PHRASE),
        (head) =>
          head.type === 'name' &&
          !head.title &&
          ![TITLES, KINSHIP_TERMS].some((table) => table.has(head.text.toLowerCase())) &&
          /^[A-Z]/.test(head.text)
            ? 0
            : Infinity,
      );
    case 'number':
      return mapParses(
        filterParses(
          parseQuantity(chart, 0),
          ({ digits, approximator, isOrdinal }) => digits !== null && !approximator && !isOrdinal,
        ),
        (quantity) => () => translateQuantity(quantity, ''),
      );
    case 'clause': {
      const clauses = filterParses(
        parseClause(chart, 0),
        (clause) =>
          !hasQuestionWord(clause) &&
          (clause.predicate.type !== 'nominal' || getSubject(clause) !== undefined),
      );
      return mapParses(
        clauses,
        (clause) => () =>
          endClause(context.translateClause(clause, { ...context, level: 'subordinate' }), 'plain'),
      );
    }
    default: {
      const phrases = filterParses(
        parseNounPhrase(chart, 0),
        (phrase) => !phrase.displacedSubject && !isQuestionPhrase(phrase) && NOUN_SLOT_TESTS[type](phrase),
      );
      return mapParses(phrases, (phrase) => () => translateNounPhrase(phrase, context));
    }
  }
}

/** The highest cost per token of a parse that a slot accepts. A strained parse is left to the full grammar. */
const MAX_COST_PER_TOKEN = 2.2;

/** Translates the whole of `chart` as a phrase of `type`, or returns null when it is not one. */
export function translateSlot(type: SlotType, chart: Chart, context: Context): Phrase | null {
  const [best] = skip(parseSlot(type, chart, context), (position) =>
    type === 'number' ? matchOptionalLinker(chart, position, 0) : succeed(null, position),
  )
    .filter(
      ({ end, cost }) =>
        end === 2 * chart.tokens.length && cost <= MAX_COST_PER_TOKEN * chart.tokens.length + 1,
    )
    .sort((first, second) => first.cost - second.cost);
  const translation = best?.node();
  return translation && !translation.isApproximate ? translation : null;
}

/** A {clause} ends in だ, as before と. Before a noun of its pattern, such as 場合, it needs である. */
export function fixCopula({ text, reading }: PhraseTranslation): PhraseTranslation {
  return {
    text: text.replace(/(?<![んい])だ(?=場合|とき|こと|わけ|ので)/, 'である'),
    reading: reading.replace(/(?<![んい])だ(?= (?:ばあい|とき|こと|わけ|ので))/, 'である'),
  };
}
