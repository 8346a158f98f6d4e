import { isJapaneseBoundary, splitIntoParagraphs, type TextLine } from '@/lib/documents/wrapped-lines';
import { containsJapanese } from '@/lib/japanese/kana';
import type { RecognizedBlock, RecognizedElement, RecognizedLine } from '@/lib/services/scanning';

import { getBoundingBox, type Box } from './geometry';

export interface ScannedLine extends TextLine {
  /** One box for each UTF-16 unit of `text`; null for a space between elements. */
  characterBoxes: (Box | null)[];
}

const HALF_WIDTH_CHARACTER = /[ -~ｦ-ﾟ\ud800-\udfff]/;
/** In character sizes: a wider gap between Japanese elements separates a label from its value. */
const MIN_JAPANESE_WORD_GAP = 0.8;

/** A recognised box hugs the ink, and punctuation at either end of it inks only part of its cell. */
function getCellWidth(text: string, index: number): number {
  const character = text.charAt(index);
  const isEdgePunctuation =
    (index === 0 && '「『（【'.includes(character)) ||
    (index === text.length - 1 && '、。」』）】'.includes(character));
  return isEdgePunctuation || HALF_WIDTH_CHARACTER.test(character) ? 0.5 : 1;
}

/** Recognisers give no box for a character, but Japanese type is set on a grid, so an element divides evenly. */
function getCharacterBoxes({ text, box }: RecognizedElement, isVertical: boolean): Box[] {
  const characters = text.split('');
  if (!containsJapanese(text)) return characters.map(() => box);
  const widths = characters.map((_, index) => getCellWidth(text, index));
  const totalWidth = widths.reduce((total, width) => total + width, 0);
  const cellSize = (isVertical ? box.height : box.width) / totalWidth;
  let offset = 0;
  return widths.map((width) => {
    const start = offset;
    offset += width * cellSize;
    return isVertical
      ? { ...box, y: box.y + start, height: width * cellSize }
      : { ...box, x: box.x + start, width: width * cellSize };
  });
}

function measureBox(box: Box, isVertical: boolean): Omit<TextLine, 'text'> {
  return isVertical
    ? { start: box.y, end: box.y + box.height, fontSize: box.width }
    : { start: box.x, end: box.x + box.width, fontSize: box.height };
}

function needsSpace(previous: RecognizedElement, element: RecognizedElement, isVertical: boolean): boolean {
  if (!isJapaneseBoundary(previous.text, element.text)) return true;
  const before = measureBox(previous.box, isVertical);
  const after = measureBox(element.box, isVertical);
  return after.start - before.end > MIN_JAPANESE_WORD_GAP * Math.max(before.fontSize, after.fontSize);
}

function createLine(elements: RecognizedLine): ScannedLine {
  const lineBox = getBoundingBox(elements.map((element) => element.box));
  const isVertical =
    lineBox.height > lineBox.width && elements.some((element) => containsJapanese(element.text));
  const line: ScannedLine = { ...measureBox(lineBox, isVertical), text: '', characterBoxes: [] };
  elements.forEach((element, index) => {
    const previous = elements[index - 1];
    if (previous && needsSpace(previous, element, isVertical)) {
      line.text += ' ';
      line.characterBoxes.push(null);
    }
    line.text += element.text;
    line.characterBoxes.push(...getCharacterBoxes(element, isVertical));
  });
  return line;
}

/** A sign breaks one sentence in capitals over several short lines: BAWAL / PUMARADA / DITO. */
function isSign(lines: readonly ScannedLine[]): boolean {
  return lines.every((line) => /^[A-ZÑ][A-ZÑ'’ ,.!?-]*$/.test(line.text));
}

/** Returns the lines of each paragraph of a recognised block. */
export function listScannedParagraphs(block: RecognizedBlock): ScannedLine[][] {
  const lines = block.filter((elements) => elements.length > 0).map(createLine);
  return lines.length > 0 && isSign(lines) ? [lines] : splitIntoParagraphs(lines);
}
