import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroPanel } from '@/components/ui/hero-panel';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import type { DailySummary } from '@/lib/study/progress';

export function GoalCard({ summary }: { summary: DailySummary }): ReactElement {
  const { t } = useTranslation();
  const goal = useSetting('dailyGoal');
  const { wordsStudied, isGoalMet, streaks } = summary;
  return (
    <HeroPanel className="flex-row flex-wrap items-center gap-4 p-5">
      <ProgressRing
        size={104}
        progress={isGoalMet ? 1 : wordsStudied / goal}
        label={t('learn.goalProgress', { studied: wordsStudied, goal })}
      >
        <Typography variant="title" color="white" maxFontSizeMultiplier={1.3}>
          {wordsStudied}
        </Typography>
        <Typography variant="micro" weight={400} color="white" maxFontSizeMultiplier={1.3} className="-mt-1">
          {t('learn.goalTotal', { goal })}
        </Typography>
      </ProgressRing>
      <View className="grow basis-36 items-start gap-1">
        <Typography variant="label" color="white" className="max-w-full">
          {t('learn.todaysGoal')}
        </Typography>
        <Typography variant="heading" color="white" className="max-w-full">
          {isGoalMet ? t('learn.goalReached') : t('learn.wordsRemaining', { count: goal - wordsStudied })}
        </Typography>
        <View className="mt-1.5 max-w-full flex-row items-center gap-1.5 rounded-2xl bg-primary-deep px-2.5 py-1.5">
          <Icon name="flame" size={16} color={streaks.current > 0 ? 'sun' : 'white'} />
          <Typography variant="small" weight={500} color="white" className="shrink">
            {streaks.current > 0 ? t('learn.streakLength', { count: streaks.current }) : t('learn.noStreak')}
          </Typography>
        </View>
      </View>
    </HeroPanel>
  );
}
