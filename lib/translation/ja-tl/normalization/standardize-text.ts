import type { LexiconStore } from '../lexicon';
import { CONTRACTIONS } from './contractions';
import { type Respelling, restoreKanji } from './kana-spelling';
import { PARAPHRASES } from './paraphrases';
import { applyRewrites } from './rewrite';

/** A reading in parentheses after its kanji: 薬(くすり). */
const FURIGANA = /([一-鿿々])\([ぁ-んー]+\)/g;

/** Returns NFKC-normalised `text` in the spelling and the wording that the tokenizer and the grammar expect. */
export async function standardizeText(text: string, findLexemes: LexiconStore): Promise<Respelling> {
  const respelling = await restoreKanji(text.replace(FURIGANA, '$1'), findLexemes);
  return { ...respelling, text: applyRewrites(applyRewrites(respelling.text, CONTRACTIONS), PARAPHRASES) };
}
