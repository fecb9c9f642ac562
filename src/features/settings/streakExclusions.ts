import type { SubstanceIngestions } from '../../domain/journal/groupBySubstance';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import type { SubstanceCatalog } from '../../domain/substances/catalog';
import { searchSubstances } from '../../domain/substances/search';
import { getSubstanceKey } from '../../domain/substances/substance';
import { foldText } from '../../lib/text/foldText';
import type { Formatter } from '../../locale/formatter';

export interface ExclusionOption {
  substanceKey: SubstanceKey;
  name: string;
  matchedTerm: string | null;
  isPinned: boolean;
}

/**
 * Returns the substances that match `query`. Logged and excluded ones are pinned to the top, and
 * an empty `query` lists only those.
 */
export function listExclusionOptions(
  catalog: SubstanceCatalog,
  loggedSubstances: readonly SubstanceIngestions[],
  excludedKeys: readonly SubstanceKey[],
  query: string,
): ExclusionOption[] {
  const pinnedKeys = new Set([
    ...loggedSubstances.map(({ substanceKey }) => substanceKey),
    ...excludedKeys,
  ]);
  const catalogMatches = searchSubstances(catalog, query).matches.map(
    ({ substance, matchedTerm }) => ({
      substanceKey: getSubstanceKey(substance),
      name: substance.name,
      matchedTerm,
    }),
  );
  // A logged substance that is no longer in the reference still counts toward the streak.
  const uncatalogedMatches = loggedSubstances
    .filter(({ substanceKey }) => !catalog.has(substanceKey))
    .filter(({ name }) => foldText(name).includes(foldText(query)))
    .map(({ substanceKey, name }) => ({ substanceKey, name, matchedTerm: null }));
  return [...catalogMatches, ...uncatalogedMatches]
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
