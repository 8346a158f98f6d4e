// Numbers in digits, words or both.
import { MULTIPLIERS, NUMBER_WORDS, ORDINAL_WORDS } from '../grammar/numerals';
import { chain, filterParses, mapParses, memoize, searchBeam, type Chart, type Parse } from './chart';
import { createSpanParse, getSpans, getToken, matchOptionalLinker, matchTable, matchWords } from './matchers';

/** A number being read from left to right: 2,300 is `total` 2000 and `group` 300. */
interface PartialNumber {
  total: number;
  group: number;
  /** The next word must be worth less than this: after dalawampu, less than 10. */
  limit: number;
  /** The product of the multipliers that end the number: 100,000 for tatlong daang libo. */
  scale: number;
}

const JAPANESE_MAGNITUDES = [
  { value: 1e12, name: '兆' },
  { value: 1e8, name: '億' },
  { value: 1e4, name: '万' },
];

/** Writes large numbers as Japanese does: 2,000,000 is 200万, and 15,000 is 1万5000. */
function formatNumber(value: number): string {
  const magnitude = JAPANESE_MAGNITUDES.find((each) => value >= each.value);
  if (!magnitude || !Number.isInteger(value)) return String(value);
  const remainder = value % magnitude.value;
  return `${(value - remainder) / magnitude.value}${magnitude.name}${remainder > 0 ? formatNumber(remainder) : ''}`;
}

function parseDigits(text: string): number {
  return Number(text.replace(/,/g, ''));
}

function createPartialNumber(group: number): PartialNumber {
  return { total: 0, group, limit: 0, scale: 1 };
}

/** Writes an ascending pair as a range (3-5), and leaves a score or a code (7-2) as it is. */
function formatDigits(text: string): string {
  const [lower = '', upper = ''] = text.split(/[-–~]/);
  return parseDigits(lower) < parseDigits(upper) ? `${lower}～${upper}` : text;
}

/** Returns a cheap test for whether a number or one of `otherKeys` is at a position, since most positions start no value. */
export function createValueTest(otherKeys: readonly string[]): (chart: Chart, position: number) => boolean {
  const keys = new Set([...NUMBER_WORDS.keys(), ...ORDINAL_WORDS.keys(), 'ika', 'kalahati', ...otherKeys]);
  return (chart, position) =>
    getToken(chart, position)?.type === 'number' ||
    getSpans(chart, position).some(({ key }) => keys.has(key));
}

/** Matches a token of digits. */
export function matchDigits(chart: Chart, position: number): Parse<string>[] {
  if (getToken(chart, position)?.type !== 'number') return [];
  return getSpans(chart, position)
    .filter((span) => !span.key.includes(' '))
    .map((span) => createSpanParse(span.key, span));
}

function addWord(number: PartialNumber, value: number): PartialNumber {
  const magnitude = value >= 100 ? value : 10;
  return {
    total: number.total,
    group: number.group + value,
    limit: value >= 10 && value % 10 === 0 ? magnitude : 0,
    scale: 1,
  };
}

function multiply({ total, group, scale }: PartialNumber, multiplier: number): PartialNumber {
  const bounds = { limit: multiplier, scale: scale * multiplier };
  if (multiplier === 100) return { total, group: group * multiplier, ...bounds };
  return { total: total + Math.round(group * multiplier), group: 0, ...bounds };
}

function extendNumber(chart: Chart, position: number, number: PartialNumber): Parse<PartialNumber>[] {
  const multipliers = chain(matchOptionalLinker(chart, position, 0), (next) =>
    matchTable(chart, next, MULTIPLIERS),
  );
  const joiners = [
    ...matchOptionalLinker(chart, position, 0),
    ...mapParses(matchWords(chart, position, 'at', 'y', 'and'), () => null, -0.5),
  ];
  const words = chain(joiners, (next) => matchTable(chart, next, NUMBER_WORDS));
  return [
    ...mapParses(number.group > 0 ? multipliers : [], ({ rule }) => multiply(number, rule), -0.5),
    ...mapParses(
      filterParses(words, ({ rule }) => rule < number.limit),
      ({ rule }) => addWord(number, rule),
      -0.5,
    ),
  ];
}

/** Parses a number that has at least one word. */
const parseSpelledNumber = memoize<PartialNumber>((chart, position) => {
  const initialParses = [
    ...mapParses(matchTable(chart, position, NUMBER_WORDS), ({ rule }) =>
      addWord(createPartialNumber(0), rule),
    ),
    ...chain(matchDigits(chart, position), (next, text) =>
      extendNumber(chart, next, createPartialNumber(parseDigits(text))),
    ),
    ...chain(matchWords(chart, position, 'kalahati'), (next) =>
      extendNumber(chart, next, createPartialNumber(0.5)),
    ),
  ];
  return searchBeam(
    initialParses,
    (next, number) => extendNumber(chart, next, number),
    () => '',
  );
});

/** Parses a cardinal number in digits, words or both, and returns it in digits. */
export const parseCardinal = memoize<string>((chart, position) => [
  ...mapParses(matchDigits(chart, position), formatDigits),
  ...mapParses(parseSpelledNumber(chart, position), ({ total, group }) => formatNumber(total + group)),
]);

/** Parses the upper end of a range, and returns both ends. `lower` may share its multiplier: dalawa hanggang tatlong libo. */
export function parseUpperBound(chart: Chart, position: number, lower: string): Parse<[string, string]>[] {
  return [
    ...mapParses(matchDigits(chart, position), (upper): [string, string] => [lower, formatDigits(upper)]),
    ...mapParses(parseSpelledNumber(chart, position), ({ total, group, scale }): [string, string] => {
      const scaledLower = Math.round(parseDigits(lower) * scale);
      const isShared = scale > 1 && scaledLower < total + group;
      return [isShared ? formatNumber(scaledLower) : lower, formatNumber(total + group)];
    }),
  ];
}

export function parseInteger(
  chart: Chart,
  position: number,
  minimum: number,
  maximum: number,
): Parse<number>[] {
  return filterParses(
    mapParses(parseCardinal(chart, position), Number),
    (value) => Number.isInteger(value) && value >= minimum && value <= maximum,
  );
}

/** Parses pangatlo, ika-3 or ikadalawampu. */
export function parseOrdinal(chart: Chart, position: number): Parse<number>[] {
  return [
    ...mapParses(matchTable(chart, position, ORDINAL_WORDS), ({ rule }) => rule),
    ...chain(matchWords(chart, position, 'ika'), (next) => parseInteger(chart, next, 1, Infinity)),
  ];
}
