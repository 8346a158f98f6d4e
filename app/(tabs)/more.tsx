import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoveAdsCard } from '@/components/settings/remove-ads-card';
import { SettingsLinks } from '@/components/settings/settings-links';
import { StudySettings } from '@/components/settings/study-settings';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Typography } from '@/components/ui/typography';
import { useServices } from '@/hooks/use-services';

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen isTab>
      <ScreenHeader leading="none" title={t('tabs.more')} />
      <ScreenScrollView>
        <RemoveAdsCard />
        <StudySettings />
        <SettingsLinks />
        <Typography variant="micro" weight={400} color="muted" className="text-center">
          {t('settings.version', { version: device.appVersion })}
        </Typography>
      </ScreenScrollView>
    </Screen>
  );
}
