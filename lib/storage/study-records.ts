import { getLocalDate } from '@/lib/dates';
import type { Entry } from '@/lib/dictionary/entry';
import type { Answer, Game, RoundResult } from '@/lib/study/rounds';
import type { Grade } from '@/lib/study/scheduler';

import { awardBadges } from './badges';
import { saveCardGrade } from './cards';
import { incrementWordsStudied, markGoalIfReached } from './daily-activity';
import { insertRoundResult } from './game-results';
import type { Transaction } from './user-database';
import { findUserWord } from './user-words';
import { saveWordAnswer } from './word-answers';

export interface AnswerRecord {
  game: Game;
  answer: Answer;
  /** Given for a flashcard. */
  grade?: Grade;
  /** Given with the last answer of a round. */
  result?: RoundResult;
  dailyGoal: number;
}

async function isEntryDeleted(transaction: Transaction, entry: Entry): Promise<boolean> {
  return entry.source === 'user' && (await findUserWord(transaction, entry.id)) === null;
}

/** Marks today as met when its count has reached `dailyGoal`, and awards a streak badge that this completes. */
export async function applyDailyGoal(transaction: Transaction, dailyGoal: number, now: Date): Promise<void> {
  if (await markGoalIfReached(transaction, getLocalDate(now), dailyGoal))
    await awardBadges(transaction, now, ['streak7', 'streak30']);
}

/** Stores all that one answer changes. For a word deleted during the round, it counts only toward the goal. */
export async function recordAnswer(transaction: Transaction, record: AnswerRecord, now: Date): Promise<void> {
  const { game, answer, grade, result, dailyGoal } = record;
  if (!(await isEntryDeleted(transaction, answer.entry))) {
    if (grade) await saveCardGrade(transaction, answer.entry.id, grade, now);
    else await saveWordAnswer(transaction, game, answer, now);
  }
  if (!answer.isSkipped) {
    await incrementWordsStudied(transaction, getLocalDate(now));
    await applyDailyGoal(transaction, dailyGoal, now);
  }
  if (result) {
    await insertRoundResult(transaction, result, now);
    await awardBadges(transaction, now, ['quizMaster']);
  }
}
