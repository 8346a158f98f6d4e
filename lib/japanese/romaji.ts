import { toRomaji } from 'wanakana';

import type { Sense } from '@/lib/dictionary/entry';

import { alignFurigana } from './furigana';
import { containsJapanese, containsKanji, convertToHiragana } from './kana';
import type { JapaneseWord } from './verb-stems';

/** Starts with the loanword sounds that wanakana spells vowel by vowel (ふぁ as fua), and caches the rest. */
const romajiByMora = new Map(
  Object.entries({
    てぃ: 'ti',
    でぃ: 'di',
    とぅ: 'tu',
    どぅ: 'du',
    てゅ: 'tyu',
    でゅ: 'dyu',
    ふぁ: 'fa',
    ふぃ: 'fi',
    ふぇ: 'fe',
    ふぉ: 'fo',
    ふゅ: 'fyu',
    うぃ: 'wi',
    うぇ: 'we',
    うぉ: 'wo',
    しぇ: 'she',
    じぇ: 'je',
    ちぇ: 'che',
    つぁ: 'tsa',
    つぃ: 'tsi',
    つぇ: 'tse',
    つぉ: 'tso',
    いぇ: 'ye',
    ゔぁ: 'va',
    ゔぃ: 'vi',
    ゔぇ: 've',
    ゔぉ: 'vo',
  }),
);

const PARTICLES = new Map(
  Object.entries({
    は: 'wa',
    へ: 'e',
    を: 'o',
    には: 'ni wa',
    とは: 'to wa',
    へは: 'e wa',
    からは: 'kara wa',
    までは: 'made wa',
  }),
);
const MACRONS: Record<string, string> = { a: 'ā', i: 'ī', u: 'ū', e: 'ē', o: 'ō' };
const PUNCTUATION: Record<string, string> = {
  '。': '. ',
  '、': ', ',
  '?': '? ',
  '!': '! ',
  '・': ' ',
  '「': ' “',
  '」': '” ',
  '〜': '~',
};

/** Separates two vowels that belong to different morphemes, and so are not one long vowel. */
const MORPHEME_BOUNDARY = '\u200b';
/** Words that end in the particle は. */
const FINAL_WA = /^(こんにち|こんばん|(?:それ)?で|また|じつ|あるい|もしく|まず|.+[てで])は$/;
/** Stems of verbs whose final う is an ending, not a long vowel: omou. Kana alone cannot show that. */
const VERB_STEM_BEFORE_U =
  /(おも|まよ|さそ|あらそ|ただよ|ととの|うるお|(?:^| )(?:にお|すく|くる|ひろ|かよ|やと))(?=う(?:$|[ 、。？！]))/g;
const MORPHEME_BEFORE_U = /みず(?=うみ)|^お(?=うち|うかが|うけ)/;

/** Spells kana mora by mora, with no macrons: きゅうりょう → kyuuryou, コーヒー → ko-hi-. */
export function transliterateKana(kana: string): string {
  return convertToHiragana(kana)
    .replace(/ん(?=[あいうえおやゆよ])/g, "n'")
    .replace(/[ぁ-ぢつ-ゖ][ぁぃぅぇぉゃゅょ]?/g, convertMora)
    .replace(/っ+(ch|[b-z])?/g, (_, consonant = '') => (consonant === 'ch' ? 't' : consonant) + consonant)
    .replace(/ー/g, '-');
}

/**
 * Converts a reading to Hepburn with macrons. In a sentence, words are separated by spaces and a
 * lone は, へ or を is a particle: "もう ごはん を たべました か。" → "Mō gohan o tabemashita ka."
 */
export function convertToRomaji(reading: string): string {
  return convertMarkedReading(reading.replace(VERB_STEM_BEFORE_U, `$&${MORPHEME_BOUNDARY}`));
}

function convertMarkedReading(reading: string): string {
  const romaji = reading
    .normalize('NFKC')
    .replace(/[ぁ-ゖァ-ヺー\u200b]+/g, convertWord)
    .replace(/\s*([。、?!・「」〜])\s*/g, (_, mark: string) => PUNCTUATION[mark] ?? mark)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,?!”])/g, '')
    .trim();
  if (!/[。？！?!]/.test(reading)) return romaji;
  return romaji.replace(
    /(^“?|[.?!] “?)([a-zāīūēō])/g,
    (_, start: string, letter: string) => start + letter.toUpperCase(),
  );
}

/** Like `convertToRomaji`, but uses the spelling to find particles and verb endings: onaka ga suku, ou. */
export function getSenseRomaji(sense: JapaneseWord & Pick<Sense, 'phraseRomaji'>): string {
  const { ja, reading, wordClass, phraseRomaji } = sense;
  if (phraseRomaji) return phraseRomaji;
  const kana = reading || ja;
  if (!containsJapanese(kana) || containsKanji(kana)) return reading;
  // A word that is spelt with a kanji is not a particle: 歯 is ha.
  if (kana !== ja && PARTICLES.has(kana)) return transliterateKana(kana);
  const segments = alignFurigana(ja, kana);
  const parts = segments.map((segment, index) => {
    if (segment.reading !== null) return segment.reading;
    const isInner = index > 0 && index < segments.length - 1;
    if (isInner && /^[がにのはでともへ]$/.test(segment.text)) return ` ${segment.text} `;
    return index > 0
      ? segment.text.replace(/^([がに])(?=ある|ない|いい|する|なる)|^は$/, ' $& ')
      : segment.text;
  });
  // A boundary matters only before a vowel; elsewhere it would part っ from the consonant that it doubles.
  const joined = parts.map((part) => part.replace(/^(?=[あうえお])/, MORPHEME_BOUNDARY)).join('');
  const spaced = segments.length > 1 ? joined : kana;
  if (wordClass === 'godan') return convertMarkedReading(spaced.replace(/う$/, `${MORPHEME_BOUNDARY}う`));
  return convertMarkedReading(
    wordClass === 'suru' && ja.length > 3 ? spaced.replace(/する$/, ' する') : spaced,
  );
}

function convertMora(mora: string): string {
  const romaji = romajiByMora.get(mora) ?? toRomaji(mora);
  romajiByMora.set(mora, romaji);
  return romaji;
}

function convertWord(word: string): string {
  const particle = PARTICLES.get(word.split(MORPHEME_BOUNDARY).join(''));
  if (particle) return particle;
  const kana = word
    .replace(FINAL_WA, '$1わ')
    .replace(/では(?=ありません|ない|なかった)/, ' でわ ')
    .replace(/ては(?=いけ|なり|なら)/, 'て わ ')
    .replace(/を/g, ' お ')
    .replace(MORPHEME_BEFORE_U, `$&${MORPHEME_BOUNDARY}`);
  return transliterateKana(kana)
    .replace(
      /([aiueo])-|(o)[ou]|(u)u|([ae])\4(?=san|chan|$)/g,
      (vowels) => MACRONS[vowels.charAt(0)] ?? vowels,
    )
    .replace(/n\u200b(?=[aiueoy])/g, "n'")
    .replace(/\u200b/g, '');
}
