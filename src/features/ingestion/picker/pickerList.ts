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
  getWellKnownRank,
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

function isUnshadowedEntry(journal: JournalSnapshot, substance: Substance): boolean {
  return (
    isReferenceSubstance(substance) &&
    !getShadowingSubstances(journal).has(getSubstanceKey(substance))
  );
}

function listFamiliarItems(journal: JournalSnapshot, nowMs: number): PickerItem[] {
  const recentSubstances = listRecentSubstances(journal, nowMs).flatMap(
    ({ substanceKey }) => journal.catalog.get(substanceKey) ?? [],
  );
  const isNotRecent = (substance: Substance): boolean => !recentSubstances.includes(substance);
  const widelyKnownSubstances = [...journal.catalog.values()]
    .filter((substance) => getWellKnownRank(substance) < WIDELY_KNOWN_COUNT)
    .filter((substance) => isUnshadowedEntry(journal, substance))
    .sort((first, second) => getWellKnownRank(first) - getWellKnownRank(second));
  return [
    ...createSection('Recent', recentSubstances),
    ...createSection('Custom', sortByName(journal.customSubstances).filter(isNotRecent)),
    ...createSection('Widely known', widelyKnownSubstances.filter(isNotRecent)),
  ];
}

export function listReferenceItems(journal: JournalSnapshot): PickerItem[] {
  const substances = listCatalogItems(journal.catalog)
    .map(({ substance }) => substance)
    .filter((substance) => isUnshadowedEntry(journal, substance));
  return createSection('Reference, A to Z', substances);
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

/** Returns the results for a trimmed `query`, or the familiar substances if it is empty. */
export function getPickerList(journal: JournalSnapshot, query: string, nowMs: number): PickerList {
  if (query === '') {
    return { items: listFamiliarItems(journal, nowMs), canAddAsCustom: false };
  }
  const matches = searchSubstances(journal, query);
  return {
    items: matches.map((match) => toResultItem(journal, match)),
    canAddAsCustom: !matches.some(({ isExactName }) => isExactName),
  };
}
