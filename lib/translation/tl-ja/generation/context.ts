import type { Span } from '../analysis/spans';
import type { Clause, NounPhrase, Oblique, Utterance } from '../analysis/tree';
import type { Pronoun } from '../grammar/pronouns';
import type { Notation } from '../grammar/table';
import type { Collocation } from '../lexicon/store';
import type { Inflectable, Phrase } from './phrase';

export type Mood = 'statement' | 'request' | 'invitation' | 'conjecture';

/** A translated clause whose ending is still open. */
export interface JapaneseClause {
  body: Phrase;
  predicate: Inflectable;
  isNegated: boolean;
  isPast: boolean;
  mood: Mood;
  /** Follows the polite ending of a main clause, in place of か. */
  finalParticle?: Notation;
}

/** A noun phrase with the particle of its role. */
export interface Constituent {
  phrase: NounPhrase;
  particle: Notation;
  prefix?: Notation;
  /** Whether it forms one expression with the predicate, so that no clause may come between them. */
  isCollocated?: boolean;
  /** Whether it opens the clause, as a subject with は would. */
  isTopic?: boolean;
}

/** A clause's predicate and roles in Japanese terms, before adverbs, modals and linked clauses are added. */
export interface Frame {
  subject?: NounPhrase;
  /** Whether a main clause marks its subject with が, as news, rather than with は. */
  isPresentational?: boolean;
  /** Replaces the は of the subject. */
  topicParticle?: Notation;
  /** Whether "I" or "you" as the subject goes without saying. */
  omitsSubject?: boolean;
  complements: readonly Constituent[];
  /** The sa and prepositional phrases that have no role yet. */
  obliques: readonly Oblique[];
  /** What stands right before the predicate, such as a complement clause. */
  preverbal?: Phrase;
  predicate: Inflectable;
  /** The Japanese verb that selects the particles of `obliques`, and the particle that its sense names. */
  governor?: { verb: string; particle: Notation | null; hasObject: boolean; isTransitive?: boolean };
  isNegated?: boolean;
  isPast?: boolean;
  mood?: Mood;
  /** Whether the subject can choose to do it. */
  isVolitional?: boolean;
  /** Whether a modal's own subject differs from the verb's: gusto kong kumain ka. */
  hasOtherActor?: boolean;
}

/** What surrounds the clause or phrase being translated. */
export interface Context {
  collocations: readonly Collocation[];
  isQuestion: boolean;
  /** Whether the sentence is long enough to be a notice or a report rather than talk. */
  isFormal: boolean;
  /** Whether the text has no final punctuation, as a heading or a form label. */
  isHeading: boolean;
  /** Whether the sentence has po. */
  isRespectful: boolean;
  level: 'main' | 'subordinate' | 'relative';
  /** The pronoun that is the subject so far, which Japanese does not repeat. */
  topic?: Pronoun;
  /** Whether the subject so far is a noun that a following niya or nila refers to. */
  hasNounTopic?: boolean;
  /** Whether the subject so far is a thing that a following ito refers to. */
  hasThingTopic?: boolean;
  /** Whether that noun is plural, so that siya is somebody else. */
  isTopicPlural?: boolean;
  /** Whether that noun's clause names a second person, to whom siya may refer instead. */
  hasRivalTopic?: boolean;
  /** Whether the sentence has shown that siya is a woman. */
  refersToWoman?: boolean;
  /** Whether the clause gives the reason for a past event. */
  explainsPast?: boolean;
  /** Whether the noun phrase says who the subject is, so that its possessor is the point: 私の母です. */
  isIdentification?: boolean;
  /** Whether the object is contrasted with that of the coordinated clause, and so takes は. */
  isContrasted?: boolean;
  /** Whether と quotes the clause as what somebody says or thinks. */
  isQuoted?: boolean;
  /** Whether a governing word makes the verb an infinitive. */
  isInfinitive?: boolean;
  /** Whether the clause names a point in time, so that its verb is not progressive. */
  isPunctual?: boolean;
  /** The clause that this one continues after at, and whose actor and mood it shares. */
  precedingFrame?: Frame;
  /** Whether at or o, rather than pero or kaya, joins it to `precedingFrame`. */
  continuesSeries?: boolean;
  /** The noun that a relative clause describes, in the role of its missing ang phrase. */
  antecedent?: NounPhrase;
  /** Passed in, because clauses contain phrases and phrases contain clauses. */
  translateClause: (clause: Clause, context: Context) => JapaneseClause;
  translateNounPhrase: (phrase: NounPhrase, context: Context) => Phrase;
  translateUtterance: (utterance: Utterance, context: Context) => Phrase;
  translateStrayWord: (span: Span) => Phrase;
}

/** Returns the context of a clause inside the current one. */
export function createInnerContext(context: Context, overrides: Partial<Context> = {}): Context {
  const clauseState = {
    isQuestion: false,
    isInfinitive: false,
    isPunctual: false,
    isQuoted: false,
    isContrasted: false,
    precedingFrame: undefined,
    antecedent: undefined,
  };
  return { ...context, ...clauseState, level: 'subordinate', ...overrides };
}

/** Whether `pronoun` stands for the subject so far. */
export function refersToTopic(pronoun: Pronoun | undefined, context: Context): boolean {
  if (!pronoun?.person) return false;
  if (pronoun === context.topic || (pronoun.person === 2 && context.topic?.person === 2)) return true;
  const agrees = pronoun.member !== undefined || !context.isTopicPlural;
  return pronoun.person === 3 && context.hasNounTopic === true && agrees;
}
