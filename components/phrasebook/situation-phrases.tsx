import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSituation } from '@/hooks/use-situation';
import { PHRASE_SECTIONS, type PhraseSection, type SituationId } from '@/lib/phrasebook/phrase';

import { EmergencyNumbers } from './emergency-numbers';
import { PhraseList } from './phrase-list';
import { SITUATION_APPEARANCES } from './situation-appearances';

export function SituationPhrases({ situationId }: { situationId: SituationId }): ReactElement {
  const { t } = useTranslation();
  const { name, localName, phrases } = useSituation(situationId);
  const [section, setSection] = useState<PhraseSection>('say');
  const showsNumbers = situationId === 'emergency' && section === 'say';
  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={`${localName} · ${t('phrasebook.phraseCount', { count: phrases.length })}`}
      >
        <IconSquare {...SITUATION_APPEARANCES[situationId]} size={44} />
      </ScreenHeader>
      <View className="px-5 pb-3 pt-1">
        <SegmentedControl<PhraseSection>
          label={t('phrasebook.section')}
          segments={PHRASE_SECTIONS.map((value) => ({ value, label: t(`phrasebook.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      <PhraseList
        key={section}
        phrases={phrases.filter((phrase) => phrase.section === section)}
        header={showsNumbers ? <EmergencyNumbers /> : null}
      />
    </>
  );
}
