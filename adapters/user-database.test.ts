import { openDatabaseAsync } from 'expo-sqlite';

import { openUserDatabase } from './user-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens user.db in the default directory, with a connection that no earlier call shares', async () => {
  await openUserDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
});
