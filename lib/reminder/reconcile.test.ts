import { format } from 'date-fns/format';

import { createFakeReminders } from '@/test/fakes/reminders';

import { reconcileReminder, SCHEDULED_DAY_COUNT, type ReminderState } from './reconcile';

const STATE: ReminderState = {
  isOn: true,
  time: '20:00',
  isGoalMetToday: false,
  now: new Date(2027, 0, 10, 12, 0),
  text: { channelName: 'Daily reminder', title: 'Title', body: 'Body' },
};

async function listPendingTimes(changes: Partial<ReminderState>) {
  const reminders = createFakeReminders();
  await reconcileReminder(reminders, { ...STATE, ...changes });
  return reminders.getPendingInstants().map((instant) => format(instant, 'MM-dd HH:mm'));
}

test.each([
  ['today while the goal is unmet', {}, '01-10 20:00'],
  ['tomorrow once the goal is met', { isGoalMetToday: true }, '01-11 20:00'],
  ['tomorrow when the time has passed', { time: '08:05' }, '01-11 08:05'],
  ['tomorrow when the time is now', { time: '12:00' }, '01-11 12:00'],
])('the first reminder is %s', async (_name, changes, expected) => {
  expect((await listPendingTimes(changes))[0]).toBe(expected);
});

test('schedules one reminder on each of the next 30 dates', async () => {
  const times = await listPendingTimes({});
  expect([new Set(times).size, times.at(-1)]).toEqual([SCHEDULED_DAY_COUNT, '02-08 20:00']);
});

test('turning the reminder off cancels the pending ones', async () => {
  const reminders = createFakeReminders();
  await reconcileReminder(reminders, STATE);
  await reconcileReminder(reminders, { ...STATE, isOn: false });
  expect(reminders.getPendingInstants()).toEqual([]);
});

test('a denied permission blocks the reminder', async () => {
  const reminders = createFakeReminders('denied');
  expect(await reconcileReminder(reminders, STATE)).toBe('blocked');
  expect(reminders.calls).toEqual(['cancelReminder']);
});
