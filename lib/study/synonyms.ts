import type { Entry } from '@/lib/dictionary/entry';
import { getJapaneseKey, getTagalogKey } from '@/lib/dictionary/search/keys';
import type { Dictionary } from '@/lib/dictionary/types';

const SPELLING_MATCH_LIMIT = 5;

/** An entry with the others that give a right answer to the same prompt. */
export interface StudyWord {
  entry: Entry;
  /** The entries that translate the first sense of `entry`: tahanan for bahay. */
  synonyms: Entry[];
  /** The entries with the same Tagalog spelling: bukás for búkas. */
  homographs: Entry[];
}

async function findJapaneseEntries(
  dictionary: Dictionary,
  { source, senses: [sense] }: Entry,
): Promise<Entry[]> {
  if (source === 'builtin') return dictionary.getEntriesByJapanese(sense.ja, sense.reading);
  // The reading of a user word may be missing or in romaji, so it is found by its spelling alone.
  const matches = await dictionary.searchEntries({
    query: sense.ja,
    direction: 'ja-tl',
    limit: SPELLING_MATCH_LIMIT,
  });
  return matches.flatMap((match) => [match.entry, ...match.synonyms]);
}

export async function loadStudyWord(
  dictionary: Dictionary,
  userEntries: readonly Entry[],
  entry: Entry,
): Promise<StudyWord> {
  const { ja } = entry.senses[0];
  const japaneseEntries = await findJapaneseEntries(dictionary, entry);
  const rootEntries = await dictionary.getEntriesByRoot(entry.tl);
  return {
    entry,
    synonyms: [...japaneseEntries, ...userEntries].filter((other) =>
      other.senses.some((sense) => sense.ja === ja || sense.variants.includes(ja)),
    ),
    homographs: [...rootEntries, ...userEntries].filter(
      (other) => getTagalogKey(other.tl) === getTagalogKey(entry.tl),
    ),
  };
}

/** Two entries that have one of these keys in common share a spelling, a root, a sense or a reading. */
function listMeaningKeys(entry: Entry): string[] {
  const tagalogTexts = [entry.tl, entry.root ?? '', ...entry.variants];
  const japaneseTexts = entry.senses.flatMap((sense) => [sense.ja, sense.reading, ...sense.variants]);
  return [
    ...tagalogTexts.filter(Boolean).map(getTagalogKey),
    ...japaneseTexts.filter(Boolean).map(getJapaneseKey),
  ];
}

/** Takes, in order, up to `count` of `candidates` that cannot be confused with each other or with `excludedEntries`. */
export function pickDistinctEntries(
  candidates: readonly Entry[],
  count: number,
  excludedEntries: readonly Entry[] = [],
): Entry[] {
  const usedKeys = new Set(excludedEntries.flatMap(listMeaningKeys));
  const pickedEntries: Entry[] = [];
  for (const candidate of candidates) {
    if (pickedEntries.length === count) break;
    const keys = listMeaningKeys(candidate);
    if (keys.some((key) => usedKeys.has(key))) continue;
    keys.forEach((key) => usedKeys.add(key));
    pickedEntries.push(candidate);
  }
  return pickedEntries;
}

/** Like `pickDistinctEntries`, but takes synonyms too when there are not `count` distinct candidates. */
export function pickVariedEntries(candidates: readonly Entry[], count: number): Entry[] {
  return [...new Set([...pickDistinctEntries(candidates, count), ...candidates])].slice(0, count);
}

/** The root of a synonym says little about `entry`: pagamutan means ospital, but gamot does not. */
export function listRelatedEntries({ entry, synonyms, homographs }: StudyWord): Entry[] {
  return [entry, ...[...synonyms, ...homographs].map((other) => ({ ...other, root: null }))];
}
