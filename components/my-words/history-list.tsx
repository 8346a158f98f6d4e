import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/ad-slot';
import { CardList } from '@/components/ui/card-list';
import { QueryView } from '@/components/ui/query-view';
import { Typography } from '@/components/ui/typography';
import { useDayLabel } from '@/hooks/use-day-label';
import { useRecordsWithEntries } from '@/hooks/use-entries';
import { useUndoableDeletion } from '@/hooks/use-user-data';
import { formatTime } from '@/lib/i18n/format';
import { deleteEntryHistory, listHistory } from '@/lib/storage/history';

import { DeletableEntryRow } from './deletable-entry-row';
import { EmptyListView } from './empty-list-view';

const PAGE_SIZE = 200;

export function HistoryList(): ReactElement {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const removeEntry = useUndoableDeletion(deleteEntryHistory);
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <QueryView query={useRecordsWithEntries(['history', limit], (database) => listHistory(database, limit))}>
      {(items) =>
        items.length === 0 ? (
          <EmptyListView
            icon="time"
            tone="blue"
            title={t('myWords.noHistory')}
            message={t('myWords.noHistoryMessage')}
          />
        ) : (
          <>
            <CardList
              items={items}
              getKey={({ entryId }) => entryId}
              getGroupLabel={({ viewedAt }) => getDayLabel(viewedAt)}
              onEndReached={() => setLimit(items.length + PAGE_SIZE)}
              renderRow={({ entryId, entry, japaneseWord, viewedAt }) => (
                <DeletableEntryRow
                  entry={entry}
                  japaneseWord={japaneseWord}
                  trailing={
                    <Typography variant="small" color="muted">
                      {formatTime(new Date(viewedAt))}
                    </Typography>
                  }
                  onDelete={() =>
                    removeEntry(entryId, t('myWords.removed', { word: japaneseWord ?? entry.tl }))
                  }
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
