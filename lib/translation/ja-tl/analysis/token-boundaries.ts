import type { Token } from '@/lib/japanese/tokenization/types';

/** The part of speech of a word inside a foreign name, which is never a common noun. */
export const FOREIGN_NAME_POS = '名詞,固有名詞,外来';

function isKatakana(token: Token | undefined): token is Token {
  return token !== undefined && /^[ァ-ヺー]+$/.test(token.surface);
}

/** IPADIC spells an unknown name with short known words: アヤ and トラ (tiger) for アヤトラ. */
function isNameFragment({ surface, pos, isKnown }: Token): boolean {
  return surface.length === 1 || (surface.length === 2 && (!isKnown || pos.includes('固有名詞')));
}

/** Joins each token to the one before it, as a common noun, where `belongsToPrevious` holds. */
function mergeTokens(
  tokens: Token[],
  belongsToPrevious: (previous: Token, token: Token) => boolean,
  isKnown: boolean,
): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous = result[result.length - 1];
    if (!previous || !belongsToPrevious(previous, token)) {
      result.push(token);
      continue;
    }
    const surface = previous.surface + token.surface;
    result[result.length - 1] = {
      surface,
      lemma: surface,
      reading: surface,
      pos: '名詞,一般',
      conjugation: '',
      form: '',
      isKnown,
    };
  }
  return result;
}

function continuesName(previous: Token, token: Token): boolean {
  return (
    isKatakana(previous) &&
    isKatakana(token) &&
    (isNameFragment(previous) || isNameFragment(token) || (!previous.isKnown && token.surface.length === 2))
  );
}

const ADDRESS_START = /^(?:https?:|www\.|[\w.+-]+@)/;

/** The parts of web and e-mail addresses are joined, since their ? and . end no sentence. */
function continuesAddress(previous: Token, token: Token): boolean {
  const surface = previous.surface + token.surface;
  return ADDRESS_START.test(surface) && /^[!-'*-~]+$/.test(surface);
}

/** Tags both parts of ジョン・レノン, but not the items of a list such as フランス・ドイツ. */
function tagDottedName(token: Token, index: number, tokens: Token[]): Token {
  if (!isKatakana(token)) return token;
  const partners = [-1, 1].flatMap((step) =>
    /^[・=]$/.test(tokens[index + step]?.surface ?? '') ? (tokens[index + 2 * step] ?? []) : [],
  );
  const isPersonal = (part: Token): boolean => !part.isKnown || part.pos.includes('人名');
  const isName = partners.some(
    (partner) => isKatakana(partner) && (isPersonal(partner) || isPersonal(token)),
  );
  return isName ? { ...token, pos: FOREIGN_NAME_POS } : token;
}

/** After a number, the 月 of 月末 and 月頃 belongs to the date: 3月|末. */
function splitMonth(token: Token, index: number, tokens: Token[]): Token[] {
  const suffix = /^月(末|頃|ごろ|中|分|初め)$/.exec(token.surface)?.[1];
  if (!suffix || tokens[index - 1]?.pos !== '名詞,数') return [token];
  return ['月', suffix].map((surface) => ({
    ...token,
    surface,
    lemma: surface,
    reading: surface,
    pos: '名詞,接尾,一般',
  }));
}

/** Joins the names and addresses that IPADIC splits, and splits the dates that it joins. */
export function correctBoundaries(tokens: Token[]): Token[] {
  return mergeTokens(mergeTokens(tokens, continuesAddress, true), continuesName, false)
    .map(tagDottedName)
    .flatMap(splitMonth);
}
