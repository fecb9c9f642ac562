import memoizeOne from 'memoize-one';
import { sortByName } from '../../lib/text/sortByName';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from './catalog';
import { findMatch, findSimilarTerm, type TermMatch } from './searchMatch';
import { getTermIndex, parseQuery, type SearchQuery, type SearchTerm } from './searchText';
import { getShadowingSubstances, type ShadowingSource } from './shadowing';
import { getWellKnownRank, isReferenceSubstance, RARE_RANK, type Substance } from './substance';

const MAX_SUGGESTION_COUNT = 5;

/** A query this short, such as `met`, is more likely unfinished than the name of a rare substance. */
const MAX_SHORT_QUERY_LENGTH = 3;

const MATCH_RANKS = {
  exact: 0,
  class: 1,
  familiarPrefix: 2,
  rareExact: 3,
  rarePrefix: 4,
  words: 5,
};

/** The familiarity rank before those of the well-known substances. */
const OWN_RANK = -1;

export type SearchContext = Pick<JournalSnapshot, 'catalog' | 'substancePreferences'>;

export interface SearchItem {
  substanceKey: SubstanceKey;
  name: string;
}

interface CatalogItem extends SearchItem {
  substance: Substance;
}

export interface MatchDetails {
  /** The alias or search term that matched. Absent if the name or a class did. */
  matchedTerm?: string;
  /** The query is a whole name or alias. A search term is neither: tea is not caffeine. */
  isExactName?: boolean;
  /** The query only resembles the term. */
  isSuggestion?: boolean;
}

export type SubstanceMatch = CatalogItem & MatchDetails;

interface RankedItem<Item> {
  item: Item;
  term: SearchTerm;
  /** One of `MATCH_RANKS`, or the distance of a suggestion. */
  rank: number;
  familiarityRank: number;
}

function getFamiliarityRank(
  { catalog, substancePreferences }: SearchContext,
  substanceKey: SubstanceKey,
): number {
  const substance = catalog.get(substanceKey);
  // A substance gets a preference when it is first logged.
  const isLogged = substancePreferences.some(({ id }) => id === substanceKey);
  return isReferenceSubstance(substance) && !isLogged ? getWellKnownRank(substance) : OWN_RANK;
}

function getMatchRank({ kind, term }: TermMatch, isRare: boolean, query: SearchQuery): number {
  if (kind === 'words') {
    return MATCH_RANKS.words;
  }
  if (kind === 'prefix') {
    return isRare ? MATCH_RANKS.rarePrefix : MATCH_RANKS.familiarPrefix;
  }
  if (term.kind === 'class') {
    return MATCH_RANKS.class;
  }
  const isShortQuery = query.foldedText.length <= MAX_SHORT_QUERY_LENGTH;
  return isRare && isShortQuery ? MATCH_RANKS.rareExact : MATCH_RANKS.exact;
}

function listMatches<Item extends SearchItem>(
  context: SearchContext,
  items: readonly Item[],
  query: SearchQuery,
): RankedItem<Item>[] {
  const matches: RankedItem<Item>[] = [];
  for (const item of items) {
    const match = findMatch(getTermIndex(context.catalog.get(item.substanceKey), item.name), query);
    if (match !== null) {
      const familiarityRank = getFamiliarityRank(context, item.substanceKey);
      const rank = getMatchRank(match, familiarityRank === RARE_RANK, query);
      matches.push({ item, term: match.term, rank, familiarityRank });
    }
  }
  return matches;
}

/** Returns the items at the smallest distance from `query`. */
function listSuggestions<Item extends SearchItem>(
  context: SearchContext,
  items: readonly Item[],
  query: SearchQuery,
): RankedItem<Item>[] {
  const suggestions: RankedItem<Item>[] = [];
  for (const item of items) {
    const similar = findSimilarTerm(
      getTermIndex(context.catalog.get(item.substanceKey), item.name),
      query,
    );
    if (similar !== null) {
      const familiarityRank = getFamiliarityRank(context, item.substanceKey);
      suggestions.push({ item, term: similar.term, rank: similar.distance, familiarityRank });
    }
  }
  const bestRank = Math.min(...suggestions.map(({ rank }) => rank));
  return suggestions.filter(({ rank }) => rank === bestRank);
}

/** A row shows the name and the classes of its substance, but not these terms. */
function isOtherName({ kind }: SearchTerm): boolean {
  return kind === 'alias' || kind === 'searchTerm';
}

/** Orders by rank, then a name before an alias, then own and well-known substances first. */
function compareRankedItems<Item>(first: RankedItem<Item>, second: RankedItem<Item>): number {
  return (
    first.rank - second.rank ||
    Number(isOtherName(first.term)) - Number(isOtherName(second.term)) ||
    first.familiarityRank - second.familiarityRank
  );
}

/**
 * Returns the `items` that match `text`, the best first, or suggestions if none does. A blank `text`
 * returns all `items` in their order.
 */
export function searchSubstanceItems<Item extends SearchItem>(
  context: SearchContext,
  items: readonly Item[],
  text: string,
): readonly (Item & MatchDetails)[] {
  const query = parseQuery(text);
  if (query.foldedText === '') {
    return items;
  }
  const matches = listMatches(context, items, query).sort(compareRankedItems);
  const isSuggestion = matches.length === 0;
  const results = isSuggestion
    ? listSuggestions(context, items, query).sort(compareRankedItems).slice(0, MAX_SUGGESTION_COUNT)
    : matches;
  return results.map(({ item, term }) => ({
    ...item,
    matchedTerm: isOtherName(term) ? term.text : undefined,
    isExactName:
      term.foldedText === query.foldedText && !['searchTerm', 'class'].includes(term.kind),
    isSuggestion,
  }));
}

/** Returns every substance of `catalog`, sorted by name. */
export const listCatalogItems = memoizeOne((catalog: SubstanceCatalog): CatalogItem[] =>
  sortByName(
    [...catalog].map(([substanceKey, substance]) => ({
      substanceKey,
      name: substance.name,
      substance,
    })),
  ),
);

/** `searchSubstanceItems` over the substances that can be logged, which a shadowed entry cannot. */
export function searchSubstances(
  journal: SearchContext & ShadowingSource,
  text: string,
): readonly SubstanceMatch[] {
  const shadowingSubstances = getShadowingSubstances(journal);
  const items = listCatalogItems(journal.catalog).filter(
    ({ substanceKey }) => !shadowingSubstances.has(substanceKey),
  );
  return searchSubstanceItems(journal, items, text);
}

/** Returns the matches without ranks or suggestions, for a list that has its own order. */
export function findMatchingKeys(catalog: SubstanceCatalog, text: string): Set<SubstanceKey> {
  const query = parseQuery(text);
  const matchingKeys = new Set<SubstanceKey>();
  catalog.forEach((substance, substanceKey) => {
    if (findMatch(getTermIndex(substance, substance.name), query) !== null) {
      matchingKeys.add(substanceKey);
    }
  });
  return matchingKeys;
}
