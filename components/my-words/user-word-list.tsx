import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/ad-slot';
import { CardList } from '@/components/ui/card-list';
import { QueryView } from '@/components/ui/query-view';
import { useUserEntries } from '@/hooks/use-entries';
import { useUndoableDeletion } from '@/hooks/use-user-data';
import { deleteUserWord } from '@/lib/storage/user-words';

import { DeletableEntryRow } from './deletable-entry-row';
import { EmptyListView } from './empty-list-view';

export function UserWordList(): ReactElement {
  const { t } = useTranslation();
  const deleteWord = useUndoableDeletion(deleteUserWord);
  return (
    <QueryView query={useUserEntries()}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyListView
            icon="person"
            tone="violet"
            title={t('myWords.noWords')}
            message={t('myWords.noWordsMessage')}
            actions={[{ label: t('word.add'), icon: 'add', onPress: () => router.push('/word/new') }]}
          />
        ) : (
          <>
            <CardList
              items={entries}
              getKey={({ id }) => id}
              renderRow={(entry) => (
                <DeletableEntryRow
                  entry={entry}
                  onDelete={() => deleteWord(entry.id, t('word.deleted', { word: entry.tl }))}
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
