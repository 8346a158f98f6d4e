import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { GroupLabel } from '@/components/ui/group-label';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Typography } from '@/components/ui/typography';
import { goBack } from '@/hooks/navigation';
import { useSetting } from '@/hooks/use-settings';
import { useUndoableDeletion, useUserQuery } from '@/hooks/use-user-data';
import type { Entry } from '@/lib/dictionary/entry';
import { formatDate } from '@/lib/i18n/format';
import { deleteUserWord, findUserWord } from '@/lib/storage/user-words';

function openEditor(wordId: string): void {
  router.push({ pathname: '/word/edit', params: { id: wordId } });
}

/** Edit and Delete, for the header of a user word. */
export function UserWordButtons({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteWord = useUndoableDeletion(deleteUserWord);
  return (
    <>
      <IconButton icon="create-outline" label={t('word.edit')} onPress={() => openEditor(entry.id)} />
      <IconButton
        icon="trash-outline"
        color="red"
        label={t('word.deleteWord')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="trash"
        tone="red"
        title={t('word.deleteTitle', { word: entry.tl })}
        message={t('word.deleteMessage')}
        confirmLabel={t('common.delete')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          goBack();
          deleteWord(entry.id, t('word.deleted', { word: entry.tl }));
        }}
      />
    </>
  );
}

export function UserWordSection({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('interfaceLanguage');
  const { data: word } = useUserQuery(['user-word', entry.id], (database) =>
    findUserWord(database, entry.id),
  );
  return (
    <>
      <GroupLabel label={t('word.yourWord')}>
        <Typography variant="micro" weight={400} color="muted">
          {word && t('word.addedOn', { date: formatDate(new Date(word.createdAt), language) })}
        </Typography>
      </GroupLabel>
      <ListCard>
        {entry.senses[0].reading === '' && (
          <ListRow
            icon="create-outline"
            tone="blue"
            title={t('word.addReading')}
            subtitle={t('word.placeholder-reading')}
            onPress={() => openEditor(entry.id)}
          />
        )}
        <ListRow
          icon="albums"
          tone="pink"
          title={t('word.studyWithFlashcards')}
          onPress={() => router.push({ pathname: '/games/flashcards', params: { source: 'mine' } })}
        />
      </ListCard>
    </>
  );
}
