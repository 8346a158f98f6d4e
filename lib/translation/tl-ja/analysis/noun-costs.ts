// What it costs to attach a modifier to the noun before it. Compare with clause-costs.ts: the cheaper site wins.
import { CLASSIFIER_NOUNS } from '../grammar/nouns';
import { createWordSet } from '../grammar/table';
import { sumCosts, type CostRule } from './cost-rules';
import {
  getHeadLexeme,
  getPronoun,
  getSemanticClass,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  hasSentenceCoordinate,
  isAnimate,
  isGerund,
  isInfinitiveClause,
  isRelational,
  isTransitiveActorVerb,
  listArguments,
  listDependents,
  listModifiers,
} from './features';
import { hasNegator } from './negation';
import { isAbstract, isNationality, isProper, NOUN_HOMOGRAPH_PATIENTS } from './noun-features';
import { getNounObliqueCost } from './oblique-costs';
import type { Clause, Modifier, NounPhrase } from './tree';

/** Nouns that a whole clause spells out: posibilidad na tumaas ang tubig. */
const CONTENT_NOUNS = createWordSet(
  'pagkakataon posibilidad panganib tsansa tiyansa balita katotohanan palatandaan senyales ebidensiya ebidensya patunay katibayan pag-asa paniniwala ideya teorya ulat pahayag babala abiso pangako hinala',
);

const PARTICIPLE_ROOTS = createWordSet('gawa luto bili bigay kuha sulat tanim');

/** A name or a question word seldom has a possessor, except for a place in a larger one: Lungsod ng Quezon. */
function getProperHeadCost(phrase: NounPhrase, possessor: NounPhrase): number {
  if (phrase.head.type === 'grammatical') return phrase.head.noun.rule.isQuestion ? 3 : 0;
  if (!isProper(phrase)) return 0;
  if (isAnimate(phrase)) return 3;
  return isProper(possessor) ? 0.6 : 1.8;
}

function getPossessorCost(phrase: NounPhrase, possessor: NounPhrase): number {
  const possessorCount = listModifiers(phrase, 'possessor').filter(
    (other) => !getPronoun(other.phrase) || getPronoun(possessor),
  ).length;
  if (phrase.head.type === 'pronoun' || phrase.head.type === 'relative') return Infinity;
  if (phrase.head.type === 'grammatical' && phrase.head.noun.rule.isAdverbial && !hasClass(possessor, 'time'))
    return Infinity;
  if (isGerund(phrase)) return possessorCount * 0.6;
  // With mo, a noun that is also an infinitive (inumin, "a drink") is an instruction: isang tableta ang inumin mo.
  if (
    NOUN_HOMOGRAPH_PATIENTS.has(getHeadLexeme(phrase)?.span.key ?? '') &&
    getPronoun(possessor)?.person === 2
  )
    return 1.2;
  // A date or an hour narrows a day: bukas ng alas-otso, Hunyo ng susunod na taon.
  if (
    hasClass(phrase, 'time') &&
    ['date', 'grammatical'].includes(phrase.head.type) &&
    hasClass(possessor, 'time')
  )
    return possessor.head.type === 'amount' ? 0.7 : -0.4;
  if (phrase.head.type === 'amount' && getPronoun(possessor)) return 0.8;
  const nounCost = isRelational(phrase) ? 0.4 : 0.7;
  // A person does not belong to a thing, which is then the verb's object: bumili ang nanay ng gatas.
  const isOwnedByThing =
    isAnimate(phrase) &&
    hasClass(possessor, 'animal', 'food', 'drink', 'money', 'clothing', 'substance', 'unit');
  // What a nationality owns in the singular belongs to its country: kasaysayan ng Hapon.
  const namesCountry =
    isNationality(possessor) &&
    !possessor.isPlural &&
    possessor.modifiers.length === 0 &&
    hasClass(phrase, 'abstract', 'place', 'organization');
  return (
    (isOwnedByThing ? 2 : 0) +
    (namesCountry ? 0.4 : 0) +
    (getPronoun(possessor) ? 0.1 : nounCost) +
    possessorCount * 0.9 +
    getProperHeadCost(phrase, possessor)
  );
}

interface RelativeSite {
  noun: NounPhrase;
  clause: Clause;
}

const RELATIVE_RULES: readonly CostRule<RelativeSite>[] = [
  {
    cost: -0.8,
    applies: ({ noun, clause }) =>
      getSubject(clause) !== undefined && CONTENT_NOUNS.has(getHeadLexeme(noun)?.entry.tl ?? ''),
  },
  // A place has no abilities (matanda sa bahay na hindi makalakad), and a time does nothing.
  { cost: 1.5, applies: ({ noun, clause }) => hasClass(noun, 'place') && statesAbility(clause) },
  { cost: 1.5, applies: ({ noun, clause }) => hasClass(noun, 'time') && lacksTransitiveActor(clause) },
  { cost: 2.5, applies: ({ noun }) => noun.head.type === 'pronoun' },
  // The root of a verb of making or giving describes a thing by its agent: adobong luto ni Nanay.
  { cost: -2.2, applies: ({ noun, clause }) => !isAnimate(noun) && isRootParticiple(clause) },
  // The linker of a question word stands for ang, so the clause is its subject: sinong may susi?
  {
    cost: 2,
    applies: ({ noun }) => noun.head.type === 'grammatical' && noun.head.noun.rule.isQuestion === true,
  },
  { cost: 1.2, applies: ({ noun }) => noun.head.type === 'amount' && hasClass(noun, 'time') },
  { cost: 2, applies: ({ clause }) => hasQuestionWord(clause) },
];

export function isRootParticiple(clause: Clause): boolean {
  const verb = getVerb(clause);
  return (
    verb !== undefined &&
    verb.entry.voice !== 'actor' &&
    PARTICIPLE_ROOTS.has(verb.span.key) &&
    listArguments(clause, 'ng').some(({ phrase }) => isAnimate(phrase))
  );
}

function statesAbility(clause: Clause): boolean {
  const verb = getVerb(clause);
  return (
    verb?.entry.voice === 'actor' && (verb.entry.affixClass === 'maka' || verb.steps.includes('ability'))
  );
}

function lacksTransitiveActor(clause: Clause): boolean {
  return isTransitiveActorVerb(getVerb(clause)) && !getSubject(clause) && !isInfinitiveClause(clause);
}

/** A clause with its own subject has no gap for the noun, and can only state its content: balita na umalis siya. */
function getGapCost({ noun, clause }: RelativeSite): number {
  if (!getSubject(clause)) return 0.4;
  return hasClass(noun, 'abstract', 'time', 'document') || clause.predicate.type === 'adjective' ? 0.9 : 2.2;
}

/** A linked clause belongs to the main clause more often than to a relative one. */
function getLinkedClauseCost(clause: Clause): number {
  const coordinateCost = listDependents(clause, 'coordinate').reduce(
    (sum, { clause: next }) => sum + (getSubject(next) ? 2 : 0.1),
    0,
  );
  return (
    coordinateCost +
    (hasSentenceCoordinate(clause) ? 1.5 : 0) +
    listDependents(clause, 'subordinate').length * 0.5
  );
}

/** An infinitive after a person is what the main verb has them do. An -um- form may also be completed. */
function getInfinitiveCost({ noun, clause }: RelativeSite): number {
  if (!isInfinitiveClause(clause) || !isAnimate(noun)) return 0;
  if (getVerb(clause)?.entry.affixClass === 'um') return 0.3;
  return isProper(noun) ? 3 : 1;
}

function getRelativeCost(noun: NounPhrase, clause: Clause): number {
  if (clause.predicate.type === 'nominal' && !getSubject(clause)) return Infinity;
  if (hasNegator(clause, 'prohibitive')) return 3;
  // In "gamot na ito ay …", ito belongs to the noun and starts no clause.
  const hasDemonstrativeTopic = listArguments(clause, 'ang').some(
    ({ isTopic, phrase }) => isTopic && getPronoun(phrase)?.attributive,
  );
  if (hasDemonstrativeTopic && !isAbstract(noun)) return 4;
  const site = { noun, clause };
  return (
    getGapCost(site) + sumCosts(RELATIVE_RULES, site) + getLinkedClauseCost(clause) + getInfinitiveCost(site)
  );
}

/** Whether the head only names the class of the noun after it: wikang Hapon, bansang Hapon. */
function isClassifiedBy(phrase: NounPhrase, member: NounPhrase): boolean {
  return (
    CLASSIFIER_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '') &&
    hasClass(member, 'language', 'place') &&
    getSemanticClass(member) === getSemanticClass(phrase)
  );
}

function getAttributeCost(phrase: NounPhrase, attribute: NounPhrase): number {
  if (phrase.head.type === 'pronoun') {
    const namesGroup = attribute.isPlural || attribute.head.type !== 'word';
    return namesGroup && !hasClass(attribute, 'time', 'unit', 'money') ? 0.9 : 3;
  }
  // In "hepe nitong gusali", nito belongs to the noun after it.
  if (listModifiers(phrase, 'possessor').some((each) => getPronoun(each.phrase)?.attributive)) return 2;
  if (phrase.head.type === 'amount' && hasClass(phrase, 'person') && !isAnimate(attribute)) return 2;
  const isPrice = attribute.head.type === 'amount' && hasClass(attribute, 'money');
  if (isPrice && hasClass(phrase, 'person', 'organization')) return 2;
  return phrase.head.type === 'grammatical' && !hasClass(phrase, 'time') ? 1.8 : 0.9;
}

/** What follows another modifier belongs to that modifier more often than to the head. */
function getSkippedModifierCost(phrase: NounPhrase, modifier: Modifier): number {
  if (phrase.head.type === 'list' && (modifier.type === 'relative' || modifier.type === 'attribute'))
    return 0.2;
  const last = phrase.modifiers.at(-1);
  if (last?.type === 'relative' && last.followsHead) {
    const isBareAdjective = last.clause.predicate.type === 'adjective' && last.clause.dependents.length === 0;
    return isBareAdjective && modifier.type !== 'oblique' ? 0 : 0.45;
  }
  if ((last?.type !== 'oblique' && last?.type !== 'possessor') || getPronoun(last.phrase)) return 0;
  // A person ends the phrase that names the actor of a gerund: pag-inom ng bata ng gamot.
  return modifier.type === 'possessor' && !isAnimate(last.phrase) ? 0.5 : 0.05;
}

export function getModifierCost(phrase: NounPhrase, modifier: Modifier): number {
  const distanceCost = phrase.modifiers.length * 0.02 + getSkippedModifierCost(phrase, modifier);
  switch (modifier.type) {
    case 'possessor':
      return distanceCost + getPossessorCost(phrase, modifier.phrase);
    case 'oblique':
      return distanceCost + getNounObliqueCost(phrase, modifier);
    case 'relative':
      return distanceCost + getRelativeCost(phrase, modifier.clause);
    case 'attribute':
      return isClassifiedBy(phrase, modifier.phrase)
        ? 0.2
        : distanceCost + getAttributeCost(phrase, modifier.phrase);
    case 'label':
      // A name labels a common noun rather than another name: lungsod ng Japan na Nara.
      if (isProper(phrase) && isProper(modifier.phrase)) return distanceCost + 1.2;
      return distanceCost + (isAnimate(modifier.phrase) && !isAnimate(phrase) ? 1.2 : 0);
    case 'apposition':
      if (phrase.head.type === 'pronoun' || hasClass(phrase, 'time')) return distanceCost + 1.5;
      // An apposition usually pairs a name with a description.
      return distanceCost + (isProper(phrase) === isProper(modifier.phrase) ? 0.5 : 0);
    case 'demonstrative':
      // In "may-ari ng bahay na ito", ito points to the house and splits the dictionary's compound.
      return distanceCost + (isAnimate(phrase) && getHeadLexeme(phrase)?.span.key.includes(' ng ') ? 2.5 : 0);
    default:
      return distanceCost;
  }
}
