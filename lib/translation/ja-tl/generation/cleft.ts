import { isExistential, isTransitive } from '../semantics';
import type { Argument, Clause } from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';

/** "Tubig lang ang iniinom ko". */
function isSingledOut({ nounPhrase }: Argument): boolean {
  return nounPhrase.text.endsWith(' lang') && nounPhrase.head.kind !== 'quantity';
}

/** A subject with が is the news when it is numerous ("Maraming tao ang dumating") or volunteers ("Ako ang magbabayad"). */
function isFocusedSubject(
  { role, marker, nounPhrase }: Argument,
  { predicate, lexemes, phrase }: Clause,
): boolean {
  const [{ isNegative, isProgressive }, governor] = predicate.layers;
  if (role !== SUBJECT || marker?.particle !== 'が' || governor || isNegative) return false;
  if (nounPhrase.text.startsWith('maraming ')) return !isTransitive(lexemes);
  const hasActorVoice = lexemes.some(({ verb }) => verb && verb.affixClass !== 'none' && !verb.pivot);
  const isAct =
    phrase.category === 'verb' &&
    !isProgressive &&
    predicate.features.every((feature) => feature === 'humble');
  return nounPhrase.text === 'ako' && hasActorVoice && isAct;
}

/** Returns the subject or the object that is asked about or singled out, which precedes ang: "Sino ang dumating?" */
export function findCleftArgument(clause: Clause): Argument | undefined {
  const { predicate, options, lexemes } = clause;
  if (options.antecedent) return undefined;
  const candidates = clause.arguments.filter(
    ({ role }) => role === SUBJECT || role === OBJECT || lexemes[0].roles?.[role] === '{}',
  );
  if (predicate.isQuestion || options.isEmbeddedQuestion)
    return candidates.find(({ nounPhrase }) => nounPhrase.isQuestion && nounPhrase.head.kind !== 'time');
  if (predicate.mood !== 'statement' || options.position !== 'main' || isExistential(lexemes))
    return undefined;
  return candidates.find(isSingledOut) ?? candidates.find((argument) => isFocusedSubject(argument, clause));
}
