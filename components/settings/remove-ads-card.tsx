import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { HeroPanel } from '@/components/ui/hero-panel';
import { ListRow } from '@/components/ui/list-row';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useAdRemoval, type StoreOutcome } from '@/hooks/use-ad-removal';
import { useSetting } from '@/hooks/use-settings';
import { usePalette } from '@/hooks/use-theme';

/** The outcomes that stay on screen; the others are toasts. */
const NOTICES = [
  { outcome: 'pending', tone: 'amber', icon: 'time' },
  { outcome: 'failed', tone: 'red', icon: 'alert-circle' },
  { outcome: 'nothing_to_restore', tone: 'blue', icon: 'information-circle' },
  { outcome: 'restore_failed', tone: 'amber', icon: 'cloud-offline' },
] as const satisfies readonly { outcome: StoreOutcome; tone: string; icon: string }[];

function RemoveAdsOffer(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { price, activeAction, lastOutcome, startAction } = useAdRemoval();
  const notice = NOTICES.find(({ outcome }) => outcome === lastOutcome);
  return (
    <>
      <HeroPanel className="px-5 pb-1 pt-4">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <View className="grow basis-40">
            <Typography role="heading" variant="strong" color="white">
              {t('purchase.title')}
            </Typography>
            <Typography variant="small" color="white">
              {t('purchase.terms')}
            </Typography>
          </View>
          <Button
            label={price ?? t('purchase.buy')}
            variant="onHero"
            isBusy={activeAction === 'purchase'}
            onPress={() => startAction('purchase')}
            className="min-h-11 min-w-[68px] max-w-full rounded-chip"
          />
        </View>
        <Touchable
          aria-busy={activeAction === 'restore'}
          onPress={() => startAction('restore')}
          className="min-h-11 max-w-full flex-row items-center gap-2 self-start"
        >
          <Typography variant="small" weight={500} color="white" className="shrink underline">
            {t('purchase.restore')}
          </Typography>
          {activeAction === 'restore' && <ActivityIndicator aria-hidden color={palette.white} />}
        </Touchable>
      </HeroPanel>
      {notice && (
        <NoticeBanner tone={notice.tone} icon={notice.icon} message={t(`purchase.${notice.outcome}`)} />
      )}
    </>
  );
}

export function RemoveAdsCard(): ReactElement {
  const { t } = useTranslation();
  if (!useSetting('adsRemoved')) return <RemoveAdsOffer />;
  return (
    <ListCard>
      <ListRow
        icon="checkmark-circle"
        tone="green"
        title={t('purchase.removedTitle')}
        subtitle={t('purchase.removedMessage')}
      />
    </ListCard>
  );
}
