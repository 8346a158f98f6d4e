import { containsJapanese } from '@/lib/japanese/kana';

export const LINE_HEIGHT_RATIO = 1.35;
/** A little above the mean advance of bold Lexend, in ems. A Japanese character is one em. */
const LATIN_ADVANCE = 0.64;
/** A Latin word with the space after it, or one character with the punctuation that cannot start a line. */
const WRAP_UNIT_PATTERN = /[!-\u024f]+ ?|.[、。！？」）]*/gu;

function measureUnit(unit: string): number {
  const isFullWidth = containsJapanese(unit) || unit.charCodeAt(0) >= 0x3000;
  return unit.length * (isFullWidth ? 1 : LATIN_ADVANCE);
}

function countLines(paragraph: string, lineWidthEms: number): number {
  let lineCount = 1;
  let usedEms = 0;
  for (const unit of paragraph.match(WRAP_UNIT_PATTERN) ?? []) {
    const visibleEms = measureUnit(unit.trimEnd());
    if (visibleEms > lineWidthEms) return Infinity;
    if (usedEms + visibleEms > lineWidthEms) {
      lineCount++;
      usedEms = 0;
    }
    usedEms += measureUnit(unit);
  }
  return lineCount;
}

/** Estimates the height of `text` wrapped at `width`. Returns Infinity when a word would have to break. */
export function estimateTextHeight(text: string, fontSize: number, width: number): number {
  const lineCount = text
    .split('\n')
    .reduce((sum, paragraph) => sum + countLines(paragraph, width / fontSize), 0);
  return lineCount * fontSize * LINE_HEIGHT_RATIO;
}

export interface TextBlock {
  text: string;
  /** The block's font size for a given size of the main text. */
  getFontSize(mainFontSize: number): number;
}

/** Returns the first of `fontSizes` at which the stacked `blocks` fit in `area`, or null. */
export function findFittingFontSize(
  blocks: readonly TextBlock[],
  fontSizes: readonly number[],
  area: { width: number; height: number },
): number | null {
  const getTotalHeight = (fontSize: number): number =>
    blocks
      .filter(({ text }) => text !== '')
      .reduce(
        (sum, { text, getFontSize }) => sum + estimateTextHeight(text, getFontSize(fontSize), area.width),
        0,
      );
  return fontSizes.find((fontSize) => getTotalHeight(fontSize) <= area.height) ?? null;
}
