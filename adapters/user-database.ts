import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/lib/services/database';

import { wrapExpoDatabase } from './sqlite';

export async function openUserDatabase(): Promise<SqlDatabase> {
  // A retry or a recreated Android activity opens it again. With a shared connection, Android would close
  // it for both callers when the earlier one is garbage-collected.
  return wrapExpoDatabase(await openDatabaseAsync('user.db', { useNewConnection: true }));
}
