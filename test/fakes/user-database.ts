import { openNodeDatabase } from '@/adapters/node/sqlite';
import { prepareUserDatabase } from '@/lib/storage/user-database';

/** An empty, migrated user.db on real in-memory SQLite. */
export function createTestUserDatabase() {
  return prepareUserDatabase(openNodeDatabase());
}
