// Extra costs for the less likely readings of a spelling, which only its other readings reveal.
import type { Lexeme } from './lexemes';
import { hasLinker } from './spans';

const COMMON_BAND = 3;
const RARE_BAND_DISTANCE = 2;

interface HomographRule {
  cost: number;
  isUnlikely: (lexeme: Lexeme, alternative: Lexeme) => boolean;
}

const RULES: readonly HomographRule[] = [
  // A word that ends in -ng (tulong) is more likely itself than another word (tulo) with a linker.
  {
    cost: 0.7,
    isUnlikely: ({ span }, alternative) =>
      alternative.span.key === `${span.key}ng` &&
      alternative.entry.frequencyBand <= COMMON_BAND &&
      !alternative.steps.includes('root'),
  },
  // Of two nouns, the far rarer one is seldom meant: bata is "child", not "bathrobe".
  {
    cost: 1.3,
    isUnlikely: ({ span, entry }, alternative) =>
      alternative.span === span &&
      entry.pos === 'noun' &&
      alternative.entry.pos === 'noun' &&
      alternative.entry.frequencyBand + RARE_BAND_DISTANCE <= entry.frequencyBand,
  },
  // Without a linker, a word for a kind of person is the noun: dayuhan ako is "a foreigner", not "foreign".
  {
    cost: 0.8,
    isUnlikely: ({ span, entry }, alternative) =>
      alternative.span === span &&
      entry.pos === 'adjective' &&
      alternative.entry.semanticClass === 'person' &&
      alternative.entry.senses[0].ja === `${entry.senses[0].ja}人` &&
      !hasLinker(span),
  },
  // On a root in pa-, a repeated syllable is more often the causative prefix: pinapasok is "let in", not "is entering".
  {
    cost: 0.2,
    isUnlikely: ({ span, entry }, alternative) =>
      alternative.span === span && entry.pos === 'verb' && alternative.entry.tl === `pa${entry.tl}`,
  },
  // With no aspect, a ma- word is its adjective rather than an infinitive: malungkot ang kanta.
  {
    cost: 0.4,
    isUnlikely: ({ span, entry, steps }, alternative) =>
      alternative.span === span &&
      entry.affixClass === 'ma' &&
      steps.length === 0 &&
      alternative.entry.pos === 'adjective' &&
      alternative.entry.tl === entry.tl,
  },
  // On a root in na-, a repeated syllable is more often the prefix of an accident: nanakawan is "was robbed".
  {
    cost: 0.5,
    isUnlikely: ({ span, steps }, alternative) =>
      alternative.span === span &&
      steps.includes('future') &&
      alternative.entry.affixClass === 'ma-an' &&
      alternative.steps.includes('completed'),
  },
  // naka- is more often a state than an ability: nakabukas is "is open", not "managed to open".
  {
    cost: 0.45,
    isUnlikely: ({ span, steps }, alternative) =>
      alternative.span === span &&
      steps.includes('ability') &&
      alternative.entry.tl === span.key &&
      alternative.entry.pos === 'adjective',
  },
  // Inside a sentence, a capital selects the name: sa Hapon is "in Japan", not "in the afternoon".
  {
    cost: 1.3,
    isUnlikely: ({ span, entry }, alternative) =>
      alternative.span === span &&
      entry.pos === 'noun' &&
      entry.semanticClass === 'time' &&
      alternative.entry.pos === 'name' &&
      span.firstTokenIndex > 0 &&
      /^[A-Z]/.test(span.text),
  },
];

/** Adds the cost of each rule that applies to one of `lexemes`, which all start at one token. */
export function penalizeHomographs(lexemes: readonly Lexeme[]): Lexeme[] {
  return lexemes.map((lexeme) => {
    const rules = RULES.filter(({ isUnlikely }) =>
      lexemes.some((alternative) => isUnlikely(lexeme, alternative)),
    );
    return { ...lexeme, cost: rules.reduce((sum, { cost }) => sum + cost, lexeme.cost) };
  });
}
