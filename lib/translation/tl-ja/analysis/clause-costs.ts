// What it costs to attach a dependent to the predicate before it. Compare with noun-costs.ts: the cheaper site wins.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { ADJECTIVE_PARTICLES, EVALUATIVE_ADJECTIVES, POSTURES } from '../grammar/adjectives';
import { AND, OR } from '../grammar/conjunctions';
import { SA } from '../grammar/prepositions';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { AUXILIARY_VERBS, INFINITIVE_ENDINGS } from '../grammar/verb-complements';
import { LANGUAGE_VERBS } from '../grammar/verbs';
import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasComparative,
  hasQuestionWord,
  isAnimate,
  isCopular,
  isGerund,
  isInfinitiveClause,
  isQuestionPhrase,
  isQuoting,
  listArguments,
  listDependents,
} from './features';
import type { Lexeme } from './lexemes';
import type { Argument, Clause, Dependent, LinkedClause, NounPhrase, Oblique } from './tree';

function getActorVoiceNgCost(clause: Clause, verb: Lexeme, phrase: NounPhrase, ngCount: number): number {
  // The dictionary lists some ma- verbs as intransitive that also take an agent: natapos ko ang trabaho.
  const mayHaveAgent = verb.entry.affixClass === 'ma' || verb.entry.affixClass === 'ma-an';
  // A bare English verb has no voice: check mo.
  if (verb.entry.isEnglish && verb.entry.affixClass === 'none' && ngCount === 0) return 0;
  // The recent past has no ang phrase: kakauwi ko lang.
  if (getAspect(verb) === 'recent' && ngCount === 0 && !getSubject(clause)) return 0;
  if (getPronoun(phrase)?.person) return mayHaveAgent && ngCount === 0 ? 0.8 : 3.5;
  const awaitsExperiencer =
    listDependents(clause, 'modal').some(({ modal }) => modal.rule.hasExperiencer) &&
    !listArguments(clause, 'ng').some((each) => each.isExperiencer);
  if (ngCount > 0) return awaitsExperiencer && ngCount === 1 ? 0.6 : 2;
  const followsSubject = listArguments(clause, 'ang').some(
    (subject) => !subject.isTopic && subject.phrase.head.type !== 'pronoun',
  );
  if (!followsSubject)
    return verb.entry.affixClass === 'ma-an' || verb.entry.senses.some((sense) => sense.isTransitive)
      ? 0
      : isAnimate(phrase)
        ? 1
        : 0.3;
  return verb.entry.senses[0].isTransitive && !isAnimate(phrase) ? 0.2 : 1.5;
}

function getOtherVoiceNgCost(
  clause: Clause,
  verb: Lexeme,
  phrase: NounPhrase,
  ngArguments: readonly Argument[],
): number {
  const takesTheme =
    verb.entry.voice !== 'object' || (verb.entry.affixClass !== 'in' && verb.entry.affixClass !== 'i');
  if (ngArguments.length > 1) return Infinity;
  if (ngArguments.length === 1) {
    if (getPronoun(phrase)?.person) return 3;
    const followsThing = listArguments(clause, 'ang').some(
      (argument) =>
        !argument.isTopic &&
        argument.phrase.head.type === 'word' &&
        hasClass(argument.phrase, 'abstract', 'event', 'time'),
    );
    // After a thing, a person is the agent: hiniraman ako ng pera ng kaibigan ko.
    if (
      takesTheme &&
      isAnimate(phrase) &&
      !isAnimate(ngArguments[0]?.phrase) &&
      isAnimate(getSubject(clause))
    )
      return 0.4;
    if (verb.entry.voice === 'object') return takesTheme ? 1.2 : 2;
    return isAnimate(phrase) || followsThing ? 1 : 0.1;
  }
  const subject = listArguments(clause, 'ang').find((argument) => !argument.isTopic)?.phrase;
  if (!subject || subject.head.type === 'pronoun') return 0;
  // What is given or fed follows its recipient: painumin ang bata ng gatas.
  if (
    isAnimate(subject) &&
    !isAnimate(phrase) &&
    (verb.entry.voice === 'location' || verb.entry.senses[0].particle === 'に')
  )
    return 0.3;
  return isAnimate(subject) && isAnimate(phrase) && !getPronoun(phrase) ? 0.8 : 1.2;
}

function getNgCost(clause: Clause, phrase: NounPhrase): number {
  const { predicate } = clause;
  const ngArguments = listArguments(clause, 'ng').filter((argument) => !argument.isExperiencer);
  switch (predicate.type) {
    case 'verb':
      return predicate.lexeme.entry.voice === 'actor'
        ? getActorVoiceNgCost(clause, predicate.lexeme, phrase, ngArguments.length)
        : getOtherVoiceNgCost(clause, predicate.lexeme, phrase, ngArguments);
    case 'modal':
      if (getSubject(clause)?.head.type === 'word') return ngArguments.length === 0 ? 1 : Infinity;
      return ngArguments.length < 2
        ? getPronoun(ngArguments[0]?.phrase)
          ? 0
          : 0.8 * ngArguments.length
        : Infinity;
    case 'adjective':
      if (ngArguments.length > 0) return Infinity;
      if (phrase.head.type === 'amount') return -0.3;
      return predicate.lexeme.steps.includes('intensive') && !getSubject(clause) ? 0 : 1.8;
    case 'nominal':
      // The subject pronoun splits a noun from its possessor: anak siya ni Ana.
      return getPronoun(getSubject(clause)) && ngArguments.length === 0 ? 0.8 : Infinity;
    default:
      return getPronoun(getSubject(clause)) && ngArguments.length === 0 ? 1.5 : Infinity;
  }
}

/** Whether the clause so far ends in a sa phrase whose noun a following ng phrase more likely owns: sa loob ng bahay. */
function endsWithOwnableNoun({ dependents }: Clause): boolean {
  const last = dependents[dependents.length - 1];
  if (last?.type !== 'oblique' || last.phrase.head.type !== 'word') return false;
  return (
    !isAnimate(last.phrase) &&
    !last.phrase.modifiers.some((modifier) => modifier.type === 'possessor' && getPronoun(modifier.phrase))
  );
}

/** Returns what it costs for the predicate to be said of `subject`. */
export function getSubjectCost({ predicate }: Clause, subject: NounPhrase): number {
  if (predicate.type === 'verb')
    return REPORTING_PSEUDO_VERBS.includes(predicate.lexeme.entry.tl) && !getPronoun(subject) ? 2 : 0;
  if (predicate.type !== 'nominal') return 0;
  // A shop is open (bukas) rather than tomorrow.
  if (predicate.phrase.head.type === 'grammatical' && hasClass(predicate.phrase, 'time')) {
    return hasClass(subject, 'place', 'organization', 'thing', 'body') || getPronoun(subject)?.person
      ? 1.5
      : 0;
  }
  // With a person as its subject, a root is a verb (sayaw tayo) rather than a noun.
  return getPronoun(subject)?.person &&
    hasClass(predicate.phrase, 'abstract', 'event', 'thing', 'money', 'document', 'substance') &&
    predicate.phrase.head.type === 'word' &&
    !isQuestionPhrase(predicate.phrase)
    ? 2
    : 0;
}

function getArgumentCost(clause: Clause, argument: Argument): number {
  if (argument.case === 'ng')
    return getNgCost(clause, argument.phrase) + (endsWithOwnableNoun(clause) ? 1.2 : 0);
  if (argument.case === 'ang') return getSubject(clause) ? Infinity : getSubjectCost(clause, argument.phrase);
  if (isGerund(argument.phrase)) return 0.5;
  return isCopular(getVerb(clause)) && listArguments(clause, 'bare').length === 0 ? 0 : Infinity;
}

function getObliqueCost(clause: Clause, oblique: Oblique): number {
  const { predicate, dependents } = clause;
  if (hasClass(oblique.phrase, 'time')) {
    // "Katapusan ng Hunyo" is one time, not two.
    const last = dependents[dependents.length - 1];
    return last?.type === 'oblique' &&
      last.phrase.head.type === 'word' &&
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
    Boolean(getVerb(clause)?.entry.senses[0].particle);
  if (awaitsSaPhrase) return 0.3;
  const baseCost =
    isGoverned || predicate.type === 'verb' || predicate.type === 'existential' || isAdjacent ? 0.5 : 0.95;
  return (
    baseCost + similarCount * 0.6 + (predicate.type === 'nominal' && oblique.preposition === SA ? 0.5 : 0)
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
  if (isQuoting(verb)) return getSubject(clause) && !getPronoun(getSubject(clause)) ? 0.8 : 0.2;
  if (isInfinitiveClause(complement)) {
    const isGoverning =
      INFINITIVE_ENDINGS.has(word) || AUXILIARY_VERBS.has(word) || EVALUATIVE_ADJECTIVES.has(word);
    return isGoverning ? 0.2 : predicate.type === 'verb' || predicate.type === 'adjective' ? 0.7 : 2;
  }
  if (predicate.type === 'adjective')
    return complement.predicate.type === 'verb' || getSubject(complement) ? 0.8 : 2;
  return predicate.type === 'verb' ? 1.4 : 2.5;
}

function getCoordinateCost(clause: Clause, { conjunction, clause: next }: LinkedClause): number {
  const isLoneNoun = (each: Clause): boolean => each.predicate.type === 'nominal' && !getSubject(each);
  if (conjunction !== AND && conjunction !== OR) return 0.3;
  if (isLoneNoun(next) || isLoneNoun(clause)) return 3;
  // After an object, a lone infinitive that is also a noun is a second object: baon at inumin.
  if (next.dependents.length === 0 && getVerb(next) && listArguments(clause, 'ng').length > 0) return 1.2;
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
        getLanguageBonus(clause, dependent.phrase) +
        (followsClause(clause) ? 1 : 0)
      );
    case 'oblique':
      return (
        getObliqueCost(clause, dependent) +
        getLanguageBonus(clause, dependent.phrase) +
        (followsClause(clause) ? 0.4 : 0)
      );
    case 'complement':
      return getComplementCost(clause, dependent.clause);
    case 'coordinate':
      return getCoordinateCost(clause, dependent);
    case 'quotation':
      return isQuoting(getVerb(clause)) ? 0 : 3;
    case 'adverb':
      return dependent.adverb.rule.isQuestion ? 3 : 0.3;
    case 'subordinate':
      return hasQuestionWord(dependent.clause) && !getVerb(clause) && clause.predicate.type !== 'adjective'
        ? 2
        : 0.3 + (hasQuestionWord(dependent.clause) && getSubject(clause)?.head.type === 'word' ? 0.6 : 0);
    default:
      return 0.4;
  }
}
