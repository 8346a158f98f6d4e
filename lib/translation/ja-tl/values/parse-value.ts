import type { Lexeme } from '../lexicon';
import { BOUND_RULES } from './bounds';
import { DATE_RULES } from './dates';
import { QUANTITY_RULES } from './quantities';
import { RATE_RULES } from './rates';
import { defineValueRule } from './value-rule';

export interface Value {
  /** The number of characters that the value spans. */
  length: number;
  lexeme: Lexeme;
}

/** Addresses, phone numbers and codes, which are copied. */
const VERBATIM_RULE = defineValueRule(
  '(https?://[!-~]+|[\\w.+-]+@[\\w.-]*\\w|\\+?[0-9]+(?:[-/:.][0-9]+){2,}|[0-9]+/[0-9]+|[0-9]{3,}-[0-9]{4})',
  ([tl = '']) => ({ kind: 'name', tl }),
);

const VALUE_RULES = [...DATE_RULES, VERBATIM_RULE, ...RATE_RULES, ...BOUND_RULES, ...QUANTITY_RULES];
/** Every character that can start a match of `VALUE_RULES`, so that other words skip them. */
const VALUE_START =
  /^[\w+〇一二三四五六七八九十百千数何半第令平昭大明紀午朝昼夕夜週月年日毎も時秒震先今来翌食生体お火水木金土早深晩縦横幅高右左子寝マ氷零約身小中]/;

/** Returns every number, date or time that starts `text`: the longest first, then in rule order. */
export function parseValues(text: string): Value[] {
  if (!VALUE_START.test(text)) return [];
  const values = VALUE_RULES.flatMap(({ pattern, convert }) => {
    const match = pattern.exec(text);
    const lexeme = match && convert(match.slice(1).map((group) => group ?? ''));
    return match && lexeme ? [{ length: match[0].length, lexeme }] : [];
  });
  return values.sort((left, right) => right.length - left.length);
}
