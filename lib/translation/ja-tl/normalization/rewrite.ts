/** A global `pattern`, and its `replacement` as `String.prototype.replace` takes it. */
export type Rewrite = [pattern: RegExp, replacement: string];

/** Applies each of `rewrites` to the result of the one before it. */
export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text);
}
