import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentTranslation } from '@/components/file/document-translation';
import { FileErrorView, NoFileView, ReadingFileView } from '@/components/file/file-states';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDocumentPicker } from '@/hooks/use-document-picker';

export default function FileRoute(): ReactElement {
  const { t } = useTranslation();
  const { state, pickDocument, closeDocument } = useDocumentPicker();
  return (
    <Screen>
      <ScreenHeader title={t('file.title')} />
      {state.status === 'none' && <NoFileView onPick={pickDocument} />}
      {state.status === 'reading' && <ReadingFileView file={state.file} onCancel={closeDocument} />}
      {state.status === 'failed' && (
        <FileErrorView file={state.file} code={state.code} onPick={pickDocument} />
      )}
      {state.status === 'ready' && (
        <DocumentTranslation
          key={state.openedAt}
          file={state.file}
          texts={state.texts}
          onPickAnother={pickDocument}
        />
      )}
    </Screen>
  );
}
