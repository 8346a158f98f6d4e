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

/** Writes an ascending pair as a range (3-5), and leaves a score or a code (7-2) as it is. */
function formatDigits(text: string): string {
  const [lower, upper] = text.split(/[-–~]/);
  return Number(lower) < Number(upper) ? `${lower}～${upper}` : text;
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
  };
}

function multiply({ total, group }: PartialNumber, multiplier: number): PartialNumber {
  if (multiplier === 100) return { total, group: group * multiplier, limit: multiplier };
  return { total: total + Math.round(group * multiplier), group: 0, limit: multiplier };
}

function extendNumber(chart: Chart, position: number, number: PartialNumber): Parse<PartialNumber>[] {
  const multipliers = chain(matchOptionalLinker(chart, position, 0), (next) =>
    matchTable(chart, next, MULTIPLIERS),
  );
  const joiners = [
    ...matchOptionalLinker(chart, position, 0),
    ...mapParses(matchWords(chart, position, 'at', 'y'), () => null, -0.5),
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

/** Parses a cardinal number in digits, words or both, and returns it in digits. */
export const parseCardinal = memoize<string>((chart, position) => {
  const digits = matchDigits(chart, position);
  const initialParses = [
    ...mapParses(matchTable(chart, position, NUMBER_WORDS), ({ rule }) =>
      addWord({ total: 0, group: 0, limit: 0 }, rule),
    ),
    ...chain(digits, (next, text) =>
      extendNumber(chart, next, { total: 0, group: Number(text.replace(/,/g, '')), limit: 0 }),
    ),
    ...chain(matchWords(chart, position, 'kalahati'), (next) =>
      extendNumber(chart, next, { total: 0, group: 0.5, limit: 0 }),
    ),
  ];
  const numbers = searchBeam(
    initialParses,
    (next, number) => extendNumber(chart, next, number),
    () => '',
  );
  return [
    ...mapParses(digits, formatDigits),
    ...mapParses(numbers, ({ total, group }) => formatNumber(total + group)),
  ];
});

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
