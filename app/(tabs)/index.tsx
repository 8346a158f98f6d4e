import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { DictionaryContent } from '@/components/dictionary/dictionary-content';
import { DictionaryHeader } from '@/components/dictionary/dictionary-header';
import { DirectionToggle } from '@/components/ui/direction-toggle';
import { IconButton } from '@/components/ui/icon-button';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useBackButton } from '@/hooks/use-back-button';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { containsJapanese } from '@/lib/japanese/kana';

export default function DictionaryRoute(): ReactElement {
  const { t } = useTranslation();
  const direction = useSetting('lastDirection');
  const updateSettings = useUpdateSettings();
  const fieldRef = useRef<TextInput>(null);
  const [{ text, inputTime }, setInput] = useState({ text: '', inputTime: 0 });
  const setText = useCallback(
    (newText: string) => setInput({ text: newText, inputTime: performance.now() }),
    [],
  );
  const [hasOpenedSearch, setHasOpenedSearch] = useState(false);
  const isSearching = hasOpenedSearch || text !== '';

  const closeSearch = useCallback(() => {
    fieldRef.current?.blur();
    setText('');
    setHasOpenedSearch(false);
  }, [setText]);
  useBackButton(isSearching, closeSearch);

  // The Search shortcut opens /?focus=search.
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  useEffect(() => {
    if (focus !== 'search') return;
    fieldRef.current?.focus();
    router.setParams({ focus: undefined });
  }, [focus]);

  return (
    <Screen isTab>
      {!isSearching && <DictionaryHeader />}
      <View className="gap-3 px-5 py-3">
        <View className="flex-row items-center gap-2.5">
          {isSearching && <IconButton icon="chevron-back" label={t('common.back')} onPress={closeSearch} />}
          <View className="flex-1">
            <SearchField
              ref={fieldRef}
              placeholder={t(`dictionary.search-${direction}`)}
              isJapanese={direction === 'ja-tl'}
              value={text}
              onChangeText={setText}
              onFocus={() => setHasOpenedSearch(true)}
            />
          </View>
        </View>
        <DirectionToggle
          direction={direction}
          onChange={(lastDirection) => updateSettings({ lastDirection })}
        />
        {direction === 'tl-ja' && containsJapanese(text) && (
          <NoticeBanner
            tone="blue"
            icon="swap-horizontal"
            title={t('common.looksJapanese')}
            message={t('dictionary.switchQuestion')}
            action={{ label: t('common.switch'), onPress: () => updateSettings({ lastDirection: 'ja-tl' }) }}
          />
        )}
      </View>
      <DictionaryContent
        query={text.trim()}
        inputTime={inputTime}
        direction={direction}
        showsWordOfDay={!isSearching}
        onSearch={setText}
      />
    </Screen>
  );
}
