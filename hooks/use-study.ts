import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { StudyContext } from '@/lib/study/context';
import { loadDailySummary, type DailySummary } from '@/lib/study/progress';
import type { StudySource } from '@/lib/study/sources';

import { useAppData } from './use-app-data';
import { useAppResume } from './use-app-resume';
import { useServices } from './use-services';
import { useSetting } from './use-settings';
import { useUserQuery } from './use-user-data';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns a function that builds the context for the current instant. */
export function useStudyContext(source: StudySource): () => StudyContext {
  const { clock } = useServices();
  const { dictionary, userDatabase } = useAppData();
  return () => ({ dictionary, database: userDatabase, source, now: clock.getNow(), random: Math.random });
}

/** Reads study data that also changes with time: after a write, on focus, on resume and while the screen stays open. */
export function useStudyQuery<Result>(
  key: readonly unknown[],
  readData: (context: StudyContext) => Promise<Result>,
  source: StudySource = 'all',
): UseQueryResult<Result> {
  const createContext = useStudyContext(source);
  const query = useUserQuery([...key, source], () => readData(createContext()), { keepsPreviousData: true });
  const { refetch } = query;
  useAppResume(() => void refetch());
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      const timer = setInterval(() => void refetch(), REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return query;
}

export function useDailySummary(): UseQueryResult<DailySummary> {
  const dailyGoal = useSetting('dailyGoal');
  return useStudyQuery(['daily-summary', dailyGoal], ({ database, now }) =>
    loadDailySummary(database, now, dailyGoal),
  );
}
