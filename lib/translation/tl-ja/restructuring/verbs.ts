// Verbs that Japanese replaces in one construction.
import { getVerb, hasClass, listArguments, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Dependent } from '../analysis/tree';
import type { LexiconSense } from '../lexicon/store';
import { mergeClauses, type Rewrite } from './editing';

const INTRANSITIVE = { particle: null, isTransitive: false };
/** The sense that a root has with a duration. */
const DURATION_SENSES = new Map<string, LexiconSense>([
  ['abot', { ja: 'かかる', reading: 'かかる', wordClass: 'godan', ...INTRANSITIVE }],
  ['huli', { ja: '遅れる', reading: 'おくれる', wordClass: 'ichidan', ...INTRANSITIVE }],
]);
const BY_MISTAKE: LexiconSense = { ja: 'うっかり', reading: 'うっかり', wordClass: 'noun', particle: null };

/** "Aabutin ng isang oras" takes an hour, and "mahuhuli ng isang oras" is an hour late. */
export const selectDurationSense: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const sense = DURATION_SENSES.get(verb?.entry.root ?? '');
  const [first] = listArguments(clause, 'ng');
  if (!verb || !sense || first?.phrase.head.type !== 'amount' || !hasClass(first.phrase, 'time'))
    return undefined;
  const lexeme: Lexeme = { ...verb, entry: { ...verb.entry, voice: 'actor', senses: [sense] } };
  return { ...clause, predicate: { type: 'verb', lexeme } };
};

/** "Hindi ko sinasadyang mabasag" denies the intention, and affirms that it happened. */
export const readAsAccident: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [negator] = listDependents(clause, 'negator');
  const [complement] = listDependents(clause, 'complement');
  const action = complement && getVerb(complement.clause);
  if (verb?.entry.root !== 'sadya' || negator?.negation !== 'plain' || !complement || !action)
    return undefined;
  const manner: Dependent = {
    type: 'manner',
    lexeme: { ...verb, steps: [], entry: { ...verb.entry, pos: 'adverb', senses: [BY_MISTAKE] } },
  };
  const dependents = clause.dependents.filter((each) => each !== negator && each !== complement);
  return mergeClauses(clause, [...dependents, manner], {
    ...complement.clause,
    predicate: { type: 'verb', lexeme: { ...action, steps: ['completed'] } },
  });
};
