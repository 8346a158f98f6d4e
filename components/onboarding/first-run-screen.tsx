import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HeroPanel } from '@/components/ui/hero-panel';
import { Logo } from '@/components/ui/logo';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { useAppData } from '@/hooks/use-app-data';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';

import { LanguageChoices } from './language-choices';

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { dictionary } = useAppData();
  const studyLanguage = useSetting('studyLanguage');
  // A learner of Tagalog thinks of the Japanese word first, and the reverse.
  const lastDirection = studyLanguage === 'tl' ? 'ja-tl' : 'tl-ja';
  const updateSettings = useUpdateSettings();
  const { data: entryCount } = useQuery({
    queryKey: ['entry-count'],
    queryFn: () => dictionary.getEntryCount(),
  });
  return (
    <Screen>
      <ScreenScrollView contentContainerClassName="justify-center pt-4">
        <HeroPanel className="max-h-[520px] grow items-center justify-center pb-4 pt-2">
          <Logo size={88} />
          <Typography role="heading" variant="display" color="white">
            {t('common.appName')}
          </Typography>
          <Typography color="white" className="text-center">
            {t('common.tagline')}
          </Typography>
          <Typography variant="small" color="white" className="mt-1 min-h-[18px] text-center">
            {entryCount !== undefined && t('app.wordCount', { count: entryCount })}
          </Typography>
        </HeroPanel>
        <LanguageChoices />
        <Typography variant="small" color="muted" className="text-center">
          {t('app.noAccount')}
        </Typography>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('app.getStarted')}
          onPress={() => updateSettings({ studyLanguage, lastDirection, isFirstRunComplete: true })}
        />
      </ScreenFooter>
    </Screen>
  );
}
