import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { GroupLabel } from '@/components/ui/group-label';
import { Typography } from '@/components/ui/typography';
import { useRecordsWithEntries } from '@/hooks/use-entries';
import { useIsTablet } from '@/hooks/use-is-tablet';
import type { Direction } from '@/lib/language';
import { listHistory } from '@/lib/storage/history';

import { CategoryShortcuts } from './category-shortcuts';
import { EntryRow } from './entry-row';
import { SeeAllLabel } from './see-all-label';
import { WordOfDayCard } from './word-of-day-card';

const RECENT_ITEM_COUNT = 20;
/** From this many recent items, the list fills the screen and the suggestions go. */
const FULL_LIST_ITEM_COUNT = 4;

/** Each shows a kind of input that search understands. */
const SUGGESTED_QUERIES: Record<Direction, string[]> = {
  'tl-ja': ['salamat', 'kumakain', 'suweldo', 'ospital', 'nagtatrabaho'],
  'ja-tl': ['いえ', 'byouin', '食べました', '在留カード', 'arigatou'],
};

export interface DictionaryHomeProps {
  direction: Direction;
  showsWordOfDay: boolean;
  onSearch(query: string): void;
}

function SearchSuggestions({
  direction,
  onSearch,
}: Omit<DictionaryHomeProps, 'showsWordOfDay'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pt-2">
      <GroupLabel label={t('dictionary.trySearching')} />
      <Card className="gap-3">
        <Typography color="secondary">{t(`dictionary.searchTip-${direction}`)}</Typography>
        <View className="flex-row flex-wrap gap-2">
          {SUGGESTED_QUERIES[direction].map((query) => (
            <ChoiceChip key={query} label={query} onPress={() => onSearch(query)} />
          ))}
        </View>
      </Card>
    </View>
  );
}

/** What the Dictionary shows while the query is empty. */
export const DictionaryHome = memo(function DictionaryHome({
  direction,
  showsWordOfDay,
  onSearch,
}: DictionaryHomeProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { data: recentItems = [], isPending } = useRecordsWithEntries(['recent'], (database) =>
    listHistory(database, RECENT_ITEM_COUNT),
  );
  const openHistory = (): void => router.navigate({ pathname: '/my-words', params: { segment: 'history' } });
  const showsSuggestions = !isPending && recentItems.length < FULL_LIST_ITEM_COUNT;
  const header = (
    <View className="gap-2">
      {showsWordOfDay && <WordOfDayCard />}
      {recentItems.length > 0 && <SeeAllLabel label={t('dictionary.recent')} onPress={openHistory} />}
    </View>
  );
  const footer = (
    <View className="gap-2">
      {showsSuggestions && <SearchSuggestions direction={direction} onSearch={onSearch} />}
      {isTablet && !isPending && <CategoryShortcuts />}
    </View>
  );
  return (
    <CardList
      items={recentItems}
      header={header}
      footer={footer}
      getKey={(item) => item.entryId}
      renderRow={(item) => <EntryRow entry={item.entry} japaneseWord={item.japaneseWord} />}
    />
  );
});
