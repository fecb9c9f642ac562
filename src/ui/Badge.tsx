import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dot } from './graphics/Dot';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme/ThemeContext';
import { applyOpacity, RADII } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

/** A status label. */
export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Dot color={colors[foreground]} size={6} />
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

/** A label tinted with a `#RRGGBB` color. */
export function ColorBadge({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Row style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Dot color={color} size={6} />
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
});
