import { continuesInNextColumn, isTableCell, joinLineTexts, splitIntoParagraphs } from '../wrapped-lines';
import { areInSameColumn } from './table-cells';
import { findCellMargins } from './table-rows';
import type { PageLine } from './text-lines';

/** In ems. Japanese documents are often set at twice the font size. */
const MAX_LINE_PITCH = 2.5;
const MAX_PITCH_GROWTH = 1.3;
const MAX_FONT_SIZE_DIFFERENCE = 0.15;
/** How many of the latest blocks a line can continue: enough for the columns of a page. */
const OPEN_BLOCK_COUNT = 12;

function hasSameStyle(first: PageLine, second: PageLine): boolean {
  const sizeDifference = Math.abs(first.fontSize - second.fontSize) / first.fontSize;
  return first.flow === second.flow && sizeDifference < MAX_FONT_SIZE_DIFFERENCE;
}

function isNextLineOfBlock(block: readonly PageLine[], line: PageLine): boolean {
  const [last, beforeLast] = block.slice(-2).reverse();
  if (!last) return false;
  const pitch = line.offset - last.offset;
  const maxPitch = beforeLast ? MAX_PITCH_GROWTH * (last.offset - beforeLast.offset) : Infinity;
  return (
    hasSameStyle(last, line) &&
    areInSameColumn(last, line) &&
    pitch > line.fontSize / 2 &&
    pitch < Math.min(maxPitch, MAX_LINE_PITCH * line.fontSize)
  );
}

function endsWithCell(block: readonly PageLine[]): boolean {
  return block.slice(-1).some(isTableCell);
}

/**
 * Groups evenly spaced lines that lie under one another, also when two columns of running text are
 * drawn row by row. The lines of one table cell are drawn consecutively, so a block ends when a cell
 * is drawn outside it.
 */
function groupIntoBlocks(lines: readonly PageLine[]): PageLine[][] {
  const blocks: PageLine[][] = [];
  let openBlocks: PageLine[][] = [];
  for (const line of lines) {
    const block = openBlocks.find((candidate) => isNextLineOfBlock(candidate, line)) ?? [];
    if (block.length === 0) blocks.push(block);
    block.push(line);
    const otherBlocks = isTableCell(line)
      ? []
      : openBlocks.filter((other) => other !== block && !endsWithCell(other));
    openBlocks = [block, ...otherBlocks].slice(0, OPEN_BLOCK_COUNT);
  }
  return blocks;
}

/** Paragraphs keep their drawing order, which is the order of a table's cells and of a page's columns. */
function listParagraphs(lines: readonly PageLine[]): PageLine[][] {
  const blocks = groupIntoBlocks(lines);
  const cellMargins = findCellMargins(blocks);
  const paragraphs = blocks.flatMap((block) => splitIntoParagraphs(block, cellMargins.get(block)));
  const paragraphsByFirstLine = new Map(paragraphs.map((paragraph) => [paragraph[0], paragraph]));
  return lines.map((line) => paragraphsByFirstLine.get(line)).filter((paragraph) => paragraph !== undefined);
}

function isContinuation(previous: readonly PageLine[], [firstLine]: readonly PageLine[]): boolean {
  const lastLine = previous[previous.length - 1];
  if (!lastLine || !firstLine || !hasSameStyle(lastLine, firstLine)) return false;
  const startsColumn = firstLine.offset < lastLine.offset - lastLine.fontSize;
  return startsColumn && continuesInNextColumn(previous, firstLine);
}

/** Returns the paragraphs of a document, joining those that a column or page break interrupts. */
export function joinPageLines(pages: readonly PageLine[][]): string[] {
  const texts: string[][] = [];
  pages.flatMap(listParagraphs).forEach((paragraph, index, paragraphs) => {
    if (!isContinuation(paragraphs[index - 1] ?? [], paragraph)) texts.push([]);
    texts[texts.length - 1]?.push(...paragraph.map((line) => line.text));
  });
  return texts.map(joinLineTexts);
}
