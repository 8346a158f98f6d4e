import type { NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme } from '../lexicon';
import { isAnimate, isExistential, isPseudoVerb } from '../semantics';
import { getHeadWord, hasFeature, hasModal } from '../tree';
import { findArgument, type Argument, type Clause } from './clause-model';
import { inferSubject } from './implied-subject';
import { findGapRole } from './relative-gap';
import { OBJECT, SUBJECT } from './role-map';

function createImpliedArgument(role: string, nounPhrase: NounPhrase): Argument {
  return { role, marker: null, nounPhrase, isTopic: false, isImplied: true };
}

/** In conversation, 買った本 is the book that the speaker bought, or in a question the listener. */
function isOwnAction(clause: Clause): boolean {
  const { predicate, lexemes, context } = clause;
  if (
    findArgument(clause, SUBJECT) ||
    context.isImpersonal ||
    hasFeature(predicate, 'passive') ||
    isExistential(lexemes)
  )
    return false;
  return predicate.layers[0].isPast || predicate.layers.length > 1 || isPseudoVerb(lexemes[0]);
}

function listRelativeArguments(clause: Clause, antecedent: Lexeme): Argument[] {
  const role = findGapRole(clause, antecedent);
  if (!role) return [];
  const gap = {
    ...createImpliedArgument(role, { ...createPronounPhrase(''), head: antecedent }),
    isGap: true,
  };
  if (role !== OBJECT || !isOwnAction(clause)) return [gap];
  return [
    gap,
    createImpliedArgument(
      SUBJECT,
      createPronounPhrase(
        clause.context.isAddressed || hasFeature(clause.predicate, 'honorific') ? 'ikaw' : 'ako',
      ),
    ),
  ];
}

/** The object that 送ってもらった and 起こしてくれた omit is a person. */
function isPersonalFavour({ phrase, predicate }: Clause): boolean {
  return (
    hasFeature(predicate, 'favourGiven', 'favourReceived') &&
    /^(送る|起こす|付き添う|迎える|誘う|診る)$/.test(getHeadWord(phrase).lemma)
  );
}

/** Returns whom 手伝ってください, 手伝いましょうか or 殴られた concerns, which Japanese leaves unsaid. */
function inferAffectedPerson(clause: Clause, agent: NounPhrase | null): string | null {
  const { predicate, context, lexemes, options } = clause;
  const isTold =
    hasFeature(predicate, 'passive') && predicate.layers[0].isPast && hasFlag(lexemes[0], 'speech');
  if (options.position !== 'main' || context.isImpersonal || context.isOfficial) return null;
  if (hasFeature(predicate, 'passive'))
    return (agent ? isAnimate(agent.head) : isTold && !findArgument(clause, OBJECT)) ? 'ako' : null;
  if (isPersonalFavour(clause) && agent?.head.tl !== 'ako') return 'ako';
  if (!hasFlag(lexemes[0], 'speaker')) return null;
  if (agent?.head.tl === 'ako')
    return predicate.isQuestion && hasModal(predicate, MODALS.wishOfOther) ? 'ikaw' : null;
  const isAsked =
    predicate.mood === 'request' ||
    predicate.mood === 'command' ||
    hasModal(predicate, MODALS.thanks, MODALS.wishOfOther);
  return isAsked || hasFeature(predicate, 'favourGiven', 'favourReceived') ? 'ako' : null;
}

/** Returns the role of the affected person, or null when the clause already fills it. */
function findAffectedRole(clause: Clause): string | null {
  const hasObject = findArgument(clause, OBJECT) !== undefined;
  // Whoever is told something (休むように言われた) is its recipient.
  if (hasFeature(clause.predicate, 'passive') && hasFlag(clause.lexemes[0], 'speech'))
    return findArgument(clause, 'に') ? null : 'に';
  if (hasFeature(clause.predicate, 'passive')) return hasObject ? null : OBJECT;
  const takesRecipient = clause.lexemes.some(
    ({ verb, roles }) => verb?.pivot === 'に' || roles?.['に'] === '{sa}',
  );
  if (!takesRecipient) return hasObject ? null : OBJECT;
  return findArgument(clause, 'に') || findArgument(clause, 'まで') ? null : 'に';
}

/** Returns the arguments that Tagalog needs and the Japanese clause leaves out. */
export function listOmittedArguments(clause: Clause): Argument[] {
  const { antecedent } = clause.options;
  if (antecedent) return listRelativeArguments(clause, antecedent);
  const statedSubject = findArgument(clause, SUBJECT)?.nounPhrase;
  const subject = statedSubject ? null : inferSubject(clause);
  const person = inferAffectedPerson(clause, statedSubject ?? subject);
  const isNamed = clause.arguments.some(({ nounPhrase }) => nounPhrase.head.tl === person);
  const role = person && !isNamed && findAffectedRole(clause);
  return [
    ...(subject ? [createImpliedArgument(SUBJECT, subject)] : []),
    ...(person && role ? [createImpliedArgument(role, createPronounPhrase(person))] : []),
  ];
}
