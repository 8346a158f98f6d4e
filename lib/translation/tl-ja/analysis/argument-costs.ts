// What it costs to attach an ang, ng or bare phrase to the predicate before it.
import { RELATIONAL_NOUNS } from '../grammar/function-words';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { createWordSet } from '../grammar/table';
import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasExperiencerModal,
  isAnimate,
  isCopular,
  isGerund,
  isInfinitiveClause,
  isQuestionPhrase,
  isRelational,
  isTransitiveActorVerb,
  listArguments,
  listDependents,
} from './features';
import type { Lexeme } from './lexemes';
import {
  findLastNoun,
  hasPossessor,
  isDefinite,
  isEstablishment,
  isJurisdiction,
  isNationality,
} from './noun-features';
import type { Argument, Clause, NounPhrase, Predicate } from './tree';

const NAMING_VERBS = createWordSet('tawagin ituring');
const BUILDING_ROOTS = createWordSet('tayo tatag gawa');
/** The object of these is usually a person: naghahanap kami ng doktor. */
const PERSON_OBJECT_ROOTS = createWordSet('hanap alaga sundo');
/** A ng phrase after these names what is compared: pareho kami ng paaralan. */
const COMPARING_ADJECTIVES = createWordSet('pareho magkapareho magkaiba magkatulad');

function getActorVoiceNgCost(clause: Clause, verb: Lexeme, phrase: NounPhrase, ngCount: number): number {
  // The dictionary lists some ma- verbs as intransitive that also take an agent: natapos ko ang trabaho.
  const mayHaveAgent = verb.entry.affixClass === 'ma' || verb.entry.affixClass === 'ma-an';
  // A bare English verb has no voice: check mo.
  if (verb.entry.isEnglish && verb.entry.affixClass === 'none' && ngCount === 0) return 0;
  // The recent past has no ang phrase: kakauwi ko lang.
  if (getAspect(verb) === 'recent' && ngCount === 0 && !getSubject(clause)) return 0;
  if (getPronoun(phrase)?.person) return mayHaveAgent && ngCount === 0 ? 0.8 : 3.5;
  const lacksExperiencer =
    hasExperiencerModal(clause) && !listArguments(clause, 'ng').some((each) => each.isExperiencer);
  if (ngCount > 0) return lacksExperiencer && ngCount === 1 ? 0.6 : 2;
  const isPersonObject = PERSON_OBJECT_ROOTS.has(verb.entry.root ?? '') && !isDefinite(phrase);
  // After kami or sila, a person is one of them: nag-usap kami ng guro.
  if (
    getPronoun(getSubject(clause))?.member &&
    hasClass(phrase, 'person') &&
    verb.entry.affixClass === 'mag' &&
    !isPersonObject
  )
    return 0.8;
  const followsSubject = listArguments(clause, 'ang').some(
    (subject) => !subject.isTopic && subject.phrase.head.type !== 'pronoun',
  );
  if (followsSubject) return getObjectAfterSubjectCost(clause, phrase);
  if (verb.entry.affixClass === 'ma-an' || verb.entry.senses.some((sense) => sense.isTransitive)) return 0;
  return isAnimate(phrase) ? 1 : 0.3;
}

/** Whether `phrase` is what an institution builds, opens or hires: nagtayo ang lungsod ng bagong tulay. */
function isInstitutionObject(clause: Clause, phrase: NounPhrase): boolean {
  const last = clause.dependents.at(-1);
  if (last?.type !== 'argument' || last.case !== 'ang' || !lacksObject(clause) || isDefinite(phrase))
    return false;
  // Unless it is what gets built, a bare place contains the subject: nagsara ang kantina ng paaralan.
  const isBarePlace =
    hasClass(phrase, 'place', 'organization') && phrase.modifiers.length === 0 && !phrase.isPlural;
  const isBuilt = BUILDING_ROOTS.has(getVerb(clause)?.entry.root ?? '');
  return isEstablishment(last.phrase) && (isBuilt || !isBarePlace);
}

/** A ng phrase after a noun subject is its possessor, unless the subject can act on it. */
function getObjectAfterSubjectCost(clause: Clause, object: NounPhrase): number {
  if (isInstitutionObject(clause, object)) return 0.2;
  if (isJurisdiction(object)) return 1.5;
  const subject = getSubject(clause);
  const canAct =
    isAnimate(subject) || hasClass(subject, 'organization', 'place') || subject?.head.type !== 'word';
  return isTransitiveActorVerb(getVerb(clause)) && canAct && !isAnimate(object) ? 0.2 : 1.5;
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
    return isAnimate(phrase) || followsThing || hasClass(phrase, 'place') ? 1 : 0.1;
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
      // Before an infinitive, ng is a misspelled nang: ayaw ko ng kumain.
      if (phrase.head.type === 'relative' && isInfinitiveClause(phrase.head.clause)) return 4;
      if (getSubject(clause)?.head.type === 'word') return ngArguments.length === 0 ? 1 : Infinity;
      if (ngArguments.length > 1) return Infinity;
      return ngArguments.length === 0 || getPronoun(ngArguments[0]?.phrase) ? 0 : 0.8;
    case 'adjective':
      if (ngArguments.length > 0) return Infinity;
      // After an adjective of likeness, a bare number is no difference: pareho ang presyo ng dalawa.
      if (phrase.head.type === 'amount')
        return !phrase.head.unit && COMPARING_ADJECTIVES.has(predicate.lexeme.entry.tl) ? 1.8 : -0.3;
      if (COMPARING_ADJECTIVES.has(predicate.lexeme.entry.tl) && getPronoun(getSubject(clause))) return 0;
      return predicate.lexeme.steps.includes('intensive') && !getSubject(clause) ? 0 : 1.8;
    case 'nominal':
      // The subject pronoun splits a noun from its possessor: anak siya ni Ana.
      return getPronoun(getSubject(clause)) && ngArguments.length === 0 ? 0.8 : Infinity;
    default:
      return getPronoun(getSubject(clause)) && ngArguments.length === 0 ? 1.5 : Infinity;
  }
}

function lacksObject(clause: Clause): boolean {
  return (
    isTransitiveActorVerb(getVerb(clause)) &&
    listArguments(clause, 'ng').every(({ isExperiencer }) => isExperiencer)
  );
}

/** Returns what it costs for the ng phrase `phrase` to skip the noun before it, which it more likely owns: sa loob ng bahay. */
function getSkippedNounCost(clause: Clause, phrase: NounPhrase): number {
  const { dependents } = clause;
  const last = dependents.at(-1);
  // The dictionary also lists some of these phrases as adverbs: sa labas.
  if (last?.type === 'manner' && RELATIONAL_NOUNS.has(last.lexeme.span.key.replace(/^sa /, ''))) return 1.5;
  const isAdjacent = last?.type === 'oblique' || (last?.type === 'argument' && !last.isTopic);
  if (!isAdjacent || getPronoun(last.phrase) || isInstitutionObject(clause, phrase)) return 0;
  if (last.type === 'argument' && last.case === 'bare') {
    // The agent follows the name that it gives: tinatawag siyang Totoy ng mga kaibigan niya.
    const lacksAgent =
      NAMING_VERBS.has(getVerb(clause)?.entry.tl ?? '') && listArguments(clause, 'ng').length === 0;
    return lacksAgent && isAnimate(phrase) ? 0 : 1.2;
  }
  const noun = findLastNoun(last.phrase);
  const isPlace =
    hasClass(phrase, 'place', 'organization') || (phrase.head.type === 'name' && !phrase.head.isPersonal);
  if (isPlace && (!isAnimate(noun) || last.type === 'oblique')) return 1;
  if (noun.head.type !== 'word') return 0;
  if (isRelational(noun) && !hasPossessor(noun)) return 1.5;
  if (isAnimate(noun)) return last.type === 'oblique' && isAnimate(phrase) ? 0.8 : 0;
  // A shop or an office is where one gets a thing, and is not its property: bumili sa botika ng gamot.
  if (isEstablishment(noun) && lacksObject(clause) && !hasClass(phrase, 'person', 'animal', 'vehicle'))
    return 0;
  const isOwned = hasPossessor(noun) && !hasClass(noun, 'abstract', 'event', 'unit');
  if (last.type === 'oblique') return isOwned ? 0 : 1.2;
  return noun !== last.phrase && hasClass(noun, 'abstract', 'event') ? 1 : 0;
}

/** Returns what it costs for the predicate to be said of `subject`. */
export function getSubjectCost(predicate: Predicate, subject: NounPhrase): number {
  if (predicate.type === 'verb') {
    const { entry, steps } = predicate.lexeme;
    // tayo after a root is its actor: nood tayo.
    if (steps.includes('root') && entry.voice !== 'actor' && getPronoun(subject)?.isInclusive) return 2;
    return REPORTING_PSEUDO_VERBS.includes(entry.tl) && !getPronoun(subject) ? 2 : 0;
  }
  if (predicate.type !== 'nominal') return 0;
  // A shop is open (bukas) rather than tomorrow.
  if (predicate.phrase.head.type === 'grammatical' && hasClass(predicate.phrase, 'time')) {
    return hasClass(subject, 'place', 'organization', 'thing', 'body') || getPronoun(subject)?.person
      ? 1.5
      : 0;
  }
  // A person is Japanese (Hapon), and an event is in the afternoon.
  if (predicate.phrase.head.type === 'word' && hasClass(predicate.phrase, 'time') && isAnimate(subject))
    return 1.5;
  if (isNationality(predicate.phrase) && hasClass(subject, 'event', 'time')) return 1.5;
  // With a person as its subject, a root is a verb (sayaw tayo) rather than a noun.
  return getPronoun(subject)?.person &&
    hasClass(
      predicate.phrase,
      'abstract',
      'event',
      'thing',
      'money',
      'document',
      'substance',
      'food',
      'plant',
    ) &&
    predicate.phrase.head.type === 'word' &&
    !isQuestionPhrase(predicate.phrase)
    ? 2
    : 0;
}

/** A personal pronoun takes the clause's second position, and so never follows a noun argument. */
export function getLatePronounCost(clause: Clause, { phrase }: Argument): number {
  const followsNoun = listDependents(clause, 'argument').some(
    (each) =>
      !each.isTopic && !each.isExperiencer && each.case !== 'bare' && each.phrase.head.type === 'word',
  );
  return followsNoun && getPronoun(phrase)?.person ? 1.8 : 0;
}

export function getArgumentCost(clause: Clause, argument: Argument): number {
  if (argument.case === 'ng')
    return getNgCost(clause, argument.phrase) + getSkippedNounCost(clause, argument.phrase);
  if (argument.case === 'ang')
    return getSubject(clause) ? Infinity : getSubjectCost(clause.predicate, argument.phrase);
  if (isGerund(argument.phrase)) return 0.5;
  return isCopular(getVerb(clause)) && listArguments(clause, 'bare').length === 0 ? 0 : Infinity;
}
