import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { GroupLabel } from '@/components/ui/group-label';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { ScreenScrollView } from '@/components/ui/screen';
import { showToast } from '@/hooks/toast';
import { useConnectionType } from '@/hooks/use-connection-type';
import { useInstalledPackCount, usePackReleases, usePackState } from '@/hooks/use-packs';
import { useServices } from '@/hooks/use-services';
import { formatFileSize } from '@/lib/i18n/format';
import { LANGUAGES, type Language } from '@/lib/language';
import type { PackRelease } from '@/lib/translation/manifest';

import { PackCard } from './pack-card';
import { PacksHero } from './packs-hero';

/** Returns a function that says how much mobile data the packs of `languages` use. */
function useDataCostMessage(releases: PackRelease[]): (languages: readonly Language[]) => string {
  const { t } = useTranslation();
  return (languages) => {
    const sizeBytes = releases
      .filter(({ lang }) => languages.includes(lang))
      .reduce((sum, release) => sum + release.sizeBytes, 0);
    return sizeBytes > 0
      ? t('packs.meteredSize', { size: formatFileSize(sizeBytes) })
      : t('packs.meteredUnknownSize');
  };
}

function ConnectionNotice({
  isPackMissing,
  dataCostMessage,
}: {
  isPackMissing: boolean;
  dataCostMessage: string;
}): ReactElement {
  const { t } = useTranslation();
  const connectionType = useConnectionType();
  if (isPackMissing && connectionType === 'metered') {
    return (
      <NoticeBanner tone="amber" icon="cellular" title={t('packs.meteredTitle')} message={dataCostMessage} />
    );
  }
  if (isPackMissing && connectionType === 'offline') {
    return (
      <NoticeBanner
        tone="amber"
        icon="cloud-offline"
        title={t('packs.offlineTitle')}
        message={t('packs.offlineMessage')}
      />
    );
  }
  return <NoticeBanner tone="blue" icon="information-circle-outline" message={t('packs.dictionaryNote')} />;
}

export function PacksView(): ReactElement | null {
  const { t } = useTranslation();
  const { network, translator } = useServices();
  const states = { tl: usePackState('tl'), ja: usePackState('ja') };
  const installedCount = useInstalledPackCount();
  const { data: releases = [] } = usePackReleases();
  const getDataCostMessage = useDataCostMessage(releases);
  const [unconfirmedDownloads, setUnconfirmedDownloads] = useState<readonly Language[]>([]);
  const [unconfirmedDeletion, setUnconfirmedDeletion] = useState<Language | null>(null);
  if (installedCount === undefined) return null;

  const missingLanguages = LANGUAGES.filter((language) => !states[language].installed);
  const isDownloading = LANGUAGES.some((language) => states[language].status === 'downloading');

  function startDownloads(languages: readonly Language[]): void {
    setUnconfirmedDownloads([]);
    languages.forEach((language) => void translator.downloadPack(language));
  }

  async function requestDownloads(languages: readonly Language[]): Promise<void> {
    if ((await network.getConnectionType()) === 'metered') setUnconfirmedDownloads(languages);
    else startDownloads(languages);
  }

  function deletePack(language: Language): void {
    setUnconfirmedDeletion(null);
    translator
      .deletePack(language)
      .catch(() => showToast({ kind: 'error', message: t('common.actionFailed') }));
  }

  return (
    <ScreenScrollView>
      <PacksHero
        installedCount={installedCount}
        onDownloadBoth={
          installedCount === 0 && !isDownloading ? () => void requestDownloads(LANGUAGES) : undefined
        }
      />
      <GroupLabel label={t(installedCount === 0 ? 'packs.available' : 'packs.onThisPhone')} />
      {LANGUAGES.map((language) => (
        <PackCard
          key={language}
          language={language}
          state={states[language]}
          release={releases.find(({ lang }) => lang === language)}
          onDownload={() => void requestDownloads([language])}
          onCancel={() => translator.cancelDownload(language)}
          onDelete={() => setUnconfirmedDeletion(language)}
        />
      ))}
      <ConnectionNotice
        isPackMissing={missingLanguages.length > 0}
        dataCostMessage={getDataCostMessage(missingLanguages)}
      />
      {unconfirmedDownloads.length > 0 && (
        <ConfirmDialog
          isVisible
          icon="cellular"
          tone="amber"
          title={t('packs.meteredConfirmTitle')}
          message={getDataCostMessage(unconfirmedDownloads)}
          confirmLabel={t('packs.download')}
          onConfirm={() => startDownloads(unconfirmedDownloads)}
          onCancel={() => setUnconfirmedDownloads([])}
        />
      )}
      {unconfirmedDeletion && (
        <ConfirmDialog
          isVisible
          icon="trash"
          tone="red"
          title={t('packs.deleteTitle', { language: t(`common.${unconfirmedDeletion}`) })}
          message={t('packs.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletePack(unconfirmedDeletion)}
          onCancel={() => setUnconfirmedDeletion(null)}
        />
      )}
    </ScreenScrollView>
  );
}
