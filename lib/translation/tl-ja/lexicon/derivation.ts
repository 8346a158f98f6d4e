import type { PartOfSpeech, WordClass } from '@/lib/dictionary/entry';
import { conjugateWord, isJapaneseVerb, type ConjugationForm } from '@/lib/japanese/conjugation';

import { analyzeAffixes, type AffixAnalysis } from './affixes';
import { listAlternativeSpellings, listCorrections, listUnreduplicatedSpellings } from './spellings';
import type { FormStep, LexiconEntry, LexiconForm, LexiconSense } from './store';

export type FormFinder = (key: string) => readonly LexiconForm[];

/** An affix with a hyphen shows an English stem, which is kept even when the lexicon lacks it. */
const AFFIXED_LOANWORD = /^(?:[mn]ag|[mn]a|i|ini|paki|ipa|[mn]akapag|naka|pag|[mn]agpa)[a-z]{0,3}-/;

function extendSense(
  sense: LexiconSense,
  form: ConjugationForm,
  ja: string,
  reading: string,
  wordClass: WordClass,
): LexiconSense {
  const stem = conjugateWord(sense, form);
  return { ...sense, ja: stem.text + ja, reading: stem.reading + reading, wordClass };
}

/** Makes a verb of any root: 予約 → 予約する, 安い → 安くなる or 安くする. */
function createVerbSense(
  { pos, semanticClass, senses: [sense] }: LexiconEntry,
  analysis: AffixAnalysis,
): LexiconSense {
  if (isJapaneseVerb(sense)) return sense;
  if (semanticClass === 'language' || sense.ja.endsWith('語'))
    return extendSense(sense, 'dictionary', 'を話す', ' を はなす', 'godan');
  if (semanticClass === 'vehicle') return extendSense(sense, 'dictionary', 'で行く', ' で いく', 'godan');
  if (pos !== 'adjective') return extendSense(sense, 'dictionary', 'する', 'する', 'suru');
  const isChange = analysis.voice === 'actor' || analysis.steps.includes('ability');
  return isChange
    ? extendSense(sense, 'adverbial', 'なる', 'なる', 'godan')
    : extendSense(sense, 'adverbial', 'する', 'する', 'suru');
}

/** A transitive action is had done (直してもらう), and an intransitive one is caused (待たせる). */
function createCausativeSense(verb: LexiconSense): LexiconSense {
  const sense =
    verb.isTransitive || verb.wordClass === 'suru'
      ? extendSense(verb, 'te', 'もらう', 'もらう', 'godan')
      : extendSense(verb, 'causative', '', '', 'ichidan');
  return { ...sense, particle: null, isTransitive: true };
}

function deriveSense(
  root: LexiconEntry,
  analysis: AffixAnalysis,
): { pos: PartOfSpeech; sense: LexiconSense } | null {
  const [rootSense] = root.senses;
  const verb = createVerbSense(root, analysis);
  switch (analysis.derivation) {
    case 'verb':
      return { pos: 'verb', sense: verb };
    case 'causative':
      if (root.pos === 'noun' && root.semanticClass !== 'event' && !root.isEnglish) return null;
      return {
        pos: 'verb',
        sense: root.pos === 'adjective' ? verb : createCausativeSense(verb),
      };
    case 'acquisition':
      return {
        pos: 'verb',
        sense:
          root.pos === 'noun'
            ? extendSense(rootSense, 'dictionary', 'ができる', 'が できる', 'ichidan')
            : verb,
      };
    case 'state':
      if (root.semanticClass === 'clothing')
        return {
          pos: 'adjective',
          sense: extendSense(rootSense, 'dictionary', 'を着た', 'を きた', 'past-verb'),
        };
      return {
        pos: 'adjective',
        sense: extendSense(
          root.voice === 'object' ? extendSense(verb, 'passive', '', '', 'ichidan') : verb,
          'past',
          '',
          '',
          'past-verb',
        ),
      };
    case 'adjective':
      return root.pos === 'adjective' ? { pos: 'adjective', sense: rootSense } : null;
    case 'negative':
      return root.pos === 'adjective'
        ? { pos: 'adjective', sense: extendSense(rootSense, 'negative', '', '', 'i-adjective') }
        : null;
    case 'imminent':
      return root.pos === 'verb'
        ? { pos: 'adjective', sense: extendSense(verb, 'dictionary', 'ところ', ' ところ', 'noun') }
        : null;
    case 'equative':
      if (root.pos !== 'adjective') return null;
      return {
        pos: 'adjective',
        sense: {
          ...rootSense,
          ja: `同じくらい${rootSense.ja}`,
          reading: `おなじ くらい ${rootSense.reading}`,
          particle: 'と',
        },
      };
    case 'agent':
      return root.pos === 'verb'
        ? { pos: 'noun', sense: extendSense(verb, 'dictionary', '人', ' ひと', 'noun') }
        : null;
    case 'purpose':
      if (root.pos === 'adjective') return { pos: 'adjective', sense: rootSense };
      return root.pos === 'noun'
        ? { pos: 'adjective', sense: extendSense(rootSense, 'dictionary', '用', 'よう', 'no-adjective') }
        : null;
  }
}

/** Ranks the entries that a root spells: a verb of the same voice, any verb, an adjective, then a noun. */
function getRootRank({ entry }: LexiconForm, analysis: AffixAnalysis): number {
  const needsVerb = !['adjective', 'negative', 'equative', 'purpose', 'acquisition'].includes(
    analysis.derivation,
  );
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
  const entry: LexiconEntry = {
    ...root,
    // Only a verb in the same voice shares the collocations of its root.
    tl: isVerb && analysis.voice === root.voice && analysis.derivation === 'verb' ? root.tl : key,
    conditionalSenses: undefined,
    pos: derived.pos,
    root: analysis.root,
    affixClass: isVerb ? (/^[^aeiou]*um/.test(key) ? 'um' : 'mag') : null,
    isGuessed: isVerb && isDoubtfulVerbRoot(root),
    voice: isVerb ? (isChange ? 'actor' : analysis.voice) : null,
    semanticClass: analysis.derivation === 'agent' ? 'person' : null,
    senses: [
      {
        ...derived.sense,
        isTransitive: derived.sense.isTransitive ?? (isVerb && !isChange && analysis.voice !== 'actor'),
      },
    ],
  };
  if (analysis.derivation === 'causative' && entry.senses[0].ja.endsWith('もらう')) {
    entry.senses.push({
      ...extendSense(createVerbSense(root, analysis), 'causative', '', '', 'ichidan'),
      particle: 'に',
    });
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
    .filter((form) => !form.steps.includes('root'));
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
