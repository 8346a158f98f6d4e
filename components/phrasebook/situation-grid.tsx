import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '@/components/ui/group-label';
import { HalfWidthCell } from '@/components/ui/half-width-cell';
import { Icon } from '@/components/ui/icon';
import { NavigationTile } from '@/components/ui/navigation-tile';
import { ScreenScrollView } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useSituation } from '@/hooks/use-situation';
import { SITUATION_IDS, type SituationId } from '@/lib/phrasebook/phrase';

import { SITUATION_APPEARANCES } from './situation-appearances';

const TILE_SITUATION_IDS = SITUATION_IDS.filter((situationId) => situationId !== 'emergency');

function openSituation(id: SituationId): void {
  router.push({ pathname: '/phrasebook/[id]', params: { id } });
}

function EmergencyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => openSituation('emergency')}
      className="flex-row items-center gap-3 rounded-card bg-red-soft p-4"
    >
      <View className="h-11 w-11 items-center justify-center rounded-chip bg-destructive">
        <Icon name="warning" size={22} color="white" />
      </View>
      <View className="flex-1">
        <Typography variant="strong">{t('phrasebook.emergency')}</Typography>
        <Typography variant="small" color="secondary">
          {t('phrasebook.emergencySummary')}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={18} color="red" />
    </Touchable>
  );
}

function SituationTile({ situationId }: { situationId: SituationId }): ReactElement {
  const { t } = useTranslation();
  const { name, localName, phrases } = useSituation(situationId);
  return (
    <HalfWidthCell className="md:min-w-[33.3%]">
      <NavigationTile
        {...SITUATION_APPEARANCES[situationId]}
        title={name}
        subtitle={`${localName}\n${t('phrasebook.phraseCount', { count: phrases.length })}`}
        className="grow"
        onPress={() => openSituation(situationId)}
      />
    </HalfWidthCell>
  );
}

export function SituationGrid(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmergencyCard />
      <GroupLabel label={t('phrasebook.situations')} />
      <View className="-m-1.5 flex-row flex-wrap">
        {TILE_SITUATION_IDS.map((situationId) => (
          <SituationTile key={situationId} situationId={situationId} />
        ))}
      </View>
    </ScreenScrollView>
  );
}
