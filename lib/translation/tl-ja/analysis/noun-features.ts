// The kinds of noun phrase that the attachment costs distinguish.
import { getHeadLexeme, getPronoun, hasClass, isRelational, listModifiers } from './features';
import type { NounPhrase } from './tree';

/** Whether the phrase names an action or an idea, which takes complements as a verb does. */
export function isAbstract(phrase: NounPhrase): boolean {
  return hasClass(phrase, 'abstract', 'event', 'illness', 'document', 'money');
}

/** Whether the phrase identifies its referent by itself, and so seldom takes a modifier. */
export function isProper(phrase: NounPhrase): boolean {
  const { type } = phrase.head;
  return type === 'name' || type === 'pronoun' || getHeadLexeme(phrase)?.entry.pos === 'name';
}

export function isPersonalName({ head }: NounPhrase): boolean {
  return head.type === 'name' && head.isPersonal;
}

export function hasPossessor(phrase: NounPhrase): boolean {
  return listModifiers(phrase, 'possessor').length > 0;
}

/** Whether the phrase is a shop, an office or another place that can also act. */
export function isEstablishment(phrase: NounPhrase): boolean {
  return hasClass(phrase, 'place', 'organization') && !isRelational(phrase);
}

/** Returns the noun that ends `phrase`: tubig in "pag-inom ng tubig". */
export function findLastNoun(phrase: NounPhrase): NounPhrase {
  if (phrase.head.type === 'list' && phrase.modifiers.length === 0)
    return findLastNoun(phrase.head.items.at(-1) ?? phrase);
  const last = phrase.modifiers.at(-1);
  const isNested = (last?.type === 'possessor' || last?.type === 'oblique') && !getPronoun(last.phrase);
  return isNested ? findLastNoun(last.phrase) : phrase;
}
