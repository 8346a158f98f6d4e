import type { SourceToken } from '../tree';

/** The token at `index` of `tokens`, with its neighbours. */
export interface TokenWindow {
  tokens: SourceToken[];
  index: number;
  previous: SourceToken | undefined;
  token: SourceToken | undefined;
  next: SourceToken | undefined;
  afterNext: SourceToken | undefined;
}

/** Replaces the tokens from `tokenWindow.index` on. Returns null when the construction is not there. */
export type Expansion = (
  tokenWindow: TokenWindow,
) => { replacement: SourceToken[]; tokenCount: number } | null;

const U_ROW_BY_I_ROW: Record<string, string> = {
  い: 'う',
  き: 'く',
  ぎ: 'ぐ',
  し: 'す',
  ち: 'つ',
  び: 'ぶ',
  み: 'む',
  り: 'る',
};
const ICHIDAN_I_STEMS = ['借り', '降り', '起き', '浴び'];

export function createTokenWindow(tokens: SourceToken[], index: number): TokenWindow {
  return {
    tokens,
    index,
    previous: tokens[index - 1],
    token: tokens[index],
    next: tokens[index + 1],
    afterNext: tokens[index + 2],
  };
}

export function createImplicitToken(lemma: string, pos: string, form = ''): SourceToken {
  return { surface: '', lemma, key: lemma, reading: '', pos, conjugation: '', form, isKnown: true };
}

export const SURU = createImplicitToken('する', '動詞,自立', '連用形');

/** Returns the dictionary form of the verb whose continuative stem is `stem`: 待つ for 待ち. */
export function convertStemToVerb(stem: string): string | null {
  const ending = U_ROW_BY_I_ROW[stem.slice(-1)];
  if (ending && !ICHIDAN_I_STEMS.includes(stem)) return stem.slice(0, -1) + ending;
  return ending || /[えけげせてでねべめれ]$/.test(stem) ? `${stem}る` : null;
}

export function createStemVerb(token: SourceToken, lemma: string): SourceToken {
  return { ...token, pos: '動詞,自立', conjugation: '', form: '連用形', lemma, key: lemma };
}

/** Keeps only the inflection of a token, as for ます. */
export function clearTokenKey(token: SourceToken): SourceToken {
  return { ...token, key: '', pos: '助動詞' };
}

export function isVerbalNoun(token: SourceToken | undefined): token is SourceToken {
  return token?.pos === '名詞,サ変接続';
}

/** Returns the token before the nouns that precede `tokens[index]`. */
export function findPrecedingFunctionWord(tokens: SourceToken[], index: number): SourceToken | undefined {
  return tokens
    .slice(Math.max(0, index - 8), index)
    .filter(({ pos }) => !/^(名詞|接頭詞)/.test(pos))
    .pop();
}
