// The word-by-word glosses that accompany a translation.
import type { Gloss } from '@/lib/translation/types';

import type { Lattice } from './analysis/lexemes';
import type { Span } from './analysis/spans';
import {
  createLiteral,
  EMPTY_PHRASE,
  translateLexeme,
  translateSpan,
  type Phrase,
  type SpanGloss,
} from './generation/phrase';
import { STRUCTURAL_WORDS } from './grammar/function-words';
import { NEGATORS } from './grammar/modals';
import { DETERMINERS } from './grammar/nouns';
import { OBLIQUE_PRONOUNS, PRONOUNS } from './grammar/pronouns';

/** Translates a word on its own. A negation is spelled out, so that it cannot get lost. */
export function translateStrayWord(span: Span, lattice: Lattice): Phrase {
  const notation =
    (PRONOUNS.get(span.key)?.pronoun ?? OBLIQUE_PRONOUNS.get(span.key) ?? DETERMINERS.get(span.key))?.ja ??
    (NEGATORS.has(span.key) || span.key === 'wala' ? 'ない' : undefined);
  if (notation) return translateSpan(span, notation);
  const [lexeme] = (lattice.lexemes[span.firstTokenIndex] ?? [])
    .filter((each) => each.span.key === span.key)
    .sort((first, second) => first.cost - second.cost);
  if (lexeme) return translateLexeme(lexeme);
  return STRUCTURAL_WORDS.has(span.key) ? EMPTY_PHRASE : createLiteral(span.text);
}

/** Looks up the entry that a word translated by a grammar table has in the dictionary. */
function findEntryId(span: Span, lattice: Lattice): string | null {
  return lattice.entryIds.get(span.key) ?? null;
}

function glossUntranslatedToken(tokenIndex: number, lattice: Lattice): SpanGloss[] {
  const isName = tokenIndex > 0 && /^[A-Z]/.test(lattice.tokens[tokenIndex]?.text ?? '');
  if (lattice.tokens[tokenIndex]?.type !== 'word' || isName) return [];
  const spans = (lattice.spans[tokenIndex] ?? []).filter((span) => span.lastTokenIndex === tokenIndex);
  return spans
    .flatMap((span) => translateStrayWord(span, lattice).glosses.filter(({ target }) => target !== null))
    .slice(0, 1);
}

/** Lists a gloss for each content word and pronoun in source order, in the sense that the translation uses. */
export function listGlosses(translation: Phrase, lattice: Lattice): Gloss[] {
  const glossesByToken = new Map(translation.glosses.map((gloss) => [gloss.span.firstTokenIndex, gloss]));
  const glosses: SpanGloss[] = [];
  for (let tokenIndex = 0; tokenIndex < lattice.tokens.length; tokenIndex++) {
    const gloss = glossesByToken.get(tokenIndex);
    glosses.push(...(gloss ? [gloss] : glossUntranslatedToken(tokenIndex, lattice)));
    tokenIndex = gloss?.span.lastTokenIndex ?? tokenIndex;
  }
  return glosses.map(({ span, target, entryId }) => ({
    source: span.text,
    target,
    entryId: entryId ?? findEntryId(span, lattice),
  }));
}
