import memoizeOne from 'memoize-one';
import { foldText } from '../../lib/text/foldText';
import { sortByName } from '../../lib/text/sortByName';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from './catalog';
import { getSubstanceKey, isReferenceSubstance, type Substance } from './substance';

export interface SubstanceMatch {
  substance: Substance;
  /** The alias or search term that matched, or null if the name did. */
  matchedTerm: string | null;
}

interface SubstanceSearchResult {
  matches: SubstanceMatch[];
  /** Whether the query is a name or an alias. A search term is not: tea is not caffeine. */
  hasExactMatch: boolean;
}

const MATCH_RANKS = { exact: 0, prefix: 1, substring: 2 };
const FIELD_RANKS = { name: 0, alias: 1, searchTerm: 2 };

interface IndexEntry extends SubstanceMatch {
  foldedText: string;
  fieldRank: number;
}

function createIndexEntries(substance: Substance): IndexEntry[] {
  const createEntry = (matchedTerm: string | null, fieldRank: number): IndexEntry => ({
    substance,
    matchedTerm,
    foldedText: foldText(matchedTerm ?? substance.name),
    fieldRank,
  });
  const nameEntry = createEntry(null, FIELD_RANKS.name);
  if (!isReferenceSubstance(substance)) {
    return [nameEntry];
  }
  return [
    nameEntry,
    ...substance.aliases.map((alias) => createEntry(alias, FIELD_RANKS.alias)),
    ...substance.searchTerms.map((term) => createEntry(term, FIELD_RANKS.searchTerm)),
  ];
}

const getSearchIndex = memoizeOne((catalog: SubstanceCatalog) =>
  sortByName([...catalog.values()]).flatMap(createIndexEntries),
);

function getMatchRank({ foldedText }: IndexEntry, foldedQuery: string): number {
  if (foldedText === foldedQuery) {
    return MATCH_RANKS.exact;
  }
  return foldedText.startsWith(foldedQuery) ? MATCH_RANKS.prefix : MATCH_RANKS.substring;
}

/**
 * Returns each matching substance once: exact before prefix before substring, then name before
 * alias before search term, then by name. An empty query matches every substance.
 */
export function searchSubstances(catalog: SubstanceCatalog, query: string): SubstanceSearchResult {
  const foldedQuery = foldText(query);
  const entries = getSearchIndex(catalog)
    .filter(({ foldedText }) => foldedText.includes(foldedQuery))
    .sort(
      (first, second) =>
        getMatchRank(first, foldedQuery) - getMatchRank(second, foldedQuery) ||
        first.fieldRank - second.fieldRank,
    );

  const bestMatches = new Map<Substance, SubstanceMatch>();
  for (const { substance, matchedTerm } of entries) {
    if (!bestMatches.has(substance)) {
      bestMatches.set(substance, { substance, matchedTerm });
    }
  }
  return {
    matches: [...bestMatches.values()],
    hasExactMatch: entries.some(
      ({ foldedText, fieldRank }) =>
        foldedText === foldedQuery && fieldRank !== FIELD_RANKS.searchTerm,
    ),
  };
}

export function getMatchKey({ substance }: SubstanceMatch): SubstanceKey {
  return getSubstanceKey(substance);
}
