import { applyPatterns, type Pattern } from '@/lib/translation/patterns';
import type { SentenceTranslator } from '@/lib/translation/sentence-translator';

import { buildLattice, loadVocabulary, type Lattice } from './analysis/lexemes';
import { isHeading, isWrittenStyle } from './analysis/register';
import { listSpans } from './analysis/spans';
import { tokenizeSentence, type Token } from './analysis/tokens';
import { analyzeSentence, createChart } from './analysis/utterance';
import { isRisky } from './confidence';
import { translateClause } from './generation/clause';
import type { Context } from './generation/context';
import { translateNounPhrase } from './generation/noun-phrase';
import { createLiteral, formatReading } from './generation/phrase';
import { translateEnclosedUtterance, translateUtterance } from './generation/utterance';
import { listGlosses, translateStrayWord } from './glosses';
import type { LexiconStore } from './lexicon/store';
import { fixCopula, translateSlot } from './slots';

function createContext(lattice: Lattice): Context {
  return {
    collocations: lattice.collocations,
    isQuestion: false,
    isFormal: isWrittenStyle(lattice),
    isRespectful: lattice.tokens.some((token) => token.enclitics.includes('po')),
    isHeading: isHeading(lattice),
    level: 'main',
    translateClause,
    translateNounPhrase,
    translateUtterance: translateEnclosedUtterance,
    translateStrayWord: (span) => translateStrayWord(span, lattice),
  };
}

function joinKeys(tokens: readonly Token[]): string {
  return tokens.map(({ key }) => key).join(' ');
}

/** Returns the Tagalog→Japanese translator. Only `loadVocabulary` reads `store`; every later stage is pure. */
export function createSentenceTranslator(
  store: LexiconStore,
  patterns: readonly Pattern[],
): SentenceTranslator {
  return async (source) => {
    const tokens = tokenizeSentence(source);
    const spans = listSpans(tokens);
    const vocabulary = await loadVocabulary(tokens, spans, store);
    const lattice = buildLattice(tokens, vocabulary, spans);
    const analysis = analyzeSentence(lattice);
    const translation = translateUtterance(analysis.node, createContext(lattice));
    const isSplitByComma = analysis.node.chunks.some(
      (chunk) => chunk.type === 'punctuation' && chunk.text === ',',
    );
    const formula = applyPatterns(patterns, source, 'tl', (type, text) => {
      const slotTokens = tokenizeSentence(text);
      // Patterns ignore commas, but a slot never spans the one between two clauses or before a term of address.
      if (isSplitByComma && !joinKeys(tokens).includes(joinKeys(slotTokens))) return null;
      const slotLattice = buildLattice(slotTokens, vocabulary);
      return translateSlot(type, createChart(slotLattice), createContext(slotLattice));
    });
    // A sentence of nothing but particles has no translation, and is copied.
    const { text, reading } =
      (formula && fixCopula(formula)) ?? (translation.text ? translation : createLiteral(source));
    const isApproximate =
      !formula && (translation.isApproximate || !translation.text || isRisky(analysis, lattice));
    return {
      source,
      text,
      reading: formatReading(reading),
      glosses: listGlosses(translation, lattice),
      isApproximate,
    };
  };
}
