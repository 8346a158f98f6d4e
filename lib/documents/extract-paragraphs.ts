import { CodedError } from '@/lib/errors';
import type { PickedFile } from '@/lib/services/files';

import { cleanText } from './clean-text';
import { assertCharacterCount, countCharacters, createDocumentError, MAX_FILE_BYTES } from './limits';

export const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'text/plain',
];

type ParagraphReader = (bytes: Uint8Array) => string[] | Promise<string[]>;

/** Each reader and its libraries load on first use, which keeps them out of the app's start. */
async function loadReader(fileName: string): Promise<ParagraphReader> {
  if (/\.pdf$/i.test(fileName)) return (await import('./pdf/read-pdf')).readPdf;
  if (/\.docx$/i.test(fileName)) return (await import('./docx/read-docx')).readDocx;
  if (/\.txt$/i.test(fileName)) return (await import('./read-text-file')).readTextFile;
  throw createDocumentError('cannot_open', `"${fileName}" does not end in .pdf, .docx or .txt`);
}

async function readParagraphs(file: PickedFile): Promise<string[]> {
  try {
    const readDocument = await loadReader(file.name);
    return await readDocument(await file.readBytes());
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw createDocumentError(
      'cannot_open',
      `"${file.name}" is protected or corrupt (${String(error)})`,
      error,
    );
  }
}

/** Returns the paragraphs of a PDF, DOCX or TXT file in reading order, or rejects with a DocumentErrorCode. */
export async function extractParagraphs(file: PickedFile): Promise<string[]> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw createDocumentError('too_large', `${file.sizeBytes} bytes is more than ${MAX_FILE_BYTES}`);
  }
  const paragraphs = (await readParagraphs(file)).map(cleanText).filter((paragraph) => paragraph !== '');
  if (paragraphs.length === 0) throw createDocumentError('no_text', `"${file.name}" contains no text`);
  assertCharacterCount(countCharacters(paragraphs));
  return paragraphs;
}
