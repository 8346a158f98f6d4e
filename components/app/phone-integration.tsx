import { usePurchaseSync } from '@/hooks/use-ad-removal';
import { useLaunchLinks } from '@/hooks/use-launch-links';
import { useReminderSync } from '@/hooks/use-reminder';

/** Keeps the app in step with the store, the notification schedule and the launcher. It draws nothing. */
export function PhoneIntegration(): null {
  usePurchaseSync();
  useReminderSync();
  useLaunchLinks();
  return null;
}
