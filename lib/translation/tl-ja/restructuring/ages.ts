// Years that describe a person are an age: batang wala pang anim na taon.
import { getPronoun, getSubject, hasClass, isAnimate, listArguments } from '../analysis/features';
import type { NounPhrase } from '../analysis/tree';
import { getPredicateWord } from '../clause-queries';
import { YEARS, YEARS_OF_AGE } from '../grammar/numbers';
import { replaceDependent, type Rewrite } from './editing';

export function readAgeAttributes(phrase: NounPhrase): NounPhrase {
  if (!isAnimate(phrase)) return phrase;
  const modifiers = phrase.modifiers.map((modifier) => {
    if (modifier.type !== 'attribute') return modifier;
    const { head } = modifier.phrase;
    if (head.type !== 'amount' || head.unit !== YEARS) return modifier;
    return { ...modifier, phrase: { ...modifier.phrase, head: { ...head, unit: YEARS_OF_AGE } } };
  });
  return { ...phrase, modifiers };
}

/** The number that a person becomes is an age: magiging dalawampu na siya. */
export const readNumberAsAge: Rewrite = (clause) => {
  const [number] = listArguments(clause, 'bare');
  const head = number?.phrase.head;
  if (!number || head?.type !== 'amount' || (head.unit && head.unit !== YEARS)) return undefined;
  const subject = getSubject(clause);
  const isGroup = subject?.isPlural || getPronoun(subject)?.member || getPronoun(subject)?.isInclusive;
  if (getPredicateWord(clause) !== 'なる' || !hasClass(subject, 'person') || isGroup) return undefined;
  return replaceDependent(clause, number, {
    ...number,
    phrase: { ...number.phrase, head: { ...head, unit: YEARS_OF_AGE } },
  });
};
