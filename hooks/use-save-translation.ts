import { useTranslation } from 'react-i18next';

import { getExportFileName } from '@/lib/translation/export-file-name';
import type { TranslationRecord } from '@/lib/translation/result';

import { showToast } from './toast';
import { useServices } from './use-services';

/** Returns a function that saves the translated text as .txt, in a location that the user picks. */
export function useSaveTranslation(): (record: TranslationRecord) => void {
  const { t } = useTranslation();
  const { files } = useServices();
  return (record) => {
    const file = { name: getExportFileName(record, 'txt'), mimeType: 'text/plain', text: `${record.text}\n` };
    files.saveTextFile(file).then(
      (outcome) => {
        if (outcome === 'saved') showToast({ kind: 'success', message: t('share.saved') });
      },
      () => showToast({ kind: 'error', message: t('common.saveFailed') }),
    );
  };
}
