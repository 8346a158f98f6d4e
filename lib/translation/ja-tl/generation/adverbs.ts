import { hasFlag, type Lexeme } from '../lexicon';
import { getMood, isProportional, type Clause } from '../transfer/clause-model';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasNegation,
  hasParticle,
  isOrderMood,
  type Phrase,
} from '../tree';
import { findDegree } from './degree';
import { applyMarker, markNounPhrase } from './marking';
import { generateNounPhrase } from './noun-phrase';
import { fillTemplate } from './text';

/** The adverbs of a clause, by their position in it. */
export interface Adverbs {
  /** Open the sentence: "gayunpaman,". */
  connectives: string[];
  /** Open the clause: siguro. */
  openers: string[];
  /** Question words, which come first and take the clitics. */
  questions: string[];
  /** Precede the predicate with a linker: palagi, bigla. */
  linked: string[];
  /** Precede the negation too: いつも守らない is "palaging hindi", not "hindi palaging". */
  frequencies: string[];
  clitics: string[];
  /** Follow the verb directly: the "malaki" of "naging malaki". */
  results: string[];
  trailing: string[];
}

function selectAdverbLexeme(phrase: Phrase, clause: Clause): Lexeme {
  const isNegative = hasNegation(clause.predicate);
  const lexemes = getHeadWord(phrase).lexemes.filter(
    (lexeme) => lexeme.kind !== 'degree' && (isNegative || !hasFlag(lexeme, 'negative')),
  );
  const isOrder = isOrderMood(getMood(clause));
  // よく is "often", but "well" with an order, a potential or a verb of knowing.
  const isManner =
    isOrder ||
    getHeadWord(clause.phrase).lemma.startsWith('似') ||
    hasFeature(clause.predicate, 'potential') ||
    clause.lexemes[0].verb?.affixClass === 'none' ||
    hasFlag(clause.lexemes[0], 'stative');
  const manner = isManner && lexemes.length > 1 && hasFlag(lexemes[0], 'habitual') ? lexemes[1] : undefined;
  if (manner) return manner;
  const degree = getHeadLexeme(phrase);
  return (
    lexemes.find((lexeme) => hasFlag(lexeme, 'negative')) ??
    lexemes.find((lexeme) => hasFlag(lexeme, 'imperative') === (isOrder && !isNegative)) ??
    lexemes[0] ?? { ...degree, tl: fillTemplate(degree.tl.replace(/^(na|pina)(pa)?ka\{\}/, 'talaga'), '') }
  );
}

/** Returns the position that the flags of an adverb select. */
function getListedPosition(lexeme: Lexeme): keyof Adverbs {
  if (hasFlag(lexeme, 'question')) return 'questions';
  if (hasFlag(lexeme, 'clitic')) return 'clitics';
  if (hasFlag(lexeme, 'front')) return hasFlag(lexeme, 'habitual') ? 'frequencies' : 'linked';
  return hasFlag(lexeme, 'initial') ? 'openers' : 'trailing';
}

function translateAdverb(phrase: Phrase, clause: Clause): [position: keyof Adverbs, text: string] {
  const [verb] = clause.lexemes;
  const lexeme = selectAdverbLexeme(phrase, clause);
  const words: Phrase['words'] =
    phrase.words.length === 1 ? [{ ...phrase.words[0], lexemes: [lexeme] }] : phrase.words;
  const nounPhrase = generateNounPhrase({ ...phrase, words }, clause.context, { possessor: null });
  const text = markNounPhrase(nounPhrase, null).replace(/\{\}~? ?/, '');
  if (phrase.category === 'interjection') return ['connectives', `${text},`];
  if (phrase.category === 'conjunction')
    return ['connectives', hasFlag(lexeme, 'initial') ? `${text},` : text];
  // きれいに is listed as a manner, but it is the result of なる.
  if (verb.tl === 'maging' && phrase.words[0].surface.endsWith('に') && text.startsWith('nang '))
    return ['results', text.slice('nang '.length)];
  if (lexeme.kind === 'adjective' || lexeme.kind === 'verb')
    return verb.roles?.['に'] === '{}' ? ['results', text] : ['trailing', `nang ${text}`];
  if (phrase.marker && hasParticle(phrase, 'から', 'まで', 'より'))
    return ['trailing', applyMarker(phrase.marker, nounPhrase, clause.context)];
  return [getListedPosition(lexeme), text];
}

/** Translates the adverbs of `clause`, except the degree adverbs of a predicate that is not a verb. */
export function translateAdverbs(clause: Clause): Adverbs {
  const adverbs: Adverbs = {
    connectives: [],
    openers: [],
    questions: [],
    linked: [],
    frequencies: [],
    clitics: [],
    results: [],
    trailing: [],
  };
  for (const phrase of clause.adverbs) {
    if (!clause.lexemes[0].verb && findDegree(phrase)) continue;
    const [position, text] = translateAdverb(phrase, clause);
    adverbs[position].push(text);
  }
  // An adjective takes mas instead, as a comparative.
  if (isProportional(clause) && clause.lexemes[0].verb) adverbs.frequencies.push('lalo');
  return adverbs;
}
