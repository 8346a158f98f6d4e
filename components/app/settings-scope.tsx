import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { AchievementAnnouncer } from '@/components/learn/achievement-announcer';
import { StatusToast } from '@/components/ui/status-toast';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useSetting } from '@/hooks/use-settings';

/** Applies the theme and interface language settings to everything below it. */
export function SettingsScope({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const interfaceLanguage = useSetting('interfaceLanguage');
  const themePreference = useSetting('theme');
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themePreference === 'system' ? systemTheme : themePreference;

  useEffect(() => {
    if (i18n.language !== interfaceLanguage) void i18n.changeLanguage(interfaceLanguage);
  }, [i18n, interfaceLanguage]);

  return (
    <ThemeScope theme={theme}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      {children}
      <StatusToast />
      <AchievementAnnouncer />
    </ThemeScope>
  );
}
