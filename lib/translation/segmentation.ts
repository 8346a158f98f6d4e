/** One sentence with its surroundings. `prefix` and `suffix` are copied to the translation unchanged. */
export interface Segment {
  /** A list marker or leading emoji. */
  prefix: string;
  body: string;
  /** Trailing emoji, or the colon of a label. */
  suffix: string;
  /** The whitespace that follows. */
  whitespace: string;
}

/** Longer runs are split, which keeps translation time linear in the length of the text. */
export const MAX_SENTENCE_LENGTH = 400;

const EMOJI = '(?:[\\u2600-\\u27bf\\u2b50\\u2b55\\ufe0f\\u200d]|[\\ud83c-\\ud83e][\\udc00-\\udfff])';
const LIST_MARKER =
  '[-*–]\\s|[•·・●○■□◆◇▪※①-⑳]|[(（][0-9０-９a-z]{1,2}[)）]|[0-9０-９]{1,2}[.．)）](?![0-9０-９])|[a-z][.)](?:\\s|(?=[A-Z]))';
const PREFIX = new RegExp(`^(?:(?:${LIST_MARKER})\\s*)?(?:${EMOJI}\\s*)*`);
const SUFFIX = new RegExp(`(?:\\s*${EMOJI})+$|[:：]$`);
const TRAILING_MARKS = new RegExp(`^[.!?。！？…"”’'」』)）]*(?:\\s*${EMOJI})*`);
const ABBREVIATION =
  /(?:^|[\s(./])(?:[a-z]|mr|mrs|ms|dr|dra|gng|bb|sr|jr|st|sta|sto|no|blg|brgy|atty|engr|prof|hal|vs|tel|inc|gen)$/i;
const MONTH_ABBREVIATION =
  /\b(?:ene|jan|peb|feb|mar|abr|apr|hun|jun|hul|jul|ago|aug|set|sept?|okt|oct|nob|nov|dis|dec)$/i;
const OPENING_BRACKETS = '「『（(“';
const CLOSING_BRACKETS = '」』）)”';

function isSentenceEnd(text: string, index: number): boolean {
  const character = text.charAt(index);
  if ('。！？'.includes(character)) return true;
  if (character === '：') return !/[0-9０-９]/.test(text.charAt(index + 1));
  if (!'.!?:'.includes(character)) return false;
  const isBeforeBoundary = /^["”’']?(?:\s|$)/.test(text.slice(index + 1, index + 3));
  if (character === ':') return isBeforeBoundary;
  if (character !== '.') return isBeforeBoundary || /[\u3040-\u9fff]/.test(text.charAt(index + 1));
  const precedingText = text.slice(Math.max(0, index - 8), index);
  if (/atbp$|etc$/.test(precedingText)) return /^\s+[A-Z]/.test(text.slice(index + 1, index + 4));
  if (MONTH_ABBREVIATION.test(precedingText) && /^ \d/.test(text.slice(index + 1, index + 3))) return false;
  return isBeforeBoundary && !ABBREVIATION.test(precedingText);
}

/** Returns an index near the end of `text` that splits neither a word nor a surrogate pair, if one exists. */
function findForcedEnd(text: string): number {
  for (const delimiters of [',、;', ' ']) {
    const index = Math.max(...[...delimiters].map((delimiter) => text.lastIndexOf(delimiter)));
    if (index > text.length / 2) return index + 1;
  }
  return /[\ud800-\udbff]$/.test(text) ? text.length - 1 : text.length;
}

/** Returns the length of the first sentence of `text`. A full stop inside closed brackets ends nothing. */
function findSentenceEnd(text: string): number {
  for (let index = 0; index < text.length; index++) {
    const bracketIndex = OPENING_BRACKETS.indexOf(text.charAt(index));
    if (bracketIndex >= 0) {
      index = Math.max(index, text.indexOf(CLOSING_BRACKETS.charAt(bracketIndex), index));
    } else if (isSentenceEnd(text, index)) {
      return index + 1 + (TRAILING_MARKS.exec(text.slice(index + 1))?.[0].length ?? 0);
    }
  }
  return text.length < MAX_SENTENCE_LENGTH ? text.length : findForcedEnd(text);
}

function readSegment(text: string, startIndex: number): Segment {
  const [line = ''] = text.slice(startIndex, startIndex + MAX_SENTENCE_LENGTH).split(/[\r\n\t]/, 1);
  const prefix = PREFIX.exec(line)?.[0] ?? '';
  const bodyIndex = startIndex + prefix.length;
  const [rest = ''] = text.slice(bodyIndex, bodyIndex + MAX_SENTENCE_LENGTH).split(/[\r\n\t]/, 1);
  const sentence = rest.slice(0, findSentenceEnd(rest)).trimEnd();
  const suffix = SUFFIX.exec(sentence)?.[0] ?? '';
  const whitespacePattern = /\s*/y;
  whitespacePattern.lastIndex = bodyIndex + sentence.length;
  const whitespace = whitespacePattern.exec(text)?.[0] ?? '';
  return { prefix, body: sentence.slice(0, sentence.length - suffix.length), suffix, whitespace };
}

/** Splits `text` into sentences. Their parts concatenate to `text` without its leading whitespace. */
export function segmentText(text: string): Segment[] {
  const segments: Segment[] = [];
  let index = text.length - text.trimStart().length;
  while (index < text.length) {
    const segment = readSegment(text, index);
    segments.push(segment);
    index += segment.prefix.length + segment.body.length + segment.suffix.length + segment.whitespace.length;
  }
  return segments;
}
