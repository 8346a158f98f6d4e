import { toKatakana } from 'wanakana';

import type { UsageLabel } from '@/lib/dictionary/entry';

import { removeStressMarks } from './normalize';

export interface Syllable {
  text: string;
  isStressed: boolean;
}

/** Abbreviations that are not read as they are spelt. */
const SPOKEN_FORMS = new Map([
  ['ng', 'nang'],
  ['mga', 'mangá'],
]);
const NATIVE_SPELLING = /^[abdeghiklmnñoprstuwy'-]+$/;
const VOWELS = /[aeiouáéíóúàèìòùâêîôû]/gi;
const STRESS_MARK = /[áéíóúâêîôû]/i;
/** Splits a word into onset + vowel + the consonants that do not begin the next syllable. */
const SYLLABLE =
  /[^aeiou]*[aeiou](?:[^aeiou]*$|(?:ng|[^aeiou])*?(?=(?:ng|ts|[bkgp][lr]|[dt]r|[^aeiou])?[aeiou]))/g;

/** Syllables that wanakana's keyboard romaji spells differently. */
const KATAKANA_SYLLABLES: Record<string, string> = {
  ti: 'ティ',
  tu: 'トゥ',
  di: 'ディ',
  du: 'ドゥ',
  wo: 'ウォ',
  wu: 'ウ',
  yi: 'イ',
  tsa: 'チャ',
  tse: 'チェ',
  tsi: 'チ',
  tso: 'チョ',
  tsu: 'チュ',
};
const KATAKANA_CONSONANTS: Record<string, string> = {
  b: 'ブ',
  d: 'ド',
  g: 'グ',
  h: '',
  k: 'ク',
  l: 'ル',
  m: 'ム',
  n: 'ン',
  ng: 'ン',
  p: 'プ',
  r: 'ル',
  s: 'ス',
  t: 'ト',
  ts: 'ツ',
  w: 'ウ',
  y: 'イ',
};

/**
 * Splits a stress-marked headword into syllables without marks: kumáin → ku, MA, in. Returns an
 * empty list where a guide would be wrong: for an English word, or when a stress mark is missing.
 */
export function splitSyllables(stressedTl: string, labels: readonly UsageLabel[] = []): Syllable[] {
  return listSpokenWords(stressedTl, labels).flatMap(splitWord);
}

/** Approximates a stress-marked headword in katakana (kumáin → クマーイン); null as for `splitSyllables`. */
export function getKatakanaGuide(stressedTl: string, labels: readonly UsageLabel[] = []): string | null {
  const words = listSpokenWords(stressedTl, labels);
  return words.map((word) => joinGlides(splitWord(word).map(convertSyllable).join(''))).join('・') || null;
}

function listSpokenWords(stressedTl: string, labels: readonly UsageLabel[]): string[] {
  const spellings = stressedTl.normalize('NFC').toLowerCase().trim().split(/\s+/);
  const words = spellings.map((word) => SPOKEN_FORMS.get(word) ?? word);
  return !labels.includes('english') && words.every(isPronounceable) ? words : [];
}

function isPronounceable(word: string): boolean {
  // Only the last part counts, because a hyphenated prefix has no mark: makipag-úsap.
  const lastPart = word.slice(word.lastIndexOf('-') + 1);
  const isMonosyllable = word.match(VOWELS)?.length === 1;
  return NATIVE_SPELLING.test(removeStressMarks(word)) && (isMonosyllable || STRESS_MARK.test(lastPart));
}

function splitWord(word: string): Syllable[] {
  return (
    word
      .replace(/'/g, '')
      // The g of a prefix closes its syllable: mag-lu-to, not ma-glu-to.
      .replace(/^(i?(?:[mnp]a|pina|makapa|makipa)g)(?=[lr])/, '$1-')
      .split('-')
      .flatMap((part) =>
        Array.from(removeStressMarks(part).matchAll(SYLLABLE), ({ 0: text, index }) => ({
          text,
          isStressed: STRESS_MARK.test(part.slice(index, index + text.length)),
        })),
      )
  );
}

function convertSyllable({ text, isStressed }: Syllable, index: number, syllables: Syllable[]): string {
  const [, cluster = '', onset = '', vowel = '', coda = ''] =
    /^(.*?)(ng|ts|[^aeiou]?)([aeiou])(.*)$/.exec(text) ?? [];
  const isLast = index === syllables.length - 1;
  // Stress lengthens only an open syllable that is not the last one.
  const length = isStressed && coda === '' && !isLast ? 'ー' : '';
  const romaji =
    onset
      .replace('l', 'r')
      .replace('ñ', 'ny')
      .replace('ng', index === 0 ? 'g' : 'ng') + vowel;
  const ending = !isLast && coda === 'm' ? 'ン' : convertConsonants(coda);
  const doubling = isLast && /^[kpt]$/.test(coda) ? 'ッ' : '';
  return (
    convertConsonants(cluster) +
    (KATAKANA_SYLLABLES[romaji] ?? toKatakana(romaji)) +
    length +
    doubling +
    ending
  );
}

/** Before y and a vowel, s, si and di are heard as one sound: donasyón ends in ション. */
function joinGlides(guide: string): string {
  return guide.replace(
    /(ス|シ|ド|ディ)([ヤユヨ])/g,
    (_, consonant: string, glide: string) =>
      (/[スシ]/.test(consonant) ? 'シ' : 'ジ') + 'ャュョ'.charAt('ヤユヨ'.indexOf(glide)),
  );
}

function convertConsonants(consonants: string): string {
  return consonants.replace(/ng|ts|./g, (consonant) => KATAKANA_CONSONANTS[consonant] ?? '');
}
