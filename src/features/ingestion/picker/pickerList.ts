import { listRecentSubstances } from '../../../domain/journal/recentSubstances';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { searchSubstances, type SubstanceMatch } from '../../../domain/substances/search';
import { isReferenceSubstance, type Substance } from '../../../domain/substances/substance';

/** Most of the reference is rare research chemicals, which would fill the first screen. */
const WIDELY_KNOWN_IDS = new Set([
  'alcohol',
  'amphetamine',
  'caffeine',
  'cannabis',
  'cocaine',
  'ketamine',
  'lsd',
  'mdma',
  'nicotine',
  'psilocybin-mushrooms',
]);

interface PickerItem extends SubstanceMatch {
  sectionTitle: string;
}

interface PickerList {
  items: PickerItem[];
  canAddAsCustom: boolean;
}

function createSection(sectionTitle: string, substances: readonly Substance[]): PickerItem[] {
  return substances.map((substance) => ({ sectionTitle, substance, matchedTerm: null }));
}

function listBrowsableItems(journal: JournalSnapshot, nowMs: number): PickerItem[] {
  const substances = searchSubstances(journal.catalog, '').matches.map(
    ({ substance }) => substance,
  );
  const recentSubstances = listRecentSubstances(journal, nowMs).flatMap(
    ({ substanceKey }) => journal.catalog.get(substanceKey) ?? [],
  );
  const otherSubstances = substances.filter((substance) => !recentSubstances.includes(substance));
  const customSubstances = otherSubstances.filter((substance) => !isReferenceSubstance(substance));
  const widelyKnownSubstances = otherSubstances.filter(({ id }) => WIDELY_KNOWN_IDS.has(id));
  return [
    ...createSection('Recent', recentSubstances),
    ...createSection('Custom', customSubstances),
    ...createSection('Widely known', widelyKnownSubstances),
    ...createSection('Reference, A to Z', substances.filter(isReferenceSubstance)),
  ];
}

/** Returns the results for a trimmed `query`, or all substances in sections if it is empty. */
export function getPickerList(journal: JournalSnapshot, query: string, nowMs: number): PickerList {
  if (query === '') {
    return { items: listBrowsableItems(journal, nowMs), canAddAsCustom: false };
  }
  const { matches, hasExactMatch } = searchSubstances(journal.catalog, query);
  return {
    items: matches.map((match) => ({ ...match, sectionTitle: 'Results' })),
    canAddAsCustom: !hasExactMatch,
  };
}
