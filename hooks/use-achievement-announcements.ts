import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { claimAchievements, hasNewAchievements, type Achievements } from '@/lib/storage/achievements';

import { showToast } from './toast';
import { useServices } from './use-services';
import { useSetting } from './use-settings';
import { useToday } from './use-today';
import { useUserMutation, useUserQuery } from './use-user-data';

const useDeferralStore = create(() => ({ isDeferred: false }));

/** Defers announcements while the calling component is mounted, so that no toast covers a question. */
export function useDeferredAnnouncements(): void {
  useEffect(() => {
    useDeferralStore.setState({ isDeferred: true });
    return () => useDeferralStore.setState({ isDeferred: false });
  }, []);
}

/** Announces each new badge and each day's met goal once, on whichever screen is open. */
export function useAchievementAnnouncements(): void {
  const { t } = useTranslation();
  const { device } = useServices();
  const today = useToday();
  const dailyGoal = useSetting('dailyGoal');
  const isDeferred = useDeferralStore((state) => state.isDeferred);
  const { data: isPending, dataUpdatedAt } = useUserQuery(
    ['new-achievements', today, dailyGoal],
    (database) => hasNewAchievements(database, today, dailyGoal),
  );
  const { mutateAsync: claim } = useUserMutation(claimAchievements);

  const announceAchievements = useEffectEvent(({ isGoalMet, badgeIds }: Achievements) => {
    const badgeLines = badgeIds.map((id) => t('learn.newBadge', { name: t(`learn.badge-${id}`) }));
    const lines = isGoalMet ? [t('learn.goalReachedMessage'), ...badgeLines] : badgeLines;
    if (lines.length === 0) return;
    device.playHaptic('success');
    showToast({ kind: 'success', message: lines.join('\n') });
  });

  useEffect(() => {
    // useUserMutation reports a failure.
    if (isPending && !isDeferred)
      claim(dailyGoal).then(
        (achievements) => announceAchievements(achievements),
        () => undefined,
      );
  }, [isPending, dataUpdatedAt, isDeferred, dailyGoal, claim]);
}
