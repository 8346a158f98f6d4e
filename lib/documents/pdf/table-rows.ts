import { getMargin } from '../wrapped-lines';
import { areInSameColumn } from './table-cells';
import type { PageLine } from './text-lines';

/** Lines that lie under one another. */
type Block = readonly PageLine[];

/** How many rows before and after a cell show the width of its column. */
const NEARBY_ROW_COUNT = 5;

/** Whether `block` lies beside `previous`, further along the same row. */
function isNextCell(previous: Block, block: Block): boolean {
  const isBeside = (line: PageLine): boolean =>
    previous.some(
      (other) => other.flow === line.flow && Math.abs(other.offset - line.offset) < line.fontSize,
    );
  const previousEnd = getMargin(previous);
  return block.every(({ start }) => start > previousEnd) && block.some(isBeside);
}

/** A row needs a cell of one line, which tells it from columns of text and from a table drawn column by column. */
function listTableRows(blocks: readonly Block[]): Block[][] {
  const rows: Block[][] = [];
  blocks.forEach((block, index) => {
    const previous = blocks[index - 1];
    if (!previous || !isNextCell(previous, block)) rows.push([]);
    rows[rows.length - 1]?.push(block);
  });
  return rows.filter((cells) => cells.length > 1 && cells.some((cell) => cell.length === 1));
}

/** Maps each of `blocks` that is a table cell of several lines to the end of the longest line in its column. */
export function findCellMargins(blocks: readonly Block[]): Map<Block, number> {
  const margins = new Map<Block, number>();
  listTableRows(blocks).forEach((cells, rowIndex, rows) => {
    const nearbyLines = rows
      .slice(Math.max(0, rowIndex - NEARBY_ROW_COUNT), rowIndex + NEARBY_ROW_COUNT + 1)
      .flat(2);
    for (const cell of cells.filter(({ length }) => length > 1)) {
      const columnLines = nearbyLines.filter((other) => cell.some((line) => areInSameColumn(line, other)));
      margins.set(cell, getMargin(columnLines));
    }
  });
  return margins;
}
