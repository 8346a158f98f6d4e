import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundView } from '@/components/app/not-found-view';
import { SituationPhrases } from '@/components/phrasebook/situation-phrases';
import { Screen } from '@/components/ui/screen';
import { SITUATION_IDS } from '@/lib/phrasebook/phrase';

export default function SituationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const situationId = SITUATION_IDS.find((candidate) => candidate === id);
  return <Screen>{situationId ? <SituationPhrases situationId={situationId} /> : <NotFoundView />}</Screen>;
}
