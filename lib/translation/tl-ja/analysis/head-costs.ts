// What it costs for a head to follow its premodifiers.
import { EVERYTHING, type Determiner } from '../grammar/nouns';
import { createNounPhrase, hasClass } from './features';
import type { Prefix } from './premodifiers';
import type { Head, Modifier } from './tree';

export const BELOVED: Determiner = { ja: '愛する=あいする' };

export function isForeign(head: Head): boolean {
  return (
    head.type === 'name' ||
    (head.type === 'word' && (head.lexeme.entry.isEnglish === true || head.lexeme.entry.pos === 'name'))
  );
}

/** Whether the modifier is bata read as "young", which describes a noun. Before anything else it is "child". */
function isYoung(modifier: Modifier | undefined): boolean {
  const predicate = modifier?.type === 'relative' ? modifier.clause.predicate : undefined;
  return predicate?.type === 'adjective' && predicate.lexeme.entry.tl === 'bata';
}

/** Whether the head is lahat or a bare number, which can follow a plural pronoun. */
export function isGroupSize(head: Head): boolean {
  if (head.type === 'amount') return head.unit === undefined && !head.quantity.isOrdinal;
  if (head.type === 'word') return head.lexeme.entry.pos === 'numeral';
  return head.type === 'grammatical' && head.noun.rule === EVERYTHING;
}

export function getHeadCost(prefix: Prefix, head: Head): number {
  const lastModifier = prefix.modifiers.at(-1);
  const isBeloved = prefix.modifiers.some(
    (each) => each.type === 'determiner' && each.determiner.rule === BELOVED,
  );
  // Before anything but a person, mahal is "expensive".
  if (isBeloved && !hasClass(createNounPhrase(head), 'person')) return Infinity;
  // Before a thing, "sampung taong" counts years and not people.
  const countsPeople =
    lastModifier?.type === 'attribute' &&
    lastModifier.phrase.head.type === 'amount' &&
    hasClass(lastModifier.phrase, 'person');
  if (countsPeople && !hasClass(createNounPhrase(head), 'person')) return 1;
  // In "ligtas kayong lahat" and "sa aming tatlo", the last word belongs to the pronoun.
  if (
    isGroupSize(head) &&
    (lastModifier?.type === 'possessor' || (prefix.displacedSubject && head.type !== 'amount'))
  )
    return 3;
  if (prefix.modifiers.some(isYoung) && head.type !== 'word' && head.type !== 'name') return 2.5;
  // After an English verb, kita is the pronoun: chat kita.
  if (lastModifier?.type === 'compound' && head.type === 'word' && head.lexeme.span.key === 'kita')
    return Infinity;
  if (lastModifier?.type === 'compound') return isForeign(head) || head.type === 'amount' ? 0 : 1.5;
  if (prefix.isPlural && head.type === 'word' && head.lexeme.entry.semanticClass === 'language') return 1;
  if (lastModifier?.type === 'relative' && ['amount', 'list', 'clock'].includes(head.type)) return 1;
  return lastModifier && head.type === 'grammatical' && head.noun.rule.isAdverbial ? 3 : 0;
}

export function getHeadlessCost(head: Head, { modifiers, displacedSubject }: Prefix): number {
  const lastModifier = modifiers.at(-1);
  if (lastModifier?.type === 'determiner' && lastModifier.determiner.rule === BELOVED) return Infinity;
  if (isYoung(lastModifier)) return 2.5;
  // "May nararamdaman akong kakaiba" needs a head after its pronoun.
  if (displacedSubject && head.type === 'relative' && head.clause.predicate.type === 'adjective') return 0.3;
  if (lastModifier?.type !== 'relative' && lastModifier?.type !== 'quantity') return 0.3;
  // In "isa sa mga problema", the number itself is the head.
  return head.type === 'relative' && head.clause.predicate.type === 'oblique' ? Infinity : 1.5;
}
