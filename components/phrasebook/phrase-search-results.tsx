import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import allPhrases from '@/assets/generated/phrasebook.json';
import { GroupLabel } from '@/components/ui/group-label';
import { ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { openTranslate } from '@/hooks/navigation';
import { searchPhrases } from '@/lib/phrasebook/search';
import { suggestDirection } from '@/lib/translation/suggest-direction';

import { PhraseList } from './phrase-list';

export function PhraseSearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const phrases = useMemo(() => searchPhrases(allPhrases, query), [query]);
  if (phrases.length > 0) {
    const header = (
      <GroupLabel label={t('phrasebook.phraseCount', { count: phrases.length })} className="mb-2" />
    );
    return <PhraseList key={query} phrases={phrases} showsSituations header={header} />;
  }
  const translateQuery = (): void =>
    openTranslate({ text: query, direction: suggestDirection(query), origin: 'typed' });
  return (
    <ScreenScrollView>
      <StateView
        isCompact
        icon="search"
        tone="blue"
        title={t('phrasebook.noMatchTitle')}
        message={t('phrasebook.noMatchMessage')}
        actions={[{ label: t('phrasebook.translateQuery'), icon: 'language', onPress: translateQuery }]}
      />
    </ScreenScrollView>
  );
}
