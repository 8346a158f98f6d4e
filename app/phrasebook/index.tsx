import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdSlot } from '@/components/ads/ad-slot';
import { PhraseSearchResults } from '@/components/phrasebook/phrase-search-results';
import { SituationGrid } from '@/components/phrasebook/situation-grid';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';

export default function PhrasebookRoute(): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  return (
    <Screen>
      <ScreenHeader title={t('translate.phrasebook')} />
      <View className="px-5 pb-2 pt-1">
        <SearchField placeholder={t('phrasebook.search')} value={input} onChangeText={setInput} />
      </View>
      {query === '' ? <SituationGrid /> : <PhraseSearchResults query={query} />}
      <AdSlot />
    </Screen>
  );
}
