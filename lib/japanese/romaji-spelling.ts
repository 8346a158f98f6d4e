import { toHiragana } from 'wanakana';

import { transliterateKana } from './romaji';

const LONG_VOWELS: Record<string, string> = { a: 'aa', i: 'ii', u: 'uu', e: 'ee', o: 'ou' };

/** Kunrei and keyboard spellings, with their Hepburn equivalents. */
const HEPBURN_SPELLINGS: Record<string, string> = {
  si: 'shi',
  ti: 'chi',
  tu: 'tsu',
  hu: 'fu',
  zi: 'ji',
  di: 'ji',
  du: 'zu',
  dzu: 'zu',
  sy: 'sh',
  ty: 'ch',
  cy: 'ch',
  zy: 'j',
  jy: 'j',
  dy: 'j',
  thi: 'chi',
  dhi: 'ji',
  wo: 'o',
  shu: 'shu',
  chu: 'chu',
};
const OTHER_SPELLING = new RegExp(Object.keys(HEPBURN_SPELLINGS).join('|'), 'g');

/** Whether `text` has only Latin letters (macrons too) and the punctuation of romaji. */
export function isRomaji(text: string): boolean {
  return /^[a-z][a-z' -]*$/.test(expandLongVowels(text));
}

/** Folds kana or any romanisation to one spelling that keeps vowel length: tyūi, chuui → chuui. */
export function foldRomaji(text: string): string {
  return transliterateKana(expandLongVowels(text))
    .replace(/([aiueo])-/g, '$1$1')
    .replace(/oh(?=[^aiueoy])/g, 'ou')
    .replace(/[' -]/g, '')
    .replace(/m(?=[bpm])/g, 'n')
    .replace(OTHER_SPELLING, (spelling) => HEPBURN_SPELLINGS[spelling] ?? spelling)
    .replace(/cch/g, 'tch')
    .replace(/oo/g, 'ou');
}

/** Like `foldRomaji`, but also ignores vowel length and a doubled n: byōin, byouin, byoinn → byoin. */
export function foldRomajiLoosely(text: string): string {
  return foldRomaji(text)
    .replace(/o[ou]+/g, 'o')
    .replace(/e[ei]+/g, 'e')
    .replace(/([aiun])\1+/g, '$1');
}

/** Converts the Latin letters of `text` to hiragana, leaving those of an unfinished syllable. */
export function convertRomajiToKana(text: string): string {
  const romaji = expandLongVowels(text).replace(/m(?=[bp])/g, 'n');
  return toHiragana(romaji, { convertLongVowelMark: false }).replace(/\s/g, '');
}

function expandLongVowels(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([aiueo])[\u0302\u0304]/g, (_, vowel: string) => LONG_VOWELS[vowel] ?? vowel)
    .replace(/[\u0300-\u036f?!.,]/g, '')
    .replace(/’/g, "'")
    .normalize('NFC')
    .trim();
}
