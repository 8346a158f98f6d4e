import { usePathname } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
import { Tag } from '@/components/ui/tag';
import { ToastClearance } from '@/components/ui/toast-clearance';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { openLink } from '@/hooks/navigation';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';

/** At the default font scale. */
export const AD_STRIP_HEIGHT = 68;

function BannerStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { ads } = useServices();
  const language = useSetting('interfaceLanguage');
  const currentPath = usePathname();
  const [banner] = useState(() => ads.getNextBanner(currentPath));
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (banner === null || isKeyboardVisible) return null;
  return (
    <ToastClearance>
      <View
        role="complementary"
        aria-label={t('purchase.advertisement')}
        className="border-t border-border px-5 py-2"
      >
        <Touchable
          role="link"
          onPress={() => openLink(banner.path)}
          className="min-h-[50px] flex-row items-center gap-2.5 rounded-chip border border-border bg-surface px-2 py-1"
        >
          <IconSquare icon={banner.icon} tone={banner.tone} size={34} />
          <View className="flex-1">
            <Typography variant="small" weight={600} numberOfLines={1}>
              {banner.title[language]}
            </Typography>
            <Typography variant="micro" weight={400} color="muted" numberOfLines={1}>
              {banner.message[language]}
            </Typography>
          </View>
          <Tag label={t('purchase.ad')} />
        </Touchable>
      </View>
    </ToastClearance>
  );
}

/** The last child of a list or result screen. It leaves the space above an open keyboard to the content. */
export const AdSlot = memo(function AdSlot(): ReactElement | null {
  return useSetting('adsRemoved') ? null : <BannerStrip />;
});
