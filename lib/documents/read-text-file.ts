import { Buffer } from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

import { assertCharacterCount } from './limits';

const MAX_BYTES_PER_CHARACTER = 4;

/** Returns the lines of a plain-text file. */
export function readTextFile(bytes: Uint8Array): string[] {
  // Detection reads every byte, so a file that is too long in any encoding is refused first.
  assertCharacterCount(bytes.length / MAX_BYTES_PER_CHARACTER);
  const text = iconv.decode(Buffer.from(bytes), chardet.detect(bytes) as string);
  return text.split(/[\r\n\f\v\u2028\u2029]/);
}
