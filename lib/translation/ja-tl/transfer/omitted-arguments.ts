import type { NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import type { Lexeme } from '../lexicon';
import { isExistential, isPseudoVerb, takesRecipient } from '../semantics';
import { hasFeature, joinSurfaces } from '../tree';
import { inferAffectedPerson } from './affected-person';
import { findArgument, type Argument, type Clause } from './clause-model';
import { inferSubject } from './implied-subject';
import { findGapRole } from './relative-gap';
import { SUBJECT } from './role-map';

function createImpliedArgument(role: string, nounPhrase: NounPhrase): Argument {
  return { role, marker: null, nounPhrase, isTopic: false, isImplied: true };
}

/** In conversation, 買った本 is the book that the speaker bought, or in a question the listener, unless it was handed over (貸した本). */
function isOwnAction(clause: Clause): boolean {
  const { predicate, lexemes, context } = clause;
  if (
    findArgument(clause, SUBJECT) ||
    context.isImpersonal ||
    context.namesOwner ||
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
  // 3か月以内に発行した証明書 states a requirement, whoever issues it.
  const isRequirement = clause.phrase.dependents.some((dependent) =>
    joinSurfaces(dependent.words).includes('以内'),
  );
  if (isAmbiguous || isRequirement) return false;
  return predicate.layers[0].isPast || predicate.layers.length > 1 || isPseudoVerb(lexemes[0]);
}

function listRelativeArguments(clause: Clause, antecedent: Lexeme): Argument[] {
  const role = findGapRole(clause, antecedent);
  if (!role) return [];
  const gap = {
    ...createImpliedArgument(role, { ...createPronounPhrase(''), head: antecedent }),
    isGap: true,
  };
  if (role === SUBJECT || !isOwnAction(clause)) return [gap];
  return [
    gap,
    createImpliedArgument(
      SUBJECT,
      createPronounPhrase(
        (clause.context.isAddressed && !takesRecipient(clause.lexemes)) ||
          hasFeature(clause.predicate, 'honorific')
          ? clause.context.listener
          : 'ako',
      ),
    ),
  ];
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
