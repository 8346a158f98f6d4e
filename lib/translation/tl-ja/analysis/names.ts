import { STRUCTURAL_WORDS } from '../grammar/function-words';
import { TITLES } from '../grammar/nouns';
import {
  chain,
  createSpanParse,
  getSpans,
  getToken,
  matchTable,
  matchWords,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import type { Span } from './spans';
import type { Head } from './tree';

const NAME = /^[A-ZÀ-Þ]\S*(?: (?:(?:de|del|dela|la|delos|los|of|the|van|von|for|&) )*[A-ZÀ-Þ0-9]\S*)*$/;
const COSTS = {
  /** Higher than a dictionary word, since headings capitalise ordinary words. */
  name: 2.4,
  laterWord: 0.9,
  sentenceInitial: 1.5,
  lowerCase: 3,
};

function countWords(span: Span): number {
  return span.lastTokenIndex - span.firstTokenIndex + 1;
}

function listCapitalisedSpans(chart: Chart, position: number): Span[] {
  return getSpans(chart, position).filter(
    (span) =>
      NAME.test(span.text) &&
      span.key.split(' ').length === countWords(span) &&
      !span.key.split(' ').some((key) => STRUCTURAL_WORDS.has(key)),
  );
}

/** Parses a title and a name: Dr. Santos. */
function parseTitledName(chart: Chart, position: number): Parse<Head>[] {
  return chain(matchTable(chart, position, TITLES), (next, { rule }) =>
    listCapitalisedSpans(chart, next).map((span) =>
      createSpanParse<Head>({ type: 'name', text: span.text, isPersonal: true, title: rule }, span),
    ),
  );
}

/** Parses what follows si, ni or kay. It is a name even when it spells a word (Rosa) or has no capital. */
export function parsePersonalName(chart: Chart, position: number): Parse<Head>[] {
  const createHead = (span: Span): Head => ({ type: 'name', text: span.text, isPersonal: true });
  const names = listCapitalisedSpans(chart, position).map((span) => createSpanParse(createHead(span), span));
  const lowerCaseNames = getSpans(chart, position)
    .filter(
      (span) =>
        getToken(chart, position)?.type === 'word' &&
        !span.key.includes(' ') &&
        !STRUCTURAL_WORDS.has(span.key),
    )
    .map((span) => createSpanParse(createHead(span), span, COSTS.lowerCase));
  return [
    ...parseTitledName(chart, position),
    ...skip([...names, ...lowerCaseNames], (next) => [
      ...succeed(null, next, 0.4),
      ...matchWords(chart, next, 'san'),
    ]),
  ];
}

/** Parses a capitalised name, a URL, a phone number or another literal. */
export function parseName(chart: Chart, position: number): Parse<Head>[] {
  const createParse = (span: Span, cost: number): Parse<Head> =>
    createSpanParse({ type: 'name', text: span.text, isPersonal: false }, span, cost);
  if (getToken(chart, position)?.type === 'literal') {
    return getSpans(chart, position)
      .filter((span) => countWords(span) === 1)
      .map((span) => createParse(span, 1));
  }
  // A capital on the first word says nothing, so that word alone is left to the lexicon.
  const names = listCapitalisedSpans(chart, position)
    .filter((span) => position > 0 || countWords(span) > 1 || /^.+[A-Z0-9]/.test(span.text))
    .map((span) =>
      createParse(
        span,
        COSTS.name + COSTS.laterWord * (countWords(span) - 1) + (position === 0 ? COSTS.sentenceInitial : 0),
      ),
    );
  return [...parseTitledName(chart, position), ...names];
}
