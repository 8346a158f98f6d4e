import { containsKanji, isKana } from '@/lib/japanese/kana';

import { cleanText } from '../clean-text';
import { isJapaneseBoundary, type TextLine } from '../wrapped-lines';

/** The fields of a pdf.js text item. The y axis points up. */
export interface TextItem {
  str: string;
  dir: string;
  transform: number[];
  width: number;
  height: number;
}

/** Text in coordinates that follow its flow, so that horizontal, vertical and rotated text share one layout. */
export interface TextRun extends TextLine {
  /** The direction of the text, in counter-clockwise quarter turns from left-to-right. */
  flow: number;
  /** The centre of the run across the flow; it grows from one line to the next. */
  offset: number;
}

interface PositionedText {
  text: string;
  centerX: number;
  centerY: number;
  length: number;
  fontSize: number;
  flow: number;
}

const DOWNWARD_FLOW = 3;
/** In ems above the baseline. */
const GLYPH_CENTER_HEIGHT = 0.38;
const MAX_FURIGANA_SIZE_RATIO = 0.62;

function measureItem({ str, dir, transform, width, height }: TextItem): PositionedText {
  const [scaleX = 1, skewY = 0, skewX = 0, scaleY = 1, x = 0, y = 0] = transform;
  const fontSize = Math.hypot(skewX, scaleY);
  const isVerticalFont = dir === 'ttb';
  const angle = Math.atan2(skewY, scaleX) - (isVerticalFont ? Math.PI / 2 : 0);
  const length = Math.abs(isVerticalFont ? height : width);
  const rise = isVerticalFont ? 0 : GLYPH_CENTER_HEIGHT * fontSize;
  return {
    text: cleanText(str),
    centerX: x + (Math.cos(angle) * length) / 2 - Math.sin(angle) * rise,
    centerY: y + (Math.sin(angle) * length) / 2 + Math.cos(angle) * rise,
    length,
    fontSize,
    flow: (Math.round(angle / (Math.PI / 2)) + 4) % 4,
  };
}

/** Whether two pieces are consecutive characters of a vertical line. Two digits can share one cell. */
function isStacked(upper: PositionedText | undefined, lower: PositionedText | undefined): boolean {
  if (!upper || !lower) return false;
  const em = Math.max(upper.fontSize, lower.fontSize);
  const getHeight = (piece: PositionedText): number => (piece.flow === DOWNWARD_FLOW ? piece.length : em);
  const fitsColumn = (piece: PositionedText): boolean =>
    piece.flow === DOWNWARD_FLOW || piece.length < 1.3 * em;
  const gap = upper.centerY - lower.centerY - (getHeight(upper) + getHeight(lower)) / 2;
  const hasVerticalEvidence =
    isJapaneseBoundary(upper.text, lower.text) || [upper.flow, lower.flow].includes(DOWNWARD_FLOW);
  return (
    fitsColumn(upper) &&
    fitsColumn(lower) &&
    Math.abs(upper.centerX - lower.centerX) < 0.7 * em &&
    Math.abs(gap) < 0.7 * em &&
    hasVerticalEvidence
  );
}

/** Many programs draw vertical text as upright characters, one below the other. */
function markStackedCharacters(pieces: readonly PositionedText[]): PositionedText[] {
  return pieces.map((piece, index) => {
    const isInColumn = isStacked(pieces[index - 1], piece) || isStacked(piece, pieces[index + 1]);
    return piece.flow === 0 && isInColumn ? { ...piece, flow: DOWNWARD_FLOW, length: piece.fontSize } : piece;
  });
}

function convertToRun({ text, centerX, centerY, length, fontSize, flow }: PositionedText): TextRun {
  const angle = (flow * Math.PI) / 2;
  const middle = centerX * Math.cos(angle) + centerY * Math.sin(angle);
  const offset = centerX * Math.sin(angle) - centerY * Math.cos(angle);
  return { text, fontSize, flow, offset, start: middle - length / 2, end: middle + length / 2 };
}

/** Programs imitate bold type by drawing the same text twice, slightly apart. */
function isOverprint(piece: PositionedText, previous: PositionedText | undefined): boolean {
  if (previous?.text !== piece.text) return false;
  return (
    Math.hypot(piece.centerX - previous.centerX, piece.centerY - previous.centerY) < 0.1 * piece.fontSize
  );
}

function isFurigana(run: TextRun, kanjiRunsBySize: readonly TextRun[]): boolean {
  if (!isKana(run.text.replace(/ /g, ''))) return false;
  for (const base of kanjiRunsBySize) {
    if (run.fontSize > MAX_FURIGANA_SIZE_RATIO * base.fontSize) return false;
    const distance = (base.offset - run.offset) / base.fontSize;
    const isBeside = base.flow === run.flow && run.start < base.end && base.start < run.end;
    if (isBeside && distance > 0.4 && distance < 1.2) return true;
  }
  return false;
}

function removeFurigana(runs: readonly TextRun[]): TextRun[] {
  const kanjiRunsBySize = runs
    .filter((run) => containsKanji(run.text))
    .sort((first, second) => second.fontSize - first.fontSize);
  return runs.filter((run) => !isFurigana(run, kanjiRunsBySize));
}

/** Returns the text of a page in drawing order, without overprints and furigana. */
export function createTextRuns(items: readonly TextItem[]): TextRun[] {
  const pieces = items
    .map(measureItem)
    .filter((piece) => piece.text !== '')
    .filter((piece, index, allPieces) => !isOverprint(piece, allPieces[index - 1]));
  return removeFurigana(markStackedCharacters(pieces).map(convertToRun));
}
