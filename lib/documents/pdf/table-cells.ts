// The cells of a dense table can be as close as the words of a line. What tells them apart is the
// row above or below, which is divided at the same position.
import type { TextRun } from './text-runs';

// Distances in ems.
/** A wider gap always separates columns or table cells. */
export const MAX_WORD_GAP = 1.3;
/** Runs that are closer across the flow are in one row. */
const MIN_ROW_DISTANCE = 0.5;
const MAX_ALIGNMENT_ERROR = 0.1;
/** How many runs before and after a gap, in drawing order, can belong to the adjacent rows. */
const SEARCH_RADIUS = 60;

const SPACED_LETTERS = /^(?:[\u3040-\u9fff] )*[\u3040-\u9fff]$/;
const NUMBER = /^[¥￥₱P]?[\d０-９][\d０-９,.，]*$/;
const YEN_AMOUNT = /^[\d０-９,，]+円$/;

const ROW_DIRECTIONS = [-1, 1];

/** Whether two runs can be parts of a letter-spaced label such as 氏　　名. */
export function areSpacedLetters(first: TextRun, second: TextRun): boolean {
  return SPACED_LETTERS.test(first.text) && SPACED_LETTERS.test(second.text);
}

export function areInSameColumn(first: TextRun, second: TextRun): boolean {
  return first.flow === second.flow && first.start < second.end && second.start < first.end;
}

/** Whether two runs share their start, their end or their centre. */
function areAligned(first: TextRun, second: TextRun): boolean {
  const startError = first.start - second.start;
  const endError = first.end - second.end;
  return [startError, endError, (startError + endError) / 2].some(
    (error) => Math.abs(error) < MAX_ALIGNMENT_ERROR * first.fontSize,
  );
}

/** One bare number is not enough, because it can be a word of a justified line. */
function hasAmountCell(left: TextRun, right: TextRun): boolean {
  const texts = [left.text, right.text];
  return texts.every((text) => NUMBER.test(text)) || texts.some((text) => YEN_AMOUNT.test(text));
}

/** Returns the `candidates` that are directly above `run` (`direction` -1) or below it (1), in flow order. */
function listAdjacentRuns(candidates: readonly TextRun[], run: TextRun, direction: number): TextRun[] {
  const getDistance = ({ offset }: TextRun): number => (direction * (offset - run.offset)) / run.fontSize;
  const column = candidates.filter(
    (other) => areInSameColumn(run, other) && getDistance(other) > MIN_ROW_DISTANCE,
  );
  const rowDistance = Math.min(...column.map(getDistance));
  return column
    .filter((other) => getDistance(other) - rowDistance < MIN_ROW_DISTANCE)
    .sort((first, second) => first.start - second.start);
}

/** Whether `runs[index]` and the run before it, which share a baseline, lie in two columns of a table. */
export function startsTableCell(runs: readonly TextRun[], index: number): boolean {
  const left = runs[index - 1];
  const right = runs[index];
  if (!left || !right) return false;
  const candidates = runs.slice(Math.max(0, index - SEARCH_RADIUS), index + SEARCH_RADIUS);
  return ROW_DIRECTIONS.some((direction) => {
    const otherLeft = listAdjacentRuns(candidates, left, direction).pop();
    const [otherRight] = listAdjacentRuns(candidates, right, direction);
    if (!otherLeft || !otherRight) return false;
    if (areSpacedLetters(left, right) && areSpacedLetters(otherLeft, otherRight)) return false;
    if (areInSameColumn(otherLeft, right) || areInSameColumn(otherRight, left)) return false;
    const isWideGap = otherRight.start - otherLeft.end >= MAX_WORD_GAP * left.fontSize;
    return (
      isWideGap ||
      hasAmountCell(left, right) ||
      (areAligned(left, otherLeft) && areAligned(right, otherRight))
    );
  });
}
