export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  /** Names the notification category in Android's settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface Reminders {
  getPermissionState(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Replaces the pending notifications with one at each of `instants`. */
  scheduleReminder(instants: readonly Date[], text: ReminderText): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
