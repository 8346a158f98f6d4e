import { containsJapanese, containsKanji } from '@/lib/japanese/kana';

import type { Lexeme, LexemeKind, Lexicon } from '../lexicon';
import { joinSurfaces, type Category, type SourceToken, type Word } from '../tree';
import { parseValues } from '../values/parse-value';
import { findSpanLexemes } from './span-lexemes';
import { FOREIGN_NAME_POS } from './token-boundaries';
import { createVerbatimLexeme, deriveLightVerb, deriveWord } from './unlisted-words';
import { isInflected, listSpans, type Span } from './word-keys';

const MAX_VALUE_TOKEN_COUNT = 20;
/** Before these words 十分 is "ten minutes", not "enough". */
const MINUTE_CONTEXTS =
  'ほど くらい 程度 後 前 間 おき ごと 以内 以上 遅れる 遅刻 かかる 待つ 歩く 休憩'.split(' ');
const NAME_TITLES = ['さん', '様', 'さま', '氏', '君', 'くん', 'ちゃん', '先生'];
const CATEGORIES_BY_KIND: Partial<Record<LexemeKind, Category>> = {
  adverb: 'adverb',
  degree: 'adverb',
  determiner: 'determiner',
  conjunction: 'conjunction',
  interjection: 'interjection',
  time: 'noun',
  quantity: 'noun',
  duration: 'noun',
  pronoun: 'noun',
};

function getCategory({ kind }: Lexeme, token: SourceToken): Category {
  const category = CATEGORIES_BY_KIND[kind];
  if (category) return category;
  if (token.pos.startsWith('動詞')) return 'verb';
  if (isInflected(token)) return 'adjective';
  if (token.pos.startsWith('連体詞')) return 'determiner';
  return token.pos.startsWith('副詞') && kind === 'adjective' ? 'adverb' : 'noun';
}

function createWord({ surface, lemma, tokens, lastToken }: Span, lexemes: Word['lexemes']): Word {
  // A listed noun may end with what IPADIC took for a verb: 健|診.
  const { kind, entryId, isCurated } = lexemes[0];
  const isListedNoun = kind === 'noun' && (entryId !== undefined || isCurated);
  const category = isListedNoun && lastToken.form === '連用形' ? 'noun' : getCategory(lexemes[0], lastToken);
  const isPredicate = category === 'verb' || category === 'adjective';
  return {
    category,
    surface,
    lemma: isPredicate ? lemma : surface,
    lastToken,
    tokenCount: tokens.length,
    lexemes,
    isUnknown: false,
    isPotential: false,
  };
}

function readValue(tokens: SourceToken[], start: number): Word | null {
  // The 日 of 休みの日に3時間 is a noun with a modifier, and starts no rate.
  const isModified =
    /^(?:の|た|ない)$/.test(tokens[start - 1]?.key ?? '') ||
    /^(連体詞|動詞)/.test(tokens[start - 1]?.pos ?? '');
  if (
    isModified &&
    /^(日|年|月|週|時間)$/.test(tokens[start]?.surface ?? '') &&
    tokens[start + 1]?.key === 'に'
  )
    return null;
  const candidates = tokens.slice(start, start + MAX_VALUE_TOKEN_COUNT);
  const text = joinSurfaces(candidates);
  for (const { length, lexeme } of parseValues(text)) {
    let spanLength = 0;
    const lastIndex = candidates.findIndex((token) => (spanLength += token.surface.length) >= length);
    const lastToken = candidates[lastIndex];
    if (!lastToken || spanLength !== length || (lastIndex === 0 && lastToken.pos.includes('人名'))) continue;
    const surface = text.slice(0, length);
    return createWord(
      {
        tokens: candidates.slice(0, lastIndex + 1),
        lastToken: { ...lastToken, pos: '名詞,数' },
        surface,
        lemma: surface,
      },
      [lexeme],
    );
  }
  return null;
}

/** 森さん is a name although 森 is also a word, and the アリ of a foreign name is not "ant". */
function isName(token: SourceToken, next: SourceToken | undefined): boolean {
  const isTitled =
    token.pos.includes('固有名詞') &&
    containsKanji(token.surface) &&
    NAME_TITLES.includes(next?.surface ?? '');
  return isTitled || token.pos === FOREIGN_NAME_POS;
}

function readListedWord(
  tokens: SourceToken[],
  start: number,
  lexicon: Lexicon,
  onlyNames: boolean,
): Word | null {
  for (const span of listSpans(tokens, start)) {
    const neighbours = { previous: tokens[start - 1], next: tokens[start + span.tokens.length] };
    const [lexeme, ...others] = findSpanLexemes(span, neighbours, lexicon).filter(
      ({ kind }) => !onlyNames || kind === 'name',
    );
    if (lexeme) return createWord(span, [lexeme, ...others]);
  }
  return null;
}

function readUnlistedWord(token: SourceToken, lexicon: Lexicon, isTitledName: boolean): Word {
  const span = { tokens: [token], lastToken: token, surface: token.surface, lemma: token.lemma };
  const isKnownName = isTitledName || (token.isKnown && token.pos.includes('固有名詞'));
  // A short name has no meaningful parts, where 東京大学 has.
  const isOpaqueName =
    isTitledName || (isKnownName && containsKanji(token.surface) && token.surface.length < 4);
  const derivedWord = isOpaqueName ? null : deriveWord(token, lexicon);
  if (derivedWord) return { ...createWord(span, derivedWord.lexemes), ...derivedWord };
  const isUnknown = containsJapanese(token.surface) && !isKnownName && !token.quotation;
  return { ...createWord(span, [createVerbatimLexeme(token)]), isUnknown };
}

function readSimpleWord(tokens: SourceToken[], start: number, token: SourceToken, lexicon: Lexicon): Word {
  const onlyNames = isName(token, tokens[start + 1]);
  const listedWord = readListedWord(tokens, start, lexicon, onlyNames);
  const value = readValue(tokens, start);
  // 十分 and 一番 are words when IPADIC reads them as one token; 二つ and 三月 never are.
  const isTenMinutes = token.surface === '十分' && MINUTE_CONTEXTS.includes(tokens[start + 1]?.key ?? '');
  const prefersValue =
    isTenMinutes ||
    (value?.tokenCount ?? 0) > 1 ||
    /[つ人月0-9]$|^[〇一二三四五六七八九十百千]$/.test(token.surface);
  if (value && value.tokenCount + Number(prefersValue) > (listedWord?.tokenCount ?? 0)) return value;
  return listedWord ?? readUnlistedWord(token, lexicon, onlyNames);
}

/** Reads the longest word at `tokens[start]`, which is `token`. A verbal noun takes a する that follows it. */
export function readWord(tokens: SourceToken[], start: number, token: SourceToken, lexicon: Lexicon): Word {
  const word = readSimpleWord(tokens, start, token, lexicon);
  const next = tokens[start + word.tokenCount];
  if (word.category !== 'noun' || word.lastToken.pos !== '名詞,サ変接続' || next?.key !== 'する') return word;
  return {
    ...word,
    category: 'verb',
    lemma: `${word.lemma}する`,
    lastToken: next,
    tokenCount: word.tokenCount + 1,
    lexemes: deriveLightVerb(word),
    isGuessed: true,
  };
}
