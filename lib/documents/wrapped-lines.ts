// Printed text has line breaks that are not the author's. A sentence must be whole to be translated,
// so PDFs and photos share these rules for telling a wrapped line from the end of a paragraph.

/** A printed line; `start` and `end` are positions along the direction of its text. */
export interface TextLine {
  text: string;
  start: number;
  end: number;
  fontSize: number;
}

// Lengths in ems.
/** Shorter lines are labels or table cells. */
const MIN_COLUMN_LENGTH = 8;
/** A line this long is running text, even when no other line confirms the margin. */
const MIN_PROSE_LENGTH = 20;
/** Japanese line-breaking rules move up to two characters to the next line. */
const JAPANESE_MARGIN_TOLERANCE = 2.2;
/** In a narrow cell, that tolerance would cover most of a line. */
const JAPANESE_CELL_TOLERANCE = 0.9;
const MIN_INDENT = 0.7;

const JAPANESE_CHARACTER = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef\ud840-\ud87f]/;
const LIST_MARKER =
  '[•・●○◯◎■□◆◇▪▶★☆※＊①-⑳]|[-–*](?=\\s|$)|[(（][0-9０-９a-zア-ン]{1,2}[)）]|(?:[0-9０-９]{1,2}|[a-z])[.．)）](?![0-9０-９a-z])';
const LIST_ITEM = new RegExp(`^(?:${LIST_MARKER})`);
const LONE_LIST_MARKER = new RegExp(`^(?:${LIST_MARKER})$`);
/** 場所：…, Petsa: …, 【持ち物】 or a numbered heading such as "2 場所". */
const LABELLED_LINE =
  /^(?:[\u4e00-\u9fff][^、。\d０-９]{0,6}[:：]|[A-Z][a-z]+:\s|【|\d{1,2}\s[\u4e00-\u9fff]{2}|[０-９]{1,2}\s)/;
const SENTENCE_END = /[.!?:。！？：][)）」』”"]?$/;
/** A lower-case word, closing punctuation, or a particle that cannot begin a sentence. */
const MID_SENTENCE_START = /^[a-zñ、。）」をんっゃゅょー]/;

export function isListMarker(text: string): boolean {
  return LONE_LIST_MARKER.test(text);
}

/** Whether Japanese script, which has no spaces, lies on either side of the point where two texts meet. */
export function isJapaneseBoundary(before: string, after: string): boolean {
  return JAPANESE_CHARACTER.test(before.slice(-1) + after.slice(0, 1));
}

/** A final hyphen stays and takes no space, because in Tagalog it is usually part of the word (mag-aral). */
export function getLineSeparator(before: string, after: string): string {
  return before === '' || isJapaneseBoundary(before, after) || /[a-z]-$/i.test(before) ? '' : ' ';
}

export function joinLineTexts(texts: readonly string[]): string {
  return texts.map((text, index) => getLineSeparator(texts[index - 1] ?? '', text) + text).join('');
}

function getLength(line: TextLine): number {
  return (line.end - line.start) / line.fontSize;
}

/** Whether `line` is a label or a value, and neither running text nor the end of a sentence. */
export function isTableCell(line: TextLine): boolean {
  return getLength(line) < MIN_COLUMN_LENGTH && !SENTENCE_END.test(line.text);
}

function startsItem({ text }: TextLine): boolean {
  return LIST_ITEM.test(text) || LABELLED_LINE.test(text);
}

/** Whether the first word of `next` would not have fitted between `line` and `margin`. */
function reachesMargin(line: TextLine, next: TextLine, margin: number): boolean {
  const freeLength = (margin - line.end) / line.fontSize;
  if (isJapaneseBoundary(line.text, next.text)) return freeLength < JAPANESE_MARGIN_TOLERANCE;
  const firstWordLength = next.text.split(' ', 1).join('').length;
  return freeLength < (getLength(next) * (firstWordLength + 1)) / next.text.length + 1;
}

/** Whether a line of a table cell that ends at `cellMargin` wraps. Two values in one cell stay apart. */
function isWrappedInCell(line: TextLine, next: TextLine, cellMargin: number): boolean {
  const areValues = /[\d０-９]/.test(line.text) && /^[\d０-９¥￥₱]|^P\d/.test(next.text);
  if (areValues || startsItem(next) || SENTENCE_END.test(line.text)) return false;
  return isJapaneseBoundary(line.text, next.text)
    ? cellMargin - line.end < JAPANESE_CELL_TOLERANCE * line.fontSize
    : reachesMargin(line, next, cellMargin);
}

/** `nearbyLines` give the margin, which changes within a block around pictures and table cells. */
function isWrapped(line: TextLine, next: TextLine, nearbyLines: readonly TextLine[]): boolean {
  if (startsItem(next)) return false;
  const endsSentence = SENTENCE_END.test(line.text);
  if (!endsSentence && (MID_SENTENCE_START.test(next.text) || /[,、]$/.test(line.text))) return true;
  // An indent starts a paragraph or a right-aligned line, unless it hangs under a list item or running text.
  const canHang = !endsSentence && (startsItem(line) || getLength(line) >= MIN_PROSE_LENGTH);
  if (next.start - line.start > MIN_INDENT * line.fontSize && !canHang) return false;
  const margin = getMargin(nearbyLines);
  const isMarginShared = nearbyLines.filter(({ end }) => margin - end < line.fontSize).length > 1;
  // Labels are nouns; a line with particles that is followed by punctuation is part of a sentence.
  const isInJapaneseSentence = /[ぁ-ん]/.test(line.text) && /[、。]/.test(next.text);
  const minLength = isMarginShared || isInJapaneseSentence ? MIN_COLUMN_LENGTH : MIN_PROSE_LENGTH;
  return getLength(line) >= minLength && reachesMargin(line, next, margin);
}

export function getMargin(lines: readonly TextLine[]): number {
  return lines.reduce((margin, line) => Math.max(margin, line.end), -Infinity);
}

/**
 * Splits a block of consecutive lines of one column into the lines of each paragraph. `cellMargin` is
 * given for a table cell, whose lines can wrap however short they are.
 */
export function splitIntoParagraphs<Line extends TextLine>(
  block: readonly Line[],
  cellMargin?: number,
): Line[][] {
  const paragraphs: Line[][] = [];
  block.forEach((line, index) => {
    const previous = block[index - 1];
    const nearbyLines = block.slice(Math.max(0, index - 2), index + 2);
    const continuesCell = previous && cellMargin !== undefined && isWrappedInCell(previous, line, cellMargin);
    if (!previous || !(continuesCell || isWrapped(previous, line, nearbyLines))) paragraphs.push([]);
    paragraphs[paragraphs.length - 1]?.push(line);
  });
  return paragraphs;
}

/** Whether `next`, the first line of a column, continues the paragraph that ends the column before it. */
export function continuesInNextColumn(paragraph: readonly TextLine[], next: TextLine): boolean {
  const lastLine = paragraph[paragraph.length - 1];
  if (!lastLine || SENTENCE_END.test(lastLine.text) || startsItem(next)) return false;
  if (isTableCell(lastLine) || isTableCell(next)) return false;
  if (MID_SENTENCE_START.test(next.text)) return true;
  return paragraph.length > 1 && reachesMargin(lastLine, next, getMargin(paragraph));
}
