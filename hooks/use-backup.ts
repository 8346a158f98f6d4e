import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/lib/errors';
import {
  BACKUP_ERROR_CODES,
  readBackupFile,
  type Backup,
  type BackupErrorCode,
} from '@/lib/storage/backup/format';
import { exportBackup, importBackup } from '@/lib/storage/backup/transfer';

import { showToast } from './toast';
import { useAppData } from './use-app-data';
import { useReminderSwitch } from './use-reminder';
import { useServices } from './use-services';
import { useUserMutation } from './use-user-data';

/** Some Android file providers report a .json file as one of the last two. */
const BACKUP_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

export function useBackupExport(): UseMutationResult<'saved' | 'cancelled', Error, void> {
  const { t } = useTranslation();
  const { clock, files } = useServices();
  const { userDatabase } = useAppData();
  return useMutation({
    mutationFn: async () =>
      files.saveTextFile(
        await userDatabase.runTransaction((transaction) => exportBackup(transaction, clock.getNow())),
      ),
    onSuccess(outcome) {
      if (outcome === 'saved') showToast({ kind: 'success', message: t('backup.exported') });
    },
    onError: () => showToast({ kind: 'error', message: t('common.saveFailed') }),
  });
}

export interface BackupImport {
  isBusy: boolean;
  /** A valid backup that waits for confirmation. */
  pickedBackup: Backup | null;
  errorCode: BackupErrorCode | null;
  pickBackup(): void;
  confirmImport(): void;
  cancelImport(): void;
}

export function useBackupImport(): BackupImport {
  const { t } = useTranslation();
  const { files } = useServices();
  const { settingsStore } = useAppData();
  const reminderSwitch = useReminderSwitch();
  const importing = useUserMutation(importBackup);
  const picking = useMutation({
    async mutationFn() {
      const file = await files.pickFile(BACKUP_MIME_TYPES);
      return file && readBackupFile(file);
    },
  });

  function applySettings({ reminderOn, ...settings }: Backup['settings']): void {
    settingsStore.setState(settings);
    // A new phone has not allowed notifications yet, so this goes through the switch.
    if (reminderOn !== undefined) reminderSwitch.setIsOn(reminderOn);
    const { interfaceLanguage } = settingsStore.getState();
    showToast({ kind: 'success', message: t('backup.imported', { lng: interfaceLanguage }) });
  }

  return {
    isBusy: picking.isPending || importing.isPending,
    pickedBackup: picking.data ?? null,
    errorCode: picking.error && getErrorCode(picking.error, BACKUP_ERROR_CODES, 'unreadable'),
    pickBackup: () => picking.mutate(),
    cancelImport: picking.reset,
    confirmImport() {
      const backup = picking.data;
      if (!backup) return;
      picking.reset();
      // This promise settles even after the screen has closed. useUserMutation reports a failure.
      importing.mutateAsync(backup).then(
        () => applySettings(backup.settings),
        () => undefined,
      );
    },
  };
}
