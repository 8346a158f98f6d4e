// What it costs to attach a sa or prepositional phrase to the noun or to the predicate before it. The cheaper site wins.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { ADJECTIVE_PARTICLES, POSTURES } from '../grammar/adjectives';
import { DESIRE } from '../grammar/modals';
import { YEARS_OF_AGE } from '../grammar/numbers';
import {
  HANGGANG,
  KAYSA,
  MULA,
  NOONG,
  PARA,
  PER_ITEM,
  PER_UNIT,
  RATHER_THAN,
  SA,
  TOWARD,
  type Preposition,
} from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { findCost, type CostRule } from './cost-rules';
import {
  getAspect,
  getHeadLexeme,
  getPronoun,
  getVerb,
  hasClass,
  hasComparative,
  isActionNoun,
  isAnimate,
  isGerund,
  isRelational,
  listArguments,
  listDependents,
} from './features';
import { isNegated } from './negation';
import { hasPossessor, isAbstract, isNationality, isPersonalName, isProper } from './noun-features';
import type { Clause, NounPhrase, Oblique } from './tree';

const PURPOSE_ROOTS = createWordSet('gamit laan ipon gastos gugol kailangan');

interface NounSite {
  noun: NounPhrase;
  preposition: Preposition;
  object: NounPhrase;
}

/** Whether the phrase is a duration or a distance, which mula measures from a point. */
function isExtent(phrase: NounPhrase): boolean {
  return (
    phrase.head.type === 'amount' && phrase.head.unit !== YEARS_OF_AGE && hasClass(phrase, 'time', 'unit')
  );
}

/** Whether the phrase is a date, an hour or a duration rather than a noun such as umaga. */
function isTimeValue(phrase: NounPhrase): boolean {
  return hasClass(phrase, 'time') && phrase.head.type !== 'word';
}

function isGroup(phrase: NounPhrase): boolean {
  const pronoun = getPronoun(phrase);
  return pronoun ? pronoun.member !== undefined || pronoun.isInclusive === true : phrase.isPlural === true;
}

function isPosition(phrase: NounPhrase): boolean {
  return phrase.head.type === 'amount'
    ? hasClass(phrase, 'place')
    : isRelational(phrase) && hasPossessor(phrase);
}

const HEAD_RULES: readonly CostRule<NounSite>[] = [
  { cost: Infinity, applies: ({ preposition }) => [KAYSA, PER_ITEM, PER_UNIT].includes(preposition) },
  {
    cost: 3,
    applies: ({ noun }) => ['relative', 'pronoun'].includes(noun.head.type) || isPersonalName(noun),
  },
  { cost: 0.3, applies: ({ noun }) => isGerund(noun) },
  // "Tatlong araw mula Lunes" may also be two times of the clause, but "2 km mula sa istasyon" is one phrase.
  {
    cost: 1.2,
    applies: ({ noun, preposition, object }) => preposition === MULA && isExtent(noun) && isTimeValue(object),
  },
  { cost: 0.2, applies: ({ noun, preposition }) => preposition === MULA && isExtent(noun) },
  { cost: 2, applies: ({ noun }) => isTimeValue(noun) },
  {
    cost: 2.5,
    applies: ({ noun, preposition }) =>
      preposition === HANGGANG && !hasClass(noun, 'abstract', 'event', 'money', 'document'),
  },
  // A vehicle or a road has a direction, whereas a person moves with the verb.
  { cost: 1.5, applies: ({ noun, preposition }) => preposition === TOWARD && isAnimate(noun) },
  { cost: 0.4, applies: ({ preposition }) => preposition === TOWARD },
  // A possessor already identifies a person: ang anak ko sa paaralan.
  {
    cost: 1.6,
    applies: ({ noun, preposition }) => preposition === SA && isAnimate(noun) && hasPossessor(noun),
  },
];

/** A time belongs to the clause, except for the period that a supply, a payment or an event is for. */
const TIME_RULES: readonly CostRule<NounSite>[] = [
  { cost: 0.2, applies: ({ preposition }) => preposition === PARA },
  {
    cost: 0.9,
    applies: ({ noun, preposition }) => preposition === NOONG && hasClass(noun, 'money', 'event', 'document'),
  },
  { cost: 1.2, applies: ({ preposition }) => preposition === HANGGANG || preposition === MULA },
];

const PREPOSITION_RULES: readonly CostRule<NounSite>[] = [
  // A letter or an order comes from its sender, whatever the verb.
  {
    cost: 0.45,
    applies: ({ noun, preposition, object }) =>
      preposition === MULA &&
      hasClass(noun, 'abstract', 'document') &&
      hasClass(object, 'organization', 'person'),
  },
  // A person, and above all the speaker, benefits from the whole action.
  {
    cost: 1.1,
    applies: ({ preposition, object }) => preposition === PARA && getPronoun(object)?.person === 1,
  },
  { cost: 0.7, applies: ({ preposition, object }) => preposition === PARA && isAnimate(object) },
  // An action is more often the purpose of the clause than of a concrete noun.
  {
    cost: 0.65,
    applies: ({ noun, preposition, object }) =>
      preposition === PARA && isActionNoun(object) && !hasClass(noun, 'abstract', 'event', 'money'),
  },
  {
    cost: 1.2,
    applies: ({ preposition, object }) => !preposition.prefersNoun || getPronoun(object) !== undefined,
  },
  // Only a list of people describes a person: mga kawani tulad ng nars.
  {
    cost: 1.2,
    applies: ({ noun, preposition, object }) =>
      isAnimate(noun) && !(isAnimate(object) && preposition.takesList),
  },
];

const SA_RULES: readonly CostRule<NounSite>[] = [
  // A bare number is a part of the plural after it: tatlo sa mga katrabaho ko.
  {
    cost: 0.2,
    applies: ({ noun, object }) =>
      noun.head.type === 'amount' && !noun.head.unit && noun.modifiers.length === 0 && isGroup(object),
  },
  // A nationality after sa is its country, where the clause takes place.
  { cost: 1.6, applies: ({ object }) => isNationality(object) },
  { cost: 0.45, applies: ({ noun, object }) => isActionNoun(noun) && isAnimate(object) },
  { cost: 1.6, applies: ({ object }) => getPronoun(object) !== undefined },
  // A position or a floor tells which place is meant: ilog sa likod ng paaralan.
  {
    cost: 0.4,
    applies: ({ noun, object }) => hasClass(noun, 'place') && !isRelational(noun) && isPosition(object),
  },
  // An amount or a manner describes the action, unless it is the whole of a part: tatlo sa sampu.
  {
    cost: 1.6,
    applies: ({ noun, object }) =>
      noun.head.type !== 'amount' &&
      (object.head.type === 'amount' || getHeadLexeme(object)?.entry.tl === 'paraan'),
  },
  {
    cost: 1.4,
    applies: ({ noun, object }) => isProper(noun) && !isProper(object) && !hasClass(object, 'place'),
  },
  // A medicine is for an illness: gamot sa altapresyon.
  { cost: 0.2, applies: ({ noun, object }) => hasClass(noun, 'substance') && hasClass(object, 'illness') },
  // An abstract noun takes a complement: sakit sa puso, karapatan sa edukasyon.
  {
    cost: 0.4,
    applies: ({ noun, object }) =>
      isAbstract(noun) && (isAbstract(object) || hasClass(object, 'body', 'substance')),
  },
];

export function getNounObliqueCost(
  noun: NounPhrase,
  { preposition, phrase: object, offset }: Oblique,
): number {
  if (offset) return Infinity;
  const site = { noun, preposition, object };
  const headCost = findCost(HEAD_RULES, site);
  if (headCost !== undefined) return headCost;
  if (preposition === NOONG || hasClass(object, 'time')) return findCost(TIME_RULES, site) ?? 1.6;
  return preposition === SA ? (findCost(SA_RULES, site) ?? 0.9) : (findCost(PREPOSITION_RULES, site) ?? 0.4);
}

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

/** Whether a date continues the phrase before it: "sa katapusan ng Hunyo" is one time, not two. */
function continuesTime({ dependents }: Clause, { preposition, phrase }: Oblique): boolean {
  const last = dependents.at(-1);
  const followsNoun =
    last?.type === 'oblique' &&
    last.phrase.head.type === 'word' &&
    !hasClass(last.phrase, 'place', 'organization', 'person', 'animal', 'thing', 'vehicle');
  return followsNoun && preposition === SA && phrase.head.type === 'date';
}

function isStillUndone(clause: Clause): boolean {
  const verb = getVerb(clause);
  return verb !== undefined && getAspect(verb) === 'ongoing' && isNegated(clause);
}

/** Whether the clause has just named what is used, saved or needed, so that para sa gives the purpose. */
function takesPurpose(clause: Clause): boolean {
  const { predicate, dependents } = clause;
  const last = dependents.at(-1);
  if (last?.type !== 'argument') return false;
  if (predicate.type === 'modal') return predicate.modal.span.key === 'kailangan';
  const entry = getVerb(clause)?.entry;
  return PURPOSE_ROOTS.has(entry?.root ?? '') && last.case === (entry?.voice === 'actor' ? 'ng' : 'ang');
}

/** Whether the predicate takes `object` as its sa complement. */
function takesSaComplement(clause: Clause, object: NounPhrase): boolean {
  const { predicate } = clause;
  // A position tells where something exists: may parke sa tabi ng istasyon.
  if (predicate.type === 'existential') return isPosition(object);
  if (predicate.type !== 'verb' && predicate.type !== 'adjective') return false;
  const { senses, conditionalSenses = [], voice, affixClass } = predicate.lexeme.entry;
  if (predicate.type === 'adjective')
    return Boolean(senses[0].particle) && listArguments(clause, 'ng').length === 0;
  // An i- verb moves its subject to or from somewhere.
  if (affixClass === 'i' && !hasClass(object, 'body') && !isRelational(object)) return true;
  const hasSaSense = conditionalSenses.some(
    ({ marker, nounClass }) => marker === 'sa' && nounClass === 'any',
  );
  return voice === 'actor' && (Boolean(senses[0].particle) || hasSaSense);
}

/** Whether the predicate takes a phrase from beyond its noun arguments. Most adjectives and all nouns do not. */
function takesDistantOblique(clause: Clause, object: NounPhrase): boolean {
  const { predicate } = clause;
  if (predicate.type !== 'adjective') return predicate.type === 'verb' || predicate.type === 'existential';
  const [sense] = predicate.lexeme.entry.senses;
  const isVerbal = isJapaneseVerb(sense) || sense.wordClass === 'past-verb';
  return (
    sense.particle !== null ||
    ADJECTIVE_PARTICLES.has(sense.ja) ||
    POSTURES.has(sense.ja) ||
    (isVerbal && !hasClass(object, 'place')) ||
    hasComparative(clause)
  );
}

export function getClauseObliqueCost(clause: Clause, oblique: Oblique): number {
  const { preposition, phrase: object } = oblique;
  if (preposition === RATHER_THAN) return isNegated(clause) ? Infinity : 0.3;
  if (preposition === NOONG && object.head.type !== 'word' && isNonPast(clause)) return 2;
  // What is still undone is so now, and a past time tells which payment or event is meant: hindi pa nababayaran ang sahod noong Marso.
  if (preposition === NOONG && isStillUndone(clause)) return 1.2;
  if (hasClass(object, 'time')) return continuesTime(clause, oblique) ? 1.6 : 0.4;
  if (preposition === PARA && takesPurpose(clause)) return 0.3;
  const repeatCount = listDependents(clause, 'oblique').filter(
    (other) => other.preposition === preposition && !hasClass(other.phrase, 'time'),
  ).length;
  if (repeatCount === 0 && preposition === SA && takesSaComplement(clause, object)) return 0.3;
  const isAdjacent = listDependents(clause, 'argument').every(
    ({ isTopic, phrase }) => isTopic || getPronoun(phrase),
  );
  const baseCost = isAdjacent || takesDistantOblique(clause, object) ? 0.5 : 0.95;
  return baseCost + repeatCount * 0.6 + (clause.predicate.type === 'nominal' && preposition === SA ? 0.5 : 0);
}
