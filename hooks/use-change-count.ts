import { useState } from 'react';

/** Counts the changes of identity of `value`: a short query key for a large value. */
export function useChangeCount(value: unknown): number {
  const [latest, setLatest] = useState({ value, changeCount: 0 });
  if (latest.value !== value) setLatest({ value, changeCount: latest.changeCount + 1 });
  return latest.changeCount;
}
