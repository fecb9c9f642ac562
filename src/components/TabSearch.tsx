import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { IconButton } from '../ui/controls/IconButton';
import { SearchField } from '../ui/fields/SearchField';
import { SPACING } from '../ui/theme/tokens';

interface TabSearch {
  /** Null while the search field is closed. */
  text: string | null;
  /** `text` trimmed, or empty while the field is closed. */
  query: string;
  setText: (text: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** The search of a tab's first screen. Android Back closes it. */
export function useTabSearch(onOpen: () => void): TabSearch {
  const { backButton } = useServices();
  const [text, setText] = useState<string | null>(null);
  const isOpen = text !== null;

  useFocusEffect(
    useCallback(
      () => (isOpen ? backButton.subscribe(() => setText(null)) : undefined),
      [backButton, isOpen],
    ),
  );

  return {
    text,
    query: text?.trim() ?? '',
    setText,
    openSearch() {
      setText('');
      onOpen();
    },
    closeSearch: () => setText(null),
  };
}

interface TabSearchButtonProps {
  search: TabSearch;
  hasItems: boolean;
}

export function TabSearchButton({ search, hasItems }: TabSearchButtonProps): ReactNode {
  if (search.text !== null) {
    return <IconButton icon={X} label="Close search" onPress={search.closeSearch} />;
  }
  return hasItems && <IconButton icon={Search} label="Search" onPress={search.openSearch} />;
}

export function TabSearchField({ search, label }: { search: TabSearch; label: string }): ReactNode {
  return (
    search.text !== null && (
      <View style={styles.field}>
        <SearchField label={label} value={search.text} onChangeText={search.setText} autoFocus />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
