import { useRef } from 'react';

import { recordAnswer } from '@/lib/storage/study-records';
import { scoreAnswers, type Answer, type Game, type RoundResult } from '@/lib/study/rounds';
import type { Grade } from '@/lib/study/scheduler';
import type { StudySource } from '@/lib/study/sources';

import { useSetting } from './use-settings';
import { useStopwatch } from './use-stopwatch';
import { useUserMutation } from './use-user-data';

export interface Submission {
  /** Identifies the question, card or pair within the round. */
  stepKey: string | number;
  answer: Answer;
  grade?: Grade;
  /** Given with the last answer: every answer of the round, including it. */
  finalAnswers?: Answer[];
}

export type SubmissionOutcome =
  { status: 'stored'; result: RoundResult | undefined } | { status: 'duplicate' | 'failed' };

export interface AnswerRecorder {
  /** Stores an answer once for each `stepKey`. A failure shows a toast, and the step can be submitted again. */
  submitAnswer(submission: Submission): Promise<SubmissionOutcome>;
  getElapsedSeconds(): number;
}

/** Times and stores one round, from the moment that the calling component mounts. */
export function useAnswerRecorder(game: Game, source: StudySource, isRetry = false): AnswerRecorder {
  const dailyGoal = useSetting('dailyGoal');
  const getElapsedSeconds = useStopwatch();
  const { mutateAsync: storeRecord } = useUserMutation(recordAnswer);
  const submittedKeysRef = useRef(new Set<Submission['stepKey']>());

  async function submitAnswer({
    stepKey,
    answer,
    grade,
    finalAnswers,
  }: Submission): Promise<SubmissionOutcome> {
    const submittedKeys = submittedKeysRef.current;
    if (submittedKeys.has(stepKey)) return { status: 'duplicate' };
    submittedKeys.add(stepKey);
    const result = finalAnswers && {
      game,
      source,
      isRetry,
      durationSeconds: getElapsedSeconds(),
      ...scoreAnswers(finalAnswers),
    };
    try {
      await storeRecord({ game, answer, grade, result, dailyGoal });
      return { status: 'stored', result };
    } catch {
      submittedKeys.delete(stepKey);
      return { status: 'failed' };
    }
  }

  return { submitAnswer, getElapsedSeconds };
}
