import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createScannedPage, type ScannedPage } from '@/lib/scan/scanned-page';
import type { Photo } from '@/lib/services/scanning';
import { listUserEntries } from '@/lib/storage/user-words';

import { showToast } from './toast';
import { useAppData } from './use-app-data';
import { useServices } from './use-services';

export type ScanState =
  | { status: 'camera' | 'noText' | 'failed' }
  | { status: 'recognizing'; photo: Photo }
  | { status: 'ready'; photo: Photo; page: ScannedPage };

export interface Scan {
  state: ScanState;
  /** Scans the photo that `photoPromise` yields, from the camera or the picker; null changes nothing. */
  scanPhoto(photoPromise: Promise<Photo | null>): Promise<void>;
  returnToCamera(): void;
}

export function useScan(): Scan {
  const { t } = useTranslation();
  const { textRecognizer } = useServices();
  const { dictionary, userDatabase } = useAppData();
  const recognition = useMutation({
    mutationFn: async (photo: Photo) =>
      createScannedPage(
        await textRecognizer.recognizeText(photo),
        dictionary,
        await listUserEntries(userDatabase),
      ),
  });

  function getState(): ScanState {
    if (recognition.isIdle) return { status: 'camera' };
    if (recognition.isError) return { status: 'failed' };
    const photo = recognition.variables;
    if (recognition.isPending) return { status: 'recognizing', photo };
    return recognition.data.words.length > 0
      ? { status: 'ready', photo, page: recognition.data }
      : { status: 'noText' };
  }

  return {
    state: getState(),
    scanPhoto: (photoPromise) =>
      photoPromise.then(
        (photo) => void (photo && recognition.mutate(photo)),
        () => showToast({ kind: 'error', message: t('scan.failedTitle') }),
      ),
    returnToCamera: recognition.reset,
  };
}
