// Respells numbers that are fused with a prefix, a sign or a unit, so that each part is a token.
import { MONTH_ABBREVIATIONS } from '../grammar/calendar';
import { UNITS } from '../grammar/numbers';
import { NUMBER_WORDS, ORDINAL_WORDS } from '../grammar/numerals';

/** ika- and pang- make an ordinal, tig- means "each", and a- marks a day of the month. */
const PREFIXED_NUMERAL = /\b(ika-?|pang-(?=\d|labi)|tig-?|a-)([a-z][a-z-]+|\d+)/gi;
const HYPHENATED_UNIT = /\b(\d+)-([a-z]+)/gi;
const CAPITALISED_WORD_BEFORE_DAY = /\b([A-Z][a-z]{2,3})\.? (?=[1-3]?\d\b)/g;
/** Compatibility normalisation would fuse 1½ into 11⁄2. */
const FRACTION_SIGN = /(\d?) ?([¼½¾])/g;
const FRACTIONS: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };

/** Applied in this order. */
const NUMERAL_RESPELLINGS: readonly [RegExp, string][] = [
  [/\b(labing) (?=isa|dalawa|tatlo|apat|lima|anim|pito|walo|siyam)/gi, '$1-'],
  // The apostrophe of 't is often left out: dalawamput lima.
  [/\b([a-z]+pu|libo|dalawa|tatlo|lima)t (?=[a-z]{3})/gi, '$1 at '],
  [/(?<!\S)\.(?=\d)/g, '0.'],
  [/\b(\d+) (?:at )?1\/2\b/g, '$1.5'],
  [/\b(\d+) (?:at )?1\/4\b/g, '$1.25'],
  [/\b(\d+) (?:at )?3\/4\b/g, '$1.75'],
  [/\b(?:P|Php|PHP)(?=\d[\d,.]*\d\b)/g, '₱'],
  [/\b(\d+)(?:st|nd|rd|th)\b/g, 'ika-$1'],
  [/(^|\s)[-−](?=\d[\d.]* ?(?:°|degree|digri))/g, '$1minus '],
  // The ends of a range are separate tokens when a period of the day or a multiplier follows one of them.
  [/(\d ?[ap]m)-(?=\d)/gi, '$1 - '],
  [
    /(\d)[-–](?=[\d:]+ ?(?:[ap]\.?m|ng (?:umaga|hapon|gabi)|k|(?:na )?(?:libo|milyon|lapad)(?:n?g)?)\b)/gi,
    '$1 - ',
  ],
  [/\b([mn]ag)-(?=\d+ (?:anyos|taong gulang))/gi, '$1ing '],
  [/\bmag-a-?(?=alas?\b)/gi, 'malapit nang mag-'],
  // mag- and a repeated syllable make a count that is nearly reached: magdadalawang taon.
  [
    /\bmag-?[dtlpws]?[ai](?=[a-z]+(?: na)? (?:taon|buwan|linggo|araw|oras)\b)(?=isa|dalawa|tatlo|apat|lima|anim|pito|walo|siyam|sampu)/gi,
    'halos ',
  ],
  // May is the month between a preposition and a day, or before a day and a year.
  [/\b(sa|noong|ngayong|mula|hanggang) May (?=[1-3]?\d\b)/g, '$1 Mayo '],
  [/^(Sa|Noong|Ngayong|Mula|Hanggang) May (?=[1-3]?\d\b)/, '$1 Mayo '],
  [/\bMay (?=[1-3]?\d, \d{4}\b)/g, 'Mayo '],
];

/** Whether `table` has `word`, with or without a linker. */
function hasStem(table: ReadonlyMap<string, unknown>, word: string): boolean {
  return [word, word.replace(/ng$/, ''), word.replace(/g$/, '')].some((stem) => table.has(stem));
}

function splitPrefix(word: string, prefix: string, rest: string): string {
  // tig- may repeat the first syllable: tig-iisa, tigdadalawa.
  const numeral = rest.toLowerCase().replace(/^([^aeiou]?[aeiou])(?=\1)/, '');
  const isNumeral = /^\d+$/.test(rest) || numeral === 'primero' || hasStem(NUMBER_WORDS, numeral);
  const isCode = prefix === 'A-' && /^\d/.test(rest);
  if (!isNumeral || isCode || hasStem(ORDINAL_WORDS, word.toLowerCase())) return word;
  return `${prefix.toLowerCase().replace('pang', 'ika').replace('-', '')} ${numeral}`;
}

/** Spells ¼, ½ and ¾ in digits, apart from the whole number before them. */
export function expandFractionSigns(text: string): string {
  return text
    .replace(FRACTION_SIGN, (_, whole: string, sign: string) => `${whole} ${FRACTIONS[sign]}`)
    .trimStart();
}

function expandMonth(text: string, word: string): string {
  const month = MONTH_ABBREVIATIONS.get(word);
  return month ? `${month} ` : text;
}

export function separateNumerals(text: string): string {
  return NUMERAL_RESPELLINGS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text,
  )
    .replace(CAPITALISED_WORD_BEFORE_DAY, expandMonth)
    .replace(PREFIXED_NUMERAL, splitPrefix)
    .replace(HYPHENATED_UNIT, (word: string, digits: string, unit: string) =>
      hasStem(UNITS, unit.toLowerCase()) ? `${digits} ${unit}` : word,
    );
}
