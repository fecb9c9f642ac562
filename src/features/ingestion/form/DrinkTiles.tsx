import type { LucideIcon } from 'lucide-react-native';
import Beer from 'lucide-react-native/icons/beer';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Martini from 'lucide-react-native/icons/martini';
import Pencil from 'lucide-react-native/icons/pencil';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import { isSameDoseUnit, toDoseUnit } from '../../../domain/dose/doseUnit';
import { capitalizeText } from '../../../lib/text/transformText';
import { useFormatter } from '../../../state/StoreContext';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { Pulse } from '../../../ui/motion/Pulse';
import { useIsNarrowWindow } from '../../../ui/screen/useIsNarrowWindow';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, RADII, SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { listStrengthTexts, listTileDrinks, type CountedUnit } from '../units/countedUnits';
import { useCustomUnitSheet } from '../units/useCustomUnitSheet';
import type { DoseFieldProps } from './DoseField';
import { selectCountedUnit } from './ingestionForm';

/** Four tiles fit a 320-point screen. Larger text gives two a line. */
const MIN_TILE_WIDTH = 58;
const MIN_WINE_PERCENT = 9;
const MIN_SPIRIT_PERCENT = 22;

function getDrinkIcon({ drink }: CountedUnit): LucideIcon {
  if (drink === undefined) {
    return GlassWater;
  }
  if (drink.percentByVolume >= MIN_SPIRIT_PERCENT) {
    return Martini;
  }
  return drink.percentByVolume >= MIN_WINE_PERCENT ? Wine : Beer;
}

interface DrinkTileProps {
  icon: LucideIcon;
  label: string;
  details: string[];
  /** Set on the selected tile, which a press edits. */
  selectionColor?: string;
  isCompact?: boolean;
  onPress: () => void;
}

function DrinkTile({
  icon,
  label,
  details,
  selectionColor,
  isCompact = false,
  onPress,
}: DrinkTileProps): ReactNode {
  const { colors } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const isSelected = selectionColor !== undefined;
  return (
    <Touchable
      aria-label={[label, ...details].join(', ')}
      aria-selected={isSelected}
      accessibilityHint={isSelected ? 'Edits its volume and strength' : undefined}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis, flexGrow: isCompact ? 1 : 3 },
        isSelected
          ? { backgroundColor: applyOpacity(selectionColor, 0.16), borderColor: selectionColor }
          : { backgroundColor: colors.background, borderColor: colors.background },
      ]}
    >
      <Pulse trigger={isSelected}>
        <Icon icon={icon} color={isSelected ? 'text' : 'secondaryText'} />
      </Pulse>
      <Text variant="footnote" weight="semibold" align="center" numberOfLines={2}>
        {label}
      </Text>
      <Text variant="caption" color="secondaryText" align="center" style={styles.details}>
        {details.join(separator)}
      </Text>
      {isSelected && (
        <View style={styles.editIcon}>
          <Icon icon={Pencil} color="secondaryText" size={11} />
        </View>
      )}
    </Touchable>
  );
}

export function DrinkTiles({ formState, onChangeUnit }: DoseFieldProps): ReactNode {
  const { values, setValues, log } = formState;
  const { amount } = values;
  const formatter = useFormatter();
  const color = useSubstanceColors()(log.substanceKey);
  const { editSelectedUnit } = useCustomUnitSheet(formState);
  return (
    <Row gap="xs" align="stretch" canWrap>
      {listTileDrinks(log, amount).map((unit) => {
        // Without a count the dose is unknown, which a selected tile would hide.
        const isSelected = amount.text !== '' && isSameDoseUnit(toDoseUnit(unit), amount);
        return (
          <DrinkTile
            key={unit.name}
            icon={getDrinkIcon(unit)}
            label={capitalizeText(unit.name)}
            details={listStrengthTexts(unit, formatter)}
            selectionColor={isSelected ? color : undefined}
            onPress={() =>
              isSelected ? editSelectedUnit(unit) : setValues(selectCountedUnit(values, unit))
            }
          />
        );
      })}
      <DrinkTile
        icon={Ellipsis}
        label="Other"
        details={['Any size']}
        isCompact
        onPress={onChangeUnit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
  details: { letterSpacing: -0.5 },
  editIcon: { position: 'absolute', top: 6, right: 6 },
});
