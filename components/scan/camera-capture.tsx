import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useServices } from '@/hooks/use-services';
import type { CameraHandle, Photo } from '@/lib/services/scanning';

import { HintPill } from './hint-pill';
import { ScanProblemView } from './scan-problem-view';

interface CameraCaptureProps {
  onCapture(photoPromise: Promise<Photo>): Promise<void>;
  onPickPhoto(): void;
}

const FRAME_CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-card border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-card border-b-[3px] border-r-[3px]',
];

function AimingFrame(): ReactElement {
  return (
    <View className="absolute inset-x-6 bottom-[24%] top-[20%]">
      {FRAME_CORNERS.map((corner) => (
        <View key={corner} className={`absolute h-11 w-11 border-white ${corner}`} />
      ))}
    </View>
  );
}

function SideButton({
  icon,
  label,
  ...touchableProps
}: TouchableProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Touchable {...touchableProps} className="min-h-[60px] flex-1 items-center justify-center gap-1">
      <Icon name={icon} size={24} color={touchableProps['aria-checked'] ? 'amber' : 'secondary'} />
      <Typography variant="micro" color="secondary" className="text-center">
        {label}
      </Typography>
    </Touchable>
  );
}

export function CameraCapture({ onCapture, onPickPhoto }: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { camera, device } = useServices();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [handle, setHandle] = useState<CameraHandle | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isLightOn, setIsLightOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  if (isGranted === false) {
    return (
      <ScanProblemView
        problem="denied"
        onPickPhoto={onPickPhoto}
        onRecover={() => void device.openAppSettings()}
      />
    );
  }
  if (hasFailed) {
    return (
      <ScanProblemView
        problem="unavailable"
        onPickPhoto={onPickPhoto}
        onRecover={() => setHasFailed(false)}
      />
    );
  }

  async function capturePhoto(): Promise<void> {
    if (!handle) return;
    device.playHaptic('impact');
    setIsCapturing(true);
    await onCapture(handle.takePhoto());
    setIsCapturing(false);
  }

  return (
    <>
      <View className="flex-1 overflow-hidden bg-ink">
        {isGranted && isFocused && (
          <camera.Preview isLightOn={isLightOn} onReady={setHandle} onError={() => setHasFailed(true)} />
        )}
        <AimingFrame />
        <HintPill message={t(isCapturing ? 'scan.recognizing' : 'scan.aim')} isBusy={isCapturing} />
      </View>
      <View className="flex-row items-center gap-2 px-5 py-5">
        <SideButton icon="image-outline" label={t('scan.pickPhoto')} onPress={onPickPhoto} />
        <Touchable
          aria-label={t('scan.takePhoto')}
          disabled={!handle || isCapturing}
          onPress={() => void capturePhoto()}
          className="h-[76px] w-[76px] rounded-full border-[3px] border-blue p-1"
        >
          <View className="flex-1 rounded-full bg-text" />
        </Touchable>
        <SideButton
          role="switch"
          aria-checked={isLightOn}
          icon={isLightOn ? 'flashlight' : 'flashlight-outline'}
          label={t('scan.light')}
          onPress={() => setIsLightOn(!isLightOn)}
        />
      </View>
    </>
  );
}
