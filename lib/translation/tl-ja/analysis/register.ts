// What kind of text a sentence is.
import { PRONOUNS } from '../grammar/pronouns';
import { createWordSet } from '../grammar/table';
import type { Lattice } from './lexemes';

/** From this many tokens on, a sentence with no conversational word is usually a notice or a report. */
const WRITTEN_TOKEN_COUNT = 13;
const CONVERSATIONAL_WORDS = createWordSet('ako ko akin tayo natin kita ha sige yung');

export function isWrittenStyle({ tokens, spans }: Lattice): boolean {
  return (
    tokens.length >= WRITTEN_TOKEN_COUNT && !spans.flat().some(({ key }) => CONVERSATIONAL_WORDS.has(key))
  );
}

/** Whether the text lacks final punctuation, po and pronouns, as a heading or a form label does. */
export function isHeading({ tokens }: Lattice): boolean {
  return !tokens.some(
    (token) =>
      /^[.!?]/.test(token.key) || token.enclitics.includes('po') || PRONOUNS.get(token.key)?.pronoun.person,
  );
}
