/** Twice the largest body text. Larger text would break a headword across lines on a phone. */
export const MAX_SCALED_FONT_SIZE = 34;

/** Body text follows the system font scale up to at least 200%, and larger styles grow less. */
export function getMaxTextScale(fontSize: number): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / fontSize);
}
