import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

import { assertCharacterCount } from './limits';

const MAX_BYTES_PER_CHARACTER = 4;
const UTF_16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
/** EUC-JP is first, because its bytes are often valid Shift_JIS too. */
const JAPANESE_ENCODINGS = ['EUC-JP', 'Shift_JIS'];
/** Windows-1252 text can decode to single kanji, as ’y in "kami’y" does, but not to adjacent ones. */
const JAPANESE_PAIR_PATTERN = /[\u3000-\u30ff\u4e00-\u9fff]{2}/;
/** A few damaged bytes do not rule out an encoding. */
const MAX_INVALID_SHARE = 0.05;

function isWellDecoded(text: string): boolean {
  const invalidCount = text.match(/\ufffd/g)?.length ?? 0;
  const nonAsciiCount = text.match(/[\u0080-\uffff]/g)?.length ?? 0;
  return invalidCount <= nonAsciiCount * MAX_INVALID_SHARE;
}

/** Tries the encodings in use in Japan and the Philippines; statistical detection misreads short files. */
function decodeText(bytes: Buffer): string {
  if (UTF_16_BYTE_ORDER_MARKS.includes(bytes.toString('hex', 0, 2))) return iconv.decode(bytes, 'UTF-16');
  const utf8Text = iconv.decode(bytes, 'UTF-8');
  if (isWellDecoded(utf8Text)) return utf8Text;
  const japaneseText = JAPANESE_ENCODINGS.map((encoding) => iconv.decode(bytes, encoding)).find(
    (text) => isWellDecoded(text) && JAPANESE_PAIR_PATTERN.test(text),
  );
  return japaneseText ?? iconv.decode(bytes, 'windows-1252');
}

/** Returns the lines of a plain-text file. */
export function readTextFile(bytes: Uint8Array): string[] {
  // Decoding reads every byte, so a file that is too long in any encoding is refused first.
  assertCharacterCount(bytes.length / MAX_BYTES_PER_CHARACTER);
  return decodeText(Buffer.from(bytes)).split(/[\r\n\f\v\u2028\u2029]/);
}
