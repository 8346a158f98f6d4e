import { LINKS } from '../grammar/links';
import type { FocusParticle } from '../grammar/markers';
import { isPerson } from '../semantics';
import { getHeadLexeme, getHeadWord, hasFocus, replaceDependent, type Phrase } from '../tree';

const MINIMUM: FocusParticle = { key: 'さえ', template: 'kahit {}' };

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

/** でも is "even" on an amount or a person: 1日でも遅れる, 子どもでも分かる. */
export function markExtremeCase(phrase: Phrase): Phrase | null {
  const { kind } = getHeadLexeme(phrase);
  const isExtreme = kind === 'quantity' || kind === 'duration' || (kind === 'noun' && isPerson(phrase));
  return isExtreme && hasFocus(phrase, 'でも') && !phrase.marker
    ? { ...phrase, focusParticles: [MINIMUM] }
    : null;
}
