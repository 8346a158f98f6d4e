import type { ClauseOptions, Context, NounPhrase } from '../context';
import { LINKS } from '../grammar/links';
import type { Marker } from '../grammar/markers';
import type { Lexeme } from '../lexicon';
import { getHeadLexeme, hasFocus, isSequenced, type Mood, type Phrase, type Predicate } from '../tree';

export interface Argument {
  /** `SUBJECT`, `OBJECT`, or the particle of `marker`. */
  role: string;
  marker: Marker | null;
  nounPhrase: NounPhrase;
  isTopic: boolean;
  /** Whether the argument stands outside the clause, as the antecedent of a relative clause does. */
  isGap?: boolean;
  /** Whether the source omits the argument. */
  isImplied?: boolean;
  /** Whether the clause before this one has just named the argument. */
  isElided?: boolean;
}

/** A Japanese clause with its sense selected, its roles resolved and its noun phrases translated. */
export interface Clause {
  phrase: Phrase;
  predicate: Predicate;
  lexemes: [Lexeme, ...Lexeme[]];
  arguments: Argument[];
  adverbs: Phrase[];
  /** Clauses that a conjunction joins to this one. */
  subordinates: Phrase[];
  /** An infinitive that completes the predicate: the "lumangoy" of "gusto kong lumangoy". */
  infinitive: string;
  /** Whether the translation of the predicate includes its subject, as umulan does. */
  includesSubject: boolean;
  context: Context;
  options: ClauseOptions;
}

/** A word at the start of a clause. The first one that is not an `opener` takes the clitics. */
export interface Head {
  text: string;
  attachment: 'opener' | 'host' | 'linked';
}

/** A Tagalog clause before its clitics are placed. */
export interface ClausePlan {
  heads: Head[];
  clitics: string[];
  /** The words of a verb's translation that follow its clitics: "ng buwis" of "magbayad ng buwis". */
  tail?: string;
  /** The marked phrases that follow the predicate, in order. */
  body: string[];
  /** The marked subject, when it precedes the predicate with ay. */
  frontedSubject?: string;
}

export function findArgument(clause: Pick<Clause, 'arguments'>, role: string): Argument | undefined {
  return clause.arguments.find((argument) => argument.role === role);
}

/** Returns the て clause that opens `clause`, if one does. */
export function findFirstSequenced({ subordinates }: Clause): Phrase | undefined {
  return subordinates.find(isSequenced);
}

/** Whether the clause tells what goes on in its topic: 日本では靴を脱ぐ. */
export function describesPlace(clause: Clause): boolean {
  const [{ isPast, isProgressive, isNegative }, governor] = clause.predicate.layers;
  const hasPlaceTopic = clause.arguments.some(({ role, isTopic }) => role === 'で' && isTopic);
  return hasPlaceTopic && (isProgressive || !(isPast || isNegative || governor));
}

/** Whether the clause is the second half of "the more, the more". */
export function isProportional({ subordinates }: Clause): boolean {
  return subordinates.some(({ link }) => link === LINKS.proportion);
}

/** Whether the clause holds only under its condition: 痛いときだけ飲む. */
export function hasExclusiveCondition({ subordinates }: Clause): boolean {
  return subordinates.some(({ link }) => link?.isExclusive);
}

export function isComparative({ arguments: clauseArguments, phrase, subordinates }: Clause): boolean {
  const isChoice = (dependent: Phrase): boolean =>
    hasFocus(dependent, 'ほう') || getHeadLexeme(dependent).tl === 'alin';
  const hasStandard =
    clauseArguments.some(({ role }) => role === 'より') ||
    subordinates.some(({ link }) => link?.isComparison);
  return hasStandard || phrase.link === LINKS.proportion || phrase.dependents.some(isChoice);
}

/** Returns the predicate's own mood, or the one that a て clause inherits. */
export function resolveMood({ mood }: Predicate, options: ClauseOptions): Mood {
  return mood === 'statement' ? (options.mood ?? 'statement') : mood;
}

/** Returns the mood of `clause`. Only a verb has one. */
export function getMood({ predicate, options, lexemes, phrase }: Clause): Mood {
  return lexemes[0].verb || phrase.category === 'verb' ? resolveMood(predicate, options) : 'statement';
}

/** Returns `clause` with `argument` standing outside it. */
export function markAsGap(clause: Clause, argument: Argument | undefined): Clause {
  return {
    ...clause,
    arguments: clause.arguments.map((each) => (each === argument ? { ...each, isGap: true } : each)),
  };
}
