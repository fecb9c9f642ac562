import { useMemo } from 'react';
import { listRecentSubstances } from '../../../domain/journal/recentSubstances';
import { searchSubstances, type SubstanceMatch } from '../../../domain/substances/search';
import { isReferenceSubstance, type Substance } from '../../../domain/substances/substance';
import { useStore, useStoreState } from '../../../state/StoreContext';

interface PickerItem extends SubstanceMatch {
  sectionTitle: string;
}

function toItems(sectionTitle: string, substances: readonly Substance[]): PickerItem[] {
  return substances.map((substance) => ({ sectionTitle, substance, matchedTerm: null }));
}

/** A blank query lists the recent substances, then the other custom ones, then the reference. */
export function usePickerItems(query: string): { items: PickerItem[]; hasExactMatch: boolean } {
  const store = useStore();
  const journal = useStoreState((state) => state.journal);
  return useMemo(() => {
    const { matches, hasExactMatch } = searchSubstances(journal.catalog, query);
    if (query !== '') {
      const items = matches.map((match) => ({ ...match, sectionTitle: 'Results' }));
      return { items, hasExactMatch };
    }
    const substances = matches.map(({ substance }) => substance);
    const recentSubstances = listRecentSubstances(journal, store.getState().nowMs).flatMap(
      ({ substanceKey }) => journal.catalog.get(substanceKey) ?? [],
    );
    const customSubstances = substances.filter(
      (substance) => !isReferenceSubstance(substance) && !recentSubstances.includes(substance),
    );
    const items = [
      ...toItems('Recent', recentSubstances),
      ...toItems('Custom', customSubstances),
      ...toItems('Reference', substances.filter(isReferenceSubstance)),
    ];
    return { items, hasExactMatch };
  }, [store, journal, query]);
}
