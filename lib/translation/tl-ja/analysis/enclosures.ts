import { memoize, type Chart, type Parse } from './chart';
import { getToken } from './matchers';
import type { Aside, Utterance } from './tree';

const BRACKETS: Record<string, string> = { '(': ')', '[': ']', '<': '>' };
const QUOTATION_MARKS: Record<string, string> = { '“': '”', '‘': '’', '「': '」', '【': '】' };

function parseEnclosure(
  chart: Chart,
  position: number,
  closingMarks: Record<string, string>,
): Parse<Utterance>[] {
  const token = getToken(chart, position);
  const closingMark = token?.type === 'punctuation' ? closingMarks[token.key] : undefined;
  if (!closingMark) return [];
  const closingIndex = chart.tokens.findIndex(
    ({ key }, index) => 2 * index > position && key === closingMark,
  );
  if (closingIndex < 0) return [];
  return [
    {
      ...chart.parseUtterance(chart, position + 2, 2 * closingIndex),
      end: 2 * closingIndex + 2,
      enclitics: [],
    },
  ];
}

export const parseQuotation = memoize<Utterance>((chart, position) =>
  parseEnclosure(chart, position, QUOTATION_MARKS),
);

export const parseAside = memoize<Aside>((chart, position) =>
  parseEnclosure(chart, position, BRACKETS).map((parse) => ({
    ...parse,
    node: { type: 'aside', utterance: parse.node },
  })),
);
