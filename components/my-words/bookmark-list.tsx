import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdSlot } from '@/components/ads/ad-slot';
import { Card } from '@/components/ui/card';
import { LIST_PROPS } from '@/components/ui/card-list';
import { QueryView } from '@/components/ui/query-view';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useDayLabel } from '@/hooks/use-day-label';
import { useUndoableDeletion, useUserQuery } from '@/hooks/use-user-data';
import { deleteBookmark, listBookmarks, type BookmarkPreview } from '@/lib/storage/bookmarks';

import { EmptyListView } from './empty-list-view';

const ORIGIN_ICONS = {
  typed: 'text',
  file: 'document-text-outline',
  scan: 'camera-outline',
  phrase: 'chatbubbles-outline',
} as const;

interface BookmarkCardProps {
  bookmark: BookmarkPreview;
  dayLabel: string;
  onDelete(): void;
}

function BookmarkCard({ bookmark, dayLabel, onDelete }: BookmarkCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, origin, fileName, sourceText, text } = bookmark;
  return (
    <Card className="mb-3 p-0">
      <SwipeRow key={id} onDelete={onDelete}>
        {(swipeButtonProps) => (
          <Touchable
            {...swipeButtonProps}
            feedback="fill"
            onPress={() => router.push({ pathname: '/bookmark/[id]', params: { id } })}
            className="gap-1 p-4"
          >
            <View className="mb-1 flex-row items-center justify-between gap-3">
              <Tag icon={ORIGIN_ICONS[origin]} label={fileName ?? t(`bookmarks.${origin}`)} />
              <Typography variant="small" color="muted">
                {dayLabel}
              </Typography>
            </View>
            <Typography color="secondary" numberOfLines={2}>
              {sourceText}
            </Typography>
            <Typography variant="reading" weight={500} numberOfLines={2}>
              {text}
            </Typography>
          </Touchable>
        )}
      </SwipeRow>
    </Card>
  );
}

export function BookmarkList(): ReactElement {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const removeBookmark = useUndoableDeletion(deleteBookmark);
  return (
    <QueryView query={useUserQuery(['bookmarks'], listBookmarks)}>
      {(bookmarks) =>
        bookmarks.length === 0 ? (
          <EmptyListView
            icon="bookmark"
            tone="blue"
            title={t('bookmarks.emptyTitle')}
            message={t('bookmarks.emptyMessage')}
            actions={[
              {
                label: t('bookmarks.emptyAction'),
                icon: 'language',
                onPress: () => router.navigate('/translate'),
              },
            ]}
          />
        ) : (
          <>
            <FlashList
              {...LIST_PROPS}
              data={bookmarks}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <BookmarkCard
                  bookmark={item}
                  dayLabel={getDayLabel(item.createdAt)}
                  onDelete={() => removeBookmark(item.id, t('bookmarks.removed'))}
                />
              )}
            />
            <AdSlot />
          </>
        )
      }
    </QueryView>
  );
}
