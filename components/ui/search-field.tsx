import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends Pick<TextFieldProps, 'value' | 'ref' | 'isJapanese'> {
  placeholder: string;
  onChangeText(text: string): void;
  onFocus?(): void;
}

/** Above this font scale, a placeholder of several words overflows the field of a small phone. */
const MAX_FONT_SCALE_FOR_FULL_PLACEHOLDER = 1.1;

export function SearchField({ placeholder, onFocus, ...fieldProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = PixelRatio.getFontScale() > MAX_FONT_SCALE_FOR_FULL_PLACEHOLDER;
  return (
    <View
      className={mergeClassNames(
        'min-h-[54px] flex-row items-center gap-2.5 rounded-control bg-surface',
        isFocused ? 'border-2 border-blue pl-[15px] pr-[3px]' : 'border border-outline pl-4 pr-1',
      )}
    >
      {!isFocused && <Icon name="search" color="muted" />}
      <TextField
        {...fieldProps}
        role="searchbox"
        aria-label={placeholder}
        placeholder={isTextLarge ? t('common.search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        className="min-h-[50px] flex-1"
      />
      {fieldProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clear')}
          onPress={() => fieldProps.onChangeText('')}
        />
      )}
    </View>
  );
}
