// The clause tree: what analysis produces and generation consumes.
import type { Adverb } from '../grammar/adverbs';
import type { Conjunction } from '../grammar/conjunctions';
import type { Modal, Negation } from '../grammar/modals';
import type { Determiner, Existential, GrammaticalNoun } from '../grammar/nouns';
import type { Approximator, Unit } from '../grammar/numbers';
import type { Preposition } from '../grammar/prepositions';
import type { Pronoun } from '../grammar/pronouns';
import type { Notation } from '../grammar/table';
import type { Lexeme } from './lexemes';
import type { Span } from './spans';

/** A rule of a grammar table, with the words that it matched. */
export interface Match<Rule> {
  rule: Rule;
  span: Span;
}

export interface Quantity {
  /** In digits; null for ilan. */
  digits: string | null;
  isQuestion?: boolean;
  isOrdinal?: boolean;
  isWrittenInDigits?: boolean;
  approximator?: Approximator;
}

export interface CalendarDate {
  era?: Notation;
  year?: string;
  isDecade?: boolean;
  month?: number;
  day?: number;
  /** The end of a range that starts on `day`. */
  lastDay?: number;
  weekday?: Notation;
  /** A weekday in some weeks of the month: una at ikatlong Lunes. */
  monthlyWeekday?: { weeks: readonly number[]; weekday: Notation };
}

export interface ClockTime {
  hour: number;
  minute: number;
  period?: Notation;
  /** How long before the hour: menos diyes. */
  minutesBefore?: number;
  /** Follows an inexact time: 過ぎ for pasado alas-tres. */
  qualifier?: Notation;
}

export type Head =
  | { type: 'word'; lexeme: Lexeme }
  | { type: 'pronoun'; pronoun: Pronoun }
  | { type: 'grammatical'; noun: Match<GrammaticalNoun> }
  | {
      type: 'name';
      text: string;
      parts?: Lexeme[];
      isPersonal: boolean;
      title?: Notation;
      isFemale?: boolean;
    }
  | { type: 'amount'; quantity: Quantity; unit?: Unit; perUnit?: Unit }
  | { type: 'date'; date: CalendarDate }
  | { type: 'clock'; time: ClockTime }
  /** A relative clause with no noun: ang binili ko. */
  | { type: 'relative'; clause: Clause }
  /** A clause as the predicate of its topic. */
  | { type: 'statement'; clause: Clause }
  /** kung and a question. */
  | { type: 'question'; clause: Clause }
  | { type: 'quotation'; utterance: Utterance }
  | { type: 'list'; items: NounPhrase[]; conjunction: Notation };

export interface Oblique {
  type: 'oblique';
  preposition: Preposition;
  phrase: NounPhrase;
  /** How long before or after `phrase`. */
  offset?: NounPhrase;
  /** Whether `offset` is a period (sa loob ng) rather than the distance to a point in time. */
  isWithinOffset?: boolean;
  /** Whether nang marks it, so that it says by how much. */
  isMeasure?: boolean;
  /** Whether it precedes the clause with a comma or ay. */
  isSetOff?: boolean;
}

export interface Aside {
  type: 'aside';
  utterance: Utterance;
}

export type Modifier =
  | { type: 'possessor'; phrase: NounPhrase }
  /** A noun that describes the head (kutsarang pilak), or forms one word with it (health insurance). */
  | { type: 'attribute' | 'compound' | 'label'; phrase: NounPhrase }
  /** A second description between commas: si Ana, ang guro namin. */
  | { type: 'apposition'; phrase: NounPhrase }
  | { type: 'relative'; clause: Clause; followsHead?: boolean }
  | { type: 'determiner'; determiner: Match<Determiner> }
  | { type: 'demonstrative'; pronoun: Pronoun }
  | { type: 'quantity'; quantity: Quantity }
  | { type: 'etcetera' }
  | Oblique
  | Aside;

export interface NounPhrase {
  head: Head;
  modifiers: readonly Modifier[];
  isPlural?: boolean;
  /** The clause's subject pronoun, when its second position falls inside the phrase: mabait siyang tao. */
  displacedSubject?: NounPhrase;
  /** Whether it answers or asks "who" or "what", so that it takes が and is never omitted. */
  isFocused?: boolean;
  /** Whether it is the relative clause of a cleft, which ends in の rather than in a noun. */
  isCleft?: boolean;
  /** rin and lang, which focus this phrase rather than the clause. */
  enclitics?: readonly string[];
}

export interface Argument {
  type: 'argument';
  case: 'ang' | 'ng' | 'bare';
  phrase: NounPhrase;
  /** Whether it precedes the predicate with ay. */
  isTopic?: boolean;
  /** Whether it belongs to a modal: the ko of gusto kong. */
  isExperiencer?: boolean;
}

export interface LinkedClause {
  type: 'subordinate' | 'coordinate';
  conjunction: Conjunction;
  /** Whether it precedes the predicate of the clause that it modifies. */
  isFronted?: boolean;
  /** Whether a comma precedes a coordinator. */
  followsComma?: boolean;
  /** How long before or after `clause`. */
  offset?: NounPhrase;
  /** Whether `offset` is a period (sa loob ng) rather than the distance to a point in time. */
  isWithinOffset?: boolean;
  clause: Clause;
}

export type Dependent =
  | Argument
  | Oblique
  | Aside
  | LinkedClause
  | { type: 'adverb'; adverb: Match<Adverb> }
  /** A dictionary adverb, or an adjective used as one. */
  | { type: 'manner'; lexeme: Lexeme; degree?: Match<Adverb> }
  | { type: 'negator'; negation: Negation }
  | { type: 'modal'; modal: Match<Modal> }
  | { type: 'request' }
  | { type: 'complement'; clause: Clause }
  | { type: 'quotation'; utterance: Utterance };

export type Predicate =
  | { type: 'verb' | 'adjective'; lexeme: Lexeme }
  | { type: 'nominal'; phrase: NounPhrase; isDefinite?: boolean }
  | { type: 'existential'; existential: Existential; phrase?: NounPhrase }
  | { type: 'modal'; modal: Match<Modal> }
  | Oblique;

export interface Clause {
  predicate: Predicate;
  /** In the order of the sentence. */
  dependents: readonly Dependent[];
  enclitics: readonly string[];
}

export type Chunk =
  | { type: 'clause'; clause: Clause }
  | { type: 'phrase'; phrase: NounPhrase }
  | { type: 'adjunct'; dependent: Dependent }
  | { type: 'opener' | 'tag' | 'address'; words: Match<Notation> }
  | { type: 'interjection'; lexeme: Lexeme }
  | { type: 'punctuation'; text: string }
  /** A word that fits no phrase. */
  | { type: 'stray'; span: Span };

/** A sentence, or the inside of brackets or quotation marks, as a sequence of independent chunks. */
export interface Utterance {
  chunks: readonly Chunk[];
  /** Whether two of its chunks have no grammatical relation. */
  isFragmented: boolean;
}
