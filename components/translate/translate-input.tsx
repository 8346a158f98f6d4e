import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { mergeClassNames } from '@/components/ui/class-names';
import { FieldError } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { Typography } from '@/components/ui/typography';
import { showToast } from '@/hooks/toast';
import { useDictation } from '@/hooks/use-dictation';
import { useShakeStyle } from '@/hooks/use-motion';
import { useServices } from '@/hooks/use-services';
import type { TranslateForm } from '@/hooks/use-translate-form';
import { getSourceLanguage } from '@/lib/language';
import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

import { SourceRomaji } from './source-romaji';

export function TranslateInput({ form }: { form: TranslateForm }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { text, inputError, task } = form;
  const language = getSourceLanguage(form.direction);
  const dictation = useDictation(language);
  const [isFocused, setIsFocused] = useState(false);
  const shakeStyle = useShakeStyle(inputError !== null);
  const errorMessage = inputError && t(`translate.${inputError}`, { limit: MAX_TEXT_LENGTH });

  async function pasteText(): Promise<void> {
    // A refused paste permission reads as an empty clipboard.
    const clipboardText = await sharing.readClipboardText().catch(() => '');
    if (clipboardText.trim() === '') showToast({ kind: 'info', message: t('translate.clipboardEmpty') });
    else form.insertText(clipboardText);
  }

  return (
    <Animated.View style={[{ gap: 8 }, shakeStyle]}>
      <View
        className={mergeClassNames(
          'rounded-card border border-outline bg-surface p-px',
          (isFocused || dictation.isListening) && 'border-2 border-blue p-0',
          inputError && 'border-2 border-red p-0',
        )}
      >
        <View className="flex-row items-start pr-1.5 pt-1.5">
          <TextField
            multiline
            value={text}
            onChangeText={form.changeText}
            isJapanese={language === 'ja'}
            aria-label={t('translate.inputLabel')}
            accessibilityHint={errorMessage ?? undefined}
            placeholder={t(`translate.placeholder-${language}`)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className={mergeClassNames(
              'max-h-44 flex-1 py-2.5 pl-3.5 md:max-h-72',
              task.state.status === 'idle' ? 'min-h-[124px] md:min-h-72' : 'min-h-11',
            )}
          />
          {text !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('common.clear')}
              onPress={() => form.changeText('')}
            />
          )}
        </View>
        {task.state.status === 'done' && <SourceRomaji result={task.state.result} className="px-3.5 pb-1" />}
        <View className="flex-row flex-wrap items-center justify-end gap-2 px-3 pb-3 pt-1">
          <IconButton
            icon="clipboard-outline"
            variant="raised"
            label={t('translate.paste')}
            onPress={() => void pasteText()}
          />
          {dictation.isListening && (
            <IconButton
              icon="stop"
              variant="primary"
              label={t('translate.stopDictation')}
              onPress={dictation.stopListening}
            />
          )}
          {!dictation.isListening && !dictation.isDenied && (
            <IconButton
              icon="mic-outline"
              variant="raised"
              label={t('translate.dictate')}
              onPress={() => dictation.startListening(form.insertText)}
            />
          )}
          {dictation.isListening ? (
            <Typography variant="small" weight={500} color="blue" aria-live="polite" className="grow">
              {t('translate.listening')}
            </Typography>
          ) : (
            <Typography
              variant="micro"
              weight={400}
              color={inputError === 'tooLong' ? 'red' : 'muted'}
              className="grow"
            >
              {t('translate.counter', { length: text.length, limit: MAX_TEXT_LENGTH })}
            </Typography>
          )}
          <Button
            isCompact
            label={t('translate.action')}
            isDisabled={dictation.isListening}
            isBusy={task.state.status === 'translating'}
            onPress={form.submitText}
          />
        </View>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </Animated.View>
  );
}
