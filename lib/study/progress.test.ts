import { addDays } from 'date-fns/addDays';

import { claimAchievements, hasNewAchievements } from '@/lib/storage/achievements';
import { listCardIds } from '@/lib/storage/cards';
import { isGoalMet, listDailyActivity } from '@/lib/storage/daily-activity';
import { deleteFavourite } from '@/lib/storage/favourites';
import { getBestMatchTime } from '@/lib/storage/game-results';
import { clearHistory, recordLookup } from '@/lib/storage/history';
import { deleteUserWord, listUserEntries } from '@/lib/storage/user-words';
import { createLearner, getSampleEntry, NOON, PERFECT_QUIZ, type Learner } from '@/test/fixtures/study';

import type { BadgeId } from './badges';
import { loadDailySummary, loadProgress } from './progress';

const BAHAY = getSampleEntry('báhay');
const TODAY = '2027-01-10';

let learner: Learner;
beforeEach(async () => {
  learner = await createLearner();
});

async function recordAnswers(count: number, now = NOON, dailyGoal = 5) {
  for (let index = 0; index < count; index += 1) await learner.recordAnswer(BAHAY, { dailyGoal }, now);
}

function claimNewAchievements(dailyGoal = 5) {
  return learner.database.runTransaction((transaction) => claimAchievements(transaction, dailyGoal, NOON));
}

async function getBadge(badgeId: BadgeId, now = NOON) {
  return (await loadProgress(learner.database, now)).badges.find(({ id }) => id === badgeId)!;
}

describe('the daily goal', () => {
  it.each([
    [4, false],
    [5, true],
  ])('after %d answers of 5 has isGoalMet %s', async (count, expected) => {
    await recordAnswers(count);
    expect(await loadDailySummary(learner.database, NOON, 5)).toMatchObject({
      wordsStudied: count,
      isGoalMet: expected,
    });
  });

  it('does not count a skipped question', async () => {
    await learner.recordAnswer(BAHAY, { answer: { entry: BAHAY, isCorrect: false, isSkipped: true } });
    expect(await loadDailySummary(learner.database, NOON, 5)).toMatchObject({ wordsStudied: 0 });
  });

  it('counts each answer of a round that crosses midnight on its own local date', async () => {
    await recordAnswers(2, new Date(2027, 0, 10, 23, 59));
    await recordAnswers(1, new Date(2027, 0, 11, 0, 1));
    expect(await listDailyActivity(learner.database, TODAY, '2027-01-11')).toMatchObject([
      { date: TODAY, wordsStudied: 2 },
      { date: '2027-01-11', wordsStudied: 1 },
    ]);
  });

  it('keeps one row and the streak when travel from Tokyo to Manila takes the date back', async () => {
    await recordAnswers(5, new Date(2027, 0, 10, 8, 30));
    await recordAnswers(1, new Date(2027, 0, 11, 0, 30));
    const manilaTime = new Date(2027, 0, 10, 23, 30);
    await recordAnswers(1, manilaTime);
    expect(await loadDailySummary(learner.database, manilaTime, 5)).toEqual({
      wordsStudied: 6,
      isGoalMet: true,
      streaks: { current: 1, best: 1 },
    });
  });

  it('stays met when it is raised', async () => {
    await recordAnswers(5);
    expect(await isGoalMet(learner.database, TODAY, 30)).toBe(true);
  });

  it('starts the streak when it is lowered to today’s count', async () => {
    await recordAnswers(5, NOON, 10);
    await claimNewAchievements(5);
    expect((await loadProgress(learner.database, addDays(NOON, 1))).streaks.current).toBe(1);
  });
});

it('an answer to a word deleted during the round counts but leaves no card', async () => {
  const wordId = await learner.addUserWord('kapehan', 'カフェ');
  const [entry] = await listUserEntries(learner.database);
  await learner.database.runTransaction((transaction) => deleteUserWord(transaction, wordId));
  await learner.recordAnswer(entry!, { game: 'flashcards', grade: 'good' });
  expect(await listCardIds(learner.database)).toEqual([]);
  expect(await loadDailySummary(learner.database, NOON, 5)).toMatchObject({ wordsStudied: 1 });
});

it('the chart has the last 30 dates, with zero for those without study', async () => {
  await recordAnswers(3, addDays(NOON, -30));
  await recordAnswers(2, addDays(NOON, -29));
  const { days } = await loadProgress(learner.database, NOON);
  expect(days.map(({ wordsStudied }) => wordsStudied)).toEqual([2, ...Array(29).fill(0)]);
});

it('the best time counts only full grids', async () => {
  for (const [total, durationSeconds] of [
    [6, 30],
    [6, 24],
    [3, 5],
  ] as const) {
    await learner.recordAnswer(BAHAY, { result: { ...PERFECT_QUIZ, game: 'match', total, durationSeconds } });
  }
  expect(await getBestMatchTime(learner.database)).toBe(24);
});

describe('badges', () => {
  it('First Word stays after the history is cleared', async () => {
    await learner.database.runTransaction((transaction) =>
      recordLookup(transaction, { entryId: BAHAY.id, japaneseWord: null }, NOON),
    );
    await learner.database.runTransaction(clearHistory);
    expect((await getBadge('firstWord')).earnedAt).toBe(NOON.toISOString());
  });

  it('Collector shows its progress until the 50th favourite', async () => {
    await learner.addFavourites(Array.from({ length: 49 }, (_, index) => `word-${index}`));
    expect(await getBadge('collector')).toMatchObject({ earnedAt: null, progress: 49 });
  });

  it('Collector stays after a favourite is removed', async () => {
    await learner.addFavourites(Array.from({ length: 50 }, (_, index) => `word-${index}`));
    await learner.database.runTransaction((transaction) => deleteFavourite(transaction, 'word-0'));
    expect((await getBadge('collector')).earnedAt).not.toBeNull();
  });

  it.each([
    ['streak7', 7],
    ['streak30', 30],
  ] as const)('%s is earned on day %d', async (badgeId, dayCount) => {
    for (let day = 1; day <= dayCount; day += 1) await recordAnswers(5, addDays(NOON, day));
    expect((await getBadge(badgeId)).earnedAt).toBe(addDays(NOON, dayCount).toISOString());
  });

  it.each([
    ['10/10', {}, true],
    ['9/10', { correct: 9 }, false],
    ['a retry', { isRetry: true }, false],
    ['a Spelling Quiz', { game: 'spelling' }, false],
  ] as const)('Quiz Master after %s (%j) is earned: %s', async (_, changes, expected) => {
    await learner.recordAnswer(BAHAY, { result: { ...PERFECT_QUIZ, ...changes } });
    expect((await getBadge('quizMaster')).earnedAt !== null).toBe(expected);
  });
});

describe('announcements', () => {
  beforeEach(async () => {
    await recordAnswers(4);
    await learner.recordAnswer(BAHAY, { result: PERFECT_QUIZ });
  });

  it('include the met goal and the new badge', async () => {
    expect(await claimNewAchievements()).toEqual({ isGoalMet: true, badgeIds: ['quizMaster'] });
  });

  it('are not repeated by later answers', async () => {
    await claimNewAchievements();
    await learner.recordAnswer(BAHAY, { result: PERFECT_QUIZ });
    expect(await hasNewAchievements(learner.database, TODAY, 5)).toBe(false);
  });
});
