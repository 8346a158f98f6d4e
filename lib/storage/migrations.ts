/**
 * MIGRATIONS[n] takes user.db from version n to n + 1. A released migration never changes: append one.
 * Instants are ISO 8601 in UTC, and dates are local YYYY-MM-DD. `entry_id` is a built-in or a user
 * word's id, and has no foreign key because the built-in entries are in another file.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE user_words (
    id TEXT PRIMARY KEY,
    tl TEXT NOT NULL,
    ja TEXT NOT NULL,
    reading TEXT,
    pos TEXT,
    category_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  -- japanese_word is the sense that led the screen in JA→TL, and null in TL→JA.
  CREATE TABLE history (
    entry_id TEXT NOT NULL,
    japanese_word TEXT,
    viewed_at TEXT NOT NULL,
    PRIMARY KEY (entry_id, viewed_at)
  );
  CREATE INDEX history_by_time ON history (viewed_at);

  CREATE TABLE favourites (entry_id TEXT PRIMARY KEY, japanese_word TEXT, added_at TEXT NOT NULL);

  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    direction TEXT NOT NULL,
    source_text TEXT NOT NULL,
    result_text TEXT NOT NULL,
    -- JSON: the readings, glosses and approximate mark of each sentence.
    sentences TEXT NOT NULL,
    origin TEXT NOT NULL,
    file_name TEXT,
    engine TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE cards (
    entry_id TEXT PRIMARY KEY,
    ease REAL NOT NULL,
    interval_days REAL NOT NULL,
    due_at TEXT NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL
  );
  `,
];
