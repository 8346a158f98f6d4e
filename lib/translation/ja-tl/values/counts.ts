import { joinLinked } from '../generation/text';
import type { Lexeme, LexemeFlag } from '../lexicon';
import { type Counter, COUNTERS } from './counters';
import { formatCardinal, formatDigits, NUMBER } from './numbers';

const VAGUE_NUMBERS: Record<string, string> = {
  何: 'ilan',
  数: 'ilan',
  数十: 'dose-dosena',
  何十: 'dose-dosena',
  数百: 'daan-daan',
  何百: 'daan-daan',
  数千: 'libo-libo',
  何千: 'libo-libo',
  数万: 'sampu-sampung libo',
  何万: 'sampu-sampung libo',
  数十万: 'daan-daang libo',
  数百万: 'milyon-milyon',
  何百万: 'milyon-milyon',
  数十億: 'bilyon-bilyon',
  半: 'kalahati',
  多: 'marami',
};

export const RANGE = `${NUMBER}(?:(?:[~〜-]|から)${NUMBER})?|[1-9一二三四五六七八]、[2-9二三四五六七八九]`;
/** The source of a regular expression for a number, a range or a vague number. */
export const AMOUNT = `(?:${RANGE}|[数何][十百千万億]{0,2}|半)`;

export function formatAmount(text: string, formatNumber: (text: string) => string): string {
  const [low = '', high] = text.split(/[~〜、-]|から/);
  if (high === undefined) return VAGUE_NUMBERS[text] ?? formatNumber(text);
  // In 200~300万 the unit applies to both bounds.
  const sharedUnit = /[万億]$/.test(low) ? '' : (/[万億]$/.exec(high)?.[0] ?? '');
  return `${formatDigits(low + sharedUnit)} hanggang ${formatDigits(high)}`;
}

function formatCount(amount: string, counter: Counter): string {
  const number = formatAmount(amount, counter.type === 'measure' ? formatDigits : formatCardinal);
  if (/^[%°]/.test(counter.tl) && /\d$/.test(number)) return number + counter.tl;
  return counter.tl ? joinLinked(number, counter.tl) : number;
}

/** Converts an amount, its counter and an optional 半. */
export function convertCount([amount = '', counterText = '', half]: string[]): Lexeme | null {
  const counter = COUNTERS.get(counterText);
  if (!counter) return null;
  const tl = formatCount(amount, counter) + (half ? ' at kalahati' : '');
  const flags: LexemeFlag[] = amount === '何' ? ['question'] : [];
  if (counter.type === 'duration') return { kind: 'duration', tl, flags, semanticClass: 'time' };
  if (counter.type === 'measure' || counter.type === 'frequency') flags.push('measure');
  const template =
    counter.type === 'classifier'
      ? joinLinked(formatAmount(amount, formatCardinal), '{}')
      : counter.type === 'container'
        ? `${tl} ng {}`
        : tl.endsWith(' yen')
          ? `${tl} na {}`
          : joinLinked(tl, '{}');
  const noun = counter.type === 'classifier' ? formatAmount(amount, formatCardinal) : undefined;
  return { kind: 'quantity', tl, template, noun, flags, semanticClass: counter.semanticClass };
}
