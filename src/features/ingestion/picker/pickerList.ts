import { listRecentSubstances } from '../../../domain/journal/recentSubstances';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { getNameAfterSave } from '../../../domain/substances/brandNames';
import {
  listCatalogItems,
  searchSubstances,
  type SubstanceMatch,
} from '../../../domain/substances/search';
import { getShadowingSubstances } from '../../../domain/substances/shadowing';
import {
  getSubstanceKey,
  getSubstanceRef,
  isReferenceSubstance,
  type Substance,
} from '../../../domain/substances/substance';
import { sortByName } from '../../../lib/text/sortByName';

/** Most of the reference is rare substances, which would otherwise fill the first screen. */
const WIDELY_KNOWN_COUNT = 10;

interface PickerItem extends SubstanceMatch {
  sectionTitle: string;
}

interface PickerList {
  items: PickerItem[];
  canAddAsCustom: boolean;
}

function createSection(sectionTitle: string, substances: readonly Substance[]): PickerItem[] {
  return substances.map((substance) => ({
    sectionTitle,
    substance,
    substanceKey: getSubstanceKey(substance),
    name: substance.name,
  }));
}

function listBrowsableItems(journal: JournalSnapshot, nowMs: number): PickerItem[] {
  const recentSubstances = listRecentSubstances(journal, nowMs).flatMap(
    ({ substanceKey }) => journal.catalog.get(substanceKey) ?? [],
  );
  const isNotRecent = (substance: Substance): boolean => !recentSubstances.includes(substance);
  const shadowingSubstances = getShadowingSubstances(journal);
  const referenceSubstances = listCatalogItems(journal.catalog)
    .filter(({ substanceKey }) => !shadowingSubstances.has(substanceKey))
    .map(({ substance }) => substance)
    .filter(isReferenceSubstance);
  const widelyKnownSubstances = referenceSubstances.filter(
    ({ wellKnownRank }) => wellKnownRank !== null && wellKnownRank < WIDELY_KNOWN_COUNT,
  );
  return [
    ...createSection('Recent', recentSubstances),
    ...createSection('Custom', sortByName(journal.customSubstances).filter(isNotRecent)),
    ...createSection('Widely known', widelyKnownSubstances.filter(isNotRecent)),
    ...createSection('Reference, A to Z', referenceSubstances),
  ];
}

/** A match through a brand is listed under it, if logging the entry would keep that name. */
function toResultItem(journal: JournalSnapshot, match: SubstanceMatch): PickerItem {
  const { substance, matchedTerm } = match;
  const name = getNameAfterSave(journal, {
    substanceRef: getSubstanceRef(substance),
    substanceName: matchedTerm ?? match.name,
  });
  return {
    ...match,
    name,
    matchedTerm: matchedTerm === name ? undefined : matchedTerm,
    sectionTitle: 'Results',
  };
}

/** Returns the results for a trimmed `query`, or all substances in sections if it is empty. */
export function getPickerList(journal: JournalSnapshot, query: string, nowMs: number): PickerList {
  if (query === '') {
    return { items: listBrowsableItems(journal, nowMs), canAddAsCustom: false };
  }
  const matches = searchSubstances(journal, query);
  return {
    items: matches.map((match) => toResultItem(journal, match)),
    canAddAsCustom: !matches.some(({ isExactName }) => isExactName),
  };
}
