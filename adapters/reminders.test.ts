import * as Notifications from 'expo-notifications';

import { reminders } from './reminders';

const mockPendingRequests = new Map<string, Notifications.NotificationRequestInput>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockPendingRequests.set(request.identifier, request as never),
  cancelAllScheduledNotificationsAsync: async () => mockPendingRequests.clear(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.mocked(Notifications);
const TEXT = { channelName: 'Paalala', title: 'Oras na', body: '10 salita' };
const TODAY = new Date(2027, 0, 10, 20, 0);
const TOMORROW = new Date(2027, 0, 11, 20, 0);

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response as never);
  expect(await reminders.getPermissionState()).toBe(expected);
});

test('creates the channel before it asks for permission', async () => {
  notifications.requestPermissionsAsync.mockImplementation(
    async () => ({ granted: notifications.setNotificationChannelAsync.mock.calls.length > 0 }) as never,
  );
  expect(await reminders.requestPermission('Paalala')).toBe('granted');
});

test('schedules a date trigger on the reminder channel', async () => {
  await reminders.scheduleReminder([TODAY], TEXT);
  expect([...mockPendingRequests.values()]).toEqual([
    {
      identifier: 'reminder-2027-01-10',
      content: { title: 'Oras na', body: '10 salita', sound: true },
      trigger: { type: 'date', date: TODAY, channelId: 'daily-reminder' },
    },
  ]);
});

test('rescheduling drops a skipped date and duplicates none', async () => {
  await reminders.scheduleReminder([TODAY, TOMORROW], TEXT);
  await reminders.scheduleReminder([TOMORROW], TEXT);
  expect([...mockPendingRequests.keys()]).toEqual(['reminder-2027-01-11']);
});

test('reports and clears the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce({} as never);
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  notifications.addNotificationResponseReceivedListener.mock.calls[0]![0]({} as never);
  expect(listener).toHaveBeenCalledTimes(1);
});
