import { attachLinker, stripLinker } from '@/lib/tagalog/linker';

import { AMBIGUOUS_ENCLITICS, NON_HOSTS } from '../grammar/enclitics';
import { PRONOUNS } from '../grammar/pronouns';
import { getLinkedKey, type Token } from './tokens';

/**
 * One way to read one or more tokens as a word. Token `i` runs from position `2i` to `2i + 2`; the odd
 * position between them is after its stem and before its linker, as in bata|ng.
 */
export interface Span {
  key: string;
  text: string;
  firstTokenIndex: number;
  lastTokenIndex: number;
  /** The position after the word and its enclitics. */
  end: number;
  enclitics: readonly string[];
  cost: number;
  /** Whether the word is said twice for emphasis: pagod na pagod, iyak nang iyak. */
  isRepeated?: boolean;
}

const MAX_SPAN_TOKEN_COUNT = 6;
/** A table or dictionary key that contains its enclitic (isa pa) is preferred to the word without it. */
const FIXED_PHRASE_COST = -0.1;
const COMPOUND_VARIANT_COST = 0.3;
/** niyang is niya and a linker far more often than niyan and one. */
const RARE_STEM_COST = 1.2;
const DROPPED_PREFIX_COST = 0.6;
const REDUPLICATED_STEM = /^([^aeiou][aeiou])\1[a-z]{2,}(?<![ia]n)$/;
const MIN_STEM_LENGTH = 2;
/** ng is often written for nang, which is na and a linker: wala ng pera. */
const MISSPELLED_NANG_COST = 3;

/** Whether -ng follows the word, which then ends at an odd position. */
export function hasLinker({ end }: Pick<Span, 'end'>): boolean {
  return end % 2 === 1;
}

function getEnd(token: Token, tokenIndex: number): number {
  return 2 * tokenIndex + (token.hasDetachedLinker ? 1 : 2);
}

/** Returns `span`, and each longer span that reads the following words as its enclitics. */
function absorbEnclitics(span: Span, tokens: readonly Token[]): Span[] {
  const token = tokens[span.end / 2];
  if (!token || NON_HOSTS.has(span.key)) return [span];
  const base = token.key === 'ng' ? 'na' : token.key.replace(/ng$/, '');
  const cost = token.key === 'ng' ? MISSPELLED_NANG_COST : AMBIGUOUS_ENCLITICS.get(base);
  if (cost === undefined) return [span];
  const longerSpan = {
    ...span,
    end: base === token.key ? getEnd(token, span.end / 2) : span.end + 1,
    enclitics: [...span.enclitics, base, ...token.enclitics],
    cost: span.cost + cost,
  };
  return [span, ...absorbEnclitics(longerSpan, tokens)];
}

function addRepetitionReadings(span: Span): Span[] {
  const [, emphasized] = /^(\S{3,})(?: na| nang| ng|ng|g) \1$/.exec(span.key) ?? [];
  // "Palaki nang palaki" is the verb of the root, which keeps growing.
  if (emphasized) {
    const keys = /^pa\S{4,} n(an)?g /.test(span.key) ? [emphasized, emphasized.slice(2)] : [emphasized];
    return [span, ...keys.map((key) => ({ ...span, key, isRepeated: true }))];
  }
  // Chat omits the hyphen of a doubled word: sabay sabay.
  return /^(\S{3,}) \1$/.test(span.key) ? [{ ...span, key: span.key.replace(' ', '-') }] : [span];
}

/** Talk drops the i- of a future verb, which its agent still shows: bibigay ko. */
function addDroppedPrefix(span: Span, tokens: readonly Token[]): Span[] {
  const next = PRONOUNS.get(tokens[span.lastTokenIndex + 1]?.key ?? '');
  const isFuture =
    next?.case === 'ng' && next.pronoun.person !== undefined && REDUPLICATED_STEM.test(span.key);
  return isFuture ? [span, { ...span, key: `i${span.key}`, cost: span.cost + DROPPED_PREFIX_COST }] : [span];
}

/** How a compound in a sentence may differ from its key in the lexicon. */
const COMPOUND_VARIANTS: readonly [RegExp, string][] = [
  [/ (ng|sa) mga /, ' $1 '],
  [/kompanya/, 'kumpanya'],
  [/sy(?=a|on)/, 'siy'],
  [/\Bsiy(?=a|on)/, 'sy'],
  [/s ' /, "s' "],
];

function addCompoundVariants(span: Span): Span[] {
  if (span.firstTokenIndex === span.lastTokenIndex) return [span];
  const variants = COMPOUND_VARIANTS.filter(([pattern]) => pattern.test(span.key)).map(
    ([pattern, replacement]) => ({
      ...span,
      key: span.key.replace(pattern, replacement),
      cost: span.cost + COMPOUND_VARIANT_COST,
    }),
  );
  return [span, ...variants];
}

/** Reads pa as a part of the word although other enclitics follow: "isa pa nga" is isa pa and nga. */
function listPartialEncliticReadings(word: Span): Span[] {
  const [first, ...rest] = word.enclitics.filter((enclitic) => enclitic !== 'po');
  return first === 'pa' && rest.length > 0 && !rest.some((each) => each === 'lang' || each === 'rin')
    ? [{ ...word, key: `${word.key} pa`, enclitics: rest }]
    : [];
}

/** Lists the spans of exactly `spanTokens`: whole, without the last linker, and with enclitics in the key (isa pa). */
function listReadings(spanTokens: readonly Token[], last: Token, firstTokenIndex: number): Span[] {
  const lastTokenIndex = firstTokenIndex + spanTokens.length - 1;
  const leadingTokens = spanTokens.slice(0, -1);
  const leadingKey = leadingTokens.map((token) => `${getLinkedKey(token)} `).join('');
  const whole: Span = {
    key: leadingKey + last.key,
    text: spanTokens.map((token) => token.text).join(' '),
    firstTokenIndex,
    lastTokenIndex,
    end: getEnd(last, lastTokenIndex),
    enclitics: spanTokens.flatMap((token) => token.enclitics),
    cost: 0,
  };
  const stems = stripLinker(last.key)
    .filter(({ base, suffix }) => suffix === 'linker' && base.length >= MIN_STEM_LENGTH)
    .map(({ base }) => ({
      ...whole,
      key: leadingKey + base,
      text: whole.text.slice(0, base.length - last.key.length),
      end: 2 * lastTokenIndex + 1,
      cost: base === 'niyan' ? RARE_STEM_COST : 0,
    }));
  if (whole.enclitics.length === 0) return [whole, ...stems].flatMap(addRepetitionReadings);
  const words = spanTokens
    .flatMap((token) => [token.key, ...token.enclitics])
    .filter((word) => word !== 'po');
  const fullKey = words.join(' ');
  const linkedSpans = last.hasDetachedLinker
    ? [{ ...whole, key: `${fullKey}ng`, end: whole.end + 1, enclitics: [] }]
    : [];
  return [
    ...[whole, ...stems].flatMap(addRepetitionReadings),
    ...(fullKey === whole.key ? [] : [{ ...whole, key: fullKey, enclitics: [], cost: FIXED_PHRASE_COST }]),
    ...linkedSpans,
    ...(spanTokens.length === 1 ? listPartialEncliticReadings(whole) : []),
  ];
}

/** Lists the spans that start at each token. */
export function listSpans(tokens: readonly Token[]): Span[][] {
  return tokens.map((_, firstTokenIndex) => {
    const followingTokens = tokens.slice(firstTokenIndex, firstTokenIndex + MAX_SPAN_TOKEN_COUNT);
    const commaIndex = followingTokens.findIndex((token, index) => index > 0 && ',.?!'.includes(token.key));
    return followingTokens
      .slice(0, commaIndex < 0 ? undefined : commaIndex)
      .flatMap((last, index) => listReadings(followingTokens.slice(0, index + 1), last, firstTokenIndex))
      .flatMap(addCompoundVariants)
      .flatMap((span) => addDroppedPrefix(span, tokens))
      .flatMap((span) => absorbEnclitics(span, tokens));
  });
}

/** Lists, for each token, the spans that skip a linked pronoun: "kapatid kong babae" as kapatid na babae. */
export function listSplitSpans(tokens: readonly Token[], spans: readonly Span[][]): Span[][] {
  return tokens.map((token, index) => {
    const isSplit = spans[index + 1]?.some((span) => span.end === 2 * index + 3 && PRONOUNS.has(span.key));
    return (isSplit ? (spans[index + 2] ?? []) : [])
      .filter((span) => span.lastTokenIndex === index + 2)
      .map((span) => ({
        ...span,
        key: `${attachLinker(token.key)} ${span.key}`,
        text: `${attachLinker(token.text)} ${span.text}`,
        firstTokenIndex: index,
      }));
  });
}
