import type { NounPhrase } from '../context';
import { CLITIC_ORDER, type NounCase } from '../grammar/pronouns';
import type { Argument, Clause, ClausePlan } from '../transfer/clause-model';
import { markNounPhrase } from './marking';
import { countWords } from './text';

/** A subject of more words than this precedes the predicate, so that the reader meets the topic early. */
const MAX_POSTPOSED_SUBJECT_LENGTH = 4;

/** Returns the clitic form of a lone pronoun, or null for any other noun phrase. */
export function getClitic({ pronoun, text, listItems }: NounPhrase, nounCase: NounCase): string | null {
  if (!pronoun || listItems || text !== pronoun.ang) return null;
  const form = pronoun[nounCase].replace(/^ikaw$/, 'ka');
  return CLITIC_ORDER.includes(form) ? form : null;
}

/** Adds a core argument to `plan`: a pronoun as a clitic, and any other phrase to the body. */
export function addCoreArgument(plan: ClausePlan, { nounPhrase, isGap }: Argument, nounCase: NounCase): void {
  if (isGap) return;
  const clitic = getClitic(nounPhrase, nounCase);
  const text = markNounPhrase(nounPhrase, nounCase);
  // The pronoun of "kami ng kuya ko" is a clitic too.
  const [, pronoun = clitic, companion = ''] =
    (nounPhrase.pronoun && /^(kami|namin) (n[gi] .+)$/.exec(text)) ?? [];
  if (pronoun) plan.clitics.push(pronoun);
  plan.body.push(pronoun ? companion : text);
}

/** Whether the ang argument should open the clause, with ay. */
export function isFrontedSubject({ options, predicate }: Clause, argument: Argument): boolean {
  const { nounPhrase, isTopic, isGap } = argument;
  if (
    isGap ||
    nounPhrase.isClause ||
    options.position === 'relative' ||
    options.form === 'gerund' ||
    options.form === 'infinitive'
  )
    return false;
  if (predicate.isQuestion || predicate.mood !== 'statement' || nounPhrase.pronoun) return false;
  return isTopic && countWords(markNounPhrase(nounPhrase, null)) > MAX_POSTPOSED_SUBJECT_LENGTH;
}
