import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/lib/services/database';

import { wrapExpoDatabase } from './sqlite';

export async function openUserDatabase(): Promise<SqlDatabase> {
  return wrapExpoDatabase(await openDatabaseAsync('user.db'));
}
