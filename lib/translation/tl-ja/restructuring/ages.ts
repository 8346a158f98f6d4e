// Years that describe a person are an age: batang wala pang anim na taon.
import { isAnimate } from '../analysis/features';
import type { NounPhrase } from '../analysis/tree';
import { YEARS, YEARS_OF_AGE } from '../grammar/numbers';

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
