import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme/ThemeContext';
import { RADII, SPACING } from './theme/tokens';

/** Two tiles fit a 320-point screen. Larger text gives each its own line. */
const MIN_TILE_WIDTH = 130;

interface FigureProps {
  value: string;
  suffix?: string;
}

/** A large number, and the words that complete it. */
export function Figure({ value, suffix }: FigureProps): ReactNode {
  return (
    <Row canWrap align="baseline" style={styles.figure}>
      <Text variant="title" isTabular>
        {value}
      </Text>
      {suffix !== undefined && (
        <Text variant="subhead" color="secondaryText">
          {suffix}
        </Text>
      )}
    </Row>
  );
}

/** Returns the style of a child of `TileRow`. */
export function useTileStyle(): ViewStyle[] {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: colors.surface }];
}

interface TileProps extends FigureProps {
  label: string;
  detail?: string;
}

export function Tile({ label, value, suffix, detail }: TileProps): ReactNode {
  const tileStyle = useTileStyle();
  const figure = suffix === undefined ? value : `${value} ${suffix}`;
  return (
    <Column
      accessible
      aria-label={[`${label}: ${figure}`, detail].filter(Boolean).join('. ')}
      gap="xxs"
      style={tileStyle}
    >
      <Figure value={value} suffix={suffix} />
      <Text variant="subhead">{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
    </Column>
  );
}

export function TileRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row canWrap align="stretch" gap="md">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, padding: SPACING.lg, borderRadius: RADII.card },
  figure: { columnGap: 6 },
});
