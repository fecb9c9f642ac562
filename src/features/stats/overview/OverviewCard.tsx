import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { Figure } from '../../../ui/Tile';
import { useFontScale } from '../../../ui/useFontScale';

export const OVERVIEW_CHART_SIZE = { width: 100, height: 44 };
/** The text fits beside the chart on a 320-point screen. Larger text moves the chart below it. */
const MIN_TEXT_WIDTH = 140;

/** Small text that wraps between its phrases first, so that a number stays with its words. */
export function Phrases({ phrases }: { phrases: readonly string[] }): ReactNode {
  return (
    <Row canWrap style={styles.phrases}>
      {phrases.map((phrase) => (
        <Text key={phrase} variant="footnote" color="secondaryText">
          {phrase}
        </Text>
      ))}
    </Row>
  );
}

interface OverviewCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  /** Null if there is nothing to count. */
  figure: { value: string; suffix: string } | null;
  details: readonly string[];
  onPress: () => void;
}

/** One figure that opens its details. `children` is a chart of at most `OVERVIEW_CHART_SIZE`. */
export function OverviewCard({
  icon,
  title,
  figure,
  details,
  onPress,
  children,
}: OverviewCardProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const figureText = figure === null ? '' : `${figure.value} ${figure.suffix}. `;
  return (
    <Touchable
      aria-label={`${title}: ${figureText}${details.join(' ')}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Row gap="sm">
        <Icon icon={icon} size={17} />
        <Text variant="subhead" weight="semibold" color="accent" isFlexible>
          {title}
        </Text>
        <Icon icon={ChevronRight} color="secondaryText" size={18} />
      </Row>
      <Row canWrap gap="sm">
        <Column gap="xxs" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {figure !== null && <Figure {...figure} />}
          <Phrases phrases={details} />
        </Column>
        <View aria-hidden>{children}</View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  phrases: { columnGap: SPACING.xs },
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
