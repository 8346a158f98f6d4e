import type { SqlDatabase } from '@/lib/services/database';
import type { SentenceTranslator } from '@/lib/translation/sentence-translator';

import { createLexiconStore } from './lexicon/store';

export async function createTagalogSentenceTranslator(pack: SqlDatabase): Promise<SentenceTranslator> {
  const store = createLexiconStore(pack);
  return async (source) => {
    const words = source.toLowerCase().match(/[a-zñ0-9-]+/g) ?? [];
    const { forms } = await store(words);
    const senses = words.map(
      (word) => forms.find((form) => form.key === word)?.entry.senses[0] ?? { ja: word, reading: word },
    );
    const [text, reading] = [
      senses.map((sense) => sense.ja).join(' '),
      senses.map((sense) => sense.reading).join(' '),
    ];
    return { source, text, reading, glosses: [], isApproximate: true };
  };
}
