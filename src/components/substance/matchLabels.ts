import type { MatchDetails } from '../../domain/substances/search';

export const SUGGESTIONS_TITLE = 'No match. Did you mean…';

/** Returns why a row is among the search results, where its name does not show that. */
export function describeMatch({ matchedTerm, isSuggestion }: MatchDetails): string | undefined {
  if (isSuggestion) {
    return matchedTerm === undefined ? 'Similar name' : `Similar name: “${matchedTerm}”`;
  }
  return matchedTerm === undefined ? undefined : `Matches “${matchedTerm}”`;
}
