import type { Voice, WordClass } from '@/lib/dictionary/entry';

import type { LexiconEntry } from '../lexicon/store';
import { createTable, createWordSet } from './table';

function createPseudoVerb(
  tl: string,
  ja: string,
  reading: string,
  wordClass: WordClass,
  particle: string | null = null,
  voice: Voice = 'object',
): LexiconEntry {
  const senses: LexiconEntry['senses'] = [
    { ja, reading, wordClass, particle, isTransitive: particle === null },
  ];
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

/** Uninflected words that take their arguments as a verb does. `tl` names the verb whose collocations they share. */
export const PSEUDO_VERBS = createTable<LexiconEntry>({
  sabi: createPseudoVerb('sabi', '言う', 'いう', 'godan'),
  akala: createPseudoVerb('akala', '思っている', 'おもっている', 'ichidan'),
  'isip|tingin|palagay': createPseudoVerb('isip', '思う', 'おもう', 'godan'),
  'ani|saad': createPseudoVerb('sabi', '言う', 'いう', 'godan'),
  tanong: createPseudoVerb('sabi', '尋ねる', 'たずねる', 'ichidan'),
  sagot: createPseudoVerb('sabi', '答える', 'こたえる', 'ichidan'),
  dagdag: createPseudoVerb('sabi', '付け加える', 'つけくわえる', 'ichidan'),
  alam: createPseudoVerb('alam', '知る', 'しる', 'godan'),
  suot: createPseudoVerb('isuot', '着る', 'きる', 'ichidan'),
  nakasuot: createPseudoVerb('magsuot', '着る', 'きる', 'ichidan', null, 'actor'),
  'dala|hawak|bitbit': createPseudoVerb('dala', '持つ', 'もつ', 'godan'),
  kasama: createPseudoVerb('kasama', '一緒にいる', 'いっしょ に いる', 'ichidan', 'と'),
  kausap: createPseudoVerb('kausap', '話している', 'はなしている', 'ichidan', 'と'),
  binubuo: createPseudoVerb('binubuo', '構成されている', 'こうせいされている', 'ichidan', 'で', 'actor'),
  'kabilang dito|kasama dito': createPseudoVerb(
    'kabilang',
    '含まれる',
    'ふくまれる',
    'ichidan',
    'に',
    'actor',
  ),
  matatagpuan: createPseudoVerb('matatagpuan', 'ある', 'ある', 'godan', 'に', 'actor'),
  'nakadepende|nakasalalay|dumedepende': createPseudoVerb(
    'depende',
    '決まる',
    'きまる',
    'godan',
    'によって',
    'actor',
  ),
  galing: createPseudoVerb('galing', '来る', 'くる', 'kuru', 'から', 'actor'),
});

/** The pseudo-verbs that refer to the past. */
export const PAST_PSEUDO_VERBS = ['sabi', 'akala', 'galing'];

/** The pseudo-verbs that need a clause, and are nouns without one. */
export const REPORTING_PSEUDO_VERBS = ['sabi', 'akala', 'isip'];

export const BECOME = createPseudoVerb('maging', 'なる', 'なる', 'godan', 'に', 'actor');
export const TAKE_TIME = createPseudoVerb('tumagal', 'かかる', 'かかる', 'godan', 'が', 'actor');

/** Verbs whose complement has no marker: maging doktor. */
export const COPULAR_VERBS = createWordSet(
  'maging magmukha magsilbi manatili magmistula gawin tawagin ituring ipanganak',
);
