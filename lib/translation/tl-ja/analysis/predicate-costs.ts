// What it costs for a predicate to follow its opening, and for a clause to end.
import { PREDICATIVE_HOMOGRAPHS } from '../grammar/function-words';
import { COMPLETION, type Modal } from '../grammar/modals';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { createWordSet } from '../grammar/table';
import { getSubjectCost } from './argument-costs';
import type { Opening } from './clause-opening';
import { sumCosts, type CostRule } from './cost-rules';
import {
  getAspect,
  getHeadLexeme,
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
  type Aspect,
} from './features';
import type { Lexeme } from './lexemes';
import { hasNegator } from './negation';
import type { PredicateParse } from './predicates';
import { hasLinker } from './spans';
import type { Argument, Clause, NounPhrase, Predicate } from './tree';

const COMMAND_ROOTS = createWordSet('balik bigay lagay tapon tago hatid abot');
const SEEMING_WORDS = createWordSet('mukha parang tila');

/** Whether the phrase is "what one does", which an infinitive then names: ang dapat mong gawin ay pumirma. */
function isTask({ head }: NounPhrase): boolean {
  return head.type === 'relative' && getVerb(head.clause)?.entry.tl === 'gawin';
}

/** Whether the noun is also a root that, with mo, gives a command: balik mo iyan. */
function isCommandRoot(phrase: NounPhrase): boolean {
  return (
    COMMAND_ROOTS.has(getHeadLexeme(phrase)?.span.key ?? '') &&
    listModifiers(phrase, 'possessor').some((possessor) => getPronoun(possessor.phrase)?.person === 2)
  );
}

function isPredicativeHomograph({ head, modifiers }: NounPhrase): boolean {
  const key =
    head.type === 'word' ? head.lexeme.span.key : head.type === 'grammatical' ? head.noun.span.key : '';
  return (
    PREDICATIVE_HOMOGRAPHS.has(key) &&
    modifiers.every(({ type }) => type === 'possessor' || type === 'oblique')
  );
}

function listGoverningModals(opening: Opening): Modal[] {
  return listDependents(opening, 'modal')
    .map(({ modal }) => modal.rule)
    .filter((modal) => !modal.isEvidential);
}

function listAgents(opening: Opening): Argument[] {
  return listArguments(opening, 'ng').filter((argument) => !argument.isExperiencer);
}

/** Whether the opening is only a topic that an infinitive then defines: ang plano ko ay umuwi. */
function isDefinedTopic(opening: Opening, aspect: Aspect): boolean {
  const [topic] = listArguments(opening, 'ang');
  if (!topic?.isTopic || opening.dependents.length > 1) return false;
  if (isTask(topic.phrase)) return aspect === 'infinitive' || aspect === 'unmarked';
  return aspect === 'infinitive' && hasClass(topic.phrase, 'abstract', 'event');
}

const VERB_RULES: readonly CostRule<{ opening: Opening; verb: Lexeme }>[] = [
  { cost: 2, applies: ({ opening, verb }) => isDefinedTopic(opening, getAspect(verb)) },
  // After "when", a root and its pronoun are a noun and its owner: kailan alis mo?
  {
    cost: 2.5,
    applies: ({ opening, verb }) =>
      verb.steps.includes('root') &&
      verb.entry.voice !== 'actor' &&
      listDependents(opening, 'oblique').some(
        ({ phrase }) => isQuestionPhrase(phrase) && hasClass(phrase, 'time'),
      ),
  },
  // With no linker and nobody who can, kaya is "so".
  {
    cost: 2,
    applies: ({ opening }) =>
      listArguments(opening, 'ng').length === 0 &&
      listDependents(opening, 'modal').some(
        ({ modal: { span } }) => span.text.toLowerCase() === 'kaya' && !hasLinker(span),
      ),
  },
  // papasukin is both the future of pasukin and the infinitive "let in".
  {
    cost: 0.6,
    applies: ({ opening, verb }) =>
      getAspect(verb) === 'future' &&
      (listGoverningModals(opening).length > 0 || hasNegator(opening, 'prohibitive')),
  },
  {
    cost: 1,
    applies: ({ opening, verb }) =>
      ['completed', 'stative'].includes(getAspect(verb)) && listGoverningModals(opening).length > 0,
  },
  // What merely seems so is a state or an event, so malungkot after mukhang is the adjective.
  {
    cost: 0.3,
    applies: ({ opening, verb }) =>
      getAspect(verb) === 'infinitive' &&
      listDependents(opening, 'modal').some(({ modal }) => SEEMING_WORDS.has(modal.span.key)),
  },
  // An actor-voice verb has no agent for a ng pronoun to be.
  {
    cost: 1.5,
    applies: ({ opening, verb }) => {
      const agents = listAgents(opening);
      return (
        verb.entry.voice === 'actor' &&
        opening.dependents[0] !== agents[0] &&
        agents.some(({ phrase }) => getPronoun(phrase)?.person)
      );
    },
  },
];

const NONVERBAL_RULES: readonly CostRule<{ opening: Opening; predicate: Predicate }>[] = [
  // With no comma, such a phrase is more likely the predicate itself: nakabatay sa kita noong isang taon.
  {
    cost: 1.2,
    applies: ({ opening }) => {
      const last = opening.dependents.at(-1);
      return last?.type === 'oblique' && !last.isSetOff && last.preposition.predicate !== undefined;
    },
  },
  { cost: 3, applies: ({ predicate }) => predicate.type === 'nominal' && isCommandRoot(predicate.phrase) },
  // After parang, ang starts an exclamation: parang ang hirap niyan.
  {
    cost: 1,
    applies: ({ opening, predicate }) =>
      predicate.type === 'nominal' &&
      predicate.isDefinite === true &&
      predicate.phrase.head.type === 'word' &&
      listDependents(opening, 'modal').some(({ modal }) => SEEMING_WORDS.has(modal.span.key)),
  },
  // After a duration, bago is "until" rather than "new".
  {
    cost: 3,
    applies: ({ opening, predicate }) =>
      predicate.type === 'adjective' &&
      predicate.lexeme.span.key === 'bago' &&
      listDependents(opening, 'oblique').some(({ phrase }) => phrase.head.type === 'amount'),
  },
  // A degree adverb grades an adjective rather than a noun: medyo bagay sa kaniya.
  {
    cost: 1.2,
    applies: ({ opening, predicate }) =>
      predicate.type === 'nominal' &&
      predicate.phrase.head.type === 'word' &&
      listDependents(opening, 'adverb').some(
        ({ adverb }) => adverb.rule.isDegree && adverb.span.key !== 'halos',
      ),
  },
  {
    cost: 2,
    applies: ({ predicate }) => predicate.type === 'nominal' && isPredicativeHomograph(predicate.phrase),
  },
  { cost: 1.5, applies: ({ opening }) => hasNegator(opening, 'prohibitive') },
  // A question word before a noun is itself the predicate: magkano lahat ang babayaran ko?
  {
    cost: 2,
    applies: ({ opening, predicate }) =>
      predicate.type === 'nominal' &&
      listDependents(opening, 'oblique').some(
        ({ phrase }) => isQuestionPhrase(phrase) && !hasClass(phrase, 'time', 'place'),
      ),
  },
];

/** Modals and agents call for a verb. Only may and wala readily follow a modal: kailangang may kasama. */
function getMissingVerbCost(opening: Opening, predicate: Predicate): number {
  if (predicate.type === 'existential' && listArguments(opening, 'ng').length === 0) return 0.8;
  const modals = listGoverningModals(opening);
  const modalCost = modals.some((modal) => modal.hasExperiencer) ? 4 : modals.length;
  return modalCost + listAgents(opening).length * (predicate.type === 'nominal' ? 1.5 : 3);
}

/** Returns what it costs for `predicate` to follow `opening`. */
export function getPredicateCost(opening: Opening, { predicate, subject }: PredicateParse): number {
  if (subject && getSubject(opening)) return Infinity;
  if (predicate.type === 'verb') return sumCosts(VERB_RULES, { opening, verb: predicate.lexeme });
  if (listDependents(opening, 'manner').some(({ lexeme }) => lexeme.entry.pos === 'adjective'))
    return Infinity;
  if (predicate.type === 'modal') return 0;
  const knownSubject = subject ?? getSubject(opening);
  return (
    (knownSubject ? getSubjectCost(predicate, knownSubject) : 0) +
    sumCosts(NONVERBAL_RULES, { opening, predicate }) +
    getMissingVerbCost(opening, predicate)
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
  // Without na or pa, tapos is "and then".
  const isThen =
    listDependents(clause, 'modal').some(({ modal }) => modal.rule === COMPLETION) &&
    !enclitics.includes('na') &&
    !enclitics.includes('pa');
  if (isThen) return 3;
  // A bare root with raw and no participant reports an event, and commands nothing: baha raw.
  const isBareVerb =
    verb !== undefined &&
    verb.span.key === (verb.entry.root ?? verb.entry.tl) &&
    getAspect(verb) !== 'stative';
  if (isBareVerb && enclitics.includes('raw') && listDependents(clause, 'argument').length === 0) return 3;
  const isReported =
    listDependents(clause, 'complement').length + listDependents(clause, 'quotation').length > 0 ||
    hasQuestionWord(clause) ||
    (verb?.span.key === 'tanong' && listDependents(clause, 'subordinate').length > 0);
  if (verb && REPORTING_PSEUDO_VERBS.includes(verb.entry.tl) && !isReported)
    return verb.span.key === 'sabi' ? 1.5 : 3;
  // Without its agent, mahal is the adjective, and mahuli "be late" rather than "catch".
  if (verb && verb.entry.voice !== 'actor' && listArguments(clause, 'ng').length === 0)
    return verb.entry.affixClass === 'none' ? 1 : 0.15;
  if (predicate.type === 'oblique' && !getSubject(clause)) return 0.3;
  if (predicate.type !== 'nominal' || getSubject(clause)) return 0;
  if (isRootWithAgent(predicate.phrase, enclitics)) return 3.5;
  // A lone person after a comma is addressed: salamat sa tulong, pare.
  if (isAnimate(predicate.phrase) && listDependents(clause, 'oblique').some(({ isSetOff }) => isSetOff))
    return 4;
  return isQuestionPhrase(predicate.phrase) && predicate.phrase.modifiers.length === 0 ? 0.3 : 1.2;
}
