import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette, useThemeName } from '@/hooks/use-theme';
import { containsJapanese } from '@/lib/japanese/kana';

import { getFontStyle } from './fonts';

/** There is no `maxLength`, because it breaks Japanese composition: show a counter and validate instead. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  value: string;
  /**
   * Selects the Japanese font before any text is typed, so that it does not change during composition.
   * The default is whether the interface is in Japanese.
   */
  isJapanese?: boolean;
  ref?: Ref<TextInput>;
}

/** A borderless text input in the app's font and colours. Pass `value` back exactly as it was typed. */
export function TextField({ isJapanese, style, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const { i18n } = useTranslation();
  const expectsJapanese = isJapanese ?? i18n.language === 'ja';
  const fontStyle = getFontStyle(400, expectsJapanese || containsJapanese(inputProps.value));
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.blue}
      keyboardAppearance={useThemeName()}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
      style={[
        { fontSize: 17, color: palette.text, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
        fontStyle,
        style,
      ]}
    />
  );
}
