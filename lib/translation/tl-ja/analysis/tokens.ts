import { attachLinker, stripLinker } from '@/lib/tagalog/linker';

import { ENCLITICS, NON_HOSTS } from '../grammar/enclitics';
import { normalizeSentence } from './normalization';

export interface Token {
  text: string;
  /** `text` in lower case; a straight quotation mark becomes an opening or a closing one. */
  key: string;
  /** A literal is copied unchanged: a URL, a phone number, a code or text in another script. */
  type: 'word' | 'number' | 'literal' | 'punctuation';
  /** The second-position particles that follow. They are no tokens, since they can split any phrase. */
  enclitics: string[];
  /** Whether its linker stands on the last enclitic: "ko pong" is kong and po. */
  hasDetachedLinker: boolean;
}

const LETTER = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f';
const WEEKDAY = 'Lunes|Martes|Miy|Huwebes|Biyernes|Sabado|Linggo';
const TOKEN_PATTERNS: readonly [Token['type'], string][] = [
  ['literal', '(?:https?://|www\\.)[^\\s]*[^\\s.,!?)]|[\\w.+-]{1,64}@[\\w-]+(?:\\.[\\w-]+)+'],
  ['literal', '\\+?\\d+(?:[-/]\\d+){2,}|\\+\\d+|0\\d+-\\d+|0\\d{3,}|[\\u3040-\\u30ff\\u3400-\\u9fff]+'],
  ['number', '\\d+(?:[.,:/~–-]\\d+)*'],
  [
    'word',
    `(?:[Tt]aga|[Aa]las?|[Ii]ka|[Mm]ag(?=-(?:alas?[- ]|\\d|${WEEKDAY})))(?=-(?:[A-Z0-9]|alas?[- ]))|(?:[Aa]las?|[Tt]ig)(?=-)|[Tt]aga(?=-(?:saan|dito|rito))`,
  ],
  [
    'word',
    `(?:[ap]\\.m|n\\.[uhg])\\b|(?:[A-Z]\\.)+[A-Z]\\b|[${LETTER}][${LETTER}0-9]*(?:['’-][${LETTER}0-9]+)*`,
  ],
  ['punctuation', '\\.{2,}|[\\ud800-\\udbff][\\udc00-\\udfff]|\\S'],
];
const TOKEN = new RegExp(TOKEN_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'g');
/** With a capital inside a sentence, Linggo is Sunday and never "week". */
const SUNDAY_KEY = 'sunday';
const SPLIT_PREFIX = /^(taga|alas?|ika|mag|tig)$/;
const ABBREVIATION =
  /^([a-z]|mr|mrs|ms|dr|dra|gng|bb|sr|jr|st|sta|sto|no|blg|brgy|prof|hal|atbp|etc|(?:[a-z]\.)+[a-z])$/;

function createToken(text: string, key: string, type: Token['type']): Token {
  return { text, key, type, enclitics: [], hasDetachedLinker: false };
}

function scanTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN)].map((match) => {
    const [type = 'punctuation'] = TOKEN_PATTERNS[match.slice(1).findIndex(Boolean)] ?? [];
    if (match[0] !== '"') return createToken(match[0], match[0].toLowerCase().replace(/’/g, "'"), type);
    const isOpening =
      /^[\s(:,]?$/.test(text.charAt(match.index - 1)) && /[^\s,.]/.test(text.charAt(match.index + 1));
    return createToken(match[0], isOpening ? '“' : '”', type);
  });
}

/** A quotation of several sentences has only one of its marks in the first and the last. Adds the other. */
function balanceQuotationMarks(tokens: Token[]): Token[] {
  const marks = tokens.filter(({ key }) => key === '“' || key === '”');
  if (marks.length % 2 === 0 || tokens.length === 1) return tokens;
  if (marks.at(-1)?.key === '“') return [...tokens, createToken('"', '”', 'punctuation')];
  const closingIndex = tokens.findIndex(({ key }) => key === '”');
  const closesSentence = marks[0]?.key === '”' && tokens[closingIndex - 1]?.type === 'punctuation';
  return closesSentence ? [createToken('"', '“', 'punctuation'), ...tokens] : tokens;
}

/** Whether `token` is the hyphen of taga-Cebu or the full stop of Dr. */
function isPartOfWord(token: Token, previous: Token, isLast: boolean): boolean {
  if (token.key === '/') return previous.key === 'mr';
  if (token.key === '-') return SPLIT_PREFIX.test(previous.key);
  return token.key === '.' && !isLast && ABBREVIATION.test(previous.key);
}

/** Attaches `token` to `host` if it is an enclitic, and returns whether it was. */
function attachEnclitic(token: Token, host: Token): boolean {
  if (host.type === 'punctuation' || host.hasDetachedLinker || NON_HOSTS.has(host.key)) return false;
  const isCapitalised = /^[A-Z][a-z]/.test(token.text);
  const linkedBase = stripLinker(token.key).find(({ base }) => ENCLITICS.has(base))?.base;
  const enclitic = ENCLITICS.has(token.key) ? token.key : linkedBase;
  if (!enclitic || (isCapitalised && enclitic !== 'po')) return false;
  host.enclitics.push(enclitic);
  host.hasDetachedLinker = enclitic !== token.key;
  return true;
}

export function tokenizeSentence(sentence: string): Token[] {
  const scannedTokens = balanceQuotationMarks(scanTokens(normalizeSentence(sentence)));
  const tokens: Token[] = [];
  scannedTokens.forEach((token, index) => {
    // An enclitic may be set off by a comma: salamat, po.
    if (
      token.key === ',' &&
      ENCLITICS.has(scannedTokens[index + 1]?.key ?? '') &&
      !/^[a-z]/i.test(scannedTokens[index + 2]?.key ?? '')
    )
      return;
    const previous = tokens.at(-1);
    const isLast = index === scannedTokens.length - 1;
    if (!previous || !(isPartOfWord(token, previous, isLast) || attachEnclitic(token, previous)))
      tokens.push(previous && token.text === 'Linggo' ? { ...token, key: SUNDAY_KEY } : token);
  });
  return tokens;
}

/** Returns the spelling that `token` has inside a multiword key. */
export function getLinkedKey(token: Token): string {
  return token.hasDetachedLinker ? attachLinker(token.key) : token.key;
}
