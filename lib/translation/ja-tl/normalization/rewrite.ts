/** A global `pattern`, its `replacement` as `String.prototype.replace` takes it, and an `example` that it matches. */
export type Rewrite = [pattern: RegExp, replacement: string, example: string];

/** Applies each of `rewrites` to the result of the one before it. */
export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text);
}
