import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Typography } from '@/components/ui/typography';

export function DictionaryHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[54px] flex-row items-center gap-2 px-5 pt-2">
      <View className="h-[42px] w-[42px] items-center justify-center rounded-xl bg-primary">
        <Logo size={34} />
      </View>
      <View className="ml-0.5 flex-1">
        <Typography role="heading" variant="heading" weight={700}>
          {t('common.appName')}
        </Typography>
        <Typography variant="micro" weight={400} color="muted">
          {t('common.tagline')}
        </Typography>
      </View>
      <IconButton icon="camera-outline" label={t('dictionary.scan')} onPress={() => router.push('/scan')} />
      <IconButton icon="add" label={t('word.add')} onPress={() => router.push('/word/new')} />
    </View>
  );
}
