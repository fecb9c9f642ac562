import Library from 'lucide-react-native/icons/library';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TabSearchButton, TabSearchField, useTabSearch } from '../../../components/TabSearch';
import type { StackScreenProps } from '../../../navigation/routes';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { Row } from '../../../ui/layout';
import { TabScreen } from '../../../ui/screen/TabScreen';
import { SPACING } from '../../../ui/theme/tokens';
import { FilteredEntries } from './FilteredEntries';
import { JournalOverview } from './JournalOverview';
import { prepareSearch } from './searchJournal';

export function JournalScreen({ navigation }: StackScreenProps<'Journal'>): ReactNode {
  const store = useStore();
  const hasExperiences = useStoreState((state) => state.journal.experiences.length > 0);
  const search = useTabSearch(() => {
    const { journal, formatter } = store.getState();
    void prepareSearch(journal, formatter);
  });
  const { query } = search;
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);

  function resetFilters(): void {
    search.closeSearch();
    setIsFavoritesOnly(false);
  }

  const actions = (
    <Row style={styles.actions}>
      {hasExperiences && (
        <IconButton
          icon={Star}
          label={isFavoritesOnly ? 'Stop showing only favorites' : 'Show only favorites'}
          isFilled={isFavoritesOnly}
          onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
        />
      )}
      <IconButton
        icon={Library}
        label="Substance library"
        onPress={() => navigation.navigate('SubstanceLibrary')}
      />
      <TabSearchButton search={search} hasItems={hasExperiences} />
    </Row>
  );

  return (
    <TabScreen title="Journal" actions={actions}>
      <TabSearchField search={search} label="Title, substance or note" />
      {query === '' && !isFavoritesOnly ? (
        <JournalOverview />
      ) : (
        <FilteredEntries query={query} isFavoritesOnly={isFavoritesOnly} onReset={resetFilters} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its touch target, with the cards.
  actions: { marginRight: -SPACING.sm },
});
