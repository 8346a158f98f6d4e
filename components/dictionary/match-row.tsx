import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SearchMatch } from '@/lib/dictionary/types';
import { getMatchReference } from '@/lib/dictionary/word-reference';
import type { Direction } from '@/lib/language';

import { EntryRow } from './entry-row';
import { InflectionNote } from './inflection-note';

interface MatchRowProps {
  match: SearchMatch;
  direction: Direction;
  query?: string;
  showsDerivation?: boolean;
}

/** A search result, with its derivation when an inflected form found it. */
export const MatchRow = memo(function MatchRow({
  match,
  direction,
  query,
  showsDerivation = true,
}: MatchRowProps): ReactElement {
  const { entry, synonyms, derivation } = match;
  const { japaneseWord } = getMatchReference(match, direction);
  return (
    <>
      <EntryRow
        entry={entry}
        japaneseWord={japaneseWord}
        synonyms={synonyms}
        query={query}
        searchedForm={derivation?.form}
        showsPartOfSpeech={japaneseWord === null}
      />
      {showsDerivation && derivation && derivation.steps.length > 0 && (
        <View className="px-3 pb-3">
          <InflectionNote
            derivation={derivation}
            headword={japaneseWord ?? entry.tl}
            root={japaneseWord ? null : entry.root}
          />
        </View>
      )}
    </>
  );
});
