import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from '@/components/scan/camera-capture';
import { RecognizingView } from '@/components/scan/recognizing-view';
import { ScanProblemView } from '@/components/scan/scan-problem-view';
import { ScanResult } from '@/components/scan/scan-result';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useScan } from '@/hooks/use-scan';
import { useServices } from '@/hooks/use-services';

export default function ScanRoute(): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { state, scanPhoto, returnToCamera } = useScan();
  const pickPhoto = (): void => void scanPhoto(photoPicker.pickPhoto());
  return (
    <Screen>
      <ScreenHeader title={t('translate.scan')} leading="close">
        {state.status === 'ready' && (
          <IconButton icon="image-outline" label={t('scan.pickPhoto')} onPress={pickPhoto} />
        )}
      </ScreenHeader>
      {state.status === 'camera' && <CameraCapture onCapture={scanPhoto} onPickPhoto={pickPhoto} />}
      {state.status === 'recognizing' && <RecognizingView photo={state.photo} onCancel={returnToCamera} />}
      {state.status === 'ready' && (
        <ScanResult photo={state.photo} page={state.page} onRetake={returnToCamera} />
      )}
      {(state.status === 'noText' || state.status === 'failed') && (
        <ScanProblemView problem={state.status} onPickPhoto={pickPhoto} onRecover={returnToCamera} />
      )}
    </Screen>
  );
}
