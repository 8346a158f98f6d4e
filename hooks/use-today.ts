import { useEffect, useState } from 'react';

import { getLocalDate } from '@/lib/dates';

import { useAppResume } from './use-app-resume';
import { useServices } from './use-services';

const DATE_CHECK_INTERVAL_MS = 30_000;

/** Today's local date. It follows midnight, a resume on a later day and a time-zone change. */
export function useToday(): string {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getNow()));
  useAppResume(() => setToday(getLocalDate(clock.getNow())));
  useEffect(() => {
    const timer = setInterval(() => setToday(getLocalDate(clock.getNow())), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return today;
}
