import type { Entry } from '@/lib/dictionary/entry';
import type { Dictionary, SearchMatch } from '@/lib/dictionary/types';
import { getLineSeparator, joinLineTexts } from '@/lib/documents/wrapped-lines';
import { containsJapanese } from '@/lib/japanese/kana';
import { getSourceLanguage, type Language } from '@/lib/language';
import type { RecognizedBlock } from '@/lib/services/scanning';
import { suggestDirection } from '@/lib/translation/suggest-direction';

import { getBoundingBox, type Box } from './geometry';
import { listScannedParagraphs, type ScannedLine } from './scanned-lines';

export interface ScannedWord {
  text: string;
  language: Language;
  match: SearchMatch | null;
  /** In the pixels of the upright photo; a word that wraps has a box on each line. */
  boxes: Box[];
}

export interface ScannedPage {
  /** One paragraph per line. */
  text: string;
  words: ScannedWord[];
}

/** Returns the boxes that cover the offsets from `start` to `end` in the joined text of `lines`. */
function getRangeBoxes(lines: readonly ScannedLine[], start: number, end: number): Box[] {
  let offset = 0;
  return lines.flatMap((line, index) => {
    const lineStart = offset + getLineSeparator(lines[index - 1]?.text ?? '', line.text).length;
    offset = lineStart + line.text.length;
    const boxes = line.characterBoxes
      .slice(Math.max(0, start - lineStart), Math.max(0, end - lineStart))
      .filter((box) => box !== null);
    return boxes.length > 0 ? [getBoundingBox(boxes)] : [];
  });
}

async function findWords(
  lines: readonly ScannedLine[],
  text: string,
  dictionary: Dictionary,
  userEntries: readonly Entry[],
): Promise<ScannedWord[]> {
  // A bilingual line has words of both languages, and each segmenter finds its own.
  const isMostlyTagalog = getSourceLanguage(suggestDirection(text)) === 'tl';
  const tagalogSegments = await dictionary.segmentText(text, 'tl', userEntries);
  const japaneseSegments = containsJapanese(text)
    ? await dictionary.segmentText(text, 'ja', userEntries)
    : [];
  return [
    ...tagalogSegments
      .filter((segment) => /[A-Za-z]{2}/.test(segment.text) && (isMostlyTagalog || segment.match))
      .map((segment) => ({ ...segment, language: 'tl' as const })),
    ...japaneseSegments
      .filter((segment) => containsJapanese(segment.text))
      .map((segment) => ({ ...segment, language: 'ja' as const })),
  ]
    .sort((first, second) => first.start - second.start)
    .map(({ start, end, ...word }) => ({ ...word, boxes: getRangeBoxes(lines, start, end) }));
}

/** Turns the recogniser's fragments into paragraphs, and into dictionary words with their boxes. */
export async function createScannedPage(
  blocks: readonly RecognizedBlock[],
  dictionary: Dictionary,
  userEntries: readonly Entry[] = [],
): Promise<ScannedPage> {
  const texts: string[] = [];
  const words: ScannedWord[] = [];
  for (const lines of blocks.flatMap(listScannedParagraphs)) {
    const text = joinLineTexts(lines.map((line) => line.text));
    texts.push(text);
    words.push(...(await findWords(lines, text, dictionary, userEntries)));
  }
  return { text: texts.join('\n'), words };
}
