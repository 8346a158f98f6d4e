// Respells numbers that are fused with a prefix, a sign or a unit, so that each part is a token.
import { UNITS } from '../grammar/numbers';
import { NUMBER_WORDS, ORDINAL_WORDS } from '../grammar/numerals';

/** ika- makes an ordinal, tig- means "each", and a- marks a day of the month. */
const PREFIXED_NUMERAL = /\b(ika-?|tig-?|a-)([a-z][a-z-]+|\d+)/gi;
const HYPHENATED_UNIT = /\b(\d+)-([a-z]+)/gi;
const NEGATIVE_TEMPERATURE = /(^|\s)[-−](?=\d[\d.]* ?(?:°|degree|digri))/g;
const TIME_RANGE = /(\d ?[ap]m)-(?=\d)/gi;
const AGE_VERB = /\b([mn]ag)-(?=\d+ (?:anyos|taong gulang))/gi;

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
  return `${prefix.replace('-', '').toLowerCase()} ${numeral}`;
}

export function separateNumerals(text: string): string {
  return text
    .replace(PREFIXED_NUMERAL, splitPrefix)
    .replace(HYPHENATED_UNIT, (word: string, digits: string, unit: string) =>
      hasStem(UNITS, unit.toLowerCase()) ? `${digits} ${unit}` : word,
    )
    .replace(NEGATIVE_TEMPERATURE, '$1minus ')
    .replace(TIME_RANGE, '$1 - ')
    .replace(AGE_VERB, '$1ing ');
}
