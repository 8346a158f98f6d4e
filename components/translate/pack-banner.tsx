import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useConnectionType } from '@/hooks/use-connection-type';
import { useInstalledPackCount, usePackState } from '@/hooks/use-packs';
import { LANGUAGES } from '@/lib/language';

function openPacks(): void {
  router.push('/packs');
}

/** Says where a translation will run. */
export function PackBanner(): ReactElement | null {
  const { t } = useTranslation();
  const installedCount = useInstalledPackCount();
  const isOffline = useConnectionType() === 'offline';
  const isDownloading = [usePackState('tl'), usePackState('ja')].some(
    ({ status }) => status === 'downloading',
  );
  if (installedCount === undefined) return null;

  if (installedCount === LANGUAGES.length) {
    return (
      <Touchable
        onPress={openPacks}
        className="min-h-11 flex-row items-center gap-2.5 rounded-control bg-green-soft px-3.5 py-2"
      >
        <Icon name="checkmark-circle" size={18} color="green" />
        <Typography variant="small" className="flex-1">
          {t('translate.packsReady')}
        </Typography>
        <Icon name="chevron-forward" size={18} color="green" />
      </Touchable>
    );
  }
  const missingTitle = t(installedCount === 0 ? 'translate.noPacks' : 'translate.onePack');
  return (
    <NoticeBanner
      tone="amber"
      icon={isOffline ? 'cloud-offline-outline' : 'cloud-download-outline'}
      title={isDownloading ? t('translate.packsDownloading') : missingTitle}
      message={t(isOffline ? 'translate.needsPacks' : 'translate.privacy')}
      action={{
        label: t(isDownloading ? 'translate.viewProgress' : 'translate.downloadPacks'),
        onPress: openPacks,
      }}
    />
  );
}
