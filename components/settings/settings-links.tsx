import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_LANGUAGE_SEGMENTS } from '@/components/onboarding/language-choices';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useInstalledPackCount } from '@/hooks/use-packs';
import { useSetting } from '@/hooks/use-settings';

export function SettingsLinks(): ReactElement {
  const { t } = useTranslation();
  const interfaceLanguage = useSetting('interfaceLanguage');
  const packCount = useInstalledPackCount();
  return (
    <ListCard>
      <ListRow
        icon="language"
        tone="violet"
        title={t('settings.languageAndTheme')}
        value={INTERFACE_LANGUAGE_SEGMENTS.find(({ value }) => value === interfaceLanguage)?.label}
        onPress={() => router.push('/settings/language')}
      />
      <ListRow
        icon="cloud-download"
        tone="cyan"
        title={t('packs.title')}
        value={packCount ? t('settings.packsReady', { count: packCount }) : undefined}
        onPress={() => router.push('/packs')}
      />
      <ListRow
        icon="archive"
        tone="green"
        title={t('backup.title')}
        onPress={() => router.push('/settings/backup')}
      />
      <ListRow
        icon="chatbubble-ellipses"
        tone="pink"
        title={t('feedback.title')}
        onPress={() => router.push('/feedback')}
      />
      <ListRow
        icon="information-circle"
        tone="blue"
        title={t('about.title')}
        onPress={() => router.push('/settings/about')}
      />
    </ListCard>
  );
}
