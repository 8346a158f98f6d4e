import { isJapaneseBoundary, isListMarker } from '../wrapped-lines';
import { areSpacedLetters, MAX_WORD_GAP, startsTableCell } from './table-cells';
import type { TextRun } from './text-runs';

export type PageLine = TextRun;

// Distances in ems.
const MIN_WORD_GAP = 0.12;
/** More than a Latin space, and than the quarter em that word processors put around digits in Japanese. */
const MAX_SPACE_WIDTH = 0.29;
/** The indent after a list marker, and the spacing of a label such as 氏　　名. */
const MAX_LABEL_GAP = 4;
/** Consecutive Japanese punctuation marks share one cell. */
const MAX_OVERLAP = 1.2;
const MAX_BASELINE_SHIFT = 0.6;

/** pdf.js reports letter spacing and the padding of digits as spaces: 遠 足, 5 月 14 日. */
const PADDING_SPACE = /([\u3040-\u9fff]) (?=[\u3040-\u9fff\d０-９])|([\d０-９]) (?=[年月日時分円人])/g;
const IDEOGRAPHIC_SPACE = '\u3000';

/** The point where `run`, at `index` in drawing order, follows `line`, which ends with `previous`. */
interface Junction {
  line: TextRun;
  previous: TextRun;
  run: TextRun;
  index: number;
  gap: number;
}

/** Returns the text that joins the two sides of a junction; null when they stay apart. */
type SeparatorRule = (junction: Junction) => string | null;

function getNarrowSeparator({ gap, previous, run }: Junction): string | null {
  if (gap >= MAX_SPACE_WIDTH) return null;
  return gap < MIN_WORD_GAP || isJapaneseBoundary(previous.text, run.text) ? '' : ' ';
}

function getWideSeparator(junction: Junction, phrases: readonly TextRun[]): string | null {
  const { gap, line, previous, run, index } = junction;
  const space = isJapaneseBoundary(previous.text, run.text) ? IDEOGRAPHIC_SPACE : ' ';
  if (isListMarker(line.text)) return gap < MAX_LABEL_GAP ? space : null;
  const isSpacedLabel = areSpacedLetters(previous, run);
  if (gap >= (isSpacedLabel ? MAX_LABEL_GAP : MAX_WORD_GAP) || startsTableCell(phrases, index)) return null;
  return isSpacedLabel ? '' : space;
}

/** Returns the distance in ems from the end of `line` to `run`; Infinity when `run` does not follow it. */
function getGap(line: TextRun, run: TextRun): number {
  const em = Math.max(line.fontSize, run.fontSize);
  const gap = (run.start - line.end) / em;
  const isAligned = run.flow === line.flow && Math.abs(run.offset - line.offset) < MAX_BASELINE_SHIFT * em;
  return isAligned && gap > -MAX_OVERLAP ? gap : Infinity;
}

/** A joined run takes its size and offset from its longer part, so that a superscript changes neither. */
function joinRuns(runs: readonly TextRun[], getSeparator: SeparatorRule): TextRun[] {
  const lines: TextRun[] = [];
  runs.forEach((run, index) => {
    const line = lines[lines.length - 1];
    const previous = runs[index - 1];
    const separator =
      line && previous ? getSeparator({ line, previous, run, index, gap: getGap(line, run) }) : null;
    if (!line || separator === null) {
      lines.push(run);
      return;
    }
    const longerPart = run.end - run.start > line.end - line.start ? run : line;
    const text = line.text + separator + run.text;
    lines[lines.length - 1] = { ...longerPart, text, start: line.start, end: run.end };
  });
  return lines;
}

/** Joins runs that are at most a space apart into phrases, and then phrases into lines or table cells. */
export function joinRunsIntoLines(runs: readonly TextRun[]): PageLine[] {
  const phrases = joinRuns(runs, getNarrowSeparator);
  return joinRuns(phrases, (junction) => getWideSeparator(junction, phrases)).map((line) => ({
    ...line,
    text: line.text.replace(PADDING_SPACE, '$1$2'),
  }));
}
