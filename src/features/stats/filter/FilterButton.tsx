import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { isSingleSubstance } from '../../../domain/statistics/substanceFilter';
import { useStoreState } from '../../../state/StoreContext';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/theme/tokens';
import { getFilterLabel } from './filterOptions';
import { FilterSheet, type FilterProps } from './FilterSheet';

/** Keeps a long substance name beside the screen's title. Larger text moves it below. */
const MAX_WIDTH_FRACTION = 0.62;

export function FilterButton({ filter, onChange }: FilterProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const openSheet = useOpenSheet();
  const label = useStoreState(({ journal }) => getFilterLabel(filter, journal));
  const backgroundColor = filter === 'all' ? colors.surface : colors.accentBackground;
  const maxWidth = Math.min(width * MAX_WIDTH_FRACTION * fontScale, width - 2 * SPACING.lg);
  return (
    <Touchable
      aria-label={`Filter: ${label}`}
      onPress={() => openSheet(<FilterSheet filter={filter} onChange={onChange} />)}
      style={[styles.button, { backgroundColor, maxWidth }]}
    >
      {isSingleSubstance(filter) ? (
        <SubstanceDot substanceKey={filter} />
      ) : (
        <Icon icon={ListFilter} size={16} />
      )}
      <Text variant="subhead" weight="medium" numberOfLines={1}>
        {label}
      </Text>
      <Icon icon={ChevronDown} color="secondaryText" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
