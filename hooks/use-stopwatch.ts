import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { getElapsedSeconds, setStopwatchRunning, UNSTARTED_STOPWATCH } from '@/lib/study/stopwatch';

import { useServices } from './use-services';

/** Returns a function that gives the seconds that the app has spent in the foreground since mounting. */
export function useStopwatch(): () => number {
  const { clock } = useServices();
  const stopwatchRef = useRef(UNSTARTED_STOPWATCH);
  useEffect(() => {
    function setRunning(isRunning: boolean): void {
      stopwatchRef.current = setStopwatchRunning(stopwatchRef.current, isRunning, clock.getNow());
    }
    setRunning(true);
    const subscription = AppState.addEventListener('change', (state) => setRunning(state === 'active'));
    return () => subscription.remove();
  }, [clock]);
  return useCallback(() => getElapsedSeconds(stopwatchRef.current, clock.getNow()), [clock]);
}
