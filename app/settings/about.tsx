import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AboutTopic } from '@/components/settings/about-topic';
import { ListCard } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { HeroPanel } from '@/components/ui/hero-panel';
import { ListRow } from '@/components/ui/list-row';
import { Logo } from '@/components/ui/logo';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Typography } from '@/components/ui/typography';
import { useServices } from '@/hooks/use-services';

export default function AboutRoute(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <HeroPanel className="flex-row items-center gap-4">
          <Logo size={76} />
          <View className="flex-1">
            <Typography variant="title" color="white">
              {t('common.appName')}
            </Typography>
            <Typography variant="small" color="white">
              {t('common.tagline')}
            </Typography>
            <Typography variant="small" color="white" className="mt-1" selectable>
              {t('about.version', { version: device.appVersion })}
            </Typography>
          </View>
        </HeroPanel>
        <GroupLabel label={t('about.accuracy')} />
        <ListCard>
          <AboutTopic topic="modelWritten" />
        </ListCard>
        <GroupLabel label={t('about.privacy')} />
        <ListCard>
          <AboutTopic topic="records" />
          <AboutTopic topic="translation" />
          <AboutTopic topic="sensors" />
          <AboutTopic topic="ads" />
        </ListCard>
        <GroupLabel label={t('about.credits')} />
        <ListCard>
          <AboutTopic topic="data" />
          <ListRow
            icon="document-text"
            tone="blue"
            title={t('about.licences')}
            onPress={() => router.push('/settings/licences')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
