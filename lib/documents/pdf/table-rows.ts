import { getMargin } from '../wrapped-lines';
import { areInSameColumn } from './table-cells';
import type { PageLine } from './text-lines';

/** Lines that lie under one another. */
type Block = readonly PageLine[];
/** Blocks that lie side by side. */
type Row = readonly Block[];

/** How many rows before and after a cell show the width of its column. */
const NEARBY_ROW_COUNT = 5;

/** Starts a new group at each item for which `continuesGroup` is false. */
function groupConsecutive<Item>(
  items: readonly Item[],
  continuesGroup: (previous: Item, item: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (!previous || !continuesGroup(previous, item)) groups.push([]);
    groups[groups.length - 1]?.push(item);
  });
  return groups;
}

/** Whether `block` lies beside `previous`, further along the same row. */
function isNextCell(previous: Block, block: Block): boolean {
  const isBeside = (line: PageLine): boolean =>
    previous.some(
      (other) => other.flow === line.flow && Math.abs(other.offset - line.offset) < line.fontSize,
    );
  const previousEnd = getMargin(previous);
  return block.every(({ start }) => start > previousEnd) && block.some(isBeside);
}

function groupIntoRows(blocks: readonly Block[]): Row[] {
  return groupConsecutive(blocks, isNextCell).filter((cells) => cells.length > 1);
}

function hasSameColumns(previous: Row, row: Row): boolean {
  const isUnderPreviousCell = (cell: Block, index: number): boolean =>
    cell.some((line) => previous[index]?.some((other) => areInSameColumn(line, other)));
  return row.length === previous.length && row.every(isUnderPreviousCell);
}

function hasOneLineCell(row: Row): boolean {
  return row.some((cell) => cell.length === 1);
}

/** Whether `cell` has a number on every line, as the amounts of a table drawn column by column do. */
function isValueColumn(cell: Block): boolean {
  return cell.every(({ text }) => /[\d０-９]/.test(text));
}

/**
 * A cell of one line tells a table from columns of text, and from a table drawn column by column.
 * A row in which every cell wraps counts when it continues the columns of a row that has such a cell.
 */
function listTableRows(blocks: readonly Block[]): Row[] {
  return groupConsecutive(groupIntoRows(blocks), hasSameColumns)
    .filter((table) => table.some(hasOneLineCell))
    .flat()
    .filter((row) => hasOneLineCell(row) || !row.some(isValueColumn));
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
