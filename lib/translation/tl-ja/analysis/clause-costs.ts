// What it costs to attach a dependent to the predicate before it. Compare with noun-costs.ts: the cheaper site wins.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { ADJECTIVE_PARTICLES, EVALUATIVE_ADJECTIVES, POSTURES } from '../grammar/adjectives';
import { AND, OR } from '../grammar/conjunctions';
import { DESIRE, HOPE } from '../grammar/modals';
import { NOONG, RATHER_THAN, SA } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { AUXILIARY_VERBS, INFINITIVE_ENDINGS } from '../grammar/verb-complements';
import { LANGUAGE_VERBS } from '../grammar/verbs';
import { getArgumentCost, getLatePronounCost } from './argument-costs';
import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasComparative,
  hasPersonalPronoun,
  hasQuestionWord,
  hasSentenceCoordinate,
  isAnimate,
  isCopular,
  isInfinitiveClause,
  isQuoting,
  isRelational,
  listArguments,
  listDependents,
} from './features';
import { isNegated } from './negation';
import type { Clause, Dependent, LinkedClause, NounPhrase, Oblique } from './tree';

/** The roots of verbs that take a duration as their complement. */
const DURATION_ROOTS = createWordSet('hintay antay tagal abot pahinga lipas babad gugol iwan palamig');

/** Whether the clause is about the present or the future, so that a past time describes one of its nouns. */
function isNonPast(clause: Clause): boolean {
  const verb = getVerb(clause);
  const isDesired = listDependents(clause, 'modal').some(({ modal }) => modal.rule === DESIRE);
  const isGeneralStatement =
    clause.predicate.type === 'oblique' && listArguments(clause, 'ang').some(({ isTopic }) => isTopic);
  return (
    isDesired ||
    isGeneralStatement ||
    (verb !== undefined && (getAspect(verb) === 'future' || verb.steps.includes('request')))
  );
}

function getObliqueCost(clause: Clause, oblique: Oblique): number {
  const { predicate, dependents } = clause;
  if (oblique.preposition === RATHER_THAN) return isNegated(clause) ? Infinity : 0.3;
  if (oblique.preposition === NOONG && oblique.phrase.head.type !== 'word' && isNonPast(clause)) return 2;
  if (hasClass(oblique.phrase, 'time')) {
    // "Katapusan ng Hunyo" is one time, not two.
    const last = dependents[dependents.length - 1];
    return last?.type === 'oblique' &&
      last.phrase.head.type === 'word' &&
      !hasClass(last.phrase, 'place', 'organization') &&
      oblique.preposition === SA &&
      oblique.phrase.head.type === 'date'
      ? 1.6
      : 0.4;
  }
  const similarCount = listDependents(clause, 'oblique').filter(
    (other) => other.preposition === oblique.preposition && !hasClass(other.phrase, 'time'),
  ).length;
  const isAdjacent = dependents.every(
    (dependent) =>
      dependent.type !== 'argument' || dependent.isTopic || dependent.phrase.head.type === 'pronoun',
  );
  const sense = predicate.type === 'adjective' ? predicate.lexeme.entry.senses[0] : undefined;
  const isGoverned =
    sense !== undefined &&
    (sense.particle !== null ||
      ADJECTIVE_PARTICLES.has(sense.ja) ||
      (!hasClass(oblique.phrase, 'place') && (isJapaneseVerb(sense) || sense.wordClass === 'past-verb')) ||
      POSTURES.has(sense.ja) ||
      hasComparative(clause));
  const awaitsSaPhrase =
    similarCount === 0 &&
    oblique.preposition === SA &&
    getVerb(clause)?.entry.voice === 'actor' &&
    (Boolean(getVerb(clause)?.entry.senses[0].particle) ||
      getVerb(clause)?.entry.conditionalSenses?.some(
        ({ marker, nounClass }) => marker === 'sa' && nounClass === 'any',
      ));
  if (awaitsSaPhrase || (sense?.particle && similarCount === 0 && oblique.preposition === SA)) return 0.3;
  // An i- verb moves its subject to or from somewhere.
  const isEndpoint =
    oblique.preposition === SA && !hasClass(oblique.phrase, 'body') && !isRelational(oblique.phrase);
  if (similarCount === 0 && isEndpoint && getVerb(clause)?.entry.affixClass === 'i') return 0.3;
  const baseCost =
    isGoverned || predicate.type === 'verb' || predicate.type === 'existential' || isAdjacent ? 0.5 : 0.95;
  return (
    baseCost + similarCount * 0.6 + (predicate.type === 'nominal' && oblique.preposition === SA ? 0.5 : 0)
  );
}

function endsWithObject({ dependents }: Clause): boolean {
  const last = dependents[dependents.length - 1];
  return (
    last?.type === 'argument' && last.case === 'ng' && !last.isExperiencer && last.phrase.head.type === 'word'
  );
}

function getComplementCost(clause: Clause, complement: Clause): number {
  const { predicate } = clause;
  if (listDependents(clause, 'complement').length > 0) return Infinity;
  const verb = getVerb(clause);
  if (isCopular(verb) && complement.predicate.type === 'adjective') return 0;
  if (complement.predicate.type === 'nominal' && !getSubject(complement)) return Infinity;
  const word =
    predicate.type === 'verb' || predicate.type === 'adjective' ? predicate.lexeme.entry.senses[0].ja : '';
  // A command that is reported takes huwag, so hindi after a noun starts a relative clause.
  const followsNoun = clause.dependents.some(
    (each) => each.type === 'argument' && !each.isTopic && each.phrase.head.type === 'word',
  );
  const isDenial =
    isInfinitiveClause(complement) &&
    listDependents(complement, 'negator').some(({ negation }) => negation === 'plain');
  if (followsNoun && isDenial && !getSubject(complement)) return 1.5;
  const [first] = complement.dependents;
  if (first?.type === 'oblique' && first.isSetOff && isAnimate(first.phrase)) return 2;
  // In "itong ginagawa ko", the demonstrative and the verb are one phrase.
  const followsDemonstrative = getPronoun(getSubject(clause))?.attributive !== undefined;
  const hasGap = !getSubject(complement) && !isInfinitiveClause(complement) && hasPersonalPronoun(complement);
  if (followsDemonstrative && hasGap) return 2.5;
  if (isQuoting(verb))
    return getSubject(clause) && !getPronoun(getSubject(clause))
      ? verb?.entry.voice === 'actor'
        ? 0.8
        : 1.2
      : 0.2;
  // "Walang sinabi ang nars na …" reports as its verb does.
  if (
    predicate.type === 'existential' &&
    predicate.phrase?.head.type === 'relative' &&
    isQuoting(getVerb(predicate.phrase.head.clause))
  )
    return 0.4;
  if (first?.type === 'modal' && first.modal.rule === HOPE) return 2.5;
  if (isInfinitiveClause(complement)) {
    const isGoverning =
      INFINITIVE_ENDINGS.has(word) || AUXILIARY_VERBS.has(word) || EVALUATIVE_ADJECTIVES.has(word);
    // With a subject of its own, the verb starts a nang clause: kadarating ko nang tumawag ka.
    if (!isGoverning && hasPersonalPronoun(clause) && getPronoun(getSubject(complement))?.person) return 2;
    // After a noun, an infinitive that the verb does not call for describes that noun.
    if (!isGoverning && verb?.entry.voice === 'actor' && endsWithObject(clause)) return 1.3;
    return isGoverning ? 0.2 : predicate.type === 'verb' || predicate.type === 'adjective' ? 0.7 : 2;
  }
  // A document states a whole clause: nakasaad sa kontrata na ….
  const citesDocument = listDependents(clause, 'oblique').some(({ phrase }) => hasClass(phrase, 'document'));
  if (citesDocument && !getSubject(clause) && getSubject(complement)) return 0;
  if (predicate.type === 'adjective')
    return complement.predicate.type === 'verb' || getSubject(complement) ? 0.8 : 2;
  if (!verb) return 2.5;
  const lacksObject =
    verb.entry.senses[0].isTransitive && !followsNoun && listArguments(clause, 'ng').length === 0;
  const isAccompaniment =
    complement.predicate.type === 'nominal' && getPronoun(getSubject(complement)) !== undefined;
  // The complement stands in for a missing object or subject.
  const lacksSubject = verb.entry.voice !== 'actor' && !getSubject(clause) && !followsNoun;
  return (lacksObject || lacksSubject) && getSubject(complement) && !isAccompaniment ? 0.7 : 1.4;
}

/** A coordinate clause belongs to the outer clause, unless it continues the complement in kind. */
function getEmbeddedCoordinateCost(clause: Clause, complement: Clause): number {
  if (hasSentenceCoordinate(complement)) return getVerb(clause)?.entry.tl === 'sabi' ? 0 : 1;
  const [next] = listDependents(complement, 'coordinate');
  return next && isInfinitiveClause(complement) && !isInfinitiveClause(next.clause) ? 0.8 : 0;
}

/** In "maghintay ng isang oras bago kumain", the duration is that of the verb and no offset from the meal. */
function getOffsetCost(clause: Clause, { offset }: Oblique | LinkedClause): number {
  const verb = getVerb(clause);
  return offset && verb && DURATION_ROOTS.has(verb.entry.root ?? '') ? 4 : 0;
}

function getCoordinateCost(clause: Clause, { conjunction, clause: next }: LinkedClause): number {
  const isLoneNoun = (each: Clause): boolean => each.predicate.type === 'nominal' && !getSubject(each);
  if (conjunction !== AND && conjunction !== OR) return 0.3;
  if (isLoneNoun(next) || isLoneNoun(clause)) return 3;
  // After an object, a lone infinitive that is also a noun is a second object: baon at inumin.
  if (
    next.dependents.length === 0 &&
    getVerb(next)?.entry.voice === 'object' &&
    listArguments(clause, 'ng').length > 0
  )
    return 1.2;
  // A second adjective belongs with the one that stands for a noun: kumain ng mamantika at maanghang.
  if (next.predicate.type === 'adjective' && !getSubject(next) && followsBareRelative(clause)) return 2;
  const [verb, nextVerb] = [getVerb(clause), getVerb(next)];
  const isParallel =
    verb && nextVerb
      ? getAspect(verb) === getAspect(nextVerb)
      : clause.predicate.type === next.predicate.type;
  return isParallel ? 0.3 : 0.6;
}

/** What follows a complement or a trailing subordinate clause usually belongs to that clause. */
function followsClause({ dependents }: Clause): boolean {
  const last = dependents[dependents.length - 1];
  return last?.type === 'complement' || (last?.type === 'subordinate' && !last.isFronted);
}

/** A sa phrase completes the lone verb or adjective before it: ayon sa nakasulat sa pasaporte. */
function followsBareRelative({ dependents }: Clause): boolean {
  const last = dependents[dependents.length - 1];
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
  const lastType = clause.dependents[clause.dependents.length - 1]?.type;
  if (lastType === 'coordinate') return Infinity;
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
        getObliqueCost(clause, dependent) +
        getOffsetCost(clause, dependent) +
        getLanguageBonus(clause, dependent.phrase) +
        (followsClause(clause) ? 0.4 : 0) +
        (followsBareRelative(clause) ? 0.4 : 0)
      );
    case 'complement':
      return (
        getComplementCost(clause, dependent.clause) +
        getEmbeddedCoordinateCost(clause, dependent.clause) +
        (followsClause(clause) ? 1 : 0)
      );
    case 'coordinate':
      return getCoordinateCost(clause, dependent);
    case 'quotation':
      return isQuoting(getVerb(clause)) ? 0 : 3;
    case 'adverb':
      return dependent.adverb.rule.isQuestion ? 3 : 0.3;
    case 'subordinate':
      if (dependent.offset) return 0.3 + getOffsetCost(clause, dependent);
      return hasQuestionWord(dependent.clause) && !getVerb(clause) && clause.predicate.type !== 'adjective'
        ? 2
        : 0.3 + (hasQuestionWord(dependent.clause) && getSubject(clause)?.head.type === 'word' ? 0.6 : 0);
    default:
      return 0.4;
  }
}
