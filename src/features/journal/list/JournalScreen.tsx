import { useFocusEffect } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { SearchField } from '../../../ui/fields/SearchField';
import { Row } from '../../../ui/layout';
import { TabScreen } from '../../../ui/screen/TabScreen';
import { SPACING } from '../../../ui/theme/tokens';
import { FilteredExperiences } from './FilteredExperiences';
import { JournalOverview } from './JournalOverview';
import { prepareSearch } from './searchExperiences';

export function JournalScreen({ navigation }: StackScreenProps<'Journal'>): ReactNode {
  const { backButton } = useServices();
  const store = useStore();
  const hasExperiences = useStoreState((state) => state.journal.experiences.length > 0);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const query = searchText?.trim() ?? '';
  const isSearchOpen = searchText !== null;

  useFocusEffect(
    useCallback(
      () => (isSearchOpen ? backButton.subscribe(() => setSearchText(null)) : undefined),
      [backButton, isSearchOpen],
    ),
  );

  function openSearch(): void {
    setSearchText('');
    void prepareSearch(store.getState().journal.experiences);
  }

  function resetFilters(): void {
    setSearchText(null);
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
      {!isSearchOpen && hasExperiences && (
        <IconButton icon={Search} label="Search" onPress={openSearch} />
      )}
      {isSearchOpen && (
        <IconButton icon={X} label="Close search" onPress={() => setSearchText(null)} />
      )}
    </Row>
  );

  return (
    <TabScreen title="Journal" actions={actions}>
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            label="Title, substance or note"
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </View>
      )}
      {query === '' && !isFavoritesOnly ? (
        <JournalOverview />
      ) : (
        <FilteredExperiences
          query={query}
          isFavoritesOnly={isFavoritesOnly}
          onReset={resetFilters}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its touch target, with the cards.
  actions: { marginRight: -SPACING.sm },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
