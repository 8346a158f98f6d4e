import type { LexiconStore } from '../lexicon';
import { CONTRACTIONS } from './contractions';
import { type Respelling, restoreKanji } from './kana-spelling';
import { PARAPHRASES } from './paraphrases';
import { applyRewrites } from './rewrite';

/** Returns NFKC-normalised `text` in the spelling and the wording that the tokenizer and the grammar expect. */
export async function standardizeText(text: string, findLexemes: LexiconStore): Promise<Respelling> {
  const respelling = await restoreKanji(text, findLexemes);
  return { ...respelling, text: applyRewrites(applyRewrites(respelling.text, CONTRACTIONS), PARAPHRASES) };
}
