import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Typography } from '@/components/ui/typography';
import type { Streaks } from '@/lib/study/streaks';

const STREAK_ICONS = {
  current: { icon: 'flame', tone: 'amber' },
  best: { icon: 'trophy', tone: 'violet' },
} as const;

export function StreakCards({ streaks }: { streaks: Streaks }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {(['current', 'best'] as const).map((kind) => {
        const label = t(`learn.${kind}Streak`);
        const length = t('learn.days', { count: streaks[kind] });
        return (
          <Card
            key={kind}
            accessible
            role="group"
            aria-label={`${label}: ${length}`}
            className="flex-1 gap-2"
          >
            <View className="flex-row flex-wrap items-center gap-2">
              <IconSquare {...STREAK_ICONS[kind]} size={36} />
              <Typography variant="heading" weight={700} className="shrink">
                {length}
              </Typography>
            </View>
            <Typography variant="small" color="muted">
              {label}
            </Typography>
          </Card>
        );
      })}
    </View>
  );
}
