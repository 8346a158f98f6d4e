import { useAchievementAnnouncements } from '@/hooks/use-achievement-announcements';

/** A component of its own, so that its queries do not render the navigator again. */
export function AchievementAnnouncer(): null {
  useAchievementAnnouncements();
  return null;
}
