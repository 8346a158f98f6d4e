import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GameTiles } from '@/components/learn/game-tiles';
import { GoalCard } from '@/components/learn/goal-card';
import { SourceSelector } from '@/components/learn/source-selector';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDailySummary } from '@/hooks/use-study';
import type { StudySource } from '@/lib/study/sources';

export default function LearnRoute(): ReactElement {
  const { t } = useTranslation();
  const [source, setSource] = useState<StudySource>('all');
  return (
    <Screen isTab>
      <ScreenHeader leading="none" title={t('tabs.learn')}>
        <IconButton icon="stats-chart" label={t('learn.progress')} onPress={() => router.push('/progress')} />
      </ScreenHeader>
      <QueryView query={useDailySummary()}>
        {(summary) => (
          <ScreenScrollView>
            <GoalCard summary={summary} />
            <SourceSelector source={source} onChange={setSource} />
            <GameTiles source={source} />
            <ListCard>
              <ListRow
                icon="grid"
                tone="violet"
                title={t('learn.categories')}
                subtitle={t('learn.categoriesSubtitle')}
                onPress={() => router.push('/categories')}
              />
            </ListCard>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
