import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundView } from '@/components/app/not-found-view';
import { BookmarkView } from '@/components/translate/bookmark-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useBookmarkSnapshot } from '@/hooks/use-bookmark';

export default function BookmarkRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <QueryView query={useBookmarkSnapshot(id)}>
        {(bookmark) => (bookmark ? <BookmarkView bookmark={bookmark} /> : <NotFoundView />)}
      </QueryView>
    </Screen>
  );
}
