import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/ad-slot';
import { CardList } from '@/components/ui/card-list';
import { GroupLabel } from '@/components/ui/group-label';
import { QueryView } from '@/components/ui/query-view';
import { SEARCH_LIMIT, useSearch, type SearchResults } from '@/hooks/use-search';
import type { SearchMatch } from '@/lib/dictionary/types';
import type { Direction } from '@/lib/language';

import { MatchRow } from './match-row';
import { NoMatchView } from './no-match-view';

/** The root listed after an inflected verb, whose own note already names it. */
function isRootMatch({ derivation }: SearchMatch): boolean {
  return derivation?.steps[0] === 'affixed';
}

// Memoised so that the previous rows are not rendered again while the next query runs.
const MatchList = memo(function MatchList({ query, direction, matches }: SearchResults): ReactElement {
  const { t } = useTranslation();
  const countLabel = t(matches.length < SEARCH_LIMIT ? 'dictionary.matchCount' : 'dictionary.topMatches', {
    count: matches.length,
  });
  return (
    <>
      <CardList
        items={matches}
        scrollResetKey={`${direction} ${query}`}
        header={<GroupLabel label={countLabel} className="mb-2 pt-0" />}
        getKey={({ entry, senseIndex }) => `${entry.id} ${senseIndex}`}
        renderRow={(match) => (
          <MatchRow
            match={match}
            direction={direction}
            query={query}
            showsDerivation={match === matches[0] || !isRootMatch(match)}
          />
        )}
      />
      <AdSlot />
    </>
  );
});

export function SearchResultsView({
  query,
  direction,
}: {
  query: string;
  direction: Direction;
}): ReactElement {
  return (
    <QueryView query={useSearch(query, direction)}>
      {(results) =>
        results.matches.every((match) => match.matchType === 'suggestion') ? (
          <NoMatchView {...results} />
        ) : (
          <MatchList {...results} />
        )
      }
    </QueryView>
  );
}
