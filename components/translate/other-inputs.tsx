import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { NavigationTile } from '@/components/ui/navigation-tile';

const INPUTS = {
  phrasebook: { icon: 'chatbubbles', tone: 'green', onPress: () => router.push('/phrasebook') },
  file: { icon: 'document-text', tone: 'amber', onPress: () => router.push('/file') },
  scan: { icon: 'camera', tone: 'cyan', onPress: () => router.push('/scan') },
} as const;

export function OtherInputButtons(): ReactElement[] {
  const { t } = useTranslation();
  return (['phrasebook', 'file', 'scan'] as const).map((name) => (
    <IconButton
      key={name}
      icon={`${INPUTS[name].icon}-outline`}
      label={t(`translate.${name}`)}
      onPress={INPUTS[name].onPress}
    />
  ));
}

export function OtherInputTiles(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel label={t('translate.moreWays')} />
      <View className="flex-row gap-3">
        <NavigationTile {...INPUTS.scan} title={t('translate.scan')} subtitle={t('translate.scanHint')} />
        <NavigationTile {...INPUTS.file} title={t('translate.file')} subtitle={t('translate.fileHint')} />
      </View>
      <ListCard>
        <ListRow
          {...INPUTS.phrasebook}
          title={t('translate.phrasebook')}
          subtitle={t('translate.phrasebookHint')}
        />
      </ListCard>
    </>
  );
}
