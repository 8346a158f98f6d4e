import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { useSearch, type SearchResults } from '@/hooks/use-search';

import { DictionaryHome, type DictionaryHomeProps } from './dictionary-home';
import { MatchList } from './match-list';
import { NoMatchView } from './no-match-view';

/** A tall phone's list area, used until the first layout. */
const INITIAL_HEIGHT = 700;

interface DictionaryContentProps extends DictionaryHomeProps {
  query: string;
  inputTime: number;
}

/** The results of the empty query stay, as an empty list, while the first keystroke's are loading. */
function isNoMatch({ query, matches }: SearchResults): boolean {
  return query !== '' && matches.every((match) => match.matchType === 'suggestion');
}

/** The area below the search field: the home content, or the results of `query`. */
export function DictionaryContent({ query, inputTime, ...homeProps }: DictionaryContentProps): ReactElement {
  const search = useSearch(query, homeProps.direction, inputTime);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {query === '' ? (
        <DictionaryHome {...homeProps} />
      ) : (
        <QueryView query={search}>
          {(results) =>
            isNoMatch(results) ? (
              <NoMatchView {...results} />
            ) : (
              <MatchList {...results} viewportHeight={height} />
            )
          }
        </QueryView>
      )}
    </View>
  );
}
