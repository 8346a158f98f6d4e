import type { NounPhrase } from '../context';
import { hasFlag, type Lexeme, type LexemeFlag } from '../lexicon';
import {
  findArgument,
  getMood,
  hasExclusiveCondition,
  isComparative,
  type Clause,
  type Head,
} from '../transfer/clause-model';
import { SUBJECT } from '../transfer/role-map';
import { getHeadWord, hasFeature, isSequenced } from '../tree';
import { selectAspect } from './aspect';
import { createNegator, listAuxiliaryHeads } from './auxiliaries';
import { markNounPhrase } from './marking';
import { joinWords, splitPredicate } from './text';
import { getGerund, getRequestForm, inflectLexeme } from './verb-forms';

function getVerbForm(clause: Clause, verb: Lexeme): string {
  const { predicate, options } = clause;
  const [layer] = predicate.layers;
  if (options.form === 'gerund' && predicate.layers.length === 1) return getGerund(verb).replace(/ .*/, '');
  if (verb.tl === 'gusto' && isComparative(clause)) return 'mas gusto';
  const aspect = selectAspect(clause, layer, 0);
  // "Hindi ako makatulog" is the usual way to say that one cannot.
  const isInability = hasFeature(predicate, 'potential') && layer.isNegative && aspect === 'ongoing';
  return inflectLexeme(verb, isInability ? 'infinitive' : aspect);
}

/** Returns the auxiliaries, the negation and the verb. `hasIndefinite` puts may or wala before the verb. */
export function listVerbHeads(clause: Clause, verb: Lexeme, hasIndefinite: boolean): Head[] {
  const { predicate, phrase, infinitive } = clause;
  const { isNegative } = predicate.layers[0];
  const verbHead: Head = { text: getVerbForm(clause, verb), attachment: infinitive ? 'linked' : 'host' };
  const auxiliaries = listAuxiliaryHeads(clause, Boolean(verb.verb?.pivot));
  if (hasIndefinite)
    return [...auxiliaries, { text: isNegative ? 'wala' : 'mayroon', attachment: 'linked' }, verbHead];
  if (isNegative && /^(欲|ほ)しい$/.test(getHeadWord(phrase).lemma))
    return [...auxiliaries, { ...verbHead, text: 'ayaw' }];
  const excess: Head[] = hasFeature(predicate, 'excessive') ? [{ text: 'sobra', attachment: 'linked' }] : [];
  return [...auxiliaries, ...(isNegative ? [createNegator(clause, 0)] : []), ...excess, verbHead];
}

function hasAdverb({ adverbs }: Clause, flag: LexemeFlag): boolean {
  return adverbs.some((adverb) =>
    getHeadWord(adverb).lexemes.some((lexeme) => hasFlag(lexeme, flag) && hasFlag(lexeme, 'front')),
  );
}

/**
 * A request takes paki-, or in a notice mangyaring, and then needs no pronoun.
 * Returns null for any other clause, and for a verb without a paki- form: "Umupo po kayo".
 */
export function listRequestHeads(clause: Clause, verb: Lexeme): Head[] | null {
  const { predicate, options, subordinates, context } = clause;
  const isRequest =
    getMood(clause) === 'request' || (getMood(clause) === 'command' && hasAdverb(clause, 'imperative'));
  const isPlain = !predicate.isQuestion && predicate.layers.length === 1 && !predicate.layers[0].isNegative;
  if (!isRequest || !isPlain || !findArgument(clause, SUBJECT)?.isImplied) return null;
  // The saka of "saka lang po ninyo inumin" takes the pronoun.
  if (hasExclusiveCondition(clause)) return null;
  const infinitive: Head = { text: inflectLexeme(verb, 'infinitive'), attachment: 'host' };
  // Only the first verb of a series is marked, and "siguraduhing" is a request by itself.
  const isIntroduced = subordinates.some(isSequenced) || hasAdverb(clause, 'imperative');
  if (isIntroduced) return [infinitive];
  const isSpoken = options.position === 'main' && !context.isImpersonal;
  if (!isSpoken) return [{ text: 'mangyaring', attachment: 'opener' }, infinitive];
  const requestForm = hasAdverb(clause, 'front') || verb.roles?.['に'] === '{}' ? null : getRequestForm(verb);
  return requestForm ? [{ text: requestForm, attachment: 'host' }] : null;
}

/** A noun that is the subject of gusto or kailangan follows that word: "gusto ni Ana na kumain". */
export function attachSubjectToAuxiliary(heads: Head[], subject: NounPhrase): Head[] {
  const auxiliaryIndex = heads.findIndex((head) => head.attachment === 'linked');
  const subjectHead: Head = { text: `${markNounPhrase(subject, 'ng')} na`, attachment: 'opener' };
  return heads.flatMap((head, index): Head[] =>
    index === auxiliaryIndex ? [{ ...head, attachment: 'host' }, subjectHead] : [head],
  );
}

/** The result stays with its verb, before or after the clitics: "naging guro siya", "gawin mong malinis". Returns the rest of a long one. */
export function attachResult(heads: Head[], result: string): [Head[], rest: string] {
  const verbHead = heads[heads.length - 1];
  if (!verbHead || result === '') return [heads, result];
  const [first, rest] = splitPredicate(result);
  const resultHeads: Head[] = /gawin$|ginawa$|ginagawa$/.test(verbHead.text)
    ? [
        { ...verbHead, attachment: 'linked' },
        { text: first, attachment: 'host' },
      ]
    : [{ ...verbHead, text: joinWords(verbHead.text, first) }];
  return [[...heads.slice(0, -1), ...resultHeads], rest];
}
