import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { useSearch } from '@/hooks/use-search';

import { DictionaryHome, type DictionaryHomeProps } from './dictionary-home';
import { MatchList } from './match-list';
import { NoMatchView } from './no-match-view';

/** A tall phone's list area, used until the first layout. */
const INITIAL_HEIGHT = 700;

/** The area below the search field: the home content until a query has results, then those results. */
export function DictionaryContent({
  query,
  ...homeProps
}: DictionaryHomeProps & { query: string }): ReactElement {
  const search = useSearch(query, homeProps.direction);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const hasOutcome = query !== '' && (search.isError || Boolean(search.data?.query));
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {hasOutcome ? (
        <QueryView query={search}>
          {(results) =>
            results.matches.every((match) => match.matchType === 'suggestion') ? (
              <NoMatchView {...results} />
            ) : (
              <MatchList {...results} viewportHeight={height} />
            )
          }
        </QueryView>
      ) : (
        <DictionaryHome {...homeProps} />
      )}
    </View>
  );
}
