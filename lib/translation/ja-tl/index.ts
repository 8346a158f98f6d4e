import { createSqlMorphemeStore } from '@/lib/japanese/tokenization/morpheme-store';
import type { SqlDatabase } from '@/lib/services/database';

import { createCachedLookup } from '../cached-lookup';
import { loadPatterns } from '../patterns';
import type { SentenceTranslator } from '../sentence-translator';
import { createSqlLexiconStore } from './lexicon';
import { createSentenceTranslator } from './sentence-translator';

/** A sentence looks up hundreds of keys across the pack, which SQLite's default 2 MB cache would keep rereading. */
const PAGE_CACHE_KIBIBYTES = 8192;

export async function createJapaneseSentenceTranslator(pack: SqlDatabase): Promise<SentenceTranslator> {
  await pack.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
  const morphemes = createSqlMorphemeStore(pack);
  return createSentenceTranslator({
    morphemes: { ...morphemes, findMorphemes: createCachedLookup(morphemes.findMorphemes) },
    findLexemes: createCachedLookup(createSqlLexiconStore(pack)),
    patterns: await loadPatterns(pack),
  });
}
