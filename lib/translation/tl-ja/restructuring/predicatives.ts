// An adjective after a verb, which says how the action is done or what it leaves its object like.
import {
  addDependents,
  getHeadLexeme,
  getSubject,
  getVerb,
  isAnimate,
  isCopular,
  isGerund,
  isQuoting,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Dependent } from '../analysis/tree';
import { createWordSet } from '../grammar/table';
import { MANNER_VERBS } from '../grammar/verb-complements';
import { PERCEPTION_VERBS } from '../grammar/verbs';
import type { LexiconSense } from '../lexicon/store';
import {
  createArgument,
  mergeClauses,
  replaceDependent,
  replaceVerb,
  withoutSubject,
  withSense,
  type Rewrite,
} from './editing';
import { createGerundClause } from './gerunds';

/** In "Ginawa niyang malinis ang kuwarto" and "Tumakbong mabilis ang aso", the ang phrase belongs to the verb. */
export const raisePredicativeSubject: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [complement] = listDependents(clause, 'complement');
  if (!verb || complement?.clause.predicate.type !== 'adjective' || getSubject(clause)) return undefined;
  const subject = getSubject(complement.clause);
  const [sense] = verb.entry.senses;
  const isPlain = complement.clause.dependents.every(({ type }) => type === 'argument' || type === 'oblique');
  if (!subject || !isPlain || isQuoting(verb) || PERCEPTION_VERBS.has(sense.ja)) return undefined;
  const others = withoutSubject(complement.clause);
  const { lexeme } = complement.clause.predicate;
  const isManner = !isCopular(verb) && /^(i|na)-adjective$/.test(lexeme.entry.senses[0].wordClass);
  const isPhysical = verb.entry.voice === 'actor' ? !sense.particle : sense.ja === '塗る';
  if (!isCopular(verb) && !(isManner && isPhysical && !sense.ja.endsWith('する'))) return undefined;
  const predicative: Dependent = isManner
    ? { type: 'manner', lexeme }
    : { ...complement, clause: { ...complement.clause, dependents: others } };
  const { dependents } = replaceDependent(clause, complement, predicative);
  return {
    ...clause,
    dependents: [...dependents, ...(isManner ? others : []), createArgument('ang', subject)],
  };
};

/** In "Bagalan mo ang pagsasalita", the verb says how and the gerund says what: ゆっくり話してください. */
export const readActionNounAsVerb: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const adverb = MANNER_VERBS.get(verb?.entry.tl ?? '');
  const [subject] = listArguments(clause, 'ang');
  const gerund = getHeadLexeme(subject?.phrase);
  if (!verb || !adverb || !subject || !gerund || !isGerund(subject.phrase)) return undefined;
  const action = createGerundClause(subject.phrase, gerund);
  const [actor] = listArguments(clause, 'ng');
  const dependents = clause.dependents.map((each): Dependent => {
    if (each === subject)
      return { type: 'adverb', adverb: { rule: { ja: adverb, isDegree: true }, span: verb.span } };
    return each === actor ? { ...actor, case: 'ang' } : each;
  });
  // The gerund's own affix would make an -um- verb completed.
  const lexeme = { ...gerund, steps: verb.steps, entry: { ...gerund.entry, affixClass: 'mag' as const } };
  return mergeClauses(
    clause,
    dependents,
    replaceVerb({ ...action, dependents: actor ? withoutSubject(action) : action.dependents }, lexeme),
  );
};

const KEEPING_VERBS = createWordSet('iwan iwanan panatilihin hayaan');
const KEEP: LexiconSense = {
  ja: 'しておく',
  reading: 'しておく',
  wordClass: 'godan',
  particle: null,
  isTransitive: true,
};

/** Returns the adverb of a state that is kept: きれいに, 開いたままに. */
function convertToKeptState(sense: LexiconSense): LexiconSense {
  if (sense.wordClass === 'i-adjective' || sense.wordClass === 'na-adjective') return sense;
  const convertToAdverb = (word: string): string => {
    const state = word.replace(/ている$/, 'た').replace(/でいる$/, 'だ');
    return `${state}${/[ただる]$/.test(state) ? '' : 'の'}ままに`;
  };
  return {
    ja: convertToAdverb(sense.ja),
    reading: convertToAdverb(sense.reading),
    wordClass: 'adverb',
    particle: null,
  };
}

/** "Panatilihing malinis ang kuwarto" → 部屋をきれいにしておいてください. */
export const readAsKeeping: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [complement] = listDependents(clause, 'complement');
  if (!verb || !KEEPING_VERBS.has(verb.entry.tl) || complement?.clause.predicate.type !== 'adjective')
    return undefined;
  const { predicate, dependents } = complement.clause;
  if (
    !dependents.every(({ type }) => type === 'argument' || type === 'oblique') ||
    isAnimate(getSubject(clause))
  )
    return undefined;
  const lexeme = withSense(predicate.lexeme, convertToKeptState(predicate.lexeme.entry.senses[0]));
  const kept = addDependents(replaceDependent(clause, complement, { type: 'manner', lexeme }), ...dependents);
  return replaceVerb(kept, withSense(verb, KEEP));
};
