import { BADGE_IDS, BADGE_TARGETS, type BadgeId } from '@/lib/study/badges';
import { getBestStreak } from '@/lib/study/streaks';

import { listMetDates } from './daily-activity';
import { getBestQuizScore } from './game-results';
import { insertRowIfAbsent, queryNumber } from './rows';
import type { SqlReader, Transaction } from './user-database';

/** Returns the count that is compared with the badge's target. */
export async function measureBadge(database: SqlReader, badgeId: BadgeId): Promise<number> {
  switch (badgeId) {
    case 'firstWord':
      return queryNumber(database, 'SELECT EXISTS (SELECT 1 FROM history) AS value');
    case 'collector':
      return queryNumber(database, 'SELECT count(*) AS value FROM favourites');
    case 'quizMaster':
      return getBestQuizScore(database);
    case 'streak7':
    case 'streak30':
      return getBestStreak(await listMetDates(database));
  }
}

/** Maps each earned badge to the instant when it was earned. */
export async function getEarnedBadges(database: SqlReader): Promise<Map<BadgeId, string>> {
  const rows = await database.queryRows<{ id: BadgeId; earned_at: string }>(
    'SELECT id, earned_at FROM badges',
  );
  return new Map(rows.map((row) => [row.id, row.earned_at]));
}

/** Stores each of `badgeIds` whose target is reached. Call it in the transaction that changes the count. */
export async function awardBadges(
  transaction: Transaction,
  now: Date,
  badgeIds: readonly BadgeId[] = BADGE_IDS,
): Promise<void> {
  const earnedBadges = await getEarnedBadges(transaction);
  for (const id of badgeIds.filter((badgeId) => !earnedBadges.has(badgeId))) {
    if ((await measureBadge(transaction, id)) >= BADGE_TARGETS[id])
      await insertRowIfAbsent(transaction, 'badges', { id, earned_at: now.toISOString() });
  }
}
