import { CodedError } from '@/lib/errors';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_CHARACTER_COUNT = 50_000;
/** The decompressed size of one PDF stream, or of all text parts of a DOCX. */
export const MAX_EXPANDED_BYTES = 16 * 1024 * 1024;

export const DOCUMENT_ERROR_CODES = ['cannot_open', 'no_text', 'too_large', 'too_long'] as const;
export type DocumentErrorCode = (typeof DOCUMENT_ERROR_CODES)[number];

export function createDocumentError(
  code: DocumentErrorCode,
  detail: string,
  cause?: unknown,
): CodedError<DocumentErrorCode> {
  return new CodedError(code, `${code}: ${detail}`, { cause });
}

export function countCharacters(paragraphs: readonly string[]): number {
  return paragraphs.reduce((count, paragraph) => count + Array.from(paragraph).length, 0);
}

export function assertCharacterCount(characterCount: number): void {
  if (characterCount > MAX_CHARACTER_COUNT) {
    throw createDocumentError('too_long', `the text has more than ${MAX_CHARACTER_COUNT} characters`);
  }
}

export function createExpansionError(): CodedError<DocumentErrorCode> {
  return createDocumentError('too_large', `the content expands to more than ${MAX_EXPANDED_BYTES} bytes`);
}
