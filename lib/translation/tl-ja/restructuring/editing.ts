// What every rewrite uses to edit a clause.
import { addDependents, createPronounPhrase, getPronoun, getVerb, listArguments } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Span } from '../analysis/spans';
import type { Argument, Clause, Dependent, Modifier, NounPhrase } from '../analysis/tree';
import { PRONOUNS } from '../grammar/pronouns';
import type { LexiconSense } from '../lexicon/store';

/** Returns the restructured clause, or undefined when `clause` is not its construction. */
export type Rewrite = (clause: Clause) => Clause | undefined;

/** The span of a word that a rewrite adds. */
export const NO_SPAN: Span = {
  key: '',
  text: '',
  firstTokenIndex: -1,
  lastTokenIndex: -1,
  end: 0,
  enclitics: [],
  cost: 0,
};

export const PLAIN_NEGATOR: Dependent = { type: 'negator', negation: 'plain' };

/** The negator that wala leaves on its verb, which denies a present state rather than a habit. Compared by identity. */
export const EXISTENTIAL_NEGATOR: Dependent = { type: 'negator', negation: 'plain' };

export function createArgument(argumentCase: 'ang' | 'ng', phrase: NounPhrase): Argument {
  return { type: 'argument', case: argumentCase, phrase };
}

export function replaceDependent(clause: Clause, old: Dependent, replacement: Dependent): Clause {
  return { ...clause, dependents: clause.dependents.map((each) => (each === old ? replacement : each)) };
}

export function removeDependents(clause: Clause, ...removed: Dependent[]): Clause {
  return { ...clause, dependents: clause.dependents.filter((each) => !removed.includes(each)) };
}

export function removeModifier(phrase: NounPhrase, removed: Modifier | undefined): NounPhrase {
  return { ...phrase, modifiers: phrase.modifiers.filter((each) => each !== removed) };
}

export function replaceVerb(clause: Clause, lexeme: Lexeme): Clause {
  return { ...clause, predicate: { type: 'verb', lexeme } };
}

/** Returns `lexeme` with `sense` alone, so that no noun class selects another. */
export function withSense(lexeme: Lexeme, sense: LexiconSense): Lexeme {
  return { ...lexeme, entry: { ...lexeme.entry, senses: [sense], conditionalSenses: [] } };
}

export function withoutSubject(clause: Clause): Dependent[] {
  return clause.dependents.filter((dependent) => dependent.type !== 'argument' || dependent.case !== 'ang');
}

/** Makes `inner` the clause, with the dependents of the one that contained it. */
export function mergeClauses(outer: Clause, outerDependents: readonly Dependent[], inner: Clause): Clause {
  const isLinked = ({ type }: Dependent): boolean => type === 'coordinate';
  return {
    predicate: inner.predicate,
    dependents: [
      ...outerDependents.filter((dependent) => !isLinked(dependent)),
      ...inner.dependents,
      ...outerDependents.filter(isLinked),
    ],
    enclitics: [...outer.enclitics, ...inner.enclitics],
  };
}

/** Gives `inner` the pronoun of `actor`, when its verb is not in the actor voice and has no agent. */
export function shareActor(inner: Clause, actor: NounPhrase): Clause {
  const pronoun = getPronoun(actor) ?? PRONOUNS.get('niya')?.pronoun;
  const lacksAgent =
    (getVerb(inner)?.entry.voice ?? 'actor') !== 'actor' && listArguments(inner, 'ng').length === 0;
  return pronoun && lacksAgent
    ? addDependents(inner, createArgument('ng', createPronounPhrase(pronoun)))
    : inner;
}
