const SENTENCE_ENDINGS = ['。', '！', '？', '. ', '! ', '? ', '\n'];
const WORD_ENDINGS = ['、', ' '];

function findLastBoundary(text: string, endings: string[]): number {
  return Math.max(...endings.map((ending) => text.lastIndexOf(ending))) + 1;
}

/** Splits `text` into ordered chunks of at most `maxLength`, at a sentence end where there is one. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    const head = remainder.slice(0, maxLength);
    const length =
      findLastBoundary(head, SENTENCE_ENDINGS) || findLastBoundary(head, WORD_ENDINGS) || maxLength;
    chunks.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return [...chunks, remainder].filter((chunk) => chunk.trim() !== '');
}
