import { getHeadLexeme, type Phrase } from '../tree';

/** A possible dependency. */
export interface Attachment {
  dependent: Phrase;
  head: Phrase;
  /** The phrase before `dependent`. */
  previous: Phrase | undefined;
  /** The phrase after `dependent`. */
  next: Phrase;
  /** The phrase that `head` depends on. */
  following: Phrase | undefined;
  /** The phrases between the two that already depend on `head`. */
  siblings: Phrase[];
  isAdjacent: boolean;
  isRoot: boolean;
}

/** The cost of a dependency that the grammar does not allow. Each skipped candidate head costs 1. */
export const UNGRAMMATICAL_COST = 100;

export type Penalty = [cost: number, applies: (attachment: Attachment) => boolean];

export const isNoun = (phrase: Phrase): boolean => phrase.category === 'noun';
export const isGenitive = (phrase: Phrase | undefined): boolean =>
  phrase !== undefined && phrase.isAdnominal && !phrase.predicate;

export function isSpecific(phrase: Phrase): boolean {
  const { kind, semanticClass } = getHeadLexeme(phrase);
  return (kind !== 'noun' && kind !== 'suffix') || semanticClass === 'language';
}

export function isQuantityPhrase(phrase: Phrase): boolean {
  return getHeadLexeme(phrase).kind === 'quantity';
}

export const isRelative = (phrase: Phrase): boolean => phrase.predicate !== null && phrase.isAdnominal;

export const isAttributiveAdjective = (phrase: Phrase): boolean =>
  isRelative(phrase) && phrase.category === 'adjective';
/** Adjectives whose subject takes の inside a relative clause: 私の好きな本. */
export const GENITIVE_SUBJECT_ADJECTIVES =
  /^(好き|嫌い|大好き|得意|苦手|必要|多い|少ない|ない|いい|良い|悪い|欲しい|上手)$/;
