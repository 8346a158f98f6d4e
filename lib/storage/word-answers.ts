import type { Answer, Game } from '@/lib/study/rounds';

import { queryEntryIds } from './rows';
import type { SqlReader, Transaction } from './user-database';

/** Lists the words whose latest answer in `game` was right, or was wrong, oldest answer first. */
export function listAnsweredIds(database: SqlReader, game: Game, isCorrect: boolean): Promise<string[]> {
  return queryEntryIds(
    database,
    'SELECT entry_id FROM word_answers WHERE game = ? AND is_correct = ? ORDER BY answered_at',
    [game, Number(isCorrect)],
  );
}

export function saveWordAnswer(
  transaction: Transaction,
  game: Game,
  answer: Answer,
  now: Date,
): Promise<void> {
  return transaction.runStatement(
    'INSERT OR REPLACE INTO word_answers (game, entry_id, is_correct, answered_at) VALUES (?, ?, ?, ?)',
    [game, answer.entry.id, Number(answer.isCorrect), now.toISOString()],
  );
}
