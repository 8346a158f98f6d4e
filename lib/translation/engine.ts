import type { Language } from '@/lib/language';
import type { SqlDatabase } from '@/lib/services/database';

import { createJapaneseSentenceTranslator } from './ja-tl';
import { createMemoryStore } from './memory';
import { assertPackFormat } from './pack-format';
import { createTextTranslator } from './text-translator';
import { createTagalogSentenceTranslator } from './tl-ja';
import type { TranslationEngine } from './types';

/**
 * Opens the engine that translates from `language`. The caller owns `pack` and closes it after use.
 * Rejects with `unknown_format` when `pack` is not a pack that this version reads.
 */
export async function openTranslationEngine(
  language: Language,
  pack: SqlDatabase,
): Promise<TranslationEngine> {
  await assertPackFormat(pack, language);
  const createSentenceTranslator =
    language === 'tl' ? createTagalogSentenceTranslator : createJapaneseSentenceTranslator;
  const translateSentence = await createSentenceTranslator(pack);
  return createTextTranslator({ language, memoryStore: createMemoryStore(pack), translateSentence });
}
