// The kinds of noun phrase that the attachment costs distinguish.
import type { SemanticClass } from '@/lib/dictionary/entry';

import { createTable, createWordSet } from '../grammar/table';
import { getHeadLexeme, getPronoun, hasClass, isAnimate, isRelational, listModifiers } from './features';
import type { NounPhrase } from './tree';

/** With no modifier, these name the one area that an official or an office belongs to: alkalde ng lungsod. */
const JURISDICTION_NOUNS = createWordSet(
  'lungsod siyudad bayan bansa lalawigan probinsiya probinsya prepektura barangay munisipyo rehiyon estado distrito',
);

/** Infinitives that are also nouns (inumin, "a drink"), with the classes of what the verb is done to. */
export const NOUN_HOMOGRAPH_PATIENTS = createTable<SemanticClass[]>({
  inumin: ['drink', 'substance'],
  lutuin: ['food', 'plant', 'animal'],
  labahin: ['clothing'],
  aralin: ['document', 'abstract', 'language'],
});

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

export function isJurisdiction(phrase: NounPhrase): boolean {
  return phrase.modifiers.length === 0 && JURISDICTION_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '');
}

/** Whether the phrase has a known referent, which the object of an actor-voice verb seldom has. */
export function isDefinite(phrase: NounPhrase): boolean {
  return (
    isProper(phrase) ||
    isJurisdiction(phrase) ||
    hasPossessor(phrase) ||
    listModifiers(phrase, 'demonstrative').length > 0
  );
}

/** Whether the phrase is a word such as Hapon, read as a person rather than as the country. */
export function isNationality(phrase: NounPhrase): boolean {
  return getHeadLexeme(phrase)?.entry.pos === 'name' && isAnimate(phrase);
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
