import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from '@/components/dictionary/entry-row';
import { CardList } from '@/components/ui/card-list';
import { HalfWidthCell } from '@/components/ui/half-width-cell';
import { IconSquare } from '@/components/ui/icon-square';
import { QueryView } from '@/components/ui/query-view';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useCategoryEntries } from '@/hooks/use-categories';
import { useUserEntries } from '@/hooks/use-entries';
import type { CategoryId } from '@/lib/dictionary/categories';
import { GAMES } from '@/lib/study/rounds';

import { useCategoryTitles } from './category-list';
import { GAME_ICONS, openGame } from './game-links';

function GameShortcuts({ categoryId }: { categoryId: CategoryId }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mx-1.5 mb-1.5 flex-row flex-wrap">
      {GAMES.map((game) => (
        <HalfWidthCell key={game}>
          <Touchable
            onPress={() => openGame(game, categoryId)}
            className="min-h-[52px] grow flex-row items-center gap-2 rounded-control border border-border bg-surface p-2"
          >
            <IconSquare {...GAME_ICONS[game]} size={34} />
            <Typography variant="small" weight={600} className="shrink">
              {t(`learn.${game}`)}
            </Typography>
          </Touchable>
        </HalfWidthCell>
      ))}
    </View>
  );
}

export function CategoryWords({ categoryId }: { categoryId: CategoryId }): ReactElement {
  const getTitles = useCategoryTitles();
  const entriesQuery = useCategoryEntries(categoryId);
  const { data: userEntries = [] } = useUserEntries();
  return (
    <>
      <ScreenHeader {...getTitles(categoryId)} />
      <QueryView query={entriesQuery}>
        {(entries) => (
          <CardList
            items={[...userEntries.filter((entry) => entry.categoryId === categoryId), ...entries]}
            getKey={({ id }) => id}
            renderRow={(entry) => <EntryRow entry={entry} />}
            header={<GameShortcuts categoryId={categoryId} />}
            onEndReached={() => void entriesQuery.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </QueryView>
    </>
  );
}
