// Questions about a clause that restructuring and generation both ask.
import { getPronoun, getSubject, getVerb, listArguments, listDependents } from './analysis/features';
import type { Lexeme } from './analysis/lexemes';
import type { Clause, Dependent, LinkedClause, NounPhrase } from './analysis/tree';
import { WHEN, type Conjunction } from './grammar/conjunctions';
import { HOPE, type Modal } from './grammar/modals';
import { WHAT } from './grammar/nouns';
import { NOONG, SA, type Preposition } from './grammar/prepositions';
import type { Pronoun } from './grammar/pronouns';
import { isPotentive } from './lexicon/senses';

/** Returns the huwag of `clause`. */
export function findProhibition(clause: Clause): Dependent | undefined {
  return listDependents(clause, 'negator').find(({ negation }) => negation === 'prohibitive');
}

export function isProhibited(clause: Clause): boolean {
  return findProhibition(clause) !== undefined;
}

/** Whether ay puts the ang phrase before the predicate. */
export function hasFrontedSubject(clause: Clause): boolean {
  return listArguments(clause, 'ang')[0]?.isTopic === true;
}

export function hasPreposition(clause: Clause, preposition: Preposition): boolean {
  return listDependents(clause, 'oblique').some((oblique) => oblique.preposition === preposition);
}

export function hasDependent(clause: Clause, type: Dependent['type']): boolean {
  return clause.dependents.some((dependent) => dependent.type === type);
}

export function findSubordinate(clause: Clause, conjunction: Conjunction): LinkedClause | undefined {
  return listDependents(clause, 'subordinate').find((subordinate) => subordinate.conjunction === conjunction);
}

/** Returns the case that marks the actor of `verb`. */
export function getActorCase(verb: Lexeme | undefined): 'ang' | 'ng' {
  return verb?.entry.voice === 'actor' ? 'ang' : 'ng';
}

/** Whether `verb` has a ma- or maka- affix, which means "can" or "happens to". */
export function isNonVolitional(verb: Lexeme): boolean {
  return isPotentive(verb.entry) || verb.steps.includes('ability');
}

export function isWhat({ head }: NounPhrase): boolean {
  return head.type === 'grammatical' && head.noun.rule === WHAT;
}

/** Whether sana opens the clause. */
export function isHope(clause: Clause): boolean {
  return listDependents(clause, 'modal').some(({ modal }) => modal.rule === HOPE);
}

/** Whether a word such as kahapon or dati places the clause in the past. */
export function hasPastAdverbial(clause: Clause): boolean {
  return clause.dependents.some((dependent) => {
    if (dependent.type === 'adverb') return dependent.adverb.rule.isPast;
    if (dependent.type === 'manner')
      return /^(昔|かつて|当時|その時|以前)/.test(dependent.lexeme.entry.senses[0].ja);
    if (dependent.type === 'subordinate') return dependent.conjunction === WHEN;
    if (dependent.type !== 'oblique') return false;
    const { preposition, phrase } = dependent;
    return (
      preposition === NOONG ||
      (preposition === SA && phrase.head.type === 'grammatical' && phrase.head.noun.rule.isPast)
    );
  });
}

export function hasLongDuration(clause: Clause): boolean {
  // A pronoun separates the two words in "matagal ko nang".
  const isSeparated =
    clause.enclitics.includes('na') &&
    listDependents(clause, 'manner').some(({ lexeme }) => lexeme.entry.tl === 'matagal');
  return (
    isSeparated ||
    listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key.startsWith('matagal na'))
  );
}

/** Whether `rule` is the predicate of `clause` or one of its modals. */
export function hasModal({ predicate, dependents }: Clause, rule: Modal): boolean {
  return [predicate, ...dependents].some((each) => each.type === 'modal' && each.modal.rule === rule);
}

/** Returns the Japanese of the first sense of the clause's verb or adjective, or '' for another predicate. */
export function getPredicateWord({ predicate }: Clause): string {
  return 'lexeme' in predicate ? predicate.lexeme.entry.senses[0].ja : '';
}

/** Returns the pronoun that is the actor of the clause's verb, or the subject of another predicate. */
export function getActorPronoun(clause: Clause): Pronoun | undefined {
  const verb = getVerb(clause);
  return listArguments(clause, verb ? getActorCase(verb) : 'ang')
    .map(({ phrase }) => getPronoun(phrase))
    .find((pronoun) => pronoun?.person);
}

/** Whether the adjective has nakaka-, and so says how something makes people feel. */
export function causesFeeling({ entry }: Lexeme): boolean {
  return entry.tl.startsWith('nakaka');
}

/** naka- with na says that something is over by now, where the plain completed aspect announces it. */
export function isOverByNow(clause: Clause): boolean {
  return clause.enclitics.includes('na') && (getVerb(clause)?.span.key.startsWith('naka') ?? false);
}

export function isImminent(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key.startsWith('malapit'));
}

/** Whether the predicate is an intensive adjective, which marks its subject with ng: Napakalamig ng tubig. */
export function hasNgSubject(clause: Clause): boolean {
  if (clause.predicate.type !== 'adjective' || listArguments(clause, 'ng').length === 0) return false;
  const { steps, span } = clause.predicate.lexeme;
  return steps.includes('intensive') && !span.isRepeated && !getSubject(clause);
}

/** Whether the adjective is the bare root after ang: Ang ganda ng bahay! */
export function isExclamation(clause: Clause): boolean {
  const { predicate } = clause;
  return hasNgSubject(clause) && 'lexeme' in predicate && !predicate.lexeme.span.key.startsWith('napaka');
}

export function asksClockTime({ head }: NounPhrase): boolean {
  return head.type === 'grammatical' && head.noun.span.key === 'anong oras';
}
