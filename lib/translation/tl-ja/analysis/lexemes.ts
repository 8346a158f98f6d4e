import { MONTHS, WEEKDAYS } from '../grammar/calendar';
import {
  FUNCTION_WORDS,
  RARE_READINGS,
  RARELY_LINKED_WORDS,
  STRUCTURAL_WORDS,
} from '../grammar/function-words';
import { MODALS } from '../grammar/modals';
import { DETERMINERS, GRAMMATICAL_NOUNS } from '../grammar/nouns';
import { NUMBER_WORDS } from '../grammar/numerals';
import { PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { createUnknownEntry, deriveForms, listDerivationKeys, type FormFinder } from '../lexicon/derivation';
import type {
  Collocation,
  FormStep,
  Lexicon,
  LexiconEntry,
  LexiconForm,
  LexiconStore,
} from '../lexicon/store';
import { penalizeHomographs } from './homographs';
import { listSpans, listSplitSpans, type Span } from './spans';
import type { Token } from './tokens';

/** A span read as one form of one entry. */
export interface Lexeme {
  span: Span;
  entry: LexiconEntry;
  steps: readonly FormStep[];
  cost: number;
}

/** Everything that the later stages know about a sentence's words. The lists are indexed by first token. */
export interface Lattice {
  tokens: readonly Token[];
  spans: readonly Span[][];
  lexemes: readonly Lexeme[][];
  /** Compounds that a pronoun splits, as in "kapatid kong babae". The pronoun is their second token. */
  splitLexemes: readonly Lexeme[][];
  collocations: readonly Collocation[];
  /** The dictionary entry of each headword, including those that the grammar tables translate. */
  entryIds: ReadonlyMap<string, string | null>;
}

const COSTS = {
  word: 0.9,
  perFrequencyBand: 0.12,
  /** For a dictionary entry that duplicates a grammar table, which knows more about the word. */
  functionWord: 2,
  /** For a content word spelled like a function word: bunga, gamit. */
  functionWordHomograph: 0.3,
  lowerCaseName: 1.5,
  /** For a noun translated as "…こと", which the gerund of the verb translates with its arguments. */
  nominalizedVerb: 1.5,
  /** For a linker on a word that ends in n. The dictionary's bands follow spellings, so they miss that "taong" is rarely taon. */
  nasalStem: 0.15,
  /** For a set phrase whose last word has a linker, which ties that word to the next: bilang isang guro. */
  linkedSetPhrase: 0.8,
  uninflectedLoanVerb: 0.7,
  rareReading: 1.3,
  /** Decides between hapon "afternoon" and Hapon "Japan". */
  capitalisedWord: 0.4,
  unknownWord: 4,
};
const STEP_COSTS: Partial<Record<FormStep, number>> = {
  root: 2,
  variant: 0.3,
  affixed: 1,
  ability: 0.4,
  gerund: 1.1,
  recentlyCompleted: 0.5,
};

function getFunctionWordCost(key: string, { pos }: LexiconEntry): number {
  const isTableAdverb = pos === 'adverb' && GRAMMATICAL_NOUNS.has(key.replace(/^(sa|noong) /, ''));
  if (isTableAdverb) return COSTS.functionWord;
  if (!FUNCTION_WORDS.has(key)) return 0;
  const isTableNoun =
    [GRAMMATICAL_NOUNS, MONTHS, WEEKDAYS, NUMBER_WORDS].some((table) => table.has(key)) && key !== 'linggo';
  const isHomograph =
    pos === 'verb'
      ? !MODALS.has(key)
      : pos === 'adjective'
        ? !DETERMINERS.has(key) && !MODALS.get(key)?.predicate && !MODALS.get(key)?.isEvidential
        : pos === 'noun' && !isTableNoun;
  return isHomograph ? COSTS.functionWordHomograph : COSTS.functionWord;
}

/** Whether a linker follows a verb phrase, and so ties its noun to the next word: uminom ng gamot na ito. */
function isIdiomSplit(span: Span, { pos, tl }: LexiconEntry): boolean {
  return pos === 'verb' && / (ng|sa|ang) /.test(tl) && (span.end % 2 === 1 || span.enclitics.includes('na'));
}

function createLexeme(span: Span, { entry, steps }: Omit<LexiconForm, 'key'>): Lexeme {
  const penalties = [
    entry.frequencyBand * COSTS.perFrequencyBand,
    getFunctionWordCost(span.key, entry),
    span.key.endsWith('n') && span.end % 2 === 1 ? COSTS.nasalStem : 0,
    span.end % 2 === 1 && RARELY_LINKED_WORDS.has(span.key.replace(/^mga /, '')) ? COSTS.rareReading : 0,
    span.end % 2 === 1 && entry.pos === 'adverb' && span.key.includes(' ') ? COSTS.linkedSetPhrase : 0,
    isIdiomSplit(span, entry) ? COSTS.linkedSetPhrase * 2 : 0,
    entry.isEnglish && entry.affixClass === 'none' ? COSTS.uninflectedLoanVerb : 0,
    entry.pos === 'name' && span.text === span.key
      ? COSTS.lowerCaseName * (entry.semanticClass === 'person' ? 2 : 1)
      : 0,
    entry.senses[0].ja.endsWith('こと') && entry.root !== null ? COSTS.nominalizedVerb : 0,
    span.isRepeated && entry.pos === 'noun' ? COSTS.unknownWord : 0,
    span.isRepeated && steps.includes('root') ? -(STEP_COSTS.root ?? 0) : 0,
    [entry.tl, span.end % 2 === 1 ? `${span.key}ng` : span.key].some((word) =>
      RARE_READINGS.has(`${word} ${entry.pos}`),
    )
      ? COSTS.rareReading
      : 0,
    entry.pos !== 'name' &&
    span.firstTokenIndex > 0 &&
    /^[A-Z]/.test(span.text) &&
    entry.semanticClass !== 'language'
      ? COSTS.capitalisedWord
      : 0,
    entry.isUnknown ? COSTS.unknownWord : 0,
    ...steps.map((step) => STEP_COSTS[step] ?? 0),
  ];
  return {
    span,
    entry,
    steps: span.isRepeated ? [...steps, 'intensive'] : steps,
    cost: penalties.reduce((sum, penalty) => sum + penalty, COSTS.word + span.cost),
  };
}

function createFormFinder(forms: readonly LexiconForm[]): FormFinder {
  const formsByKey = new Map<string, LexiconForm[]>();
  for (const form of forms) formsByKey.set(form.key, [...(formsByKey.get(form.key) ?? []), form]);
  return (key) => {
    const pseudoVerb = PSEUDO_VERBS.get(key);
    const keyForms = STRUCTURAL_WORDS.has(key) ? [] : (formsByKey.get(key) ?? []);
    return pseudoVerb
      ? [{ key, entry: pseudoVerb, steps: [] }, ...keyForms.filter((form) => !form.entry.voice)]
      : keyForms;
  };
}

/** Lists the lexemes of a word that the lexicon lacks: its derivations, or else the word itself. */
function guessLexemes(spans: readonly Span[], findForms: FormFinder): Lexeme[] {
  const derived = spans
    .flatMap((span) => deriveForms(span.key, findForms).map((form) => createLexeme(span, form)))
    // A capitalised word that resembles a known one is a name rather than a slip.
    .filter(
      ({ span, entry, steps }) => !(entry.isGuessed && steps.includes('variant') && /^[A-Z]/.test(span.text)),
    );
  const known = derived.filter((lexeme) => !lexeme.entry.isUnknown);
  if (derived.length > 0) return known.length > 0 ? known : derived;
  // The -ng of an English word (printing) is no linker, so a stem costs more than the whole word.
  return spans.map((span) => {
    const lexeme = createLexeme(span, { entry: createUnknownEntry(span.text), steps: [] });
    return { ...lexeme, cost: lexeme.cost + (span.end % 2) };
  });
}

/** Returns the spans of the token's own word when neither the lexicon nor the grammar has it. */
function listUnknownSpans(token: Token | undefined, spans: readonly Span[], findForms: FormFinder): Span[] {
  const wordSpans = spans.filter(
    (span) => span.firstTokenIndex === span.lastTokenIndex && !span.key.includes(' '),
  );
  const isKnown = wordSpans.some((span) => FUNCTION_WORDS.has(span.key) || findForms(span.key).length > 0);
  return token?.type === 'word' && !isKnown ? wordSpans : [];
}

/** Loads what the lexicon has for `tokens`, with one call to `store` and a second if some word is not found. */
export async function loadVocabulary(
  tokens: readonly Token[],
  spans: readonly Span[][],
  store: LexiconStore,
): Promise<Lexicon> {
  const keys = new Set([...spans, ...listSplitSpans(tokens, spans)].flat().map((span) => span.key));
  const { forms, collocations } = await store([...keys]);
  const findForms = createFormFinder(forms);
  const derivationKeys = spans
    .flatMap((tokenSpans, index) => listUnknownSpans(tokens[index], tokenSpans, findForms))
    .flatMap((span) => listDerivationKeys(span.key))
    .filter((key) => !keys.has(key));
  if (derivationKeys.length === 0) return { forms, collocations };
  const derivations = await store([...new Set(derivationKeys)]);
  return {
    forms: [...forms, ...derivations.forms],
    collocations: [...collocations, ...derivations.collocations],
  };
}

export function buildLattice(
  tokens: readonly Token[],
  { forms, collocations }: Lexicon,
  spans = listSpans(tokens),
): Lattice {
  const findForms = createFormFinder(forms);
  const lexemes = spans.map((tokenSpans, index) => [
    ...penalizeHomographs(
      tokenSpans.flatMap((span) => findForms(span.key).map((form) => createLexeme(span, form))),
    ),
    ...guessLexemes(listUnknownSpans(tokens[index], tokenSpans, findForms), findForms),
  ]);
  const splitLexemes = listSplitSpans(tokens, spans).map((tokenSpans) =>
    tokenSpans.flatMap((span) => findForms(span.key).map((form) => createLexeme(span, form))),
  );
  const headwords = forms.filter(({ steps }) => steps.every((step) => step === 'variant')).reverse();
  return {
    tokens,
    spans,
    lexemes,
    splitLexemes,
    collocations,
    entryIds: new Map(headwords.map(({ key, entry }) => [key, entry.id])),
  };
}
