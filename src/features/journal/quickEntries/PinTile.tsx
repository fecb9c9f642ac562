import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import { getPinSubstanceKey } from '../../../domain/pins/pins';
import type { Pin } from '../../../domain/schemas/pin';
import { useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Pulse } from '../../../ui/motion/Pulse';
import { useIsNarrowWindow } from '../../../ui/screen/useIsNarrowWindow';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, RADII, SPACING } from '../../../ui/theme/tokens';
import { useHasLargeText } from '../../../ui/useFontScale';
import { getTileContent } from './tileContent';
import { usePinLogging } from './usePinLogging';

const OPEN_ACTIONS = [{ name: 'longpress', label: 'Change before logging' }];

function GridTile({ style, ...props }: ComponentProps<typeof Touchable>): ReactNode {
  const { colors } = useTheme();
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <Touchable
      {...props}
      style={[styles.tile, { flexBasis, backgroundColor: colors.surface }, style]}
    />
  );
}

export const PinTile = memo(function PinTile({ pin }: { pin: Pin }): ReactNode {
  const { colors } = useTheme();
  const color = useSubstanceColors()(getPinSubstanceKey(pin));
  const layout = useIsNarrowWindow() ? narrowLayout : regularLayout;
  const { name, doseText, statusText, isChecked } = useStoreState(
    useShallow((state) => getTileContent(state, pin)),
  );
  const { logPin, openPin } = usePinLogging(pin);
  return (
    <GridTile
      aria-label={joinLabelParts([`Log ${name}`, doseText, statusText])}
      accessibilityActions={OPEN_ACTIONS}
      onAccessibilityAction={openPin}
      onPress={logPin}
      onLongPress={openPin}
      style={layout.tile}
    >
      <View style={[styles.tint, { backgroundColor: applyOpacity(color, 0.13) }]} />
      <Text weight="semibold" numberOfLines={1} style={layout.name}>
        {name}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {doseText}
      </Text>
      <Text variant="caption" weight="semibold" fitsOneLine style={styles.status}>
        {statusText}
      </Text>
      <Pulse
        trigger={statusText}
        style={[
          styles.badge,
          layout.badge,
          { backgroundColor: isChecked ? colors.surface : color },
        ]}
      >
        <Icon icon={isChecked ? Check : Plus} color={isChecked ? 'text' : 'surface'} size={18} />
      </Pulse>
    </GridTile>
  );
});

/** Fills the free cell after an odd number of pins. */
export function PickerTile({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <GridTile onPress={onPress} style={styles.pickerTile}>
      <Icon icon={Search} size={18} />
      <Text variant="subhead" weight="semibold" color="accent">
        {label}
      </Text>
    </GridTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md, borderRadius: RADII.card },
  tint: { position: 'absolute', inset: 0, borderRadius: RADII.card },
  status: { marginTop: SPACING.xxs },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pickerTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
});

const regularLayout = StyleSheet.create({
  tile: { paddingLeft: 14, paddingRight: 50 },
  name: {},
  badge: { right: SPACING.md, width: 36, height: 36 },
});

/** The badge moves up beside the name, which leaves the other lines the full width. */
const narrowLayout = StyleSheet.create({
  tile: {},
  name: { marginRight: 28 },
  badge: { top: 10, right: 10, width: 26, height: 26 },
});
