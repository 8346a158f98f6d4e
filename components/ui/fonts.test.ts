import { Platform } from 'react-native';

import { getFontStyle } from './fonts';

jest.mock('@expo/vector-icons/Ionicons', () => ({ font: {} }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'Hiragino Sans'],
  ['android', 'sans-serif'],
] as const)('Japanese text on %s uses %s, which has Japanese glyph forms', (platform, fontFamily) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(getFontStyle(700, true)).toEqual({ fontFamily, fontWeight: '700' });
});

it('Latin text selects its weight by font file, so that Android does not fall back to the system font', () => {
  expect(getFontStyle(700, false)).toEqual({ fontFamily: 'Lexend_700Bold', fontWeight: 'normal' });
});
