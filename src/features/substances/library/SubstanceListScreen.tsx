import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackScreenProps } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { RadioChips } from '../../../ui/controls/RadioChips';
import { Column } from '../../../ui/layout';
import { SectionList } from '../../../ui/lists/SectionList';
import { SPACING } from '../../../ui/theme/tokens';
import { createAlphabeticalList, createClassList, type ListItem } from './classLists';
import { CLASS_STYLES } from './classStyles';
import { renderLibraryRow } from './LibraryRow';

const getKey = ({ sectionTitle, substanceKey }: ListItem): string =>
  `${sectionTitle}/${substanceKey}`;
const getSectionTitle = ({ sectionTitle }: ListItem): string => sectionTitle;

export function SubstanceListScreen({
  navigation,
  route,
}: StackScreenProps<'SubstanceList'>): ReactNode {
  const { className } = route.params;
  const catalog = useStoreState((state) => state.journal.catalog);
  const { items, sublists } = useMemo(
    () =>
      className === undefined
        ? createAlphabeticalList(catalog)
        : createClassList(catalog, className),
    [catalog, className],
  );
  const [sublistName, setSublistName] = useState<string | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: className === undefined ? 'A–Z' : CLASS_STYLES[className].title,
    });
  }, [navigation, className]);

  return (
    <Column isFlexible>
      {sublists.size > 0 && (
        <View style={styles.filter}>
          <RadioChips
            accessibilityLabel="Show"
            options={[null, ...sublists.keys()].map((value) => ({ value, label: value ?? 'All' }))}
            value={sublistName}
            onChange={setSublistName}
          />
        </View>
      )}
      <SectionList
        // Each sublist starts at its top.
        key={sublistName}
        items={sublistName === null ? items : (sublists.get(sublistName) ?? [])}
        getKey={getKey}
        getSectionTitle={getSectionTitle}
        renderRow={renderLibraryRow}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
