import * as Notifications from 'expo-notifications';

import { getLocalDate } from '@/lib/dates';
import type { NotificationPermission, Reminders } from '@/lib/services/reminders';

const CHANNEL_ID = 'daily-reminder';

function convertPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

/** Creates or renames the Android channel. On iOS it does nothing. */
async function saveChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** The reminder is the app's only notification. No handler is set, so none appears while the app is in use. */
export const reminders: Reminders = {
  getPermissionState: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission(channelName) {
    // Android 13 shows no prompt until a channel exists.
    await saveChannel(channelName);
    const response = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return response.granted ? 'granted' : 'denied';
  },
  async scheduleReminder(instants, { channelName, title, body }) {
    await saveChannel(channelName);
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const date of instants) {
      await Notifications.scheduleNotificationAsync({
        identifier: `reminder-${getLocalDate(date)}`,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
  },
  cancelReminder: () => Notifications.cancelAllScheduledNotificationsAsync(),
  subscribeToTaps(listener) {
    const reportTap = (): void => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) reportTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
