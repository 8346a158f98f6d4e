import { useTranslation } from 'react-i18next';

import { findBookmarkId, toggleBookmark } from '@/lib/storage/bookmarks';
import type { TranslationRecord } from '@/lib/translation/result';

import { showToast } from './toast';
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
