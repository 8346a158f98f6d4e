import type { Pronoun } from './grammar/pronouns';
import type { Aspect, Lexeme, Lexicon } from './lexicon';
import type { Mood, Phrase, Sentence } from './tree';

/** A translated noun phrase that has no case marker yet. */
export interface NounPhrase {
  text: string;
  head: Lexeme;
  pronoun?: Pronoun;
  isPersonalName: boolean;
  isDefinite: boolean;
  /** Whether it is or holds a question word. */
  isQuestion: boolean;
  /** Whether `text` is a clause that brings its own linker or conjunction and takes no marker. */
  isClause?: boolean;
  /** The earlier items of a list, each with the conjunction that follows it. */
  listItems?: { nounPhrase: NounPhrase; conjunction: string }[];
}

/** What a governing clause or noun requires of a clause. */
export interface ClauseOptions {
  position: 'main' | 'subordinate' | 'relative';
  /** The form of a verb that has no tense of its own. */
  form?: Aspect | 'gerund';
  mood?: Mood;
  /** The noun that a relative clause describes. */
  antecedent?: Lexeme;
  /** The source of `antecedent`, which may select the sense of the verb. */
  antecedentPhrase?: Phrase;
  /** What an omitted subject refers to; null to leave it out. Inferred from the mood when absent. */
  impliedSubject?: NounPhrase | null;
  /** Who has the wish of a quoted てほしい. */
  wisher?: NounPhrase;
  /** Whether the clause follows kung and so takes no ba. */
  isEmbeddedQuestion?: boolean;
  /** A conjunction that opens the clause and takes its clitics. */
  host?: string;
  /** Whether the clause carries the sentence's po. */
  takesPo?: boolean;
}

export interface Context {
  /** The rows for `listCollocationKeys`. */
  collocations: Lexicon;
  /** Whether the sentence reads as a notice or a report, whose omitted subject is not the speaker. */
  isImpersonal: boolean;
  /** Whether the sentence may be a notice, so that only a verb of personal activity implies the speaker. */
  isOfficial: boolean;
  /** Whether the sentence states something in general, as opposed to reporting an event or giving an order. */
  isGeneral: boolean;
  /** Whether someone other than the speaker and the listener acts in the sentence. */
  hasThirdPerson: boolean;
  /** Whether the sentence asks or tells the listener something, or is about the listener. */
  isAddressed: boolean;
  /** Whether the sentence instructs, advises or reassures the listener, as opposed to asking a favour. */
  isInstruction: boolean;
  /** The pronoun for the listener: kayo when the sentence is honorific, humble or a polite request. */
  listener: 'ikaw' | 'kayo';
  /** Whose relatives 息子 and 妻 are: the speaker's, or those of the 彼 that the sentence is about. */
  kinOwner: 'ako' | 'siya';
  /** Whether the sentence mentions illness, the body or treatment. */
  isMedical: boolean;
  /** Whether the sentence reads as what an examination shows, so that a body part need not be the speaker's. */
  isFinding: boolean;
  /** Whether the enclosing independent clause may describe the listener, so that "I" and "my" are not supplied. */
  mayDescribeListener: boolean;
  /** Whether the enclosing clause is in the past. */
  isPast: boolean;
  /** Whether the enclosing clause is negated. */
  isNegative: boolean;
  /** Whether the enclosing clause names the owner of the noun, who is then the subject of its relative clause. */
  namesOwner?: boolean;
  /** Noun phrases hold clauses and quotations, and these functions let them without an import cycle. */
  generateClause(phrase: Phrase, context: Context, options: ClauseOptions): string;
  generateSentences(sentences: Sentence[], collocations: Lexicon): string;
}
