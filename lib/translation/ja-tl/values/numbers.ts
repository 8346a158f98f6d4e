const KANJI_DIGITS = '〇一二三四五六七八九';
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const LARGE_UNITS: Record<string, number> = { 万: 1e4, 億: 1e8, 兆: 1e12 };
const NUMBER_WORDS = 'sero isa dalawa tatlo apat lima anim pito walo siyam sampu'.split(' ');
const ORDINAL_WORDS = ['', 'una', 'ikalawa', 'ikatlo', 'ikaapat', 'ikalima', 'ikaanim', 'ikapito', 'ikawalo'];

/** The source of a regular expression for a number in digits, kanji or both (6万5千). */
export const NUMBER =
  '(?:[0-9〇一二三四五六七八九十百千](?:[0-9〇一二三四五六七八九十百千万億兆]|[,.](?=[0-9])){0,24})';

export function parseNumber(text: string): number {
  const digitText = text
    .replace(/,/g, '')
    .replace(/[〇一二三四五六七八九]/g, (digit) => `${KANJI_DIGITS.indexOf(digit)}`);
  let total = 0;
  let group = 0;
  for (const [, digits, unit = ''] of digitText.matchAll(/([0-9.]*)([十百千万億兆]?)/g)) {
    const smallUnit = SMALL_UNITS[unit];
    const largeUnit = LARGE_UNITS[unit];
    group += smallUnit ? Number(digits || 1) * smallUnit : Number(digits);
    if (largeUnit) [total, group] = [total + group * largeUnit, 0];
  }
  return total + group;
}

/** Writes the Japanese number `text` in digits. Digits stay as written, leading zeros included. */
export function formatDigits(text: string): string {
  if (/^[0-9,.]+$/.test(text)) return text;
  const value = Math.round(parseNumber(text) * 1000) / 1000;
  if (!Number.isSafeInteger(Math.trunc(value))) return text;
  if (value >= 1e9 && value % 1e8 === 0) return `${value / 1e9} bilyon`;
  if (value >= 1e6 && value % 1e5 === 0) return `${value / 1e6} milyon`;
  return `${value}`.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Spells out one to ten, as Tagalog prose does. */
export function formatCardinal(text: string): string {
  return (!text.startsWith('0') && NUMBER_WORDS[parseNumber(text)]) || formatDigits(text);
}

export function formatOrdinal(text: string): string {
  return ORDINAL_WORDS[parseNumber(text)] || `ika-${formatDigits(text)}`;
}
