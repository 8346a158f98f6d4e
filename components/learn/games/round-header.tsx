import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Typography } from '@/components/ui/typography';
import { goBack } from '@/hooks/navigation';
import { useDeferredAnnouncements } from '@/hooks/use-achievement-announcements';

interface RoundHeaderProps {
  position: number;
  total: number;
  /** Replaces the counter. */
  children?: ReactNode;
}

/** Closing needs no confirmation, because every answer is already stored. */
export function RoundHeader({ position, total, children }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  useDeferredAnnouncements();
  return (
    <View className="min-h-[62px] flex-row items-center gap-3.5 px-5 py-2">
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      <View className="flex-1">
        <ProgressBar progress={position / total} label={t('games.roundProgress')} />
      </View>
      {children ?? (
        <Typography variant="small" weight={500} color="secondary">{`${position} / ${total}`}</Typography>
      )}
    </View>
  );
}
