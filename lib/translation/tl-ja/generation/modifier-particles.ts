// What joins a sa or prepositional phrase to the noun that it modifies.
import { getPronoun, hasClass, isAnimate, isGerund, listModifiers } from '../analysis/features';
import type { NounPhrase, Oblique } from '../analysis/tree';
import { PARA, SA, TOWARD } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import type { Context } from './context';

function hasSuperlative(phrase: NounPhrase): boolean {
  return listModifiers(phrase, 'relative').some(
    ({ clause: { predicate } }) =>
      predicate.type === 'adjective' && predicate.lexeme.steps.includes('superlative'),
  );
}

function getParaParticle(phrase: NounPhrase, noun: NounPhrase): Notation {
  if (hasClass(phrase, 'time') && (phrase.head.type === 'amount' || hasClass(noun, 'money')))
    return '分=ぶん の';
  if (isAnimate(phrase) && hasClass(noun, 'document')) return 'へ の';
  return isGerund(phrase) || isAnimate(phrase) ? PARA.attributive : 'の';
}

export function getModifierParticle(
  { preposition, phrase }: Oblique,
  noun: NounPhrase,
  context: Context,
): Notation {
  if (preposition.attributive === 'について の' && (context.isFormal || context.isHeading))
    return 'に 関する=かんする';
  if (preposition === TOWARD && hasClass(noun, 'vehicle', 'document')) return '行き=ゆき の';
  // A particular person or thing is a likeness, where a common noun would be an example.
  if (preposition.attributive === 'など の' && phrase.head.type !== 'word' && phrase.head.type !== 'list')
    return 'の よう な';
  if (preposition === PARA) return getParaParticle(phrase, noun);
  if (preposition !== SA) return preposition.attributive;
  if (noun.head.type === 'amount' && !noun.head.unit && getPronoun(phrase)?.person) return 'の うち の';
  if (hasClass(phrase, 'place', 'organization') && hasSuperlative(noun)) return 'で';
  return isAnimate(phrase) && hasClass(noun, 'abstract', 'event', 'document') ? 'へ の' : 'の';
}
