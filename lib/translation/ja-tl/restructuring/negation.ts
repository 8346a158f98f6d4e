import { LINKS } from '../grammar/links';
import type { FocusParticle, Marker } from '../grammar/markers';
import { isExistential } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFocus,
  isTemporal,
  type Phrase,
  replaceDependent,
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
