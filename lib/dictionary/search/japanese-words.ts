import { deinflectJapanese, type Deinflection } from '@/lib/japanese/deinflection';
import { containsKanji } from '@/lib/japanese/kana';
import { convertRomajiToKana, foldRomajiLoosely, isRomaji } from '@/lib/japanese/romaji-spelling';

import type { SearchMatch } from '../types';
import { rankJapaneseMatches } from './japanese-ranking';
import { createKey, getJapaneseKey } from './keys';
import { createWordMatches, getSense } from './matches';
import { getValues, type SearchStore, type SenseReference } from './store';

/** A dictionary form to look up, with the keys under which it may be indexed. */
interface Candidate extends Deinflection {
  keys: string[];
}

interface Analysis {
  /** The typed word in Japanese script. */
  form: string;
  isRomanized: boolean;
  candidates: Candidate[];
}

const HONORIFIC_PREFIX = /^[おご御](?=[一-龯])/;
const KANJI_NUMERALS = ['一', '二', '三', '四', '五', '六', '七', '八', '九', '十', '十一', '十二'];
const COUNTED_NUMBER = /^\d{1,2}(?=[一-龯つ])/;

/** Returns the exact and inflected matches of each word, best first. All words share the lookups. */
export async function findJapaneseWords(
  store: SearchStore,
  words: readonly string[],
): Promise<SearchMatch[][]> {
  const analyses = words.map(analyzeWord);
  const keys = analyses.flatMap(({ candidates }) => candidates.flatMap((candidate) => candidate.keys));
  const ranksByKey = await store.findRanks([...new Set(keys)]);
  const wordsByRank = await store.loadWords([...ranksByKey.values()].flat());

  return analyses.map((analysis) => {
    const matches = analysis.candidates.flatMap((candidate) =>
      getValues(wordsByRank, getValues(ranksByKey, candidate.keys).flat())
        .flatMap((senses) => matchCandidate(senses, candidate, analysis))
        .map((match) => ({ candidate, match })),
    );
    return rankJapaneseMatches(matches, analysis.isRomanized);
  });
}

function analyzeWord(word: string): Analysis {
  const text = getJapaneseKey(word);
  const isRomanized = isRomaji(word);
  // While an input method composes, the field ends in unconverted letters: びょういｎ.
  const kana = /[a-z]$/.test(text) ? getJapaneseKey(convertRomajiToKana(word)) : text;
  const createLookupKey = (spelling: string): string =>
    isRomanized ? createKey('romaji', foldRomajiLoosely(spelling)) : createKey('japanese', spelling);

  const exactKeys = [
    createKey('japanese', text),
    createKey('japanese', convertNumberToKanji(text)),
    createLookupKey(isRomanized ? word : kana),
    createLookupKey(kana),
  ];
  const exact: Candidate = { text: isRomanized ? word : kana, state: 'surface', steps: [], keys: exactKeys };
  const inflected = listDeinflections(kana).map((form) => ({ ...form, keys: [createLookupKey(form.text)] }));
  return {
    form: kana === text ? word.normalize('NFKC').trim() : kana,
    isRomanized,
    candidates: [exact, ...inflected],
  };
}

/** The dictionary writes 一人 and 三日, which people type as 1人 and 3日. */
function convertNumberToKanji(text: string): string {
  return text.replace(COUNTED_NUMBER, (digits) => KANJI_NUMERALS[Number(digits) - 1] ?? digits);
}

function listDeinflections(text: string): Deinflection[] {
  // One kana is the stem of too many verbs (き, み, ね) to be a useful query for any of them.
  if (/[a-z]$/.test(text) || (text.length < 2 && !containsKanji(text))) return [];
  const plainForms: Deinflection[] = HONORIFIC_PREFIX.test(text)
    ? [{ text: text.slice(1), state: 'surface', steps: ['polite'] }]
    : [];
  // Any noun can be read as the stem of noun + する, which would make はし a form of 葉.
  const inflectedForms = deinflectJapanese(text).filter(
    ({ state, steps }) => state !== 'noun' || !steps.includes('stem'),
  );
  return [...inflectedForms, ...plainForms];
}

function matchCandidate(
  senses: SenseReference[],
  { text, state, steps }: Candidate,
  { form, isRomanized }: Analysis,
): SearchMatch[] {
  if (steps.length === 0) return createWordMatches(senses, 'exact');
  const sense = senses.map(getSense).find(({ wordClass }) => state === 'surface' || wordClass === state);
  if (!sense) return [];
  return createWordMatches(senses, 'inflected', {
    form: isRomanized ? respellForm(form, text, sense.ja) : form,
    steps,
  });
}

/** Writes the kana `form` of `baseReading` with the kanji of `spelling`: たべました → 食べました. */
function respellForm(form: string, baseReading: string, spelling: string): string {
  let stemLength = 0;
  while (stemLength < form.length && form[stemLength] === baseReading[stemLength]) stemLength++;
  const baseEnding = baseReading.slice(stemLength);
  if (!spelling.endsWith(baseEnding)) return form;
  return spelling.slice(0, spelling.length - baseEnding.length) + form.slice(stemLength);
}
