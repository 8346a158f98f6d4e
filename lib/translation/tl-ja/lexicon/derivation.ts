// Dictionary forms for a word that the lexicon lacks.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { analyzeAffixes, type AffixAnalysis } from './affixes';
import { createCoerciveSense, deriveSense } from './derived-senses';
import { listAlternativeSpellings, listCorrections, listUnreduplicatedSpellings } from './spellings';
import type { FormStep, LexiconEntry, LexiconForm, LexiconSense } from './store';

export type FormFinder = (key: string) => readonly LexiconForm[];

/** An affix with a hyphen shows an English stem, which is kept even when the lexicon lacks it. */
const AFFIXED_LOANWORD = /^(?:[mn]ag|[mn]a|i|ini|paki|ipa|[mn]akapag|naka|pag|[mn]agpa)[a-z]{0,3}-/;

/** Ranks the entries that a root spells: a verb of the same voice, any verb, an adjective, then a noun. */
function getRootRank({ entry }: LexiconForm, analysis: AffixAnalysis): number {
  const needsVerb = ![
    'adjective',
    'negative',
    'equative',
    'purpose',
    'acquisition',
    'mutual',
    'remedy',
  ].includes(analysis.derivation);
  if (entry.pos !== 'verb') return entry.pos === 'adjective' ? 2 : 3;
  if (!needsVerb) return 4;
  const needsObject = analysis.voice !== 'actor' && !analysis.steps.includes('ability');
  if (needsObject && !entry.senses[0].isTransitive && entry.senses[0].ja.endsWith('なる')) return 2.5;
  return (entry.voice === 'actor') === (analysis.voice === 'actor') ? 0 : 1;
}

/** Whether する or なる on the root's sense may well not be Japanese: 爆弾する, 小さななる. */
function isDoubtfulVerbRoot({ pos, semanticClass, senses: [sense] }: LexiconEntry): boolean {
  if (pos === 'adjective') return !isJapaneseVerb(sense) && !sense.wordClass.endsWith('adjective');
  if (pos !== 'noun') return false;
  return (
    sense.ja.endsWith('こと') || !['event', 'abstract', 'vehicle', 'language'].includes(semanticClass ?? '')
  );
}

function deriveForm(key: string, root: LexiconEntry, analysis: AffixAnalysis): LexiconForm[] {
  const derived = deriveSense(root, analysis);
  if (!derived) return [];
  const isVerb = derived.pos === 'verb';
  // na- on an adjective or an intransitive verb is a change of state, not an ability.
  const isChange =
    analysis.steps.includes('ability') &&
    (root.pos === 'adjective' ||
      (root.voice === 'actor' && analysis.voice === 'object' && !derived.sense.isTransitive));
  const affixClass = /^[^aeiou]*um/.test(key) ? 'um' : 'mag';
  const voice = isChange ? 'actor' : analysis.voice;
  const entry: LexiconEntry = {
    ...root,
    // Only a verb in the same voice shares the collocations of its root.
    tl: isVerb && analysis.voice === root.voice && analysis.derivation === 'verb' ? root.tl : key,
    conditionalSenses: undefined,
    pos: derived.pos,
    root: analysis.root,
    affixClass: isVerb ? affixClass : null,
    isGuessed: isVerb && isDoubtfulVerbRoot(root),
    voice: isVerb ? voice : null,
    semanticClass: ['agent', 'mutual'].includes(analysis.derivation) ? 'person' : null,
    senses: [
      {
        ...derived.sense,
        isTransitive: derived.sense.isTransitive ?? (isVerb && !isChange && analysis.voice !== 'actor'),
      },
    ],
  };
  if (analysis.derivation === 'causative' && entry.senses[0].ja.endsWith('もらう')) {
    entry.senses.push(createCoerciveSense(root, analysis));
  }
  return [
    { key, entry, steps: [...analysis.steps.filter((step) => !isChange || step !== 'ability'), 'affixed'] },
  ];
}

/** Returns an entry that translates `text` as itself. */
export function createUnknownEntry(text: string): LexiconEntry {
  const sense: LexiconSense = { ja: text, reading: text, wordClass: 'noun', particle: null };
  return {
    id: null,
    tl: text,
    pos: 'noun',
    root: null,
    affixClass: null,
    voice: null,
    semanticClass: null,
    frequencyBand: 5,
    isEnglish: true,
    isUnknown: true,
    senses: [sense],
  };
}

/** Reduplication turns the completed aspect into the ongoing one, and the infinitive into the future. */
function addReduplication({ entry, steps }: LexiconForm): FormStep[] {
  if (steps.includes('gerund')) return steps;
  const isBegun = steps.includes('completed') || (entry.affixClass === 'um' && !steps.includes('ability'));
  return [...steps.filter((step) => step !== 'completed'), isBegun ? 'ongoing' : 'future'];
}

/** Lists the keys that `deriveForms` may look up for `word`. */
export function listDerivationKeys(word: string): string[] {
  return [
    ...listAlternativeSpellings(word),
    ...listUnreduplicatedSpellings(word),
    ...listCorrections(word),
    ...analyzeAffixes(word).map((analysis) => analysis.root),
  ];
}

/** Analyses a word that the lexicon lacks, as another spelling of a known word or as a derivation of a known root. */
export function deriveForms(word: string, findForms: FormFinder): LexiconForm[] {
  const respelledForms = listAlternativeSpellings(word)
    .flatMap(findForms)
    // Only an adjective's root is doubled on its own: ang bait-bait.
    .filter(
      ({ entry, steps }) => !steps.includes('root') || (entry.pos === 'adjective' && word.includes('-')),
    );
  if (respelledForms.length > 0)
    return respelledForms.map((form) => ({ ...form, key: word, steps: [...form.steps, 'variant'] }));
  const [reduplicatedForm] = listUnreduplicatedSpellings(word)
    .flatMap(findForms)
    .filter(
      ({ entry, steps }) =>
        entry.voice && steps.every((step) => step === 'completed' || step === 'ability' || step === 'gerund'),
    );
  if (reduplicatedForm)
    return [{ ...reduplicatedForm, key: word, steps: addReduplication(reduplicatedForm) }];
  const analyses = analyzeAffixes(word);
  for (const analysis of analyses) {
    const [form] = findForms(analysis.root)
      .filter(
        ({ entry, steps }) =>
          ['verb', 'adjective', 'noun'].includes(entry.pos ?? '') &&
          steps.every((step) => step === 'root' || step === 'variant'),
      )
      .sort((first, second) => getRootRank(first, analysis) - getRootRank(second, analysis))
      .flatMap(({ entry }) => deriveForm(word, entry, analysis));
    if (form) return [form];
  }
  const [correctedForm] = listCorrections(word)
    .flatMap(findForms)
    .filter(({ entry, steps }) => entry.pos !== 'name' && !steps.includes('root'))
    .sort((first, second) => first.entry.frequencyBand - second.entry.frequencyBand);
  if (correctedForm)
    return [
      {
        key: word,
        entry: { ...correctedForm.entry, isGuessed: true },
        steps: [...correctedForm.steps, 'variant'],
      },
    ];
  const [loanAnalysis] = AFFIXED_LOANWORD.test(word) ? analyses : [];
  return loanAnalysis ? deriveForm(word, createUnknownEntry(loanAnalysis.root), loanAnalysis) : [];
}
