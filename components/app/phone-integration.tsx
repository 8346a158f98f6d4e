import { usePurchaseSync } from '@/hooks/use-ad-removal';
import { useLaunchLinks } from '@/hooks/use-launch-links';
import { useReminderSync } from '@/hooks/use-reminder';
import { useSpeechStopOnNavigation } from '@/hooks/use-speech';

/** Keeps the app in step with the store, the notification schedule, the launcher and the speech engine. */
export function PhoneIntegration(): null {
  usePurchaseSync();
  useReminderSync();
  useLaunchLinks();
  useSpeechStopOnNavigation();
  return null;
}
