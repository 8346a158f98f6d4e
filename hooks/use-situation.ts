import { useTranslation } from 'react-i18next';

import allPhrases from '@/assets/generated/phrasebook.json';
import type { Phrase, SituationId } from '@/lib/phrasebook/phrase';

import { useSetting } from './use-settings';

export interface Situation {
  name: string;
  /** The name in the language that the user will meet there. */
  localName: string;
  phrases: Phrase[];
}

export function useSituation(situationId: SituationId): Situation {
  const { t } = useTranslation();
  const otherLanguage = useSetting('interfaceLanguage') === 'ja' ? 'tl' : 'ja';
  return {
    name: t(`phrasebook.${situationId}`),
    localName: t(`phrasebook.${situationId}`, { lng: otherLanguage }),
    phrases: allPhrases.filter((phrase) => phrase.situationId === situationId),
  };
}
