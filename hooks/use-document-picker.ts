import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_MIME_TYPES, extractParagraphs } from '@/lib/documents/extract-paragraphs';
import { DOCUMENT_ERROR_CODES, type DocumentErrorCode } from '@/lib/documents/limits';
import { getErrorCode } from '@/lib/errors';
import type { PickedFile } from '@/lib/services/files';

import { showToast } from './toast';
import { useServices } from './use-services';

export type DocumentState =
  | { status: 'none' }
  | { status: 'reading'; file: PickedFile }
  | { status: 'failed'; file: PickedFile; code: DocumentErrorCode }
  | { status: 'ready'; file: PickedFile; texts: string[]; openedAt: number };

export interface DocumentPicker {
  state: DocumentState;
  /** Keeps the open document when the user dismisses the picker. */
  pickDocument(): void;
  closeDocument(): void;
}

export function useDocumentPicker(): DocumentPicker {
  const { t } = useTranslation();
  const { files } = useServices();
  const extraction = useMutation({ mutationFn: extractParagraphs });

  function getState(): DocumentState {
    if (extraction.isIdle) return { status: 'none' };
    const file = extraction.variables;
    if (extraction.isPending) return { status: 'reading', file };
    if (extraction.isSuccess)
      return { status: 'ready', file, texts: extraction.data, openedAt: extraction.submittedAt };
    return {
      status: 'failed',
      file,
      code: getErrorCode(extraction.error, DOCUMENT_ERROR_CODES, 'cannot_open'),
    };
  }

  return {
    state: getState(),
    pickDocument() {
      files.pickFile(DOCUMENT_MIME_TYPES).then(
        (file) => file && extraction.mutate(file),
        () => showToast({ kind: 'error', message: t('file.errorTitle-cannot_open') }),
      );
    },
    closeDocument: extraction.reset,
  };
}
