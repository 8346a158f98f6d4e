// The word-by-word glosses that accompany a translation.
import type { Gloss } from '@/lib/translation/types';

import type { Lattice, Lexeme } from './analysis/lexemes';
import type { Span } from './analysis/spans';
import {
  createLiteral,
  EMPTY_PHRASE,
  translateLexeme,
  translateSpan,
  type Phrase,
  type SpanGloss,
} from './generation/phrase';
import { ADVERBS } from './grammar/adverbs';
import { OPENERS } from './grammar/conjunctions';
import { FUNCTION_WORDS, STRUCTURAL_WORDS } from './grammar/function-words';
import { NEGATORS } from './grammar/modals';
import { DETERMINERS, EXISTENTIALS, GRAMMATICAL_NOUNS } from './grammar/nouns';
import { PREPOSITIONS } from './grammar/prepositions';
import { MARKERS, OBLIQUE_PRONOUNS, PRONOUNS } from './grammar/pronouns';
import type { Notation } from './grammar/table';

/** Returns what a grammar table says about the word out of context. */
function findTableTranslation(key: string): Notation | undefined {
  if (NEGATORS.has(key) || key === 'wala') return 'ない';
  if (EXISTENTIALS.has(key)) return EXISTENTIALS.get(key)?.amount ?? 'ある';
  if (MARKERS.has(key)) return undefined;
  const word =
    PRONOUNS.get(key)?.pronoun ??
    OBLIQUE_PRONOUNS.get(key) ??
    GRAMMATICAL_NOUNS.get(key) ??
    ADVERBS.get(key) ??
    DETERMINERS.get(key);
  return word?.ja ?? PREPOSITIONS.get(key)?.adverbial?.replace(/ 、$/, '') ?? OPENERS.get(key);
}

function findBestLexeme({ key, firstTokenIndex }: Span, lattice: Lattice): Lexeme | undefined {
  const lexemes = (lattice.lexemes[firstTokenIndex] ?? []).filter((lexeme) => lexeme.span.key === key);
  return lexemes.sort((first, second) => first.cost - second.cost)[0];
}

/** Translates a word that fits no phrase. A negation is spelled out, so that it cannot get lost. */
export function translateStrayWord(span: Span, lattice: Lattice): Phrase {
  const notation = findTableTranslation(span.key);
  if (notation) return translateSpan(span, notation);
  const lexeme = findBestLexeme(span, lattice);
  if (lexeme) return translateLexeme(lexeme);
  return STRUCTURAL_WORDS.has(span.key) ? EMPTY_PHRASE : createLiteral(span.text);
}

/** Glosses the longest function word at a token, or else a word that the translation merged into another. */
function glossRemainingToken(tokenIndex: number, lattice: Lattice): SpanGloss | undefined {
  const spans = (lattice.spans[tokenIndex] ?? []).filter((span) => !span.isRepeated);
  const functionWords = spans.filter((span) => FUNCTION_WORDS.has(span.key));
  const [longest] = functionWords.sort((first, second) => second.lastTokenIndex - first.lastTokenIndex);
  if (longest) return translateSpan(longest, findTableTranslation(longest.key) ?? '').glosses[0];
  const isName = tokenIndex > 0 && /^[A-Z]/.test(lattice.tokens[tokenIndex]?.text ?? '');
  const [lexeme] = spans
    .filter((span) => span.lastTokenIndex === tokenIndex)
    .flatMap((span) => findBestLexeme(span, lattice) ?? []);
  return lexeme && !isName && !lexeme.entry.isUnknown ? translateLexeme(lexeme).glosses[0] : undefined;
}

/** Lists the words that the gloss of an idiom shows after the tokens of its verb: ang and ulo in "masakit ang ulo". */
function listIdiomWords({ span }: SpanGloss): string[] {
  return span.text.split(' ').slice(span.lastTokenIndex - span.firstTokenIndex + 1);
}

/** Lists the glosses in source order, each in the sense that the translation uses. */
export function listGlosses(translation: Phrase, lattice: Lattice): Gloss[] {
  const glossesByToken = new Map(translation.glosses.map((gloss) => [gloss.span.firstTokenIndex, gloss]));
  const idiomWords = new Set(translation.glosses.flatMap(listIdiomWords));
  const glosses: Gloss[] = [];
  for (let tokenIndex = 0; tokenIndex < lattice.tokens.length; tokenIndex++) {
    const gloss = glossesByToken.get(tokenIndex) ?? glossRemainingToken(tokenIndex, lattice);
    if (!gloss || (!glossesByToken.has(tokenIndex) && idiomWords.has(gloss.span.key))) continue;
    const { span, target, entryId } = gloss;
    glosses.push({ source: span.text, target, entryId: entryId ?? lattice.entryIds.get(span.key) ?? null });
    tokenIndex = span.lastTokenIndex;
  }
  return glosses;
}
