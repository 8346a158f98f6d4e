// What it costs for a predicate to follow its opening, and for a clause to end.
import { PREDICATIVE_HOMOGRAPHS } from '../grammar/function-words';
import { COMPLETION } from '../grammar/modals';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { getSubjectCost } from './argument-costs';
import type { Opening } from './clause-opening';
import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
} from './features';
import type { PredicateParse } from './predicates';
import type { Clause, NounPhrase } from './tree';

/** Whether the phrase is "what one does", which an infinitive then names: ang dapat mong gawin ay pumirma. */
function isTask({ head }: NounPhrase): boolean {
  return head.type === 'relative' && getVerb(head.clause)?.entry.tl === 'gawin';
}

function isPredicativeHomograph({ head, modifiers }: NounPhrase): boolean {
  const key =
    head.type === 'word' ? head.lexeme.span.key : head.type === 'grammatical' ? head.noun.span.key : '';
  return (
    PREDICATIVE_HOMOGRAPHS.has(key) &&
    modifiers.every(({ type }) => type === 'possessor' || type === 'oblique')
  );
}

/** Returns what it costs for `predicate` to follow `opening`. */
export function getPredicateCost(opening: Opening, { predicate, subject }: PredicateParse): number {
  if (subject && getSubject(opening)) return Infinity;
  const modals = listDependents(opening, 'modal')
    .map(({ modal }) => modal.rule)
    .filter((modal) => !modal.isEvidential);
  const lacksExperiencer = listArguments(opening, 'ng').length === 0;
  const agents = listArguments(opening, 'ng').filter((argument) => !argument.isExperiencer);
  if (predicate.type === 'verb') {
    const aspect = getAspect(predicate.lexeme);
    const isMismatched = modals.length > 0 && (aspect === 'completed' || aspect === 'stative');
    const hasStrayAgent =
      predicate.lexeme.entry.voice === 'actor' &&
      opening.dependents[0] !== agents[0] &&
      agents.some(({ phrase }) => getPronoun(phrase)?.person);
    const hasAbstractTopic = listArguments(opening, 'ang').some(
      ({ isTopic, phrase }) => isTopic && (hasClass(phrase, 'abstract', 'event') || isTask(phrase)),
    );
    const hasTaskTopic = listArguments(opening, 'ang').some(({ phrase }) => isTask(phrase));
    const topicCost =
      hasAbstractTopic &&
      (aspect === 'infinitive' || (aspect === 'unmarked' && hasTaskTopic)) &&
      opening.dependents.length === 1
        ? 2
        : 0;
    // papasukin is both the future of pasukin and the infinitive "let in".
    const isGoverned =
      modals.length > 0 ||
      listDependents(opening, 'negator').some(({ negation }) => negation === 'prohibitive');
    // With no linker and nobody who can, kaya is "so".
    const isConjunction = listDependents(opening, 'modal').some(
      ({ modal }) => modal.span.text.toLowerCase() === 'kaya' && modal.span.end % 2 === 0,
    );
    return (
      topicCost +
      (isConjunction && lacksExperiencer ? 2 : 0) +
      (isGoverned && aspect === 'future' ? 0.6 : 0) +
      (isMismatched ? 1 : 0) +
      (hasStrayAgent ? 1.5 : 0)
    );
  }
  if (listDependents(opening, 'manner').some(({ lexeme }) => lexeme.entry.pos === 'adjective'))
    return Infinity;
  if (predicate.type === 'modal') return 0;
  const isProhibition = listDependents(opening, 'negator').some(({ negation }) => negation === 'prohibitive');
  const openingSubject = subject ?? getSubject(opening);
  const subjectCost = openingSubject
    ? getSubjectCost({ predicate, dependents: [], enclitics: [] }, openingSubject)
    : 0;
  // A degree adverb grades an adjective rather than a noun: mas bagay sa iyo.
  const isGraded = listDependents(opening, 'adverb').some(
    ({ adverb }) => adverb.rule.isDegree && adverb.span.key !== 'halos',
  );
  // With no comma, such a phrase is more likely the predicate itself: nakabatay sa kita noong isang taon.
  const last = opening.dependents[opening.dependents.length - 1];
  const followsPrepositionalPhrase =
    last?.type === 'oblique' && !last.isSetOff && last.preposition.predicate !== undefined;
  const agentCost = predicate.type === 'nominal' ? 1.5 : 3;
  return (
    subjectCost +
    (followsPrepositionalPhrase ? 1.2 : 0) +
    (isGraded && predicate.type === 'nominal' && predicate.phrase.head.type === 'word' ? 1.2 : 0) +
    agents.length * agentCost +
    (lacksExperiencer && predicate.type === 'existential'
      ? 0.8
      : modals.some((modal) => modal.hasExperiencer)
        ? 4
        : modals.length) +
    (predicate.type === 'nominal' && isPredicativeHomograph(predicate.phrase) ? 2 : 0) +
    (isProhibition ? 1.5 : 0)
  );
}

/** With muna or na lang, a root and its pronoun are a verb and its agent: tanong ko muna, init mo na lang. */
export function isRootWithAgent(phrase: NounPhrase, enclitics: readonly string[]): boolean {
  const hasAgent = listModifiers(phrase, 'possessor').some(
    (possessor) => getPronoun(possessor.phrase)?.person,
  );
  const isAspectual = enclitics.includes('muna') || (enclitics.includes('na') && enclitics.includes('lang'));
  return hasAgent && isAspectual && !isAnimate(phrase);
}

/** Returns what it costs to end the clause as it is. */
export function getCompletionCost(clause: Clause, enclitics: readonly string[]): number {
  const { predicate } = clause;
  const verb = getVerb(clause);
  // Without its agent, mahal is the adjective, and mahuli "be late" rather than "catch".
  // Without na or pa, tapos is "and then".
  const isThen =
    listDependents(clause, 'modal').some(({ modal }) => modal.rule === COMPLETION) &&
    !enclitics.includes('na') &&
    !enclitics.includes('pa');
  if (isThen) return 3;
  const isReported =
    listDependents(clause, 'complement').length + listDependents(clause, 'quotation').length > 0 ||
    hasQuestionWord(clause);
  if (verb && REPORTING_PSEUDO_VERBS.includes(verb.entry.tl) && !isReported)
    return verb.span.key === 'sabi' ? 1.5 : 3;
  if (verb && verb.entry.voice !== 'actor' && listArguments(clause, 'ng').length === 0)
    return verb.entry.affixClass === 'none' ? 1 : 0.15;
  if (predicate.type === 'oblique' && !getSubject(clause)) return 0.3;
  if (predicate.type !== 'nominal' || getSubject(clause)) return 0;
  if (isRootWithAgent(predicate.phrase, enclitics)) return 3.5;
  return isQuestionPhrase(predicate.phrase) && predicate.phrase.modifiers.length === 0 ? 0.3 : 1.2;
}
