import { openNodeDatabase } from '@/adapters/node/sqlite';

import { prepareUserDatabase } from './user-database';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

describe('migrations', () => {
  it('applies only the pending ones', async () => {
    const connection = openNodeDatabase();
    await prepareUserDatabase(connection, [FIRST_MIGRATION]);
    const database = await prepareUserDatabase(connection, [
      FIRST_MIGRATION,
      'ALTER TABLE notes ADD author TEXT',
    ]);
    expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept', author: null }]);
  });

  it('leaves the rows and the version unchanged when one fails midway', async () => {
    const connection = openNodeDatabase();
    await expect(
      prepareUserDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM notes; NOT SQL']),
    ).rejects.toThrow();
    expect(await connection.queryRows('SELECT text, user_version FROM notes, pragma_user_version')).toEqual([
      { text: 'kept', user_version: 1 },
    ]);
  });

  it('refuses a database from a newer version', async () => {
    const connection = openNodeDatabase();
    await connection.executeScript('PRAGMA user_version = 2');
    await expect(prepareUserDatabase(connection, [FIRST_MIGRATION])).rejects.toMatchObject({
      code: 'newer_version',
    });
  });
});

describe('transactions', () => {
  it('never shows a read the changes of a transaction that fails', async () => {
    const database = await prepareUserDatabase(openNodeDatabase(), [FIRST_MIGRATION]);
    const write = database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM notes');
      await new Promise((resolve) => setTimeout(resolve));
      throw new Error('interrupted');
    });
    const read = database.queryRows('SELECT text FROM notes');
    await expect(write).rejects.toThrow('interrupted');
    expect(await read).toEqual([{ text: 'kept' }]);
  });

  it('reports a full disk and stays usable', async () => {
    const connection = openNodeDatabase();
    const database = await prepareUserDatabase(connection, [FIRST_MIGRATION]);
    await connection.executeScript('PRAGMA max_page_count = 3');
    const write = database.runTransaction((transaction) =>
      transaction.runStatement('INSERT INTO notes VALUES (zeroblob(100000))'),
    );
    await expect(write).rejects.toThrow('full');
    await database.runTransaction((transaction) =>
      transaction.runStatement("INSERT INTO notes VALUES ('next')"),
    );
    expect(await database.queryRows('SELECT text FROM notes')).toEqual([{ text: 'kept' }, { text: 'next' }]);
  });
});
