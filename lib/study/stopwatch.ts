export interface Stopwatch {
  /** The time counted before `startedAt`. */
  elapsedMs: number;
  /** Null while paused. */
  startedAt: Date | null;
}

export const UNSTARTED_STOPWATCH: Stopwatch = { elapsedMs: 0, startedAt: null };

function getElapsedMs({ elapsedMs, startedAt }: Stopwatch, now: Date): number {
  return startedAt ? elapsedMs + Math.max(0, now.getTime() - startedAt.getTime()) : elapsedMs;
}

export function setStopwatchRunning(stopwatch: Stopwatch, isRunning: boolean, now: Date): Stopwatch {
  return { elapsedMs: getElapsedMs(stopwatch, now), startedAt: isRunning ? now : null };
}

export function getElapsedSeconds(stopwatch: Stopwatch, now: Date): number {
  return Math.floor(getElapsedMs(stopwatch, now) / 1000);
}

/** Formats as "1:08". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
