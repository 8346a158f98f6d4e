import { isJapaneseBoundary, isListMarker } from '../wrapped-lines';
import type { TextRun } from './text-runs';

export type PageLine = TextRun;

// Distances in ems.
const MIN_WORD_GAP = 0.12;
/** More than the quarter em that word processors put around digits. */
const MIN_JAPANESE_WORD_GAP = 0.35;
/** A wider gap separates columns or table cells. */
const MAX_WORD_GAP = 1.3;
/** The indent after a list marker, and the spacing of a label such as 氏　　名. */
const MAX_LABEL_GAP = 4;
/** Consecutive Japanese punctuation marks share one cell. */
const MAX_OVERLAP = 1.2;
const MAX_BASELINE_SHIFT = 0.6;

/** pdf.js reports letter spacing and the padding of digits as spaces: 遠 足, 5 月 14 日. */
const PADDING_SPACE = /([\u3040-\u9fff]) (?=[\u3040-\u9fff\d０-９])|([\d０-９]) (?=[年月日時分円人])/g;
const SPACED_LETTERS = /^(?:[\u3040-\u9fff] )*[\u3040-\u9fff]$/;
const IDEOGRAPHIC_SPACE = '\u3000';

/** Returns what joins `run` to `line`, which ends with `previous`; null when they stay apart. */
type SeparatorRule = (gap: number, previous: TextRun, run: TextRun, line: TextRun) => string | null;

const getLetterSeparator: SeparatorRule = (gap, previous, run) => {
  const minWordGap = isJapaneseBoundary(previous.text, run.text) ? MIN_JAPANESE_WORD_GAP : MIN_WORD_GAP;
  return gap < minWordGap ? '' : null;
};

const getWordSeparator: SeparatorRule = (gap, previous, run, line) => {
  if (SPACED_LETTERS.test(previous.text) && SPACED_LETTERS.test(run.text)) {
    return gap < MAX_LABEL_GAP ? '' : null;
  }
  if (gap >= (isListMarker(line.text) ? MAX_LABEL_GAP : MAX_WORD_GAP)) return null;
  return isJapaneseBoundary(previous.text, run.text) ? IDEOGRAPHIC_SPACE : ' ';
};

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
    const separator = line && previous ? getSeparator(getGap(line, run), previous, run, line) : null;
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

/** Joins touching runs into words, and then words into lines. */
export function joinRunsIntoLines(runs: readonly TextRun[]): PageLine[] {
  const words = joinRuns(runs, getLetterSeparator);
  return joinRuns(words, getWordSeparator).map((line) => ({
    ...line,
    text: line.text.replace(PADDING_SPACE, '$1$2'),
  }));
}
