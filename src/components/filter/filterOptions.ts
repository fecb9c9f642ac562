import type { JournalSnapshot } from '../../domain/journal/snapshot';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import { isSingleSubstance, type SubstanceFilter } from '../../domain/statistics/substanceFilter';
import { getLoggedKeys } from '../../domain/substances/loggedKeys';
import {
  searchSubstanceItems,
  type MatchDetails,
  type SearchItem,
} from '../../domain/substances/search';
import { sortByName } from '../../lib/text/sortByName';
import { formatExclusions } from '../../locale/streakLabels';
import { describeMatch } from '../substance/matchLabels';

export const FILTER_GROUP_LABELS = { all: 'All substances', allButExcluded: 'All but exclusions' };

export interface FilterOption extends MatchDetails {
  value: SubstanceFilter;
  label: string;
  description?: string;
}

export function getFilterLabel(filter: SubstanceFilter, journal: JournalSnapshot): string {
  return isSingleSubstance(filter)
    ? resolveSubstanceName(journal, filter)
    : FILTER_GROUP_LABELS[filter];
}

/** Returns by name each substance that is logged or selected. */
export function listFilterSubstances(journal: JournalSnapshot): SearchItem[] {
  const { substanceFilter } = journal.settings;
  const substanceKeys = new Set(getLoggedKeys(journal.loggedDays));
  if (isSingleSubstance(substanceFilter)) {
    substanceKeys.add(substanceFilter);
  }
  return sortByName(
    [...substanceKeys].map((substanceKey) => ({
      substanceKey,
      name: resolveSubstanceName(journal, substanceKey),
    })),
  );
}

function listGroupOptions(journal: JournalSnapshot): FilterOption[] {
  const exclusionsText = formatExclusions(journal);
  return [
    { value: 'all', label: FILTER_GROUP_LABELS.all },
    {
      value: 'allButExcluded',
      label: FILTER_GROUP_LABELS.allButExcluded,
      description:
        exclusionsText === null
          ? 'You have no streak exclusions. They are chosen in Settings.'
          : `Leaves out your streak exclusions: ${exclusionsText}.`,
    },
  ];
}

/** Returns the `substances` that match `query`. The two groups precede them while it is blank. */
export function listFilterOptions(
  journal: JournalSnapshot,
  substances: readonly SearchItem[],
  query: string,
): FilterOption[] {
  const substanceOptions = searchSubstanceItems(journal, substances, query).map((match) => ({
    value: match.substanceKey,
    label: match.name,
    description: describeMatch(match),
    isSuggestion: match.isSuggestion,
  }));
  return query.trim() === ''
    ? [...listGroupOptions(journal), ...substanceOptions]
    : substanceOptions;
}
