import { endOfDay } from 'date-fns/endOfDay';

import { getLocalDate } from '@/lib/dates';
import { gradeCard, type CardState, type Grade } from '@/lib/study/scheduler';

import { queryEntryIds, queryNumber } from './rows';
import type { SqlReader, Transaction } from './user-database';

/** The rule of `getDueTime`, where ?1 is now and ?2 is the end of today. */
const IS_DUE_SQL = 'due_at <= ?2 AND (interval_days >= 1 OR due_at <= ?1)';

function listCardIdsByDueTime(database: SqlReader, condition: string, now: Date): Promise<string[]> {
  return queryEntryIds(database, `SELECT entry_id FROM cards WHERE ${condition} ORDER BY due_at`, [
    now.toISOString(),
    endOfDay(now).toISOString(),
  ]);
}

export function listDueCardIds(database: SqlReader, now: Date): Promise<string[]> {
  return listCardIdsByDueTime(database, IS_DUE_SQL, now);
}

export function listUpcomingCardIds(database: SqlReader, now: Date): Promise<string[]> {
  return listCardIdsByDueTime(database, `NOT (${IS_DUE_SQL})`, now);
}

export function listCardIds(database: SqlReader): Promise<string[]> {
  return queryEntryIds(database, 'SELECT entry_id FROM cards');
}

export function countCardsStartedOn(database: SqlReader, date: string): Promise<number> {
  return queryNumber(database, 'SELECT count(*) AS value FROM cards WHERE first_review_date = ?', [date]);
}

/** Maps each of `entryIds` that has a card to its state. */
export async function getCards(
  database: SqlReader,
  entryIds: readonly string[],
): Promise<Map<string, CardState>> {
  const rows = await database.queryRows<CardState & { entryId: string }>(
    `SELECT entry_id AS entryId, ease, interval_days AS intervalDays, due_at AS dueAt, reps, lapses
     FROM cards WHERE entry_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
  return new Map(rows.map(({ entryId, ...state }) => [entryId, state]));
}

/** Reschedules the card of `entryId`, creating it at its first grade. */
export async function saveCardGrade(
  transaction: Transaction,
  entryId: string,
  grade: Grade,
  now: Date,
): Promise<void> {
  const storedCard = (await getCards(transaction, [entryId])).get(entryId) ?? null;
  const { ease, intervalDays, dueAt, reps, lapses } = gradeCard(storedCard, grade, now);
  await transaction.runStatement(
    `INSERT INTO cards (entry_id, ease, interval_days, due_at, reps, lapses, first_review_date, reviewed_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (entry_id) DO UPDATE SET ease = ?2, interval_days = ?3, due_at = ?4, reps = ?5, lapses = ?6, reviewed_at = ?8`,
    [entryId, ease, intervalDays, dueAt, reps, lapses, getLocalDate(now), now.toISOString()],
  );
}
