// What it costs to attach a dependent to the predicate before it. Compare with noun-costs.ts: the cheaper site wins.
import { AND, OR } from '../grammar/conjunctions';
import { HUMAN_ADJECTIVES } from '../grammar/nouns';
import { createWordSet } from '../grammar/table';
import { ASKING_VERBS, LANGUAGE_VERBS } from '../grammar/verbs';
import { getArgumentCost, getLatePronounCost } from './argument-costs';
import { getComplementCost } from './complement-costs';
import {
  getAspect,
  getHeadLexeme,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  isQuoting,
  listArguments,
  listDependents,
} from './features';
import { NOUN_HOMOGRAPH_PATIENTS } from './noun-features';
import { getClauseObliqueCost } from './oblique-costs';
import type { Clause, Dependent, LinkedClause, NounPhrase, Oblique } from './tree';

/** The roots of verbs that take a duration as their complement. */
const DURATION_ROOTS = createWordSet('hintay antay tagal abot pahinga lipas babad gugol iwan palamig');

/** In "maghintay ng isang oras bago kumain", the duration is that of the verb and no offset from the meal. */
function getOffsetCost(clause: Clause, { offset }: Oblique | LinkedClause): number {
  const verb = getVerb(clause);
  return offset && verb && DURATION_ROOTS.has(verb.entry.root ?? '') ? 4 : 0;
}

/** Whether the verb asks, knows, tells or writes, and no phrase says what. */
function lacksQuestion(clause: Clause): boolean {
  const verb = getVerb(clause);
  if (!verb || !(isQuoting(verb) || ASKING_VERBS.has(verb.entry.senses[0].ja))) return false;
  if (listDependents(clause, 'complement').length > 0) return false;
  return verb.entry.voice === 'actor' ? listArguments(clause, 'ng').length === 0 : !getSubject(clause);
}

function getSubordinateCost(clause: Clause, subordinate: LinkedClause): number {
  if (subordinate.offset) return 0.3 + getOffsetCost(clause, subordinate);
  if (!hasQuestionWord(subordinate.clause)) return 0.3;
  // An embedded question needs a verb or an adjective, and usually takes the place of its ang phrase.
  if (!getVerb(clause) && clause.predicate.type !== 'adjective') return 2;
  if (lacksQuestion(clause)) return -0.8;
  return getSubject(clause)?.head.type === 'word' ? 0.9 : 0.3;
}

/** Decides by its patient whether the word after at is a verb or a listed noun. Returns undefined when nothing tells. */
function getHomographCost(clause: Clause, next: Clause): number | undefined {
  const patientClasses = NOUN_HOMOGRAPH_PATIENTS.get(getVerb(next)?.span.key ?? '');
  if (!patientClasses || listArguments(next, 'ng').length > 0) return undefined;
  const ownPatient = getSubject(next);
  const patient = ownPatient ?? (getVerb(clause) ? getSubject(clause) : undefined);
  if (hasClass(patient, ...patientClasses)) return -0.4;
  if (ownPatient) return hasClass(ownPatient, 'person') ? 3 : undefined;
  return getHeadLexeme(patient) ? 1.2 : undefined;
}

/** Whether the adjective of `next` continues the phrase before it: kumain ng mamantika at maanghang, sa buntis at matatanda. */
function continuesDescription(clause: Clause, next: Clause): boolean {
  if (next.predicate.type !== 'adjective' || getSubject(next)) return false;
  const last = clause.dependents.at(-1);
  const followsPerson =
    last?.type === 'oblique' && last.phrase.head.type === 'word' && hasClass(last.phrase, 'person');
  return (
    followsBareRelative(clause) || (followsPerson && HUMAN_ADJECTIVES.has(next.predicate.lexeme.entry.tl))
  );
}

function getCoordinateCost(clause: Clause, { conjunction, clause: next }: LinkedClause): number {
  const isLoneNoun = (each: Clause): boolean => each.predicate.type === 'nominal' && !getSubject(each);
  if (conjunction !== AND && conjunction !== OR) return 0.3;
  if (isLoneNoun(next) || isLoneNoun(clause)) return 3;
  // A list splits an adjective such as "may lagnat" into may and a noun: may lagnat o ubo ba kayo?
  const startsWithMay =
    clause.predicate.type === 'adjective' && clause.predicate.lexeme.entry.tl.startsWith('may ');
  if (startsWithMay && !getSubject(clause) && next.predicate.type === 'nominal') return 3;
  const homographCost = getHomographCost(clause, next);
  if (homographCost !== undefined) return homographCost;
  // After an object, a lone infinitive is a second object: baon at babasahin.
  if (
    next.dependents.length === 0 &&
    getVerb(next)?.entry.voice === 'object' &&
    listArguments(clause, 'ng').length > 0
  )
    return 1.2;
  if (continuesDescription(clause, next)) return 2;
  const [verb, nextVerb] = [getVerb(clause), getVerb(next)];
  const isParallel =
    verb && nextVerb
      ? getAspect(verb) === getAspect(nextVerb)
      : clause.predicate.type === next.predicate.type;
  return isParallel ? 0.3 : 0.6;
}

/** What follows a complement or a trailing subordinate clause usually belongs to that clause. */
function followsClause({ dependents }: Clause): boolean {
  const last = dependents.at(-1);
  return last?.type === 'complement' || (last?.type === 'subordinate' && !last.isFronted);
}

/** A sa phrase completes the lone verb or adjective before it: ayon sa nakasulat sa pasaporte. */
function followsBareRelative({ dependents }: Clause): boolean {
  const last = dependents.at(-1);
  const head = last?.type === 'oblique' || last?.type === 'argument' ? last.phrase.head : undefined;
  return head?.type === 'relative' && head.clause.dependents.length === 0;
}

/** Aleman is the language rather than a German when it is spoken, written or learnt. */
function getLanguageBonus(clause: Clause, phrase: NounPhrase): number {
  return hasClass(phrase, 'language') && LANGUAGE_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '')
    ? -0.6
    : 0;
}

export function getDependentCost(clause: Clause, dependent: Dependent): number {
  switch (dependent.type) {
    case 'argument':
      return (
        getArgumentCost(clause, dependent) +
        getLatePronounCost(clause, dependent) +
        getLanguageBonus(clause, dependent.phrase) +
        (followsClause(clause) ? 1 : 0)
      );
    case 'oblique':
      return (
        getClauseObliqueCost(clause, dependent) +
        getOffsetCost(clause, dependent) +
        getLanguageBonus(clause, dependent.phrase) +
        (followsClause(clause) ? 0.4 : 0) +
        (followsBareRelative(clause) ? 0.4 : 0)
      );
    case 'complement':
      return getComplementCost(clause, dependent.clause) + (followsClause(clause) ? 1 : 0);
    case 'coordinate':
      return getCoordinateCost(clause, dependent);
    case 'quotation':
      return isQuoting(getVerb(clause)) ? 0 : 3;
    case 'adverb':
      return dependent.adverb.rule.isQuestion ? 3 : 0.3;
    case 'subordinate':
      return getSubordinateCost(clause, dependent);
    default:
      return 0.4;
  }
}
