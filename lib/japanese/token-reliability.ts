// IPADIC splits a kana word that it lacks into particles and fragments: 向こうずね as 向こう, ず and ね.
// These rules recognise such splits of a dictionary sense.
import { containsKanji } from './kana';
import type { Token } from './tokenization/types';
import type { JapaneseWord } from './verb-stems';

const FUNCTION_POS = /助詞|助動詞|接頭詞|接尾|非自立|記号/;
/** The verbs whose stem is commonly written as one kana: して, いない. */
const SHORT_VERB = /^(する|いる|くる|みる)$/;
/** The particles that can begin a sense: によって, のために. */
const LEADING_PARTICLE = /^[にとのでか]/;
const HIRAGANA_WORD = /^[ぁ-ゖー]+$/;
const KANA_NOUN_PHRASE = /..の..|..こと$|...もの$/;

/** Whether `pos` is the part of speech of `token`, or one of its subcategories. */
export function hasPos(token: Token, pos: string): boolean {
  return token.pos.split(',').includes(pos);
}

function isFragment(token: Token, knownWords: ReadonlySet<string>): boolean {
  if (!token.isKnown) return true;
  if (FUNCTION_POS.test(token.pos) || containsKanji(token.surface)) return false;
  return token.surface.length === 1 ? !SHORT_VERB.test(token.lemma) : !knownWords.has(token.lemma);
}

function isMisplacedParticle(token: Token, index: number, { wordClass }: JapaneseWord): boolean {
  if (!hasPos(token, '助詞')) return false;
  if (index === 0) return !LEADING_PARTICLE.test(token.surface);
  return hasPos(token, '終助詞') && wordClass !== 'expression';
}

/** A noun cannot end in a conjugated kana word, and one in hiragana has several words only as a phrase: のどのつかえ. */
function isMissplitNoun({ ja, wordClass }: JapaneseWord, tokens: readonly Token[]): boolean {
  if (wordClass !== 'noun' && wordClass !== 'na-adjective') return false;
  if (HIRAGANA_WORD.test(ja)) return !KANA_NOUN_PHRASE.test(ja);
  return tokens.slice(-1).some(({ surface, conjugation }) => conjugation !== '' && !containsKanji(surface));
}

/** Whether `tokens` can be trusted as the words of `sense`. `knownWords` holds the dictionary's spellings and readings. */
export function isReliableSplit(
  sense: JapaneseWord,
  tokens: readonly Token[],
  knownWords: ReadonlySet<string>,
): boolean {
  return (
    !isMissplitNoun(sense, tokens) &&
    !tokens.some((token, index) => isFragment(token, knownWords) || isMisplacedParticle(token, index, sense))
  );
}
