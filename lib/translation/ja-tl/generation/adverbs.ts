import { hasFlag, type Lexeme } from '../lexicon';
import { getMood, type Clause } from '../transfer/clause-model';
import { getHeadLexeme, getHeadWord, type Phrase } from '../tree';
import { findDegree } from './degree';
import { applyMarker, markNounPhrase } from './marking';
import { generateNounPhrase } from './noun-phrase';
import { fillTemplate } from './text';

/** The adverbs of a clause, by their place in it. */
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
  const isNegative = clause.predicate.layers.some((layer) => layer.isNegative);
  const lexemes = getHeadWord(phrase).lexemes.filter(
    (lexeme) => lexeme.kind !== 'degree' && (isNegative || !hasFlag(lexeme, 'negative')),
  );
  const isOrder = getMood(clause) === 'request' || getMood(clause) === 'command';
  // よく is "often", but "well" with an order, a potential or a verb of knowing.
  const isManner =
    isOrder ||
    getHeadWord(clause.phrase).lemma.startsWith('似') ||
    clause.predicate.features.includes('potential') ||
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

function addAdverb(adverbs: Adverbs, phrase: Phrase, clause: Clause): void {
  const lexeme = selectAdverbLexeme(phrase, clause);
  const word = { ...getHeadWord(phrase), lexemes: [lexeme] as [Lexeme] };
  const words = phrase.words.length === 1 ? ([word] as Phrase['words']) : phrase.words;
  const nounPhrase = generateNounPhrase({ ...phrase, words }, clause.context, { possessor: null });
  const text = markNounPhrase(nounPhrase, null).replace(/\{\}~? ?/, '');
  if (phrase.category === 'conjunction' || phrase.category === 'interjection') {
    adverbs.connectives.push(
      phrase.category === 'interjection' || hasFlag(lexeme, 'initial') ? `${text},` : text,
    );
  } else if (
    clause.lexemes[0].tl === 'maging' &&
    phrase.words[0].surface.endsWith('に') &&
    text.startsWith('nang ')
  ) {
    adverbs.results.push(text.slice('nang '.length));
  } else if (lexeme.kind === 'adjective' || lexeme.kind === 'verb') {
    const isResult = clause.lexemes[0].roles?.['に'] === '{}';
    (isResult ? adverbs.results : adverbs.trailing).push(isResult ? text : `nang ${text}`);
  } else if (phrase.marker && /^(から|まで|より)$/.test(phrase.marker.particle)) {
    adverbs.trailing.push(applyMarker(phrase.marker, nounPhrase, clause.context));
  } else if (hasFlag(lexeme, 'question')) adverbs.questions.push(text);
  else if (hasFlag(lexeme, 'clitic')) adverbs.clitics.push(text);
  else if (hasFlag(lexeme, 'front'))
    (hasFlag(lexeme, 'habitual') ? adverbs.frequencies : adverbs.linked).push(text);
  else if (hasFlag(lexeme, 'initial')) adverbs.openers.push(text);
  else adverbs.trailing.push(text);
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
    addAdverb(adverbs, phrase, clause);
  }
  return adverbs;
}
