import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { WordForm } from '@/components/word/word-form';

export default function NewWordRoute(): ReactElement {
  const { tl = '', ja = '' } = useLocalSearchParams<{ tl?: string; ja?: string }>();
  return (
    <Screen>
      <WordForm
        wordId={null}
        initialValues={{ tl, ja, reading: '', pos: null, categoryId: null }}
        onSaved={(id) => router.replace({ pathname: '/word/[id]', params: { id } })}
      />
    </Screen>
  );
}
