import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThemeContext } from '@/hooks/use-theme';
import { PALETTES, type ThemeName } from '@/lib/theme';

function createVariables(theme: ThemeName): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(PALETTES[theme]).map(([token, color]) => [`--${token}`, color])),
  );
}

const VARIABLES = { dark: createVariables('dark'), light: createVariables('light') };

/** Fills its parent and applies `theme` to the colour classes and `usePalette` below it. */
export function ThemeScope({ theme, children }: { theme: ThemeName; children: ReactNode }): ReactElement {
  return (
    <ThemeContext.Provider value={theme}>
      <View className="flex-1" style={VARIABLES[theme]}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}
