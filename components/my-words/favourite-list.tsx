import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/ad-slot';
import { CardList } from '@/components/ui/card-list';
import { QueryView } from '@/components/ui/query-view';
import { useRecordsWithEntries } from '@/hooks/use-entries';
import { useUndoableDeletion } from '@/hooks/use-user-data';
import { deleteFavourite, listFavourites } from '@/lib/storage/favourites';

import { DeletableEntryRow } from './deletable-entry-row';
import { EmptyListView } from './empty-list-view';

export function FavouriteList(): ReactElement {
  const { t } = useTranslation();
  const removeFavourite = useUndoableDeletion(deleteFavourite);
  return (
    <QueryView query={useRecordsWithEntries(['favourites'], listFavourites)}>
      {(favourites) =>
        favourites.length === 0 ? (
          <EmptyListView
            icon="heart"
            tone="pink"
            title={t('myWords.noFavourites')}
            message={t('myWords.noFavouritesMessage')}
          />
        ) : (
          <>
            <CardList
              items={favourites}
              getKey={({ entryId }) => entryId}
              renderRow={({ entryId, entry, japaneseWord }) => (
                <DeletableEntryRow
                  entry={entry}
                  japaneseWord={japaneseWord}
                  onDelete={() =>
                    removeFavourite(entryId, t('myWords.removed', { word: japaneseWord ?? entry.tl }))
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
