import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityChart } from '@/components/learn/activity-chart';
import { BadgeGrid } from '@/components/learn/badge-grid';
import { StreakCards } from '@/components/learn/streak-cards';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useStudyQuery } from '@/hooks/use-study';
import { loadProgress } from '@/lib/study/progress';

export default function ProgressRoute(): ReactElement {
  const { t } = useTranslation();
  const progressQuery = useStudyQuery(['progress'], ({ database, now }) => loadProgress(database, now));
  return (
    <Screen>
      <ScreenHeader title={t('learn.progress')} />
      <QueryView query={progressQuery}>
        {({ streaks, days, badges }) => (
          <ScreenScrollView>
            <StreakCards streaks={streaks} />
            <ActivityChart days={days} />
            <BadgeGrid badges={badges} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
