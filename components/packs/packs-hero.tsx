import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { HeroPanel } from '@/components/ui/hero-panel';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Typography } from '@/components/ui/typography';
import { LANGUAGES } from '@/lib/language';

const STAGES = ['none', 'one', 'both'] as const;

interface PacksHeroProps {
  installedCount: number;
  /** Shows the button that downloads both packs. */
  onDownloadBoth?(): void;
}

export function PacksHero({ installedCount, onDownloadBoth }: PacksHeroProps): ReactElement {
  const { t } = useTranslation();
  const total = LANGUAGES.length;
  const stage = STAGES[installedCount] ?? 'both';
  return (
    <HeroPanel className="gap-4 p-5">
      <View className="flex-row flex-wrap items-center gap-4">
        <ProgressRing
          size={76}
          progress={installedCount / total}
          label={t('packs.readyCount', { installedCount, total })}
        >
          <Typography
            variant="strong"
            color="white"
            allowFontScaling={false}
          >{`${installedCount}/${total}`}</Typography>
        </ProgressRing>
        <View className="grow basis-40">
          <Typography role="heading" aria-live="polite" variant="heading" color="white">
            {t(`packs.heroTitle-${stage}`)}
          </Typography>
          <Typography variant="small" color="white">
            {t(stage === 'both' ? 'packs.heroMessage-both' : 'packs.heroMessage')}
          </Typography>
        </View>
      </View>
      {onDownloadBoth && (
        <Button
          variant="onHero"
          icon="cloud-download-outline"
          label={t('packs.downloadBoth')}
          onPress={onDownloadBoth}
        />
      )}
    </HeroPanel>
  );
}
