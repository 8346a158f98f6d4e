import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconSquare } from '@/components/ui/icon-square';
import { Typography } from '@/components/ui/typography';
import { useDayLabel } from '@/hooks/use-day-label';
import { BADGE_TARGETS, type Badge, type BadgeId } from '@/lib/study/badges';
import type { Tone } from '@/lib/theme';

const BADGE_ICONS: Record<BadgeId, { icon: IconName; tone: Tone }> = {
  firstWord: { icon: 'search', tone: 'blue' },
  streak7: { icon: 'flame', tone: 'amber' },
  streak30: { icon: 'bonfire', tone: 'red' },
  quizMaster: { icon: 'ribbon', tone: 'green' },
  collector: { icon: 'heart', tone: 'pink' },
};

function BadgeTile({ badge: { id, earnedAt, progress } }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const name = t(`learn.badge-${id}`);
  const detail = earnedAt
    ? getDayLabel(earnedAt)
    : t(`learn.locked-${id}`, { progress, target: BADGE_TARGETS[id] });
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${t(earnedAt ? 'learn.badgeEarned' : 'learn.badgeLocked')}, ${detail}`}
      className="min-w-[33%] max-w-full items-center px-0.5"
    >
      {earnedAt ? (
        <IconSquare {...BADGE_ICONS[id]} size={52} />
      ) : (
        <View className="h-[52px] w-[52px] items-center justify-center rounded-control border border-dashed border-outline">
          <Icon name="lock-closed" color="muted" />
        </View>
      )}
      <Typography variant="small" weight={500} className="mt-2 text-center">
        {name}
      </Typography>
      <Typography variant="micro" weight={400} color="muted" className="text-center">
        {detail}
      </Typography>
    </View>
  );
}

export function BadgeGrid({ badges }: { badges: readonly Badge[] }): ReactElement {
  const { t } = useTranslation();
  const earnedBadges = badges.filter((badge) => badge.earnedAt);
  const lockedBadges = badges.filter((badge) => !badge.earnedAt);
  return (
    <>
      <GroupLabel label={t('learn.badges', { earned: earnedBadges.length, total: badges.length })} />
      <Card className="flex-row flex-wrap justify-center gap-y-5 px-2 py-5">
        {[...earnedBadges, ...lockedBadges].map((badge) => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </Card>
    </>
  );
}
