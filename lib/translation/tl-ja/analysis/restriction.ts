// lang stands in the second position of its clause, and restricts the phrase that opens the clause.
import type { Parse } from './chart';
import type { Opening } from './clause-opening';
import { getSubject, hasClass, isQuestionPhrase, listDependents } from './features';
import { hasNegator } from './negation';
import type { Clause, NounPhrase } from './tree';

/** With na or pa, lang means "instead" or "only just". */
export function isRestrictive({ enclitics }: Pick<Clause, 'enclitics'>): boolean {
  return enclitics.includes('lang') && !enclitics.includes('na') && !enclitics.includes('pa');
}

function restrict(phrase: NounPhrase): NounPhrase {
  return { ...phrase, enclitics: ['lang'] };
}

function removeLang(enclitics: readonly string[]): string[] {
  return enclitics.filter((enclitic) => enclitic !== 'lang');
}

/** Gives lang to a fronted phrase: sa iyo ko lang ito sasabihin. After a time, lang is "only just". */
export function restrictFrontedPhrase(parse: Parse<Opening>): Parse<Opening> {
  const [first, ...rest] = parse.node.dependents;
  if (first?.type !== 'oblique' || first.isSetOff || !isRestrictive(parse)) return parse;
  if (hasClass(first.phrase, 'time') || isQuestionPhrase(first.phrase)) return parse;
  // "Dito ka lang maghintay" only softens its request.
  if (first.phrase.head.type === 'pronoun' && first.phrase.head.pronoun.isPlace) return parse;
  const dependents = [{ ...first, phrase: restrict(first.phrase) }, ...rest];
  return { ...parse, node: { ...parse.node, dependents }, enclitics: removeLang(parse.enclitics) };
}

/** Gives lang to the focus of a negated cleft, which denies only that it is alone: hindi lang ikaw ang pagod. */
export function restrictNegatedFocus(clause: Clause): Clause {
  const { predicate, enclitics } = clause;
  if (predicate.type !== 'nominal' || !isRestrictive({ enclitics }) || !hasNegator(clause, 'plain'))
    return clause;
  const subject = getSubject(clause);
  if (!subject || listDependents(clause, 'coordinate').length > 0) return clause;
  const [focus, description] =
    predicate.phrase.head.type === 'relative' ? [subject, predicate.phrase] : [predicate.phrase, subject];
  if (description.head.type !== 'relative') return clause;
  return {
    predicate: { ...predicate, phrase: restrict(focus) },
    dependents: clause.dependents.map((each) =>
      each.type === 'argument' && each.case === 'ang' ? { ...each, phrase: description } : each,
    ),
    enclitics: removeLang(enclitics),
  };
}
