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
    lapses INTEGER NOT NULL,
    first_review_date TEXT NOT NULL,
    reviewed_at TEXT NOT NULL
  );
  CREATE INDEX cards_by_due_time ON cards (due_at);
  CREATE INDEX cards_by_first_review ON cards (first_review_date);

  -- The latest answer to each word in Word Quiz, Spelling and Match Pairs.
  CREATE TABLE word_answers (
    game TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    is_correct INTEGER NOT NULL,
    answered_at TEXT NOT NULL,
    PRIMARY KEY (game, entry_id)
  );
  CREATE INDEX word_answers_by_time ON word_answers (game, is_correct, answered_at, entry_id);

  CREATE TABLE game_results (
    id TEXT PRIMARY KEY,
    game TEXT NOT NULL,
    source TEXT NOT NULL,
    total INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    duration_seconds INTEGER NOT NULL,
    -- JSON: an array of entry ids.
    mistakes TEXT NOT NULL,
    is_retry INTEGER NOT NULL,
    finished_at TEXT NOT NULL
  );
  CREATE INDEX game_results_by_game ON game_results (game, total, duration_seconds);

  CREATE TABLE daily_activity (
    date TEXT PRIMARY KEY,
    words_studied INTEGER NOT NULL,
    goal_met INTEGER NOT NULL,
    is_announced INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE badges (id TEXT PRIMARY KEY, earned_at TEXT NOT NULL, is_announced INTEGER NOT NULL DEFAULT 0);
  `,
];
