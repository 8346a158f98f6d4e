import type { SourceToken } from '../tree';

/** Rules by the concatenated keys of the tokens that they match. */
export type RuleTable<Rule> = ReadonlyMap<string, Rule>;

export interface RuleMatch<Rule> {
  rule: Rule;
  tokenCount: number;
}

const MAX_RULE_TOKEN_COUNT = 9;

/**
 * Builds a table from patterns such as `ない ば なる ない|ない と いける ない`: token keys, with `|` between
 * alternatives. Spaces are only for the reader, so a pattern matches however IPADIC splits the text.
 */
export function createRuleTable<Rule>(rules: [patterns: string, rule: Rule][]): RuleTable<Rule> {
  return new Map(
    rules.flatMap(([patterns, rule]) =>
      patterns.split('|').map((pattern): [string, Rule] => [pattern.replace(/ /g, ''), rule]),
    ),
  );
}

/** Returns the rule that matches the most tokens from `start`. */
export function matchRule<Rule>(
  table: RuleTable<Rule>,
  tokens: SourceToken[],
  start: number,
): RuleMatch<Rule> | null {
  let match: RuleMatch<Rule> | null = null;
  let pattern = '';
  for (const [index, token] of tokens.slice(start, start + MAX_RULE_TOKEN_COUNT).entries()) {
    pattern += token.key;
    const rule = table.get(pattern);
    if (rule) match = { rule, tokenCount: index + 1 };
  }
  return match;
}
