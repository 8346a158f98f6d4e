import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
  ...Ionicons.font,
};

export type FontWeight = 400 | 500 | 600 | 700;

const LEXEND_STYLES = StyleSheet.create({
  400: { fontFamily: 'Lexend_400Regular', fontWeight: 'normal' },
  500: { fontFamily: 'Lexend_500Medium', fontWeight: 'normal' },
  600: { fontFamily: 'Lexend_600SemiBold', fontWeight: 'normal' },
  700: { fontFamily: 'Lexend_700Bold', fontWeight: 'normal' },
});

function createSystemFontStyles(fontFamily: string): Record<FontWeight, TextStyle> {
  return StyleSheet.create({
    400: { fontFamily, fontWeight: '400' },
    500: { fontFamily, fontWeight: '500' },
    600: { fontFamily, fontWeight: '600' },
    700: { fontFamily, fontWeight: '700' },
  });
}

const HIRAGINO_STYLES = createSystemFontStyles('Hiragino Sans');
const SANS_SERIF_STYLES = createSystemFontStyles('sans-serif');

/**
 * Latin text is Lexend. Japanese text is the system font: iOS needs it named, or a phone set to English
 * draws Chinese glyph forms; on Android a config plugin adds Japanese to the locale list instead.
 */
export function getFontStyle(weight: FontWeight, isJapanese: boolean): TextStyle {
  if (!isJapanese) return LEXEND_STYLES[weight];
  return (Platform.OS === 'ios' ? HIRAGINO_STYLES : SANS_SERIF_STYLES)[weight];
}
