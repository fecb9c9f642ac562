import { resolveSubstanceName } from '../../../domain/journal/substanceName';
import {
  isSingleSubstance,
  type SubstanceFilter,
} from '../../../domain/statistics/substanceFilter';
import { useStoreState } from '../../../state/StoreContext';

const GROUP_LABELS = { all: 'All substances', allButExcluded: 'All but exclusions' };

export function useFilterLabel(filter: SubstanceFilter): string {
  return useStoreState(({ journal }) =>
    isSingleSubstance(filter) ? resolveSubstanceName(journal, filter) : GROUP_LABELS[filter],
  );
}
