import { containsJapanese } from '@/lib/japanese/kana';

export const LINE_HEIGHT_RATIO = 1.35;
/** A little above the mean advance of bold Lexend, in ems. A Japanese character is one em. */
const LATIN_ADVANCE = 0.64;
/** A Latin word with the space after it, or a Japanese word with its kana ending and punctuation (お願いします。). */
const PHRASE_PATTERN =
  /[!-\u024f]+(?: |$)|[おご]?[^ぁ-ん、。！？」 ]*(?:(?![おご][一-鿿])[ぁ-ん])*[、。！？」 ]*/gu;
/** A Latin word, or one character with the punctuation that cannot start a line. */
const CHARACTER_PATTERN = /[!-\u024f]+ ?|.[、。！？」）]*/gu;
/** A word in kanji or katakana, or the kana ending after it: アレルギー and があります。 */
const SCRIPT_RUN_PATTERN = /[^ぁ-ん]+|[ぁ-ん]+[、。！？」 ]*/gu;
/** A longer phrase breaks between scripts, and then anywhere, instead of forcing a small font. */
const MAX_PHRASE_LENGTH = 9;
/** Longer text is not measured, because it fits no screen. */
const MAX_FITTED_LENGTH = 1000;

function measureEms(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + (character < '\u2000' ? LATIN_ADVANCE : 1), 0);
}

function splitLongUnit(unit: string, pattern: RegExp): string[] {
  return unit.length > MAX_PHRASE_LENGTH ? (unit.match(pattern) ?? []) : [unit];
}

function listWrapUnits(paragraph: string): string[] {
  return (paragraph.match(PHRASE_PATTERN) ?? [])
    .flatMap((phrase) => splitLongUnit(phrase, SCRIPT_RUN_PATTERN))
    .flatMap((run) => splitLongUnit(run, CHARACTER_PATTERN));
}

function wrapParagraph(paragraph: string, widthEms: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const unit of listWrapUnits(paragraph)) {
    if (line !== '' && unit !== '' && measureEms(line + unit.trimEnd()) > widthEms) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += unit;
  }
  return [...lines, line.trimEnd()];
}

function wrapText(text: string, widthEms: number): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => wrapParagraph(paragraph, widthEms));
}

/** Breaks Japanese text between phrases. The platforms break it anywhere (で／す), which is hard to read when large. */
export function breakJapaneseLines(text: string, fontSize: number, width: number): string {
  return containsJapanese(text) ? wrapText(text, width / fontSize).join('\n') : text;
}

/** Returns Infinity when a word would have to break. */
function estimateTextHeight(text: string, fontSize: number, width: number): number {
  const lines = wrapText(text, width / fontSize);
  const isOverflowing = lines.some((line) => measureEms(line) * fontSize > width);
  return isOverflowing ? Infinity : lines.length * fontSize * LINE_HEIGHT_RATIO;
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
  if (blocks.some(({ text }) => text.length > MAX_FITTED_LENGTH)) return null;
  const getTotalHeight = (fontSize: number): number =>
    blocks
      .filter(({ text }) => text !== '')
      .reduce(
        (sum, { text, getFontSize }) => sum + estimateTextHeight(text, getFontSize(fontSize), area.width),
        0,
      );
  return fontSizes.find((fontSize) => getTotalHeight(fontSize) <= area.height) ?? null;
}
