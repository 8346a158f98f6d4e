import fc from 'fast-check';
import iconv from 'iconv-lite';

import { CodedError } from '@/lib/errors';
import {
  createLetterDocx,
  createNoticePdf,
  createShiftJisNotice,
  JAPANESE_NOTICE,
} from '@/test/fixtures/documents';
import { createDocx, createParagraphs } from '@/scripts/sample-files/docx-builder';
import { createPdf, createPdfFromStreams, layOutLines } from '@/scripts/sample-files/pdf-builder';
import { createPickedFile } from '@/scripts/sample-files/picked-file';

import { extractParagraphs } from './extract-paragraphs';
import { DOCUMENT_ERROR_CODES, MAX_CHARACTER_COUNT, MAX_EXPANDED_BYTES, MAX_FILE_BYTES } from './limits';

// The first import compiles pdf.js.
beforeAll(() => import('./pdf/read-pdf'), 300_000);

function extractFile(name: string, bytes: Uint8Array) {
  return extractParagraphs(createPickedFile(name, bytes));
}

function createProtectedPdf() {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >> /ID [${hash} ${hash}]`;
  return createPdfFromStreams([new Uint8Array()], encryption);
}

/** A DOCX whose directory declares a 100-byte body. */
function createUnderstatedDocx() {
  const bytes = Buffer.from(createDocx(' '.repeat(1_000_000)));
  const directoryEntryOffset = bytes.lastIndexOf('word/document.xml') - 46;
  bytes.writeUInt32LE(100, directoryEntryOffset + 24);
  return bytes;
}

describe('plain text', () => {
  test.each([
    ['UTF-8', false],
    ['UTF-8', true],
    ['UTF-16LE', true],
    ['UTF-16BE', true],
    ['Shift_JIS', false],
    ['EUC-JP', false],
  ])('reads %s (byte order mark: %s)', async (encoding, addBOM) => {
    const bytes = iconv.encode(JAPANESE_NOTICE.join('\n'), encoding, { addBOM });
    expect(await extractFile('notice.txt', bytes)).toEqual(JAPANESE_NOTICE);
  });

  test('reads a Shift_JIS file of one word', async () => {
    expect(await extractFile('note.txt', Uint8Array.of(0x93, 0xfa, 0x96, 0x7b))).toEqual(['日本']);
  });

  test('reads Windows-1252', async () => {
    const lines = ['Kumusta ka na, Señora?', 'Kami’y darating sa Las Piñas sa Lunes ng umaga.'];
    expect(await extractFile('letter.txt', iconv.encode(lines.join('\n'), 'windows-1252'))).toEqual(lines);
  });

  test.each(['\n', '\r\n', '\r', '\n \n\n'])('ends a paragraph at %j', async (lineEnding) => {
    expect(await extractFile('a.txt', Buffer.from(`isa${lineEnding}dalawa${lineEnding}`))).toEqual([
      'isa',
      'dalawa',
    ]);
  });

  test('accepts an upper-case extension', async () => {
    expect(await extractFile('NOTICE.TXT', createShiftJisNotice())).toEqual(JAPANESE_NOTICE);
  });

  test('accepts exactly the maximum number of characters', async () => {
    const text = '家'.repeat(MAX_CHARACTER_COUNT);
    expect(await extractFile('a.txt', Buffer.from(text))).toEqual([text]);
  });
});

describe('refusals', () => {
  const longPage = layOutLines(Array(50).fill('salamat '.repeat(12)));
  test.each<[string, string, string, () => Uint8Array]>([
    ['cannot_open', 'another file type', 'a.xlsx', createLetterDocx],
    ['cannot_open', 'text named as a PDF', 'a.pdf', () => Buffer.from('salamat')],
    ['cannot_open', 'a password-protected PDF', 'a.pdf', createProtectedPdf],
    ['cannot_open', 'a truncated DOCX', 'a.docx', () => createLetterDocx().subarray(0, 400)],
    ['cannot_open', 'a DOCX with malformed XML', 'a.docx', () => createDocx('<w:p></w:r>')],
    ['no_text', 'a PDF without a text layer', 'a.pdf', () => createPdf([])],
    ['no_text', 'an empty text file', 'a.txt', () => new Uint8Array()],
    ['too_long', 'a long text file', 'a.txt', () => Buffer.from('a'.repeat(MAX_CHARACTER_COUNT + 1))],
    ['too_long', 'a long PDF', 'a.pdf', () => createPdf(...Array(12).fill(longPage))],
    [
      'too_long',
      'a long DOCX',
      'a.docx',
      () => createDocx(createParagraphs(['a'.repeat(MAX_CHARACTER_COUNT + 1)])),
    ],
    ['too_large', 'an over-expanding DOCX', 'a.docx', () => createDocx(' '.repeat(MAX_EXPANDED_BYTES))],
    ['too_large', 'a DOCX that understates its size', 'a.docx', createUnderstatedDocx],
    [
      'too_large',
      'an over-expanding PDF',
      'a.pdf',
      () => createPdfFromStreams([Buffer.alloc(MAX_EXPANDED_BYTES + 1, ' ')]),
    ],
  ])('gives %s for %s', async (code, _description, name, createBytes) => {
    await expect(extractFile(name, createBytes())).rejects.toMatchObject({ code });
  });

  test('refuses an over-size file without reading it', async () => {
    const readBytes = jest.fn();
    const extraction = extractParagraphs({ name: 'a.pdf', sizeBytes: MAX_FILE_BYTES + 1, readBytes });
    await expect(extraction).rejects.toMatchObject({ code: 'too_large' });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe.each([
  ['a.pdf', createNoticePdf()],
  ['a.docx', createLetterDocx()],
  ['a.txt', createShiftJisNotice()],
])('a damaged %s', (name, original) => {
  const offset = fc.nat(original.length - 1);
  const truncated = offset.map((length) => original.slice(0, length));
  const mutated = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 8 }).map((changes) => {
    const bytes = Uint8Array.from(original);
    for (const [index, value] of changes) bytes[index] = value;
    return bytes;
  });

  test('ends in text or a typed error', async () => {
    const property = fc.asyncProperty(fc.oneof(truncated, mutated), (bytes) =>
      extractFile(name, bytes).then(
        (paragraphs) => paragraphs.length > 0,
        (error) => error instanceof CodedError && DOCUMENT_ERROR_CODES.includes(error.code),
      ),
    );
    await fc.assert(property, { seed: 5, numRuns: 150 });
  });
});
