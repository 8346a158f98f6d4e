import { getTargetLanguage } from '@/lib/language';

import type { TranslationRecord } from './result';

const MAX_STEM_LENGTH = 40;
const DEFAULT_STEM = 'Tulay';
/** Control and bidirectional characters, and those that a file system or a file URI treats specially. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\\/:*?"<>|%#.\s]+/g;

/** Names an export after its file or its first words: "Masakit ang ulo ko (ja).pdf". */
export function getExportFileName(
  record: Pick<TranslationRecord, 'direction' | 'sourceText' | 'fileName'>,
  extension: string,
): string {
  const title = record.fileName?.replace(/\.\w+$/, '') ?? record.sourceText;
  const characters = Array.from(title.replace(UNSAFE_CHARACTERS, ' ').trim());
  const stem = characters.slice(0, MAX_STEM_LENGTH).join('').trim() || DEFAULT_STEM;
  return `${stem} (${getTargetLanguage(record.direction)}).${extension}`;
}
