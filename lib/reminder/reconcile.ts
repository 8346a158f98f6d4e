import { addDays } from 'date-fns/addDays';

import type { Reminders, ReminderText } from '@/lib/services/reminders';

import { applyTimeOfDay } from './time-of-day';

/** A repeating trigger cannot skip a day, so each date has its own notification. iOS keeps at most 64. */
export const SCHEDULED_DAY_COUNT = 30;

export interface ReminderState {
  isOn: boolean;
  time: string;
  isGoalMetToday: boolean;
  now: Date;
  text: ReminderText;
}

function listReminderInstants({ time, isGoalMetToday, now }: ReminderState): Date[] {
  const isTodaySkipped = isGoalMetToday || applyTimeOfDay(now, time) <= now;
  const firstDayOffset = isTodaySkipped ? 1 : 0;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    applyTimeOfDay(addDays(now, firstDayOffset + index), time),
  );
}

/** Makes the pending notifications match `state`. `blocked` means that it is on without permission. */
export async function reconcileReminder(
  reminders: Reminders,
  state: ReminderState,
): Promise<'scheduled' | 'off' | 'blocked'> {
  if (state.isOn && (await reminders.getPermissionState()) === 'granted') {
    await reminders.scheduleReminder(listReminderInstants(state), state.text);
    return 'scheduled';
  }
  await reminders.cancelReminder();
  return state.isOn ? 'blocked' : 'off';
}
