import { isListItem } from '../analysis/list-items';
import type { Marker } from '../grammar/markers';
import { isExistential } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFocus,
  isTemporal,
  replaceDependent,
  type Phrase,
  type Word,
} from '../tree';

const EXCEPTION: Marker = { particle: 'を除くて', template: 'maliban {sa}' };

/** めったに食べない is "bihirang kumain", whose adverb holds the negation. */
export function restructureRarity(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  const isRare = dependents.some((dependent) => /^(めったに|滅多に)$/.test(getHeadWord(dependent).surface));
  if (!predicate?.layers[0].isNegative || !isRare) return null;
  const [verbLayer, ...outerLayers] = predicate.layers;
  return {
    ...phrase,
    predicate: { ...predicate, layers: [{ ...verbLayer, isNegative: false }, ...outerLayers] },
  };
}

/** 君しか頼める人がいない denies the subject and excepts the しか phrase: "walang tao maliban sa iyo". */
export function restructureException(phrase: Phrase): Phrase | null {
  const exception = phrase.dependents.find(
    (dependent) =>
      hasFocus(dependent, 'しか') &&
      !dependent.marker &&
      !isTemporal(dependent) &&
      getHeadLexeme(dependent).kind !== 'quantity',
  );
  if (!exception || !isExistential(getHeadWord(phrase).lexemes) || !hasArgument(phrase, 'が')) return null;
  return replaceDependent(phrase, exception, { ...exception, focusParticles: [], marker: EXCEPTION });
}

function addToFirstItem(item: Phrase, suffix: Word): Phrase {
  const earlierItem = item.dependents.find((dependent) => isListItem(dependent, item));
  return earlierItem
    ? replaceDependent(item, earlierItem, addToFirstItem(earlierItem, suffix))
    : { ...item, words: [...item.words, suffix] };
}

/** The 以外 of お茶か水以外 excepts the whole list, so "maliban sa" precedes its first item. */
export function moveExceptionBeforeList(phrase: Phrase): Phrase | null {
  const suffix = getHeadWord(phrase);
  const [noun, ...others] = phrase.words.slice(0, -1);
  if (
    suffix.surface !== '以外' ||
    !noun ||
    !phrase.dependents.some((dependent) => isListItem(dependent, phrase))
  )
    return null;
  return addToFirstItem({ ...phrase, words: [noun, ...others] }, suffix);
}
