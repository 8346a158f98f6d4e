import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showToast } from '@/hooks/toast';
import { useAppData } from '@/hooks/use-app-data';
import { useUserEntries } from '@/hooks/use-entries';
import { useServices } from '@/hooks/use-services';
import { useUserMutation } from '@/hooks/use-user-data';
import { isDuplicateWord, userWordInputSchema, type UserWordInput } from '@/lib/dictionary/user-word';
import { saveUserWord } from '@/lib/storage/user-words';

import { CategoryField, PartOfSpeechField, WordTextField } from './word-fields';

interface WordFormProps {
  /** Null for a new word. */
  wordId: string | null;
  initialValues: UserWordInput;
  onSaved(wordId: string): void;
}

export function WordForm({ wordId, initialValues, onSaved }: WordFormProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { dictionary } = useAppData();
  const { data: userEntries = [] } = useUserEntries();
  const [duplicateInput, setDuplicateInput] = useState<UserWordInput | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(userWordInputSchema),
    defaultValues: initialValues,
  });
  const saving = useUserMutation((transaction, input: UserWordInput, now) =>
    saveUserWord(transaction, wordId, input, now),
  );
  const savedId = saving.data;

  // An effect, so that DiscardGuard has been switched off before the screen closes.
  const finishSaving = useEffectEvent((id: string) => {
    showToast({ kind: 'success', message: t('word.saved') });
    onSaved(id);
  });
  useEffect(() => {
    if (savedId) finishSaving(savedId);
  }, [savedId]);

  async function submitWord(input: UserWordInput): Promise<void> {
    const otherEntries = userEntries.filter((entry) => entry.id !== wordId);
    if (await isDuplicateWord(dictionary, otherEntries, input)) setDuplicateInput(input);
    else saving.mutate(input);
  }

  return (
    <>
      <ScreenHeader leading="close" title={t(wordId ? 'word.edit' : 'word.add')} />
      <ScreenScrollView>
        <WordTextField control={control} name="tl" />
        <WordTextField control={control} name="ja" />
        <WordTextField control={control} name="reading" />
        <PartOfSpeechField control={control} />
        <CategoryField control={control} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('word.save')}
          icon="checkmark"
          isBusy={formState.isSubmitting || saving.isPending || saving.isSuccess}
          onPress={() => void handleSubmit(submitWord, () => device.playHaptic('error'))()}
        />
      </ScreenFooter>
      <ConfirmDialog
        isVisible={duplicateInput !== null}
        icon="copy"
        tone="amber"
        title={t('word.duplicateTitle')}
        message={t('word.duplicateMessage', { tl: duplicateInput?.tl, ja: duplicateInput?.ja })}
        confirmLabel={t('word.saveAnyway')}
        onCancel={() => setDuplicateInput(null)}
        onConfirm={() => {
          if (duplicateInput) saving.mutate(duplicateInput);
          setDuplicateInput(null);
        }}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !savedId} />
    </>
  );
}
