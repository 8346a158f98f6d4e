import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';

const PROBLEMS = {
  denied: {
    icon: 'camera',
    tone: 'cyan',
    recoveryIcon: 'settings-outline',
    recoveryKey: 'common.openSettings',
  },
  unavailable: { icon: 'camera', tone: 'amber', recoveryIcon: 'refresh', recoveryKey: 'common.retry' },
  noText: { icon: 'scan', tone: 'cyan', recoveryIcon: 'camera-outline', recoveryKey: 'scan.retake' },
  failed: { icon: 'alert-circle', tone: 'red', recoveryIcon: 'camera-outline', recoveryKey: 'scan.retake' },
} as const;

interface ScanProblemViewProps {
  problem: keyof typeof PROBLEMS;
  onPickPhoto(): void;
  onRecover(): void;
}

export function ScanProblemView({ problem, onPickPhoto, onRecover }: ScanProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, recoveryIcon, recoveryKey } = PROBLEMS[problem];
  const pickAction: ButtonProps = { label: t('scan.pickPhoto'), icon: 'image-outline', onPress: onPickPhoto };
  const recoveryAction: ButtonProps = { label: t(recoveryKey), icon: recoveryIcon, onPress: onRecover };
  return (
    <ScreenScrollView>
      <StateView
        icon={icon}
        tone={tone}
        title={t(`scan.${problem}Title`)}
        message={t(`scan.${problem}Message`)}
        actions={recoveryKey === 'scan.retake' ? [recoveryAction, pickAction] : [pickAction, recoveryAction]}
      />
    </ScreenScrollView>
  );
}
