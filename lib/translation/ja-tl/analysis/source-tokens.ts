import type { Token } from '@/lib/japanese/tokenization/types';

import { joinSurfaces, type SourceToken } from '../tree';
import { addImplicitWords } from './implicit-words';
import { correctLemmas } from './lemma-corrections';
import { correctBoundaries } from './token-boundaries';
import { getTokenKey } from './token-keys';

const QUOTATION_BRACKETS = ['「」', '『』', '“”', '""'];
const ANNOTATION_BRACKETS = ['()', '<>', '〈〉', '[]', '【】', '〔〕'];
const BRACKETS_BY_OPENING = new Map(
  [...QUOTATION_BRACKETS, ...ANNOTATION_BRACKETS].map((pair) => [pair.charAt(0), pair]),
);
const MAX_BRACKET_DEPTH = 3;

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
  const surface = joinSurfaces(tokens);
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
    const brackets = BRACKETS_BY_OPENING.get(token.surface) ?? '';
    const closing = brackets.charAt(1);
    const closingIndex = closing && depth < MAX_BRACKET_DEPTH ? findClosingIndex(tokens, index, closing) : -1;
    const span = closingIndex < 0 ? null : concatenateTokens(tokens.slice(index, closingIndex + 1));
    if (!span || /^\([月火水木金土日](曜日?)?\)$/.test(span.surface)) {
      result.push({ ...token, key: getTokenKey(token, tokens[index - 1], tokens[index + 1]) });
      continue;
    }
    const content = prepareTokens(tokens.slice(index + 1, closingIndex), depth + 1);
    const previous = result[result.length - 1];
    if (
      ANNOTATION_BRACKETS.includes(brackets) &&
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

/** Corrects IPADIC's tokens, folds brackets and adds the keys that the grammar tables match. */
export function prepareTokens(tokens: Token[], depth = 0): SourceToken[] {
  return addImplicitWords(
    foldBrackets(depth === 0 ? correctBoundaries(correctLemmas(tokens)) : tokens, depth),
  );
}
