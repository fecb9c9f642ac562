import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import {
  listCatalogItems,
  searchSubstanceItems,
  type MatchDetails,
  type SearchContext,
  type SearchItem,
} from '../../domain/substances/search';

export interface ExclusionOption extends SearchItem, MatchDetails {
  isPinned: boolean;
}

/**
 * Returns the substances that match `query`. Logged and excluded ones are pinned to the top, and
 * an empty `query` lists only those.
 */
export function listExclusionOptions(
  context: SearchContext,
  loggedSubstances: readonly SearchItem[],
  excludedKeys: readonly SubstanceKey[],
  query: string,
): ExclusionOption[] {
  const { catalog } = context;
  const pinnedKeys = new Set([
    ...loggedSubstances.map(({ substanceKey }) => substanceKey),
    ...excludedKeys,
  ]);
  // A logged substance that is no longer in the reference still counts toward the streak.
  const uncatalogedItems = loggedSubstances.filter(
    ({ substanceKey }) => !catalog.has(substanceKey),
  );
  return searchSubstanceItems(context, [...listCatalogItems(catalog), ...uncatalogedItems], query)
    .map((match) => ({ ...match, isPinned: pinnedKeys.has(match.substanceKey) }))
    .filter(({ isPinned }) => isPinned || query !== '')
    .sort((first, second) => Number(second.isPinned) - Number(first.isPinned));
}
