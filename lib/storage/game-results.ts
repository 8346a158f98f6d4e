import { PAIR_COUNT, type RoundResult } from '@/lib/study/rounds';

import { queryNumber, RANDOM_ID_SQL } from './rows';
import type { SqlReader, Transaction } from './user-database';

export function insertRoundResult(transaction: Transaction, result: RoundResult, now: Date): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO game_results (id, game, source, total, correct, duration_seconds, mistakes, is_retry, finished_at)
     VALUES (${RANDOM_ID_SQL}, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      result.game,
      result.source,
      result.total,
      result.correct,
      result.durationSeconds,
      JSON.stringify(result.mistakenEntryIds),
      Number(result.isRetry),
      now.toISOString(),
    ],
  );
}

/** Returns the shortest time in seconds for a full Match Pairs grid; a smaller grid sets no record. */
export async function getBestMatchTime(database: SqlReader): Promise<number | null> {
  const [row] = await database.queryRows<{ seconds: number | null }>(
    "SELECT min(duration_seconds) AS seconds FROM game_results WHERE game = 'match' AND total = ?",
    [PAIR_COUNT],
  );
  return row?.seconds ?? null;
}

/** Returns the best Word Quiz score, leaving out retries of mistakes. */
export function getBestQuizScore(database: SqlReader): Promise<number> {
  return queryNumber(
    database,
    "SELECT max(correct) AS value FROM game_results WHERE game = 'quiz' AND NOT is_retry",
  );
}
