import { containsJapanese } from '@/lib/japanese/kana';

import { hasFlag, type Lexeme, type LexemeKind, type Lexicon } from '../lexicon';
import type { Category, SourceToken, Word } from '../tree';
import { parseValues } from '../values/parse-value';
import { FOREIGN_NAME_POS } from './lemma-corrections';
import { createVerbatimLexeme, deriveLightVerb, deriveWord } from './unlisted-words';
import { getStateKey, isInflected, listDerivations, listSpans, type Span } from './word-keys';

const MAX_VALUE_TOKEN_COUNT = 60;
const CATEGORIES_BY_KIND: Partial<Record<LexemeKind, Category>> = {
  adverb: 'adverb',
  degree: 'adverb',
  determiner: 'determiner',
  conjunction: 'conjunction',
  interjection: 'interjection',
};
const NOMINAL_KINDS: LexemeKind[] = ['noun', 'name', 'date', 'suffix', 'prefix'];

interface Neighbours {
  previous?: SourceToken;
  next?: SourceToken;
}

function isBoundary(token: SourceToken | undefined): boolean {
  return !token || /^(記号|接続詞|感動詞)/.test(token.pos);
}

function isCaseParticle(token: SourceToken | undefined): boolean {
  return token?.pos === '助詞,格助詞,一般' || token?.key === 'は';
}

/** Whether `next` continues the inflection of a verb or adjective: 急いで|ください, 早く|なる. */
function continuesInflection(next: SourceToken | undefined): boolean {
  return (
    !!next &&
    (/^(助動詞|動詞,非自立|助詞,接続助詞)/.test(next.pos) || ['なる', 'ない', 'する'].includes(next.key))
  );
}

/** Whether the uninflected `span` may be a word of this kind where it stands. */
function fitsSurface(kind: LexemeKind, span: Span, { previous, next }: Neighbours): boolean {
  const { tokens, lastToken } = span;
  const hasInflectedToken = tokens.some(isInflected);
  if (kind === 'verb') return tokens.length === 1 && !isInflected(lastToken);
  if (kind === 'interjection')
    return isBoundary(previous) && (isBoundary(next) || lastToken.pos === '感動詞');
  if (kind === 'conjunction') return isBoundary(previous) || lastToken.pos === '接続詞';
  // 働く人 is one word, but not in 会社で働く人.
  const governsArgument = hasInflectedToken && isCaseParticle(previous) && previous?.key !== 'は';
  if (NOMINAL_KINDS.includes(kind) || kind === 'adjective') {
    if (tokens.length === 1) return !isInflected(lastToken);
    return (
      lastToken.pos.startsWith('名詞') &&
      !tokens.some(isCaseParticle) &&
      !governsArgument &&
      lastToken.key !== 'こと'
    );
  }
  // 前から and 先に are no adverbs in 3日前から and 下宿先に.
  const isBound =
    /^名詞,(接尾|副詞可能|非自立)/.test(tokens[0]?.pos ?? '') &&
    (previous?.key === 'の' || /^名詞,(一般|サ変|接尾,助数詞|固有)/.test(previous?.pos ?? ''));
  // In 相談は無料で、 the で is the copula.
  if (kind === 'adverb' && lastToken.key === 'で' && next?.key === '、' && previous?.key === 'は')
    return false;
  if (
    kind !== 'determiner' &&
    isBound &&
    tokens.length > 1 &&
    lastToken.pos.startsWith('助詞') &&
    !/^(一緒|いっしょ)/.test(span.surface)
  )
    return false;
  if (kind === 'determiner') {
    // 以下の is no determiner in 18歳以下の.
    if (previous?.pos.startsWith('名詞') && /^名詞,(接尾|副詞可能|非自立)/.test(tokens[0]?.pos ?? ''))
      return false;
    const isBeforeNoun =
      !!next &&
      !/^(助|記号,[句読]点|動詞)/.test(next.pos) &&
      !/^(\?|とおり|通り|ため|よう|ほう|場合|際|うち|せい|おかげ)$/.test(next.key);
    return isBeforeNoun && !(tokens.length === 1 && isInflected(lastToken));
  }
  const startsInflected =
    tokens[0] !== undefined && (isInflected(tokens[0]) || tokens[0].pos === '名詞,サ変接続');
  return (
    !hasInflectedToken ||
    !startsInflected ||
    (!continuesInflection(next) && !(governsArgument && lastToken.key === 'て'))
  );
}

/** The words of a phrase, translated one by one, are better than a slang or rare word for the whole. */
function isReliable(lexeme: Lexeme, { tokens }: Span): boolean {
  return (
    !hasFlag(lexeme, 'marked') || tokens.length === 1 || (lexeme.kind === 'noun' && !tokens.some(isInflected))
  );
}

/** The dictionary lists some forms (休ませる, 払える) whose grammar the engine must see, so it reads them from their verb. */
function isGrammaticalForm({ tokens, lastToken }: Span, lexicon: Lexicon): boolean {
  if (tokens.length > 1)
    return (
      ['れる', 'できる', 'もらう', 'くれる', 'あげる', 'しまう'].includes(lastToken.key) ||
      (lastToken.key === 'せる' &&
        tokens.length === 2 &&
        !!lexicon.get(tokens[0]?.lemma ?? '')?.[0]?.isCurated)
    );
  const isAbility = (lexeme: Lexeme): boolean =>
    /^(ma|maka|mai|ma-an)$/.test(lexeme.verb?.affixClass ?? '') &&
    (lexeme.verb?.pivot !== null || lexeme.verb.affixClass === 'maka');
  const plainVerb = listDerivations(lastToken).find(({ type }) => type === 'potential');
  return (
    plainVerb !== undefined &&
    lexicon.has(plainVerb.key) &&
    (lexicon.get(lastToken.lemma) ?? []).slice(0, 1).some(isAbility)
  );
}

function findSpanLexemes(span: Span, neighbours: Neighbours, lexicon: Lexicon): Lexeme[] {
  const surfaceLexemes = (lexicon.get(span.surface) ?? []).filter(
    (lexeme) => fitsSurface(lexeme.kind, span, neighbours) && isReliable(lexeme, span),
  );
  const isPredicate =
    isInflected(span.lastToken) && (span.tokens.length === 1 || span.lastToken.key !== 'ない');
  // A noun, its particle and a verb are a collocation, which is matched in the dependency tree.
  if (surfaceLexemes.length > 0 || !isPredicate || span.tokens.some(isCaseParticle)) return surfaceLexemes;
  const lexemes = (lexicon.get(span.lemma) ?? []).filter(
    (lexeme) =>
      (lexeme.kind === 'verb' || lexeme.kind === 'adjective') &&
      isReliable(lexeme, span) &&
      (lexeme.isCurated || !isGrammaticalForm(span, lexicon)),
  );
  if (lexemes.length === 0 && lexicon.has(span.lemma)) return [];
  const isBeforeTense = span.lastToken.pos.startsWith('動詞') && /^[たて]/.test(neighbours.next?.key ?? '');
  const states = isBeforeTense ? (lexicon.get(getStateKey(span)) ?? []) : [];
  return [...lexemes, ...states.filter(({ kind }) => kind === 'adjective')];
}

/** Puts first the lexemes that suit the word's position: 健康 is an adjective before な, a noun before を. */
function sortLexemes(lexemes: Lexeme[], { lastToken }: Span, { next }: Neighbours): Lexeme[] {
  const isAdjectival = /形容動詞語幹/.test(lastToken.pos);
  const isBeforeCopula =
    next?.key === 'な' ||
    (isAdjectival && !/^(が|を|は|の|も|や)$/.test(next?.key ?? '') && !next?.pos.startsWith('名詞'));
  const isBeforeCase = /^[がをのはへ]$/.test(next?.key ?? '');
  const getRank = ({ kind }: Lexeme): number => {
    if (kind === 'prefix' || kind === 'suffix')
      return lastToken.pos.startsWith('接頭詞') && kind === 'prefix' ? 0 : 4;
    if (isInflected(lastToken)) return 1;
    if (kind === 'verb') return isBeforeCopula ? 0 : 3;
    if (kind === 'adjective') return isBeforeCopula ? 0 : Number(next?.key !== 'の') + 1;
    return CATEGORIES_BY_KIND[kind] && isBeforeCase && lastToken.pos.startsWith('名詞') ? 3 : 1;
  };
  return [...lexemes].sort((left, right) => getRank(left) - getRank(right));
}

function getCategory(lexeme: Lexeme, token: SourceToken): Category {
  const category = CATEGORIES_BY_KIND[lexeme.kind];
  if (category) return category;
  if (['time', 'quantity', 'duration', 'pronoun'].includes(lexeme.kind)) return 'noun';
  if (token.pos.startsWith('動詞')) return 'verb';
  if (isInflected(token)) return 'adjective';
  if (token.pos.startsWith('連体詞')) return 'determiner';
  return token.pos.startsWith('副詞') && lexeme.kind === 'adjective' ? 'adverb' : 'noun';
}

function createWord(span: Span, lexemes: Lexeme[], details: Partial<Word> = {}): Word | null {
  const [lexeme, ...otherLexemes] = lexemes;
  if (!lexeme) return null;
  const { surface, lastToken } = span;
  const category = getCategory(lexeme, lastToken);
  const lemma = category === 'verb' || category === 'adjective' ? span.lemma : surface;
  const flags = { isUnknown: false, isPotential: false };
  return {
    category,
    surface,
    lemma,
    lastToken,
    tokenCount: span.tokens.length,
    lexemes: [lexeme, ...otherLexemes],
    ...flags,
    ...details,
  };
}

function createSpan(tokens: SourceToken[], lastToken: SourceToken): Span {
  const surface = tokens.map((token) => token.surface).join('');
  return { tokens, lastToken, surface, lemma: surface };
}

function readValue(tokens: SourceToken[], start: number): Word | null {
  const candidates = tokens.slice(start, start + MAX_VALUE_TOKEN_COUNT);
  for (const { length, lexeme } of parseValues(candidates.map((token) => token.surface).join(''))) {
    let spanLength = 0;
    const lastIndex = candidates.findIndex((token) => (spanLength += token.surface.length) >= length);
    const lastToken = candidates[lastIndex];
    if (!lastToken || spanLength !== length || (lastIndex === 0 && lastToken.pos.includes('固有名詞,人名')))
      continue;
    return createWord(createSpan(candidates.slice(0, lastIndex + 1), { ...lastToken, pos: '名詞,数' }), [
      lexeme,
    ]);
  }
  return null;
}

function readListedWord(tokens: SourceToken[], start: number, lexicon: Lexicon): Word | null {
  for (const span of listSpans(tokens, start)) {
    const neighbours = { previous: tokens[start - 1], next: tokens[start + span.tokens.length] };
    const word = createWord(span, sortLexemes(findSpanLexemes(span, neighbours, lexicon), span, neighbours));
    if (word) return word;
  }
  return null;
}

/** 森さん is a name although 森 is also a word. */
function isNameBeforeTitle(token: SourceToken, next: SourceToken | undefined): boolean {
  return (
    token.pos.includes('固有名詞') &&
    /^(さん|様|さま|氏|君|くん|ちゃん|先生)$/.test(next?.surface ?? '') &&
    /[一-鿿]/.test(token.surface)
  );
}

/** In a foreign name, アリ is not "ant". */
function keepNames(word: Word | null): Word | null {
  const name = word?.lexemes.find(({ kind }) => kind === 'name');
  return word && name ? { ...word, category: 'noun', lexemes: [name] } : null;
}

/** Reads the longest word at `tokens[start]`, which is `token`. A noun takes a する that follows it. */
export function readWord(tokens: SourceToken[], start: number, token: SourceToken, lexicon: Lexicon): Word {
  const word = readSimpleWord(tokens, start, token, lexicon);
  const next = tokens[start + word.tokenCount];
  if (word.lastToken.pos !== '名詞,サ変接続' || next?.key !== 'する' || word.category !== 'noun') return word;
  const lexemes = deriveLightVerb(word);
  return {
    ...word,
    category: 'verb',
    lemma: `${word.lemma}する`,
    lastToken: next,
    tokenCount: word.tokenCount + 1,
    lexemes,
  };
}

function readSimpleWord(tokens: SourceToken[], start: number, token: SourceToken, lexicon: Lexicon): Word {
  const span = { ...createSpan([token], token), lemma: token.lemma };
  const isName = token.pos === FOREIGN_NAME_POS || isNameBeforeTitle(token, tokens[start + 1]);
  const anyListedWord = readListedWord(tokens, start, lexicon);
  const listedWord = isName ? keepNames(anyListedWord) : anyListedWord;
  const value = readValue(tokens, start);
  // 十分 and 一番 are words when IPADIC reads them as one token.
  const prefersValue =
    (value?.tokenCount ?? 0) > 1 || /[つ人月]$|^[〇一二三四五六七八九十百千]$/.test(token.surface);
  if (value && value.tokenCount + Number(prefersValue) > (listedWord?.tokenCount ?? 0)) return value;
  if (listedWord) return listedWord;

  const isProperNoun =
    token.isKnown &&
    token.pos.includes('固有名詞') &&
    !/^[ァ-ー]+$/.test(token.surface) &&
    token.surface.length < 4;
  const derivedWord = isName || isProperNoun ? null : deriveWord(token, lexicon);
  const word =
    derivedWord &&
    createWord(span, derivedWord.lexemes, {
      lemma: derivedWord.lemma,
      isPotential: derivedWord.isPotential,
      isGuessed: derivedWord.isGuessed,
    });
  if (word) return word;

  const lexeme = createVerbatimLexeme(token);
  const isKnownName = isName || (token.isKnown && token.pos.includes('固有名詞'));
  const isUnknown = containsJapanese(token.surface) && !isKnownName && !token.quotation;
  const { surface, lemma } = span;
  return {
    category: getCategory(lexeme, token),
    surface,
    lemma,
    lastToken: token,
    tokenCount: 1,
    lexemes: [lexeme],
    isUnknown,
    isPotential: false,
  };
}
