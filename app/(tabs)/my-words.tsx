import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookmarkList } from '@/components/my-words/bookmark-list';
import { ClearHistoryButton } from '@/components/my-words/clear-history-button';
import { FavouriteList } from '@/components/my-words/favourite-list';
import { HistoryList } from '@/components/my-words/history-list';
import { UserWordList } from '@/components/my-words/user-word-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';

const LISTS = {
  favourites: FavouriteList,
  history: HistoryList,
  words: UserWordList,
  bookmarks: BookmarkList,
};
const SEGMENT_NAMES = Object.keys(LISTS) as (keyof typeof LISTS)[];

export default function MyWordsRoute(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENT_NAMES.find((name) => name === parameters.segment) ?? 'favourites';
  const List = LISTS[segment];
  return (
    <Screen isTab>
      <ScreenHeader leading="none" title={t('tabs.myWords')}>
        {segment === 'history' && <ClearHistoryButton />}
        {(segment === 'favourites' || segment === 'words') && (
          <IconButton icon="add" label={t('word.add')} onPress={() => router.push('/word/new')} />
        )}
      </ScreenHeader>
      <View className="px-5 pb-3 pt-1">
        <SegmentedControl
          label={t('tabs.myWords')}
          segments={SEGMENT_NAMES.map((name) => ({ value: name, label: t(`myWords.${name}`) }))}
          value={segment}
          onChange={(name) => router.setParams({ segment: name })}
        />
      </View>
      <List />
    </Screen>
  );
}
