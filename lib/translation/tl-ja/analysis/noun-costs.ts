// What it costs to attach a modifier to the noun before it. Compare with clause-costs.ts: the cheaper site wins.
import { CLASSIFIER_NOUNS } from '../grammar/nouns';
import { YEARS_OF_AGE } from '../grammar/numbers';
import { HANGGANG, KAYSA, MULA, NOONG, PARA, PER_ITEM, PER_UNIT, SA, TOWARD } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import {
  getHeadLexeme,
  getPronoun,
  getSemanticClass,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  hasSentenceCoordinate,
  isActionNoun,
  isAnimate,
  isGerund,
  isInfinitiveClause,
  isRelational,
  listArguments,
  listDependents,
  listModifiers,
} from './features';
import type { Clause, Modifier, NounPhrase, Oblique } from './tree';

/** Nouns that a whole clause spells out: posibilidad na tumaas ang tubig. */
const CONTENT_NOUNS = createWordSet(
  'pagkakataon posibilidad panganib tsansa tiyansa balita katotohanan palatandaan senyales ebidensiya ebidensya patunay katibayan pag-asa paniniwala ideya teorya ulat pahayag babala abiso pangako hinala',
);

/** Whether the phrase names an action or an idea, which takes complements as a verb does. */
function isAbstract(phrase: NounPhrase): boolean {
  return hasClass(phrase, 'abstract', 'event', 'illness', 'document', 'money');
}

function isProper(phrase: NounPhrase): boolean {
  return (
    phrase.head.type === 'name' ||
    phrase.head.type === 'pronoun' ||
    getHeadLexeme(phrase)?.entry.pos === 'name'
  );
}

function getPossessorCost(phrase: NounPhrase, possessor: NounPhrase): number {
  const possessorCount = listModifiers(phrase, 'possessor').filter(
    (other) => !getPronoun(other.phrase) || getPronoun(possessor),
  ).length;
  if (phrase.head.type === 'pronoun' || phrase.head.type === 'relative') return Infinity;
  if (phrase.head.type === 'grammatical' && phrase.head.noun.rule.isAdverbial && !hasClass(possessor, 'time'))
    return Infinity;
  if (isGerund(phrase)) return possessorCount * 0.6;
  // A date or an hour narrows a day: bukas ng alas-otso, Marso ng taong ito.
  if (
    hasClass(phrase, 'time') &&
    ['date', 'grammatical'].includes(phrase.head.type) &&
    hasClass(possessor, 'time')
  )
    return possessor.head.type === 'amount' ? 0.7 : -0.4;
  if (phrase.head.type === 'amount' && getPronoun(possessor)) return 0.8;
  const baseCost = getPronoun(possessor) ? 0.1 : isRelational(phrase) ? 0.4 : 0.7;
  const isRestricted =
    isProper(phrase) || (phrase.head.type === 'grammatical' && phrase.head.noun.rule.isQuestion);
  const ownerCost =
    isAnimate(phrase) &&
    hasClass(possessor, 'animal', 'food', 'drink', 'money', 'clothing', 'substance', 'unit')
      ? 2
      : 0;
  return (
    ownerCost +
    baseCost +
    possessorCount * 0.9 +
    (isRestricted
      ? isAnimate(phrase) || phrase.head.type === 'grammatical'
        ? 3
        : isProper(possessor)
          ? 0.6
          : 1.8
      : 0)
  );
}

function getObliqueCost(phrase: NounPhrase, { preposition, phrase: object, offset }: Oblique): number {
  if (offset || [KAYSA, PER_ITEM, PER_UNIT].includes(preposition)) return Infinity;
  if (phrase.head.type === 'relative') return 3;
  if (phrase.head.type === 'pronoun' || (phrase.head.type === 'name' && phrase.head.isPersonal)) return 3;
  if (isGerund(phrase)) return 0.3;
  if (
    preposition === MULA &&
    phrase.head.type === 'amount' &&
    phrase.head.unit !== YEARS_OF_AGE &&
    hasClass(phrase, 'time', 'unit')
  )
    return hasClass(object, 'time') && object.head.type !== 'word' ? 1.2 : 0.2;
  if (hasClass(phrase, 'time') && phrase.head.type !== 'word') return 2;
  if (preposition === HANGGANG && !hasClass(phrase, 'abstract', 'event', 'money', 'document')) return 2.5;
  if (preposition === TOWARD) return isAnimate(phrase) ? 1.5 : 0.4;
  if (preposition === SA && isAnimate(phrase) && listModifiers(phrase, 'possessor').length > 0) return 1.6;
  if (preposition === PARA && hasClass(object, 'time')) return 0.2;
  if (preposition === NOONG && hasClass(phrase, 'money', 'event', 'document')) return 0.9;
  if (preposition === NOONG || hasClass(object, 'time'))
    return preposition === HANGGANG || preposition === MULA ? 1.2 : 1.6;
  // A letter or an order comes from its sender, whatever the verb.
  if (
    preposition === MULA &&
    hasClass(phrase, 'abstract', 'document') &&
    hasClass(object, 'organization', 'person')
  )
    return 0.45;
  if (preposition === PARA && isAnimate(object)) return getPronoun(object)?.person === 1 ? 1.1 : 0.7;
  // An action is more often the purpose of the clause than of a concrete noun.
  if (preposition === PARA && isActionNoun(object) && !hasClass(phrase, 'abstract', 'event', 'money'))
    return 0.65;
  if (preposition !== SA)
    return preposition.prefersNoun &&
      (!isAnimate(phrase) || (isAnimate(object) && preposition.takesList)) &&
      !getPronoun(object)
      ? 0.4
      : 1.2;
  const isCircumstance = object.head.type === 'amount' || getHeadLexeme(object)?.entry.tl === 'paraan';
  // A nationality after sa is its country, where the clause takes place.
  if (getHeadLexeme(object)?.entry.pos === 'name' && isAnimate(object)) return 1.6;
  if (isActionNoun(phrase) && isAnimate(object)) return 0.45;
  if (getPronoun(object) || (isCircumstance && phrase.head.type !== 'amount')) return 1.6;
  if (isProper(phrase) && !isProper(object) && !hasClass(object, 'place')) return 1.4;
  return isAbstract(phrase) && (isAbstract(object) || hasClass(object, 'body', 'substance')) ? 0.4 : 0.9;
}

function getRelativeCost(phrase: NounPhrase, clause: Clause): number {
  if (clause.predicate.type === 'nominal' && !getSubject(clause)) return Infinity;
  const linkedClauseCost =
    listDependents(clause, 'coordinate').reduce(
      (sum, { clause: next }) => sum + (getSubject(next) ? 2 : 0.1),
      0,
    ) +
    (hasSentenceCoordinate(clause) ? 1.5 : 0) +
    listDependents(clause, 'subordinate').length * 0.5;
  if (listDependents(clause, 'negator').some(({ negation }) => negation === 'prohibitive')) return 3;
  // In "gamot na ito ay …", ito belongs to the noun and starts no clause.
  if (
    listArguments(clause, 'ang').some(
      ({ isTopic, phrase: topic }) => isTopic && getPronoun(topic)?.attributive,
    ) &&
    !isAbstract(phrase)
  )
    return 4;
  const headCost =
    phrase.head.type === 'pronoun'
      ? 2.5
      : phrase.head.type === 'amount' && hasClass(phrase, 'time')
        ? 1.2
        : 0;
  // A clause with its own subject states the content of an abstract noun: balita na umalis siya.
  const gapCost = getSubject(clause)
    ? hasClass(phrase, 'abstract', 'time', 'document') || clause.predicate.type === 'adjective'
      ? 0.9
      : 2.2
    : 0.4;
  const contentBonus =
    getSubject(clause) && CONTENT_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '') ? -0.8 : 0;
  const verb = getVerb(clause);
  // A place has no abilities (matanda sa bahay na hindi makalakad), and a time does nothing.
  const isAbility =
    verb?.entry.voice === 'actor' && (verb.entry.affixClass === 'maka' || verb.steps.includes('ability'));
  const isTimeAsActor =
    hasClass(phrase, 'time') &&
    verb?.entry.voice === 'actor' &&
    verb.entry.senses[0].isTransitive === true &&
    !getSubject(clause) &&
    !isInfinitiveClause(clause);
  const actorCost = (isAbility && hasClass(phrase, 'place')) || isTimeAsActor ? 1.5 : 0;
  const infinitiveCost =
    isInfinitiveClause(clause) && isAnimate(phrase) ? (verb?.entry.affixClass === 'um' ? 0.3 : 1) : 0;
  return (
    gapCost +
    contentBonus +
    actorCost +
    headCost +
    linkedClauseCost +
    infinitiveCost +
    (hasQuestionWord(clause) ? 2 : 0)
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
    return namesGroup && !hasClass(attribute, 'time', 'unit') ? 0.9 : 3;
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
  const last = phrase.modifiers[phrase.modifiers.length - 1];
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
      return distanceCost + getObliqueCost(phrase, modifier);
    case 'relative':
      return distanceCost + getRelativeCost(phrase, modifier.clause);
    case 'attribute':
      return isClassifiedBy(phrase, modifier.phrase)
        ? 0.2
        : distanceCost + getAttributeCost(phrase, modifier.phrase);
    case 'label':
      // A name labels a common noun rather than another name: probinsiya ng Tsina na Fujian.
      if (isProper(phrase) && isProper(modifier.phrase)) return distanceCost + 1.2;
      return distanceCost + (isAnimate(modifier.phrase) && !isAnimate(phrase) ? 1.2 : 0);
    case 'apposition':
      return (
        distanceCost +
        (phrase.head.type === 'pronoun' || hasClass(phrase, 'time')
          ? 1.5
          : isProper(phrase) !== isProper(modifier.phrase)
            ? 0
            : 0.5)
      );
    case 'demonstrative':
      // In "empleyado ng kumpanyang ito", ito points to the company and splits the dictionary's compound.
      return distanceCost + (isAnimate(phrase) && getHeadLexeme(phrase)?.span.key.includes(' ng ') ? 2.5 : 0);
    default:
      return distanceCost;
  }
}
