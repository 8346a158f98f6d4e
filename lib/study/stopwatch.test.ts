import { formatDuration, getElapsedSeconds, setStopwatchRunning, UNSTARTED_STOPWATCH } from './stopwatch';

const getInstant = (seconds: number) => new Date(seconds * 1000);
const RUNNING_STOPWATCH = setStopwatchRunning(UNSTARTED_STOPWATCH, true, getInstant(100));

it('leaves out the time spent paused', () => {
  const paused = setStopwatchRunning(RUNNING_STOPWATCH, false, getInstant(105));
  const resumed = setStopwatchRunning(paused, true, getInstant(900));
  expect(getElapsedSeconds(resumed, getInstant(903))).toBe(8);
});

it('is never negative after the clock is set back', () => {
  expect(getElapsedSeconds(RUNNING_STOPWATCH, getInstant(40))).toBe(0);
});

it('formats minutes and padded seconds', () => {
  expect(formatDuration(68)).toBe('1:08');
});
