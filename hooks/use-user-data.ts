import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { restoreRows, type DeletedRows } from '@/lib/storage/rows';
import type { SqlReader, Transaction } from '@/lib/storage/user-database';

import { showToast } from './toast';
import { useAppData } from './use-app-data';
import { useServices } from './use-services';

/** Every query whose key starts with this is refetched after a write to user.db. */
const USER_DATA_KEY = 'user';

/** With `keepsPreviousData`, the last result stays on screen while that of a changed `key` loads. */
export function useUserQuery<Result>(
  key: readonly unknown[],
  readData: (database: SqlReader) => Promise<Result>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Result> {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [USER_DATA_KEY, ...key],
    queryFn: () => readData(userDatabase),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Runs `writeData` in one transaction. A success refreshes the user queries; a failure shows a toast. */
export function useUserMutation<Input = void, Result = void>(
  writeData: (transaction: Transaction, input: Input, now: Date) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { userDatabase } = useAppData();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) =>
      userDatabase.runTransaction((transaction) => writeData(transaction, input, clock.getNow())),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [USER_DATA_KEY] }),
    onError: () => showToast({ kind: 'error', message: t('common.saveFailed') }),
  });
}

/** Returns a function that deletes the record with `recordId`, then shows `message` with an Undo button. */
export function useUndoableDeletion(
  deleteRecord: (transaction: Transaction, recordId: string) => Promise<DeletedRows[]>,
): (recordId: string, message: string) => void {
  const { t } = useTranslation();
  const deletion = useUserMutation(deleteRecord);
  const restoration = useUserMutation(restoreRows);
  return (recordId, message) => {
    const offerUndo = (rows: DeletedRows[]): void =>
      showToast({
        kind: 'success',
        message,
        action: { label: t('common.undo'), onPress: () => restoration.mutate(rows) },
      });
    // Unlike the callbacks of mutate, this promise settles after the deleted row has unmounted. onError reports a failure.
    deletion.mutateAsync(recordId).then(offerUndo, () => undefined);
  };
}
