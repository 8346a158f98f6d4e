import type { SqlReader, Transaction } from './user-database';

export interface DailyActivity {
  date: string;
  wordsStudied: number;
  isGoalMet: boolean;
}

/** Lists the dates from `firstDate` to `lastDate` on which a word was studied, oldest first. */
export async function listDailyActivity(
  database: SqlReader,
  firstDate: string,
  lastDate: string,
): Promise<DailyActivity[]> {
  const rows = await database.queryRows<{ date: string; words_studied: number; goal_met: number }>(
    'SELECT date, words_studied, goal_met FROM daily_activity WHERE date BETWEEN ? AND ? ORDER BY date',
    [firstDate, lastDate],
  );
  return rows.map((row) => ({
    date: row.date,
    wordsStudied: row.words_studied,
    isGoalMet: row.goal_met === 1,
  }));
}

/** True once `date` has met any goal, and as soon as `dailyGoal` is lowered to its count. */
export async function isGoalMet(database: SqlReader, date: string, dailyGoal: number): Promise<boolean> {
  const [activity] = await listDailyActivity(database, date, date);
  return activity !== undefined && (activity.isGoalMet || activity.wordsStudied >= dailyGoal);
}

/** Lists the dates whose goal was met, oldest first. */
export async function listMetDates(database: SqlReader): Promise<string[]> {
  const rows = await database.queryRows<{ date: string }>(
    'SELECT date FROM daily_activity WHERE goal_met ORDER BY date',
  );
  return rows.map(({ date }) => date);
}

export function incrementWordsStudied(transaction: Transaction, date: string): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO daily_activity (date, words_studied, goal_met) VALUES (?, 1, 0)
     ON CONFLICT (date) DO UPDATE SET words_studied = words_studied + 1`,
    [date],
  );
}

/** Marks `date` as met when its count has reached `dailyGoal`, and returns whether that changed it. */
export async function markGoalIfReached(
  transaction: Transaction,
  date: string,
  dailyGoal: number,
): Promise<boolean> {
  const rows = await transaction.queryRows(
    'UPDATE daily_activity SET goal_met = 1 WHERE date = ? AND words_studied >= ? AND NOT goal_met RETURNING date',
    [date, dailyGoal],
  );
  return rows.length > 0;
}
