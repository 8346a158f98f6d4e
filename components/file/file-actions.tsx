import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SpeechToggleButton } from '@/components/ui/speech-toggle-button';
import { openShare } from '@/hooks/navigation';
import { useBookmark } from '@/hooks/use-bookmark';
import { useSaveTranslation } from '@/hooks/use-save-translation';
import { getTargetLanguage } from '@/lib/language';
import type { TranslationRecord } from '@/lib/translation/result';

/** Disabled while `record` is null, that is, until every paragraph is translated. */
export function FileActions({ record }: { record: TranslationRecord | null }): ReactElement {
  const { t } = useTranslation();
  const saveTranslation = useSaveTranslation();
  const { isBookmarked, toggleBookmark } = useBookmark(record);
  return (
    <View className="flex-row items-center gap-2">
      <Button
        icon="download-outline"
        label={t('share.saveText')}
        isDisabled={!record}
        onPress={() => record && saveTranslation(record)}
        className="flex-1"
      />
      {record && (
        <SpeechToggleButton
          text={record.text}
          language={getTargetLanguage(record.direction)}
          label={t('common.speak')}
        />
      )}
      <IconButton
        icon="share-social-outline"
        label={t('common.share')}
        isDisabled={!record}
        onPress={() => record && openShare(record)}
      />
      <IconButton
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        color={isBookmarked ? 'blue' : undefined}
        label={t('translate.bookmark')}
        isSelected={isBookmarked}
        isDisabled={!record}
        onPress={toggleBookmark}
      />
    </View>
  );
}
