import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { useDayLabel } from '@/hooks/use-day-label';
import type { DailyActivity } from '@/lib/storage/daily-activity';

import { ActivityBars } from './activity-bars';

const LABELLED_DAY_INDEXES = [0, 15, 29];

/** The text alternative to the bars: each day with activity, newest first. */
function ActivityList({
  days,
  formatDay,
}: {
  days: readonly DailyActivity[];
  formatDay(date: string): string;
}): ReactElement {
  const { t } = useTranslation();
  const activeDays = days.filter((day) => day.wordsStudied > 0).reverse();
  return (
    <View>
      {activeDays.map(({ date, wordsStudied, isGoalMet }) => (
        <View
          key={date}
          accessible
          className="min-h-10 flex-row flex-wrap content-center items-center gap-2 border-t border-border py-1"
        >
          <Typography className="grow">{formatDay(date)}</Typography>
          {isGoalMet && <Tag tone="blue" icon="checkmark" label={t('learn.goalMet')} />}
          <Typography color="secondary" className="min-w-[72px] text-right">
            {t('learn.wordCount', { count: wordsStudied })}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export function ActivityChart({ days }: { days: readonly DailyActivity[] }): ReactElement {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const [isListVisible, setIsListVisible] = useState(false);
  const total = days.reduce((sum, day) => sum + day.wordsStudied, 0);
  const metDayCount = days.filter((day) => day.isGoalMet).length;
  const formatDay = (date: string): string => getDayLabel(parseISO(date).toISOString());

  return (
    <Card className="gap-2">
      <GroupLabel label={t('learn.lastThirtyDays')} className="flex-wrap gap-y-0 p-0">
        <View className="shrink flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full bg-blue" />
          <Typography variant="micro" weight={400} color="muted" className="shrink">
            {t('learn.goalMet')}
          </Typography>
        </View>
      </GroupLabel>
      <View accessible role="img" aria-label={t('learn.chartSummary', { total, metDayCount })}>
        <View className="mb-4 flex-row flex-wrap items-baseline gap-x-2">
          <Typography variant="title">{total}</Typography>
          <Typography variant="small" color="muted" className="shrink">
            {t('learn.wordsStudied', { count: total })}
          </Typography>
        </View>
        <ActivityBars days={days} />
        <View className="ml-7 mt-2 flex-row justify-between gap-2">
          {days
            .filter((_, index) => LABELLED_DAY_INDEXES.includes(index))
            .map(({ date }) => (
              <Typography key={date} variant="micro" weight={400} color="muted" className="shrink">
                {formatDay(date)}
              </Typography>
            ))}
        </View>
      </View>
      {isListVisible && <ActivityList days={days} formatDay={formatDay} />}
      {total === 0 ? (
        <Typography variant="small" color="muted" className="text-center">
          {t('learn.chartEmpty')}
        </Typography>
      ) : (
        <Button
          variant="ghost"
          isCompact
          className="-mb-2"
          label={t(isListVisible ? 'learn.hideDays' : 'learn.showDays')}
          onPress={() => setIsListVisible(!isListVisible)}
        />
      )}
    </Card>
  );
}
