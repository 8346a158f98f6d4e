import type { NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasHeadClass, isExistential, isPseudoVerb, takesRecipient } from '../semantics';
import { hasFeature, hasFocus, joinSurfaces } from '../tree';
import { inferAffectedPerson } from './affected-person';
import { findArgument, type Argument, type Clause } from './clause-model';
import { inferSubject } from './implied-subject';
import { findGapRole } from './relative-gap';
import { SUBJECT } from './role-map';
import { asksForWish } from './wisher';

function createImpliedArgument(role: string, nounPhrase: NounPhrase): Argument {
  return { role, marker: null, nounPhrase, isTopic: false, isImplied: true };
}

/** 3か月以内に発行した証明書 and ペンで書いた申請書だけです tell what is accepted, whoever made it. */
function statesRequirement({ phrase, options: { antecedentPhrase } }: Clause): boolean {
  const hasTimeLimit = phrase.dependents.some(({ words }) => joinSurfaces(words).includes('以内'));
  return hasTimeLimit || (!!antecedentPhrase?.predicate && hasFocus(antecedentPhrase, 'だけ'));
}

/** A clerk says 払いすぎた税金は戻ります of what the listener paid. */
function describesTransaction({ predicate, options: { antecedentPhrase } }: Clause): boolean {
  if (!antecedentPhrase?.isTopic || hasFeature(predicate, 'honorific', 'humble')) return false;
  return hasHeadClass(antecedentPhrase, 'money', 'document');
}

/** In conversation, 買った本 is the book that the speaker bought, or in a question the listener, unless it was handed over (貸した本). */
function isOwnAction(clause: Clause): boolean {
  const { predicate, lexemes, context } = clause;
  if (
    findArgument(clause, SUBJECT) ||
    context.isImpersonal ||
    context.mayDescribeListener ||
    context.namesOwner ||
    (context.isInstruction && !context.isAddressed) ||
    hasFeature(predicate, 'passive', 'favourGiven', 'favourReceived') ||
    isExistential(lexemes)
  )
    return false;
  // 払ったお金を返していただけますか may be about either party.
  const isAmbiguous =
    context.isAddressed &&
    context.listener === 'kayo' &&
    !hasFeature(predicate, 'honorific') &&
    !takesRecipient(lexemes);
  // Either party may have spoken in 昨日言ったこと、覚えてる？
  const isRecalled = context.isAddressed && hasFlag(lexemes[0], 'speech');
  if (isAmbiguous || isRecalled || statesRequirement(clause) || describesTransaction(clause)) return false;
  return predicate.layers[0].isPast || predicate.layers.length > 1 || isPseudoVerb(lexemes[0]);
}

function listRelativeArguments(clause: Clause, antecedent: Lexeme): Argument[] {
  const role = findGapRole(clause, antecedent);
  if (!role) return [];
  const gap = {
    ...createImpliedArgument(role, { ...createPronounPhrase(''), head: antecedent }),
    isGap: true,
  };
  if (role !== SUBJECT && asksForWish(clause) && !findArgument(clause, SUBJECT))
    return [gap, createImpliedArgument(SUBJECT, createPronounPhrase('ako'))];
  if (role === SUBJECT || !isOwnAction(clause)) return [gap];
  const { context, lexemes, predicate } = clause;
  const isListener = (context.isAddressed && !takesRecipient(lexemes)) || hasFeature(predicate, 'honorific');
  return [gap, createImpliedArgument(SUBJECT, createPronounPhrase(isListener ? context.listener : 'ako'))];
}

/** Returns the arguments that Tagalog needs and the Japanese clause leaves out. */
export function listOmittedArguments(clause: Clause): Argument[] {
  const { antecedent } = clause.options;
  if (antecedent) return listRelativeArguments(clause, antecedent);
  const statedSubject = findArgument(clause, SUBJECT)?.nounPhrase;
  const subject = statedSubject ? null : inferSubject(clause);
  const person = inferAffectedPerson(clause, statedSubject ?? subject ?? undefined);
  return [
    ...(subject ? [createImpliedArgument(SUBJECT, subject)] : []),
    ...(person ? [createImpliedArgument(person.role, person.nounPhrase)] : []),
  ];
}
