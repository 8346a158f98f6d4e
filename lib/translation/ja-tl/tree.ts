import type { Token } from '@/lib/japanese/tokenization/types';

import type { Link } from './grammar/links';
import type { FocusParticle, Marker } from './grammar/markers';
import type { Modal } from './grammar/modals';
import type { Lexeme } from './lexicon';

export interface SourceToken extends Token {
  /** The standard spelling that the grammar tables use: ない for ません's ん, ては for ちゃ. */
  key: string;
  /** The content of a quotation, or of the parentheses after the word. */
  quotation?: SourceToken[];
  annotation?: SourceToken[];
  /** Set on the verb of an honorific construction: お送りする is humble, and お読みになる honorific. */
  politeness?: 'humble' | 'honorific';
}

export type Category =
  'noun' | 'verb' | 'adjective' | 'adverb' | 'determiner' | 'conjunction' | 'interjection';

/** One or more tokens that translate as a unit. */
export interface Word {
  category: Category;
  surface: string;
  /** The dictionary form. */
  lemma: string;
  /** The token that carries the word's part of speech and inflection. */
  lastToken: SourceToken;
  tokenCount: number;
  /** Never empty: an unknown word has its romaji. */
  lexemes: [Lexeme, ...Lexeme[]];
  isUnknown: boolean;
  /** Whether the translation comes from the word's parts or its reading, and so may be wrong. */
  isGuessed?: boolean;
  /** Whether the word is a potential form (読める) whose lexemes translate the plain verb. */
  isPotential: boolean;
  quotation?: Sentence[];
}

export type Mood = 'statement' | 'request' | 'command' | 'hortative';

/** The main verb, or an auxiliary above it. Each has its own negation: 行かないかもしれない. */
export interface PredicateLayer {
  modal: Modal | null;
  isNegative: boolean;
  isPast: boolean;
  isProgressive: boolean;
}

export interface Predicate {
  /** From the main verb outwards. */
  layers: [PredicateLayer, ...PredicateLayer[]];
  mood: Mood;
  isQuestion: boolean;
  isPolite: boolean;
  /** Whether the predicate ends with the の of 行かないんですか, which asks about or gives a reason. */
  isExplanatory?: boolean;
  /** Whether the predicate ends with よ, which tells the listener something new. */
  isAssertive?: boolean;
  /** Whether the passive is that of てある, whose に phrase is never the agent: 先生には伝えてある. */
  isAgentless?: boolean;
  /** Whether the predicate has たり, and so is an item of a list of actions. */
  isListed?: boolean;
  /** Whether the negation precedes たり, and so belongs to this item alone: 眠れなかったりする. */
  isNegatedItem?: boolean;
  /** Grammatical features that do not nest. */
  features: PredicateFeature[];
  /** Words that introduce the clause: "sa tingin ko,". */
  opener?: string;
  /** Tagalog clitics that the endings add: raw, na. */
  clitics: string[];
}

export type PredicateFeature =
  | 'passive'
  | 'causative'
  | 'potential'
  | 'experiential'
  | 'recent'
  | 'excessive'
  | 'unintended'
  | 'favourOffered'
  | 'favourGiven'
  | 'favourReceived'
  | 'humble'
  | 'honorific'
  // がる: the feeling is someone else's.
  | 'thirdPerson'
  | 'appositive'
  // ことになる: someone else has decided it.
  | 'arranged'
  // たままだ: the result of the action still holds.
  | 'unchanged'
  // An infinitive that shares the auxiliary and the subject of the clause before it.
  | 'governed'
  | 'conjecture'
  // ね: the listener knows it too.
  | 'shared'
  | 'confirmation';

/** A bunsetsu (content words and their function words) and the phrases that depend on it. */
export interface Phrase {
  category: Category;
  words: [Word, ...Word[]];
  /** The sentences in parentheses after the phrase. */
  annotation: Sentence[];
  predicate: Predicate | null;
  /** How a predicate joins the clause that follows; null when it is final or relative. */
  link: Link | null;
  marker: Marker | null;
  focusParticles: FocusParticle[];
  isTopic: boolean;
  /** Whether the phrase modifies a noun. */
  isAdnominal: boolean;
  hasComma: boolean;
  /** Whether a function word was not understood, or no head fitted the phrase. */
  isIrregular: boolean;
  dependents: Phrase[];
}

export interface Sentence {
  /** One tree; none when the sentence has no content word. */
  root: Phrase | null;
  /** In source order. */
  phrases: Phrase[];
  punctuation: string;
}

export function getHeadWord(phrase: Phrase): Word {
  return phrase.words[phrase.words.length - 1] ?? phrase.words[0];
}

export function getHeadLexeme(phrase: Phrase): Lexeme {
  return getHeadWord(phrase).lexemes[0];
}

export function findSuffix({ lexemes }: Word): Lexeme | undefined {
  return lexemes.find(({ kind }) => kind === 'suffix');
}

/** Returns the clause that の or こと turns into a noun, if `phrase` is one of them. */
export function findNominalizedClause(phrase: Phrase): Phrase | undefined {
  if (phrase.words.length > 1 || !['の', 'こと'].includes(phrase.words[0].lastToken.key)) return undefined;
  return phrase.dependents.filter((dependent) => dependent.predicate && dependent.isAdnominal).pop();
}

/** In 私のものです and 祭りのためのものです, もの adds nothing to the phrase before it. */
export function findPredicativeModifier(phrase: Phrase): Phrase | undefined {
  const modifiers = phrase.dependents.filter((dependent) => dependent.isAdnominal);
  const [modifier] = modifiers;
  const isDummy = phrase.words.length === 1 && getHeadWord(phrase).lastToken.key === 'もの';
  return isDummy && modifiers.length === 1 && modifier?.marker && !modifier.predicate ? modifier : undefined;
}

/** Whether `phrase` is a quoted statement or an indirect question. */
export function isComplement({ link }: Phrase): boolean {
  return link?.type === 'quotation' || link?.type === 'question';
}

/** Whether `phrase` is an "if" or a "when" clause. */
export function isCondition({ link }: Phrase): boolean {
  return link?.type === 'adverbial' && /^(kapag|kung) /.test(link.template);
}

/** Whether `phrase` asks or tells the listener something. */
export function isAddressed({ predicate }: Phrase): boolean {
  return predicate !== null && (predicate.isQuestion || isOrderMood(predicate.mood));
}

/** Returns `phrase` and every phrase below it. */
export function listTreePhrases(phrase: Phrase): Phrase[] {
  return [...phrase.dependents.flatMap(listTreePhrases), phrase];
}

export function getOuterLayer(predicate: Predicate): PredicateLayer {
  return predicate.layers[predicate.layers.length - 1] ?? predicate.layers[0];
}

/** Returns the case particle of `phrase`, or an empty string. */
export function getParticle(phrase: Phrase): string {
  return phrase.marker?.particle ?? '';
}

export function isTemporal(phrase: Phrase): boolean {
  const head = getHeadWord(phrase);
  const suffix = phrase.words.length > 1 ? findSuffix(head) : undefined;
  if (suffix?.semanticClass) return suffix.semanticClass === 'time';
  return phrase.words.some((word) => ['time', 'date', 'duration'].includes(word.lexemes[0].kind));
}

/** Whether `phrase` has one of `particles`; the empty string stands for no case particle. */
export function hasParticle(phrase: Phrase, ...particles: string[]): boolean {
  return particles.includes(getParticle(phrase));
}

/** Whether a dependent of `phrase` has one of `particles`. */
export function hasArgument(phrase: Phrase, ...particles: string[]): boolean {
  return phrase.dependents.some((dependent) => !dependent.predicate && hasParticle(dependent, ...particles));
}

export function hasFocus(phrase: Phrase, key: string): boolean {
  return phrase.focusParticles.some((focus) => focus.key === key);
}

/** Whether `phrase` is a topic that may be the subject or the object. */
export function isPlainTopic(phrase: Phrase): boolean {
  return phrase.isTopic && !phrase.marker && !phrase.predicate && !isTemporal(phrase);
}

export function hasFeature({ features }: Predicate, ...candidates: PredicateFeature[]): boolean {
  return candidates.some((feature) => features.includes(feature));
}

export function hasModal({ layers }: Predicate, ...modals: Modal[]): boolean {
  return layers.some(({ modal }) => modal !== null && modals.includes(modal));
}

export function replaceDependent(phrase: Phrase, dependent: Phrase, replacement: Phrase): Phrase {
  return {
    ...phrase,
    dependents: phrase.dependents.map((each) => (each === dependent ? replacement : each)),
  };
}

export function hasNegation({ layers }: Predicate): boolean {
  return layers.some(({ isNegative }) => isNegative);
}

export function hasPastTense({ layers }: Predicate): boolean {
  return layers.some(({ isPast }) => isPast);
}

export function isOrderMood(mood: Mood): boolean {
  return mood === 'request' || mood === 'command';
}

/** Whether `phrase` is a て or たり clause, which takes the tense and the mood of the clause that follows. */
export function isSequenced({ link }: Phrase): boolean {
  return link?.aspect === 'inherited';
}

export function joinSurfaces(parts: { surface: string }[]): string {
  return parts.map(({ surface }) => surface).join('');
}

export function joinKeys(tokens: SourceToken[]): string {
  return tokens.map(({ key }) => key).join('');
}

/** Returns the nouns of the clause itself with their modifiers, without those of its subordinate clauses. */
export function listNouns({ dependents }: Phrase): Phrase[] {
  return dependents.filter(({ predicate }) => !predicate).flatMap(listTreePhrases);
}

/** Whether a noun of the clause matches `pattern`. */
export function hasNoun(phrase: Phrase, pattern: RegExp): boolean {
  return listNouns(phrase).some(({ words }) => pattern.test(joinSurfaces(words)));
}
