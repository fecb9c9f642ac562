import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStoreState } from '../../state/StoreContext';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Row } from '../../ui/layout';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { getFilterLabel } from './filterOptions';
import { FilterSheet } from './FilterSheet';

/** Shows the stored substance filter, and opens its sheet. */
export function FilterButton(): ReactNode {
  const openSheet = useOpenSheet();
  const filter = useStoreState(({ journal }) => journal.settings.substanceFilter);
  const label = useStoreState(({ journal }) => getFilterLabel(filter, journal));
  return (
    <Touchable
      aria-label={`Filter: ${label}`}
      onPress={() => openSheet(<FilterSheet />)}
      style={styles.button}
    >
      <Icon icon={ListFilter} size={16} />
      <Text variant="subhead" weight="semibold" color="accent" numberOfLines={1}>
        {label}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

/** The `FilterButton` as the first row of a `Screen`. A journal without an ingestion has none. */
export function FilterRow(): ReactNode {
  const hasIngestions = useStoreState(({ journal }) => journal.ingestions.length > 0);
  return (
    hasIngestions && (
      <Row style={styles.row}>
        <FilterButton />
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than its text, so it takes the place of the screen's spacing.
  row: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xxs,
  },
});
