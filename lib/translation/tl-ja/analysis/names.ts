import { FEMALE_NAMES, FEMALE_TITLES } from '../grammar/female-names';
import { STRUCTURAL_WORDS } from '../grammar/function-words';
import { TITLES } from '../grammar/nouns';
import { NUMBER_WORDS } from '../grammar/numerals';
import { MARKERS } from '../grammar/pronouns';
import { createWordSet, type Notation } from '../grammar/table';
import { chain, skip, succeed, type Chart, type Parse } from './chart';
import type { Lexeme } from './lexemes';
import { createSpanParse, getSpans, getToken, matchTable, matchWords } from './matchers';
import { hasLinker, type Span } from './spans';
import type { Head, Match } from './tree';

const NAME = /^[A-ZÀ-Þ]\S*(?: (?:(?:de|del|dela|la|delos|los|of|the|van|von|for|&) )*[A-ZÀ-Þ0-9]\S*)*$/;
const ABBREVIATED_TITLES = createWordSet('mr mrs ms dr dra gng bb');
const PLACE_NAME_HEADS = createWordSet('ilog bundok lawa dagat karagatan isla pulo bulkan look timog hilaga');
/** A shorter stem before -ng is usually part of a foreign name: Hong Kong. */
const MIN_DESCRIPTIVE_LENGTH = 4;
const COSTS = {
  /** Higher than a dictionary word, since headings capitalise ordinary words. */
  firstWord: 2.4,
  laterWord: 0.9,
  knownWord: 2,
  sentenceInitial: 1.5,
  lowerCase: 3,
  /** For a Tagalog word that describes the rest of the name, and so is translated: Bagyong Rosa, Ilog Pasig. */
  descriptiveWord: 2.6,
};

function listCapitalisedSpans(chart: Chart, position: number): Span[] {
  return getSpans(chart, position).filter((span) => {
    const keys = span.key.split(' ');
    const isWhole = keys.length === span.lastTokenIndex - span.firstTokenIndex + 1;
    if (keys.length > 1 && ABBREVIATED_TITLES.has(keys[0] ?? '')) return false;
    // After a personal marker, a capital makes even a function word a name: si May, kay Nina.
    const isMarked =
      keys.length === 1 && MARKERS.get(getToken(chart, position - 2)?.key ?? '')?.isPersonal === true;
    return isWhole && NAME.test(span.text) && (isMarked || !keys.some((key) => STRUCTURAL_WORDS.has(key)));
  });
}

/** Returns the lexemes that spell each word of `span`. */
function listWordLexemes(chart: Chart, span: Span): Lexeme[][] {
  return span.key
    .split(' ')
    .map((key, index) =>
      (chart.lexemes[span.firstTokenIndex + index] ?? []).filter(
        (lexeme) =>
          lexeme.span.key === key &&
          !lexeme.entry.isUnknown &&
          !lexeme.steps.includes('affixed') &&
          !lexeme.steps.includes('variant'),
      ),
    );
}

function isPersonalNameLexeme({ entry }: Lexeme): boolean {
  return entry.pos === 'name' && entry.semanticClass === 'person';
}

/** A name has a Japanese spelling only when the lexicon has one for each of its words. */
function createName(chart: Chart, span: Span, isPersonal: boolean, title?: Match<Notation>): Head {
  const lexemes = listWordLexemes(chart, span).map(
    (wordLexemes) =>
      wordLexemes.find(isPersonalNameLexeme) ??
      (span.key.includes(' ') ? wordLexemes.find(({ entry }) => entry.pos === 'name') : undefined),
  );
  const parts = lexemes.every((lexeme) => lexeme !== undefined) ? lexemes : undefined;
  const text = span.text.replace(/-san$/, '');
  const hasHonorific = text !== span.text;
  return {
    type: 'name',
    text,
    parts,
    isPersonal: isPersonal || hasHonorific || (parts?.[0] !== undefined && isPersonalNameLexeme(parts[0])),
    title: hasHonorific ? 'さん' : title?.rule,
    isFemale: FEMALE_TITLES.has(title?.span.key ?? '') || FEMALE_NAMES.has(span.key.split(/[ -]/)[0] ?? ''),
  };
}

/** Parses a title and a name: Dr. Santos. */
function parseTitledName(chart: Chart, position: number): Parse<Head>[] {
  return chain(matchTable(chart, position, TITLES), (next, title) =>
    listCapitalisedSpans(chart, next).map((span) =>
      createSpanParse(createName(chart, span, true, title), span, 0.3),
    ),
  );
}

/** Whether the lone word of a pattern's slot is a verb or an adjective that only its position capitalises: Mali ang pangalan ko. */
function isInitialPredicate(chart: Chart, span: Span): boolean {
  if (span.firstTokenIndex > 0 || chart.tokens.length > 1) return false;
  const lexemes = listWordLexemes(chart, span).flat();
  return (
    !lexemes.some(isPersonalNameLexeme) &&
    lexemes.some(
      ({ entry, steps }) =>
        ['verb', 'adjective'].includes(entry.pos ?? '') && !entry.isEnglish && !steps.includes('root'),
    )
  );
}

/** Parses what follows si, ni or kay. It is a name even when it spells a word (Rosa) or has no capital. */
export function parsePersonalName(chart: Chart, position: number): Parse<Head>[] {
  if (getSpans(chart, position).some((span) => isInitialPredicate(chart, span))) return [];
  const createParse = (span: Span, cost: number): Parse<Head> =>
    createSpanParse(createName(chart, span, true), span, cost);
  const names = listCapitalisedSpans(chart, position).map((span) => createParse(span, 0.9));
  const lowerCaseNames = getSpans(chart, position)
    .filter(
      (span) =>
        getToken(chart, position)?.type === 'word' &&
        !span.key.includes(' ') &&
        !STRUCTURAL_WORDS.has(span.key) &&
        !NUMBER_WORDS.has(span.key),
    )
    .map((span) => createParse(span, COSTS.lowerCase));
  return [
    ...parseTitledName(chart, position),
    ...skip([...names, ...lowerCaseNames], (next) => [
      ...succeed(null, next),
      ...matchWords(chart, next, 'san'),
    ]),
  ];
}

function hasDescriptiveWord(chart: Chart, { firstTokenIndex, lastTokenIndex }: Span): boolean {
  return chart.lexemes
    .slice(firstTokenIndex, lastTokenIndex)
    .flat()
    .some(({ entry, span, steps }) => {
      if (entry.isEnglish || entry.pos === 'name' || steps.includes('variant') || steps.includes('root'))
        return false;
      const isLinked = hasLinker(span) && span.key.length >= MIN_DESCRIPTIVE_LENGTH;
      return isLinked || (span.firstTokenIndex === firstTokenIndex && PLACE_NAME_HEADS.has(span.key));
    });
}

function getNameCost(chart: Chart, span: Span): number {
  const wordLexemes = listWordLexemes(chart, span);
  const isInLexicon = chart.lexemes[span.firstTokenIndex]?.some(
    (lexeme) => lexeme.span === span && lexeme.entry.pos === 'name',
  );
  if (wordLexemes.length > 1 && isInLexicon) return Infinity;
  if (wordLexemes.length > 1 && wordLexemes[0]?.some(isPersonalNameLexeme))
    return COSTS.laterWord * wordLexemes.length;
  const knownWordCount = wordLexemes.filter((lexemes) => lexemes.length > 0).length;
  // A heading capitalises its gerunds too: Pagkumpirma.
  const isGerundForm = chart.lexemes[span.firstTokenIndex]?.some(
    ({ entry, span: word }) => word.key.startsWith('pag') && !entry.isUnknown,
  );
  if (isGerundForm) return Infinity;
  const initialCost = span.firstTokenIndex === 0 ? COSTS.sentenceInitial : 0;
  return (
    COSTS.firstWord +
    COSTS.laterWord * (wordLexemes.length - 1) +
    COSTS.knownWord * Math.max(0, knownWordCount - 1) +
    initialCost +
    (hasDescriptiveWord(chart, span) ? COSTS.descriptiveWord : 0)
  );
}

/** Parses a capitalised name, a URL, a phone number or another literal. */
export function parseName(chart: Chart, position: number): Parse<Head>[] {
  const isOneWord = (span: Span): boolean => span.firstTokenIndex === span.lastTokenIndex;
  if (getToken(chart, position)?.type === 'literal') {
    return getSpans(chart, position)
      .filter(isOneWord)
      .map((span) => createSpanParse<Head>({ type: 'name', text: span.text, isPersonal: false }, span, 1));
  }
  // A capital on the first word says nothing, so that word alone is left to the lexicon.
  const names = listCapitalisedSpans(chart, position)
    .filter((span) => position > 0 || !isOneWord(span) || /^.+[A-Z0-9]/.test(span.text))
    .map((span) => createSpanParse(createName(chart, span, false), span, getNameCost(chart, span)));
  return [...parseTitledName(chart, position), ...names.filter(({ cost }) => cost < Infinity)];
}
