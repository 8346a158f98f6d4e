// Japanese text under construction, with its reading and the source words that it translates.
import type { WordClass } from '@/lib/dictionary/entry';
import { conjugateWord, type ConjugationForm } from '@/lib/japanese/conjugation';
import type { JapaneseWord } from '@/lib/japanese/verb-stems';

import type { Lexeme } from '../analysis/lexemes';
import type { Span } from '../analysis/spans';
import type { Notation } from '../grammar/table';
import { WRITTEN_WORDS } from '../grammar/written-style';

export interface SpanGloss {
  span: Span;
  target: string | null;
  entryId: string | null;
}

export interface Phrase {
  text: string;
  reading: string;
  glosses: readonly SpanGloss[];
  isApproximate: boolean;
}

/** A phrase whose last word is in dictionary form and can still be conjugated. */
export interface Inflectable extends Phrase {
  wordClass: WordClass;
  /** Whether it precedes a noun with no の: 同じ, あらゆる. */
  isPrenominal?: boolean;
}

export const EMPTY_PHRASE: Phrase = { text: '', reading: '', glosses: [], isApproximate: false };

const UNINFLECTED_CLASSES: readonly WordClass[] = ['expression', 'adverb', 'prenominal'];

/** Returns text that is its own reading: a name, a number or a symbol. */
export function createLiteral(text: string): Phrase {
  return { ...EMPTY_PHRASE, text, reading: text };
}

export function parseNotation(notation: Notation): Phrase {
  const words = notation.split(' ').map((word) => word.split('='));
  return {
    ...EMPTY_PHRASE,
    text: words.map(([text]) => text).join(''),
    reading: words.map(([text, reading]) => reading ?? text).join(' '),
  };
}

/** Concatenates words, with a space in the reading and between Latin words. A string is a `Notation`. */
export function join(...parts: readonly (Phrase | Notation | undefined)[]): Phrase {
  const result = { text: '', reading: '', glosses: [] as SpanGloss[], isApproximate: false };
  for (const part of parts) {
    if (!part) continue;
    const phrase = typeof part === 'string' ? parseNotation(part) : part;
    const needsSpace = /^[A-Za-z0-9]/.test(phrase.text) && /[A-Za-z0-9]/.test(result.text.slice(-1));
    result.text += (needsSpace ? ' ' : '') + phrase.text;
    result.reading += (result.reading && phrase.reading ? ' ' : '') + phrase.reading;
    result.glosses.push(...phrase.glosses);
    result.isApproximate ||= phrase.isApproximate;
  }
  return result;
}

/** Appends an ending, which is part of the same word in the reading. */
export function attach(phrase: Phrase, ending: Notation): Phrase {
  const { text, reading } = parseNotation(ending);
  return { ...phrase, text: phrase.text + text, reading: phrase.reading + reading };
}

export function makeInflectable(phrase: Phrase | Notation, wordClass: WordClass): Inflectable {
  const word = join(phrase);
  if (wordClass === 'prenominal' && /[なの]$/.test(word.text)) {
    const stem = { ...word, text: word.text.slice(0, -1), reading: word.reading.slice(0, -1) };
    return { ...stem, wordClass: word.text.endsWith('な') ? 'na-adjective' : 'no-adjective' };
  }
  const isPrenominal = wordClass === 'prenominal' || word.text.endsWith('同じ');
  return { ...word, wordClass: UNINFLECTED_CLASSES.includes(wordClass) ? 'noun' : wordClass, isPrenominal };
}

export function inflect(word: Inflectable, form: ConjugationForm): Phrase {
  const { text, reading } = conjugateWord(
    { ja: word.text, reading: word.reading, wordClass: word.wordClass },
    form,
  );
  return { text, reading, glosses: word.glosses, isApproximate: word.isApproximate };
}

/** Returns a form of a verb that is itself an ichidan verb, such as its passive. */
export function deriveVerb(
  verb: Inflectable,
  form: 'passive' | 'potential' | 'causative' | 'progressive',
): Inflectable {
  return makeInflectable(inflect(verb, form), 'ichidan');
}

export function translateLexeme({ span, entry }: Lexeme, sense: JapaneseWord = entry.senses[0]): Inflectable {
  const gloss = { span, target: entry.isUnknown ? null : sense.ja, entryId: entry.id };
  const phrase = {
    text: sense.ja,
    reading: sense.reading,
    glosses: [gloss],
    isApproximate: Boolean(entry.isUnknown || entry.isGuessed),
  };
  return makeInflectable(phrase, sense.wordClass);
}

/** Translates words that a grammar table matched. */
export function translateSpan(span: Span, notation: Notation): Phrase {
  const phrase = parseNotation(notation);
  return { ...phrase, glosses: phrase.text ? [{ span, target: phrase.text, entryId: null }] : [] };
}

/** Removes the spaces that `join` leaves around punctuation. */
export function formatReading(reading: string): string {
  return reading
    .replace(/ +/g, ' ')
    .replace(/ (?=[、。！？」）])/g, '')
    .replace(/([「（]) /g, '$1')
    .trim();
}

/** Translates a word in the style of its sentence. */
export function translateInStyle(lexeme: Lexeme, sense: JapaneseWord, isFormal: boolean): Inflectable {
  return translateLexeme(lexeme, (isFormal && WRITTEN_WORDS.get(sense.ja)) || sense);
}
