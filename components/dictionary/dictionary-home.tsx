import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { GroupLabel } from '@/components/ui/group-label';
import { Typography } from '@/components/ui/typography';
import { useRecordsWithEntries } from '@/hooks/use-entries';
import type { Direction } from '@/lib/language';
import { listHistory } from '@/lib/storage/history';

import { EntryRow } from './entry-row';
import { WordOfDayCard } from './word-of-day-card';

const RECENT_ITEM_COUNT = 20;

/** Each shows a kind of input that search understands. */
const SUGGESTED_QUERIES: Record<Direction, string[]> = {
  'tl-ja': ['salamat', 'kumakain', 'suweldo', 'ospital'],
  'ja-tl': ['いえ', 'byouin', '食べました', '在留カード'],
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
    <>
      <GroupLabel label={t('dictionary.trySearching')} />
      <Card className="gap-3">
        <Typography color="secondary">{t(`dictionary.searchTip-${direction}`)}</Typography>
        <View className="flex-row flex-wrap gap-2">
          {SUGGESTED_QUERIES[direction].map((query) => (
            <ChoiceChip key={query} label={query} onPress={() => onSearch(query)} />
          ))}
        </View>
      </Card>
    </>
  );
}

/** What the Dictionary shows while the query is empty. */
export const DictionaryHome = memo(function DictionaryHome({
  direction,
  showsWordOfDay,
  onSearch,
}: DictionaryHomeProps): ReactElement {
  const { t } = useTranslation();
  const { data: recentItems = [], isPending } = useRecordsWithEntries(['recent'], (database) =>
    listHistory(database, RECENT_ITEM_COUNT),
  );
  const openHistory = (): void => router.navigate({ pathname: '/my-words', params: { segment: 'history' } });
  const header = (
    <View className="gap-2">
      {showsWordOfDay && <WordOfDayCard />}
      {recentItems.length > 0 && (
        <GroupLabel label={t('dictionary.recent')} className="pt-0">
          <Button
            label={t('dictionary.seeAll')}
            variant="ghost"
            isCompact
            className="-mr-3"
            onPress={openHistory}
          />
        </GroupLabel>
      )}
      {recentItems.length === 0 && !isPending && (
        <SearchSuggestions direction={direction} onSearch={onSearch} />
      )}
    </View>
  );
  return (
    <CardList
      items={recentItems}
      header={header}
      getKey={(item) => item.entryId}
      renderRow={(item) => <EntryRow entry={item.entry} japaneseWord={item.japaneseWord} />}
    />
  );
});
