import { getLocalDate } from '@/lib/dates';
import type { BadgeId } from '@/lib/study/badges';

import { queryNumber } from './rows';
import { applyDailyGoal } from './study-records';
import type { SqlReader, Transaction } from './user-database';

export interface Achievements {
  isGoalMet: boolean;
  badgeIds: BadgeId[];
}

/** Whether a badge, or the goal of `today`, has been reached and not announced. */
export async function hasNewAchievements(
  database: SqlReader,
  today: string,
  dailyGoal: number,
): Promise<boolean> {
  const sql = `
    SELECT EXISTS (SELECT 1 FROM badges WHERE NOT is_announced) OR EXISTS (
      SELECT 1 FROM daily_activity WHERE date = ? AND (goal_met OR words_studied >= ?) AND NOT is_announced
    ) AS value`;
  return (await queryNumber(database, sql, [today, dailyGoal])) === 1;
}

/** Returns what has not been announced and marks it, so that each achievement is returned once. */
export async function claimAchievements(
  transaction: Transaction,
  dailyGoal: number,
  now: Date,
): Promise<Achievements> {
  // Lowering the goal can meet it without an answer.
  await applyDailyGoal(transaction, dailyGoal, now);
  const days = await transaction.queryRows(
    'UPDATE daily_activity SET is_announced = 1 WHERE date = ? AND goal_met AND NOT is_announced RETURNING date',
    [getLocalDate(now)],
  );
  const badges = await transaction.queryRows<{ id: BadgeId }>(
    'UPDATE badges SET is_announced = 1 WHERE NOT is_announced RETURNING id',
  );
  return { isGoalMet: days.length > 0, badgeIds: badges.map(({ id }) => id) };
}
