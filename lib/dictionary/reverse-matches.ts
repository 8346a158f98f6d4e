import { reverseDirection } from '@/lib/language';

import type { Dictionary, SearchMatch, SearchRequest } from './types';

/** As many rows as fit above the keyboard. */
const MAX_REVERSE_MATCH_COUNT = 3;

/** Returns the words that the query of `request` is, or begins, in the opposite direction. */
export async function findReverseMatches(
  dictionary: Dictionary,
  request: SearchRequest,
): Promise<SearchMatch[]> {
  const matches = await dictionary.searchEntries({
    ...request,
    direction: reverseDirection(request.direction),
    limit: MAX_REVERSE_MATCH_COUNT,
  });
  return matches.filter(({ matchType }) => matchType !== 'substring' && matchType !== 'suggestion');
}
