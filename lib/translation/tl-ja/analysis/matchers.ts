// The parsers of single words, linkers and commas.
import { PRONOUNS } from '../grammar/pronouns';
import type { Table } from '../grammar/table';
import { addCost, mapParses, succeed, type Chart, type Parse } from './chart';
import type { Lexeme } from './lexemes';
import { hasLinker, type Span } from './spans';
import type { Token } from './tokens';
import type { Match } from './tree';

const FUNCTION_WORD_COST = 0.5;

/** Returns the token that starts at `position`; none starts between a stem and its linker. */
export function getToken(chart: Chart, position: number): Token | undefined {
  return position % 2 === 0 ? chart.tokens[position / 2] : undefined;
}

export function getSpans(chart: Chart, position: number): readonly Span[] {
  return (position % 2 === 0 && chart.spans[position / 2]) || [];
}

export function createSpanParse<Node>(node: Node, span: Span, cost = FUNCTION_WORD_COST): Parse<Node> {
  return { node, end: span.end, cost: cost + span.cost, enclitics: span.enclitics };
}

export function matchTable<Rule>(chart: Chart, position: number, table: Table<Rule>): Parse<Match<Rule>>[] {
  const results: Parse<Match<Rule>>[] = [];
  for (const span of getSpans(chart, position)) {
    const rule = table.get(span.key);
    if (rule !== undefined) results.push(createSpanParse({ rule, span }, span));
  }
  return results;
}

export function matchWords(chart: Chart, position: number, ...keys: string[]): Parse<Span>[] {
  const results: Parse<Span>[] = [];
  for (const span of getSpans(chart, position)) {
    if (keys.includes(span.key)) results.push(createSpanParse(span, span));
  }
  return results;
}

/** Matches one of `keys`, or nothing. */
export function matchOptionalWords(chart: Chart, position: number, ...keys: string[]): Parse<null>[] {
  return [...succeed(null, position), ...mapParses(matchWords(chart, position, ...keys), () => null)];
}

export function matchLexemes(
  chart: Chart,
  position: number,
  isAccepted: (lexeme: Lexeme) => boolean,
): Parse<Lexeme>[] {
  return ((position % 2 === 0 && chart.lexemes[position / 2]) || []).filter(isAccepted).map((lexeme) => ({
    node: lexeme,
    end: lexeme.span.end,
    cost: lexeme.cost,
    enclitics: lexeme.span.enclitics,
  }));
}

/** Matches -ng or na. */
export function matchLinker(chart: Chart, position: number): Parse<null>[] {
  if (position % 2 === 1) return succeed(null, position + 1);
  const token = getToken(chart, position);
  if (token?.key !== 'na' || token.enclitics.length > 0) return [];
  // After a vowel the linker is normally -ng, so na there is more often "already".
  const followsVowel = /[aeiou]$/.test(getToken(chart, position - 2)?.key ?? '');
  return succeed(null, position + 2, followsVowel ? 0.7 : 0.2);
}

/** Whether a ng pronoun with a linker is at `position`: mong, niyang. */
export function precedesLinkedAgent(chart: Chart, position: number): boolean {
  return matchTable(chart, position, PRONOUNS).some(
    (pronoun) => pronoun.node.rule.case === 'ng' && hasLinker(pronoun),
  );
}

/** Matches a linker, or its absence at `omissionCost`. */
export function matchOptionalLinker(chart: Chart, position: number, omissionCost: number): Parse<null>[] {
  return [
    ...matchLinker(chart, position),
    ...(position % 2 === 0 ? succeed(null, position, omissionCost) : []),
  ];
}

export function matchComma(chart: Chart, position: number): Parse<null>[] {
  return getToken(chart, position)?.key === ',' ? succeed(null, position + 2) : [];
}

/** Matches nothing, or a comma at `commaCost`. */
export function matchOptionalComma(chart: Chart, position: number, commaCost = 0): Parse<null>[] {
  return [...succeed(null, position), ...addCost(matchComma(chart, position), commaCost)];
}

/** Whether a phrase can start at `position`, which it cannot at a linker, a comma or a stop. */
export function canStartPhrase(chart: Chart, position: number): boolean {
  return position % 2 === 0 && getToken(chart, position)?.key !== ',' && !isStop(chart, position);
}

/** Whether a full stop, a closing mark or the end of the sentence is at `position`, so that nothing can continue. */
export function isStop(chart: Chart, position: number): boolean {
  return position % 2 === 0 && '.!?;)”'.includes(getToken(chart, position)?.key ?? '.');
}

/** Whether nang at `position` follows wala, and so is na and a linker rather than a conjunction. */
export function isNangAfterWala(chart: Chart, position: number): boolean {
  return getToken(chart, position)?.key === 'nang' && getToken(chart, position - 2)?.key === 'wala';
}
