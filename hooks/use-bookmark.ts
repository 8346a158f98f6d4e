import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { findBookmark, findBookmarkId, toggleBookmark, type Bookmark } from '@/lib/storage/bookmarks';
import type { TranslationRecord } from '@/lib/translation/result';

import { showToast } from './toast';
import { useAppData } from './use-app-data';
import { useServices } from './use-services';
import { useUserMutation, useUserQuery } from './use-user-data';

export interface BookmarkState {
  isBookmarked: boolean;
  toggleBookmark(): void;
}

/** With a null `record`, such as an unfinished translation, toggling does nothing. */
export function useBookmark(record: TranslationRecord | null): BookmarkState {
  const { t } = useTranslation();
  const { device } = useServices();
  const { data: bookmarkId } = useUserQuery(
    ['bookmark-id', record?.direction, record?.sourceText, record?.text],
    async (database) => record && findBookmarkId(database, record),
  );
  const toggle = useUserMutation(toggleBookmark);
  return {
    isBookmarked: Boolean(bookmarkId),
    toggleBookmark() {
      if (!record) return;
      device.playHaptic('selection');
      toggle.mutate(record, {
        onSuccess: (outcome) => showToast({ kind: 'success', message: t(`bookmarks.${outcome}`) }),
      });
    },
  };
}

/** Reads the bookmark once, so that its screen stays when the user removes it and can bookmark it again. */
export function useBookmarkSnapshot(bookmarkId: string): UseQueryResult<Bookmark | null> {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: ['bookmark', bookmarkId],
    queryFn: () => findBookmark(userDatabase, bookmarkId),
    gcTime: 0,
  });
}
