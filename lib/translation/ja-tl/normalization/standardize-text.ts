import type { LexiconStore } from '../lexicon';
import { AMOUNTS } from './amounts';
import { CONSTRUCTIONS } from './constructions';
import { CONTRACTIONS } from './contractions';
import { HONORIFICS } from './honorifics';
import { type Respelling, restoreKanji } from './kana-spelling';
import { applyRewrites } from './rewrite';

export const REWRITES = [...CONTRACTIONS, ...HONORIFICS, ...AMOUNTS, ...CONSTRUCTIONS];

/** A reading in parentheses after its kanji: 薬(くすり). */
const FURIGANA = /([一-鿿々])\([ぁ-んー]+\)/g;

/** Returns NFKC-normalised `text` in the spelling and the wording that the tokenizer and the grammar expect. */
export async function standardizeText(text: string, findLexemes: LexiconStore): Promise<Respelling> {
  const respelling = await restoreKanji(text.replace(FURIGANA, '$1'), findLexemes);
  return { ...respelling, text: applyRewrites(respelling.text, REWRITES) };
}
