import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AdSlot } from '@/components/ads/ad-slot';
import { QueryView } from '@/components/ui/query-view';
import { hasMatches, useSearch, type SearchResults } from '@/hooks/use-search';

import { DictionaryHome, type DictionaryHomeProps } from './dictionary-home';
import { MatchList } from './match-list';
import { NoMatchView } from './no-match-view';

/** A tall phone's list area, used until the first layout. */
const INITIAL_HEIGHT = 700;

interface DictionaryContentProps extends DictionaryHomeProps {
  query: string;
  inputTime: number;
}

/** The results of the empty query stay while the first keystroke's are loading. */
function isNoMatch(results: SearchResults): boolean {
  return results.query !== '' && !hasMatches(results.matches);
}

/**
 * The area below the search field: the home content, or the results of `query`. The last list of matches
 * stays mounted while it is hidden, because updating its rows is faster than mounting them.
 */
export function DictionaryContent({ query, inputTime, ...homeProps }: DictionaryContentProps): ReactElement {
  const search = useSearch(query, homeProps.direction, inputTime);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const [listResults, setListResults] = useState<SearchResults>();
  if (search.data && hasMatches(search.data.matches) && search.data !== listResults)
    setListResults(search.data);
  const isListVisible = query !== '' && search.isSuccess && search.data === listResults;

  return (
    <>
      <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {query === '' && <DictionaryHome {...homeProps} />}
        {query !== '' && !isListVisible && (
          <QueryView query={search}>
            {(results) => isNoMatch(results) && <NoMatchView {...results} />}
          </QueryView>
        )}
        <View className={isListVisible ? 'flex-1' : 'hidden'}>
          {listResults && <MatchList {...listResults} viewportHeight={height} />}
        </View>
      </View>
      {query !== '' && !(search.data && isNoMatch(search.data)) && <AdSlot />}
    </>
  );
}
