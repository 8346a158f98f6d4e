import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LanguageSquare } from '@/components/ui/language-square';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import { formatDate, formatFileSize } from '@/lib/i18n/format';
import type { Language } from '@/lib/language';
import type { PackState } from '@/lib/services/translator';
import { DOWNLOAD_SHARE } from '@/lib/translation/client/install-pack';
import { isUpdateAvailable } from '@/lib/translation/client/pack-updates';
import type { PackRelease } from '@/lib/translation/manifest';

interface PackCardProps {
  language: Language;
  state: PackState;
  /** The pack on the server; undefined while that is unknown. */
  release: PackRelease | undefined;
  onDownload(): void;
  onCancel(): void;
  onDelete(): void;
}

const TAG_APPEARANCES = {
  ready: { tone: 'green', icon: 'checkmark-circle' },
  updateAvailable: { tone: 'blue', icon: 'arrow-up-circle' },
  downloading: { tone: 'blue' },
  installing: { tone: 'blue' },
  failed: { tone: 'red', icon: 'alert-circle' },
} satisfies Record<string, Omit<ComponentProps<typeof Tag>, 'label'>>;

function getTagName(state: PackState, release: PackRelease | undefined): keyof typeof TAG_APPEARANCES | null {
  if (state.status === 'downloading') return state.progress < DOWNLOAD_SHARE ? 'downloading' : 'installing';
  if (state.status === 'ready') return isUpdateAvailable(state, release) ? 'updateAvailable' : 'ready';
  return state.status === 'failed' ? 'failed' : null;
}

/** Before a download, its cost in data and storage; afterwards, the storage that deleting frees. */
function describeSize({ installed }: PackState, release: PackRelease | undefined, t: TFunction): string {
  if (installed) return t('packs.installedSize', { size: formatFileSize(installed.installedSizeBytes) });
  if (!release) return t('packs.sizeUnknown');
  return t('packs.downloadSize', {
    size: formatFileSize(release.sizeBytes),
    installedSize: formatFileSize(release.installedSizeBytes),
  });
}

function FooterRow({ caption, children }: { caption: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Typography variant="small" color="muted" className="grow basis-32">
        {caption}
      </Typography>
      <View className="max-w-full flex-row flex-wrap justify-end gap-2">{children}</View>
    </View>
  );
}

function DownloadFooter({
  progress,
  language,
  release,
  onCancel,
}: PackCardProps & { progress: number }): ReactElement {
  const { t } = useTranslation();
  const receivedShare = Math.min(1, progress / DOWNLOAD_SHARE);
  const sizes = release && {
    received: formatFileSize(release.sizeBytes * receivedShare),
    size: formatFileSize(release.sizeBytes),
  };
  const caption = (
    <>
      <Typography color="text" weight={600}>{`${Math.round(progress * 100)}%`}</Typography>
      {sizes && ` · ${t('packs.progress', sizes)}`}
    </>
  );
  return (
    <>
      <ProgressBar progress={progress} label={t(`common.${language}`)} />
      <FooterRow caption={caption}>
        <Button isCompact variant="neutral" icon="close" label={t('common.cancel')} onPress={onCancel} />
      </FooterRow>
    </>
  );
}

function StatusCaption({ state }: { state: PackState }): ReactNode {
  const { t } = useTranslation();
  const interfaceLanguage = useSetting('interfaceLanguage');
  if (state.status === 'failed') {
    return (
      <Typography color="secondary" aria-live="polite">
        {t(`packs.reason-${state.reason}`)}
        {state.installed && ` ${t('packs.previousKept')}`}
      </Typography>
    );
  }
  if (!state.installed) return t('packs.notDownloaded');
  return t('packs.downloadedOn', {
    date: formatDate(new Date(state.installed.installedAt), interfaceLanguage),
  });
}

function IdleFooter({ state, release, onDownload, onDelete }: PackCardProps): ReactElement {
  const { t } = useTranslation();
  const isFailed = state.status === 'failed';
  // A damaged pack can be deleted too, which clears the failure.
  const canDelete = state.installed !== null || (isFailed && state.reason === 'corrupt');
  return (
    <>
      <View className="h-px bg-border" />
      <FooterRow caption={<StatusCaption state={state} />}>
        {canDelete && (
          <Button
            isCompact
            variant="neutral"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={onDelete}
          />
        )}
        {state.status === 'none' && (
          <Button isCompact icon="cloud-download-outline" label={t('packs.download')} onPress={onDownload} />
        )}
        {isFailed && <Button isCompact icon="refresh" label={t('common.retry')} onPress={onDownload} />}
        {!isFailed && isUpdateAvailable(state, release) && (
          <Button isCompact icon="cloud-download-outline" label={t('packs.update')} onPress={onDownload} />
        )}
      </FooterRow>
    </>
  );
}

export function PackCard(props: PackCardProps): ReactElement {
  const { t } = useTranslation();
  const { language, state, release } = props;
  const tagName = getTagName(state, release);
  return (
    <Card role="group" aria-label={t(`common.${language}`)} className="gap-3">
      <View className="flex-row items-center gap-3">
        <LanguageSquare language={language} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Typography role="heading" variant="strong">
              {t(`common.${language}`)}
            </Typography>
            {tagName && <Tag label={t(`packs.${tagName}`)} {...TAG_APPEARANCES[tagName]} />}
          </View>
          <Typography variant="small" color="muted">
            {describeSize(state, release, t)}
          </Typography>
        </View>
      </View>
      {state.status === 'downloading' ? (
        <DownloadFooter {...props} progress={state.progress} />
      ) : (
        <IdleFooter {...props} />
      )}
    </Card>
  );
}
