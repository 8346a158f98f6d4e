import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { LIST_PROPS } from '@/components/ui/card-list';
import { getPhraseKey, type Phrase } from '@/lib/phrasebook/phrase';

import { PhraseCard } from './phrase-card';

interface PhraseListProps {
  phrases: readonly Phrase[];
  showsSituations?: boolean;
  header?: ReactElement | null;
}

/** One card is expanded at a time; the first starts expanded, which shows what a tap offers. */
export function PhraseList({ phrases, showsSituations, header }: PhraseListProps): ReactElement {
  const [expandedPhrase, setExpandedPhrase] = useState(phrases[0]);
  return (
    <FlashList
      {...LIST_PROPS}
      data={phrases}
      keyExtractor={getPhraseKey}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <PhraseCard
          phrase={item}
          showsSituation={showsSituations}
          isExpanded={item === expandedPhrase}
          onPress={() => setExpandedPhrase(item === expandedPhrase ? undefined : item)}
        />
      )}
    />
  );
}
