import type { Token } from '@/lib/japanese/tokenization/types';

import type { SourceToken } from '../tree';
import { getTokenKey } from './token-keys';

const QUOTATION_BRACKETS: Record<string, string> = { '「': '」', '『': '』', '“': '”', '"': '"' };
const ANNOTATION_BRACKETS: Record<string, string> = {
  '(': ')',
  '<': '>',
  '〈': '〉',
  '[': ']',
  '【': '】',
  '〔': '〕',
};
const MAX_BRACKET_DEPTH = 3;

/** The words after which a noun or a verb stem is a verb: ご確認ください, お待ちいただく. */
const HONORIFIC_AUXILIARIES = [
  'ください',
  'くださる',
  'いただく',
  'いただける',
  '願う',
  '申し上げる',
  'できる',
];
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

const IMPLICIT_SURU: SourceToken = {
  surface: '',
  lemma: 'する',
  key: 'する',
  reading: '',
  pos: '動詞,自立',
  conjugation: 'サ変・スル',
  form: '連用形',
  isKnown: true,
};

/** Returns the dictionary form of the verb whose continuative stem is `stem`: 待つ for 待ち. */
export function convertStemToVerb(stem: string): string | null {
  const ending = U_ROW_BY_I_ROW[stem.slice(-1)];
  if (ending && !ICHIDAN_I_STEMS.includes(stem)) return stem.slice(0, -1) + ending;
  return ending || /[えけげせてでねべめれ]$/.test(stem) ? `${stem}る` : null;
}

function createStemVerb(token: SourceToken, lemma: string): SourceToken {
  return { ...token, pos: '動詞,自立', conjugation: '', form: '連用形', lemma, key: lemma };
}

function isHonorificPrefix(token: Token | undefined): boolean {
  return token?.pos.startsWith('接頭詞') === true && /^[おご御]$/.test(token.surface);
}

/** The commonest verb for a form in kana that several verbs share. */
const KANA_VERBS: Record<string, string> = {
  まっ: '待つ',
  もっ: '持つ',
  かっ: '買う',
  よん: '読む',
  かい: '書く',
  とっ: '取る',
  しっ: '知る',
};

/** IPADIC has no context to choose between verbs that share an inflected form. */
function correctLemma(token: Token, precedingText: string): Token {
  if (token.pos !== '動詞,自立') return token;
  if (token.surface === 'いっ')
    return { ...token, lemma: /(と|って|を|そう)$/.test(precedingText) ? '言う' : '行く' };
  if (token.surface === 'あっ')
    return { ...token, lemma: /[人達彼女]に$|と$/.test(precedingText) ? '会う' : 'ある' };
  const kanaVerb = KANA_VERBS[token.surface];
  if (kanaVerb) return { ...token, lemma: kanaVerb };
  const isWeather = /[雨雪雹][がはも]?.{0,6}$/.test(precedingText);
  if (token.surface === '降り' && isWeather) return { ...token, lemma: '降る', reading: 'ふり' };
  if (token.surface !== '行っ') return token;
  const isPerformance = /[をも]$/.test(precedingText) && !/[にへ道]も?$|道を$/.test(precedingText);
  return isPerformance
    ? { ...token, lemma: '行う', reading: 'おこなっ' }
    : { ...token, lemma: '行く', reading: 'いっ' };
}

/** Rewrites お待ちください, お送りします and お読みになる around the plain verb. Returns null for other tokens. */
function rewriteHonorificVerb(tokens: SourceToken[], index: number): SourceToken[] | null {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  if (!token || !next || !/^(名詞,(サ変|一般)|動詞,自立)/.test(token.pos)) return null;
  const hasPrefix = isHonorificPrefix(tokens[index - 1]) || /^[おご][^ぁ-ん]/.test(token.surface);
  const isRespectful = hasPrefix && next.key === 'に' && afterNext?.key === 'なる';
  const isVerbal =
    HONORIFIC_AUXILIARIES.includes(next.key) || (hasPrefix && next.key === 'する') || isRespectful;
  if (!isVerbal || /願い|世話|すすめ|勧め|しゃれ/.test(token.surface)) return null;
  const lemma = hasPrefix && convertStemToVerb(token.surface.replace(/^[おご](?=[^ぁ-ん])/, ''));
  if (lemma) return [createStemVerb(token, lemma)];
  return token.pos.includes('サ変') && next.key !== 'する' ? [token, IMPLICIT_SURU] : null;
}

/** In 彼を助けに来る and 書類を提出に行く, the noun before に is a verb with its own object. */
function rewritePurposeNoun(tokens: SourceToken[], index: number): SourceToken[] | null {
  const [previous, token, next, verb] = [-1, 0, 1, 2].map((offset) => tokens[index + offset]);
  const isPurpose =
    previous?.key === 'を' && next?.key === 'に' && /^(いく|くる|出かける|帰る)$/.test(verb?.key ?? '');
  if (!isPurpose || !token?.pos.startsWith('名詞')) return null;
  const lemma = convertStemToVerb(token.surface);
  return lemma ? [createStemVerb(token, lemma)] : [token, IMPLICIT_SURU];
}

function rewriteHonorifics(tokens: SourceToken[]): SourceToken[] {
  const result: SourceToken[] = [];
  let silencedCount = 0;
  for (const [index, token] of tokens.entries()) {
    const rewritten = silencedCount === 0 ? rewriteHonorificVerb(tokens, index) : null;
    // The する or になる that follows a rewritten verb only carries its inflection.
    result.push(...(rewritten ?? [silencedCount > 0 ? { ...token, key: '', pos: '助動詞' } : token]));
    const nextKey = tokens[index + 1]?.key;
    silencedCount = rewritten
      ? Number(nextKey === 'する') + 2 * Number(nextKey === 'に')
      : Math.max(0, silencedCount - 1);
  }
  return result;
}

function findClosingIndex(tokens: Token[], openingIndex: number, closing: string): number {
  const opening = tokens[openingIndex]?.surface;
  let depth = 1;
  for (let index = openingIndex + 1; index < tokens.length; index++) {
    if (tokens[index]?.surface === closing) depth--;
    else if (tokens[index]?.surface === opening) depth++;
    if (depth === 0) return index;
  }
  return -1;
}

function concatenateTokens(tokens: Token[]): SourceToken {
  const surface = tokens.map((token) => token.surface).join('');
  const reading = tokens.map((token) => token.reading).join('');
  return {
    surface,
    lemma: surface,
    key: surface,
    reading,
    pos: '名詞,引用',
    conjugation: '',
    form: '',
    isKnown: true,
  };
}

/** Folds a quotation into one token, and parentheses into the token before them. A weekday after a date stays, as a part of the date. */
function foldBrackets(tokens: Token[], depth: number): SourceToken[] {
  const result: SourceToken[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token) break;
    const closing = QUOTATION_BRACKETS[token.surface] ?? ANNOTATION_BRACKETS[token.surface];
    const closingIndex = closing && depth < MAX_BRACKET_DEPTH ? findClosingIndex(tokens, index, closing) : -1;
    const span = concatenateTokens(tokens.slice(index, closingIndex + 1));
    if (closingIndex < 0 || /^\([月火水木金土日](曜日?)?\)$/.test(span.surface)) {
      result.push({ ...token, key: getTokenKey(token, tokens[index - 1], tokens[index + 1]) });
      continue;
    }
    const content = prepareTokens(tokens.slice(index + 1, closingIndex), depth + 1);
    const previous = result[result.length - 1];
    if (
      token.surface in ANNOTATION_BRACKETS &&
      previous &&
      !previous.annotation &&
      !previous.pos.startsWith('記号')
    ) {
      result[result.length - 1] = { ...previous, annotation: content };
    } else {
      result.push({ ...span, quotation: content });
    }
    index = closingIndex;
  }
  return result;
}

/** Corrects IPADIC's known confusions, folds brackets and adds the keys that the grammar tables match. */
export function prepareTokens(tokens: Token[], depth = 0): SourceToken[] {
  let precedingText = '';
  const correctedTokens = tokens.map((token) => {
    const correctedToken = correctLemma(token, precedingText);
    precedingText = (precedingText + token.surface).slice(-12);
    return correctedToken;
  });
  const sourceTokens = rewriteHonorifics(foldBrackets(correctedTokens, depth));
  return sourceTokens.flatMap((token, index) => rewritePurposeNoun(sourceTokens, index) ?? token);
}
