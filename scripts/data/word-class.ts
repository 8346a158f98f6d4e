import type { Entry, WordClass } from '@/lib/dictionary/entry';
import { isJapaneseVerb } from '@/lib/japanese/conjugation';
import type { JapaneseWord } from '@/lib/japanese/verb-stems';

export type PredicateClassifier = (text: string, reading: string) => JapaneseWord | null;

const ICHIDAN_READING = /[いきしちにひみりぎじびえけせてねへめれげぜでべ]る$/;
const ATTRIBUTIVE_ENDINGS: Record<string, WordClass> = { な: 'na-adjective', の: 'no-adjective' };

/**
 * Returns a function that finds the class of a dictionary-form verb or an attributive adjective, or
 * null for any other text. The dictionary decides what the ending cannot: 帰る is godan, 変える ichidan.
 */
export function createPredicateClassifier(entries: readonly Entry[]): PredicateClassifier {
  const verbs = entries.flatMap((entry) => entry.senses).filter(isJapaneseVerb);
  const classesByVerb = new Map(verbs.map((verb) => [verb.ja, verb.wordClass]));

  function getVerbClass(text: string, reading: string): WordClass {
    if (/[てで]いる$/.test(text)) return 'ichidan';
    if (/(来る|[てで]くる)$/.test(text)) return 'kuru';
    if (text.endsWith('する')) return 'suru';
    if (!ICHIDAN_READING.test(reading)) return 'godan';
    const suffixes = [...text].map((_, index) => text.slice(index));
    return suffixes.map((suffix) => classesByVerb.get(suffix)).find(Boolean) ?? 'ichidan';
  }

  return (text, reading) => {
    const ending = text.slice(-1);
    if (!reading.endsWith(ending)) return null;
    const adjectiveClass = ATTRIBUTIVE_ENDINGS[ending];
    if (adjectiveClass)
      return { ja: text.slice(0, -1), reading: reading.slice(0, -1), wordClass: adjectiveClass };
    if (ending === 'い') return { ja: text, reading, wordClass: 'i-adjective' };
    if ('ただ'.includes(ending)) return { ja: text, reading, wordClass: 'past-verb' };
    return 'うくぐすつぬぶむる'.includes(ending)
      ? { ja: text, reading, wordClass: getVerbClass(text, reading) }
      : null;
  };
}
