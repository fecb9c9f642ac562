import type { JournalSnapshot } from '../../domain/journal/snapshot';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import { isSingleSubstance, type SubstanceFilter } from '../../domain/statistics/substanceFilter';
import { sortByName } from '../../lib/text/sortByName';
import { formatExclusions } from '../../locale/streakLabels';

const GROUP_LABELS = { all: 'All substances', allButExcluded: 'All but exclusions' };

export interface FilterOption {
  value: SubstanceFilter;
  label: string;
  description?: string;
}

export function getFilterLabel(filter: SubstanceFilter, journal: JournalSnapshot): string {
  return isSingleSubstance(filter) ? resolveSubstanceName(journal, filter) : GROUP_LABELS[filter];
}

/** Returns the two groups, then by name each substance that is logged or selected. */
export function listFilterOptions(journal: JournalSnapshot): FilterOption[] {
  const exclusionsText = formatExclusions(journal);
  const { substanceFilter } = journal.settings;
  const substanceKeys = new Set(journal.ingestions.map(({ substanceKey }) => substanceKey));
  if (isSingleSubstance(substanceFilter)) {
    substanceKeys.add(substanceFilter);
  }
  const substances = sortByName(
    [...substanceKeys].map((substanceKey) => ({
      substanceKey,
      name: resolveSubstanceName(journal, substanceKey),
    })),
  );
  return [
    { value: 'all', label: GROUP_LABELS.all },
    {
      value: 'allButExcluded',
      label: GROUP_LABELS.allButExcluded,
      description:
        exclusionsText === null
          ? 'You have no streak exclusions. They are chosen in Settings.'
          : `Leaves out your streak exclusions: ${exclusionsText}.`,
    },
    ...substances.map(({ substanceKey, name }) => ({ value: substanceKey, label: name })),
  ];
}
