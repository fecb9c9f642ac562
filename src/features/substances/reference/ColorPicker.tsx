import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { SUBSTANCE_COLORS, type SubstanceColor } from '../../../domain/schemas/substancePreference';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getPreference } from '../../../domain/substances/preferences';
import { capitalizeText } from '../../../lib/text/transformText';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { updateSubstancePreference } from '../../../state/substanceActions';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { RowContent } from '../../../ui/lists/ListRow';
import { Pulse } from '../../../ui/motion/Pulse';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';

export function ColorPicker({ substanceKey }: { substanceKey: SubstanceKey }): ReactNode {
  const store = useStore();
  const { substanceColors } = useTheme();
  const selectedColor = useStoreState(
    ({ journal }) => getPreference(journal.substancePreferences, substanceKey).color,
  );
  const [saveColor] = useAsyncAction((color: SubstanceColor) =>
    updateSubstancePreference(store, substanceKey, () => ({ color })),
  );
  return (
    <Column style={styles.container}>
      <RowContent icon={Palette} label="Color" />
      <Row role="radiogroup" aria-label="Color" canWrap style={styles.grid}>
        {SUBSTANCE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={capitalizeText(color)}
            aria-checked={color === selectedColor}
            onPress={() => saveColor(color)}
            style={styles.cell}
          >
            <Pulse
              trigger={color === selectedColor}
              style={[styles.swatch, { backgroundColor: substanceColors[color] }]}
            >
              {color === selectedColor && <Icon icon={Check} color="surface" />}
            </Pulse>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.lg },
  grid: { margin: -SPACING.sm },
  // Just under a fifth, so that rounding cannot wrap the fifth cell of a row.
  cell: { flexBasis: '19%', flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
