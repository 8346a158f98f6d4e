import { createSqlMorphemeStore } from '@/lib/japanese/tokenization/morpheme-store';
import type { SqlDatabase } from '@/lib/services/database';

import { loadPatterns } from '../patterns';
import type { SentenceTranslator } from '../sentence-translator';
import { createSqlLexiconStore } from './lexicon';
import { createSentenceTranslator } from './sentence-translator';

export async function createJapaneseSentenceTranslator(pack: SqlDatabase): Promise<SentenceTranslator> {
  return createSentenceTranslator({
    morphemes: createSqlMorphemeStore(pack),
    findLexemes: createSqlLexiconStore(pack),
    patterns: await loadPatterns(pack),
  });
}
