// The Japanese sense that an affix makes of the sense of its root.
import type { PartOfSpeech, WordClass } from '@/lib/dictionary/entry';
import { conjugateWord, isJapaneseVerb, type ConjugationForm } from '@/lib/japanese/conjugation';

import type { AffixAnalysis } from './affixes';
import type { LexiconEntry, LexiconSense } from './store';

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

/** Returns the Japanese causative of `verb`: 使う → 使わせる. */
export function createCausativeVerbSense(verb: LexiconSense): LexiconSense {
  return extendSense(verb, 'causative', '', '', 'ichidan');
}

/** A transitive action is had done (直してもらう), and an intransitive one is caused (待たせる). */
function createCausativeSense(verb: LexiconSense): LexiconSense {
  const sense =
    verb.isTransitive || verb.wordClass === 'suru'
      ? extendSense(verb, 'te', 'もらう', 'もらう', 'godan')
      : createCausativeVerbSense(verb);
  return { ...sense, particle: null, isTransitive: true };
}

export function deriveSense(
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
    case 'mutual':
      return root.semanticClass === 'person'
        ? { pos: 'noun', sense: extendSense(rootSense, 'dictionary', '同士', ' どうし', 'noun') }
        : null;
    case 'remedy': {
      if (root.pos === 'noun') return null;
      const effect =
        root.pos === 'adjective'
          ? extendSense(rootSense, 'adverbial', 'する', 'する', 'suru')
          : createCausativeVerbSense(verb);
      return { pos: 'noun', sense: extendSense(effect, 'dictionary', 'もの', ' もの', 'noun') };
    }
    case 'purpose':
      if (root.pos === 'adjective') return { pos: 'adjective', sense: rootSense };
      return root.pos === 'noun'
        ? { pos: 'adjective', sense: extendSense(rootSense, 'dictionary', '用', 'よう', 'no-adjective') }
        : null;
  }
}

/** The second sense of a causative that is had done: the recipient is made to do it. */
export function createCoerciveSense(root: LexiconEntry, analysis: AffixAnalysis): LexiconSense {
  return { ...createCausativeVerbSense(createVerbSense(root, analysis)), particle: 'に' };
}
