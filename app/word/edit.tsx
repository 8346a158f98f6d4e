import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundView } from '@/components/app/not-found-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WordForm } from '@/components/word/word-form';
import { goBack } from '@/hooks/navigation';
import { useUserQuery } from '@/hooks/use-user-data';
import { findUserWord } from '@/lib/storage/user-words';

export default function EditWordRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return (
    <Screen>
      <QueryView query={useUserQuery(['user-word', id], (database) => findUserWord(database, id))}>
        {(word) =>
          word ? (
            <WordForm wordId={word.id} initialValues={word} onSaved={goBack} />
          ) : (
            <NotFoundView subject="word" />
          )
        }
      </QueryView>
    </Screen>
  );
}
