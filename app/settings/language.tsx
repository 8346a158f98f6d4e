import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoices } from '@/components/onboarding/language-choices';
import { GroupLabel } from '@/components/ui/group-label';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { THEME_PREFERENCES } from '@/lib/settings';

const THEME_ICONS = { dark: 'moon', light: 'sunny', system: 'phone-portrait-outline' } as const;

export default function LanguageRoute(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <ScreenHeader title={t('settings.languageAndTheme')} />
      <ScreenScrollView>
        <LanguageChoices />
        <GroupLabel label={t('settings.theme')} />
        <SegmentedControl
          label={t('settings.theme')}
          segments={THEME_PREFERENCES.map((theme) => ({
            value: theme,
            label: t(`settings.theme-${theme}`),
            icon: THEME_ICONS[theme],
          }))}
          value={useSetting('theme')}
          onChange={(theme) => updateSettings({ theme })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
