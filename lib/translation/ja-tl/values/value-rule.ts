import type { Lexeme } from '../lexicon';

/** Converts one way of writing a number, date or time. */
export interface ValueRule {
  pattern: RegExp;
  /** `groups` are the captures of `pattern`, with an empty string for one that did not take part. */
  convert(groups: string[]): Lexeme | null;
}

export function defineValueRule(source: string, convert: ValueRule['convert']): ValueRule {
  return { pattern: new RegExp(`^(?:${source})`), convert };
}
