import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pulse } from '../motion/Pulse';
import { MAX_COMPACT_FONT_SCALE, Text } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Needed inside a row, where Yoga gives a view with growing children all the available width. */
  fitsContent?: boolean;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  fitsContent = false,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.controlBackground }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !fitsContent && styles.growingSegment]}
          >
            <Pulse
              trigger={isSelected}
              style={[styles.thumb, isSelected && { backgroundColor: colors.raisedSurface }]}
            />
            <Text
              variant="footnote"
              weight={isSelected ? 'semibold' : 'regular'}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control + SEGMENT_INSET },
  segment: {
    justifyContent: 'center',
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
    padding: SEGMENT_INSET + SPACING.xs,
  },
  growingSegment: { flexGrow: 1 },
  thumb: { position: 'absolute', inset: SEGMENT_INSET, borderRadius: RADII.control },
});
