import { FUNCTION_WORDS, STRUCTURAL_WORDS } from '../grammar/function-words';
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
import { findRequestKey, listBareRequests } from './bare-requests';
import { penalizeHomographs } from './homographs';
import { getLexemeCost } from './lexeme-costs';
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

function createLexeme(span: Span, { entry, steps }: Omit<LexiconForm, 'key'>): Lexeme {
  const cost = getLexemeCost({ span, entry, steps });
  return { span, entry, steps: span.isRepeated ? [...steps, 'intensive'] : steps, cost };
}

function createFormFinder(forms: readonly LexiconForm[]): FormFinder {
  const formsByKey = new Map<string, LexiconForm[]>();
  for (const form of forms) formsByKey.set(form.key, [...(formsByKey.get(form.key) ?? []), form]);
  return (key) => {
    const pseudoVerb = PSEUDO_VERBS.get(key);
    const keyForms = STRUCTURAL_WORDS.has(key) ? [] : (formsByKey.get(key) ?? []);
    return pseudoVerb
      ? [
          { key, entry: pseudoVerb, steps: [] },
          ...keyForms.filter(
            ({ entry, steps }) => !entry.voice || (entry.voice === 'actor' && steps.includes('root')),
          ),
        ]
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
  const keys = new Set([
    ...[...spans, ...listSplitSpans(tokens, spans)].flat().map((span) => span.key),
    ...spans.flat().flatMap((span) => findRequestKey(span, tokens) ?? []),
  ]);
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
      tokenSpans.flatMap((span) =>
        [...findForms(span.key), ...listBareRequests(span, tokens, findForms)].map((form) =>
          createLexeme(span, form),
        ),
      ),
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
