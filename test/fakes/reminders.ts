import type { NotificationPermission, Reminders } from '@/lib/services/reminders';

/** Records the calls that change the schedule, and always answers with `permission`. */
export function createFakeReminders(permission: NotificationPermission = 'granted') {
  const calls: string[] = [];
  let pendingInstants: readonly Date[] = [];
  const reminders: Reminders = {
    getPermissionState: async () => permission,
    requestPermission: async () => permission,
    async scheduleReminder(instants) {
      calls.push('scheduleReminder');
      pendingInstants = instants;
    },
    async cancelReminder() {
      calls.push('cancelReminder');
      pendingInstants = [];
    },
    subscribeToTaps: () => () => undefined,
  };
  return { ...reminders, calls, getPendingInstants: () => pendingInstants };
}
