import type { CharacterClass } from './types';

const CLASS_PATTERNS: [CharacterClass, RegExp][] = [
  ['hiragana', /[ぁ-ゟ]/],
  ['kanji', /[々〇㐀-鿿豈-﫿]/],
  ['katakana', /[ァ-ヺー-ヿ]/],
  ['digit', /[0-9]/],
  ['letter', /[A-Za-zÀ-ÖØ-öø-ȶͰ-ӿ]/],
  ['space', /\s/],
];

/** A run of these classes is one unknown word, with its inner punctuation (1,000.5, e-mail). */
const RUN_PATTERNS: Partial<Record<CharacterClass, RegExp>> = {
  katakana: /[ァ-ヺー-ヿ]+/y,
  digit: /[0-9]+(?:,[0-9]{3}(?![0-9]))*(?:\.[0-9]+)?/y,
  letter: /[A-Za-zÀ-ÖØ-öø-ȶͰ-ӿ0-9]+(?:[-'.&][A-Za-zÀ-ÖØ-öø-ȶͰ-ӿ0-9]+)*/y,
  space: /\s+/y,
  // An emoji spans surrogates, joiners and variation selectors.
  symbol: /(?:[\ud800-\udfff\u2600-\u27bf]|\u200d|\ufe0f)+/y,
};

export function getCharacterClass(character: string): CharacterClass {
  return CLASS_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ?? 'symbol';
}

/** Returns the lengths that an unknown word may have at `start`. */
export function listUnknownWordLengths(text: string, start: number): number[] {
  const characterClass = getCharacterClass(text.charAt(start));
  const runPattern = RUN_PATTERNS[characterClass];
  if (!runPattern) return getCharacterClass(text.charAt(start + 1)) === characterClass ? [1, 2] : [1];
  runPattern.lastIndex = start;
  return [runPattern.exec(text)?.[0].length ?? 1];
}
