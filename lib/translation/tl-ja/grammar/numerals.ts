// Numbers in words: Tagalog, Spanish and English.
import { createTable } from './table';

const UNIT_WORDS = ['isa', 'dalawa', 'tatlo', 'apat', 'lima', 'anim', 'pito', 'walo', 'siyam'];
const TEEN_WORDS = [
  'labing-isa|labingisa',
  'labindalawa|labing-dalawa|labingdalawa',
  'labintatlo|labing-tatlo|labingtatlo',
  'labing-apat|labingapat',
  'labinlima|labing-lima|labinglima',
  'labing-anim|labinganim',
  'labimpito|labing-pito|labingpito',
  'labingwalo|labing-walo',
  'labinsiyam|labing-siyam|labingsiyam',
];
const TEN_WORDS = [
  'sampu',
  'dalawampu',
  'tatlumpu|tatlongpu',
  'apatnapu',
  'limampu',
  'animnapu',
  'pitumpu',
  'walumpu',
  'siyamnapu',
];
const HUNDRED_WORDS =
  'sandaan|isandaan|siyento dalawandaan tatlundaan apatnaraan limandaan animnaraan pitundaan walundaan siyamnaraan'.split(
    ' ',
  );
const SPANISH_WORDS = [
  'uno|una',
  'dos',
  'tres',
  'kuwatro|kwatro',
  'singko',
  'sais|seis',
  'siyete|syete',
  'otso',
  'nuwebe|nwebe',
  'diyes|dyes|dies|dyis',
  'onse',
  'dose',
  'trese',
  'katorse',
  'kinse',
  'disisais|disesais',
  'disisiyete|disesiyete',
  'disiotso|diseotso',
  'disinuwebe|disenuwebe',
];
const SPANISH_TEN_WORDS = [
  'beynte|beinte|bente',
  'treynta|trenta',
  'kuwarenta|kwarenta',
  'singkuwenta|singkwenta',
  'sisenta|sesenta',
  'setenta|sitenta',
  'otsenta',
  'nobenta',
];
const SPANISH_HUNDRED_WORDS = [
  'dosiyentos|dosyentos',
  'tresiyentos|tresyentos',
  'kuwatrosiyentos|kwatrosyentos',
  'kinyentos|kiniyentos',
  'saisiyentos|saisyentos',
  'siyetesiyentos|setesyentos',
  'otsosiyentos|otsosyentos',
  'nuwebesiyentos|nobesyentos',
];
const ENGLISH_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ENGLISH_TEN_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export function numberWords(words: readonly string[], firstValue: number, step = 1): Record<string, number> {
  return Object.fromEntries(words.map((word, index) => [word, firstValue + index * step]));
}

/** Spells 21 to 99 as one word, with and without a hyphen: bentesingko, twenty-five. */
function listCompounds(tenWords: readonly string[], unitWords: readonly string[]): Record<string, number> {
  const tens = [...createTable(numberWords(tenWords, 20, 10))];
  const units = [...createTable(numberWords(unitWords.slice(0, 9), 1))];
  return Object.fromEntries(
    tens.flatMap(([tenWord, ten]) =>
      units.map(([unitWord, unit]) => [`${tenWord}${unitWord}|${tenWord}-${unitWord}`, ten + unit]),
    ),
  );
}

export const NUMBER_WORDS = createTable<number>({
  ...numberWords(UNIT_WORDS, 1),
  ...numberWords(TEEN_WORDS, 11),
  ...numberWords(TEN_WORDS, 10, 10),
  ...numberWords(SPANISH_WORDS.slice(1), 2),
  ...numberWords(SPANISH_TEN_WORDS, 20, 10),
  ...numberWords(ENGLISH_WORDS, 1),
  ...numberWords(ENGLISH_TEN_WORDS, 20, 10),
  ...listCompounds(SPANISH_TEN_WORDS, SPANISH_WORDS),
  ...listCompounds(ENGLISH_TEN_WORDS, ENGLISH_WORDS),
  ...numberWords(SPANISH_HUNDRED_WORDS, 200, 100),
  'sero|zero': 0,
  uno: 1,
  "isa't kalahati": 1.5,
  ...numberWords(HUNDRED_WORDS, 100, 100),
  'sanlibo|isanlibo|mil': 1000,
});

export const HOUR_WORDS = createTable<number>(numberWords(SPANISH_WORDS.slice(0, 12), 1));

export const MULTIPLIERS = createTable<number>({
  'daan|raan|siyentos|syentos|hundred': 100,
  'libo|mil|thousand|k': 1e3,
  lapad: 1e4,
  'milyon|million': 1e6,
  'bilyon|billion': 1e9,
  'trilyon|trillion': 1e12,
});

export const ORDINAL_WORDS = createTable<number>({
  'pangalawa|ikalawa|pandalawa': 2,
  'pangatlo|ikatlo': 3,
  'pang-apat|ikaapat|ika-apat': 4,
  'panlima|panglima|ikalima': 5,
  'pang-anim|ikaanim|ika-anim': 6,
  'pampito|ikapito': 7,
  'pangwalo|ikawalo': 8,
  'pansiyam|ikasiyam': 9,
  'pansampu|ikasampu': 10,
  ...numberWords('second third fourth fifth sixth seventh eighth ninth tenth'.split(' '), 2),
});
