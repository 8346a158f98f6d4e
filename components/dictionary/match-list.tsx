import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { ScreenScrollView } from '@/components/ui/screen';
import { SEARCH_LIMIT, type SearchResults } from '@/hooks/use-search';
import type { SearchMatch } from '@/lib/dictionary/types';

import { MatchRow } from './match-row';

const MIN_ROW_HEIGHT = 60;
const MIN_LABEL_HEIGHT = 24;
/** Rows are added this many times faster than they scroll into view. */
const LOOKAHEAD_FACTOR = 3;

/** The root listed after an inflected verb, whose own note already names it. */
function isRootMatch({ derivation }: SearchMatch): boolean {
  return derivation?.steps[0] === 'affixed';
}

/**
 * Renders the rows that fit `viewportHeight`, and more as the user scrolls. Each keystroke replaces every
 * row, and FlashList needs several layout passes to do that. Memoised, so that the previous rows are not
 * rendered again while the next query runs.
 */
export const MatchList = memo(function MatchList({
  query,
  direction,
  matches,
  viewportHeight,
}: SearchResults & { viewportHeight: number }): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [matches]);

  const filledHeight = viewportHeight - MIN_LABEL_HEIGHT + LOOKAHEAD_FACTOR * Math.max(0, scrollOffset);
  const rowCount = Math.max(1, Math.ceil(filledHeight / MIN_ROW_HEIGHT));
  const countKey = matches.length < SEARCH_LIMIT ? 'dictionary.matchCount' : 'dictionary.topMatches';
  return (
    <ScreenScrollView
      ref={scrollRef}
      contentContainerClassName="gap-2 pt-0"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
    >
      <GroupLabel label={t(countKey, { count: matches.length })} className="pt-0" />
      <ListCard>
        {matches.slice(0, rowCount).map((match, index) => (
          <MatchRow
            key={index}
            match={match}
            direction={direction}
            query={query}
            showsDerivation={index === 0 || !isRootMatch(match)}
          />
        ))}
      </ListCard>
    </ScreenScrollView>
  );
});
