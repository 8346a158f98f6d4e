import { isJapaneseBoundary, isListMarker } from '../wrapped-lines';
import type { TextRun } from './text-runs';

export type PageLine = TextRun;

// Distances in ems.
const MIN_WORD_GAP = 0.12;
const MIN_JAPANESE_WORD_GAP = 0.7;
/** A wider gap separates columns or table cells. */
const MAX_WORD_GAP = 1.3;
/** The indent after a list marker, and the spacing of a label such as 氏　　名. */
const MAX_LABEL_GAP = 4;
/** Consecutive Japanese punctuation marks share one cell. */
const MAX_OVERLAP = 1.2;
const MAX_BASELINE_SHIFT = 0.6;

/** 遠 足 の お 知 ら せ: letter spacing, which pdf.js reports as spaces. */
const SPACED_JAPANESE = /^(?:[\u3040-\u9fff] )+[\u3040-\u9fff]$/;

function getGap(previous: TextRun, run: TextRun): number {
  return (run.start - previous.end) / Math.max(previous.fontSize, run.fontSize);
}

function isOnSameLine(line: PageLine, previous: TextRun, run: TextRun): boolean {
  const shift = Math.abs(run.offset - line.offset) / Math.max(line.fontSize, run.fontSize);
  const isSpacedLabel =
    previous.text.length === 1 && run.text.length === 1 && isJapaneseBoundary(previous.text, run.text);
  const maxGap = isListMarker(line.text) || isSpacedLabel ? MAX_LABEL_GAP : MAX_WORD_GAP;
  const gap = getGap(previous, run);
  return run.flow === line.flow && shift < MAX_BASELINE_SHIFT && gap > -MAX_OVERLAP && gap < maxGap;
}

function getSeparator(previous: TextRun, run: TextRun): string {
  const gap = getGap(previous, run);
  if (!isJapaneseBoundary(previous.text, run.text)) return gap > MIN_WORD_GAP ? ' ' : '';
  const isLetterSpacing = previous.text.length === 1 && run.text.length === 1;
  return gap > MIN_JAPANESE_WORD_GAP && !isLetterSpacing ? ' ' : '';
}

/** Joins the runs that continue one another. A line takes its size and offset from its longest run. */
export function joinRunsIntoLines(runs: readonly TextRun[]): PageLine[] {
  const lines: PageLine[] = [];
  runs.forEach((run, index) => {
    const text = SPACED_JAPANESE.test(run.text) ? run.text.replace(/ /g, '') : run.text;
    const line = lines[lines.length - 1];
    const previous = runs[index - 1];
    if (!line || !previous || !isOnSameLine(line, previous, run)) {
      lines.push({ ...run, text });
      return;
    }
    const dominant = run.end - run.start > line.end - line.start ? run : line;
    lines[lines.length - 1] = {
      ...dominant,
      text: line.text + getSeparator(previous, run) + text,
      start: line.start,
      end: run.end,
    };
  });
  return lines;
}
