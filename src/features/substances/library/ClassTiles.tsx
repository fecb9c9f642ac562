import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { LIBRARY_CLASSES, type LibraryClass } from '../../../domain/substances/libraryClasses';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter } from '../../../state/StoreContext';
import { Touchable } from '../../../ui/controls/Touchable';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { countClassEntries } from './classLists';
import { CLASS_STYLES } from './classStyles';

/** Two tiles fit in 320 points. Large text leaves room for one. */
const MIN_TILE_WIDTH = 136;

function GradientBackground({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.2} />
            <Stop offset="1" stopColor={color} stopOpacity={0.07} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function ClassTile({ className }: { className: LibraryClass }): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { colors, substanceColors } = useTheme();
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  const { title, examples, icon: Glyph, color } = CLASS_STYLES[className];
  const entryCount = countClassEntries(className);
  return (
    <Touchable
      aria-label={`${title}, ${formatter.formatCount(entryCount, 'substance')}, such as ${examples}`}
      onPress={() => navigation.navigate('SubstanceList', { className })}
      style={[styles.tile, { minWidth, backgroundColor: colors.surface }]}
    >
      <GradientBackground color={substanceColors[color]} />
      <Row aria-hidden justify="space-between">
        <Glyph color={substanceColors[color]} size={24} strokeWidth={1.9} />
        <Text variant="footnote" color="secondaryText">
          {formatter.formatInteger(entryCount)}
        </Text>
      </Row>
      <Column>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {examples}
        </Text>
      </Column>
    </Touchable>
  );
}

export function ClassTiles(): ReactNode {
  return (
    <Row canWrap align="stretch" style={styles.grid}>
      {LIBRARY_CLASSES.map((className) => (
        <ClassTile key={className} className={className} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 10 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
