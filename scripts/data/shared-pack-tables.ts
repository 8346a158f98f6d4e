import type { Example } from '@/lib/dictionary/entry';
import { getDirectionFrom, getTargetLanguage, type Language } from '@/lib/language';
import type { SqlDatabase, SqlValue } from '@/lib/services/database';
import { createMemoryKey, isQuestion } from '@/lib/translation/memory';
import { PACK_FORMAT_VERSION, SHARED_PACK_SCHEMA } from '@/lib/translation/pack-format';
import { compilePattern, type Pattern } from '@/lib/translation/patterns';
import { segmentText } from '@/lib/translation/segmentation';

import { insertRows } from './insert-rows';
import type { Formula } from './read-formulas';

interface SentencePair {
  source: string;
  target: string;
  reading: string;
  /** False for an alternative Japanese wording, which `reading` does not spell. */
  isReadingExact: boolean;
}

/** The memory is searched a sentence at a time, so an example of several sentences is split or left out. */
function splitExample(example: Example, language: Language): Example[] {
  const splitSentences = (text: string): string[] => segmentText(text).map((segment) => segment.body);
  const [tl, ja, readings] = [
    splitSentences(example.tl),
    splitSentences(example.ja),
    splitSentences(example.reading),
  ];
  if (splitSentences(example[language]).length === 1) return [example];
  if (tl.length !== ja.length || ja.length !== readings.length) return [];
  return tl.map((sentence, index) => ({ tl: sentence, ja: ja[index] ?? '', reading: readings[index] ?? '' }));
}

function listSentencePairs(
  language: Language,
  formulas: readonly Formula[],
  examples: readonly Example[],
): SentencePair[] {
  const direction = getDirectionFrom(language);
  const targetLanguage = getTargetLanguage(direction);
  const formulaPairs = formulas
    .filter((formula) => formula.directions.includes(direction))
    .flatMap((formula) =>
      formula[language].map((source, index) => ({
        source,
        target: formula[targetLanguage][0],
        reading: formula.reading,
        isReadingExact: language === 'tl' || index === 0,
      })),
    );
  const examplePairs = examples
    .flatMap((example) => splitExample(example, language))
    // A lone Tagalog word (Para, Bayad) has its phrasebook meaning only in the phrasebook's setting.
    .filter((example) => language === 'ja' || createMemoryKey(example.tl, language).includes(' '))
    .map((example) => ({
      source: example[language],
      target: example[targetLanguage],
      reading: example.reading,
      isReadingExact: true,
    }));
  return [...formulaPairs, ...examplePairs];
}

/** Returns one row for each key and sentence type; the earliest pair wins. */
function createMemoryRows(pairs: readonly SentencePair[], language: Language): SqlValue[][] {
  const rows = new Map<string, SqlValue[]>();
  for (const { source, target, reading, isReadingExact } of pairs) {
    const primaryKey = [createMemoryKey(source, language), Number(isQuestion(source))];
    if (!rows.has(primaryKey.join()))
      rows.set(primaryKey.join(), [...primaryKey, target, isReadingExact ? reading : null]);
  }
  return [...rows.values()];
}

function getLiteralLength(pattern: Pattern): number {
  return pattern.literals.join('').length;
}

/** Writes the format version, the translation memory and the slotted patterns. */
export async function writeSharedPackTables(
  database: SqlDatabase,
  language: Language,
  formulas: readonly Formula[],
  examples: readonly Example[],
): Promise<void> {
  const pairs = listSentencePairs(language, formulas, examples);
  const wholeSentences = pairs.filter((pair) => !pair.source.includes('{'));
  const patterns = pairs
    .filter((pair) => pair.source.includes('{'))
    .map(({ source, target, reading }) => compilePattern(source, language, target, reading))
    .sort((first, second) => getLiteralLength(second) - getLiteralLength(first));
  await database.executeScript(SHARED_PACK_SCHEMA);
  await insertRows(database, 'pack', [[language, PACK_FORMAT_VERSION]]);
  await insertRows(database, 'memory', createMemoryRows(wholeSentences, language));
  await insertRows(
    database,
    'patterns',
    patterns.map((pattern) => [JSON.stringify(pattern)]),
  );
}
