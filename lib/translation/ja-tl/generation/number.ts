import type { Context } from '../context';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasFocus, type Phrase } from '../tree';
import type { NounModifiers } from './noun-modifiers';

const COUNTABLE_CLASSES = ['person', 'animal', 'plant', 'thing', 'vehicle', 'place'];

/**
 * Japanese does not mark number. In a general statement a bare countable noun means the whole kind,
 * for which Tagalog uses the plural: 労働者は税金を払う is about "mga manggagawa".
 */
export function isGenericPlural(
  phrase: Phrase,
  head: Lexeme,
  modifiers: NounModifiers,
  context: Context,
): boolean {
  const { quantifiers, demonstratives, possessor } = modifiers;
  const isBare =
    quantifiers.length === 0 && demonstratives.length === 0 && !possessor && !head.tl.includes('mga ');
  const isCountable =
    head.kind === 'noun' && COUNTABLE_CLASSES.includes(head.semanticClass ?? '') && !head.template;
  const isSpecific = (['definite', 'relational', 'mass', 'title', 'owned'] as const).some((flag) =>
    hasFlag(head, flag),
  );
  if (!isBare || !isCountable || isSpecific || phrase.predicate || !context.isGeneral) return false;
  const isExemplified = hasFocus(phrase, 'など') || phrase.marker?.particle === 'や';
  const isAnimate = head.semanticClass === 'person' || head.semanticClass === 'animal';
  return (
    isAnimate ||
    isExemplified ||
    (head.semanticClass !== 'place' && !modifiers.isDefinite) ||
    modifiers.relatives.length > 0
  );
}
