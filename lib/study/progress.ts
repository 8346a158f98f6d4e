import { subDays } from 'date-fns/subDays';

import { getLocalDate } from '@/lib/dates';
import { getEarnedBadges, measureBadge } from '@/lib/storage/badges';
import { isGoalMet, listDailyActivity, listMetDates, type DailyActivity } from '@/lib/storage/daily-activity';
import type { SqlReader } from '@/lib/storage/user-database';

import { BADGE_IDS, BADGE_TARGETS, type Badge } from './badges';
import { getStreaks, type Streaks } from './streaks';

const CHART_DAY_COUNT = 30;

export interface DailySummary {
  wordsStudied: number;
  isGoalMet: boolean;
  streaks: Streaks;
}

export interface Progress {
  streaks: Streaks;
  /** The last 30 dates, ending today. */
  days: DailyActivity[];
  badges: Badge[];
}

export async function loadDailySummary(
  database: SqlReader,
  now: Date,
  dailyGoal: number,
): Promise<DailySummary> {
  const today = getLocalDate(now);
  const [activity] = await listDailyActivity(database, today, today);
  return {
    wordsStudied: activity?.wordsStudied ?? 0,
    isGoalMet: await isGoalMet(database, today, dailyGoal),
    streaks: getStreaks(await listMetDates(database), today),
  };
}

async function loadChartDays(database: SqlReader, now: Date): Promise<DailyActivity[]> {
  const getDate = (index: number): string => getLocalDate(subDays(now, CHART_DAY_COUNT - 1 - index));
  const activities = await listDailyActivity(database, getDate(0), getLocalDate(now));
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = getDate(index);
    return (
      activities.find((activity) => activity.date === date) ?? { date, wordsStudied: 0, isGoalMet: false }
    );
  });
}

async function loadBadges(database: SqlReader, currentStreak: number): Promise<Badge[]> {
  const earnedBadges = await getEarnedBadges(database);
  return Promise.all(
    BADGE_IDS.map(async (id) => {
      const earnedAt = earnedBadges.get(id) ?? null;
      if (earnedAt) return { id, earnedAt, progress: BADGE_TARGETS[id] };
      // Only the current streak can still grow into a badge.
      const count = id === 'streak7' || id === 'streak30' ? currentStreak : await measureBadge(database, id);
      return { id, earnedAt, progress: Math.min(count, BADGE_TARGETS[id]) };
    }),
  );
}

export async function loadProgress(database: SqlReader, now: Date): Promise<Progress> {
  const streaks = getStreaks(await listMetDates(database), getLocalDate(now));
  return {
    streaks,
    days: await loadChartDays(database, now),
    badges: await loadBadges(database, streaks.current),
  };
}
