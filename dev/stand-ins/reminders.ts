import { format } from 'date-fns/format';

import type { Reminders } from '@/lib/services/reminders';

import { recordEvent } from '../events';
import { getScenario } from '../scenario';
import { subscribeToLaunches } from './launcher';

export const reminders: Reminders = {
  getPermissionState: async () => getScenario().notifications,
  requestPermission: async () => getScenario().notifications,
  scheduleReminder: async (instants, { title }) =>
    recordEvent('reminder', { title, times: instants.map((instant) => format(instant, 'yyyy-MM-dd HH:mm')) }),
  cancelReminder: async () => recordEvent('reminder', { times: [] }),
  subscribeToTaps: (listener) => subscribeToLaunches(['reminder'], listener),
};
