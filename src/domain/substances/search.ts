import memoizeOne from 'memoize-one';
import { sortByName } from '../../lib/text/sortByName';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from './catalog';
import { findMatch, findSimilarTerm, type TermMatch } from './searchMatch';
import { listSearchTerms, parseQuery, type SearchQuery, type SearchTerm } from './searchText';
import { isReferenceSubstance, type Substance } from './substance';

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

/** The familiarity ranks before and after those of the well-known substances. */
const OWN_RANK = -1;
const RARE_RANK = Number.MAX_SAFE_INTEGER;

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

interface Candidate<Item> {
  item: Item;
  terms: SearchTerm[];
  familiarityRank: number;
}

interface RankedCandidate<Item> {
  candidate: Candidate<Item>;
  term: SearchTerm;
  rank: number;
}

function listCandidates<Item extends SearchItem>(
  { catalog, substancePreferences }: SearchContext,
  items: readonly Item[],
): Candidate<Item>[] {
  // A substance gets a preference when it is first logged.
  const loggedKeys = new Set(substancePreferences.map(({ id }) => id));
  return items.map((item) => {
    const substance = catalog.get(item.substanceKey);
    const familiarityRank =
      isReferenceSubstance(substance) && !loggedKeys.has(item.substanceKey)
        ? (substance.wellKnownRank ?? RARE_RANK)
        : OWN_RANK;
    return { item, terms: listSearchTerms(substance, item.name), familiarityRank };
  });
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

function listMatches<Item>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
): RankedCandidate<Item>[] {
  return candidates.flatMap((candidate) => {
    const match = findMatch(candidate.terms, query);
    if (match === null) {
      return [];
    }
    const rank = getMatchRank(match, candidate.familiarityRank === RARE_RANK, query);
    return { candidate, term: match.term, rank };
  });
}

/** Returns only the nearest candidates. */
function listSuggestions<Item>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
): RankedCandidate<Item>[] {
  const suggestions = candidates.flatMap((candidate) => {
    const similar = findSimilarTerm(candidate.terms, query);
    return similar === null ? [] : { candidate, term: similar.term, rank: similar.distance };
  });
  const bestRank = Math.min(...suggestions.map(({ rank }) => rank));
  return suggestions.filter(({ rank }) => rank === bestRank);
}

/** A row shows the name and the classes of its substance, but not these terms. */
function isOtherName({ kind }: SearchTerm): boolean {
  return kind === 'alias' || kind === 'searchTerm';
}

/** Orders by rank, then a name before an alias, then own and well-known substances first. */
function compareCandidates<Item>(
  first: RankedCandidate<Item>,
  second: RankedCandidate<Item>,
): number {
  return (
    first.rank - second.rank ||
    Number(isOtherName(first.term)) - Number(isOtherName(second.term)) ||
    first.candidate.familiarityRank - second.candidate.familiarityRank
  );
}

/**
 * Returns the `items` that match `text`, the best first, or suggestions if none does. A blank `text`
 * returns all `items` in their order.
 */
export function searchItems<Item extends SearchItem>(
  context: SearchContext,
  items: readonly Item[],
  text: string,
): readonly (Item & MatchDetails)[] {
  const query = parseQuery(text);
  if (query.foldedText === '') {
    return items;
  }
  const candidates = listCandidates(context, items);
  const matches = listMatches(candidates, query).sort(compareCandidates);
  const isSuggestion = matches.length === 0;
  const results = isSuggestion
    ? listSuggestions(candidates, query).sort(compareCandidates).slice(0, MAX_SUGGESTION_COUNT)
    : matches;
  return results.map(({ candidate, term }) => ({
    ...candidate.item,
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

/** `searchItems` over the whole catalog. */
export function searchSubstances(context: SearchContext, text: string): readonly SubstanceMatch[] {
  return searchItems(context, listCatalogItems(context.catalog), text);
}

/** Returns the matches without ranks or suggestions, for a list that has its own order. */
export function findMatchingKeys(catalog: SubstanceCatalog, text: string): Set<SubstanceKey> {
  const query = parseQuery(text);
  const matchingKeys = new Set<SubstanceKey>();
  catalog.forEach((substance, substanceKey) => {
    if (findMatch(listSearchTerms(substance, substance.name), query) !== null) {
      matchingKeys.add(substanceKey);
    }
  });
  return matchingKeys;
}
