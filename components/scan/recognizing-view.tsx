import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Photo } from '@/lib/services/scanning';

import { HintPill } from './hint-pill';

const DIMMED_PHOTO_STYLE = { flex: 1, opacity: 0.5 };

export function RecognizingView({ photo, onCancel }: { photo: Photo; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-1 bg-ink">
        <Image
          source={photo.uri}
          accessibilityLabel={t('scan.photo')}
          contentFit="contain"
          cachePolicy="none"
          style={DIMMED_PHOTO_STYLE}
        />
        <HintPill isBusy message={t('scan.recognizing')} />
      </View>
      <View className="px-5 py-3">
        <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </>
  );
}
