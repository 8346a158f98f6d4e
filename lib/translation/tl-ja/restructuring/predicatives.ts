// An adjective after a verb, which says how the action is done or what it leaves its object like.
import {
  getHeadLexeme,
  getSubject,
  getVerb,
  isCopular,
  isGerund,
  isQuoting,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Dependent } from '../analysis/tree';
import { MANNER_VERBS } from '../grammar/verb-complements';
import { PERCEPTION_VERBS } from '../grammar/verbs';
import {
  createArgument,
  mergeClauses,
  replaceDependent,
  replaceVerb,
  withoutSubject,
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
