import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import type { SubstanceCatalog } from '../../domain/substances/catalog';
import {
  listCatalogItems,
  searchItems,
  type MatchDetails,
  type SearchContext,
  type SearchItem,
} from '../../domain/substances/search';
import type { Formatter } from '../../locale/formatter';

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
  return searchItems(context, [...listCatalogItems(catalog), ...uncatalogedItems], query)
    .map((match) => ({ ...match, isPinned: pinnedKeys.has(match.substanceKey) }))
    .filter(({ isPinned }) => isPinned || query !== '')
    .sort((first, second) => Number(second.isPinned) - Number(first.isPinned));
}

/** Returns `None`, the name of the only exclusion, or a count. */
export function summarizeExclusions(
  excludedKeys: readonly SubstanceKey[],
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string {
  const [firstKey] = excludedKeys;
  if (firstKey === undefined) {
    return 'None';
  }
  const onlySubstance = excludedKeys.length === 1 ? catalog.get(firstKey) : undefined;
  return onlySubstance?.name ?? formatter.formatCount(excludedKeys.length, 'substance');
}
