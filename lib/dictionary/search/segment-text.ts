import { containsJapanese, containsKanji, isKana } from '@/lib/japanese/kana';
import type { Language } from '@/lib/language';
import { sortByScore } from '@/lib/sort-by-score';

import type { SearchMatch, TextSegment } from '../types';
import { findJapaneseWords } from './japanese-words';
import { getSense, getSenseBand } from './matches';
import { sortByMatchType } from './search';
import type { SearchStore } from './store';
import { findTagalogWords } from './tagalog-words';

/** The smallest piece of text that a segment can begin or end with: a word, or a Japanese character. */
interface Unit {
  start: number;
  end: number;
}

interface Segmenter {
  /** Matches a stretch of text that no word extends beyond; its length bounds the work of one lookup. */
  clausePattern: RegExp;
  unitPattern: RegExp;
  maximumUnitCount: number;
  findWords(store: SearchStore, words: readonly string[]): Promise<SearchMatch[][]>;
  /** Returns the cost of reading `text` as `match`, around 1; Infinity rules the match out. */
  getCost(text: string, match: SearchMatch): number;
}

const UNKNOWN_UNIT_COST = 2;
/** Just over half a word, so that ので stays whole but きょうは splits. */
const PARTICLE_COST = 0.55;
const RESPELLED_WORD_COST = 1.1;
/** The rarer a kanji word, the less likely that kana stands for it. */
const KANA_COST_PER_BAND = 0.3;
const LATIN_CHARACTER = '[0-9A-Za-zÀ-ÖØ-öø-ſ\\u0300-\\u036f０-９Ａ-Ｚａ-ｚ]';
const LATIN_WORD = `${LATIN_CHARACTER}+(?:['’-]${LATIN_CHARACTER}+)*`;
const JAPANESE_UNIT = `${LATIN_CHARACTER}+|[ぁ-ゖァ-ヺーｦ-ﾝ\\u3400-\\u9fff々〆][ﾞﾟ\\u3099\\u309a]?|[\\ud840-\\ud87f][\\udc00-\\udfff]`;

const SEGMENTERS: Record<Language, Segmenter> = {
  tl: {
    clausePattern: new RegExp(`${LATIN_WORD}(?: ${LATIN_WORD}){0,60}`, 'g'),
    unitPattern: new RegExp(LATIN_WORD, 'g'),
    maximumUnitCount: 4,
    findWords: findTagalogWords,
    // Keys ignore spaces, but two words in running text are not one: "na man" is not naman.
    getCost: (text, { entry }) => (text.includes(' ') && !entry.tl.includes(' ') ? Infinity : 1),
  },
  ja: {
    clausePattern: new RegExp(`(?:${JAPANESE_UNIT}){1,80}`, 'g'),
    unitPattern: new RegExp(JAPANESE_UNIT, 'g'),
    maximumUnitCount: 12,
    findWords: findJapaneseWords,
    getCost: getJapaneseCost,
  },
};

/** Splits `text` into the fewest dictionary words. What no word covers has a null match. */
export async function segmentText(
  stores: readonly SearchStore[],
  text: string,
  language: Language,
): Promise<TextSegment[]> {
  const segmenter = SEGMENTERS[language];
  const segments: TextSegment[] = [];
  for (const clause of text.matchAll(segmenter.clausePattern)) {
    const units = Array.from(clause[0].matchAll(segmenter.unitPattern), (unit): Unit => {
      const start = clause.index + unit.index;
      return { start, end: start + unit[0].length };
    });
    segments.push(...(await segmentClause(stores, segmenter, text, units)));
  }
  return joinUnknownSegments(segments);
}

async function segmentClause(
  stores: readonly SearchStore[],
  segmenter: Segmenter,
  text: string,
  units: readonly Unit[],
): Promise<TextSegment[]> {
  const spans = units.flatMap(({ start }, firstIndex) =>
    units.slice(firstIndex, firstIndex + segmenter.maximumUnitCount).map(({ end }, offset) => ({
      firstIndex,
      unitCount: offset + 1,
      start,
      end,
      text: text.slice(start, end),
    })),
  );
  const matchesByStore = await Promise.all(
    stores.map((store) =>
      segmenter.findWords(
        store,
        spans.map((span) => span.text),
      ),
    ),
  );

  // paths[n] is the cheapest way to cover the first n units.
  const paths = [{ cost: 0, segments: [] as TextSegment[] }];
  spans.forEach(({ firstIndex, unitCount, ...span }, spanIndex) => {
    const getCost = (match: SearchMatch): number => segmenter.getCost(span.text, match);
    const matches = sortByMatchType(matchesByStore.flatMap((storeMatches) => storeMatches[spanIndex] ?? []));
    const match = sortByScore(matches, getCost).find((candidate) => getCost(candidate) < Infinity) ?? null;
    const previous = paths[firstIndex];
    if (!previous || (!match && unitCount > 1)) return;
    const cost = previous.cost + (match ? getCost(match) : UNKNOWN_UNIT_COST);
    if (cost <= (paths[firstIndex + unitCount]?.cost ?? Infinity)) {
      paths[firstIndex + unitCount] = { cost, segments: [...previous.segments, { ...span, match }] };
    }
  });
  return paths[units.length]?.segments ?? [];
}

function getJapaneseCost(text: string, match: SearchMatch): number {
  const { ja, variants } = getSense(match);
  const written = text.normalize('NFKC');
  if ([ja, ...variants].includes(written)) return /^[ぁ-ん]$/.test(written) ? PARTICLE_COST : 1;
  // Latin letters in Japanese text are not romaji, and a lone kana is not a word that has a kanji.
  if (!containsJapanese(written) || (isKana(written) && written.length === 1)) return Infinity;
  const isKanaForKanji = isKana(written) && containsKanji(ja);
  const isKanaStem = isKana(written) && match.derivation?.steps.includes('stem');
  const isOtherScript = /^[ァ-ヺ]/.test(written) !== /^[ァ-ヺ]/.test(ja);
  if (isKanaStem || (isOtherScript && written.length < 3)) return Infinity;
  const rarityCost = isKanaForKanji ? getSenseBand(match) * KANA_COST_PER_BAND : 0;
  return RESPELLED_WORD_COST + rarityCost;
}

/** Joins unknown characters that touch, so that an unlisted name is one segment. */
function joinUnknownSegments(segments: readonly TextSegment[]): TextSegment[] {
  const joined: TextSegment[] = [];
  for (const segment of segments) {
    const previous = joined[joined.length - 1];
    if (previous && !previous.match && !segment.match && previous.end === segment.start) {
      joined[joined.length - 1] = { ...previous, text: previous.text + segment.text, end: segment.end };
    } else {
      joined.push(segment);
    }
  }
  return joined;
}
