import { isListItem } from '../analysis/list-items';
import { LINKS } from '../grammar/links';
import type { FocusParticle, Marker } from '../grammar/markers';
import { isExistential, isPerson } from '../semantics';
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
const MINIMUM: FocusParticle = { key: 'さえ', template: 'kahit {}' };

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

/** 半分も食べない is "not even half". With ている a duration is how long the state has lasted: 3日も食べていない. */
export function markUnreachedAmount(phrase: Phrase): Phrase | null {
  const layer = phrase.predicate?.layers[0];
  const amount = phrase.dependents.find((dependent) => {
    const { kind } = getHeadLexeme(dependent);
    const isAmount =
      kind === 'quantity' ||
      (kind === 'duration' &&
        /^(かかる|続く|たつ|経つ|ある|ない|もつ|眠る)$/.test(getHeadWord(phrase).lemma));
    return hasFocus(dependent, 'さえ') || (isAmount && hasFocus(dependent, 'も') && !dependent.marker);
  });
  if (!layer?.isNegative || !amount || phrase.link === LINKS.condition) return null;
  return replaceDependent(phrase, amount, { ...amount, focusParticles: [MINIMUM] });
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

/** でも is "even" on an amount or a person: 1日でも遅れる, 子どもでも分かる. */
export function markExtremeCase(phrase: Phrase): Phrase | null {
  const { kind } = getHeadLexeme(phrase);
  const isExtreme = kind === 'quantity' || kind === 'duration' || (kind === 'noun' && isPerson(phrase));
  return isExtreme && hasFocus(phrase, 'でも') && !phrase.marker
    ? { ...phrase, focusParticles: [MINIMUM] }
    : null;
}
