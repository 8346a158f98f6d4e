export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection: expo-sqlite on the phone, node-sqlite3-wasm on Node. */
export interface SqlDatabase {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens the bundled, read-only dictionary, installing it first after an app update. */
  openDictionaryDatabase(): Promise<SqlDatabase>;
  openUserDatabase(): Promise<SqlDatabase>;
}
