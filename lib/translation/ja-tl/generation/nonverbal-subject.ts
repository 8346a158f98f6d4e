import type { NounPhrase } from '../context';
import { hasFlag } from '../lexicon';
import { hasClass } from '../semantics';
import type { Argument, Clause, ClausePlan } from '../transfer/clause-model';
import { findNominalizedClause, findPredicativeModifier } from '../tree';
import { addCoreArgument, isFrontedSubject } from './arguments';
import { hasGenitiveAuxiliary } from './auxiliaries';
import { createPronounPhrase, markNounPhrase } from './marking';
import { countWords } from './text';

/** A nominal predicate of more words than this follows its subject, after ay. */
const MAX_LEADING_PREDICATE_LENGTH = 3;

interface TranslatedPredicate {
  text: string;
  /** Null when the predicate is an adjective. */
  nounPhrase: NounPhrase | null;
}

/** 誰も住んでいない is "walang nakatira". */
function isIndefiniteSubject({ predicate: { layers } }: Clause, { nounPhrase }: Argument): boolean {
  const isBare = nounPhrase.text === nounPhrase.head.tl;
  return (
    isBare &&
    layers.length === 1 &&
    hasFlag(nounPhrase.head, layers[0].isNegative ? 'negative' : 'indefinite')
  );
}

/** The subject of "masama ang pakiramdam" owns the feeling. */
function ownsPredicateNoun({ body: [tail = ''] }: ClausePlan, subject: Argument): boolean {
  return tail.startsWith('ang ') && !subject.isGap;
}

function canPrecedePredicate({ options }: Clause, subject: Argument): boolean {
  return !subject.isGap && !subject.nounPhrase.isClause && options.position !== 'relative';
}

/** Whether the clause equates two nouns, without a negation, an auxiliary or a postposition. */
function isPlainEquation(
  { predicate: { layers }, phrase }: Clause,
  { head, isQuestion }: NounPhrase,
): boolean {
  const isAffirmed = layers.length === 1 && !layers[0].isNegative;
  const isOblique = phrase.marker !== null || findPredicativeModifier(phrase) !== undefined;
  return isAffirmed && !isOblique && head.kind === 'noun' && !isQuestion;
}

/** Whether the source names one person or thing, by a pronoun or a personal name. */
function isIndividual({ nounPhrase, isImplied }: Argument): boolean {
  const isPronounOrName = nounPhrase.pronoun !== undefined || nounPhrase.isPersonalName;
  return isPronounOrName && !isImplied && !hasClass(nounPhrase.head, 'place');
}

/** これが私の本です singles out its subject: "Ito ang libro ko". */
function isIdentifiedSubject(clause: Clause, subject: Argument, predicateNoun: NounPhrase): boolean {
  const isSingledOut = isIndividual(subject) && (!subject.isTopic || predicateNoun.isDefinite);
  return isSingledOut && isPlainEquation(clause, predicateNoun) && canPrecedePredicate(clause, subject);
}

/** A predicate that is a clause or a long noun phrase follows its subject. */
function isLongPredicate({ phrase }: Clause, { text, nounPhrase }: TranslatedPredicate): boolean {
  if (findNominalizedClause(phrase)) return true;
  return nounPhrase !== null && !nounPhrase.isQuestion && countWords(text) > MAX_LEADING_PREDICATE_LENGTH;
}

function takesAy(clause: Clause, subject: Argument, predicate: TranslatedPredicate): boolean {
  return (
    isFrontedSubject(clause, subject) ||
    (canPrecedePredicate(clause, subject) && isLongPredicate(clause, predicate))
  );
}

/** "Napakaganda ng bahay" marks its subject with ng. */
function isExclamation({ heads }: ClausePlan, { text, nounPhrase }: TranslatedPredicate): boolean {
  const isOnlyHead = heads.filter(({ attachment }) => attachment !== 'opener').length === 1;
  return !nounPhrase && text.startsWith('napaka') && isOnlyHead;
}

/** ここは教室です is "Silid-aralan ito", where ここは寒い is "Malamig dito". */
function replacePlacePronoun(subject: Argument, { nounPhrase }: TranslatedPredicate): Argument {
  const isThisPlace = nounPhrase !== null && !nounPhrase.isQuestion && subject.nounPhrase.text === 'dito';
  return isThisPlace ? { ...subject, nounPhrase: createPronounPhrase('ito') } : subject;
}

/** Puts may before the predicate, or wala in place of its hindi. */
function addExistentialHead(plan: ClausePlan, { predicate }: Clause): void {
  const { isNegative } = predicate.layers[0];
  plan.heads = [
    { text: isNegative ? 'wala' : 'mayroon', attachment: 'linked' },
    ...plan.heads.slice(Number(isNegative)),
  ];
}

/** Makes `subject` the Tagalog predicate, and `predicateNoun` its ang phrase. */
function invertEquation(plan: ClausePlan, subject: NounPhrase, predicateNoun: NounPhrase): void {
  plan.heads = [{ text: markNounPhrase(subject, subject.isPersonalName ? 'ang' : null), attachment: 'host' }];
  plan.body = [markNounPhrase(predicateNoun, 'ang')];
  plan.clitics = [];
}

/** Adds the subject of an adjective or a noun to `plan`, in the first construction that applies. */
export function addSubject(
  plan: ClausePlan,
  clause: Clause,
  source: Argument,
  predicate: TranslatedPredicate,
): void {
  const subject = replacePlacePronoun(source, predicate);
  const predicateNoun = predicate.nounPhrase;
  if (!predicateNoun && isIndefiniteSubject(clause, subject)) {
    addExistentialHead(plan, clause);
  } else if (ownsPredicateNoun(plan, subject)) {
    plan.body[0] += ` ${markNounPhrase(subject.nounPhrase, 'ng')}`;
  } else if (predicateNoun && isIdentifiedSubject(clause, subject, predicateNoun)) {
    invertEquation(plan, subject.nounPhrase, predicateNoun);
  } else if (takesAy(clause, subject, predicate)) {
    plan.frontedSubject = markNounPhrase(subject.nounPhrase, 'ang');
  } else {
    addCoreArgument(
      plan,
      subject,
      isExclamation(plan, predicate) || hasGenitiveAuxiliary(clause) ? 'ng' : 'ang',
    );
  }
}
