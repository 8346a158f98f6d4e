import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundView } from '@/components/app/not-found-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { WordDetail } from '@/components/word/word-detail';
import { useWordDetails } from '@/hooks/use-entries';

export default function WordRoute(): ReactElement {
  const { id, ja, form } = useLocalSearchParams<{ id: string; ja?: string; form?: string }>();
  const detailsQuery = useWordDetails({ entryId: id, japaneseWord: ja ?? null });
  return (
    <Screen>
      {!detailsQuery.isSuccess && <ScreenHeader title="" />}
      <QueryView query={detailsQuery}>
        {(details) =>
          details ? <WordDetail details={details} searchedForm={form} /> : <NotFoundView subject="word" />
        }
      </QueryView>
    </Screen>
  );
}
