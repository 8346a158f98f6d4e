import { getTagalogKey } from './search/keys';
import { convertToHiragana } from '@/lib/japanese/kana';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A character with the marks that follow it, which fold together: ｶﾞ is one が. */
const MARKED_CHARACTER = /(?:[\ud800-\udbff][\udc00-\udfff]|[^])[\u0300-\u036f\u3099\u309aﾞﾟ]*/g;

/** Finds the first part of `text` that search considers equal to `query`, as offsets into `text`. */
export function findMatchRange(text: string, query: string): TextRange | null {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return null;

  let foldedText = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index } of text.matchAll(MARKED_CHARACTER)) {
    foldedText += foldText(character);
    while (sourceRanges.length < foldedText.length)
      sourceRanges.push({ start: index, end: index + character.length });
  }
  const matchIndex = foldedText.indexOf(foldedQuery);
  const first = sourceRanges[matchIndex];
  const last = sourceRanges[matchIndex + foldedQuery.length - 1];
  return first && last ? { start: first.start, end: last.end } : null;
}

function foldText(text: string): string {
  return convertToHiragana(getTagalogKey(text));
}
