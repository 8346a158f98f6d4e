import { containsKanji, convertToHiragana } from './kana';

export interface FuriganaSegment {
  text: string;
  /** Null for text that needs no reading. */
  reading: string | null;
}

/** A run of text. `literal` is what it contributes to the reading, or null when that is unknown. */
interface Run {
  text: string;
  literal: string | null;
}

/** A way to read the runs so far, as a list linked from the last run back to the first. */
interface Alignment {
  end: number;
  cost: number;
  previous: Alignment | null;
}

const RUN =
  /([ぁ-ゖァ-ヴー]+)|([0-9A-Za-z０-９Ａ-Ｚａ-ｚ%％]+)|([\u3400-\u9fff\uf900-\ufaff\ud840-\ud87f\udc00-\udfff々〆〇ヵヶ]+)|[^]/g;
const UNREAD_CHARACTERS = /[^ぁ-ゖァ-ヶー0-9A-Za-z%\u3400-\u9fff]/g;
const KANA_PER_KANJI = 2;
const MAXIMUM_KANA_PER_CHARACTER = 7;
const MAXIMUM_RUN_READING_LENGTH = 80;
/** Bounds the work per run, so that time is linear in the length of the text. */
const MAXIMUM_ALIGNMENTS = 12;
/** A reading that cannot be aligned is shown over the whole text only when that is a single word. */
const MAXIMUM_WORD_LENGTH = 12;

/**
 * Splits `text` so that each run of kanji carries its part of `reading`. The segments always
 * concatenate to `text`. Spaces and punctuation in `reading` are ignored, and digits and Latin
 * letters may be read out or left as written.
 */
export function alignFurigana(text: string, reading: string): FuriganaSegment[] {
  if (text === '') return [];
  const kana = reading.normalize('NFKC').replace(UNREAD_CHARACTERS, '');
  const runs = splitRuns(text, kana);
  if (kana === '' || runs.every((run) => run.literal !== null)) return [{ text, reading: null }];

  const runEnds = findRunEnds(runs, convertToHiragana(kana));
  if (!runEnds) {
    return [{ text, reading: containsKanji(text) && text.length <= MAXIMUM_WORD_LENGTH ? reading : null }];
  }
  return runs.map((run, index) => {
    const runReading = kana.slice(runEnds[index - 1] ?? 0, runEnds[index]);
    return { text: run.text, reading: run.literal === null && runReading !== run.text ? runReading : null };
  });
}

/** Splits `text` into runs that alternate between known and unknown readings. */
function splitRuns(text: string, reading: string): Run[] {
  const runs: Run[] = [];
  for (const [part, kana, alphanumeric, kanji] of text.matchAll(RUN)) {
    const written = (kana ?? alphanumeric ?? '').normalize('NFKC');
    const isUnknown = kanji !== undefined || (alphanumeric !== undefined && !reading.includes(written));
    const literal = isUnknown ? null : convertToHiragana(written);
    const lastRun = runs[runs.length - 1];
    if (lastRun && (lastRun.literal === null) === isUnknown) {
      lastRun.text += part;
      if (lastRun.literal !== null) lastRun.literal += literal;
    } else {
      runs.push({ text: part, literal });
    }
  }
  return runs;
}

/** Returns where each run ends in `reading`, choosing the most even split: 母は花 is はは・は・はな. */
function findRunEnds(runs: readonly Run[], reading: string): number[] | null {
  let alignments: Alignment[] = [{ end: 0, cost: 0, previous: null }];
  for (const run of runs) {
    const candidates = alignments.flatMap((alignment) => extendAlignment(alignment, run, reading));
    // The text that follows an unknown run decides between its candidates, so they are all kept.
    alignments = run.literal === null ? candidates : selectBestAlignments(candidates);
  }
  const complete = selectBestAlignments(alignments.filter(({ end }) => end === reading.length))[0];
  if (!complete) return null;
  const ends: number[] = [];
  for (let step = complete; step.previous; step = step.previous) ends.push(step.end);
  return ends.reverse();
}

function extendAlignment(previous: Alignment, { text, literal }: Run, reading: string): Alignment[] {
  const { end, cost } = previous;
  if (literal !== null) {
    return reading.startsWith(literal, end) ? [{ end: end + literal.length, cost, previous }] : [];
  }
  const maximumLength = Math.min(
    text.length * MAXIMUM_KANA_PER_CHARACTER,
    MAXIMUM_RUN_READING_LENGTH,
    reading.length - end,
  );
  // No reading begins with a small kana, ん or ー.
  if (/[ぁぃぅぇぉっゃゅょんー]/.test(reading.charAt(end))) return [];
  return Array.from({ length: maximumLength }, (_, index) => ({
    end: end + index + 1,
    cost: cost + (index + 1 - text.length * KANA_PER_KANJI) ** 2 / text.length,
    previous,
  }));
}

function selectBestAlignments(alignments: Alignment[]): Alignment[] {
  const bestByEnd = new Map<number, Alignment>();
  for (const alignment of alignments.sort((first, second) => first.cost - second.cost)) {
    if (!bestByEnd.has(alignment.end)) bestByEnd.set(alignment.end, alignment);
  }
  return [...bestByEnd.values()].slice(0, MAXIMUM_ALIGNMENTS);
}
