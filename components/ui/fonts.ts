import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
  ...Ionicons.font,
};

export type FontWeight = 400 | 500 | 600 | 700;

const LEXEND_FAMILIES: Record<FontWeight, string> = {
  400: 'Lexend_400Regular',
  500: 'Lexend_500Medium',
  600: 'Lexend_600SemiBold',
  700: 'Lexend_700Bold',
};

/**
 * Latin text is Lexend. Japanese text is the system font: iOS needs it named, or a phone set to English
 * draws Chinese glyph forms; on Android a config plugin adds Japanese to the locale list instead.
 */
export function getFontStyle(weight: FontWeight, isJapanese: boolean): TextStyle {
  if (!isJapanese) return { fontFamily: LEXEND_FAMILIES[weight], fontWeight: 'normal' };
  return { fontFamily: Platform.OS === 'ios' ? 'Hiragino Sans' : 'sans-serif', fontWeight: `${weight}` };
}
