// Questions about the clause tree that analysis and generation both ask.
import type { SemanticClass } from '@/lib/dictionary/entry';

import { MORE } from '../grammar/adverbs';
import { AND, SERIES_FORMS, type Conjunction } from '../grammar/conjunctions';
import { RELATIONAL_NOUNS } from '../grammar/function-words';
import { HUMAN_ADJECTIVES } from '../grammar/nouns';
import type { Pronoun } from '../grammar/pronouns';
import { COPULAR_VERBS } from '../grammar/pseudo-verbs';
import { createWordSet } from '../grammar/table';
import { HUMAN_EVENT_VERBS, INVOLUNTARY_VERBS, KNOWING_VERBS, QUOTING_VERBS } from '../grammar/verbs';
import type { Lexeme } from './lexemes';
import type { Argument, Clause, Dependent, Head, Modifier, NounPhrase } from './tree';

/** The roots of verbs that are done only to people: ang mga nabakunahan. */
const HUMAN_PATIENT_ROOTS = createWordSet('bakuna opera hawa salanta sugat imbita anyaya aresto');

/** An -um- verb has one form for the infinitive and the completed aspect; that form is `unmarked`. */
export type Aspect = 'infinitive' | 'unmarked' | 'completed' | 'recent' | 'ongoing' | 'future' | 'stative';

export function getAspect({ entry, steps, span }: Lexeme): Aspect {
  if (
    steps.includes('ongoing') ||
    (span.isRepeated && steps.every((step) => step === 'root' || step === 'intensive'))
  )
    return 'ongoing';
  if (steps.includes('future')) return 'future';
  if (steps.includes('recentlyCompleted')) return 'recent';
  const isDerived = steps.includes('ability') || steps.includes('root') || steps.includes('gerund');
  if (entry.affixClass === 'um' && !isDerived) return 'unmarked';
  if (steps.includes('completed')) return 'completed';
  return entry.affixClass === 'none' && !entry.isEnglish && !entry.tl.startsWith('maging')
    ? 'stative'
    : 'infinitive';
}

export function createNounPhrase(head: Head): NounPhrase {
  return { head, modifiers: [] };
}

export function createPronounPhrase(pronoun: Pronoun): NounPhrase {
  return createNounPhrase({ type: 'pronoun', pronoun });
}

export function getPronoun(phrase: NounPhrase | undefined): Pronoun | undefined {
  return phrase?.head.type === 'pronoun' ? phrase.head.pronoun : undefined;
}

/** Returns the grammatical person of `phrase`, which is 3 for anything but a personal pronoun. */
export function getPerson(phrase: NounPhrase | undefined): number {
  return getPronoun(phrase)?.person ?? 3;
}

export function getHeadLexeme(phrase: NounPhrase | undefined): Lexeme | undefined {
  return phrase?.head.type === 'word' ? phrase.head.lexeme : undefined;
}

export function isGerund(phrase: NounPhrase): boolean {
  return getHeadLexeme(phrase)?.steps.includes('gerund') ?? false;
}

/** Whether a relative clause with no noun stands for a person: ang mga nabakunahan, ang may sakit. */
function describesPerson(clause: Clause): boolean {
  const { predicate } = clause;
  if (predicate.type === 'existential') return true;
  if (listDependents(clause, 'modal').some(({ modal }) => modal.span.key === 'marunong')) return true;
  if (predicate.type !== 'verb' && predicate.type !== 'adjective') return false;
  const { tl, root, voice, senses } = predicate.lexeme.entry;
  if (predicate.type === 'adjective') return HUMAN_ADJECTIVES.has(tl) || tl.startsWith('may ');
  const isDeliberate = !INVOLUNTARY_VERBS.has(senses[0].ja) || listArguments(clause, 'ng').length > 0;
  const hasHumanActor = voice === 'actor' && (isDeliberate || HUMAN_EVENT_VERBS.has(senses[0].ja));
  return hasHumanActor || HUMAN_PATIENT_ROOTS.has(root ?? '');
}

export function getSemanticClass(phrase: NounPhrase | undefined): SemanticClass | undefined {
  const head = phrase?.head;
  switch (head?.type) {
    case 'word':
      return head.lexeme.steps.includes('gerund') ? 'event' : (head.lexeme.entry.semanticClass ?? undefined);
    case 'pronoun':
      if (head.pronoun.isPlace) return 'place';
      return head.pronoun.person && 'person';
    case 'grammatical':
      return head.noun.rule.semanticClass;
    case 'name':
      return head.isPersonal ? 'person' : undefined;
    case 'amount':
      return head.unit?.semanticClass;
    case 'date':
    case 'clock':
      return 'time';
    case 'relative':
      if (namesAction(head.clause)) return 'event';
      return describesPerson(head.clause) ? 'person' : undefined;
    case 'list':
      return getSemanticClass(head.items[0]);
    default:
      return undefined;
  }
}

export function hasClass(phrase: NounPhrase | undefined, ...classes: SemanticClass[]): boolean {
  const semanticClass = getSemanticClass(phrase);
  return semanticClass !== undefined && classes.includes(semanticClass);
}

export function isAnimate(phrase: NounPhrase | undefined): boolean {
  return hasClass(phrase, 'person', 'animal');
}

type Typed<Union, Type> = Union extends { type: infer Types } ? (Type extends Types ? Union : never) : never;

export function listDependents<Type extends Dependent['type']>(
  clause: Pick<Clause, 'dependents'>,
  type: Type,
): Typed<Dependent, Type>[] {
  return clause.dependents.filter(
    (dependent): dependent is Typed<Dependent, Type> => dependent.type === type,
  );
}

export function listModifiers<Type extends Modifier['type']>(
  phrase: NounPhrase,
  type: Type,
): Typed<Modifier, Type>[] {
  return phrase.modifiers.filter((modifier): modifier is Typed<Modifier, Type> => modifier.type === type);
}

export function listArguments(
  clause: Pick<Clause, 'dependents'>,
  argumentCase: Argument['case'],
): Argument[] {
  return listDependents(clause, 'argument').filter((argument) => argument.case === argumentCase);
}

/** Returns the ang phrase. */
export function getSubject(clause: Pick<Clause, 'dependents'>): NounPhrase | undefined {
  return listArguments(clause, 'ang')[0]?.phrase;
}

export function getVerb(clause: Clause): Lexeme | undefined {
  return clause.predicate.type === 'verb' ? clause.predicate.lexeme : undefined;
}

/** Whether the clause's verb may be an infinitive that another predicate governs. */
export function isInfinitiveClause(clause: Clause): boolean {
  const verb = getVerb(clause);
  const aspect = verb && getAspect(verb);
  return (aspect === 'infinitive' || aspect === 'unmarked') && listDependents(clause, 'modal').length === 0;
}

export function isQuestionPhrase(phrase: NounPhrase): boolean {
  const { head } = phrase;
  if (head.type === 'grammatical' && head.noun.rule.isQuestion) return true;
  if (head.type === 'amount' && head.quantity.isQuestion) return true;
  return phrase.modifiers.some(
    (modifier) =>
      (modifier.type === 'determiner' && modifier.determiner.rule.isQuestion) ||
      (modifier.type === 'quantity' && modifier.quantity.isQuestion),
  );
}

/** Whether the clause itself, not one inside it, has a question word. */
export function hasQuestionWord(clause: Clause): boolean {
  const isNegated = listDependents(clause, 'negator').length > 0;
  return [clause.predicate, ...clause.dependents].some((part) => {
    if (part.type === 'adverb')
      return part.adverb.rule.isQuestion && !(isNegated && part.adverb.rule.negative);
    return 'phrase' in part && part.phrase !== undefined && isQuestionPhrase(part.phrase);
  });
}

/** Whether a relative clause with no noun is a bare infinitive, which names the action: ang magtrabaho. */
export function namesAction(clause: Clause): boolean {
  const verb = getVerb(clause);
  return (
    verb !== undefined &&
    getAspect(verb) === 'infinitive' &&
    listDependents(clause, 'modal').length === 0 &&
    listDependents(clause, 'negator').length === 0
  );
}

export function addDependents(clause: Clause, ...dependents: Dependent[]): Clause {
  return { ...clause, dependents: [...clause.dependents, ...dependents] };
}

export function isTransitiveActorVerb(verb: Lexeme | undefined): boolean {
  return verb?.entry.voice === 'actor' && verb.entry.senses[0].isTransitive === true;
}

/** Verbs whose complement has no marker: maging doktor. */
export function isCopular(verb: Lexeme | undefined): boolean {
  return verb !== undefined && COPULAR_VERBS.has(verb.entry.tl);
}

export function isQuoting(verb: Lexeme | undefined): boolean {
  return (
    verb?.entry.senses.some((sense) => QUOTING_VERBS.has(sense.ja) || KNOWING_VERBS.has(sense.ja)) ?? false
  );
}

export function hasComparative(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule === MORE);
}

/** Whether a modal governs the verb as its infinitive. */
export function hasGoverningModal(clause: Clause): boolean {
  return listDependents(clause, 'modal').some(({ modal }) => !modal.rule.isEvidential);
}

/** Whether the clause has gusto, kailangan or another modal that takes a ng phrase. */
export function hasExperiencerModal(clause: Pick<Clause, 'dependents'>): boolean {
  return listDependents(clause, 'modal').some(({ modal }) => modal.rule.hasExperiencer);
}

/** Whether pero, kaya or ", at" and a new subject continue the clause. These join whole sentences more often than embedded clauses. */
export function hasSentenceCoordinate(clause: Clause): boolean {
  return listDependents(clause, 'coordinate').some(
    ({ conjunction, followsComma, clause: next }) =>
      !SERIES_FORMS.includes(conjunction.form) ||
      (followsComma && conjunction === AND && getSubject(next) !== undefined) ||
      hasSentenceCoordinate(next),
  );
}

/** Adds `next` after the last clause of the series that `clause` starts. */
export function appendCoordinate(clause: Clause, conjunction: Conjunction, next: Clause): Clause {
  const [coordinate] = listDependents(clause, 'coordinate');
  if (!coordinate) return addDependents(clause, { type: 'coordinate', conjunction, clause: next });
  const extended = { ...coordinate, clause: appendCoordinate(coordinate.clause, conjunction, next) };
  return { ...clause, dependents: clause.dependents.map((each) => (each === coordinate ? extended : each)) };
}

/** Whether the noun has the prefix pag-, as a gerund or as a dictionary word. */
export function isActionNoun(phrase: NounPhrase): boolean {
  return getHeadLexeme(phrase)?.span.key.startsWith('pag') ?? false;
}

/** Whether the noun is always a part or a measure of something, which a ng phrase names: loob, kabuuang dami. */
export function isRelational(phrase: NounPhrase): boolean {
  return RELATIONAL_NOUNS.has(getHeadLexeme(phrase)?.entry.tl.split(' ').pop() ?? '');
}

export function hasPersonalPronoun(clause: Clause): boolean {
  return listDependents(clause, 'argument').some(({ phrase }) => getPronoun(phrase)?.person);
}
