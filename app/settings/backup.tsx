import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupContents } from '@/components/settings/backup-contents';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { GroupLabel } from '@/components/ui/group-label';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Typography } from '@/components/ui/typography';
import { useBackupExport, useBackupImport } from '@/hooks/use-backup';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { formatDate } from '@/lib/i18n/format';
import { MAX_BACKUP_MEGABYTES } from '@/lib/storage/backup/format';

export default function BackupRoute(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useSetting('interfaceLanguage');
  const exporting = useBackupExport();
  const { isBusy, pickedBackup, errorCode, pickBackup, confirmImport, cancelImport } = useBackupImport();
  const backupDate = pickedBackup && formatDate(new Date(pickedBackup.exportedAt), language, clock.getNow());
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScreenScrollView>
        <Typography color="secondary" className="px-1">
          {t('backup.explanation')}
        </Typography>
        <Button
          label={t('backup.export')}
          icon="download-outline"
          isBusy={exporting.isPending}
          onPress={exporting.mutate}
        />
        <Button
          label={t('backup.import')}
          icon="folder-open-outline"
          variant="neutral"
          isBusy={isBusy}
          onPress={pickBackup}
        />
        {errorCode && (
          <NoticeBanner
            tone="red"
            icon="alert-circle"
            title={t('backup.refusedTitle')}
            message={t(`backup.${errorCode}`, { megabytes: MAX_BACKUP_MEGABYTES })}
          />
        )}
        <GroupLabel label={t('backup.contents')} />
        <BackupContents />
        <Typography variant="small" color="muted" className="px-1">
          {t('backup.alsoIncluded')}
        </Typography>
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={pickedBackup !== null}
        icon="archive"
        tone="green"
        title={t('backup.confirmTitle')}
        message={t('backup.confirmMessage', { date: backupDate })}
        confirmLabel={t('backup.confirm')}
        onConfirm={confirmImport}
        onCancel={cancelImport}
      />
    </Screen>
  );
}
