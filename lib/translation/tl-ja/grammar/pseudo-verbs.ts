import type { Voice, WordClass } from '@/lib/dictionary/entry';

import type { LexiconEntry } from '../lexicon/store';
import { createTable } from './table';

function createPseudoVerb(
  tl: string,
  ja: string,
  reading: string,
  wordClass: WordClass,
  voice: Voice = 'object',
): LexiconEntry {
  const senses: LexiconEntry['senses'] = [{ ja, reading, wordClass, particle: null, isTransitive: true }];
  return {
    id: null,
    tl,
    pos: 'verb',
    root: tl,
    affixClass: 'none',
    voice,
    semanticClass: null,
    frequencyBand: 0,
    senses,
  };
}

/** Uninflected words that take a ng phrase and a complement as a verb does. */
export const PSEUDO_VERBS = createTable<LexiconEntry>({
  sabi: createPseudoVerb('sabi', '言う', 'いう', 'godan'),
  akala: createPseudoVerb('akala', '思っている', 'おもっている', 'ichidan'),
  'isip|tingin|palagay': createPseudoVerb('isip', '思う', 'おもう', 'godan'),
  alam: createPseudoVerb('alam', '知る', 'しる', 'godan'),
});

/** The pseudo-verbs that refer to the past. */
export const PAST_PSEUDO_VERBS = ['sabi', 'akala'];
