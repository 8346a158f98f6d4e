import { createContext, useContext } from 'react';

import { PALETTES, type Palette, type ThemeName } from '@/lib/theme';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

/** The active palette, for props that take a colour instead of a class name. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
