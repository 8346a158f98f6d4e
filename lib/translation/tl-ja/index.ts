import type { SqlDatabase } from '@/lib/services/database';
import { loadPatterns } from '@/lib/translation/patterns';
import type { SentenceTranslator } from '@/lib/translation/sentence-translator';

import { createLexiconStore } from './lexicon/store';
import { createSentenceTranslator } from './sentence';

export async function createTagalogSentenceTranslator(pack: SqlDatabase): Promise<SentenceTranslator> {
  return createSentenceTranslator(createLexiconStore(pack), await loadPatterns(pack));
}
