import { containsJapanese } from '@/lib/japanese/kana';
import type { MorphemeStore } from '@/lib/japanese/tokenization/morpheme-store';
import { listSurfaceCandidates, tokenizeText } from '@/lib/japanese/tokenization/tokenize';
import type { Token, TokenizerModel } from '@/lib/japanese/tokenization/types';

import { applyPatterns, type Pattern, type PhraseTranslation, type SlotType } from '../patterns';
import type { SentenceTranslator } from '../sentence-translator';
import type { Gloss } from '../types';
import { analyzeSentences, listPhrases, listRestructuredPhrases } from './analysis/sentences';
import { prepareTokens } from './analysis/source-tokens';
import { listWordKeys } from './analysis/word-keys';
import { isApproximate } from './confidence';
import { generateSentences } from './generation/sentence';
import { capitalize, fillTemplate } from './generation/text';
import { hasUncertainPerson } from './guessed-speaker';
import type { Lexicon, LexiconStore } from './lexicon';
import { standardizeText } from './normalization/standardize-text';
import { formatReading } from './reading';
import { fitsSlot } from './slots';
import { listCollocationKeys } from './transfer/collocation-keys';
import { selectSense } from './transfer/collocations';
import { listRelativeKeys } from './transfer/relative-sense';
import { getHeadWord, type Phrase, type Sentence } from './tree';

/** Everything that the translator reads from its pack. */
export interface JapaneseStores {
  morphemes: MorphemeStore;
  findLexemes: LexiconStore;
  patterns: readonly Pattern[];
}

interface Analysis {
  sentences: Sentence[];
  phrases: Phrase[];
  collocations: Lexicon;
  reading: string;
  isApproximate: boolean;
}

async function readTokens(text: string, model: TokenizerModel, stores: JapaneseStores): Promise<Token[]> {
  return tokenizeText(text, model, await stores.morphemes.findMorphemes(listSurfaceCandidates(text)));
}

/** Three queries: the morphemes, the words, and the collocations of the dependency tree. */
async function analyzeText(text: string, model: TokenizerModel, stores: JapaneseStores): Promise<Analysis> {
  const normalizedText = text.replace(/・{2,}/g, '…').normalize('NFKC');
  const standardized = await standardizeText(normalizedText, stores.findLexemes);
  const tokens = await readTokens(standardized.text, model, stores);
  const sourceTokens = prepareTokens(tokens);
  const sentences = analyzeSentences(sourceTokens, await stores.findLexemes(listWordKeys(sourceTokens)));
  const phrases = listPhrases(sentences);
  const reshapedPhrases = listRestructuredPhrases(sentences);
  const collocations = await stores.findLexemes([
    ...listCollocationKeys(reshapedPhrases),
    ...listRelativeKeys(reshapedPhrases),
  ]);
  // The reading is that of the text as the user wrote it.
  const writtenTokens =
    standardized.text === normalizedText ? tokens : await readTokens(normalizedText, model, stores);
  return {
    sentences,
    phrases,
    collocations,
    reading: formatReading(writtenTokens),
    isApproximate: standardized.isAmbiguous || isApproximate(phrases, reshapedPhrases, collocations),
  };
}

function listGlosses({ phrases, collocations }: Analysis): Gloss[] {
  return phrases.flatMap((phrase) =>
    phrase.words.flatMap((word) => {
      const isPredicate = phrase.predicate !== null && word === getHeadWord(phrase);
      const [lexeme] = isPredicate ? selectSense(phrase, collocations).lexemes : word.lexemes;
      const target = word.isUnknown ? null : fillTemplate(lexeme.tl, '');
      const source = word.category === 'verb' || word.category === 'adjective' ? word.lemma : word.surface;
      return word.quotation || target === '' ? [] : [{ source, target, entryId: lexeme.entryId ?? null }];
    }),
  );
}

/** Pattern matching is synchronous, so it reruns until every slot text that it asks for is translated. */
async function translateByPattern(
  sentence: string,
  model: TokenizerModel,
  stores: JapaneseStores,
): Promise<string | null> {
  const analyses = new Map<string, Analysis>();
  for (;;) {
    const missingTexts = new Set<string>();
    const translation = applyPatterns(
      stores.patterns,
      sentence,
      'ja',
      (type: SlotType, text): PhraseTranslation | null => {
        const analysis = analyses.get(text);
        if (!analysis) missingTexts.add(text);
        if (!analysis || analysis.isApproximate || !fitsSlot(type, analysis.sentences)) return null;
        return {
          text: generateSentences(analysis.sentences, analysis.collocations),
          reading: analysis.reading,
        };
      },
    );
    if (missingTexts.size === 0) return translation?.text ?? null;
    for (const text of missingTexts) analyses.set(text, await analyzeText(text, model, stores));
  }
}

export async function createSentenceTranslator(stores: JapaneseStores): Promise<SentenceTranslator> {
  const model = await stores.morphemes.loadTokenizerModel();
  return async (source) => {
    const analysis = await analyzeText(source, model, stores);
    const patternText = await translateByPattern(source, model, stores);
    const generatedText = patternText ?? generateSentences(analysis.sentences, analysis.collocations);
    return {
      source,
      text: containsJapanese(source) ? capitalize(generatedText) : source.normalize('NFKC'),
      reading: analysis.reading,
      glosses: listGlosses(analysis),
      isApproximate:
        patternText === null &&
        (analysis.isApproximate || hasUncertainPerson(analysis.phrases, generatedText)),
    };
  };
}
